package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func previewDeletion(user *apptest.User) api.AccountDeletionPreview {
	return apptest.Decode[api.AccountDeletionPreview](user.Get("/me/deletion-preview"))
}

// listTablesContaining searches the text form of every row of every table.
func listTablesContaining(t *testing.T, server *apptest.Server, text string) []string {
	t.Helper()
	rows, err := server.Pool.Query(t.Context(), "SELECT tablename FROM pg_tables WHERE schemaname = 'public'")
	require.NoError(t, err)
	tableNames, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(t, err)

	var matchingTableNames []string
	for _, tableName := range tableNames {
		query := "SELECT EXISTS (SELECT FROM " + pgx.Identifier{tableName}.Sanitize() + " AS entry WHERE strpos(entry::text, $1) > 0)"
		var isFound bool
		require.NoError(t, server.Pool.QueryRow(t.Context(), query, text).Scan(&isFound))
		if isFound {
			matchingTableNames = append(matchingTableNames, tableName)
		}
	}
	return matchingTableNames
}

func TestNoTableHoldsPersonalFieldsAfterAccountDeletion(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()
	user := match.HomeCaptain
	user.Put("/me/profile", api.Profile{DisplayName: "Zenobia", BirthDate: apptest.NewDate(1987, time.March, 9), Gender: api.GenderOther}).RequireSuccess()
	user.Put("/me/push-token", api.PushTokenInput{Token: "zenobias-phone"}).RequireSuccess()
	user.AddGuest(match.HomeTeam.ID, api.GuestInput{Name: "Quirino", BirthDate: new(apptest.NewDate(2012, time.July, 3))})
	user.AddGuest(user.CreateTeam("Spare", api.DisciplineGreen).ID, api.GuestInput{Name: "Ottavia"})
	user.CreateFacility(api.FacilityInput{Name: "Garden", Address: "Via Privata 7", Surface: api.SurfaceGrass, CourtCount: 1})
	user.CreateOpenTournament()
	match.Organizer.AssignScorer(match.ID, user)
	device := user.OpenConsole(match.ID)
	device.Score(apptest.FormatSet(21, 15) + apptest.FormatSet(21, 10))
	user.Put(apptest.GetMatchPath(match.ID, "rejected-logs", uuid.NewString()), api.RejectedLogInput{Events: device.Events}).RequireSuccess()
	user.Decide(match.ID, apptest.BuildDispute())
	user.Post("/auth/code", api.SignInCodeRequest{Email: user.Email}).RequireSuccess()
	personalValues := []string{
		user.ID.String(), user.Email, "Zenobia", "1987-03-09", "zenobias-phone", device.ID.String(),
		"Quirino", "2012-07-03", "Ottavia", "Via Privata 7",
	}
	for _, value := range personalValues {
		require.NotEmpty(t, listTablesContaining(t, server, value), value)
	}

	user.Delete("/me").RequireSuccess()

	for _, value := range personalValues {
		assert.Empty(t, listTablesContaining(t, server, value), value)
	}
}

func TestFinishedMatchOpensAfterEveryParticipantDeletesTheirAccount(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()
	device := match.Scorer.OpenConsole(match.ID)
	match.AwayCaptain.Decide(match.ID, apptest.BuildConfirmation(device.Score(apptest.FormatSet(21, 15)+apptest.FormatSet(21, 10))))

	for _, user := range []*apptest.User{match.Scorer, match.HomeCaptain, match.AwayCaptain, match.Organizer} {
		user.Delete("/me").RequireSuccess()
	}

	log := apptest.Decode[api.MatchLog](server.CreateUser("Sam").Get(apptest.GetMatchPath(match.ID, "events")))
	assert.Equal(t, api.MatchStatusFinal, log.Match.Snapshot.Status)
	assert.Equal(t, apptest.BuildSetScores(21, 15, 21, 10), log.Match.Snapshot.SetScores)
	assert.Equal(t, "Reef Sharks", log.Match.HomeTeam.Name)
	assert.Len(t, log.Events, len(device.Events))
	assert.Nil(t, log.Match.Scorer)
}

func TestAccountDeletionEndsSessionsAndSockets(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	phone := server.CreateUser("Giulia")
	tablet := server.SignIn(phone.Email, nil)
	socket := tablet.OpenSocket()
	socket.ReadPending()

	phone.Delete("/me").RequireSuccess()

	tablet.Get("/me").RequireError(http.StatusUnauthorized, api.ErrorCodeUnauthorized)
	assert.Equal(t, websocket.ClosePolicyViolation, socket.ReadCloseCode())
}

func TestAccountDeletionCancelsUnfinishedTournaments(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	require.Equal(t, []string{"Riviera Summer Open"}, previewDeletion(team.organizer).CancelledTournamentNames)

	team.organizer.Delete("/me").RequireSuccess()

	assert.Equal(t, api.TournamentStatusCancelled, team.captain.GetTournament(team.tournament.ID).Status)
	team.server.WaitForPush(team.captain, "Riviera Summer Open is cancelled")
}

func TestAccountDeletionPassesTheCaptaincyToTheLongestStandingUser(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	captain, earlierMember, laterMember := server.CreateUser("Giulia"), server.CreateUser("Marta"), server.CreateUser("Luca")
	team := captain.AddGuest(captain.CreateTeam("Block Party", api.DisciplineBeach4).ID, api.GuestInput{Name: "Tom"})
	for _, member := range []*apptest.User{earlierMember, laterMember} {
		member.Post("/team-invites/"+captain.GetTeamInvite(team.ID).Code, nil).RequireSuccess()
	}
	expected := api.TeamDeletionEffect{TeamName: "Block Party", Effect: api.TeamDeletionEffectTypeCaptaincyPasses, NewCaptainName: new("Marta")}
	require.Equal(t, []api.TeamDeletionEffect{expected}, previewDeletion(captain).Teams)

	captain.Delete("/me").RequireSuccess()

	actual := earlierMember.GetTeam(team.ID)
	assert.True(t, actual.IsCaptain)
	assert.Len(t, actual.Members, 3)
}

func TestAccountDeletionEndsAMembership(t *testing.T) {
	t.Parallel()
	team := createPairTeam(t)
	require.Equal(t, api.TeamDeletionEffectTypeMembershipEnds, previewDeletion(team.teammate).Teams[0].Effect)

	team.teammate.Delete("/me").RequireSuccess()

	assert.Equal(t, team.Members[:1], team.captain.GetTeam(team.ID).Members)
}

func TestAccountDeletionWithdrawsATeamThatHasNoOtherUser(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	team.teammate.Delete(team.getMemberPath(1)).RequireSuccess()
	require.Equal(t, api.TeamDeletionEffectTypeTeamDeleted, previewDeletion(team.captain).Teams[0].Effect)

	team.captain.Delete("/me").RequireSuccess()

	assert.Empty(t, team.organizer.ListEnrolments(team.tournament.ID))
}

func TestAccountDeletionLeavesATeamInARunningTournamentWithoutACaptain(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	require.Equal(t, api.TeamDeletionEffectTypeLeftWithoutCaptain, previewDeletion(match.AwayCaptain).Teams[0].Effect)

	match.AwayCaptain.Delete("/me").RequireSuccess()

	match.Scorer.OpenConsole(match.ID).Score(apptest.FormatSet(21, 15) + apptest.FormatSet(21, 10))
	assert.True(t, match.Organizer.GetMatch(match.ID).IsConfirmer)
}

func TestAnotherScorerContinuesAfterTheScorerDeletesTheirAccount(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch()
	match.Scorer.OpenConsole(match.ID).Score("HHA")

	match.Scorer.Delete("/me").RequireSuccess()

	match.Organizer.Put(apptest.GetMatchPath(match.ID, "scorer"), api.ScorerInput{ScorerID: &match.Organizer.ID}).RequireSuccess()
	assert.Equal(t, apptest.BuildSetScores(3, 1), match.Organizer.OpenConsole(match.ID).Score("H").SetScores)
}

func TestTeammatesDeleteTheirAccountsAtOnce(t *testing.T) {
	t.Parallel()
	team := createEnrolledPair(t)
	users := []*apptest.User{team.captain, team.teammate}

	responses := apptest.SendConcurrently(len(users), func(index int) *apptest.Response { return users[index].Delete("/me") })

	assert.Equal(t, map[int]int{http.StatusNoContent: 2}, apptest.CountStatusCodes(responses))
	assert.Empty(t, team.organizer.ListEnrolments(team.tournament.ID))
}
