// Command rendeu-server is the release entry of the Rendeu API.
package main

import (
	"context"
	"errors"
	"fmt"
	"io"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/crypto/bcrypt"

	"rendeu/server/internal/app"
	"rendeu/server/internal/apple"
	"rendeu/server/internal/auth"
	"rendeu/server/internal/config"
	"rendeu/server/internal/logging"
)

var errUsage = errors.New(`usage: rendeu-server COMMAND

  serve                  serve the API and run the periodic jobs
  migrate                apply the migrations and publish the shipped tax tables
  import-tax-table FILE  validate and publish a tax table`)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runCommand(ctx, os.Args[1:], env.ToMap(os.Environ()), os.Stdout)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, err)
		os.Exit(1)
	}
}

func runCommand(ctx context.Context, args []string, environment map[string]string, output io.Writer) error {
	switch {
	case len(args) == 1 && args[0] == "serve":
		return serveAPI(ctx, environment, output)
	case len(args) == 1 && args[0] == "migrate":
		return migrateDatabase(ctx, environment, newLogger(output, slog.LevelInfo))
	case len(args) == 2 && args[0] == "import-tax-table":
		return importTaxTable(ctx, args[1], environment, newLogger(output, slog.LevelInfo))
	}
	return errUsage
}

func newLogger(output io.Writer, level slog.Level) *slog.Logger {
	return logging.NewLogger(slog.NewJSONHandler(output, &slog.HandlerOptions{Level: level}))
}

func serveAPI(ctx context.Context, environment map[string]string, output io.Writer) error {
	settings, err := config.Load(environment)
	if err != nil {
		return err
	}
	logger := newLogger(output, settings.LogLevel)
	logging.RedirectRedisLog(logger)
	application, err := app.New(ctx, settings, app.Dependencies{
		Logger:        logger,
		Now:           time.Now,
		BcryptCost:    bcrypt.DefaultCost,
		AppleURL:      apple.Origin,
		GoogleKeysURL: auth.GoogleKeysURL,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	listener, err := app.Listen(ctx, settings.HTTPAddress)
	if err != nil {
		return err
	}
	return application.Serve(ctx, listener)
}

func migrateDatabase(ctx context.Context, environment map[string]string, logger *slog.Logger) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	if err := app.Migrate(ctx, settings.MySQLDSN, logger); err != nil {
		return err
	}
	logger.InfoContext(ctx, "the database is up to date")
	return nil
}

func importTaxTable(ctx context.Context, path string, environment map[string]string, logger *slog.Logger) error {
	settings, err := config.LoadDatabase(environment)
	if err != nil {
		return err
	}
	document, err := os.ReadFile(path) //nolint:gosec // The operator names the file.
	if err != nil {
		return err
	}
	if err := app.ImportTaxTable(ctx, settings.MySQLDSN, document, logger); err != nil {
		return fmt.Errorf("%s was not published: %w", path, err)
	}
	logger.InfoContext(ctx, "the tax table is published", "file", path)
	return nil
}
