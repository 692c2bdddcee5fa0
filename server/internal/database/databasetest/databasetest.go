// Package databasetest gives each test its own PostgreSQL database.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"slices"
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"foldwell/server/internal/config"
	"foldwell/server/internal/database"
	"foldwell/server/migrations"
)

const (
	maxConnectionCount = 6
	templatePrefix     = "foldwell_template_"
	templateDateLayout = "20060102"
)

var getTemplateName = sync.OnceValues(prepareTemplate)

// Open returns a connection to a new migrated database, which is dropped when the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), CreateMigrated(t), time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// CreateMigrated creates a migrated database, which is dropped when the test ends.
func CreateMigrated(t testing.TB) config.Database {
	t.Helper()
	templateName, err := getTemplateName()
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL, with a role that may create databases")
	return copyDatabase(t, templateName)
}

// CreateEmpty creates a database without tables, which is dropped when the test ends.
func CreateEmpty(t testing.TB) config.Database {
	t.Helper()
	return copyDatabase(t, "template0")
}

func copyDatabase(t testing.TB, templateName string) config.Database {
	t.Helper()
	name := generateDatabaseName()
	require.NoError(t, executeStatement("CREATE DATABASE "+name+" TEMPLATE "+templateName+" ENCODING 'UTF8'"))
	t.Cleanup(func() { assert.NoError(t, executeStatement("DROP DATABASE "+name+" WITH (FORCE)")) })
	return buildSettings(name)
}

// prepareTemplate returns the name of a migrated database that test processes share.
// The name holds the date and a hash of the migrations. Templates from before yesterday are dropped.
func prepareTemplate() (string, error) {
	ctx := context.Background()
	migrationsHash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := fmt.Sprintf("%s%s_%x", templatePrefix, time.Now().Format(templateDateLayout), migrationsHash[:8])

	connection, err := pgx.Connect(ctx, buildSettings("postgres").URL)
	if err != nil {
		return "", err
	}
	defer connection.Close(ctx)
	if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", templatePrefix); err != nil {
		return "", err
	}
	var existingNames []string
	err = connection.QueryRow(ctx, "SELECT array_agg(datname) FROM pg_database WHERE starts_with(datname, $1)", templatePrefix).
		Scan(&existingNames)
	if err != nil || slices.Contains(existingNames, name) {
		return name, err
	}
	for _, existingName := range existingNames {
		if existingName < templatePrefix+time.Now().AddDate(0, 0, -1).Format(templateDateLayout) {
			if err := executeStatement("DROP DATABASE " + pgx.Identifier{existingName}.Sanitize()); err != nil {
				return "", err
			}
		}
	}
	return name, createTemplate(ctx, name)
}

// createTemplate migrates under a temporary name, so that an interrupted run leaves no partial template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := generateDatabaseName()
	if err := executeStatement("CREATE DATABASE " + temporaryName + " TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return err
	}
	db, err := database.Open(ctx, buildSettings(temporaryName), time.Now)
	if err != nil {
		return cmp.Or(executeStatement("DROP DATABASE "+temporaryName), err)
	}
	if err := database.Close(db); err != nil {
		return err
	}
	return executeStatement("ALTER DATABASE " + temporaryName + " RENAME TO " + name)
}

func hashMigrations() ([]byte, error) {
	paths, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return nil, err
	}
	hash := sha256.New()
	for _, path := range paths {
		content, err := migrations.Files.ReadFile(path)
		if err != nil {
			return nil, err
		}
		hash.Write(content)
	}
	return hash.Sum(nil), nil
}

func executeStatement(statement string) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, buildSettings("postgres").URL)
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	_, err = connection.Exec(ctx, statement)
	return err
}

// buildSettings takes the server and the role from DATABASE_URL, and never its database.
func buildSettings(databaseName string) config.Database {
	databaseURL, err := url.Parse(cmp.Or(os.Getenv("DATABASE_URL"), "postgres:///postgres"))
	if err != nil || databaseURL.Scheme == "" || databaseURL.Query().Has("dbname") {
		panic("DATABASE_URL must have the form postgres://HOST/DATABASE")
	}
	databaseURL.Path = "/" + databaseName
	return config.Database{URL: databaseURL.String(), MaxConnectionCount: maxConnectionCount}
}

func generateDatabaseName() string {
	return "foldwell_test_" + strings.ToLower(rand.Text())
}
