package service_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
	"sideout/internal/service"
)

var allNotificationKinds = []service.NotificationKind{
	service.NotificationResultToConfirm, service.NotificationDisputeRaised, service.NotificationDisputeDecided,
	service.NotificationSchedulePublished, service.NotificationTournamentCancelled, service.NotificationScheduleChanged,
	service.NotificationScorerAssigned,
}

// sendEveryKind sends one notification of each kind on both channels, titled with its kind.
func sendEveryKind(t *testing.T, server *apptest.Server, userID uuid.UUID) {
	t.Helper()
	for _, kind := range allNotificationKinds {
		notification := service.Notification{UserID: userID, NotificationMessage: service.NotificationMessage{Kind: kind, Title: string(kind)}}
		require.NoError(t, server.Service.SendNotificationPush(t.Context(), notification))
		require.NoError(t, server.Service.SendNotificationMail(t.Context(), notification))
	}
}

func TestNotificationsFollowThePreferences(t *testing.T) {
	t.Parallel()
	resultKinds := []string{"result_to_confirm", "dispute_raised", "dispute_decided"}
	cases := map[string]struct {
		preferences    api.NotificationPreferences
		expectedPushes []string
		expectedMails  []string
	}{
		"results": {api.NotificationPreferences{Results: true, Email: true}, resultKinds, resultKinds},
		"schedule": {
			api.NotificationPreferences{Schedule: true, Email: true},
			[]string{"schedule_published", "tournament_cancelled", "schedule_changed"},
			[]string{"schedule_published", "tournament_cancelled"},
		},
		"scoring":                {api.NotificationPreferences{Scoring: true, Email: true}, []string{"scorer_assigned"}, nil},
		"results without e-mail": {api.NotificationPreferences{Results: true}, resultKinds, nil},
	}
	server := apptest.Start(t)
	for name, testCase := range cases {
		user := server.CreateUser("Giulia")
		user.Put("/me/notification-preferences", testCase.preferences).RequireSuccess()
		signInMailCount := len(server.Inbox.ListMessages(user.Email))

		sendEveryKind(t, server, user.ID)

		var actualPushes, actualMails []string
		for _, push := range server.PushGateway.ListPushes(user.ID) {
			actualPushes = append(actualPushes, push.Title)
		}
		messages := server.Inbox.ListMessages(user.Email)
		for _, message := range messages[:len(messages)-signInMailCount] {
			actualMails = append(actualMails, message.Subject)
		}
		assert.ElementsMatch(t, testCase.expectedPushes, actualPushes, name)
		assert.ElementsMatch(t, testCase.expectedMails, actualMails, name)
	}
}

func TestNotificationForADeletedUserIsDropped(t *testing.T) {
	t.Parallel()
	server, deletedUserID := apptest.Start(t), uuid.New()

	sendEveryKind(t, server, deletedUserID)

	assert.Empty(t, server.PushGateway.ListPushes(deletedUserID))
	assert.Empty(t, server.Inbox.ListMessages(""))
}

func TestPushTokenIsRegisteredWithTheGateway(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	user := server.CreateUser("Giulia")

	user.Put("/me/push-token", api.PushTokenInput{Token: "device-token"}).RequireSuccess()

	assert.Equal(t, "device-token", server.PushGateway.GetToken(user.ID))
}
