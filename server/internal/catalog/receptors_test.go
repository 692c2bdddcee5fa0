package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplecatalog/catalogtest"
)

func TestFindReceptorsFallsBackToBindingProteins(t *testing.T) {
	t.Parallel()

	pairings, err := catalogtest.OpenSample(t).FindReceptors(t.Context(), "FMN", "Anabaena")

	require.NoError(t, err)
	require.NotEmpty(t, pairings)
	assert.Equal(t, "Flavodoxin", pairings[0].Receptor.Name)
	assert.False(t, pairings[0].IsSignaling())
}

func TestFindReceptorsMatchesGeneNameToProteinName(t *testing.T) {
	t.Parallel()
	addKeyword := func(entry, keyword string) string { return strings.Replace(entry, "CC ", "KW   "+keyword+".\nCC ", 1) }
	hormone := strings.Replace(addKeyword(formatEntry("X1", "Insulin"), "Hormone"), "KW ", "GN   Name=INS;\nKW ", 1)
	proteins := openCatalog(t, hormone+addKeyword(formatEntry("X2", "Insulin receptor"), "Receptor")+
		addKeyword(formatEntry("X3", "Insulin-like growth factor receptor"), "Receptor"))

	pairings, err := proteins.FindReceptors(t.Context(), "INS", "")

	require.NoError(t, err)
	require.Len(t, pairings, 1)
	assert.Equal(t, "X2", pairings[0].Receptor.Accession)
}
