package main

import (
	"context"
	"fmt"

	"foldwell/server/dev/fakemail"
	"foldwell/server/dev/sampleaccount"
	"foldwell/server/dev/samplecatalog"
	"foldwell/server/internal/api"
	"foldwell/server/internal/wiring"
)

func seedSampleData(ctx context.Context, application *wiring.Application, mailer *fakemail.Mailer) error {
	usersByRole, err := seedTestAccounts(ctx, application, mailer)
	if err != nil {
		return fmt.Errorf("seed test accounts: %w", err)
	}
	if err := seedCatalog(ctx, application); err != nil {
		return fmt.Errorf("seed catalog: %w", err)
	}
	return sampleaccount.SeedRecords(ctx, application, usersByRole[api.RoleResearcher], usersByRole[api.RoleStaff])
}

// seedCatalog imports the sample proteins into an empty catalog.
func seedCatalog(ctx context.Context, application *wiring.Application) error {
	entryCount, err := application.Catalog.CountEntries(ctx)
	if err != nil || entryCount > 0 {
		return err
	}
	return samplecatalog.Import(ctx, application.DB)
}
