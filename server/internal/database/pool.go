// Package database holds the connection pool, the migration runner, and the queries generated from SQL.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgxpool"
)

//go:generate go tool -modfile=../../tools/go.mod sqlc generate -f ../../sqlc.yaml

// OpenPool connects to databaseURL with at most poolSize connections.
func OpenPool(ctx context.Context, databaseURL string, poolSize int) (*pgxpool.Pool, error) {
	settings, err := pgxpool.ParseConfig(databaseURL)
	if err != nil {
		return nil, fmt.Errorf("parse the database URL: %w", err)
	}
	settings.MaxConns = int32(poolSize)
	// Every query is short, so compiling one costs more than it saves.
	settings.ConnConfig.RuntimeParams["jit"] = "off"
	settings.AfterConnect = func(_ context.Context, connection *pgx.Conn) error {
		registerUUIDCodec(connection.TypeMap())
		return nil
	}

	pool, err := pgxpool.NewWithConfig(ctx, settings)
	if err != nil {
		return nil, fmt.Errorf("create the connection pool: %w", err)
	}
	if err := pool.Ping(ctx); err != nil {
		pool.Close()
		return nil, fmt.Errorf("connect to the database: %w", err)
	}
	return pool, nil
}

// IsConstraintViolation reports whether err is a violation of the constraint named constraintName.
func IsConstraintViolation(err error, constraintName string) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.ConstraintName == constraintName
}
