package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/tools"
)

func TestLigandsOfReceptorKinaseSeparateItsSignalFromATP(t *testing.T) {
	t.Parallel()

	outcome := newSampleWorkspace(t).RunTool(t, "match_receptors", map[string]any{"receptor": "EGFR"})

	pairings := requireToolData[tools.ReceptorMatches](t, outcome).Pairings
	assert.Equal(t, []string{"epidermal growth factor", "ATP"}, []string{pairings[0].Ligand, pairings[1].Ligand})
	assert.Equal(t, []bool{false, true}, []bool{pairings[0].IsBindingOnly, pairings[1].IsBindingOnly})
}

func TestCheckOfAPairNeedsAnAnnotationOfThatLigand(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, formatEntry("X1", "Insulin receptor", humanUbiquitin, "KW   Receptor.")))
	for ligand, expectedType := range map[string]any{"insulin": tools.ReceptorMatches{}, "dopamine": tools.MissingEvidence{}} {
		outcome := workspace.RunTool(t, "match_receptors", map[string]any{"receptor": "X1", "ligand": ligand})

		assert.IsType(t, expectedType, outcome.Data, ligand)
	}
}
