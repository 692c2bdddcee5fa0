package wiring

import (
	"context"
	"time"

	"foldwell/server/internal/catalog"
)

// CatalogServices holds the services of the catalog area.
type CatalogServices struct {
	Catalog *catalog.Service
}

func (a *Application) wireCatalog(context.Context) error {
	a.Catalog = catalog.NewService(a.DB)
	// Preloading spares the first search after a start or an import from waiting for the sequences.
	a.Jobs.AddPeriodicJob("load_catalog_sequences", time.Minute, func(ctx context.Context) error {
		_, err := a.Catalog.LoadSequenceIndex(ctx)
		return err
	})
	return nil
}
