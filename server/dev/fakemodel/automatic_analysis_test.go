package fakemodel

import (
	"encoding/json"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/prompt"
	"foldwell/server/internal/tools"
)

func TestAnswerAboutAnotherToolEndsByIntroducingTheAutomaticAnalysis(t *testing.T) {
	t.Parallel()
	arguments := map[string]any{"sequence": "seq1"}
	question := Question{
		KeywordText: "Is it soluble?",
		NewFiles:    []prompt.File{{Name: "AmyA.fasta"}},
		Sequences:   []prompt.Sequence{{Label: "seq1", Name: "AmyA"}},
		Results: []prompt.ToolResult{
			{Tool: tools.AnalyzeSequenceToolName, Arguments: arguments, Output: json.RawMessage(`{}`)},
			{Tool: solubilityIntent.Tool, Arguments: arguments, Output: json.RawMessage(`{"band":"high"}`)},
		},
	}

	reply, err := buildReply(question, true)

	require.NoError(t, err)
	assert.Regexp(t, `(?s)^## Likely to be soluble.*## Also computed.*:$`, reply.Content)
}
