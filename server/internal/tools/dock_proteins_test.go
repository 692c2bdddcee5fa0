package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/dev/samplestructures"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestDockProteinsRefusesPartnersThatExceedTheGrid(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	fileID := addSampleStructure(t, workspace, samplestructures.HIVProtease)

	outcome := workspace.RunTool(t, "dock_proteins", map[string]any{"receptorFileId": fileID, "partnerFileId": fileID})

	assertInvalidInput(t, outcome, tools.ErrPartnersTooLarge)
	assert.Contains(t, outcome.Card.OutputSummary, "the limit is 102.8 Å")
}

func TestDockProteinsRefusesBackboneWithoutSideChains(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	fileID := workspace.RunTool(t, "generate_backbone", map[string]any{}).Data.(tools.GeneratedBackbone).File.FileID

	outcome := workspace.RunTool(t, "dock_proteins", map[string]any{"receptorFileId": fileID, "partnerFileId": fileID})

	assertInvalidInput(t, outcome, tools.ErrNoSideChains)
}
