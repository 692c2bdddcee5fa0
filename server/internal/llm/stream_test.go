package llm_test

import (
	"fmt"
	"io"
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/llm"
)

const (
	doneLine   = "data: [DONE]\n\n"
	finishLine = `data: {"choices":[{"delta":{},"finish_reason":"stop"}]}` + "\n\n"
)

func formatDelta(delta string) string {
	return `data: {"choices":[{"delta":` + delta + `,"finish_reason":null}],"error":null}` + "\n\n"
}

func formatContent(texts ...string) string {
	var builder strings.Builder
	for _, text := range texts {
		builder.WriteString(formatDelta(fmt.Sprintf(`{"content":%q}`, text)))
	}
	return builder.String()
}

func formatToolCalls(calls ...string) string {
	var builder strings.Builder
	for _, call := range calls {
		builder.WriteString(formatDelta(`{"content":null,"tool_calls":[` + call + `]}`))
	}
	return builder.String() + finishLine + doneLine
}

// readResponse serves body from a local server, and returns the reply with each onOutput argument.
func readResponse(t *testing.T, body string) (llm.Message, []string, error) {
	t.Helper()
	client := newClient(t, func(writer http.ResponseWriter, _ *http.Request) { _, _ = io.WriteString(writer, body) })
	var outputs []string
	reply, err := client.StreamCompletion(t.Context(), llm.Request{}, func(text string) { outputs = append(outputs, text) })
	return reply, outputs, err
}

// readText returns the streamed text of body, and requires that the reply has the same content.
func readText(t *testing.T, body string) string {
	t.Helper()
	reply, outputs, err := readResponse(t, body)
	require.NoError(t, err)
	require.Equal(t, reply.Content, strings.Join(outputs, ""))
	return reply.Content
}

func TestTextIsReadFromEachStreamFormat(t *testing.T) {
	longText := strings.Repeat("A", 200_000)
	for name, testCase := range map[string]struct{ body, expected string }{
		"finish reason and DONE": {formatContent("Hel", "lo") + finishLine + doneLine, "Hello"},
		"finish reason only":     {formatContent("Hello") + finishLine, "Hello"},
		"DONE without newline":   {formatContent("Hello") + "data: [DONE]", "Hello"},
		"empty choices":          {`data: {"choices":[]}` + "\n\n" + formatContent("Hello") + doneLine, "Hello"},
		"CRLF and no space":      {strings.NewReplacer("\n", "\r\n", "data: ", "data:").Replace(formatContent("你好") + doneLine), "你好"},
		"line over 64 KiB":       {formatContent(longText) + doneLine, longText},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readText(t, testCase.body))
		})
	}
}

func TestOnlyALeadingThinkBlockIsRemoved(t *testing.T) {
	for name, testCase := range map[string]struct {
		deltas   []string
		expected string
	}{
		"whole block":            {[]string{"<think>a</think>\n\nHello"}, "Hello"},
		"split tags":             {[]string{"\n<th", "ink>hidden", " plan</th", "ink>", "\n", "Hello"}, "Hello"},
		"unclosed block":         {[]string{"<think>hidden"}, ""},
		"later tag":              {[]string{"Use ", "<think>"}, "Use <think>"},
		"leading less-than sign": {[]string{"<", "5 kDa"}, "<5 kDa"},
		"only a tag prefix":      {[]string{"<th"}, "<th"},
	} {
		t.Run(name, func(t *testing.T) {
			assert.Equal(t, testCase.expected, readText(t, formatContent(testCase.deltas...)+doneLine))
		})
	}
}

func TestReasoningIsOutputWithoutText(t *testing.T) {
	reply, outputs, err := readResponse(t, formatDelta(`{"reasoning":"a"}`)+formatDelta(`{"reasoning_content":"b"}`)+formatContent("Hi")+doneLine)

	require.NoError(t, err)
	assert.Equal(t, []string{"", "", "Hi"}, outputs)
	assert.Equal(t, "ab", reply.Reasoning)
}

func TestKeepAlivesAreNotOutput(t *testing.T) {
	_, outputs, err := readResponse(t, ": keep-alive\n\n"+formatDelta(`{"role":"assistant","content":""}`)+doneLine)

	require.NoError(t, err)
	assert.Empty(t, outputs)
}

func TestToolCallsAreJoinedFromEachDeltaFormat(t *testing.T) {
	expected := []llm.ToolCall{{ID: "a", Name: "fold", Arguments: `{"x":1}`}, {ID: "b", Name: "dock", Arguments: "{}"}}
	for name, body := range map[string]string{
		"interleaved by index": formatToolCalls(
			`{"index":0,"id":"a","function":{"name":"fold","arguments":"{\"x\""}}`,
			`{"index":1,"id":"b","function":{"name":"dock","arguments":"{"}}`,
			`{"index":0,"function":{"arguments":":1}"}},{"index":1,"function":{"arguments":"}"}}`),
		"index always 0": formatToolCalls(
			`{"index":0,"id":"a","function":{"name":"fold","arguments":"{\"x\":1}"}}`,
			`{"index":0,"id":"b","function":{"name":"dock","arguments":"{"}}`,
			`{"index":0,"function":{"arguments":"}"}}`),
		"no index, repeated ID and name": formatToolCalls(
			`{"id":"a","function":{"name":"fold","arguments":"{\"x\""}}`,
			`{"id":"b","function":{"name":"dock","arguments":"{}"}}`,
			`{"id":"a","function":{"name":"fold","arguments":":1}"}}`),
		"empty ID, name and arguments": formatToolCalls(
			`{"index":0,"id":"a","function":{"name":"fold","arguments":null}}`,
			`{"index":0,"id":"","function":{"name":"","arguments":"{\"x\":1}"}}`,
			`{"index":1,"id":"b","function":{"name":"dock","arguments":""}}`),
	} {
		t.Run(name, func(t *testing.T) {
			reply, _, err := readResponse(t, body)

			require.NoError(t, err)
			assert.Equal(t, expected, reply.ToolCalls)
		})
	}
}

func TestToolCallsWithoutIDsReceiveDistinctOnes(t *testing.T) {
	reply, _, err := readResponse(t, formatToolCalls(
		`{"function":{"name":"fold","arguments":"{}"}}`, `{"function":{"name":"dock","arguments":"{}"}}`))

	require.NoError(t, err)
	require.Len(t, reply.ToolCalls, 2)
	assert.NotEqual(t, reply.ToolCalls[0].ID, reply.ToolCalls[1].ID)
}

func TestFailedOrMalformedStreamIsAnError(t *testing.T) {
	for name, testCase := range map[string]struct{ body, expected string }{
		"error object after a 200": {formatContent("Hi") + `data: {"error":{"type":"overloaded"}}` + "\n\n" + doneLine, "overloaded"},
		"error string":             {`data: {"error":"out of memory"}` + "\n\n" + doneLine, "returned an error"},
		"no finish reason or DONE": {formatContent("Hi"), llm.ErrIncompleteStream.Error()},
		"not an event stream":      {"<html>Welcome</html>", llm.ErrIncompleteStream.Error()},
		"malformed chunk":          {"data: {\"choices\n\n" + doneLine, "decode completion chunk"},
	} {
		t.Run(name, func(t *testing.T) {
			_, _, err := readResponse(t, testCase.body)

			assert.ErrorContains(t, err, testCase.expected)
		})
	}
}

func TestFinishReasonLengthMarksTheReplyAsTruncated(t *testing.T) {
	reply, _, err := readResponse(t, formatContent("Add 5 m")+strings.Replace(finishLine, "stop", "length", 1)+doneLine)

	require.NoError(t, err)
	assert.True(t, reply.IsTruncated)
}

func TestOutputAboveOneMebibyteIsAnError(t *testing.T) {
	_, _, err := readResponse(t, formatContent(strings.Repeat("A", 1<<20), "A")+doneLine)

	assert.ErrorIs(t, err, llm.ErrOutputTooLong)
}
