package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestFindReceptorsFallsBackToBindingProteins(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Flavodoxin", "DR   GO; GO:0010181; F:FMN binding; IEA:InterPro.\n")+formatEntry("X2", "Other"))

	pairings, err := proteins.FindReceptors(t.Context(), "FMN", "")

	require.NoError(t, err)
	require.Len(t, pairings, 1)
	assert.Equal(t, "Flavodoxin", pairings[0].Receptor.Name)
	assert.False(t, pairings[0].IsSignaling())
}

func TestFindReceptorsMatchesGeneNameToProteinName(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Insulin", "GN   Name=INS;\n", "KW   Hormone.\n")+
		formatEntry("X2", "Insulin receptor", "KW   Receptor.\n")+
		formatEntry("X3", "Insulin-like growth factor receptor", "KW   Receptor.\n"))

	pairings, err := proteins.FindReceptors(t.Context(), "INS", "")

	require.NoError(t, err)
	require.Len(t, pairings, 1)
	assert.Equal(t, "X2", pairings[0].Receptor.Accession)
}
