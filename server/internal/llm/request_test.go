package llm_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/llm"
)

var foldTool = llm.ToolDefinition{Name: "fold", Description: "Folds.", Parameters: json.RawMessage(`{"type":"object"}`)}

// captureRequest returns the HTTP request and the body that a client with apiKey sends for request.
func captureRequest(t *testing.T, apiKey string, request llm.Request) (*http.Request, string) {
	t.Helper()
	var captured *http.Request
	var body []byte
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, received *http.Request) {
		captured = received
		body, _ = io.ReadAll(received.Body)
		_, _ = io.WriteString(writer, doneLine)
	}))
	defer server.Close()
	_, err := llm.NewClient(server.URL+"/v1/", "test-model", apiKey).StreamCompletion(t.Context(), request, discardOutput)
	require.NoError(t, err)
	return captured, string(body)
}

func TestRequestGoesToTheCompletionsPathWithTheKey(t *testing.T) {
	request, _ := captureRequest(t, "test-key", llm.Request{})

	assert.Equal(t, "/v1/chat/completions", request.URL.Path)
	assert.Equal(t, "Bearer test-key", request.Header.Get("Authorization"))
}

func TestEmptyKeyOmitsTheAuthorizationHeader(t *testing.T) {
	request, _ := captureRequest(t, "", llm.Request{})

	assert.NotContains(t, request.Header, "Authorization")
}

func TestRequestWithoutToolsHasNoOptionalFields(t *testing.T) {
	_, body := captureRequest(t, "", llm.Request{Messages: []llm.Message{{Role: llm.RoleAssistant, Content: "Hi"}}})

	assert.JSONEq(t, `{"model":"test-model","stream":true,"messages":[{"role":"assistant","content":"Hi"}]}`, body)
}

func TestRequestWithToolsHasReasoningOnEachAssistantMessage(t *testing.T) {
	_, body := captureRequest(t, "", llm.Request{
		Tools: []llm.ToolDefinition{foldTool},
		Messages: []llm.Message{
			{Role: llm.RoleAssistant, Content: "Earlier"},
			{Role: llm.RoleAssistant, Reasoning: "Fold first", ToolCalls: []llm.ToolCall{{ID: "a", Name: "fold", Arguments: `{"x":1}`}}},
			{Role: llm.RoleTool, ToolCallID: "a", Content: "Folded"},
		},
	})

	assert.JSONEq(t, `{
		"model": "test-model", "stream": true,
		"tools": [{"type":"function","function":{"name":"fold","description":"Folds.","parameters":{"type":"object"}}}],
		"messages": [
			{"role":"assistant","content":"Earlier","reasoning_content":""},
			{"role":"assistant","content":"","reasoning_content":"Fold first",
			 "tool_calls":[{"id":"a","type":"function","function":{"name":"fold","arguments":"{\"x\":1}"}}]},
			{"role":"tool","content":"Folded","tool_call_id":"a"}
		]}`, body)
}

func TestMalformedArgumentsAreSentBackAsAnEmptyObject(t *testing.T) {
	reply := llm.Message{Role: llm.RoleAssistant, ToolCalls: []llm.ToolCall{{ID: "a", Name: "fold", Arguments: `{"x":`}}}

	_, body := captureRequest(t, "", llm.Request{Messages: []llm.Message{reply}})

	assert.Contains(t, body, `"arguments":"{}"`)
}
