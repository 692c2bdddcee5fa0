package tools_test

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

// The workspaces of these tests have no catalog, so a tool that searched before its check would fail.

func TestEachSequenceToolRefusesUnusableSequencesAsInvalidInput(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	gene := workspace.LabelSequence(tools.Sequence{Residues: strings.Repeat("ATGGCC", 20), Type: api.SeqTypeDNA})
	expectedErrors := map[string]error{
		gene.Label:       tools.ErrProteinRequired,
		uuid.NewString(): tools.ErrUnknownFile,
		workspace.AddProtein("Masked", strings.Repeat("X", 50)):       tools.ErrSequenceLength,
		workspace.AddProtein("Overlong", strings.Repeat("L", 40_001)): tools.ErrSequenceLength,
	}
	for toolName, arguments := range map[string]map[string]any{
		"analyze_sequence": {}, "find_homologs": {}, "rank_mutations": {"goal": "stability"}, "predict_activity": {}, "predict_solubility": {},
		"predict_optimum_ph": {}, "predict_kcat": {}, "predict_structure": {}, "design_sequence": {},
	} {
		t.Run(toolName, func(t *testing.T) {
			for reference, expected := range expectedErrors {
				arguments["sequence"] = reference

				assertInvalidInput(t, workspace.RunTool(t, toolName, arguments), expected)
			}
		})
	}
}

func TestEachFileArgumentRefusesAnotherKindOfFileAsInvalidInput(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	label, fileID := workspace.AddProtein("Ubiquitin", humanUbiquitin), workspace.AddFile(t, "one.fasta", []byte(">a\n"+humanUbiquitin))
	for _, testCase := range []struct {
		toolName  string
		arguments map[string]any
		expected  error
	}{
		{"analyze_structure", map[string]any{"fileId": fileID}, tools.ErrNoProtein},
		{"dock_proteins", map[string]any{"receptorFileId": fileID, "partnerFileId": fileID}, tools.ErrNoProtein},
		{"predict_structure", map[string]any{"sequence": label, "templateFileId": fileID}, tools.ErrNoProtein},
		{"design_sequence", map[string]any{"sequence": label, "structureFileId": fileID}, tools.ErrNoProtein},
		{"design_sequence", map[string]any{"sequence": label, "alignmentFileId": fileID}, tools.ErrNotAnAlignment},
		{"rank_mutations", map[string]any{"sequence": label, "goal": "stability", "alignmentFileId": fileID}, tools.ErrNotAnAlignment},
		{"predict_activity", map[string]any{"sequence": label, "dataFileId": fileID}, tools.ErrNoVariantColumn},
	} {
		t.Run(testCase.toolName, func(t *testing.T) {
			assertInvalidInput(t, workspace.RunTool(t, testCase.toolName, testCase.arguments), testCase.expected)
		})
	}
}

func TestSearchWithoutAConditionIsInvalidInput(t *testing.T) {
	t.Parallel()
	for toolName, expected := range map[string]error{
		"search_proteins": tools.ErrSearchConditionRequired,
		"match_receptors": tools.ErrLigandOrReceptorRequired,
	} {
		assertInvalidInput(t, toolstest.NewWorkspace().RunTool(t, toolName, map[string]any{}), expected)
	}
}

func TestDockingThatFindsNoPoseIsNotInvalidInput(t *testing.T) {
	t.Parallel()

	assert.False(t, tools.IsInvalidInput(tools.ErrNoLigandPose))
	assert.False(t, tools.IsInvalidInput(tools.ErrNoComplexPose))
}
