// Package migrations embeds the numbered goose migrations.
package migrations

import "embed"

// Files holds the SQL migrations at its root.
//
//go:embed *.sql
var Files embed.FS
