package taxtable

import (
	"io/fs"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/taxtables"
)

func readShippedTable(tb testing.TB, name string) []byte {
	tb.Helper()
	document, err := taxtables.Files.ReadFile(name)
	require.NoError(tb, err)
	return document
}

func TestShippedTablesAreValidAndNamedAfterTheirDate(t *testing.T) {
	names, err := fs.Glob(taxtables.Files, "*.json")
	require.NoError(t, err)
	require.NotEmpty(t, names)
	for _, name := range names {
		table, err := Parse(readShippedTable(t, name))
		require.NoError(t, err, name)
		assert.Equal(t, name, table.ValidFrom.Format(time.DateOnly)+".json")
	}
}

func TestParseNamesTheInvalidField(t *testing.T) {
	document := string(readShippedTable(t, "2026-01-01.json"))
	for _, scenario := range []struct{ original, replacement, expected string }{
		{`{`, `[`, `the document is not a JSON object`},
		{`"version": "2026-01-01",`, ``, `version: property "version" is missing`},
		{`"simplifiedDiscount"`, `"simplifiedDiscont"`, `property "simplifiedDiscont" is unsupported`},
		{`"validFrom": "2026-01-01"`, `"validFrom": "0026-01-01"`, `validFrom: 0026-01-01 must be in 2000 or later`},
		{`"validFrom": "2026-01-01"`, `"validFrom": "2026-02-30"`, `validFrom: string doesn't match the format "date"`},
		{`"socialCeiling": 8475.55`, `"socialCeiling": "8475,55"`, `socialCeiling: value must be a number`},
		{`"socialCeiling": 8475.55`, `"socialCeiling": 0`, `socialCeiling: must be above 0`},
		{`"socialCeiling": 8475.55`, `"socialCeiling": 9000`, `socialBrackets.3.upTo: 8475.55 must be null or reach socialCeiling 9000`},
		{`"ratePct": 9 `, `"ratePct": 109 `, `socialBrackets.1.ratePct: number must be at most 100`},
		{`"ratePct": 22 `, `"ratePct": -1 `, `federalBrackets.7.ratePct: number must be at least 0`},
		{`2902.84`, `1621`, `socialBrackets.1.upTo: 1621 must be above the previous limit 1621`},
		{`2826.65`, `null`, `incomeBrackets.1.upTo: can be null only in the last bracket`},
		{`"upTo": null`, `"upTo": 9000`, `incomeBrackets.4.upTo: must be null in the last bracket`},
		{`189.59`, `189.591`, `dependentDeduction: 189.591 has more than 2 decimals`},
		{`0.133145`, `0.1331451`, `reduction.partialFactor: 0.1331451 has more than 6 decimals`},
		{`88200`, `8820`, `annual.reduction.partialUpTo: 8820 must be at least fullUpTo 60000`},
		{`33919.8`, `3391.98`, `annual.brackets.1.upTo: 3391.98 must be above the previous limit 29145.6`},
	} {
		_, err := Parse([]byte(strings.Replace(document, scenario.original, scenario.replacement, 1)))
		if assert.Error(t, err, scenario.expected) {
			assert.True(t, strings.HasPrefix(err.Error(), scenario.expected), "got %q, expected %q", err, scenario.expected)
		}
	}
}

func FuzzAcceptedTableIsServedInAValidForm(f *testing.F) {
	f.Add(readShippedTable(f, "2024-02-01.json"))
	f.Add(readShippedTable(f, "2026-01-01.json"))
	f.Fuzz(func(t *testing.T, document []byte) {
		if table, err := Parse(document); err == nil {
			reparsed, err := Parse([]byte(table.Document))
			require.NoError(t, err)
			require.Equal(t, table, reparsed)
		}
	})
}

func TestParseIgnoresAByteOrderMark(t *testing.T) {
	table, err := Parse(append([]byte("\ufeff"), readShippedTable(t, "2026-01-01.json")...))

	require.NoError(t, err)
	assert.Equal(t, "2026-01-01", table.ValidFrom.Format(time.DateOnly))
}
