package domain

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
)

func TestExtendProUntilStartsAtTheLatestDate(t *testing.T) {
	getMonthStart := func(month time.Month) *time.Time { return new(time.Date(2027, month, 1, 0, 0, 0, 0, time.UTC)) }
	for name, scenario := range map[string]struct {
		proUntil, planExpiresAt *time.Time
		expected                string
	}{
		"now":                   {nil, nil, "2027-03-31"},
		"now, after both ended": {getMonthStart(time.January), getMonthStart(time.February), "2027-03-31"},
		"proUntil":              {getMonthStart(time.June), getMonthStart(time.April), "2027-07-01"},
		"the subscription":      {getMonthStart(time.April), getMonthStart(time.September), "2027-10-01"},
	} {
		account := Account{ProUntil: scenario.proUntil, Entitlement: Entitlement{ExpiresAt: scenario.planExpiresAt}}
		assert.Equal(t, scenario.expected, ExtendProUntil(account, *getMonthStart(time.March)).Format(time.DateOnly), name)
	}
}

func TestParseInviteCodeIgnoresTypographicSeparators(t *testing.T) {
	code, isValid := ParseInviteCode("abcd\u00a0–\u00a02345")

	assert.True(t, isValid)
	assert.Equal(t, "ABCD2345", code)
}
