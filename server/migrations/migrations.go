// Package migrations embeds the SQL files that define the database schema.
package migrations

import "embed"

// Files holds every migration, named as golang-migrate expects.
//
//go:embed *.sql
var Files embed.FS
