// Package samplecatalog holds a small protein catalog for development and tests. README.md credits
// its sources.
package samplecatalog

import (
	"bytes"
	"context"
	_ "embed"

	"gorm.io/gorm"

	"foldwell/server/internal/catalog"
)

var (
	//go:embed entries.dat.gz
	entries []byte
	//go:embed measurements.csv
	measurements []byte
)

// Import adds the sample entries and measurements to the catalog in db.
func Import(ctx context.Context, db *gorm.DB) error {
	ignoreProgress := func(int) {}
	if _, err := catalog.ImportEntries(ctx, db, bytes.NewReader(entries), ignoreProgress); err != nil {
		return err
	}
	_, err := catalog.ImportMeasurements(ctx, db, bytes.NewReader(measurements), ignoreProgress)
	return err
}
