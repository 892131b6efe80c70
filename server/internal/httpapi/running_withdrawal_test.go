package httpapi_test

import (
	"fmt"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// startLivePoolMatch returns a day in which Team 1, at home to Team 4, has played notation.
func startLivePoolMatch(t *testing.T, notation string) (tournamentDay, api.Match) {
	t.Helper()
	day := startTournamentDay(t, onePoolOfFour)
	match := day.startMatch(day.listPoolMatches()[0])
	day.organizer.OpenConsole(match.ID).Score(notation)
	return day, match
}

func TestWithdrawnTeamKeepsItsResultsForfeitsTheRestAndRanksLast(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	played := day.listPoolMatches()[0]
	day.enterWinByLowerNumber(played)

	day.withdrawTeam("Team 1")

	expected := api.Standing{
		Team: *played.HomeTeam, Rank: 4, IsWithdrawn: true, Played: 3, Won: 1, Lost: 2, RankPoints: 3,
		SetsFor: 2, SetsAgainst: 4, PointsFor: 42, PointsAgainst: 114,
	}
	require.Equal(t, expected, day.getSchedule().Pools[0].Standings[3])
}

func TestTeamWithdrawnDuringItsPoolDoesNotQualify(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	matches := day.listPoolMatches()
	day.enterWinByLowerNumber(matches[:5]...)

	day.withdrawTeam("Team 1")

	require.Equal(t, "Team 2 v Team 3", describeTeams(day.findBracketMatch(1, 1)))
}

func TestWithdrawnQualifierGivesItsOpponentAForfeitWin(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)

	day.withdrawTeam("Team 1")

	semiFinal := day.findBracketMatch(1, 1)
	require.Equal(t, "Team 1 v Team 3", describeTeams(semiFinal))
	require.Equal(t, new(api.ConcedingSideHome), semiFinal.Snapshot.ConcedingSide)
	require.Equal(t, "Team 3 v ?", describeTeams(day.findBracketMatch(2, 1)))
}

func TestWalkoverWaitsUntilTheOpponentIsKnown(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)
	day.enterWinByLowerNumber(day.findBracketMatch(1, 1))
	day.withdrawTeam("Team 1")
	require.Equal(t, api.MatchStatusScheduled, day.findBracketMatch(2, 1).Snapshot.Status)

	day.enterWinByLowerNumber(day.findBracketMatch(1, 2))

	require.Equal(t, "Team 2", day.getSchedule().Champion.Name)
}

func TestWithdrawingDuringALiveMatchRetiresTheTeam(t *testing.T) {
	t.Parallel()
	day, match := startLivePoolMatch(t, apptest.FormatRallies(7, 3))

	day.withdrawTeam("Team 1")

	snapshot := day.reloadMatch(match).Snapshot
	require.Equal(t, new(api.ResultTypeRetired), snapshot.ResultType)
	require.Equal(t, apptest.BuildSetScores(7, 21, 0, 21), snapshot.SetScores)
}

func TestWithdrawingAfterTheLastPointKeepsThePlayedResult(t *testing.T) {
	t.Parallel()
	day, match := startLivePoolMatch(t, apptest.FormatSet(21, 3)+apptest.FormatRallies(21, 4))

	day.withdrawTeam("Team 1")

	require.Equal(t, new(api.SideHome), day.reloadMatch(match).Snapshot.WinnerSide)
}

func TestLastTeamThatHasNotWithdrawnIsChampion(t *testing.T) {
	t.Parallel()
	day := startSemiFinals(t)

	for _, name := range []string{"Team 1", "Team 3", "Team 2"} {
		day.withdrawTeam(name)
	}

	require.Equal(t, "Team 4", day.getSchedule().Champion.Name)
	require.Equal(t, api.TournamentStatusFinished, day.getStatus())
}

func TestWithdrawingATeamOutsideTheScheduleIsNotFound(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)

	day.organizer.Post(fmt.Sprintf("%s/teams/%s/withdraw", apptest.GetTournamentPath(day.tournament.ID), uuid.New()), nil).
		RequireError(http.StatusNotFound, api.ErrorCodeNotFound)
}
