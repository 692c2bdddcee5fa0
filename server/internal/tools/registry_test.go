package tools_test

import (
	"context"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

type panickingToolInput struct {
	Goal   string   `json:"goal" jsonschema:"What to improve" enum:"stability,activity"`
	Count  int      `json:"count,omitempty" minimum:"1" maximum:"20"`
	Chains []string `json:"chains,omitempty"`
}

var panickingRegistry = tools.Registry{tools.Define(tools.Definition[panickingToolInput]{
	Name: tools.AnalyzeSequenceToolName,
	Run:  func(context.Context, *tools.Call, panickingToolInput) (tools.Result, error) { panic("internal detail") },
})}

func preparePanickingCall(arguments string) (*tools.Call, error) {
	request := llm.ToolCall{Name: tools.AnalyzeSequenceToolName, Arguments: arguments}
	return panickingRegistry.PrepareCall(toolstest.NewWorkspace().Workspace, request)
}

func TestSchemaFollowsTheInputTags(t *testing.T) {
	t.Parallel()
	assert.JSONEq(t, `{
		"type": "object", "required": ["goal"], "additionalProperties": false,
		"properties": {
			"goal": {"type": "string", "description": "What to improve", "enum": ["stability", "activity"]},
			"count": {"type": "integer", "minimum": 1, "maximum": 20},
			"chains": {"type": "array", "items": {"type": "string"}}
		}}`, string(panickingRegistry.ListDefinitions()[0].Parameters))
}

func TestPrepareCallValidatesArguments(t *testing.T) {
	t.Parallel()
	for arguments, isValid := range map[string]bool{
		`{"goal":"activity","count":20}`:               true,
		`{"goal":"activity","count":"","chains":null}`: true,
		`{"goal":"activity","count":21}`:               false,
		`{"goal":"activity","count":1.5}`:              false,
		`{"goal":"activity","organism":"human"}`:       false,
		`{"goal":"activity","chains":["\u0000"]}`:      false,
		`{"goal":"colour"}`:                            false,
		`null`:                                         false,
		`[]`:                                           false,
	} {
		_, err := preparePanickingCall(arguments)

		assert.Equal(t, isValid, err == nil, "%s: %v", arguments, err)
	}
}

func TestPanicBecomesAGeneralFailureOnTheCard(t *testing.T) {
	t.Parallel()
	call, err := preparePanickingCall(`{"goal":"activity"}`)
	require.NoError(t, err)
	var card api.ToolCall

	_, err = call.Run(t.Context(), func(changed api.ToolCall) { card = changed })

	require.ErrorContains(t, err, "internal detail")
	assert.Equal(t, api.ToolCallStatusError, card.Status)
	assert.Equal(t, "This calculation failed on the server.", card.OutputSummary)
}
