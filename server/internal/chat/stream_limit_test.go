package chat_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/apitest"
	"foldwell/server/internal/wiring"
)

const maxLiveStreamCount = 50

// requestStream returns the status of a request for the stream of messageID, and a function that disconnects.
func (f fixture) requestStream(t *testing.T, method string, messageID uuid.UUID) (statusCode int, disconnect func()) {
	t.Helper()
	response, err := f.Server.HTTPClient.Do(f.NewRequest(t, method, buildMessagePath(messageID, "/stream"), nil))
	require.NoError(t, err)
	disconnect = func() { _ = response.Body.Close() }
	t.Cleanup(disconnect)
	return response.StatusCode, disconnect
}

// openMaxStreams starts a turn that stalls, and opens as many streams of it as one user may have.
func (f fixture) openMaxStreams(t *testing.T) (messageID uuid.UUID, disconnectLast func()) {
	t.Helper()
	messageID = f.sendQuestion(t, stalledQuestion)
	for range maxLiveStreamCount {
		var statusCode int
		statusCode, disconnectLast = f.requestStream(t, http.MethodGet, messageID)
		require.Equal(t, http.StatusOK, statusCode)
	}
	return messageID, disconnectLast
}

func TestStreamAboveTheLimitIsRefused(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	// A stream that is wrongly accepted would never end.
	f.Server.HTTPClient.Timeout = apitest.WaitTimeout
	messageID, _ := f.openMaxStreams(t)

	response := f.Send(t, http.MethodGet, buildMessagePath(messageID, "/stream"), nil)

	failure := response.RequireError(t, http.StatusTooManyRequests, "too_many_streams")
	assert.Contains(t, failure.Message, "50 live answers")
}

func TestFinishedAnswerIsStreamedAtTheStreamLimit(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	expected := f.getAnswer(t, "Hello")
	f.openMaxStreams(t)

	assert.Equal(t, expected, f.WaitForAnswer(t, expected.ID))
}

func TestDisconnectReleasesItsStreamSlot(t *testing.T) {
	t.Parallel()
	// The server detects a disconnect when it fails to write a heartbeat.
	f := newFixture(t, func(options *wiring.Options) { options.ChatTiming.StreamHeartbeatInterval = 100 * time.Millisecond })
	messageID, disconnect := f.openMaxStreams(t)

	disconnect()

	assert.Eventually(t, func() bool {
		statusCode, _ := f.requestStream(t, http.MethodGet, messageID)
		return statusCode == http.StatusOK
	}, apitest.WaitTimeout, apitest.PollInterval)
}

func TestHEADRequestAcquiresNoStreamSlot(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.sendQuestion(t, stalledQuestion)

	for range maxLiveStreamCount + 1 {
		statusCode, _ := f.requestStream(t, http.MethodHead, messageID)

		require.Equal(t, http.StatusOK, statusCode)
	}
}
