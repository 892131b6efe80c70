package database

import (
	"database/sql"
	"errors"
	"fmt"

	"github.com/golang-migrate/migrate/v4"
	migratepgx "github.com/golang-migrate/migrate/v4/database/pgx/v5"
	"github.com/golang-migrate/migrate/v4/source/iofs"

	"sideout/migrations"
)

// Migrate applies the migrations that the database at databaseURL lacks. Instances may call it
// concurrently, because golang-migrate holds an advisory lock.
func Migrate(databaseURL string) error {
	source, err := iofs.New(migrations.Files, ".")
	if err != nil {
		return fmt.Errorf("read the migrations: %w", err)
	}
	connection, err := sql.Open("pgx/v5", databaseURL)
	if err != nil {
		return fmt.Errorf("open the database: %w", err)
	}
	defer connection.Close()

	driver, err := migratepgx.WithInstance(connection, &migratepgx.Config{})
	if err != nil {
		return fmt.Errorf("connect to the database: %w", err)
	}
	defer driver.Close()

	migrator, err := migrate.NewWithInstance("iofs", source, "pgx5", driver)
	if err != nil {
		return fmt.Errorf("create the migrator: %w", err)
	}
	if err := migrator.Up(); err != nil && !errors.Is(err, migrate.ErrNoChange) {
		return fmt.Errorf("apply the migrations: %w", err)
	}
	return nil
}
