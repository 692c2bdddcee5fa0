package chat_test

import (
	"context"
	"encoding/json"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
)

// scriptedModel records requests. It returns its scripted replies first, then the fake model's.
type scriptedModel struct {
	*fakemodel.Model
	mutex        sync.Mutex
	replies      []llm.Message
	requests     []llm.Request
	openRequests sync.WaitGroup
}

func (m *scriptedModel) StreamCompletion(ctx context.Context, request llm.Request, onOutput func(string)) (llm.Message, error) {
	m.mutex.Lock()
	m.openRequests.Add(1)
	defer m.openRequests.Done()
	m.requests = append(m.requests, request)
	replies := m.replies
	m.replies = replies[min(1, len(replies)):]
	m.mutex.Unlock()
	if len(replies) == 0 {
		return m.Model.StreamCompletion(ctx, request, onOutput)
	}
	onOutput(replies[0].Content)
	return replies[0], nil
}

func (m *scriptedModel) addReply(content string, toolCalls ...llm.ToolCall) {
	m.addMessage(llm.Message{Role: llm.RoleAssistant, Content: content, ToolCalls: toolCalls})
}

func (m *scriptedModel) addMessage(reply llm.Message) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.replies = append(m.replies, reply)
}

func (m *scriptedModel) getLastRequest() llm.Request {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.requests[len(m.requests)-1]
}

// listContents returns the contents of the last request's messages of one role.
func (m *scriptedModel) listContents(role llm.Role) []string {
	var contents []string
	for _, message := range m.getLastRequest().Messages {
		if message.Role == role {
			contents = append(contents, message.Content)
		}
	}
	return contents
}

// listQuestions returns the text of each user message of the last request.
func (m *scriptedModel) listQuestions() []string {
	var questions []string
	for _, content := range m.listContents(llm.RoleUser) {
		question, _, _ := strings.Cut(content, prompt.ContextSeparator)
		questions = append(questions, question)
	}
	return questions
}

// listContexts returns the context of each user message of the last request.
func (m *scriptedModel) listContexts(t testing.TB) []prompt.Context {
	t.Helper()
	contents := m.listContents(llm.RoleUser)
	contexts := make([]prompt.Context, len(contents))
	for index, content := range contents {
		_, encoded, _ := strings.Cut(content, prompt.ContextSeparator)
		require.NoError(t, json.Unmarshal([]byte(encoded), &contexts[index]))
	}
	return contexts
}
