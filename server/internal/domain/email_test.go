package domain

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestNormalizeEmailReturnsTheCanonicalForm(t *testing.T) {
	for input, expected := range map[string]string{
		"\tAna@Example.COM\n":      "ana@example.com",
		"JOÃO@example.com":         "joão@example.com",
		"joa\u0303o@example.com":   "joão@example.com",
		"ana.s+tag@example.com.br": "ana.s+tag@example.com.br",
		"d'avila@example.com":      "d'avila@example.com",
		"ana@saúde.example":        "ana@xn--sade-rra.example",
	} {
		email, err := NormalizeEmail(input)
		require.NoError(t, err, input)
		assert.Equal(t, expected, email)
	}
}

func TestNormalizeEmailRefusesMalformedAddresses(t *testing.T) {
	for _, input := range []string{
		"", "ana", "ana@", "@example.com", "ana@localhost", "ana@example..com", "ana@example.com.", "a@b@example.com",
		"a na@example.com", "ana..s@example.com", "Ana <ana@example.com>", `"ana"@example.com`, "ana@[192.0.2.1]",
		"ana@example.com, b@example.com", "ana\r\n@example.com", "ana\u200b@example.com", "\xff@example.com",
		strings.Repeat("a", 65) + "@example.com", "a@" + strings.Repeat("b.", 126) + "com",
	} {
		_, err := NormalizeEmail(input)
		assert.ErrorIs(t, err, ErrInvalidEmail, "%q", input)
	}
}

func TestIsSameMailbox(t *testing.T) {
	for _, scenario := range []struct {
		first, second string
		expected      bool
	}{
		{"ana@example.com", "ana+x@example.com", true},
		{"ana.s@gmail.com", "anas+x@googlemail.com", true},
		{"ana.s@example.com", "anas@example.com", false},
		{"ana@example.com", "ana@example.org", false},
	} {
		assert.Equal(t, scenario.expected, IsSameMailbox(scenario.first, scenario.second), scenario)
	}
}

func FuzzNormalizeEmailIsIdempotent(f *testing.F) {
	f.Add("João.S+tag@Saúde.example")
	f.Fuzz(func(t *testing.T, input string) {
		email, err := NormalizeEmail(input)
		if err != nil {
			require.ErrorIs(t, err, ErrInvalidEmail)
			return
		}
		again, err := NormalizeEmail(email)
		require.NoError(t, err)
		require.Equal(t, email, again)
	})
}
