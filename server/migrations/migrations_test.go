package migrations_test

import (
	"database/sql"
	_ "embed"
	"testing"

	"github.com/pressly/goose/v3"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/driver/postgres"
	"gorm.io/gorm"
	"gorm.io/gorm/logger"

	"foldwell/server/internal/database/databasetest"
	"foldwell/server/migrations"
)

// baselineVersion is the first schema version that has every area's tables.
const baselineVersion = 8

// baselineRows inserts rows into each table of baselineVersion.
//
//go:embed testdata/baseline_rows.sql
var baselineRows string

// openBaselineDatabase returns a database at baselineVersion that holds baselineRows.
func openBaselineDatabase(t *testing.T) (db *gorm.DB, migrateToLatest func()) {
	t.Helper()
	settings := databasetest.CreateEmpty(t)
	pool, err := sql.Open("pgx", settings.URL)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, pool.Close()) })
	provider, err := goose.NewProvider(goose.DialectPostgres, pool, migrations.Files)
	require.NoError(t, err)
	_, err = provider.UpTo(t.Context(), baselineVersion)
	require.NoError(t, err)
	_, err = pool.ExecContext(t.Context(), baselineRows)
	require.NoError(t, err)
	db, err = gorm.Open(postgres.New(postgres.Config{Conn: pool}), &gorm.Config{Logger: logger.Discard})
	require.NoError(t, err)
	return db, func() { databasetest.OpenWithSettings(t, settings) }
}

// listTableQueries returns one query for each table, which reads its present columns as text.
func listTableQueries(t *testing.T, db *gorm.DB) []string {
	t.Helper()
	return queryStrings(t, db, `
		SELECT format('SELECT ROW(%s)::text FROM %I ORDER BY 1', string_agg(quote_ident(column_name), ', '), table_name)
		FROM information_schema.columns
		WHERE table_schema = 'public' AND table_name <> 'goose_db_version'
		GROUP BY table_name`)
}

// queryStrings requires at least one row.
func queryStrings(t *testing.T, db *gorm.DB, query string) []string {
	t.Helper()
	var values []string
	require.NoError(t, db.Raw(query).Scan(&values).Error, query)
	require.NotEmpty(t, values, query)
	return values
}

func TestMigrationsKeepEveryStoredValue(t *testing.T) {
	t.Parallel()
	db, migrateToLatest := openBaselineDatabase(t)
	expectedRowsByQuery := map[string][]string{}
	for _, query := range listTableQueries(t, db) {
		expectedRowsByQuery[query] = queryStrings(t, db, query)
	}

	migrateToLatest()

	for query, expectedRows := range expectedRowsByQuery {
		assert.Equal(t, expectedRows, queryStrings(t, db, query), query)
	}
}

func TestStoredConsultationGetsItsQuestionAsSearchText(t *testing.T) {
	t.Parallel()
	db, migrateToLatest := openBaselineDatabase(t)

	migrateToLatest()

	assert.Equal(t, []string{"why is gfp insoluble? 如何避免包涵体？"}, queryStrings(t, db, "SELECT search_text FROM consultations"))
}
