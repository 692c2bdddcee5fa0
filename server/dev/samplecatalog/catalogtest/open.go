// Package catalogtest gives tests a catalog in a database of their own.
package catalogtest

import (
	"testing"

	"github.com/stretchr/testify/require"

	"foldwell/server/dev/samplecatalog"
	"foldwell/server/internal/catalog"
	"foldwell/server/internal/database/databasetest"
)

// OpenEmpty returns a catalog without entries.
func OpenEmpty(t testing.TB) *catalog.Service {
	t.Helper()
	return catalog.NewService(databasetest.Open(t))
}

// OpenSample returns the sample catalog.
func OpenSample(t testing.TB) *catalog.Service {
	t.Helper()
	db := databasetest.Open(t)
	require.NoError(t, samplecatalog.Import(t.Context(), db))
	return catalog.NewService(db)
}
