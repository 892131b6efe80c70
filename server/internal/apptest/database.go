package apptest

import (
	"context"
	"errors"
	"flag"
	"log"
	"runtime"
	"strconv"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"sideout/dev/devdb"
)

// maxParallelTestCount keeps the suite within PostgreSQL's default of 100 connections on any number of
// cores: "go test" may run every package at once, and each test's server opens up to poolSize.
const maxParallelTestCount = 4

// A single statement deletes from every table, so that foreign keys are checked only when all are empty.
const buildDeleteStatementQuery = `
	SELECT 'WITH ' || string_agg(format('%I AS (DELETE FROM %I)', 'deleted_' || tablename, tablename), ', ') || ' SELECT'
	FROM pg_tables WHERE schemaname = current_schema() AND tablename <> 'schema_migrations'`

// idleDatabases holds the emptied databases of ended tests. Creating, migrating and dropping one takes
// several times as long as a typical test.
var idleDatabases struct {
	sync.Mutex
	urls []string
}

// RunTests runs a package's tests and then drops their databases. The TestMain of every package that uses Start calls it.
func RunTests(m *testing.M) {
	// A -parallel flag on the command line is parsed later, and overrides this.
	if err := flag.Set("test.parallel", strconv.Itoa(min(maxParallelTestCount, runtime.GOMAXPROCS(0)))); err != nil {
		log.Panic(err)
	}
	m.Run()
	for _, databaseURL := range idleDatabases.urls {
		if err := devdb.Drop(databaseURL); err != nil {
			log.Panic(err)
		}
	}
}

// acquireDatabase returns the URL of a database without rows, which no other test uses until this one ends.
func acquireDatabase(tb testing.TB) string {
	tb.Helper()
	databaseURL, isReused := takeIdleDatabase()
	if !isReused {
		var err error
		databaseURL, err = devdb.CreateTemporary(tb.Context())
		require.NoError(tb, err)
	}
	tb.Cleanup(func() { require.NoError(tb, releaseDatabase(databaseURL)) })
	return databaseURL
}

func takeIdleDatabase() (databaseURL string, isFound bool) {
	idleDatabases.Lock()
	defer idleDatabases.Unlock()
	if len(idleDatabases.urls) == 0 {
		return "", false
	}
	databaseURL, idleDatabases.urls = idleDatabases.urls[0], idleDatabases.urls[1:]
	return databaseURL, true
}

func releaseDatabase(databaseURL string) error {
	if err := deleteAllRows(context.Background(), databaseURL); err != nil {
		return errors.Join(err, devdb.Drop(databaseURL))
	}
	idleDatabases.Lock()
	defer idleDatabases.Unlock()
	idleDatabases.urls = append(idleDatabases.urls, databaseURL)
	return nil
}

// deleteAllRows avoids TRUNCATE, which is slower on small tables because it replaces their files.
func deleteAllRows(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	var statement string
	if err := connection.QueryRow(ctx, buildDeleteStatementQuery).Scan(&statement); err != nil {
		return err
	}
	_, err = connection.Exec(ctx, statement)
	return err
}

// WaitForBlockedQuery returns once a query on the server's database is waiting for a lock.
func (s *Server) WaitForBlockedQuery() {
	s.t.Helper()
	WaitUntil(s.t, "a query to wait for a lock", func() (isWaiting bool) {
		const query = "SELECT count(*) > 0 FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'"
		require.NoError(s.t, s.Pool.QueryRow(s.t.Context(), query).Scan(&isWaiting))
		return isWaiting
	})
}
