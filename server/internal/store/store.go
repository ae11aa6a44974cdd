// Package store holds every SQL statement. The statements run on MySQL 8.4 and MariaDB 10.11.
package store

import (
	"context"
	"database/sql"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/jmoiron/sqlx"
)

const (
	dialTimeout            = 2 * time.Second
	maxConnections         = 20
	maxConnectionLifetime  = 3 * time.Minute
	maxTransactionAttempts = 3
)

// Queries runs statements on the connection pool or inside one transaction.
type Queries struct {
	executor sqlx.ExtContext
}

// Store is a connection pool.
type Store struct {
	Queries
	pool *sqlx.DB
}

// Open connects to the database that dsn names. A statement fails when the server is silent for
// statementTimeout; zero means no limit.
func Open(ctx context.Context, dsn string, statementTimeout time.Duration, logger *slog.Logger) (*Store, error) {
	settings, err := mysql.ParseDSN(dsn)
	if err != nil {
		return nil, fmt.Errorf("MYSQL_DSN is malformed: %w", err)
	}
	settings.ParseTime = true
	settings.Loc = time.UTC
	settings.Collation = "utf8mb4_bin"
	// Interpolation saves the two round trips that prepare and close each statement.
	settings.InterpolateParams = true
	settings.Timeout = dialTimeout
	settings.ReadTimeout = statementTimeout
	settings.WriteTimeout = statementTimeout
	settings.Logger = slog.NewLogLogger(logger.Handler(), slog.LevelWarn)
	connector, err := mysql.NewConnector(settings)
	if err != nil {
		return nil, fmt.Errorf("MYSQL_DSN is invalid: %w", err)
	}

	pool := sqlx.NewDb(sql.OpenDB(connector), "mysql")
	pool.SetMaxOpenConns(maxConnections)
	pool.SetMaxIdleConns(maxConnections)
	pool.SetConnMaxLifetime(maxConnectionLifetime)
	if err := pool.PingContext(ctx); err != nil {
		_ = pool.Close()
		return nil, fmt.Errorf("cannot connect to MySQL at %s (set by MYSQL_DSN): %w", settings.Addr, err)
	}
	return &Store{Queries: Queries{executor: pool}, pool: pool}, nil
}

// Close closes the pool.
func (s *Store) Close() error { return s.pool.Close() }

// Ping checks that the database answers.
func (s *Store) Ping(ctx context.Context) error { return s.pool.PingContext(ctx) }

// RunTransaction commits the work of operation, or rolls it back if operation fails. It runs
// operation again after a deadlock or a duplicate key, so that the loser of a race sees the
// winner's rows.
func (s *Store) RunTransaction(ctx context.Context, operation func(Queries) error) error {
	for attempt := 1; ; attempt++ {
		err := s.attemptTransaction(ctx, operation)
		if !isConflict(err) || attempt == maxTransactionAttempts {
			return err
		}
	}
}

func (s *Store) attemptTransaction(ctx context.Context, operation func(Queries) error) error {
	// Under READ COMMITTED, a read that follows a row lock sees what the previous holder wrote.
	transaction, err := s.pool.BeginTxx(ctx, &sql.TxOptions{Isolation: sql.LevelReadCommitted})
	if err != nil {
		return fmt.Errorf("begin transaction: %w", err)
	}
	defer func() { _ = transaction.Rollback() }()
	if err := operation(Queries{executor: transaction}); err != nil {
		return err
	}
	return transaction.Commit()
}

func (q Queries) getRow(ctx context.Context, destination any, query string, args ...any) error {
	return translateError(sqlx.GetContext(ctx, q.executor, destination, query, args...))
}

func (q Queries) selectRows(ctx context.Context, destination any, query string, args ...any) error {
	return translateError(sqlx.SelectContext(ctx, q.executor, destination, query, args...))
}

func (q Queries) execute(ctx context.Context, query string, args ...any) error {
	_, err := q.executor.ExecContext(ctx, query, args...)
	return translateError(err)
}

// insertRow returns the generated id.
func (q Queries) insertRow(ctx context.Context, query string, args ...any) (int64, error) {
	result, err := q.executor.ExecContext(ctx, query, args...)
	if err != nil {
		return 0, translateError(err)
	}
	return result.LastInsertId()
}

// updateRow runs a conditional update, and returns ErrNotFound if it changed no row.
func (q Queries) updateRow(ctx context.Context, query string, args ...any) error {
	result, err := q.executor.ExecContext(ctx, query, args...)
	if err != nil {
		return translateError(err)
	}
	rowCount, err := result.RowsAffected()
	if err == nil && rowCount == 0 {
		return ErrNotFound
	}
	return err
}
