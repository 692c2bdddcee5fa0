// Package toolstest runs research tools without a model, a database or a drive.
package toolstest

import (
	"encoding/json"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/llm"
	"foldwell/server/internal/tools"
)

// untranslatedTextPattern matches a JSON string that is a message ID, and a missing template value.
const untranslatedTextPattern = `"(tools|tool_call|errors)\.[a-z_.0-9]+"|no value\\u003e`

// Workspace is an English tools.Workspace over an in-memory drive.
type Workspace struct {
	*tools.Workspace
	Drive *FakeFileStore
}

// Outcome is the result of one tool call together with its final card.
type Outcome struct {
	tools.Result
	Card api.ToolCall
	Err  error
}

// NewWorkspace returns a workspace without sequences or files.
func NewWorkspace() *Workspace {
	files := &FakeFileStore{files: map[uuid.UUID]fakeFile{}}
	workspace := &tools.Workspace{OwnerID: uuid.New(), Language: api.LanguageEn}
	workspace.Files = files
	return &Workspace{Workspace: workspace, Drive: files}
}

// AddProtein labels a protein as if the user had pasted it, and returns its label.
func (w *Workspace) AddProtein(name, residues string) string {
	return w.LabelSequence(tools.Sequence{Name: name, Residues: residues, Origin: tools.OriginUser}).Label
}

// AddFile stores a file in the drive and returns its ID.
func (w *Workspace) AddFile(t testing.TB, name string, content []byte) string {
	t.Helper()
	file, err := w.SaveFile(t.Context(), name, content)
	require.NoError(t, err)
	return file.ID.String()
}

// PrepareCall validates arguments, a struct or map, against the schema of the tool.
func (w *Workspace) PrepareCall(t testing.TB, toolName string, arguments any) *tools.Call {
	t.Helper()
	encoded, err := json.Marshal(arguments)
	require.NoError(t, err)
	call, err := tools.NewRegistry().PrepareCall(w.Workspace, llm.ToolCall{Name: toolName, Arguments: string(encoded)})
	require.NoError(t, err)
	return call
}

// RunTool runs one tool, and fails the test if its output has untranslated text or is not JSON.
func (w *Workspace) RunTool(t testing.TB, toolName string, arguments any) Outcome {
	t.Helper()
	var outcome Outcome
	call := w.PrepareCall(t, toolName, arguments)
	outcome.Result, outcome.Err = call.Run(t.Context(), func(card api.ToolCall) { outcome.Card = card })
	encoded, err := json.Marshal([]any{outcome.Result, outcome.Card})
	require.NoError(t, err)
	require.NotRegexp(t, untranslatedTextPattern, string(encoded))
	return outcome
}
