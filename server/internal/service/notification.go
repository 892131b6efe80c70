package service

import "github.com/google/uuid"

// NotificationKind selects the preference that governs a notification, and whether it goes by e-mail.
type NotificationKind string

// The values of NotificationKind.
const (
	NotificationResultToConfirm     NotificationKind = "result_to_confirm"
	NotificationDisputeRaised       NotificationKind = "dispute_raised"
	NotificationDisputeDecided      NotificationKind = "dispute_decided"
	NotificationSchedulePublished   NotificationKind = "schedule_published"
	NotificationTournamentCancelled NotificationKind = "tournament_cancelled"
	NotificationScorerAssigned      NotificationKind = "scorer_assigned"
	NotificationScheduleChanged     NotificationKind = "schedule_changed"
)

// NotificationMessage is what a notification says.
type NotificationMessage struct {
	Kind  NotificationKind
	Title string
	Body  string
}

// Notification is one message for one user.
type Notification struct {
	NotificationMessage
	ID     uuid.UUID
	UserID uuid.UUID
}

// notifyUsers queues message once for each distinct user of userIDs.
func (s *Service) notifyUsers(userIDs []uuid.UUID, message NotificationMessage) {
	isNotified := make(map[uuid.UUID]bool, len(userIDs))
	for _, userID := range userIDs {
		if !isNotified[userID] {
			isNotified[userID] = true
			s.notifier.Enqueue(Notification{NotificationMessage: message, ID: uuid.New(), UserID: userID})
		}
	}
}
