package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/api"
	"foldwell/server/internal/bio/mutation"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestDesignSequenceReturnsThreeNestedVariants(t *testing.T) {
	t.Parallel()
	workspace, parent := newEmptyCatalogWorkspace(t), samplestructures.Trypsin.MustParse().Chains[0].Sequence()
	fileID := addSampleStructure(t, workspace, samplestructures.Trypsin)

	outcome := workspace.RunTool(t, "design_sequence", map[string]any{"sequence": fileID, "structureFileId": fileID})

	require.NoError(t, outcome.Err)
	designs, sequenceBlocks := outcome.Data.(tools.SequenceDesign).Variants, blocks.Filter[api.SequenceBlock](outcome.Blocks)
	require.Len(t, designs, 3)
	var previous mutation.Variant
	for index, expectedCount := range []int{3, 6, 12} {
		variant, err := mutation.ParseVariant(designs[index].Substitutions, parent)
		require.NoError(t, err)
		assert.Len(t, variant, expectedCount)
		assert.Subset(t, variant, previous)
		assert.Equal(t, variant.Apply(parent), sequenceBlocks[index].Content.Sequence)
		previous = variant
	}
}

func TestDesignSequenceKeepsTheSubstitutionOfItsParentVariant(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, formatEntry("X1", "Ubiquitin", humanUbiquitin)))
	require.NoError(t, predictVariants(t, workspace, "X1", "I13V").Err)

	outcome := workspace.RunTool(t, "design_sequence", map[string]any{"sequence": "seq2"})

	designs := requireToolData[tools.SequenceDesign](t, outcome).Variants
	require.Len(t, designs, 3)
	assert.NotContains(t, designs[2].Substitutions, "V13")
}

func TestDesignSequenceWithoutHomologsLeadsWithExpertReview(t *testing.T) {
	t.Parallel()
	workspace := newEmptyCatalogWorkspace(t)

	outcome := workspace.RunTool(t, "design_sequence", map[string]any{"sequence": workspace.AddProtein("APPI", kunitzDomain)})

	require.NoError(t, outcome.Err)
	assert.Equal(t, api.ConfidenceLow, outcome.Confidence)
	assert.Equal(t, api.NextStepKindConsult, outcome.NextSteps[0].Kind)
}

func TestDesignSequenceWarnsWhenParentChainHasUnidentifiedResidues(t *testing.T) {
	t.Parallel()
	workspace := newEmptyCatalogWorkspace(t)

	outcome := workspace.RunTool(t, "design_sequence", map[string]any{"sequence": addGappedInhibitor(t, workspace)})

	assert.True(t, requireToolData[tools.SequenceDesign](t, outcome).HasGaps)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "Do not order a sequence with X")
}

func TestDesignSequenceRefusesStructureOfAnotherProtein(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "design_sequence", map[string]any{
		"sequence":        workspace.AddProtein("APPI", kunitzDomain),
		"structureFileId": addSampleStructure(t, workspace, samplestructures.Trypsin),
	})

	assertInvalidInput(t, outcome, tools.ErrUnrelatedStructure)
}
