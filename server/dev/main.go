// Command dev runs the server for development, with demo data, a mail inbox and test fixtures.
package main

import (
	"cmp"
	"context"
	"flag"
	"fmt"
	"log"
	"log/slog"
	"os"
	"os/signal"
	"path/filepath"
	"strconv"
	"syscall"

	"sideout/dev/demo"
	"sideout/dev/devclock"
	"sideout/dev/devdb"
	"sideout/dev/devredis"
	"sideout/dev/fakepush"
	"sideout/dev/inbox"
	"sideout/internal/app"
	"sideout/internal/config"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use an empty database that is dropped on exit, and no demo data")
	flag.Parse()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	if err := run(*isTemporary); err != nil {
		log.Fatal(err)
	}
}

func run(isTemporary bool) error {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	defer stop()

	databaseURL, uploadDirectory := devdb.GetURL(), "uploads"
	var err error
	if isTemporary {
		if databaseURL, err = devdb.CreateTemporary(ctx); err != nil {
			return err
		}
		defer func() {
			if err := devdb.Drop(databaseURL); err != nil {
				slog.Error("drop the temporary database", "error", err)
			}
		}()
		uploadDirectory = filepath.Join(os.TempDir(), filepath.Base(databaseURL))
		defer os.RemoveAll(uploadDirectory)
	} else if err = devdb.CreateIfMissing(ctx, databaseURL); err != nil {
		return err
	}

	mailInbox, err := inbox.Start()
	if err != nil {
		return err
	}
	defer mailInbox.Close()

	redisURL, stopRedis, err := devredis.Start(os.Getenv("REDIS_URL"))
	if err != nil {
		return err
	}
	defer stopRedis()

	port, err := strconv.Atoi(cmp.Or(os.Getenv("PORT"), "8080"))
	if err != nil {
		return fmt.Errorf("parse PORT: %w", err)
	}
	var clock devclock.Clock
	application, err := app.New(ctx, app.Options{Now: clock.Now, PushGateway: fakepush.New(), Config: config.Config{
		DatabaseURL:           databaseURL,
		DatabasePoolSize:      8,
		RedisURL:              redisURL,
		UserRequestsPerSecond: 100,
		PublicURL:             cmp.Or(os.Getenv("PUBLIC_URL"), fmt.Sprintf("http://localhost:%d", port)),
		UploadDirectory:       uploadDirectory,
		SMTP:                  mailInbox.SMTPConfig(),
	}})
	if err != nil {
		return err
	}
	defer application.Close()

	if !isTemporary {
		if err := demo.Seed(ctx, application, mailInbox, &clock); err != nil {
			return err
		}
		fmt.Print(demo.LoginHelp)
	}
	fmt.Printf("API: http://localhost:%d\nMail inbox: http://localhost:%d/dev/inbox\n", port, port)
	return app.Serve(ctx, fmt.Sprintf(":%d", port), newDevHandler(application, mailInbox))
}
