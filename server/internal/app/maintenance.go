package app

import (
	"context"
	"log/slog"

	"rendeu/server/internal/store"
	"rendeu/server/internal/taxtable"
)

// noStatementTimeout lets a migration take as long as it needs.
const noStatementTimeout = 0

// Migrate applies the pending migrations and publishes the shipped tax tables.
func Migrate(ctx context.Context, dsn string, logger *slog.Logger) error {
	database, err := store.Open(ctx, dsn, noStatementTimeout, logger)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.Migrate(ctx); err != nil {
		return err
	}
	return taxtable.PublishShipped(ctx, database)
}

// ImportTaxTable validates a JSON document and publishes it.
func ImportTaxTable(ctx context.Context, dsn string, document []byte, logger *slog.Logger) error {
	table, err := taxtable.Parse(document)
	if err != nil {
		return err
	}
	database, err := store.Open(ctx, dsn, statementTimeout, logger)
	if err != nil {
		return err
	}
	defer database.Close()
	if err := database.CheckSchema(ctx); err != nil {
		return err
	}
	return taxtable.Import(ctx, database, table)
}
