package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/tools"
	"foldwell/server/internal/tools/toolstest"
)

func TestToolsWithoutEvidenceStateTheCatalogSize(t *testing.T) {
	t.Parallel()
	for expectedPattern, workspace := range map[string]*toolstest.Workspace{
		`\b0 (proteins|个蛋白)`: newEmptyCatalogWorkspace(t),
		`\b2 (proteins|个蛋白)`: newCatalogWorkspace(openCatalog(t, lysozymeEntry, insulinEntry)),
	} {
		label := workspace.AddProtein("Ubiquitin", humanUbiquitin)
		for toolName, arguments := range map[string]map[string]any{
			"get_protein":        {"name": "luciferase"},
			"search_proteins":    {"keywords": "luciferase"},
			"match_receptors":    {"ligand": "luciferin"},
			"find_homologs":      {"sequence": label},
			"predict_optimum_ph": {"sequence": label},
			"predict_kcat":       {"sequence": label},
		} {
			for _, workspace.Language = range bothLanguages {
				outcome := workspace.RunTool(t, toolName, arguments)

				assert.Regexp(t, expectedPattern, requireToolData[tools.MissingEvidence](t, outcome).Statement, toolName)
				assert.Empty(t, outcome.Blocks, toolName)
			}
		}
	}
}
