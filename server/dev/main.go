// Command dev runs the server for development, with a local SMTP inbox, a local identity issuer and
// a purchase verifier that trusts its receipts. Never expose it to the internet.
package main

import (
	"cmp"
	"context"
	"fmt"
	"log/slog"
	"os"
	"os/signal"
	"syscall"
	"time"

	"rendeu/server/dev/devenv"
	"rendeu/server/dev/fake"
	"rendeu/server/internal/app"
	"rendeu/server/internal/config"
	"rendeu/server/internal/logging"
)

func main() {
	ctx, stop := signal.NotifyContext(context.Background(), os.Interrupt, syscall.SIGTERM)
	err := runDevServer(ctx)
	stop()
	if err != nil {
		fmt.Fprintln(os.Stderr, "The development server stopped:", err)
		os.Exit(1)
	}
}

func runDevServer(ctx context.Context) error {
	database, err := devenv.CreateDatabase(ctx)
	if err != nil {
		return err
	}
	environment, err := devenv.Start(ctx, database, time.Now, printCode)
	if err != nil {
		return err
	}
	defer environment.Close()

	address := cmp.Or(os.Getenv("HTTP_ADDRESS"), "127.0.0.1:8080")
	environment.Variables["PUBLIC_URL"] = cmp.Or(os.Getenv("PUBLIC_URL"), "http://"+address)
	environment.Variables["LOG_LEVEL"] = cmp.Or(os.Getenv("LOG_LEVEL"), "warn")
	settings, err := config.Load(environment.Variables)
	if err != nil {
		return err
	}
	logger := logging.NewLogger(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	logging.RedirectRedisLog(logger)

	if err := app.Migrate(ctx, database.DSN, logger); err != nil {
		return err
	}
	application, err := app.New(ctx, settings, environment.BuildDependencies(logger))
	if err != nil {
		return err
	}
	defer application.Close()
	if err := application.PingRedis(ctx); err != nil {
		return err
	}
	application.Handler = addDevRoutes(application.Handler, environment)

	listener, err := app.Listen(ctx, address)
	if err != nil {
		return err
	}
	fmt.Printf("Rendeu API listening on http://%s (database %s). Sign-in codes appear here.\n", listener.Addr(), database.Name)
	return application.Serve(ctx, listener)
}

func printCode(message fake.Message) error {
	fmt.Printf("Sign-in code for %s: %s\n", message.To, message.Code)
	return nil
}
