package databasetest

import (
	"crypto/sha256"
	"encoding/hex"
	"io/fs"
	"strconv"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/config"
	"foldwell/server/migrations"
)

const (
	// poolSize keeps the tests of all processes below PostgreSQL's default of 100 connections.
	poolSize          = 12
	lockTimeout       = 5 * time.Minute
	lockRetryInterval = 50 * time.Millisecond
)

// waiterMutex limits the tests that wait for a database to one connection for each process.
var waiterMutex sync.Mutex

// resetStatement restores the rows and sequence values that the migrations leave.
const resetStatement = `
	DO $$ DECLARE table_name text; BEGIN
		FOR table_name IN SELECT tablename FROM pg_tables
			WHERE schemaname = 'public' AND tablename NOT IN ('goose_db_version', 'catalog_state')
		LOOP EXECUTE format('DELETE FROM %I', table_name); END LOOP;
		UPDATE catalog_state SET revision = 0, entry_count = 0;
		PERFORM setval(seqrelid, seqstart, false) FROM pg_sequence;
	END $$`

// AcquireMigrated reserves a migrated database without data until the test ends. The test must not
// change its schema.
//
// Creating and dropping a database takes longer than most tests, so all test processes and runs share
// a pool of them. A benchmark gets a new one, with durable commits and no statistics of earlier tests.
func AcquireMigrated(t testing.TB) config.Database {
	t.Helper()
	if _, isBenchmark := t.(*testing.B); isBenchmark {
		settings := CreateEmpty(t)
		OpenWithSettings(t, settings)
		return settings
	}
	server, name := lockPoolDatabase(t)
	settings, expectedHash := buildSettings(name), hashMigrations(t)

	var isCurrent bool
	require.NoError(t, server.QueryRow(t.Context(),
		"SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1 AND shobj_description(oid, 'pg_database') = $2)",
		name, expectedHash).Scan(&isCurrent))
	if !isCurrent {
		dropDatabase(t, server, name)
		createDatabase(t, server, name, defaultOptions)
		executeStatement(t, server, "ALTER DATABASE "+name+" SET synchronous_commit = off")
		OpenWithSettings(t, settings)
		executeStatement(t, server, "COMMENT ON DATABASE "+name+" IS '"+expectedHash+"'")
	}

	connection, err := pgx.Connect(t.Context(), settings.URL)
	require.NoError(t, err)
	defer connection.Close(t.Context())
	executeStatement(t, connection, resetStatement)
	return settings
}

// lockPoolDatabase takes an advisory lock that lasts until the test ends or its process is killed.
func lockPoolDatabase(t testing.TB) (server *pgx.Conn, name string) {
	t.Helper()
	waiterMutex.Lock()
	defer waiterMutex.Unlock()
	server = connectToServer(t)
	deadline, retries := time.Now().Add(lockTimeout), time.Tick(lockRetryInterval)
	for {
		for index := range poolSize {
			var isLocked bool
			require.NoError(t, server.QueryRow(t.Context(), "SELECT pg_try_advisory_lock(hashtext($1), $2)", namePrefix, index).Scan(&isLocked))
			if isLocked {
				return server, namePrefix + strconv.Itoa(index)
			}
		}
		require.True(t, (<-retries).Before(deadline), "all %d test databases stayed locked for %s", poolSize, lockTimeout)
	}
}

func hashMigrations(t testing.TB) string {
	t.Helper()
	paths, err := fs.Glob(migrations.Files, "*.sql")
	require.NoError(t, err)
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		require.NoError(t, err)
		hash.Write(content)
	}
	return hex.EncodeToString(hash.Sum(nil))
}
