package chat_test

import (
	"io"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/apitest"
	"foldwell/server/internal/wiring"
)

func readToEnd(t *testing.T, stream *apitest.EventStream) {
	t.Helper()
	for {
		if _, err := stream.ReadEvent(); err != nil {
			require.ErrorIs(t, err, io.EOF)
			return
		}
	}
}

func TestDeletingAConversationChargesOnlyItsRunningTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	runningStream := f.OpenStream(t, f.startHeldTurn(t, lysozyme))
	queuedStream := f.OpenStream(t, f.sendQuestion(t, "Second"))

	f.Delete(t, f.buildConversationPath(""))

	readToEnd(t, runningStream)
	readToEnd(t, queuedStream)
	f.model.openRequests.Wait()
	assert.Zero(t, f.Server.CountRows(t, "turns"))
	f.assertSettled(t, initialBalance-turnCost-toolCost)
}

func TestDeletingTheAccountEndsItsRunningTurn(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	stream := f.OpenStream(t, f.startHeldTurn(t, lysozyme))
	f.sendQuestion(t, "Second")

	f.Delete(t, "/account")

	readToEnd(t, stream)
	f.model.openRequests.Wait()
	for _, tableName := range []string{"conversations", "turns", "points_reservations", "points_entries"} {
		assert.Zero(t, f.Server.CountRows(t, tableName), tableName)
	}
}

func TestDeletionLeavesNoEventsInRedis(t *testing.T) {
	t.Parallel()
	for name, buildPath := range map[string]func(f fixture) string{
		"account":      func(fixture) string { return "/account" },
		"conversation": func(f fixture) string { return f.buildConversationPath("") },
	} {
		t.Run(name, func(t *testing.T) {
			t.Parallel()
			f := newFixture(t, func(options *wiring.Options) { options.ChatTiming.EventRetention = time.Millisecond })
			f.sendQuestion(t, "Hello")
			f.startHeldTurn(t, lysozyme)
			countEventStreams := func() int {
				return len(f.Server.App.Redis.Keys(t.Context(), f.Server.App.Options.RedisPrefix+"turn-events:*").Val())
			}
			require.Positive(t, countEventStreams())

			f.Delete(t, buildPath(f))

			// The timeout is below the default HeartbeatTimeout, after which the events expire in any case.
			assert.Eventually(t, func() bool { return countEventStreams() == 0 }, apitest.WaitTimeout/2, apitest.PollInterval)
		})
	}
}
