package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"sideout/internal/apptest"
)

// The test's transaction locks the match before its tournament, as an account deletion does in a finished tournament.
func TestRequestAbortedByADeadlockIsRetried(t *testing.T) {
	t.Parallel()
	server := apptest.Start(t)
	match := server.CreateAssignedMatch()
	otherTransaction, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	defer func() { _ = otherTransaction.Rollback(t.Context()) }()
	_, err = otherTransaction.Exec(t.Context(), "SELECT FROM matches WHERE id = $1 FOR UPDATE", match.ID)
	require.NoError(t, err)
	responses := make(chan *apptest.Response, 1)
	go func() { responses <- match.Organizer.Post(apptest.GetMatchPath(match.ID, "start"), nil) }()
	server.WaitForBlockedQuery()

	// PostgreSQL normally aborts the request, which waited first. On a stalled machine it aborts this statement.
	_, _ = otherTransaction.Exec(t.Context(), "SELECT FROM tournaments WHERE id = $1 FOR UPDATE", match.TournamentID)
	require.NoError(t, otherTransaction.Rollback(t.Context()))

	(<-responses).RequireSuccess()
}
