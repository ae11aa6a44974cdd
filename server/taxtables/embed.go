// Package taxtables embeds the published tax tables. The app bundles the same files.
package taxtables

import "embed"

// Files holds one JSON document per table, named after its validFrom date.
//
//go:embed *.json
var Files embed.FS
