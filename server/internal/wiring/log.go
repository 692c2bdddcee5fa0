package wiring

import (
	"context"
	"fmt"
	"log/slog"

	"github.com/redis/go-redis/v9"
)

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
