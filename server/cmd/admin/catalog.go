package main

import (
	"context"
	"fmt"
	"io"
	"os"

	"gorm.io/gorm"

	"foldwell/server/internal/catalog"
)

type importFunc func(ctx context.Context, db *gorm.DB, reader io.Reader, reportProgress func(entryCount int)) (int, error)

func importCatalog(ctx context.Context, db *gorm.DB, arguments []string, output io.Writer) error {
	return importFile(ctx, db, arguments[0], catalog.ImportEntries, output)
}

func importMeasurements(ctx context.Context, db *gorm.DB, arguments []string, output io.Writer) error {
	return importFile(ctx, db, arguments[0], catalog.ImportMeasurements, output)
}

func importFile(ctx context.Context, db *gorm.DB, path string, importEntries importFunc, output io.Writer) error {
	file, err := os.Open(path)
	if err != nil {
		return err
	}
	defer file.Close()
	entryCount, err := importEntries(ctx, db, file, func(entryCount int) {
		fmt.Fprintf(os.Stderr, "Entries read: %d\r", entryCount)
	})
	if err != nil {
		return fmt.Errorf("import of %s failed, and the catalog is unchanged: %w", path, err)
	}
	_, err = fmt.Fprintf(output, "Entries imported: %d\n", entryCount)
	return err
}
