package mutation_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/bio"
	"foldwell/server/internal/bio/mutation"
)

func readAssay(t *testing.T, content, valueColumn string) (mutation.Assay, error) {
	t.Helper()
	table, err := bio.ReadDelimitedTable(strings.NewReader(content), 100)
	require.NoError(t, err)
	return mutation.ReadAssay(table, ubiquitin, valueColumn)
}

func TestReadAssayReadsSpreadsheetExportsLikeCleanFile(t *testing.T) {
	expected := []mutation.Measurement{{Variant: parseVariant(t, "K6R"), Value: 1.5}, {Variant: parseVariant(t, "I3V/G10A"), Value: 0.25}}
	for name, content := range map[string]string{
		"clean":             "variant,activity\nK6R,1.5\nI3V/G10A,0.25\n",
		"decimal commas":    "Variante;Aktivität\nK6R;1,5\nI3V+G10A;0,25\n",
		"title, empty rows": "Plate 3\r\n\r\nvariant,activity\r\nk6r,1.5\r\n,\r\nIle3Val:Gly10Ala,0.25\r\n",
		"no header":         "K6R,1.5\nI3V/G10A,0.25\n",
		"auxiliary columns": "No.,Well,Date,Mutation,Rate,SD\n1,A1,2026-01-05,K6R,1.5,0.1\n2,A2,2026-01-05,I3V/G10A,0.25,0.1\n",
		"replicates":        "variant,activity\nK6R,1\nI3V/G10A,0.25\nLys6Arg,2\n",
		"replicate columns": "variant,Rep 1,Rep 2\nK6R,1,2\nI3V/G10A,n.d.,0.25\n",
		"column of means":   "variant,rep1,rep2,Mean\nK6R,1,2,1.5\nI3V/G10A,0.2,0.3,0.25\n",
		"full-width digits": "variant,activity\nK6R,１．５\nI3V/G10A,0.25\n",
		"percent and error": "突变体,相对活性\nK6R,1.5%\nI3V/G10A,0.25 ± 0.03\n",
	} {
		assay, err := readAssay(t, content, "")

		require.NoError(t, err, name)
		assert.Equal(t, expected, assay.Measurements, name)
	}
}

func TestReadAssaySeparatesWildTypeAndUnusableRows(t *testing.T) {
	assay, err := readAssay(t, "variant,activity\nWT,2\nK6R,1\nblank,0\nK6*,0\nI3V,n.d.\nG10A,#DIV/0!\n", "")

	require.NoError(t, err)
	assert.Len(t, assay.Measurements, 1)
	assert.Equal(t, new(2.0), assay.WildTypeValue)
	assert.Equal(t, []int{4, 5, 6, 7}, assay.SkippedLineNumbers)
}

func TestReadAssaySelectsNamedColumn(t *testing.T) {
	assay, err := readAssay(t, "variant,kcat,Km\nK6R,1,7\n", "km")

	require.NoError(t, err)
	assert.Equal(t, 7.0, assay.Measurements[0].Value)
}

func TestReadAssayNamesTheCauseOfFailure(t *testing.T) {
	for content, expected := range map[string]error{
		"well,activity\nA1,1\n":                mutation.ErrNoVariantColumn,
		"variant,note\nK6R,good\n":             &mutation.ValueColumnError{NumericColumns: []string{}},
		"variant,kcat,Km\nK6R,1,7\n":           &mutation.ValueColumnError{NumericColumns: []string{"kcat", "Km"}},
		"variant;activity\nK6R;2\nI3V;1,234\n": &mutation.NumberError{LineNumber: 3, Cell: "1,234"},
		"variant,activity\nK6R,2\nI3V,<0.01\n": &mutation.NumberError{LineNumber: 3, Cell: "<0.01"},
	} {
		_, err := readAssay(t, content, "")

		assert.Equal(t, expected, err, content)
	}
}

func TestReadAssayDetectsNumberingWithoutStartMethionine(t *testing.T) {
	_, err := readAssay(t, "variant,activity\nQ1A,1\nF3A,2\nK5A,3\nG9A,4\nP18A,5\n", "")

	var mismatch *mutation.MismatchError
	require.ErrorAs(t, err, &mismatch)
	assert.Equal(t, 1, mismatch.Shift)
}
