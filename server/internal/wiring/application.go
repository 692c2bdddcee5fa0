// Package wiring assembles the server from its services. Production, development and tests
// share it, and differ only in the adapters that they pass in Options.
package wiring

import (
	"context"
	"errors"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"foldwell/server/internal/config"
	"foldwell/server/internal/database"
	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/jobs"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/mail"
	"foldwell/server/internal/push"
)

// Options holds the settings and the adapters of an Application.
type Options struct {
	Config     config.Server
	Model      llm.Model
	Mailer     mail.Mailer
	PushSender push.Sender
	Now        func() time.Time
	// RedisPrefix starts every Redis key and queue name.
	RedisPrefix string
	Chat        ChatOptions
}

// Application is one server process: the HTTP API and its workers.
type Application struct {
	Options Options
	DB      *gorm.DB
	Redis   *redis.Client
	// StreamRedis is for blocking reads, each of which occupies a connection.
	StreamRedis *redis.Client
	Jobs        *jobs.Runner
	// HTTP receives the API's routes in Serve. Routes added before that need no authentication.
	HTTP *fiber.App
	// ShutdownStarted is closed when open event streams must end.
	ShutdownStarted chan struct{}

	AccountsServices
	CatalogServices
	ChatServices
	ConsultsServices
	DriveServices
	OrdersServices
	ToolsServices

	handlers httpapi.Handlers
}

// NewApplication connects to Redis and PostgreSQL, applies migrations and creates the services.
// The caller must call Close.
func NewApplication(ctx context.Context, options Options) (*Application, error) {
	a := &Application{Options: options, HTTP: httpapi.NewApp(), ShutdownStarted: make(chan struct{})}
	// Each step may use the results of those before it.
	for _, runStep := range []func(context.Context) error{
		a.connectRedis, a.connectDatabase,
		a.wireAccounts, a.wireDrive, a.wireCatalog, a.wireTools, a.wireChat, a.wireOrders, a.wireConsults,
	} {
		if err := runStep(ctx); err != nil {
			return nil, errors.Join(err, a.Close())
		}
	}
	return a, nil
}

// Close closes the connections to Redis and PostgreSQL.
func (a *Application) Close() error {
	var err error
	if a.Redis != nil {
		err = errors.Join(a.Redis.Close(), a.StreamRedis.Close())
	}
	if a.DB != nil {
		err = errors.Join(err, database.Close(a.DB))
	}
	return err
}

func (a *Application) connectDatabase(ctx context.Context) error {
	db, err := database.Open(ctx, a.Options.Config.Database, a.Options.Now)
	a.DB = db
	return err
}
