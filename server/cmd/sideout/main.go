// Command sideout is the production server. docs/deployment.md lists its settings.
package main

import (
	"context"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"strconv"
	"syscall"
	"time"

	"github.com/redis/go-redis/v9"

	"sideout/internal/app"
	"sideout/internal/config"
	"sideout/internal/logging"
	"sideout/internal/notification"
)

func main() {
	if err := runServer(); err != nil {
		slog.Error("run the server", "error", err)
		os.Exit(1)
	}
}

func runServer() error {
	settings, err := config.Load()
	slog.SetDefault(logging.NewLogger(os.Stdout, settings.LogLevel))
	if err != nil {
		return err
	}
	redis.SetLogger(logging.RedisLogger{})

	ctx, stopSignals := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stopSignals()
	// A second signal ends the process without waiting for the graceful shutdown.
	context.AfterFunc(ctx, stopSignals)

	application, err := app.New(ctx, app.Options{Config: settings, Now: time.Now, PushGateway: notification.UnsetPushGateway{}})
	if err != nil {
		return err
	}
	defer application.Close()
	return app.Serve(ctx, net.JoinHostPort(settings.ListenHost, strconv.Itoa(settings.Port)), application.Handler)
}
