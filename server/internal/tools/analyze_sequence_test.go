package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestAnalysisSaysThatUnknownResiduesMakeItApproximate(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": workspace.AddProtein("Partial", henLysozyme+"XU")})

	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks), "2 residues are not standard amino acids")
}

func TestAnalysisOfPeptideOffersNoToolThatWouldRefuseIt(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()

	outcome := workspace.RunTool(t, "analyze_sequence", map[string]any{"sequence": workspace.AddProtein("FLAG", "DYKDDDDK")})

	assert.Equal(t, 8, requireToolData[tools.SequenceAnalysis](t, outcome).Length)
	assert.Empty(t, outcome.NextSteps)
}
