// Package migrations embeds the goose migrations, so that the binary needs no other file.
package migrations

import "embed"

// Files holds every migration.
//
//go:embed *.sql
var Files embed.FS
