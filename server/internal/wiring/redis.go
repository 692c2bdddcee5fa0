package wiring

import (
	"context"
	"errors"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"

	"foldwell/server/internal/jobs"
)

// maxStreamConnectionCount is the number of event streams that one process can read at once.
const maxStreamConnectionCount = 2000

// SetLogHandler sends the log of the server and of its Redis client to handler.
func SetLogHandler(handler slog.Handler) {
	slog.SetDefault(slog.New(handler))
	redis.SetLogger(redisLogger{})
}

// redisLogger uses the debug level, because the caller of a failed command reports its error.
type redisLogger struct{}

func (redisLogger) Printf(ctx context.Context, format string, values ...any) {
	slog.DebugContext(ctx, fmt.Sprintf(format, values...))
}

func (a *Application) connectRedis(ctx context.Context) error {
	options, err := redis.ParseURL(a.Options.Config.RedisURL)
	if err != nil {
		// The parser's error repeats the URL, which may hold a password.
		return errors.New("REDIS_URL must have the form redis://HOST:PORT/DATABASE")
	}
	streamOptions := *options
	streamOptions.PoolSize = maxStreamConnectionCount
	a.Redis, a.StreamRedis = redis.NewClient(options), redis.NewClient(&streamOptions)
	if err := a.Redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("connect to Redis at REDIS_URL: %w", err)
	}
	a.Jobs = jobs.NewRunner(a.Redis, a.Options.RedisPrefix, a.Options.Config.ShutdownTimeout)
	return nil
}
