package catalog_test

import (
	"compress/gzip"
	"errors"
	"fmt"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"foldwell/server/internal/bio/uniprot"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/database/databasetest"
)

const (
	ubiquitin         = "MQIFVKTLTGKTITLEVEPSDTIENVKAKIQDKEGIPPDQQRLIFAGKQLEDGRTLSDYNIQKESTLHLVLRLRGG"
	measurementHeader = "accession,name,organism,ec_number,optimum_ph,kcat_per_second,sequence\n"
)

// formatEntry returns a flat file entry of six lines, with an optimum pH of 7, plus annotationLines.
func formatEntry(accession, name string, annotationLines ...string) string {
	return fmt.Sprintf("ID   TEST Reviewed; 76 AA.\nAC   %s;\nDE   RecName: Full=%s;\n"+
		"CC   -!- BIOPHYSICOCHEMICAL PROPERTIES: Optimum pH is 7.\n%s     %s\n//\n", accession, name, strings.Join(annotationLines, ""), ubiquitin)
}

type testCatalog struct {
	*catalog.Service
	db *gorm.DB
}

func openCatalog(t *testing.T, flatFile string) testCatalog {
	t.Helper()
	db := databasetest.Open(t)
	opened := testCatalog{Service: catalog.NewService(db), db: db}
	require.NoError(t, opened.importEntries(t, flatFile))
	return opened
}

func (c testCatalog) importEntries(t *testing.T, content string) error {
	t.Helper()
	_, err := catalog.ImportEntries(t.Context(), c.db, strings.NewReader(content), func(int) {})
	return err
}

func (c testCatalog) importMeasurements(t *testing.T, content string) error {
	t.Helper()
	_, err := catalog.ImportMeasurements(t.Context(), c.db, strings.NewReader(content), func(int) {})
	return err
}

func (c testCatalog) getOnlyEntry(t *testing.T) *uniprot.Entry {
	t.Helper()
	entryCount, err := c.CountEntries(t.Context())
	require.NoError(t, err)
	require.Equal(t, 1, entryCount)
	matches, err := c.SearchEntries(t.Context(), catalog.Filter{}, 2)
	require.NoError(t, err)
	require.Len(t, matches.Entries, 1)
	return matches.Entries[0]
}

func TestRepeatedImportReplacesEntry(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Old name"))

	require.NoError(t, proteins.importEntries(t, formatEntry("X1", "Duplicate")+formatEntry("X1", "New name")))

	assert.Equal(t, "New name", proteins.getOnlyEntry(t).Name)
}

func TestImportThatFailsAfterItsFirstBatchChangesNothing(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Old name"))

	err := proteins.importEntries(t, strings.Repeat(formatEntry("X1", "New name")+formatEntry("X2", "Other"), 300)+"garbage\n")

	assert.ErrorContains(t, err, "line 3601")
	assert.Equal(t, "Old name", proteins.getOnlyEntry(t).Name)
}

func TestFASTAImportKeepsAnnotatedEntry(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Annotated"))

	require.NoError(t, proteins.importEntries(t, ">sp|X1|TEST Bare\n"+ubiquitin))

	assert.Equal(t, "Annotated", proteins.getOnlyEntry(t).Name)
}

func TestImportedMeasurementsOutrankAnnotationsAndSurviveReimport(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Annotated"))
	require.NoError(t, proteins.importMeasurements(t, measurementHeader+"X1,Measured,,,5.5,,"+ubiquitin))
	require.NoError(t, proteins.importMeasurements(t, measurementHeader+"X1,Measured,,,,12,"+ubiquitin))

	require.NoError(t, proteins.importEntries(t, formatEntry("X1", "Annotated")))

	entry := proteins.getOnlyEntry(t)
	assert.Equal(t, []*float64{new(5.5), new(12.0)}, []*float64{entry.OptimumPH, entry.KcatPerSecond})
}

func TestImportMeasurementsNamesTheLineOfAnError(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Annotated"))
	for row, expected := range map[string]string{
		"X3,,,,15,,MKW":           "line 4: optimum_ph 15 is outside",
		"X3,,,,,0,MKW":            "line 4: kcat_per_second 0 is outside",
		"X3,,,,acidic,,MKW":       `line 4: optimum_ph: "acidic" is not a number`,
		"X3,,,,7,,ATGGCC":         `line 4: sequence "ATGGCC" of X3 is not a protein`,
		"X2,,,,7,,MKW":            "line 4: accession X2 repeats line 2",
		"X3,Lipase \xe9,,,7,,MKW": "line 4: content is not UTF-8 text",
		",,,,7,,MKW":              "line 4: accession is empty",
	} {
		assert.ErrorContains(t, proteins.importMeasurements(t, measurementHeader+"X2,,,,7,1,MKW\n\n"+row), expected)
	}
}

func TestRunningServiceSearchesNewlyImportedSequences(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "First"))
	_, err := proteins.LoadSequenceIndex(t.Context())
	require.NoError(t, err)
	require.NoError(t, proteins.importEntries(t, formatEntry("X2", "Second")))

	hits, err := proteins.SearchHomologs(t.Context(), ubiquitin)

	require.NoError(t, err)
	assert.Len(t, hits, 2)
}

func TestTruncatedRecordKeepsTheStoredSequence(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, ">X1\n"+ubiquitin)

	require.NoError(t, proteins.importMeasurements(t, measurementHeader+"X1,,,,7,,"+ubiquitin[:40]))

	assert.Equal(t, ubiquitin, proteins.getOnlyEntry(t).Sequence)
}

func TestImportMeasurementsReadsGzip(t *testing.T) {
	t.Parallel()
	proteins := openCatalog(t, formatEntry("X1", "Annotated"))
	var archive strings.Builder
	writer := gzip.NewWriter(&archive)
	_, err := writer.Write([]byte(measurementHeader + "X1,,,,5.5,," + ubiquitin))
	require.NoError(t, errors.Join(err, writer.Close()))

	require.NoError(t, proteins.importMeasurements(t, archive.String()))

	assert.Equal(t, new(5.5), proteins.getOnlyEntry(t).OptimumPH)
}

func TestImportMeasurementsRefusesAWorkbook(t *testing.T) {
	t.Parallel()

	_, err := catalog.ImportMeasurements(t.Context(), nil, strings.NewReader("PK\x03\x04\x14\x00\xb5\x9d[Content_Types].xml"), nil)

	assert.ErrorContains(t, err, `save the file as "CSV UTF-8"`)
}
