// Command dev runs the server with local defaults, sample data, and fakes for mail, push and,
// unless MODEL_BASE_URL is set, the model. Its working directory must be server/.
package main

import (
	"context"
	"flag"
	"fmt"
	"log/slog"
	"os"
	"strings"
	"time"

	"github.com/gofiber/fiber/v3/middleware/cors"

	"foldwell/server/dev/fakemail"
	"foldwell/server/dev/fakepush"
	"foldwell/server/internal/config"
	"foldwell/server/internal/wiring"
)

const preflightCacheSeconds = 3600

func main() {
	shouldReset := flag.Bool("reset", false, "drop the database and its default storage directory first")
	flag.Parse()
	wiring.SetLogHandler(quietLogHandler{slog.NewTextHandler(os.Stdout, nil)})
	if err := runServer(context.Background(), *shouldReset); err != nil {
		// A connection error has one line for each address that was tried.
		fmt.Fprintln(os.Stderr, strings.Join(strings.Fields(err.Error()), " "))
		os.Exit(1)
	}
}

func runServer(ctx context.Context, shouldReset bool) error {
	databaseSettings, err := config.Load[config.Database](map[string]string{"DATABASE_URL": "postgres:///foldwell_dev"})
	if err != nil {
		return err
	}
	databaseName, err := prepareDatabase(ctx, databaseSettings.URL, shouldReset)
	if err != nil {
		return err
	}
	// Storage and Redis keys follow the database, so that several servers can run side by side.
	settings, err := config.Load[config.Server](map[string]string{
		"DATABASE_URL":      databaseSettings.URL,
		"REDIS_URL":         "redis://localhost:6379",
		"JWT_SECRET":        "development-secret-that-protects-nothing",
		"STORAGE_DIRECTORY": getStorageDirectory(databaseName),
		"SHUTDOWN_TIMEOUT":  "100ms",
	})
	if err != nil {
		return err
	}
	mailer, pushSender := fakemail.New(), fakepush.New()
	fakeModel, err := newFakeModel()
	if err != nil {
		return err
	}
	model, err := selectModel(fakeModel)
	if err != nil {
		return err
	}
	application, err := wiring.NewApplication(ctx, wiring.Options{
		Config:      settings,
		Model:       model,
		Mailer:      mailer,
		PushSender:  pushSender,
		Now:         time.Now,
		RedisPrefix: databaseName + ":",
	})
	if err != nil {
		return err
	}
	defer application.Close()

	if err := seedSampleData(ctx, application, mailer); err != nil {
		return err
	}
	application.HTTP.Use(cors.New(cors.Config{MaxAge: preflightCacheSeconds}))
	testRoutes{db: application.DB, mailer: mailer, pushSender: pushSender, model: fakeModel}.registerRoutes(application.HTTP)
	return application.ListenAndServe(ctx)
}
