package tools_test

import (
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/blocks"
)

func TestVariantOfChainStatesTheNumberInTheStructureFile(t *testing.T) {
	workspace := newDesignWorkspace(t)
	fileID := addSampleStructure(t, workspace, samplestructures.Trypsin)

	outcome := workspace.RunTool(t, "predict_activity", map[string]any{"sequence": fileID, "variants": []string{"S195A", "S177A"}})

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "S195 = Ser217, S177 = Ser195")
}

func TestMismatchConvertsTheNumberingOfTheStructureFile(t *testing.T) {
	workspace := newDesignWorkspace(t)
	fileID := addSampleStructure(t, workspace, samplestructures.Trypsin)

	outcome := workspace.RunTool(t, "predict_activity", map[string]any{"sequence": fileID, "variants": []string{"D189S"}})

	assert.Contains(t, outcome.Card.OutputSummary, "write D171S")
}

func TestChainSequenceKeepsThePositionsOfAnUnresolvedLoop(t *testing.T) {
	workspace, inhibitor := newDesignWorkspace(t), samplestructures.BPTI.MustParse()
	complete := inhibitor.Chains[0].Sequence()
	inhibitor.Chains[0].Residues = slices.Delete(inhibitor.Chains[0].Residues, 24, 28)

	actual, err := workspace.ResolveSequence(t.Context(), addStructure(t, workspace, "gapped.pdb", inhibitor))

	require.NoError(t, err)
	assert.Equal(t, complete[:24]+"XXXX"+complete[28:], actual.Residues)
}
