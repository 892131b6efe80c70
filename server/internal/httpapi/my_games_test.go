package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func getMyGames(user *apptest.User) api.MyGames {
	return apptest.Decode[api.MyGames](user.Get("/me/games"))
}

func assertOnlyMatch(t *testing.T, expectedID uuid.UUID, matches []api.Match) {
	t.Helper()
	require.Len(t, matches, 1)
	assert.Equal(t, expectedID, matches[0].ID)
}

func TestNewUserHasNoGames(t *testing.T) {
	t.Parallel()
	user := apptest.Start(t).CreateUser("Giulia")

	assert.JSONEq(t,
		`{"matchesToScore":[],"resultsToConfirm":[],"disputesToResolve":[],"upcomingMatches":[],"tournaments":[]}`,
		string(user.Get("/me/games").Body))
}

func TestScorerHasAMatchToScoreUntilItEnds(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	assertOnlyMatch(t, match.ID, getMyGames(match.Scorer).MatchesToScore)

	device.Score(straightSetsWin)

	assert.Empty(t, getMyGames(match.Scorer).MatchesToScore)
}

func TestCaptainSeesTheirTeamsNextMatch(t *testing.T) {
	t.Parallel()
	match, _ := openAssignedConsole(t)

	assertOnlyMatch(t, match.ID, getMyGames(match.HomeCaptain).UpcomingMatches)
}

func TestOnlyTheOrganizerHasTeamsToApprove(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	organizer, captain := server.CreateUser("Olivia"), server.CreateUser("Marco")
	tournament := organizer.CreateOpenTournament(func(input *api.TournamentInput) { input.RequiresApproval = true })

	captain.EnrolNewTeam(tournament, "Reef Sharks")

	assert.Equal(t, new(1), getMyGames(organizer).Tournaments[0].PendingTeamCount)
	assert.Nil(t, getMyGames(captain).Tournaments[0].PendingTeamCount)
}

func TestOnlyTheConfirmerHasAResultToConfirm(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)

	device.Score(straightSetsWin)

	assertOnlyMatch(t, match.ID, getMyGames(match.AwayCaptain).ResultsToConfirm)
	assert.Empty(t, getMyGames(match.HomeCaptain).ResultsToConfirm)
}

func TestOrganizerHasADisputeToResolve(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	device.Score(straightSetsWin)

	match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())

	assertOnlyMatch(t, match.ID, getMyGames(match.Organizer).DisputesToResolve)
}

func TestTournamentIsListedOnceUnderTheUsersMainRole(t *testing.T) {
	t.Parallel()
	match, _ := openAssignedConsole(t)
	expectedRoles := map[*apptest.User]api.TournamentRole{
		match.Organizer:   api.TournamentRoleOrganizer,
		match.HomeCaptain: api.TournamentRolePlayer,
		match.Scorer:      api.TournamentRoleScorer,
	}

	for user, expectedRole := range expectedRoles {
		tournaments := getMyGames(user).Tournaments
		require.Len(t, tournaments, 1)
		assert.Equal(t, expectedRole, tournaments[0].Role)
	}
}
