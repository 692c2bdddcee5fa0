package main

import (
	"context"
	"errors"
	"fmt"
	"net/url"
	"os"
	"path/filepath"

	"github.com/jackc/pgx/v5"
)

// prepareDatabase creates the database of databaseURL unless it exists, and returns its name.
// With shouldReset it first drops that database and its default storage directory.
func prepareDatabase(ctx context.Context, databaseURL string, shouldReset bool) (string, error) {
	connectionConfig, err := pgx.ParseConfig(databaseURL)
	if err != nil || connectionConfig.Database == "" {
		return "", errors.New("DATABASE_URL must have the form postgres://USER:PASSWORD@HOST:PORT/DATABASE")
	}
	name := connectionConfig.Database
	connectionConfig.Database = "postgres"
	connection, err := pgx.ConnectConfig(ctx, connectionConfig)
	if err != nil {
		return "", fmt.Errorf("start PostgreSQL or set DATABASE_URL: %w", err)
	}
	defer connection.Close(ctx)

	quotedName := pgx.Identifier{name}.Sanitize()
	if shouldReset {
		if _, err := connection.Exec(ctx, "DROP DATABASE IF EXISTS "+quotedName+" WITH (FORCE)"); err != nil {
			return "", fmt.Errorf("drop database %s of DATABASE_URL: %w", name, err)
		}
		if err := os.RemoveAll(getStorageDirectory(name)); err != nil {
			return "", err
		}
	}
	var exists bool
	err = connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
	if err != nil || exists {
		return name, err
	}
	if _, err := connection.Exec(ctx, "CREATE DATABASE "+quotedName+" TEMPLATE template0 ENCODING 'UTF8'"); err != nil {
		return "", fmt.Errorf("create database %s of DATABASE_URL: %w", name, err)
	}
	return name, nil
}

func getStorageDirectory(databaseName string) string {
	return filepath.Join(".data", url.PathEscape(databaseName))
}
