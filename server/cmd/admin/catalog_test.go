package main

import (
	"os"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/database/databasetest"
)

const (
	twoFASTARecords = `>sp|P00698|LYSC_CHICK Lysozyme C OS=Gallus gallus
MRSLLILVLCFLPLAALGKVFGRCELAAAM
>sp|P42212|GFP_AEQVI Green fluorescent protein OS=Aequorea victoria
MSKGEELFTGVVPILVELDGDVNGHKFSVS
`
	oneMeasurement = `accession,name,organism,ec_number,optimum_ph,kcat_per_second,sequence
P00698,Lysozyme C,Gallus gallus,3.2.1.17,6.0,,MRSLLILVLCFLPLAALGKVFGRCELAAAM
`
)

func writeInputFile(t *testing.T, content string) string {
	t.Helper()
	path := filepath.Join(t.TempDir(), "input")
	require.NoError(t, os.WriteFile(path, []byte(content), 0o600))
	return path
}

func TestImportCommandsReportEntryCounts(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.AcquireMigrated(t).URL)

	assert.Equal(t, "Entries imported: 2\n", requireCommandOutput(t, "import-catalog", writeInputFile(t, twoFASTARecords)))
	assert.Equal(t, "Entries imported: 1\n", requireCommandOutput(t, "import-measurements", writeInputFile(t, oneMeasurement)))
}

func TestImportErrorNamesFileAndLine(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.AcquireMigrated(t).URL)
	path := writeInputFile(t, "<html>404</html>\n")

	err := runCommand(t.Context(), []string{"import-catalog", path}, t.Output())

	assert.ErrorContains(t, err, path+" failed, and the catalog is unchanged: line 1")
}
