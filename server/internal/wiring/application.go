// Package wiring assembles the server from its services. Production, development and tests
// share it, and differ only in the adapters that they pass in Options.
package wiring

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/gofiber/fiber/v3"
	"github.com/redis/go-redis/v9"
	"gorm.io/gorm"

	"foldwell/server/internal/accounts"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/chat"
	"foldwell/server/internal/config"
	"foldwell/server/internal/consults"
	"foldwell/server/internal/database"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/httpapi"
	"foldwell/server/internal/jobs"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/mail"
	"foldwell/server/internal/orders"
	"foldwell/server/internal/push"
	"foldwell/server/internal/tools"
)

// maxStreamConnectionCount is the number of event streams that one process can read at once.
const maxStreamConnectionCount = 2000

// Options holds the settings and the adapters of an Application.
type Options struct {
	Config     config.Server
	Model      llm.Model
	Mailer     mail.Mailer
	PushSender push.Sender
	Now        func() time.Time
	// RedisPrefix starts every Redis key and queue name.
	RedisPrefix string

	// The remaining fields take their defaults when they are zero.
	Tools            tools.Registry
	ChatTiming       chat.Timing
	PasswordHashCost int
}

// Application is one server process: the HTTP API and its workers.
type Application struct {
	Options Options
	DB      *gorm.DB
	Redis   *redis.Client
	Jobs    *jobs.Runner
	// HTTP receives the API's routes in Serve. Routes added before that need no authentication.
	HTTP *fiber.App

	Accounts *accounts.Service
	Catalog  *catalog.Service
	Chat     *chat.Service
	Consults *consults.Service
	Drive    *drive.Service
	Orders   *orders.Service

	handlers        httpapi.Handlers
	streamRedis     *redis.Client
	shutdownStarted chan struct{}
}

// NewApplication connects to Redis and PostgreSQL, applies migrations and creates the services.
// The caller must call Close.
func NewApplication(ctx context.Context, options Options) (*Application, error) {
	redisOptions, err := redis.ParseURL(options.Config.RedisURL)
	if err != nil {
		// The parser's error repeats the URL, which may hold a password.
		return nil, errors.New("REDIS_URL must have the form redis://HOST:PORT/DATABASE")
	}
	streamOptions := *redisOptions
	streamOptions.PoolSize = maxStreamConnectionCount
	db, err := database.Open(ctx, options.Config.Database, options.Now)
	if err != nil {
		return nil, err
	}

	a := &Application{
		Options:         options,
		DB:              db,
		Redis:           redis.NewClient(redisOptions),
		HTTP:            httpapi.NewApp(),
		streamRedis:     redis.NewClient(&streamOptions),
		shutdownStarted: make(chan struct{}),
	}
	if err := a.Redis.Ping(ctx).Err(); err != nil {
		return nil, errors.Join(fmt.Errorf("connect to Redis at REDIS_URL: %w", err), a.Close())
	}
	a.Jobs = jobs.NewRunner(a.Redis, options.RedisPrefix, options.Config.ShutdownTimeout)
	if err := a.createServices(); err != nil {
		return nil, errors.Join(err, a.Close())
	}
	a.addPeriodicJobs()
	return a, nil
}

// Close closes the connections to Redis and PostgreSQL.
func (a *Application) Close() error {
	return errors.Join(a.Redis.Close(), a.streamRedis.Close(), database.Close(a.DB))
}
