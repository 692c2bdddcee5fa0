package main

import (
	"context"

	"foldwell/server/internal/wiring"
)

func seedCatalog(context.Context, *wiring.Application) error {
	return nil
}
