package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplecatalog/catalogtest"
	"foldwell/server/internal/catalog"
)

func TestSearchEntriesAppliesEachCondition(t *testing.T) {
	t.Parallel()
	proteins := catalogtest.OpenSample(t)
	flavonolSynthases := []string{"Q96330", "O04395", "Q07512", "Q41452"}
	for name, testCase := range map[string]struct {
		filter   catalog.Filter
		expected []string
	}{
		"plural and common taxon":  {catalog.Filter{Text: "flavonol synthases", Taxon: "plants"}, flavonolSynthases},
		"other taxon":              {catalog.Filter{Text: "flavonol synthase", Taxon: "Bacteria"}, nil},
		"lineage of a measurement": {catalog.Filter{Text: "amylase", Taxon: "Bacteria"}, []string{"P06278"}},
		"pathway":                  {catalog.Filter{Pathway: "flavonoid biosynthesis"}, append([]string{"O23729"}, flavonolSynthases...)},
		"Greek letter":             {catalog.Filter{Text: "β-lactamase"}, []string{"P62593"}},
		"EC number":                {catalog.Filter{ECNumber: "3.2.1.1"}, []string{"P04746", "P06278"}},
		"EC class":                 {catalog.Filter{ECNumber: "EC 1.14.11.-"}, flavonolSynthases},
		"membrane":                 {catalog.Filter{IsMembrane: true, Taxon: "E. coli"}, []string{"P02920"}},
		"optimum pH":               {catalog.Filter{ECNumber: "3.2", OptimumPH: catalog.Range{Max: new(5.5)}}, []string{"P36217"}},
		"secondary accession":      {catalog.Filter{Identifier: "p11241", Taxon: "Anabaena"}, []string{"P0A3E0"}},
		"query syntax":             {catalog.Filter{Text: `lysozyme' & !(? @ :*`}, []string{"P00698"}},
		"only stop words":          {catalog.Filter{Text: "the"}, nil},
	} {
		matches, err := proteins.SearchEntries(t.Context(), testCase.filter, 10)

		require.NoError(t, err, name)
		var actual []string
		for _, entry := range matches.Entries {
			actual = append(actual, entry.Accession)
		}
		assert.ElementsMatch(t, testCase.expected, actual, name)
	}
}

func TestSearchEntriesRanksNamesBeforeAnnotations(t *testing.T) {
	t.Parallel()

	matches, err := catalogtest.OpenSample(t).SearchEntries(t.Context(), catalog.Filter{Text: "actin"}, 25)

	require.NoError(t, err)
	assert.Contains(t, matches.Entries[0].Name, "Actin")
	assert.NotContains(t, matches.Entries[len(matches.Entries)-1].Name, "Actin")
}
