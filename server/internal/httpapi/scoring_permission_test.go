package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

func TestOnlyTheAssignedScorerMayScore(t *testing.T) {
	t.Parallel()
	match, _ := openAssignedConsole(t)
	device := match.Organizer.OpenConsole(match.ID)

	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeAnotherScorerActive)
}

func TestSecondDeviceIsRefused(t *testing.T) {
	t.Parallel()
	match, firstDevice := openAssignedConsole(t)
	firstDevice.Score("H")
	secondDevice := match.Scorer.OpenConsole(match.ID)

	refusal := secondDevice.Send(secondDevice.Record("A")).RequireError(http.StatusConflict, api.ErrorCodeAnotherScorerActive)

	assert.Equal(t, "Another scorer is active", refusal.Message)
}

func TestLogSaysWhetherAnotherDeviceIsBound(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	device.Score("H")
	isBoundElsewhere := func(deviceID uuid.UUID) bool {
		path := apptest.GetMatchPath(match.ID, "events") + "?deviceId=" + deviceID.String()
		return apptest.Decode[api.MatchLog](match.Scorer.Get(path)).IsBoundElsewhere
	}

	assert.False(t, isBoundElsewhere(device.ID))
	assert.True(t, isBoundElsewhere(uuid.New()))
}

func TestOneOfTwoRacingDevicesIsAccepted(t *testing.T) {
	t.Parallel()
	match, firstDevice := openAssignedConsole(t)
	devices := []*apptest.ScoringDevice{firstDevice, match.Scorer.OpenConsole(match.ID)}
	devices[0].Record("HHH")
	devices[1].Record("AAA")

	responses := apptest.SendConcurrently(2, func(index int) *apptest.Response { return devices[index].Send(devices[index].Events) })

	require.Equal(t, map[int]int{http.StatusOK: 1, http.StatusConflict: 1}, apptest.CountStatusCodes(responses))
	acceptedEvents := getAcceptedEvents(match)
	require.Len(t, acceptedEvents, 3)
	for index, response := range responses {
		assert.Equal(t, response.IsSuccess(), acceptedEvents[2].ID == devices[index].Events[2].ID)
	}
}

func TestSecondDeviceContinuesAfterAHandOver(t *testing.T) {
	t.Parallel()
	match, firstDevice := openAssignedConsole(t)
	firstDevice.Score(apptest.FormatRallies(17, 15))

	match.Organizer.Post(apptest.GetMatchPath(match.ID, "hand-over"), nil).RequireSuccess()

	assert.Equal(t, apptest.BuildSetScores(17, 16), match.Scorer.OpenConsole(match.ID).Score("A").SetScores)
}

func TestLateEventsOfTheFirstDeviceAreRefusedAfterAHandOver(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	device.Score("H")

	match.Organizer.Post(apptest.GetMatchPath(match.ID, "hand-over"), nil).RequireSuccess()

	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeAnotherScorerActive)
}

func TestEpochAheadOfARestoredServerIsAccepted(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	device.ScoringEpoch++

	assert.Equal(t, 1, device.Score("H").EventCount)
}

func TestDisputedMatchIsClosedToScoring(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	device.Score(straightSetsWin)
	match.AwayCaptain.Decide(match.ID, apptest.BuildDispute())

	device.Send(device.Record("U")).RequireError(http.StatusConflict, api.ErrorCodeMatchClosed)
}

func TestCancelledTournamentIsClosedToScoring(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	match.Organizer.Post(apptest.GetTournamentPath(match.TournamentID)+"/cancel", nil).RequireSuccess()

	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeMatchClosed)
}

func TestMatchOfADiscardedScheduleIsNotFound(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	match.Organizer.Delete(apptest.GetSchedulePath(match.TournamentID)).RequireSuccess()

	device.Send(device.Record("H")).RequireError(http.StatusNotFound, api.ErrorCodeMatchNotFound)
}

func TestBracketMatchCannotBeScoredBeforeItsTeamsAreKnown(t *testing.T) {
	t.Parallel()
	match, _ := openAssignedConsole(t)
	final := match.Organizer.AssignScorer(match.Organizer.GetSchedule(match.TournamentID).Matches[1].ID, match.Scorer)
	device := match.Scorer.OpenConsole(final.ID)

	device.Send(device.Record("H")).RequireError(http.StatusConflict, api.ErrorCodeMatchTeamsUnknown)
}

func TestScoringAssignmentsCarryTheirLogs(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	device.Score("HAU")

	logs := apptest.Decode[[]api.MatchLog](match.Scorer.Get("/me/scoring-assignments?deviceId=" + device.ID.String()))

	require.Len(t, logs, 1)
	assert.Equal(t, match.ID, logs[0].Match.ID)
	assert.Equal(t, new(2), logs[0].Events[2].TargetSeq)
}
