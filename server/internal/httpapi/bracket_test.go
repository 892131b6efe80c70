package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// startSemiFinals returns a day whose semi-finals are Team 1 v Team 3 and Team 2 v Team 4.
func startSemiFinals(t *testing.T) tournamentDay {
	t.Helper()
	day := startTournamentDay(t, fourTeamsToSemiFinals)
	day.finishPools()
	return day
}

func (day tournamentDay) finishSemiFinals() {
	day.enterWinByLowerNumber(day.findBracketMatch(1, 1), day.findBracketMatch(1, 2))
}

func TestSlotFillsWhenItsOwnPoolIsFinalAndKeepsTheEpoch(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)
	empty := day.findBracketMatch(1, 1)

	day.enterWinByLowerNumber(day.listPoolMatches()[0])

	filled := day.reloadMatch(empty)
	require.Equal(t, "Team 1 v ?", describeTeams(filled))
	require.Equal(t, empty.Snapshot.ScoringEpoch, filled.Snapshot.ScoringEpoch)
}

func TestTopSeedOfFiveWaitsForTheWinnerOfFourAgainstFive(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, dayFormat{teamCount: 5, poolCount: 1, advancePerPool: 5, courtCount: 2})

	day.finishPools()

	require.Equal(t, "Team 4 v Team 5", describeTeams(day.findBracketMatch(1, 1)))
	require.Equal(t, "Team 1 v ?", describeTeams(day.findBracketMatch(2, 1)))
	require.Equal(t, "? v ?", describeTeams(day.findBracketMatch(3, 1)))
}

func TestCorrectedSemiFinalChangesTheFinalAndTheThirdPlaceMatch(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.finishSemiFinals()

	day.organizer.Decide(day.findBracketMatch(1, 1).ID, buildCorrection(15, 21, 15, 21))

	require.Equal(t, "Team 3 v Team 2", describeTeams(day.findBracketMatch(2, 1)))
	require.Equal(t, "Team 1 v Team 4", describeTeams(day.findBracketMatch(2, 2)))
}

func TestReplacingATeamFencesOffAScorerWhoIsOffline(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.finishSemiFinals()
	device := day.organizer.OpenConsole(day.organizer.AssignScorer(day.findBracketMatch(2, 1).ID, day.organizer).ID)

	day.organizer.Decide(day.findBracketMatch(1, 1).ID, buildCorrection(15, 21, 15, 21))

	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeAnotherScorerActive)
}

func TestCorrectionThatReplacesATeamOfAStartedMatchIsRefusedWhole(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.finishSemiFinals()
	final := day.startMatch(day.findBracketMatch(2, 1))
	before := day.getSchedule()

	response := day.organizer.PostDecision(day.findBracketMatch(1, 1).ID, buildCorrection(15, 21, 15, 21))

	require.Equal(t, final.ID, response.RequireError(http.StatusConflict, api.ErrorCodeDependentMatchStarted).ConflictingMatch.ID)
	require.Equal(t, before, day.getSchedule())
}

func TestCorrectionThatKeepsTheWinnerIsAcceptedAfterTheNextMatchStarts(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.finishSemiFinals()
	final := day.startMatch(day.findBracketMatch(2, 1))

	day.organizer.Decide(day.findBracketMatch(1, 1).ID, buildCorrection(21, 19, 21, 19))

	require.Equal(t, final, day.reloadMatch(final))
}

func TestCorrectedPoolResultReseedsTheBracket(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)

	day.organizer.Decide(day.listPoolMatches()[0].ID, buildCorrection(15, 21, 15, 21))

	require.Equal(t, "Team 4 v Team 3", describeTeams(day.findBracketMatch(1, 1)))
}

func TestDoubleForfeitGivesTheNextOpponentAForfeitWin(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)

	day.organizer.Decide(day.findBracketMatch(1, 1).ID, buildForfeit(api.ConcedingSideBoth))
	day.enterWinByLowerNumber(day.findBracketMatch(1, 2))

	require.Equal(t, new(api.ResultTypeForfeit), day.findBracketMatch(2, 1).Snapshot.ResultType)
	require.Equal(t, "Team 2", day.getSchedule().Champion.Name)
	require.Equal(t, api.TournamentStatusFinished, day.getStatus())
}

func TestCorrectingADoubleForfeitReopensTheWalkoverThatFollowedIt(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.organizer.Decide(day.findBracketMatch(1, 1).ID, buildForfeit(api.ConcedingSideBoth))
	day.enterWinByLowerNumber(day.findBracketMatch(1, 2))

	day.organizer.Decide(day.findBracketMatch(1, 1).ID, buildCorrection(21, 15, 21, 15))

	final := day.findBracketMatch(2, 1)
	require.Equal(t, "Team 1 v Team 2", describeTeams(final))
	require.Equal(t, api.MatchStatusScheduled, final.Snapshot.Status)
	require.Nil(t, day.getSchedule().Champion)
	require.Equal(t, api.TournamentStatusRunning, day.getStatus())
}

func TestTournamentFinishesWithItsLastResultNotWithItsFinal(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.finishSemiFinals()

	day.enterWinByLowerNumber(day.findBracketMatch(2, 1))
	require.Equal(t, api.TournamentStatusRunning, day.getStatus())

	day.enterWinByLowerNumber(day.findBracketMatch(2, 2))
	require.Equal(t, api.TournamentStatusFinished, day.getStatus())
}

func TestOneAccountWithSevenTypedTeamsReachesAChampion(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, dayFormat{teamCount: 7, poolCount: 2, advancePerPool: 3, courtCount: 2})

	day.enterWinByLowerNumber(day.getSchedule().Matches...)

	require.Equal(t, "Team 1", day.getSchedule().Champion.Name)
	require.Equal(t, api.TournamentStatusFinished, day.getStatus())
}

func TestPoolWinnerIsChampionWithoutABracketAndFollowsACorrection(t *testing.T) {
	t.Parallel()
	match := apptest.Start(t).CreateAssignedMatch(apptest.SetFormat(2, 1, 1))
	match.Organizer.Decide(match.ID, apptest.BuildTypedResult(21, 10, 21, 10))
	require.Equal(t, match.HomeTeam, match.Organizer.GetSchedule(match.TournamentID).Champion)

	match.Organizer.Decide(match.ID, buildCorrection(10, 21, 10, 21))

	require.Equal(t, match.AwayTeam, match.Organizer.GetSchedule(match.TournamentID).Champion)
}
