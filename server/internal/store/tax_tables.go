package store

import (
	"context"
	"time"
)

// TaxTable is a published table. Document is its JSON.
type TaxTable struct {
	ValidFrom time.Time `db:"valid_from"`
	Version   string    `db:"version"`
	Document  string    `db:"document"`
}

// ListTaxTables returns every table, oldest first.
func (q Queries) ListTaxTables(ctx context.Context) (tables []TaxTable, err error) {
	err = q.selectRows(ctx, &tables, `SELECT valid_from, version, document FROM tax_tables ORDER BY valid_from`)
	return tables, err
}

// SaveImportedTaxTable inserts a table, or replaces the one with the same date.
func (q Queries) SaveImportedTaxTable(ctx context.Context, table TaxTable) error {
	return q.execute(ctx, `
		REPLACE INTO tax_tables (valid_from, version, document, is_imported) VALUES (?, ?, ?, TRUE)`,
		table.ValidFrom, table.Version, table.Document)
}

// SaveShippedTaxTable inserts a table, or replaces the one with the same date unless that one was
// imported.
func (q Queries) SaveShippedTaxTable(ctx context.Context, table TaxTable) error {
	return q.execute(ctx, `
		INSERT INTO tax_tables (valid_from, version, document, is_imported) VALUES (?, ?, ?, FALSE)
		ON DUPLICATE KEY UPDATE version = IF(is_imported, version, ?), document = IF(is_imported, document, ?)`,
		table.ValidFrom, table.Version, table.Document, table.Version, table.Document)
}
