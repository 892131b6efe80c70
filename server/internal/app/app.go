// Package app wires the server's parts together, for both entry points and for tests.
package app

import (
	"cmp"
	"context"
	"errors"
	"net/http"
	"slices"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"
	"github.com/redis/go-redis/v9"

	"sideout/internal/config"
	"sideout/internal/database"
	"sideout/internal/filestore"
	"sideout/internal/httpapi"
	"sideout/internal/jobs"
	"sideout/internal/mail"
	"sideout/internal/notification"
	"sideout/internal/realtime"
	"sideout/internal/service"
)

// Options is what an entry point hands in.
type Options struct {
	Config      config.Config
	Now         func() time.Time
	PushGateway service.PushGateway
	// TaskPollInterval is how often an idle notification worker looks for tasks. The default is one second.
	TaskPollInterval time.Duration
}

// App is one running instance of the server, without its listener.
type App struct {
	Handler http.Handler
	Service *service.Service
	Pool    *pgxpool.Pool

	redis *redis.Client
	// closers holds each started part's Close, in starting order.
	closers []func()
}

// New migrates the database and starts an instance. The caller closes it.
func New(ctx context.Context, options Options) (*App, error) {
	application := &App{}
	err := application.openStores(ctx, options.Config)
	if err == nil {
		err = application.startParts(options)
	}
	if err != nil {
		application.Close()
		return nil, err
	}
	return application, nil
}

// Close stops the background work, closes the sockets and releases the instance's connections.
func (a *App) Close() {
	for _, closePart := range slices.Backward(a.closers) {
		closePart()
	}
	a.closers = nil
}

// openStores needs PostgreSQL to answer. Redis is connected to on first use.
func (a *App) openStores(ctx context.Context, settings config.Config) error {
	redisOptions, err := redis.ParseURL(settings.RedisURL)
	if err != nil {
		// The parser's error may repeat the URL's password.
		return errors.New("REDIS_URL is not a valid Redis URL")
	}
	a.redis = redis.NewClient(redisOptions)
	a.closers = append(a.closers, func() { _ = a.redis.Close() })

	if err := database.Migrate(settings.DatabaseURL); err != nil {
		return err
	}
	if a.Pool, err = database.OpenPool(ctx, settings.DatabaseURL, settings.DatabasePoolSize); err != nil {
		return err
	}
	a.closers = append(a.closers, a.Pool.Close)
	return nil
}

func (a *App) startParts(options Options) error {
	settings := options.Config
	mailer, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return err
	}
	fileStore, err := filestore.NewDisk(settings.UploadDirectory)
	if err != nil {
		return err
	}

	// Redis names include the database's, so that deployments and tests can share a Redis server.
	redisPrefix := "sideout:" + a.Pool.Config().ConnConfig.Database
	hub := realtime.NewHub(a.redis, redisPrefix+":events")
	queueSettings := notification.Settings{
		Redis: a.redis, QueueName: redisPrefix + ":notifications", PollInterval: cmp.Or(options.TaskPollInterval, time.Second),
	}
	queue := notification.StartQueue(queueSettings)
	a.closers = append(a.closers, queue.Close)

	a.Service = service.New(service.Dependencies{
		Pool: a.Pool, Now: options.Now, Mailer: mailer, PushGateway: options.PushGateway,
		Broadcaster: hub, Notifier: queue, FileStore: fileStore, PublicURL: settings.PublicURL,
	})

	worker, err := notification.StartWorker(queueSettings, a.Service)
	if err != nil {
		return err
	}
	hub.Start(a.Service)
	a.closers = append(a.closers, worker.Close, hub.Close, jobs.Start(a.Service).Close)

	a.Handler, err = httpapi.NewRouter(a.Service, hub, settings)
	return err
}
