// Package migrations embeds the numbered SQL files that build the database schema.
package migrations

import "embed"

// Files holds the migrations. There are no down migrations: a rollback restores a backup.
//
//go:embed *.sql
var Files embed.FS
