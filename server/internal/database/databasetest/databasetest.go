// Package databasetest gives each test a PostgreSQL database that no other running test uses.
package databasetest

import (
	"cmp"
	"context"
	"crypto/rand"
	"net/url"
	"os"
	"strings"
	"testing"
	"time"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"gorm.io/gorm"

	"foldwell/server/internal/config"
	"foldwell/server/internal/database"
)

const (
	maxConnectionCount = 6
	namePrefix         = "foldwell_test_"
	defaultOptions     = "ENCODING 'UTF8'"
)

// Open connects to a migrated database without data, until the test ends.
func Open(t testing.TB) *gorm.DB {
	t.Helper()
	return OpenWithSettings(t, AcquireMigrated(t))
}

// OpenWithSettings connects to the database of settings and migrates it, until the test ends.
func OpenWithSettings(t testing.TB, settings config.Database) *gorm.DB {
	t.Helper()
	db, err := database.Open(t.Context(), settings, time.Now)
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Close(db)) })
	return db
}

// CreateEmpty creates a database without tables, which is dropped when the test ends.
func CreateEmpty(t testing.TB) config.Database {
	t.Helper()
	return CreateEmptyWithOptions(t, defaultOptions)
}

// CreateEmptyWithOptions is CreateEmpty with the given options of CREATE DATABASE.
func CreateEmptyWithOptions(t testing.TB, options string) config.Database {
	t.Helper()
	server, name := connectToServer(t), namePrefix+strings.ToLower(rand.Text())
	createDatabase(t, server, name, options)
	t.Cleanup(func() { dropDatabase(t, server, name) })
	return buildSettings(name)
}

// connectToServer connects to the maintenance database until the test ends.
func connectToServer(t testing.TB) *pgx.Conn {
	t.Helper()
	connection, err := pgx.Connect(t.Context(), buildSettings("postgres").URL)
	require.NoError(t, err, "tests need PostgreSQL at DATABASE_URL, with a role that may create databases")
	t.Cleanup(func() { assert.NoError(t, connection.Close(context.Background())) })
	return connection
}

func createDatabase(t testing.TB, server *pgx.Conn, name, options string) {
	t.Helper()
	executeStatement(t, server, "CREATE DATABASE "+name+" TEMPLATE template0 "+options)
}

func dropDatabase(t testing.TB, server *pgx.Conn, name string) {
	t.Helper()
	executeStatement(t, server, "DROP DATABASE IF EXISTS "+name+" WITH (FORCE)")
}

func executeStatement(t testing.TB, connection *pgx.Conn, statement string) {
	t.Helper()
	_, err := connection.Exec(context.Background(), statement)
	require.NoError(t, err)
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
