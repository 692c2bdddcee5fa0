package llm_test

import (
	"context"
	"io"
	"net/http"
	"net/http/httptest"
	"strconv"
	"sync/atomic"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/llm"
)

func newClient(t *testing.T, handler http.HandlerFunc) *llm.Client {
	t.Helper()
	server := httptest.NewServer(handler)
	t.Cleanup(server.Close)
	return llm.NewClient(server.URL, "test-model", "")
}

func discardOutput(string) {}

func TestOnlyTransientStatusesAreRetriedTwice(t *testing.T) {
	for statusCode, expectedCount := range map[int]int32{400: 1, 401: 1, 408: 3, 429: 3, 500: 3, 503: 3} {
		t.Run(strconv.Itoa(statusCode), func(t *testing.T) {
			t.Parallel()
			var requestCount atomic.Int32
			client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) {
				requestCount.Add(1)
				http.Error(writer, "refused", statusCode)
			})

			_, err := client.StreamCompletion(t.Context(), llm.Request{}, discardOutput)

			require.ErrorContains(t, err, "status "+strconv.Itoa(statusCode))
			assert.Equal(t, expectedCount, requestCount.Load())
		})
	}
}

func TestRateLimitedRequestSucceedsOnRetry(t *testing.T) {
	var requestCount atomic.Int32
	client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) {
		if requestCount.Add(1) == 1 {
			writer.Header().Set("Retry-After", "0")
			writer.WriteHeader(http.StatusTooManyRequests)
			return
		}
		_, _ = io.WriteString(writer, formatContent("Hello")+doneLine)
	})

	reply, err := client.StreamCompletion(t.Context(), llm.Request{}, discardOutput)

	require.NoError(t, err)
	assert.Equal(t, "Hello", reply.Content)
}

func TestConnectionLostAfterADeltaIsNotRetried(t *testing.T) {
	var requestCount atomic.Int32
	client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) {
		requestCount.Add(1)
		_, _ = io.WriteString(writer, formatContent("Hel"))
		_ = http.NewResponseController(writer).Flush()
		panic(http.ErrAbortHandler)
	})

	_, err := client.StreamCompletion(t.Context(), llm.Request{}, discardOutput)

	require.ErrorIs(t, err, llm.ErrIncompleteStream)
	assert.Equal(t, int32(1), requestCount.Load())
}

func TestCancellationEndsAnOpenStream(t *testing.T) {
	client := newClient(t, func(writer http.ResponseWriter, request *http.Request) {
		_, _ = io.WriteString(writer, formatContent("Hel"))
		_ = http.NewResponseController(writer).Flush()
		<-request.Context().Done()
	})
	ctx, cancel := context.WithCancel(t.Context())

	_, err := client.StreamCompletion(ctx, llm.Request{}, func(string) { cancel() })

	assert.ErrorIs(t, err, context.Canceled)
}

func TestErrorNamesTheCodeAndNotTheQuotedInput(t *testing.T) {
	client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) {
		http.Error(writer, `{"error":{"code":"context_length_exceeded","message":"Too long: MKVLW"}}`, http.StatusBadRequest)
	})

	_, err := client.StreamCompletion(t.Context(), llm.Request{}, discardOutput)

	require.ErrorContains(t, err, "context_length_exceeded")
	assert.NotContains(t, err.Error(), "MKVLW")
}
