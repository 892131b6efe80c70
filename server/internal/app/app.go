// Package app wires the server's parts together, for both entry points and for tests.
package app

import (
	"context"
	"net/http"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"sideout/api"
	"sideout/internal/config"
	"sideout/internal/database"
	"sideout/internal/filestore"
	"sideout/internal/httpapi"
	"sideout/internal/mail"
	"sideout/internal/service"
)

// Options is what an entry point hands in.
type Options struct {
	Config config.Config
	Now    func() time.Time
}

// App is one running instance of the server, without its listener.
type App struct {
	Handler http.Handler
	Service *service.Service
	Pool    *pgxpool.Pool
}

// New migrates the database and starts an instance. The caller closes it.
func New(ctx context.Context, options Options) (*App, error) {
	settings := options.Config
	mailer, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return nil, err
	}
	fileStore, err := filestore.NewDisk(settings.UploadDirectory)
	if err != nil {
		return nil, err
	}
	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return nil, err
	}
	pool, err := database.OpenPool(ctx, settings.DatabaseURL, settings.DatabasePoolSize)
	if err != nil {
		return nil, err
	}
	appService := service.New(service.Dependencies{
		Pool: pool, Now: options.Now, Mailer: mailer, FileStore: fileStore, PublicURL: settings.PublicURL,
		Broadcaster: unwired{}, Notifier: unwired{},
	})
	handler, err := httpapi.NewRouter(appService, settings)
	if err != nil {
		pool.Close()
		return nil, err
	}
	return &App{Handler: handler, Service: appService, Pool: pool}, nil
}

// Close releases the instance's connections.
func (a *App) Close() {
	a.Pool.Close()
}

type unwired struct{}

func (unwired) PublishMatch(api.MatchMessageType, api.MatchSnapshot) {}
func (unwired) PublishTournamentChange(uuid.UUID)                    {}
func (unwired) RevalidateTournamentAccess(uuid.UUID)                 {}
func (unwired) CloseSession(uuid.UUID)                               {}
func (unwired) CloseUserSessions(uuid.UUID)                          {}
func (unwired) Enqueue(service.Notification)                         {}
