package tools_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/bio/protein"
	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestMembraneHelixOverridesSolubleComposition(t *testing.T) {
	t.Parallel()
	workspace := toolstest.NewWorkspace()
	label := workspace.AddProtein("Anchored", strings.Repeat("EK", 100)+strings.Repeat("L", 21))

	outcome := workspace.RunTool(t, "predict_solubility", map[string]any{"sequence": label})

	assert.Equal(t, protein.SolubilityLow, requireToolData[tools.SolubilityPrediction](t, outcome).Band)
}
