package config_test

import (
	"maps"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
	"rendeu/server/internal/config"
)

// loadWithChanges loads a valid environment after applying changes to it.
func loadWithChanges(t *testing.T, changes map[string]string) error {
	t.Helper()
	environment, err := devenv.Start(t.Context(), devenv.Database{Name: "rendeu", DSN: "/rendeu"}, time.Now, nil)
	require.NoError(t, err)
	defer environment.Close()
	maps.Copy(environment.Variables, changes)
	_, err = config.Load(environment.Variables)
	return err
}

func TestEmptyEnvironmentNamesEveryRequiredVariable(t *testing.T) {
	_, err := config.Load(map[string]string{})

	for _, name := range []string{
		"MYSQL_DSN", "REDIS_URL", "PUBLIC_URL", "SESSION_SECRET", "TOKEN_ENCRYPTION_KEY", "SMTP_HOST", "MAIL_FROM",
		"APPLE_TEAM_ID", "APPLE_KEY_ID", "APPLE_PRIVATE_KEY", "GOOGLE_CLIENT_IDS", "ANDROID_CERT_FINGERPRINTS",
	} {
		assert.ErrorContains(t, err, name)
	}
}

func TestInvalidValueNamesItsVariable(t *testing.T) {
	require.NoError(t, loadWithChanges(t, nil))
	for name, value := range map[string]string{
		"SESSION_SECRET":            "short",
		"TOKEN_ENCRYPTION_KEY":      "abcd",
		"APPLE_PRIVATE_KEY":         "not a key",
		"PUBLIC_URL":                "rendeu.example",
		"MAIL_FROM":                 "Rendeu",
		"SMTP_TLS":                  "optional",
		"JOB_INTERVAL":              "0s",
		"SIGN_IN_REQUESTS_PER_HOUR": "0",
	} {
		assert.ErrorContains(t, loadWithChanges(t, map[string]string{name: value}), name)
	}
}

func TestUnencryptedSMTPRequiresLoopback(t *testing.T) {
	err := loadWithChanges(t, map[string]string{"SMTP_HOST": "smtp.example", "SMTP_TLS": "none"})

	assert.EqualError(t, err, `SMTP_TLS=none requires a loopback SMTP_HOST, not "smtp.example"`)
}
