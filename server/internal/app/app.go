// Package app wires the server together. The release entry, the dev entry and the tests share it.
package app

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net/http"
	"time"

	"github.com/redis/go-redis/v9"

	"rendeu/server/internal/account"
	"rendeu/server/internal/api"
	"rendeu/server/internal/apple"
	"rendeu/server/internal/auth"
	"rendeu/server/internal/config"
	"rendeu/server/internal/domain"
	"rendeu/server/internal/jobs"
	"rendeu/server/internal/mail"
	"rendeu/server/internal/ratelimit"
	"rendeu/server/internal/referral"
	"rendeu/server/internal/store"
	"rendeu/server/internal/taxtable"
)

const (
	statementTimeout = 4 * time.Second
	providerTimeout  = 4 * time.Second
)

// Dependencies are what an entry point chooses in code. No setting can change them, so a release
// binary cannot be pointed at a test issuer.
type Dependencies struct {
	Logger        *slog.Logger
	Now           domain.Clock
	BcryptCost    int
	AppleURL      string
	GoogleKeysURL string
	// PurchaseVerifier may be nil, and then every purchase is refused.
	PurchaseVerifier account.PurchaseVerifier
}

// App is a configured server.
type App struct {
	// Handler serves the API. An entry point may wrap it before calling Serve.
	Handler http.Handler
	// Jobs is the periodic work that Serve schedules.
	Jobs []jobs.Job

	config config.Config
	logger *slog.Logger
	store  *store.Store
	redis  *redis.Client
}

// New connects to MySQL and builds the services. It fails if the schema is outdated. Redis and the
// SMTP server do not have to be reachable.
func New(ctx context.Context, settings config.Config, dependencies Dependencies) (*App, error) {
	redisOptions, err := parseRedisURL(settings.RedisURL)
	if err != nil {
		return nil, err
	}
	database, err := store.Open(ctx, settings.MySQLDSN, statementTimeout, dependencies.Logger)
	if err != nil {
		return nil, err
	}
	app := &App{config: settings, logger: dependencies.Logger, store: database, redis: redis.NewClient(redisOptions)}
	if err := app.buildServices(ctx, dependencies); err != nil {
		return nil, errors.Join(err, app.Close())
	}
	return app, nil
}

// Close releases the connections. Call it after Serve returns.
func (a *App) Close() error {
	return errors.Join(a.store.Close(), a.redis.Close())
}

// PingRedis checks that Redis answers.
func (a *App) PingRedis(ctx context.Context) error {
	if err := a.redis.Ping(ctx).Err(); err != nil {
		return fmt.Errorf("cannot connect to Redis at %s (set by REDIS_URL): %w", a.redis.Options().Addr, err)
	}
	return nil
}

func parseRedisURL(redisURL string) (*redis.Options, error) {
	options, err := redis.ParseURL(redisURL)
	if err != nil {
		// The parser's error can quote the password.
		return nil, errors.New("REDIS_URL must have the form redis://[user:password@]host:port[/database]")
	}
	options.ContextTimeoutEnabled = true
	return options, nil
}

func (a *App) buildServices(ctx context.Context, dependencies Dependencies) error {
	if err := a.store.CheckSchema(ctx); err != nil {
		return err
	}
	settings, logger := a.config, a.logger
	// The columns hold UTC milliseconds; rounding there would move a deadline.
	now := func() time.Time { return dependencies.Now().UTC().Truncate(time.Millisecond) }
	httpClient := &http.Client{Timeout: providerTimeout}

	sender, err := mail.NewSender(settings.SMTP)
	if err != nil {
		return err
	}
	appleClient, err := apple.NewClient(dependencies.AppleURL, settings.Apple, settings.TokenEncryptionKey, httpClient, now)
	if err != nil {
		return err
	}
	taxTables, err := taxtable.NewCache(ctx, a.store, logger, now)
	if err != nil {
		return err
	}
	providerSettings := auth.ProviderSettings{
		AppleKeysURL:    dependencies.AppleURL + "/auth/keys",
		AppleBundleID:   settings.Apple.BundleID,
		GoogleKeysURL:   dependencies.GoogleKeysURL,
		GoogleClientIDs: settings.GoogleClientIDs,
		HTTPClient:      httpClient,
	}
	server := &api.Server{
		Config:         settings,
		Logger:         logger,
		Now:            now,
		Sessions:       auth.NewSessions(settings.SessionSecret, now),
		EmailSignIn:    auth.NewEmailSignIn(a.store, sender, dependencies.BcryptCost, now),
		ProviderSignIn: auth.NewProviderSignIn(a.store, appleClient, providerSettings, logger, now),
		Accounts:       account.NewService(a.store, appleClient, dependencies.PurchaseVerifier, logger, now),
		Referrals:      referral.NewService(a.store, settings.TokenEncryptionKey[:], now),
		TaxTables:      taxTables,
		SignInLimiter:  ratelimit.NewLimiter(a.redis, settings.RedisNamespace+":sign-in", settings.SignInRequestsPerHour, logger),
		AccountLimiter: ratelimit.NewLimiter(a.redis, settings.RedisNamespace+":account", settings.AccountRequestsPerHour, logger),
		PingMySQL:      a.store.Ping,
		PingRedis:      a.PingRedis,
	}
	a.Jobs = []jobs.Job{
		{Name: "email_codes:clear", Run: server.EmailSignIn.ClearExpiredCodes},
		{Name: "token_revocations:retry", Run: server.Accounts.RetryRevocations},
	}
	a.Handler, err = api.NewHandler(server)
	return err
}
