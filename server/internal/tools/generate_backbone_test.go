package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestGenerateBackboneSavesRequestedCoiledCoil(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "generate_backbone", map[string]any{"helixCount": 4, "helixLength": 35})

	saved := readSavedStructure(t, workspace, outcome)
	require.Len(t, saved.Chains, 4)
	assert.Equal(t, strings.Repeat("ELAAIKQ", 5), saved.Chains[3].Sequence())
	assert.Equal(t, "Coiled_coil_tetramer_35.pdb", outcome.Data.(tools.GeneratedBackbone).File.FileName)
}

func TestGenerateBackboneNamesItsLimits(t *testing.T) {
	t.Parallel()
	outcome := toolstest.NewWorkspace().RunTool(t, "generate_backbone", map[string]any{"helixCount": 6})

	assertInvalidInput(t, outcome, tools.ErrBackboneSize)
	assert.Contains(t, outcome.Card.OutputSummary, "2 to 4 helices")
}
