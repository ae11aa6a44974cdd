package store

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/pressly/goose/v3"
	"github.com/pressly/goose/v3/lock"

	"rendeu/server/migrations"
)

const (
	migrationLockInterval = time.Second
	migrationLockAttempts = 300
)

// Migrate applies the pending migrations. Concurrent callers take turns.
func (s *Store) Migrate(ctx context.Context) error {
	locker, err := lock.NewMySQLTableLocker(lock.WithTableLockTimeout(migrationLockInterval, migrationLockAttempts))
	if err != nil {
		return fmt.Errorf("create migration lock: %w", err)
	}
	provider, err := s.newMigrationProvider(goose.WithLocker(locker))
	if err != nil {
		return err
	}
	if _, err := provider.Up(ctx); err != nil {
		return fmt.Errorf("apply migrations: %w", err)
	}
	return nil
}

// CheckSchema fails if a migration is pending.
func (s *Store) CheckSchema(ctx context.Context) error {
	provider, err := s.newMigrationProvider()
	if err != nil {
		return err
	}
	hasPending, err := provider.HasPending(ctx)
	if err != nil {
		return fmt.Errorf("read schema version: %w", err)
	}
	if hasPending {
		return errors.New("the database schema is outdated: run rendeu-server migrate")
	}
	return nil
}

func (s *Store) newMigrationProvider(options ...goose.ProviderOption) (*goose.Provider, error) {
	return goose.NewProvider(goose.DialectMySQL, s.pool.DB, migrations.Files, options...)
}
