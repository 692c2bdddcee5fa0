package tools_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/api"
	"foldwell/server/internal/blocks"
	"foldwell/server/internal/tools"
)

func TestAmbiguousLookupListsOtherMatches(t *testing.T) {
	t.Parallel()
	workspace := newCatalogWorkspace(openCatalog(t, insulinEntry, formatEntry("X1", "Insulin", insulinPrecursor)))

	outcome := workspace.RunTool(t, "get_protein", map[string]any{"name": "insulin"})

	assert.Equal(t, []tools.ProteinSummary{{Accession: "X1", Name: "Insulin"}}, requireToolData[tools.ProteinRecord](t, outcome).OtherMatches)
	assert.Equal(t, api.ConfidenceMedium, outcome.Confidence)
}

func TestLookupByPartOfANameWarnsAndOffersNoOrder(t *testing.T) {
	t.Parallel()

	outcome := newCatalogWorkspace(openCatalog(t, lysozymeEntry)).RunTool(t, "get_protein", map[string]any{"name": "lysozyme"})

	assert.Equal(t, api.ConfidenceLow, outcome.Confidence)
	assert.Contains(t, blocks.FormatMarkdown(outcome.Blocks[:1]), "No entry is named exactly “lysozyme”")
	assert.Nil(t, findOrderTarget(outcome))
}
