package fakemodel_test

import (
	"encoding/json"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/fakemodel/fakemodeltest"
	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools/toolstest"
)

var (
	// basicProtein has 100 residues, of which 10 are Trp and 10 are Cys.
	basicProtein = strings.Repeat("MKRSWGCKAT", 10)
	// acidicProtein has 120 residues, without Trp, Tyr or Cys.
	acidicProtein = strings.Repeat("MEDSAGTEQN", 12)
)

// newConversation takes a nil proteinCatalog if no catalog tool runs.
func newConversation(proteinCatalog *catalog.Service) *fakemodeltest.Conversation {
	workspace := toolstest.NewWorkspace()
	workspace.Catalog = proteinCatalog
	return &fakemodeltest.Conversation{Workspace: workspace}
}

func addStructure(t *testing.T, conversation *fakemodeltest.Conversation, name string) string {
	t.Helper()
	return conversation.AddFile(t, name, samplestructures.BPTI.MustRead())
}

func newToolResult(t *testing.T, tool string, output any) prompt.ToolResult {
	t.Helper()
	encoded, err := json.Marshal(output)
	require.NoError(t, err)
	return prompt.ToolResult{Tool: tool, Output: encoded}
}

// formatRequestedCalls writes fileIDs as FILE1, FILE2 and so on.
func formatRequestedCalls(t *testing.T, reply llm.Message, fileIDs ...string) string {
	t.Helper()
	var calls []string
	for _, call := range reply.ToolCalls {
		var arguments map[string]any
		require.NoError(t, json.Unmarshal([]byte(call.Arguments), &arguments))
		calls = append(calls, call.Name+strings.TrimPrefix(fmt.Sprint(arguments), "map"))
	}
	formatted := strings.Join(calls, " ")
	for index, fileID := range fileIDs {
		formatted = strings.ReplaceAll(formatted, fileID, fmt.Sprint("FILE", index+1))
	}
	return formatted
}

func assertRequestedCalls(t *testing.T, conversation *fakemodeltest.Conversation, expectedCallsByQuestion map[string]string, fileIDs ...string) {
	t.Helper()
	for question, expected := range expectedCallsByQuestion {
		actual := formatRequestedCalls(t, conversation.RequestFirstReply(t, question, fileIDs...), fileIDs...)
		assert.Equal(t, expected, actual, question)
	}
}
