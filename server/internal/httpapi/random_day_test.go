package httpapi_test

import (
	"fmt"
	"math/rand/v2"
	"net/http"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

const randomDayCount = 3

func pickRandom[T any](random *rand.Rand, values ...T) T {
	return values[random.IntN(len(values))]
}

// applyRandomAction withdraws a team of a random match, or types or corrects that match's result.
func (day tournamentDay) applyRandomAction(random *rand.Rand, schedule api.Schedule) {
	matches := slices.DeleteFunc(schedule.Matches, func(match api.Match) bool { return match.HomeTeam == nil || match.AwayTeam == nil })
	unplayed := slices.DeleteFunc(slices.Clone(matches), func(match api.Match) bool { return match.Snapshot.Status == api.MatchStatusFinal })
	require.NotEmpty(day.t, unplayed, "the tournament is running, but no match can be played")
	match := pickRandom(random, pickRandom(random, unplayed, unplayed, matches)...)

	if random.IntN(10) == 0 {
		day.organizer.Post(fmt.Sprintf("%s/teams/%s/withdraw", apptest.GetTournamentPath(day.tournament.ID), match.HomeTeam.ID), nil).RequireSuccess()
		return
	}
	input := pickRandom(random, apptest.BuildTypedResult(21, 15, 21, 19), apptest.BuildTypedResult(21, 15, 8, 21, 13, 15),
		buildForfeit(api.ConcedingSideHome), buildForfeit(api.ConcedingSideBoth))
	if match.Snapshot.Status == api.MatchStatusFinal {
		input.Action, input.Reason = api.DecisionActionCorrect, new("The result was typed wrongly.")
	}
	if response := day.organizer.PostDecision(match.ID, input); !response.IsSuccess() {
		require.Equal(day.t, api.DecisionActionCorrect, input.Action, "body: %s", response.Body)
		response.RequireError(http.StatusConflict, api.ErrorCodeDependentMatchStarted)
	}
}

func TestAnyMixOfResultsForfeitsCorrectionsAndWithdrawalsFinishesTheTournament(t *testing.T) {
	t.Parallel()
	for seed := range uint64(randomDayCount) {
		t.Run(fmt.Sprintf("seed %d", seed), func(t *testing.T) {
			random := rand.New(rand.NewPCG(seed, seed))
			day := startTournamentDay(t, dayFormat{teamCount: 9, poolCount: 3, advancePerPool: 1 + random.IntN(3), courtCount: 2, hasThirdPlaceMatch: true})

			for day.getStatus() == api.TournamentStatusRunning {
				day.applyRandomAction(random, day.getSchedule())
			}

			for _, match := range day.getSchedule().Matches {
				require.Equal(t, api.MatchStatusFinal, match.Snapshot.Status)
			}
		})
	}
}
