package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools/toolstest"
)

func TestVariantOfChainStatesTheNumberInTheStructureFile(t *testing.T) {
	t.Parallel()
	workspace := newEmptyCatalogWorkspace(t)

	outcome := predictVariants(t, workspace, addSampleStructure(t, workspace, samplestructures.Trypsin), "S195A", "S177A")

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "S195 = Ser217, S177 = Ser195")
}

func TestMismatchConvertsTheNumberingOfTheStructureFile(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := predictVariants(t, workspace, addSampleStructure(t, workspace, samplestructures.Trypsin), "D189S")

	assert.Contains(t, outcome.Card.OutputSummary, "For D189S in the structure file’s numbering, write D171S.")
}

func TestMismatchConvertsTheNumberingOfTheMatureChain(t *testing.T) {
	t.Parallel()

	outcome := predictVariants(t, newCatalogWorkspace(openCatalog(t, lysozymeEntry)), "P00698", "E35Q")

	assert.Contains(t, outcome.Card.OutputSummary, "For E35Q in the mature chain’s numbering, write E53Q.")
}

func TestChainSequenceKeepsThePositionsOfAnUnresolvedLoop(t *testing.T) {
	t.Parallel()
	workspace, complete := toolstest.NewWorkspace(), samplestructures.BPTI.MustParse().Chains[0].Sequence()

	actual, err := workspace.ResolveSequence(t.Context(), addGappedInhibitor(t, workspace))

	require.NoError(t, err)
	assert.Equal(t, complete[:24]+"XXXX"+complete[28:], actual.Residues)
}
