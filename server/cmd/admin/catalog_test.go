package main

import (
	"io"
	"testing"

	"github.com/stretchr/testify/assert"

	"foldwell/server/internal/database/databasetest"
)

const (
	sampleEntriesPath      = "../../dev/samplecatalog/entries.dat.gz"
	sampleMeasurementsPath = "../../dev/samplecatalog/measurements.csv"
)

func TestImportCommandsReportEntryCounts(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.AcquireMigrated(t).URL)

	assert.Equal(t, "Imported 245 entries\n", requireCommandOutput(t, "import-catalog", sampleEntriesPath))
	assert.Equal(t, "Read 16 entries\rImported 16 entries\n", requireCommandOutput(t, "import-measurements", sampleMeasurementsPath))
}

func TestImportCatalogNamesFileAndLineOfAnError(t *testing.T) {
	t.Setenv("DATABASE_URL", databasetest.AcquireMigrated(t).URL)

	err := runCommand(t.Context(), []string{"import-catalog", sampleMeasurementsPath}, io.Discard)

	assert.ErrorContains(t, err, "measurements.csv failed, and the catalog is unchanged: line 1")
}
