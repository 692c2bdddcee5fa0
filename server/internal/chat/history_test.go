package chat_test

import (
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/chat"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
)

// fillHistory answers "Question 0" to "Question 9", which are the 20 messages that the model receives.
func (f fixture) fillHistory(t *testing.T) {
	t.Helper()
	for index := range 10 {
		f.model.addReply(fmt.Sprint("Answer ", index))
		f.getAnswer(t, fmt.Sprint("Question ", index))
	}
}

func TestRequestIsTheSystemPromptThenTheHistoryThenTheQuestion(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.model.addReply("First answer")
	f.getAnswer(t, "First")

	f.getAnswer(t, "Second")

	var actual []llm.Message
	for _, message := range f.model.getLastRequest().Messages {
		message.Content, _, _ = strings.Cut(message.Content, prompt.ContextSeparator)
		actual = append(actual, message)
	}
	assert.Equal(t, []llm.Message{
		{Role: llm.RoleSystem, Content: prompt.System},
		{Role: llm.RoleUser, Content: "First"},
		{Role: llm.RoleAssistant, Content: "First answer"},
		{Role: llm.RoleUser, Content: "Second"},
	}, actual)
}

func TestHistoryIsTheLastTwentyMessages(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, "Oldest")
	f.fillHistory(t)

	f.getAnswer(t, "Newest")

	assert.Equal(t, "Question 0", f.model.listQuestions()[0])
	assert.Len(t, f.model.listContents(llm.RoleAssistant), 10)
}

func TestHistoryOmitsFailedTurns(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	f.getAnswer(t, failingQuestion)

	f.getAnswer(t, "Second")

	assert.Equal(t, []string{"Second"}, f.model.listQuestions())
}

func TestHistoryIncludesToolResults(t *testing.T) {
	t.Parallel()
	f := newFixture(t, useFakeTools)
	f.model.addReply("", newFakeToolCall("run"))
	f.model.addReply("Done.")
	f.getAnswer(t, "First")
	f.model.addReply("Done.")

	f.getAnswer(t, "Second")

	results := f.model.listContexts(t)[0].ToolResults
	require.Len(t, results, 1)
	assert.JSONEq(t, `{"action":"run"}`, string(results[0].Output))
}

func TestHistoryHasNoEmptyAnswerAfterAnEarlyStop(t *testing.T) {
	t.Parallel()
	f := newFixture(t)
	messageID := f.sendQuestion(t, stalledQuestion)
	f.OpenStream(t, messageID).ReadUntil(t, func(event chat.Event) bool { return event.Name == "token" })
	f.stopTurn(t, messageID)

	f.getAnswer(t, "Second")

	assert.Equal(t, []string{"(no text)"}, f.model.listContents(llm.RoleAssistant))
}
