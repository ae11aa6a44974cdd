// Package config reads the server's settings from environment variables.
package config

import (
	"crypto/ecdsa"
	"crypto/elliptic"
	"encoding/hex"
	"errors"
	"fmt"
	"log/slog"
	"net/mail"
	"net/netip"
	"net/url"
	"strings"
	"time"

	"github.com/caarlos0/env/v11"
	"github.com/golang-jwt/jwt/v5"
)

const (
	minSessionSecretLength = 32
	encryptionKeyLength    = 32
)

// Database holds the only setting that the migrate and import-tax-table commands need.
type Database struct {
	MySQLDSN string `env:"MYSQL_DSN,notEmpty"`
}

// Config holds the settings of the serve command. No secret has a default.
type Config struct {
	Database
	HTTPAddress    string         `env:"HTTP_ADDRESS" envDefault:":8080"`
	PublicURL      string         `env:"PUBLIC_URL,notEmpty"`
	TrustedProxies []netip.Prefix `env:"TRUSTED_PROXIES"`
	LogLevel       slog.Level     `env:"LOG_LEVEL" envDefault:"info"`

	RedisURL       string        `env:"REDIS_URL,notEmpty"`
	RedisNamespace string        `env:"REDIS_NAMESPACE" envDefault:"rendeu"`
	JobInterval    time.Duration `env:"JOB_INTERVAL" envDefault:"5m"`

	SignInRequestsPerHour  int `env:"SIGN_IN_REQUESTS_PER_HOUR" envDefault:"600"`
	AccountRequestsPerHour int `env:"ACCOUNT_REQUESTS_PER_HOUR" envDefault:"12000"`

	SessionSecret      string        `env:"SESSION_SECRET,notEmpty"`
	TokenEncryptionKey EncryptionKey `env:"TOKEN_ENCRYPTION_KEY,notEmpty"`
	GoogleClientIDs    []string      `env:"GOOGLE_CLIENT_IDS,notEmpty"`

	SMTP    SMTP
	Apple   Apple
	Android Android
}

// TLSMode says how the SMTP connection is encrypted.
type TLSMode string

// The values of SMTP_TLS.
const (
	TLSStartTLS TLSMode = "starttls"
	TLSImplicit TLSMode = "implicit"
	TLSNone     TLSMode = "none"
)

// SMTP holds the settings of the outgoing mail server.
type SMTP struct {
	Host     string  `env:"SMTP_HOST,notEmpty"`
	Port     uint16  `env:"SMTP_PORT" envDefault:"587"`
	TLS      TLSMode `env:"SMTP_TLS" envDefault:"starttls"`
	Username string  `env:"SMTP_USERNAME"`
	Password string  `env:"SMTP_PASSWORD"`
	From     string  `env:"MAIL_FROM,notEmpty"`
}

// Apple identifies the iOS app and its Sign in with Apple key.
type Apple struct {
	BundleID   string     `env:"APPLE_BUNDLE_ID" envDefault:"br.com.rendeu.app"`
	TeamID     string     `env:"APPLE_TEAM_ID,notEmpty"`
	KeyID      string     `env:"APPLE_KEY_ID,notEmpty"`
	PrivateKey PrivateKey `env:"APPLE_PRIVATE_KEY,notEmpty"`
	StoreURL   string     `env:"APP_STORE_URL"`
}

// Android identifies the Android app.
type Android struct {
	Package      string   `env:"ANDROID_PACKAGE" envDefault:"br.com.rendeu.app"`
	Fingerprints []string `env:"ANDROID_CERT_FINGERPRINTS,notEmpty"`
	StoreURL     string   `env:"PLAY_STORE_URL"`
}

// EncryptionKey is an AES-256 key, written in hexadecimal.
type EncryptionKey [encryptionKeyLength]byte

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *EncryptionKey) UnmarshalText(text []byte) error {
	decoded, err := hex.DecodeString(string(text))
	if err != nil || len(decoded) != encryptionKeyLength {
		return errors.New("TOKEN_ENCRYPTION_KEY must be 64 hexadecimal digits")
	}
	*k = EncryptionKey(decoded)
	return nil
}

// PrivateKey is a P-256 key, written in PEM.
type PrivateKey struct {
	ECDSA *ecdsa.PrivateKey
}

// UnmarshalText implements encoding.TextUnmarshaler.
func (k *PrivateKey) UnmarshalText(text []byte) error {
	key, err := jwt.ParseECPrivateKeyFromPEM(text)
	if err != nil || key.Curve != elliptic.P256() {
		return errors.New("APPLE_PRIVATE_KEY must be the PEM text of a P-256 key (the .p8 file)")
	}
	k.ECDSA = key
	return nil
}

// LoadDatabase reads the database setting from environment.
func LoadDatabase(environment map[string]string) (Database, error) {
	return env.ParseAsWithOptions[Database](env.Options{Environment: environment})
}

// Load reads and validates every setting from environment.
func Load(environment map[string]string) (Config, error) {
	config, err := env.ParseAsWithOptions[Config](env.Options{Environment: environment})
	if err != nil {
		return Config{}, err
	}
	config.PublicURL = strings.TrimSuffix(config.PublicURL, "/")
	return config, errors.Join(config.validate(), config.SMTP.validate())
}

func (c Config) validate() error {
	var problems []error
	if len(c.SessionSecret) < minSessionSecretLength {
		problems = append(problems, fmt.Errorf("SESSION_SECRET must have at least %d bytes", minSessionSecretLength))
	}
	if !isOrigin(c.PublicURL) {
		problems = append(problems, fmt.Errorf("PUBLIC_URL %q must be an http or https URL with no path", c.PublicURL))
	}
	if c.JobInterval < time.Second {
		problems = append(problems, fmt.Errorf("JOB_INTERVAL %s must be at least 1s", c.JobInterval))
	}
	if c.SignInRequestsPerHour < 1 || c.AccountRequestsPerHour < 1 {
		problems = append(problems, errors.New("SIGN_IN_REQUESTS_PER_HOUR and ACCOUNT_REQUESTS_PER_HOUR must be at least 1"))
	}
	return errors.Join(problems...)
}

func (s SMTP) validate() error {
	if _, err := mail.ParseAddress(s.From); err != nil {
		return fmt.Errorf("MAIL_FROM %q is not an address: %w", s.From, err)
	}
	switch s.TLS {
	case TLSStartTLS, TLSImplicit:
		return nil
	case TLSNone:
		if !isLoopback(s.Host) {
			return fmt.Errorf("SMTP_TLS=none requires a loopback SMTP_HOST, not %q", s.Host)
		}
		return nil
	}
	return fmt.Errorf("SMTP_TLS %q must be starttls, implicit or none", s.TLS)
}

func isOrigin(text string) bool {
	parsed, err := url.Parse(text)
	return err == nil && (text == "https://"+parsed.Host || text == "http://"+parsed.Host) && parsed.Host != ""
}

func isLoopback(host string) bool {
	address, err := netip.ParseAddr(host)
	return host == "localhost" || err == nil && address.IsLoopback()
}
