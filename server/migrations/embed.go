// Package migrations embeds the goose migrations. MySQL commits DDL implicitly, so each file holds
// one statement.
package migrations

import "embed"

// Files holds the SQL migrations.
//
//go:embed *.sql
var Files embed.FS
