package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"gorm.io/gorm"

	"foldwell/server/internal/catalog"
)

var catalogCommands = []command{
	newImportCommand("import-catalog", "Import a UniProtKB flat file or FASTA file, gzipped or not", catalog.ImportEntries),
	newImportCommand("import-measurements", "Import optimum pH and kcat values from a CSV file", catalog.ImportMeasurements),
}

type importFunc func(ctx context.Context, db *gorm.DB, reader io.Reader, reportProgress func(entryCount int)) (int, error)

func newImportCommand(name, description string, importFile importFunc) command {
	run := func(ctx context.Context, db *gorm.DB, arguments []string, output io.Writer) error {
		file, err := os.Open(arguments[0])
		if err != nil {
			return err
		}
		defer file.Close()
		entryCount, err := importFile(ctx, db, file, func(entryCount int) {
			fmt.Fprintf(output, "Read %d entries\r", entryCount)
		})
		if err != nil {
			return fmt.Errorf("import of %s failed, and the catalog is unchanged: %w", arguments[0], err)
		}
		_, err = fmt.Fprintf(output, "Imported %d entries\n", entryCount)
		return err
	}
	return command{name: name, argumentNames: []string{"FILE"}, description: description, run: run}
}
