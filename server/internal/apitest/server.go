// Package apitest runs the whole server for HTTP tests: real PostgreSQL and Redis, isolated for
// each test, with fakes for the model, mail and push. It validates each response against openapi.yaml.
package apitest

import (
	"context"
	"crypto/rand"
	"log/slog"
	"net"
	"net/http"
	"path/filepath"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"foldwell/server/dev/fakemail"
	"foldwell/server/dev/fakemodel"
	"foldwell/server/dev/fakepush"
	"foldwell/server/internal/config"
	"foldwell/server/internal/database/databasetest"
	"foldwell/server/internal/redistest"
	"foldwell/server/internal/wiring"
)

// Arguments for polling a condition, such as with require.Eventually.
const (
	WaitTimeout  = 30 * time.Second
	PollInterval = 10 * time.Millisecond
)

const maxIdleConnectionCount = 256

// Server is a running server on a loopback port. Restart changes URL and App.
type Server struct {
	URL        string
	App        *wiring.Application
	Clock      *Clock
	Mailer     *fakemail.Mailer
	PushSender *fakepush.Sender
	HTTPClient *http.Client

	options         wiring.Options
	redisNamespace  redistest.Namespace
	stopApplication func()
}

// NewServer starts a server that stops when the test ends. overrides change its options.
func NewServer(t testing.TB, overrides ...func(options *wiring.Options)) *Server {
	t.Helper()
	slog.SetLogLoggerLevel(slog.LevelWarn)
	server := &Server{
		Clock:          &Clock{},
		Mailer:         fakemail.New(),
		PushSender:     fakepush.New(),
		HTTPClient:     &http.Client{Transport: &http.Transport{MaxIdleConnsPerHost: maxIdleConnectionCount}},
		redisNamespace: redistest.NewNamespace(t),
	}
	server.options = wiring.Options{
		Config: config.Server{
			Database:             databasetest.AcquireMigrated(t),
			RedisURL:             server.redisNamespace.URL,
			JWTSecret:            rand.Text() + rand.Text(),
			StorageDirectory:     t.TempDir(),
			ModelTimeout:         90 * time.Second,
			ModelAttachmentBytes: 1_024_000,
			ShutdownTimeout:      time.Millisecond,
		},
		Model:            fakemodel.New(0),
		Mailer:           server.Mailer,
		PushSender:       server.PushSender,
		Now:              server.Clock.Now,
		RedisPrefix:      server.redisNamespace.Prefix,
		PasswordHashCost: bcrypt.MinCost,
	}
	t.Cleanup(server.Stop)
	server.Restart(t, overrides...)
	return server
}

// StartReplica starts a second server on the same database, Redis keys and storage.
func (s *Server) StartReplica(t testing.TB) *Server {
	t.Helper()
	replica := *s
	replica.stopApplication = nil
	t.Cleanup(replica.Stop)
	replica.Restart(t)
	return &replica
}

// Restart stops the server if it runs, and starts it on the same database, Redis keys and storage.
func (s *Server) Restart(t testing.TB, overrides ...func(options *wiring.Options)) {
	t.Helper()
	s.Stop()
	for _, applyOverride := range overrides {
		applyOverride(&s.options)
	}
	application, err := wiring.NewApplication(t.Context(), s.options)
	require.NoError(t, err)
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)

	ctx, cancel := context.WithCancel(context.Background())
	serveErrors := make(chan error)
	go func() { serveErrors <- application.Serve(ctx, listener) }()
	s.URL, s.App = "http://"+listener.Addr().String(), application
	s.stopApplication = func() {
		s.HTTPClient.CloseIdleConnections()
		cancel()
		assert.NoError(t, <-serveErrors)
		assert.NoError(t, application.Close())
	}
}

// Stop shuts the server down, cancelling its running tasks. It does nothing to a stopped server.
func (s *Server) Stop() {
	if s.stopApplication != nil {
		s.stopApplication()
		s.stopApplication = nil
	}
}

// RunPeriodicJobs runs each periodic job once.
func (s *Server) RunPeriodicJobs(t testing.TB) {
	t.Helper()
	require.NoError(t, s.App.Jobs.RunPeriodicJobs(t.Context()))
}

// ClearRedis deletes the server's keys and queues, as a restart of Redis would.
func (s *Server) ClearRedis(t testing.TB) {
	t.Helper()
	s.redisNamespace.DeleteKeys(t)
}

// CountRows returns the number of rows in a table. Goroutines may call it.
func (s *Server) CountRows(t testing.TB, tableName string) int {
	t.Helper()
	var rowCount int64
	assert.NoError(t, s.App.DB.Table(tableName).Count(&rowCount).Error)
	return int(rowCount)
}

// ListStoredObjects runs pending removals and returns the keys of the objects that remain.
func (s *Server) ListStoredObjects(t testing.TB) []string {
	t.Helper()
	s.RunPeriodicJobs(t)
	paths, err := filepath.Glob(filepath.Join(s.options.Config.StorageDirectory, "*", "*"))
	require.NoError(t, err)
	keys := make([]string, len(paths))
	for index, path := range paths {
		keys[index] = filepath.Base(path)
	}
	return keys
}
