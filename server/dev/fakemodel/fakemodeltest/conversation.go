// Package fakemodeltest runs questions through the fake model and the real tools, without a server.
// Unlike a chat turn, it runs no automatic analysis.
package fakemodeltest

import (
	"encoding/json"
	"slices"
	"testing"

	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/paste"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

var registry = tools.NewRegistry()

// Conversation keeps the history of its questions.
type Conversation struct {
	*toolstest.Workspace
	// UnavailableTools is passed to the model as prompt.Context.UnavailableTools.
	UnavailableTools map[string]string
	history          []llm.Message
}

// Answer is the model's prose with the output of the tools that it called.
type Answer struct {
	Text   string
	Cards  []api.ToolCall
	Blocks []api.Block
}

// Ask answers the first question of a new conversation in workspace.
func Ask(t testing.TB, workspace *toolstest.Workspace, question string, fileIDs ...string) Answer {
	t.Helper()
	return (&Conversation{Workspace: workspace}).Ask(t, question, fileIDs...)
}

// Ask answers question in its language and adds the turn to the history.
func (c *Conversation) Ask(t testing.TB, question string, fileIDs ...string) Answer {
	t.Helper()
	context := c.buildContext(t, question, fileIDs)
	messages := []llm.Message{formatUserMessage(t, question, context)}
	var answer Answer
	reply := c.requestCompletion(t, messages)
	for len(reply.ToolCalls) > 0 {
		messages = append(messages, reply)
		for _, toolCall := range reply.ToolCalls {
			result := c.runToolCall(t, toolCall, &answer)
			context.ToolResults = append(context.ToolResults, result)
			encoded, err := json.Marshal(result)
			require.NoError(t, err)
			messages = append(messages, llm.Message{Role: llm.RoleTool, Content: string(encoded)})
		}
		reply = c.requestCompletion(t, messages)
	}
	answer.Text = reply.Content
	c.history = append(c.history, formatUserMessage(t, question, context), reply)
	return answer
}

// RequestFirstReply returns the model's first reply to question, without running its tool calls.
func (c *Conversation) RequestFirstReply(t testing.TB, question string, fileIDs ...string) llm.Message {
	t.Helper()
	return c.requestCompletion(t, []llm.Message{formatUserMessage(t, question, c.buildContext(t, question, fileIDs))})
}

// AddTurn adds a turn with result to the history, without running its tool.
func (c *Conversation) AddTurn(t testing.TB, question string, result prompt.ToolResult, fileIDs ...string) {
	t.Helper()
	context := c.buildContext(t, question, fileIDs)
	context.ToolResults = []prompt.ToolResult{result}
	c.history = append(c.history, formatUserMessage(t, question, context), llm.Message{Role: llm.RoleAssistant})
}

func (c *Conversation) requestCompletion(t testing.TB, messages []llm.Message) llm.Message {
	t.Helper()
	request := llm.Request{Messages: slices.Concat(c.history, messages), Tools: registry.ListDefinitions()}
	reply, err := fakemodel.New(0).StreamCompletion(t.Context(), request, func(string) {})
	require.NoError(t, err)
	require.NotContains(t, reply.Content, "%!", "format verbs and values differ")
	return reply
}

func (c *Conversation) runToolCall(t testing.TB, toolCall llm.ToolCall, answer *Answer) prompt.ToolResult {
	t.Helper()
	outcome := c.RunTool(t, toolCall.Name, json.RawMessage(toolCall.Arguments))
	answer.Cards = append(answer.Cards, outcome.Card)
	answer.Blocks = append(answer.Blocks, outcome.Blocks...)
	result, err := prompt.NewToolResult(outcome.Card, outcome.Data)
	require.NoError(t, err)
	return result
}

func (c *Conversation) buildContext(t testing.TB, question string, fileIDs []string) prompt.Context {
	t.Helper()
	_, prose := paste.ExtractSequences(question)
	c.Language = prompt.DetectLanguage(prose, c.Language)
	context := prompt.Context{Language: c.Language, UnavailableTools: c.UnavailableTools}
	sequences := tools.ExtractPastedSequences(question)
	for _, fileID := range fileIDs {
		content, err := c.OpenFile(t.Context(), fileID)
		require.NoError(t, err)
		file, err := prompt.ReadFile(content, prompt.MaxFileTextBytes)
		require.NoError(t, err)
		context.Files = append(context.Files, file)
		fileSequences, err := tools.ReadAttachedSequences(content)
		require.NoError(t, err)
		sequences = append(sequences, fileSequences...)
	}
	c.LabelUserSequences(sequences)
	context.Sequences = prompt.DescribeSequences(c.Sequences)
	return context
}

func formatUserMessage(t testing.TB, question string, context prompt.Context) llm.Message {
	t.Helper()
	content, err := prompt.FormatQuestion(question, context)
	require.NoError(t, err)
	return llm.Message{Role: llm.RoleUser, Content: content}
}
