package auth

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestGeneratedCodesHaveSixDigitsAndAnyLeadingDigit(t *testing.T) {
	leadingDigits := map[byte]bool{}
	for range 1000 {
		code, err := generateCode()
		require.NoError(t, err)
		require.Regexp(t, `^\d{6}$`, code)
		leadingDigits[code[0]] = true
	}

	assert.Len(t, leadingDigits, 10)
}
