package wiring

import "context"

// CatalogServices holds the services of the catalog area.
type CatalogServices struct{}

func (a *Application) wireCatalog(context.Context) error {
	return nil
}
