// Package fakemodeltest runs one question through the fake model and the real tools, without a server.
package fakemodeltest

import (
	"encoding/json"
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

// Answer is the model's prose with the output of the tools that it called.
type Answer struct {
	Text      string
	Cards     []api.ToolCall
	Blocks    []api.Block
	NextSteps []api.NextStep
}

// Ask answers question in its language. Unlike a chat turn, it runs no automatic analysis.
func Ask(t testing.TB, workspace *toolstest.Workspace, question string, fileIDs ...string) Answer {
	t.Helper()
	registry := tools.NewRegistry()
	content := formatQuestion(t, workspace, registry, question, fileIDs)
	request := llm.Request{Messages: []llm.Message{{Role: llm.RoleUser, Content: content}}, Tools: registry.ListDefinitions()}
	var answer Answer
	for {
		reply, err := fakemodel.New(0).StreamCompletion(t.Context(), request, func(string) {})
		require.NoError(t, err)
		if len(reply.ToolCalls) == 0 {
			answer.Text = reply.Content
			require.NotContains(t, answer.Text, "%!", "format verbs and values differ")
			return answer
		}
		request.Messages = append(request.Messages, reply)
		for _, toolCall := range reply.ToolCalls {
			call, err := registry.PrepareCall(workspace.Workspace, toolCall)
			require.NoError(t, err)
			request.Messages = append(request.Messages, llm.Message{Role: llm.RoleTool, Content: answer.runCall(t, call)})
		}
	}
}

func (a *Answer) runCall(t testing.TB, call *tools.Call) string {
	t.Helper()
	var card api.ToolCall
	result, _ := call.Run(t.Context(), func(changed api.ToolCall) { card = changed })
	a.Cards = append(a.Cards, card)
	a.Blocks = append(a.Blocks, result.Blocks...)
	a.NextSteps = append(a.NextSteps, result.NextSteps...)
	toolResult, err := prompt.NewToolResult(card, result.Data)
	require.NoError(t, err)
	encoded, err := json.Marshal(toolResult)
	require.NoError(t, err)
	return string(encoded)
}

func formatQuestion(t testing.TB, workspace *toolstest.Workspace, registry tools.Registry, question string, fileIDs []string) string {
	t.Helper()
	_, prose := paste.ExtractSequences(question)
	workspace.Language = prompt.DetectLanguage(prose, workspace.Language)
	context := prompt.Context{Language: workspace.Language, UnavailableTools: registry.ListUnavailableReasons()}
	sequences := tools.ExtractPastedSequences(question)
	for _, fileID := range fileIDs {
		content, err := workspace.OpenFile(t.Context(), fileID)
		require.NoError(t, err)
		file, err := prompt.ReadFile(content, prompt.MaxFileTextBytes)
		require.NoError(t, err)
		context.Files = append(context.Files, file)
		fileSequences, _ := tools.ReadAttachedSequences(content)
		sequences = append(sequences, fileSequences...)
	}
	workspace.LabelUserSequences(sequences)
	context.Sequences = prompt.DescribeSequences(workspace.Sequences)
	content, err := prompt.FormatQuestion(question, context)
	require.NoError(t, err)
	return content
}
