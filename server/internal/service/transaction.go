package service

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"sideout/api"
	"sideout/internal/database"
)

const maxTransactionAttemptCount = 3

// transaction runs queries, and holds broadcasts and notifications back until it has committed.
// Code that holds one must not use Service.queries, which would wait for a second connection.
type transaction struct {
	*database.Queries
	// now is the service's clock when the transaction began.
	now         time.Time
	service     *Service
	afterCommit []func()
}

// runTransaction commits when body returns nil, and rolls back otherwise. body runs again after a deadlock.
//
// Writers lock tournaments, teams, matches and users in that order. Deadlocks remain possible where the
// rows to lock are found during the transaction, as with a concurrent enrolment or a cascading delete.
func (s *Service) runTransaction(ctx context.Context, body func(tx *transaction) error) error {
	for attemptCount := 1; ; attemptCount++ {
		err := s.attemptTransaction(ctx, body)
		if !database.IsDeadlock(err) || attemptCount == maxTransactionAttemptCount {
			return err
		}
	}
}

func (s *Service) attemptTransaction(ctx context.Context, body func(tx *transaction) error) error {
	postgresTransaction, err := s.pool.Begin(ctx)
	if err != nil {
		return err
	}
	defer func() { _ = postgresTransaction.Rollback(ctx) }()

	tx := &transaction{Queries: s.queries.WithTx(postgresTransaction), now: s.now(), service: s}
	if err := body(tx); err != nil {
		return err
	}
	// A client that disconnects must not leave a commit without its broadcasts and notifications.
	if err := postgresTransaction.Commit(context.WithoutCancel(ctx)); err != nil {
		return err
	}
	for _, effect := range tx.afterCommit {
		effect()
	}
	return nil
}

// runTransactionWithResult is runTransaction for a body that returns a value.
func runTransactionWithResult[T any](ctx context.Context, s *Service, body func(tx *transaction) (T, error)) (T, error) {
	var result T
	err := s.runTransaction(ctx, func(tx *transaction) (err error) {
		result, err = body(tx)
		return err
	})
	return result, err
}

// readSnapshot runs body's queries against one consistent, read-only view of the database.
func readSnapshot[T any](ctx context.Context, s *Service, body func(queries *database.Queries) (T, error)) (T, error) {
	var result T
	options := pgx.TxOptions{IsoLevel: pgx.RepeatableRead, AccessMode: pgx.ReadOnly}
	err := pgx.BeginTxFunc(ctx, s.pool, options, func(postgresTransaction pgx.Tx) (err error) {
		result, err = body(s.queries.WithTx(postgresTransaction))
		return err
	})
	return result, err
}

func (tx *transaction) runAfterCommit(effect func()) {
	tx.afterCommit = append(tx.afterCommit, effect)
}

func (tx *transaction) publishMatchStatus(snapshot api.MatchSnapshot) {
	tx.runAfterCommit(func() { tx.service.broadcaster.PublishMatch(api.MatchMessageTypeMatchStatus, snapshot) })
}

func (tx *transaction) publishTournamentChange(tournamentID uuid.UUID) {
	tx.runAfterCommit(func() { tx.service.broadcaster.PublishTournamentChange(tournamentID) })
}

func (tx *transaction) revalidateTournamentAccess(tournamentID uuid.UUID) {
	tx.runAfterCommit(func() { tx.service.broadcaster.RevalidateTournamentAccess(tournamentID) })
}

func (tx *transaction) notifyUsers(userIDs []uuid.UUID, message NotificationMessage) {
	tx.runAfterCommit(func() { tx.service.notifyUsers(userIDs, message) })
}
