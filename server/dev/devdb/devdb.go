// Package devdb creates and drops the databases that development, tests and benchmarks use.
package devdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"net/url"
	"os"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

// defaultURL names a database on the local server, as psql finds it.
const defaultURL = "postgres:///sideout_dev"

// GetURL returns DATABASE_URL, or the default for development.
func GetURL() string {
	return cmp.Or(os.Getenv("DATABASE_URL"), defaultURL)
}

// CreateIfMissing creates the database that databaseURL names, unless it exists.
func CreateIfMissing(ctx context.Context, databaseURL string) error {
	connection, err := pgx.Connect(ctx, databaseURL)
	if err == nil {
		return connection.Close(ctx)
	}
	if postgresError, ok := errors.AsType[*pgconn.PgError](err); !ok || postgresError.Code != pgerrcode.InvalidCatalogName {
		return explainConnectionError(err)
	}
	return executeOnServer(ctx, databaseURL, "CREATE DATABASE %s")
}

// CreateTemporary creates an empty, uniquely named database on GetURL's server and returns its URL.
func CreateTemporary(ctx context.Context) (string, error) {
	databaseURL, err := url.Parse(GetURL())
	if err != nil {
		return "", fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	databaseURL.Path = "/sideout_temporary_" + strings.ToLower(rand.Text())
	return databaseURL.String(), executeOnServer(ctx, databaseURL.String(), "CREATE DATABASE %s")
}

// Drop deletes the database that databaseURL names, ending its connections.
func Drop(databaseURL string) error {
	return executeOnServer(context.Background(), databaseURL, "DROP DATABASE %s WITH (FORCE)")
}

// executeOnServer runs statementFormat, with databaseURL's database name in it, from the maintenance database.
func executeOnServer(ctx context.Context, databaseURL, statementFormat string) error {
	settings, err := pgx.ParseConfig(databaseURL)
	if err != nil {
		return fmt.Errorf("parse DATABASE_URL: %w", err)
	}
	statement := fmt.Sprintf(statementFormat, pgx.Identifier{settings.Database}.Sanitize())
	settings.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, settings)
	if err != nil {
		return explainConnectionError(err)
	}
	defer connection.Close(ctx)

	if _, err := connection.Exec(ctx, statement); err != nil {
		return fmt.Errorf("%s: %w", statement, err)
	}
	return nil
}

func explainConnectionError(err error) error {
	return fmt.Errorf("cannot connect to PostgreSQL. Start a local server that psql can reach, or set DATABASE_URL "+
		"to a role that may create databases, such as postgres://user:password@localhost:5432/sideout_dev: %w", err)
}
