package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"sideout/internal/apptest"
)

func TestPointIsScoredWhileMoreReadsThanConnectionsAreWaiting(t *testing.T) {
	t.Parallel()
	const readCount = 20
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()
	console := match.Scorer.OpenConsole(match.ID)
	// A schedule reads pool_teams and a point does not, so this lock stalls only the reads.
	lock, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = lock.Rollback(t.Context()) }()
	_, err = lock.Exec(t.Context(), "LOCK TABLE pool_teams")
	require.NoError(t, err)
	reads := make(chan []*apptest.Response, 1)
	go func() {
		reads <- apptest.SendConcurrently(readCount, func(int) *apptest.Response {
			return match.Organizer.Get(apptest.GetSchedulePath(match.Tournament.ID))
		})
	}()
	apptest.WaitUntil(t, "the reads to stall", func() (isStalled bool) {
		const query = "SELECT count(*) >= 2 FROM pg_locks WHERE relation = 'pool_teams'::regclass AND NOT granted" +
			" AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
		require.NoError(t, lock.QueryRow(t.Context(), query).Scan(&isStalled))
		return isStalled
	})

	assert.Equal(t, 1, console.Score("H").EventCount)

	require.NoError(t, lock.Rollback(t.Context()))
	assert.Equal(t, map[int]int{http.StatusOK: readCount}, apptest.CountStatusCodes(<-reads))
}
