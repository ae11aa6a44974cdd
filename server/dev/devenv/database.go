package devenv

import (
	"cmp"
	"context"
	"crypto/rand"
	"database/sql"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/go-sql-driver/mysql"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	defaultDatabaseName = "rendeu_dev"
	dialTimeout         = 3 * time.Second
)

// Database is a database on the server that GetMySQLDSN names. Name is also its Redis namespace.
type Database struct {
	Name string
	DSN  string
}

// CreateDatabase creates the database that GetMySQLDSN names, unless it exists.
func CreateDatabase(ctx context.Context) (Database, error) {
	return createDatabase(ctx, "")
}

// CreateTemporaryDatabase creates an empty database with a random name.
func CreateTemporaryDatabase(ctx context.Context) (Database, error) {
	return createDatabase(ctx, "rendeu_tmp_"+strings.ToLower(rand.Text()))
}

func createDatabase(ctx context.Context, name string) (Database, error) {
	settings, err := mysql.ParseDSN(GetMySQLDSN())
	if err != nil {
		return Database{}, fmt.Errorf("MYSQL_DSN must have the form user:password@tcp(host:port)/database: %w", err)
	}
	settings.DBName = cmp.Or(name, settings.DBName, defaultDatabaseName)
	database := Database{Name: settings.DBName, DSN: settings.FormatDSN()}
	return database, database.executeOnServer(ctx, "CREATE DATABASE IF NOT EXISTS")
}

// Drop deletes the database and its job queue.
func (d Database) Drop(ctx context.Context) error {
	return errors.Join(d.executeOnServer(ctx, "DROP DATABASE"), d.deleteJobQueue())
}

// executeOnServer runs command with the database's name as its argument.
func (d Database) executeOnServer(ctx context.Context, command string) error {
	settings, err := mysql.ParseDSN(d.DSN)
	if err != nil {
		return err
	}
	settings.DBName = ""
	settings.Timeout = dialTimeout
	pool, err := sql.Open("mysql", settings.FormatDSN())
	if err != nil {
		return err
	}
	defer pool.Close()
	if err := pool.PingContext(ctx); err != nil {
		return fmt.Errorf("cannot connect to MySQL at %s (set by MYSQL_DSN): %w", settings.Addr, err)
	}
	if _, err := pool.ExecContext(ctx, command+" `"+strings.ReplaceAll(d.Name, "`", "``")+"`"); err != nil {
		return fmt.Errorf("%s %s: %w", command, d.Name, err)
	}
	return nil
}

func (d Database) deleteJobQueue() error {
	options, err := redis.ParseURL(GetRedisURL())
	if err != nil {
		return fmt.Errorf("REDIS_URL is malformed: %w", err)
	}
	client := redis.NewClient(options)
	defer client.Close()
	err = asynq.NewInspectorFromRedisClient(client).DeleteQueue(d.Name, true)
	if err != nil && !errors.Is(err, asynq.ErrQueueNotFound) {
		return fmt.Errorf("delete job queue %s: %w", d.Name, err)
	}
	return nil
}
