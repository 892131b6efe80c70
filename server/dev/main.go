// Command dev runs the server for development, with demo data, a mail inbox and test fixtures.
package main

import (
	"cmp"
	"context"
	"errors"
	"flag"
	"fmt"
	"log"
	"net/http"
	"os"
	"os/signal"
	"path/filepath"
	"syscall"
	"time"

	"sideout/dev/devdb"
	"sideout/dev/inbox"
	"sideout/internal/app"
	"sideout/internal/config"
)

func main() {
	isTemporary := flag.Bool("temporary", false, "use an empty database that is dropped on exit, and no demo data")
	flag.Parse()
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
		defer devdb.Drop(databaseURL)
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

	port := cmp.Or(os.Getenv("PORT"), "8080")
	application, err := app.New(ctx, app.Options{Now: time.Now, Config: config.Config{
		DatabaseURL:           databaseURL,
		DatabasePoolSize:      8,
		UserRequestsPerSecond: 100,
		PublicURL:             cmp.Or(os.Getenv("PUBLIC_URL"), "http://localhost:"+port),
		UploadDirectory:       uploadDirectory,
		SMTP:                  mailInbox.SMTPConfig(),
	}})
	if err != nil {
		return err
	}
	defer application.Close()

	server := &http.Server{Addr: ":" + port, Handler: newDevHandler(application, mailInbox)}
	context.AfterFunc(ctx, func() { _ = server.Close() })
	fmt.Printf("API: http://localhost:%s\nMail inbox: http://localhost:%s/dev/inbox\n", port, port)
	if err := server.ListenAndServe(); !errors.Is(err, http.ErrServerClosed) {
		return err
	}
	return nil
}
