package taxtable

import (
	"context"
	"fmt"
	"io/fs"
	"time"

	"rendeu/server/internal/store"
	"rendeu/server/taxtables"
)

// Import publishes a parsed table, replacing the one with the same validFrom.
func Import(ctx context.Context, database *store.Store, table store.TaxTable) error {
	published, err := database.ListTaxTables(ctx)
	if err != nil {
		return err
	}
	for _, other := range published {
		isSameTable := other.ValidFrom.Equal(table.ValidFrom) && other.Document == table.Document
		if other.Version == table.Version && !isSameTable {
			return fmt.Errorf("version: %q already names a different table, valid from %s",
				table.Version, other.ValidFrom.Format(time.DateOnly))
		}
	}
	return database.SaveImportedTaxTable(ctx, table)
}

// PublishShipped publishes the embedded tables. It leaves imported tables as they are.
func PublishShipped(ctx context.Context, database *store.Store) error {
	names, err := fs.Glob(taxtables.Files, "*.json")
	if err != nil {
		return err
	}
	for _, name := range names {
		document, err := taxtables.Files.ReadFile(name)
		if err != nil {
			return err
		}
		table, err := Parse(document)
		if err != nil {
			return fmt.Errorf("shipped tax table %s: %w", name, err)
		}
		if err := database.SaveShippedTaxTable(ctx, table); err != nil {
			return fmt.Errorf("save tax table %s: %w", name, err)
		}
	}
	return nil
}
