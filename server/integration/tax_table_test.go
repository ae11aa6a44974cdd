package integration

import (
	"fmt"
	"os"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/internal/app"
	"rendeu/server/internal/oapi"
)

func (r *replica) importTaxTable(version, validFrom string) error {
	document := fmt.Sprintf(`{
		"version": %q, "validFrom": %q, "socialBrackets": [{"upTo": 1000, "ratePct": 10}], "socialCeiling": 1000,
		"incomeBrackets": [{"upTo": null, "ratePct": 10, "deduction": 0}], "dependentDeduction": 100
	}`, version, validFrom)
	return app.ImportTaxTable(r.t.Context(), r.database.DSN, []byte(document), r.logger)
}

func (r *replica) requestLatestTaxTable(ifNoneMatch string) response {
	return r.sendRequest(request{route: "GET /tax-tables/latest", header: map[string]string{"If-None-Match": ifNoneMatch}})
}

// listTaxTableVersions reads the tables after the cache has expired.
func (r *replica) listTaxTableVersions() []string {
	r.advanceClock(30 * time.Second)
	var versions []string
	for _, table := range decodeSuccess[[]oapi.TaxTable](r.system, r.sendRequest(request{route: "GET /tax-tables"})) {
		versions = append(versions, table.Version)
	}
	return versions
}

func TestLatestTaxTableEqualsTheShippedFile(t *testing.T) {
	server := startServer(t)
	shipped, err := os.ReadFile("../taxtables/2026-01-01.json")
	require.NoError(t, err)

	assert.JSONEq(t, string(shipped), string(server.requestLatestTaxTable("").body))
}

func TestTaxTablesAreListedOldestFirst(t *testing.T) {
	server := startServer(t)
	require.NoError(t, server.importTaxTable("old", "2023-05-01"))

	assert.Equal(t, []string{"old", "2024-02-01", "2025-01-01", "2025-05-01", "2026-01-01"}, server.listTaxTableVersions())
}

func TestCurrentETagGivesNotModified(t *testing.T) {
	server := startServer(t)
	etag := server.requestLatestTaxTable("").header.Get("ETag")

	for _, ifNoneMatch := range []string{etag, "W/" + etag, `"other", ` + etag, "*"} {
		assert.Equal(t, "304", server.requestLatestTaxTable(ifNoneMatch).getOutcome(), ifNoneMatch)
	}
}

func TestImportedTableIsServedWithoutARestart(t *testing.T) {
	server := startServer(t)
	previousETag := server.requestLatestTaxTable("").header.Get("ETag")

	require.NoError(t, server.importTaxTable("new", "2030-01-01"))
	server.advanceClock(30 * time.Second)

	assert.Equal(t, "new", decodeSuccess[oapi.TaxTable](server.system, server.requestLatestTaxTable(previousETag)).Version)
}

func TestMigrateKeepsAnImportedCorrection(t *testing.T) {
	server := startServer(t)
	require.NoError(t, server.importTaxTable("corrected", "2026-01-01"))

	require.NoError(t, app.Migrate(t.Context(), server.database.DSN, server.logger))

	assert.Equal(t, []string{"2024-02-01", "2025-01-01", "2025-05-01", "corrected"}, server.listTaxTableVersions())
}

func TestImportRefusesTheVersionOfADifferentTable(t *testing.T) {
	server := startServer(t)

	assert.EqualError(t, server.importTaxTable("2026-01-01", "2030-01-01"),
		`version: "2026-01-01" already names a different table, valid from 2026-01-01`)
}

func TestRepeatingAnImportSucceeds(t *testing.T) {
	server := startServer(t)
	require.NoError(t, server.importTaxTable("new", "2030-01-01"))

	assert.NoError(t, server.importTaxTable("new", "2030-01-01"))
}
