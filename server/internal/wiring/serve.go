package wiring

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/gofiber/fiber/v3"
	"golang.org/x/sync/errgroup"

	"foldwell/server/internal/httpapi"
)

const httpShutdownTimeout = 5 * time.Second

// ListenAndServe serves on the configured port until SIGINT or SIGTERM.
// A second signal ends the process at once.
func (a *Application) ListenAndServe(ctx context.Context) error {
	ctx, restoreSignals := signal.NotifyContext(ctx, os.Interrupt, syscall.SIGTERM)
	defer restoreSignals()
	context.AfterFunc(ctx, restoreSignals)

	listener, err := new(net.ListenConfig).Listen(ctx, "tcp", fmt.Sprintf(":%d", a.Options.Config.Port))
	if err != nil {
		return fmt.Errorf("listen on PORT: %w", err)
	}
	return a.Serve(ctx, listener)
}

// Serve runs the API and the workers until ctx ends. It then lets running turns finish while
// their event streams stay open, and finally waits for open requests.
func (a *Application) Serve(ctx context.Context, listener net.Listener) error {
	if err := httpapi.RegisterRoutes(a.HTTP, a.handlers); err != nil {
		return err
	}
	if err := a.Jobs.Start(); err != nil {
		return err
	}
	slog.Info("server started", "address", listener.Addr().String())

	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return a.HTTP.Listener(listener, fiber.ListenConfig{DisableStartupMessage: true}) })
	<-ctx.Done()

	slog.Info("server stopping")
	a.Jobs.Stop()
	close(a.shutdownStarted)
	if err := a.HTTP.ShutdownWithTimeout(httpShutdownTimeout); err != nil {
		slog.Warn("requests were still open at shutdown", "error", err)
	}
	// Shutdown closes the listener only if Fiber had already started to accept connections.
	_ = listener.Close()
	return group.Wait()
}
