package llm_test

import (
	"context"
	"encoding/json"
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
	return llm.NewClient(server.URL+"/v1/", "test-model", "test-key")
}

func discardOutput(string) {}

func captureRequest(t *testing.T, request llm.Request) (*http.Request, string) {
	t.Helper()
	var captured *http.Request
	var body []byte
	client := newClient(t, func(writer http.ResponseWriter, received *http.Request) {
		captured = received
		body, _ = io.ReadAll(received.Body)
		_, _ = io.WriteString(writer, doneLine)
	})
	_, err := client.StreamCompletion(t.Context(), request, discardOutput)
	require.NoError(t, err)
	return captured, string(body)
}

func TestRequestGoesToTheCompletionsPathWithTheKey(t *testing.T) {
	request, body := captureRequest(t, llm.Request{Messages: []llm.Message{{Role: llm.RoleAssistant, Content: "Hi"}}})

	assert.Equal(t, "/v1/chat/completions", request.URL.Path)
	assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
	assert.JSONEq(t, `{"model":"test-model","stream":true,"messages":[{"role":"assistant","content":"Hi"}]}`, body)
}

func TestRequestWithToolsReturnsReasoningAndValidArguments(t *testing.T) {
	_, body := captureRequest(t, llm.Request{
		Tools: []llm.ToolDefinition{{Name: "fold", Description: "Folds.", Parameters: json.RawMessage(`{"type":"object"}`)}},
		Messages: []llm.Message{
			{Role: llm.RoleAssistant, Content: "Earlier"},
			{Role: llm.RoleAssistant, Reasoning: "Hmm", ToolCalls: []llm.ToolCall{{ID: "a", Name: "fold", Arguments: `{"x":`}}},
			{Role: llm.RoleTool, ToolCallID: "a", Content: "error"},
		},
	})

	assert.JSONEq(t, `{
		"model": "test-model", "stream": true,
		"tools": [{"type":"function","function":{"name":"fold","description":"Folds.","parameters":{"type":"object"}}}],
		"messages": [
			{"role":"assistant","content":"Earlier","reasoning_content":""},
			{"role":"assistant","content":"","reasoning_content":"Hmm",
			 "tool_calls":[{"id":"a","type":"function","function":{"name":"fold","arguments":"{}"}}]},
			{"role":"tool","content":"error","tool_call_id":"a"}
		]}`, body)
}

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
