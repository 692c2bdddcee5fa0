package main

import (
	"context"

	"foldwell/server/dev/samplecatalog"
	"foldwell/server/internal/wiring"
)

// seedCatalog imports the sample proteins into an empty catalog.
func seedCatalog(ctx context.Context, application *wiring.Application) error {
	entryCount, err := application.Catalog.CountEntries(ctx)
	if err != nil || entryCount > 0 {
		return err
	}
	return samplecatalog.Import(ctx, application.DB)
}
