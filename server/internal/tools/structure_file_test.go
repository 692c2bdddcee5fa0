package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/drive"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

const glycineRecord = "ATOM      1  CA  GLY A   1       0.000   0.000   0.000\n"

func TestUnusableStructureFileGivesErrorThatNamesTheCause(t *testing.T) {
	t.Parallel()
	twoResidues := glycineRecord + strings.Replace(glycineRecord, "A   1", "A   2", 1)
	testCases := map[string]struct {
		content         string
		chains          []string
		expectedError   error
		expectedMessage string
	}{
		"empty file":     {"", nil, tools.ErrNoProtein, "input.pdb has no protein chain"},
		"DNA only":       {strings.Replace(glycineRecord, "GLY", " DA", 1), nil, tools.ErrNoProtein, "no protein chain"},
		"missing chain":  {glycineRecord, []string{"Z"}, tools.ErrUnknownChain, "no protein chain Z. Its chains are: A."},
		"corrupt record": {glycineRecord + glycineRecord[:40], nil, tools.ErrUnreadableFile, "on line 2"},
		"too many atoms": {strings.Repeat(twoResidues, 30_001), nil, tools.ErrStructureTooLarge, "60,000"},
		"too wide":       {glycineRecord + strings.ReplaceAll(glycineRecord, "  0.000", "900.000"), nil, tools.ErrStructureTooLarge, "across"},
		"stacked atoms":  {strings.Repeat(twoResidues, 5), nil, tools.ErrStackedAtoms, "on top of each other"},
	}
	for name, testCase := range testCases {
		t.Run(name, func(t *testing.T) {
			workspace := toolstest.NewWorkspace()
			fileID := workspace.AddFile(t, "input.pdb", []byte(testCase.content))

			outcome := workspace.RunTool(t, "analyze_structure", map[string]any{"fileId": fileID, "chains": testCase.chains})

			assertInvalidInput(t, outcome, testCase.expectedError)
			assert.Contains(t, outcome.Card.OutputSummary, testCase.expectedMessage)
		})
	}
}

func TestFullDriveFailsToolThatSavesStructure(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	workspace.Drive.SaveError = drive.ErrQuotaExceeded

	outcome := workspace.RunTool(t, "generate_backbone", map[string]any{})

	assert.Equal(t, api.ToolCallStatusError, outcome.Card.Status)
	assert.False(t, tools.IsInvalidInput(outcome.Err))
	assert.Equal(t, drive.ErrQuotaExceeded.TranslateMessage(api.LanguageEn), outcome.Card.OutputSummary)
}
