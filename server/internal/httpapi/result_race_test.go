package httpapi_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

const raceRepeatCount = 12

// raceOutcome says which requests were accepted.
type raceOutcome struct{ isConfirmed, isDisputed, isUndone bool }

func raceDecisions(t *testing.T, server *apptest.Server, match awaitingMatch, firstIndex int) raceOutcome {
	t.Helper()
	undo := match.device.Record("U")
	actions := []func() *apptest.Response{
		func() *apptest.Response {
			return match.AwayCaptain.PostDecision(match.ID, apptest.BuildConfirmation(match.Snapshot))
		},
		func() *apptest.Response { return match.HomeCaptain.PostDecision(match.ID, apptest.BuildDispute()) },
		func() *apptest.Response { return match.device.Send(undo) },
		func() *apptest.Response {
			// The request gives the sweep the same delay as the others, or it would always win.
			response := match.Organizer.Get("/me")
			assert.NoError(t, server.Service.FinaliseOverdueResults(t.Context()))
			return response
		},
	}
	responses := make([]*apptest.Response, len(actions))
	apptest.SendConcurrently(len(actions), func(index int) *apptest.Response {
		index = (firstIndex + index) % len(actions)
		responses[index] = actions[index]()
		return responses[index]
	})
	for _, response := range responses {
		require.Contains(t, []int{http.StatusOK, http.StatusConflict}, response.StatusCode, "body: %s", response.Body)
	}
	return raceOutcome{isConfirmed: responses[0].IsSuccess(), isDisputed: responses[1].IsSuccess(), isUndone: responses[2].IsSuccess()}
}

func TestConfirmDisputeUndoAndSweepRacingEndInOneConsistentState(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	type state struct {
		status     api.MatchStatus
		action     api.DecisionAction
		finalTeams string
	}
	// An accepted undo never ends the race, because the dispute that follows it is still accepted.
	statesByOutcome := map[raceOutcome]state{
		{isConfirmed: true}:                {api.MatchStatusFinal, api.DecisionActionConfirm, "Reef Sharks v Net Gains"},
		{}:                                 {api.MatchStatusFinal, api.DecisionActionFinalise, "Reef Sharks v Net Gains"},
		{isDisputed: true}:                 {api.MatchStatusDisputed, api.DecisionActionDispute, "? v ?"},
		{isDisputed: true, isUndone: true}: {api.MatchStatusDisputed, api.DecisionActionDispute, "? v ?"},
	}
	for attempt := range raceRepeatCount {
		match := createAwaitingMatch(server)
		server.AdvanceClock(25 * time.Hour)

		outcome := raceDecisions(t, server, match, attempt)

		actions := match.listActions()
		require.Len(t, actions, 1)
		final := match.Organizer.GetSchedule(match.TournamentID).Matches[1]
		actual := state{match.getSnapshot().Status, actions[0], describeTeams(final)}
		require.Equal(t, statesByOutcome[outcome], actual, "%+v", outcome)
		require.Equal(t, outcome.isUndone, match.getSnapshot().EventCount > match.Snapshot.EventCount)
	}
}

func TestLastTwoPoolMatchesFinishingAtOnceFillTheBracketOnce(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, onePoolOfFour)
	matches := day.listPoolMatches()
	day.enterWinByLowerNumber(matches[:4]...)
	emptyFinal := day.findBracketMatch(1, 1)

	responses := apptest.SendConcurrently(2, func(index int) *apptest.Response {
		return day.organizer.PostDecision(matches[4+index].ID, apptest.BuildTypedResult(21, 15, 21, 15))
	})

	require.Equal(t, map[int]int{http.StatusOK: 2}, apptest.CountStatusCodes(responses))
	final, names := day.reloadMatch(emptyFinal), listRankedNames(day.getSchedule().Pools[0])
	require.Equal(t, names[0]+" v "+names[1], describeTeams(final))
	require.Equal(t, emptyFinal.Snapshot.MatchVersion+1, final.Snapshot.MatchVersion)
}

func TestSemiFinalsFinishingAtOnceFillBothSlotsOfTheFinal(t *testing.T) {
	t.Parallel()
	day := startTournamentDay(t, fourTeamsToSemiFinals)
	day.finishPools()
	semiFinals := day.listBracketMatches()[:2]

	apptest.SendConcurrently(2, func(index int) *apptest.Response {
		return day.organizer.PostDecision(semiFinals[index].ID, apptest.BuildTypedResult(21, 15, 21, 15))
	})

	require.Equal(t, "Team 1 v Team 2", describeTeams(day.findBracketMatch(2, 1)))
}
