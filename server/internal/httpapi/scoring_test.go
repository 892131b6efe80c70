package httpapi_test

import (
	"encoding/json"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/api"
	"sideout/internal/apptest"
)

// straightSetsWin is a whole best-of-3 beach match that the home team wins.
var straightSetsWin = apptest.FormatSet(21, 17) + apptest.FormatSet(21, 19)

func openAssignedConsole(t *testing.T) (apptest.AssignedMatch, *apptest.ScoringDevice) {
	t.Helper()
	match := apptest.Start(t).CreateAssignedMatch()
	return match, match.Scorer.OpenConsole(match.ID)
}

func getAcceptedEvents(match apptest.AssignedMatch) []api.PointEvent {
	return apptest.Decode[api.MatchLog](match.Organizer.Get(apptest.GetMatchPath(match.ID, "events"))).Events
}

func TestFirstBatchStartsTheMatch(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)

	snapshot := device.Score("HHA")

	assert.Equal(t, api.MatchStatusLive, snapshot.Status)
	assert.Equal(t, apptest.BuildSetScores(2, 1), snapshot.SetScores)
	assert.Equal(t, api.PlayState{ServingSide: api.SideAway, RallyWinners: "HHA"}, *snapshot.Play)
	assert.Equal(t, snapshot.MatchVersion, match.Organizer.GetMatch(match.ID).Match.Snapshot.MatchVersion)
}

func TestBatchIsOrderedBySeq(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	events := device.Record("HAU")

	snapshot := apptest.Decode[api.MatchSnapshot](device.Send([]api.PointEvent{events[2], events[0], events[1]}))

	assert.Equal(t, apptest.BuildSetScores(1, 0), snapshot.SetScores)
}

func TestResentBatchCountsEachPointOnce(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	device.Score("HHA")
	device.Record("AA")

	snapshot := apptest.Decode[api.MatchSnapshot](device.Send(device.Events))

	assert.Equal(t, apptest.BuildSetScores(2, 3), snapshot.SetScores)
}

func TestBatchSentManyTimesAtOnceCountsOnce(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	events := device.Record("HHAHA")

	responses := apptest.SendConcurrently(8, func(int) *apptest.Response { return device.Send(events) })

	assert.Equal(t, map[int]int{http.StatusOK: 8}, apptest.CountStatusCodes(responses))
	assert.Len(t, getAcceptedEvents(match), 5)
}

func TestKnownBatchSucceedsAfterTheMatchIsFinal(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	match.AwayCaptain.Decide(match.ID, apptest.BuildConfirmation(device.Score(straightSetsWin)))

	snapshot := apptest.Decode[api.MatchSnapshot](device.Send(device.Events))

	assert.Equal(t, api.MatchStatusFinal, snapshot.Status)
}

func TestBatchWithAnInvalidEventStoresNothing(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)

	device.Send(device.Record("HHE")).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeInvalidEvent)

	assert.Empty(t, getAcceptedEvents(match))
}

func TestBatchAfterMissingEventsIsASeqGap(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	device.Record("HH")

	device.Send(device.Record("A")).RequireError(http.StatusConflict, api.ErrorCodeSeqGap)
}

func TestHeldSeqWithAnotherIDIsAConflict(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	otherLog := match.Scorer.OpenConsole(match.ID).Record("A")
	device.Score("H")

	device.Send(otherLog).RequireError(http.StatusConflict, api.ErrorCodeSeqConflict)
}

func TestRepeatedIDWithinABatchIsRefused(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	events := device.Record("HH")
	events[1].ID = events[0].ID

	device.Send(events).RequireFieldError("events.1.id", api.FieldErrorCodeDuplicate)
}

func TestBatchHoldsFiveHundredEventsAtMost(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)

	response := device.Send(device.Record(strings.Repeat("HA", 250) + "H"))

	assert.Equal(t, 500, *response.RequireFieldError("events", api.FieldErrorCodeTooMany).Limit)
}

func TestMatchHoldsFiveThousandEventsAtMost(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	for range 10 {
		device.Score(strings.Repeat("HA", 250))
	}

	device.Send(device.Record("H")).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeEventLimitReached)
}

func TestSnapshotOfAnEndlessSetStaysUnderOneKilobyte(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)

	message, err := json.Marshal(api.MatchMessage{Type: api.MatchMessageTypePoint, Snapshot: device.Score(strings.Repeat("HA", 249) + "Hh")})

	require.NoError(t, err)
	assert.Less(t, len(message), 1000)
}

func TestLastSetEndAwaitsConfirmation(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)

	snapshot := device.Score(straightSetsWin)

	assert.Equal(t, api.MatchStatusAwaitingConfirmation, snapshot.Status)
	assert.Equal(t, api.SideHome, *snapshot.WinnerSide)
	assert.Equal(t, apptest.BuildSetScores(21, 17, 21, 19), snapshot.SetScores)
}

func TestUndoReturnsAnAwaitingMatchToLive(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	device.Score(straightSetsWin)

	snapshot := device.Score("U")

	assert.Equal(t, api.MatchStatusLive, snapshot.Status)
	assert.Nil(t, snapshot.WinnerSide)
}

func TestTimeoutEndsItsLengthAfterTheTap(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)

	timeout := device.Score("Ha").Play.Timeout

	assert.Equal(t, api.SideAway, timeout.Side)
	assert.WithinDuration(t, device.Events[1].DeviceTime.Add(30*time.Second), timeout.EndsAt, time.Millisecond)
}

func TestFastDeviceClockDoesNotLengthenATimeout(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	events := device.Record("h")
	events[0].DeviceTime = time.Now().Add(time.Hour)

	snapshot := apptest.Decode[api.MatchSnapshot](device.Send(events))

	assert.Equal(t, 30*time.Second, snapshot.Play.Timeout.EndsAt.Sub(*snapshot.LastEventAt))
}

func TestUndoingThePointThatEndedATimeoutDoesNotRestartIt(t *testing.T) {
	t.Parallel()
	_, device := openAssignedConsole(t)
	device.Score("hH")

	assert.Nil(t, device.Score("U").Play.Timeout)
}
