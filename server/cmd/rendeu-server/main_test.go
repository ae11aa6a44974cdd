package main

import (
	"context"
	"io"
	"os"
	"os/exec"
	"path/filepath"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
)

func createEnvironment(t *testing.T) map[string]string {
	t.Helper()
	database, err := devenv.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	t.Cleanup(func() { assert.NoError(t, database.Drop(context.WithoutCancel(t.Context()))) })
	return map[string]string{"MYSQL_DSN": database.DSN}
}

func TestUnknownCommandPrintsTheUsage(t *testing.T) {
	for _, args := range [][]string{nil, {"start"}, {"import-tax-table"}, {"serve", "extra"}} {
		assert.ErrorIs(t, runCommand(t.Context(), args, map[string]string{}, io.Discard), errUsage, args)
	}
}

func TestServeRefusesToStartWithoutSecrets(t *testing.T) {
	assert.ErrorContains(t, runCommand(t.Context(), []string{"serve"}, map[string]string{}, io.Discard), "SESSION_SECRET")
}

func TestImportTaxTableRequiresMigrate(t *testing.T) {
	environment := createEnvironment(t)
	args := []string{"import-tax-table", "../../taxtables/2026-01-01.json"}

	require.ErrorContains(t, runCommand(t.Context(), args, environment, io.Discard), "run rendeu-server migrate")
	require.NoError(t, runCommand(t.Context(), []string{"migrate"}, environment, io.Discard))
	assert.NoError(t, runCommand(t.Context(), args, environment, io.Discard))
}

func TestImportTaxTableNamesTheFileAndTheField(t *testing.T) {
	path := filepath.Join(t.TempDir(), "table.json")
	require.NoError(t, os.WriteFile(path, []byte(`{"version": 2027}`), 0o600))

	err := runCommand(t.Context(), []string{"import-tax-table", path}, createEnvironment(t), io.Discard)

	assert.EqualError(t, err, path+" was not published: version: value must be a string")
}

func TestReleaseBinaryImportsNothingFromDev(t *testing.T) {
	packages, err := exec.CommandContext(t.Context(), "go", "list", "-deps", ".").Output()
	require.NoError(t, err)

	assert.Contains(t, string(packages), "rendeu/server/internal/api")
	assert.NotContains(t, string(packages), "rendeu/server/dev")
}
