// Package service implements the product's operations. An exported method authorises its user and
// owns its transaction; steps that methods share are unexported functions that take the transaction.
package service

import (
	"context"
	"io"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"sideout/api"
	"sideout/internal/database"
)

// Mailer sends one plain-text e-mail.
type Mailer interface {
	Send(ctx context.Context, recipient, subject, body string) error
}

// PushGateway sends push notifications through a vendor.
type PushGateway interface {
	Register(ctx context.Context, userID uuid.UUID, token string) error
	Send(ctx context.Context, userID uuid.UUID, title, body string) error
}

// Broadcaster reaches the sockets of every instance. None of its methods blocks.
type Broadcaster interface {
	PublishMatch(messageType api.MatchMessageType, snapshot api.MatchSnapshot)
	PublishTournamentChange(tournamentID uuid.UUID)
	RevalidateTournamentAccess(tournamentID uuid.UUID)
	CloseSession(sessionID uuid.UUID)
	CloseUserSessions(userID uuid.UUID)
}

// Notifier queues a notification without blocking. A failure loses only the notification.
type Notifier interface {
	Enqueue(notification Notification)
}

// FileStore keeps uploaded files by name.
type FileStore interface {
	Save(ctx context.Context, name string, content []byte) error
	Open(ctx context.Context, name string) (io.ReadCloser, error)
	Delete(ctx context.Context, name string) error
}

// Dependencies is everything that the service reaches outside itself.
type Dependencies struct {
	Pool        *pgxpool.Pool
	Now         func() time.Time
	Mailer      Mailer
	PushGateway PushGateway
	Broadcaster Broadcaster
	Notifier    Notifier
	FileStore   FileStore
	// PublicURL is the origin of invite links.
	PublicURL string
}

// Service is safe for concurrent use.
type Service struct {
	pool        *pgxpool.Pool
	queries     *database.Queries
	now         func() time.Time
	mailer      Mailer
	pushGateway PushGateway
	broadcaster Broadcaster
	notifier    Notifier
	fileStore   FileStore
	publicURL   string
}

// New returns a service on dependencies.
func New(dependencies Dependencies) *Service {
	return &Service{
		pool:        dependencies.Pool,
		queries:     database.New(dependencies.Pool),
		now:         dependencies.Now,
		mailer:      dependencies.Mailer,
		pushGateway: dependencies.PushGateway,
		broadcaster: dependencies.Broadcaster,
		notifier:    dependencies.Notifier,
		fileStore:   dependencies.FileStore,
		publicURL:   dependencies.PublicURL,
	}
}

// PingDatabase returns an error unless PostgreSQL answers.
func (s *Service) PingDatabase(ctx context.Context) error {
	return s.pool.Ping(ctx)
}
