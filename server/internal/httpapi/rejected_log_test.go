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

func uploadRejectedLog(match apptest.AssignedMatch, logID uuid.UUID, events []api.PointEvent) *apptest.Response {
	return match.Scorer.Put(apptest.GetMatchPath(match.ID, "rejected-logs", logID.String()), api.RejectedLogInput{Events: events})
}

func TestRejectedLogUploadedTwiceIsStoredOnce(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	logID, events := uuid.New(), device.Record("HHA")

	uploadRejectedLog(match, logID, events).RequireSuccess()
	uploadRejectedLog(match, logID, events).RequireSuccess()

	rejectedLogs := match.Organizer.GetMatchHistory(match.ID).RejectedLogs
	require.Len(t, rejectedLogs, 1)
	assert.Equal(t, apptest.BuildSetScores(2, 1), rejectedLogs[0].SetScores)
}

func TestUserUploadsFiveRejectedLogsAtMost(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	events := device.Record("H")
	for range 5 {
		uploadRejectedLog(match, uuid.New(), events).RequireSuccess()
	}

	uploadRejectedLog(match, uuid.New(), events).RequireError(http.StatusUnprocessableEntity, api.ErrorCodeRejectedLogLimitReached)
}

func TestUploadedRejectedLogReachesTheOrganizerWatchingTheMatch(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	socket := match.Organizer.WatchMatch(match.ID)

	uploadRejectedLog(match, uuid.New(), device.Record("HHA")).RequireSuccess()

	messages := socket.ReadPending()
	require.Len(t, messages, 1)
	assert.Equal(t, "match_status", messages[0].Type)
}

func TestResetKeepsTheAcceptedEventsWhenAnUploadHasTakenTheirLogID(t *testing.T) {
	t.Parallel()
	match, device := openAssignedConsole(t)
	device.Score("HHA")
	uploadRejectedLog(match, device.Events[2].ID, device.Events[:1]).RequireSuccess()

	resetMatch(match).RequireSuccess()

	rejectedLogs := match.Organizer.GetMatchHistory(match.ID).RejectedLogs
	require.Len(t, rejectedLogs, 1)
	assert.Equal(t, apptest.BuildSetScores(2, 1), rejectedLogs[0].SetScores)
}
