// Package database holds the connection pool, the migration runner, and the queries generated from SQL.
package database

import (
	"context"
	"errors"
	"fmt"

	"github.com/goccy/go-json"
	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
	"github.com/jackc/pgx/v5/pgtype"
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
		registerJSONBCodec(connection.TypeMap())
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

// registerJSONBCodec replaces encoding/json, which takes a third of the time to read a large schedule.
func registerJSONBCodec(typeMap *pgtype.Map) {
	codec := &pgtype.JSONBCodec{Marshal: json.Marshal, Unmarshal: json.Unmarshal}
	typeMap.RegisterType(&pgtype.Type{Name: "jsonb", OID: pgtype.JSONBOID, Codec: codec})
}

// IsDeadlock reports whether PostgreSQL aborted a transaction to resolve a deadlock.
func IsDeadlock(err error) bool {
	postgresError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && postgresError.Code == pgerrcode.DeadlockDetected
}
