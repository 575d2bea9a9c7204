// Package migrations embeds the numbered SQL files. A released file is never edited.
package migrations

import "embed"

// Files holds the migrations, which are applied in file name order.
//
//go:embed *.sql
var Files embed.FS
