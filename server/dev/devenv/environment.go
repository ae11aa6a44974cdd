// Package devenv prepares a local environment for the dev entry, the tests and the benchmark.
package devenv

import (
	"cmp"
	"context"
	"log/slog"
	"net"
	"os"
	"strings"

	"golang.org/x/crypto/bcrypt"

	"rendeu/server/dev/fake"
	"rendeu/server/internal/app"
	"rendeu/server/internal/domain"
)

// unlimitedRequests is a per-IP limit that no local run reaches.
const unlimitedRequests = "1000000000"

// GetMySQLDSN returns MYSQL_DSN, or the default local server.
func GetMySQLDSN() string {
	return cmp.Or(os.Getenv("MYSQL_DSN"), "root@tcp(127.0.0.1:3306)/"+defaultDatabaseName)
}

// GetRedisURL returns REDIS_URL, or the default local server.
func GetRedisURL() string {
	return cmp.Or(os.Getenv("REDIS_URL"), "redis://127.0.0.1:6379")
}

// Environment is a set of running stand-ins and the settings that point the server at them.
type Environment struct {
	Inbox  *fake.Inbox
	Issuer *fake.Issuer
	// Variables is a complete input for config.Load.
	Variables map[string]string

	now domain.Clock
}

// Start starts the stand-ins for a server on database. onMessage is passed to fake.StartInbox.
func Start(ctx context.Context, database Database, now domain.Clock, onMessage func(fake.Message) error) (*Environment, error) {
	issuer, err := fake.StartIssuer(now)
	if err != nil {
		return nil, err
	}
	inbox, err := fake.StartInbox(ctx, onMessage)
	if err != nil {
		issuer.Close()
		return nil, err
	}
	smtpHost, smtpPort, _ := net.SplitHostPort(inbox.Address())
	// The secrets are fixed so that sessions survive a restart of the dev entry.
	variables := map[string]string{
		"HTTP_ADDRESS":              "127.0.0.1:0",
		"PUBLIC_URL":                "https://rendeu.example",
		"MYSQL_DSN":                 database.DSN,
		"REDIS_URL":                 GetRedisURL(),
		"REDIS_NAMESPACE":           database.Name,
		"SIGN_IN_REQUESTS_PER_HOUR": unlimitedRequests,
		"ACCOUNT_REQUESTS_PER_HOUR": unlimitedRequests,
		"SESSION_SECRET":            "development-only-session-secret-value",
		"TOKEN_ENCRYPTION_KEY":      strings.Repeat("de", 32),
		"SMTP_HOST":                 smtpHost,
		"SMTP_PORT":                 smtpPort,
		"SMTP_TLS":                  "none",
		"MAIL_FROM":                 "Rendeu <no-reply@rendeu.example>",
		"APPLE_BUNDLE_ID":           fake.AppleBundleID,
		"APPLE_TEAM_ID":             fake.AppleTeamID,
		"APPLE_KEY_ID":              fake.AppleKeyID,
		"APPLE_PRIVATE_KEY":         issuer.ClientKeyPEM,
		"GOOGLE_CLIENT_IDS":         fake.GoogleClientID,
		"ANDROID_CERT_FINGERPRINTS": strings.Repeat("DE:", 31) + "DE",
	}
	return &Environment{Inbox: inbox, Issuer: issuer, Variables: variables, now: now}, nil
}

// BuildDependencies returns the stand-ins as the dependencies of app.New.
func (e *Environment) BuildDependencies(logger *slog.Logger) app.Dependencies {
	return app.Dependencies{
		Logger:           logger,
		Now:              e.now,
		BcryptCost:       bcrypt.MinCost,
		AppleURL:         e.Issuer.URL(),
		GoogleKeysURL:    e.Issuer.URL() + "/auth/keys",
		PurchaseVerifier: fake.PurchaseVerifier{},
	}
}

// Close stops the stand-ins.
func (e *Environment) Close() {
	e.Inbox.Close()
	e.Issuer.Close()
}
