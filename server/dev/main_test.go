package main

import (
	"net"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"rendeu/server/dev/devenv"
)

// startClosingListener returns the address of a listener that closes every connection.
func startClosingListener(t *testing.T) string {
	t.Helper()
	listener, err := new(net.ListenConfig).Listen(t.Context(), "tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	go func() {
		for connection, err := listener.Accept(); err == nil; connection, err = listener.Accept() {
			_ = connection.Close()
		}
	}()
	return listener.Addr().String()
}

func TestUnreachableMySQLIsNamedWithItsVariable(t *testing.T) {
	address := startClosingListener(t)
	t.Setenv("MYSQL_DSN", "root@tcp("+address+")/rendeu_dev")

	assert.ErrorContains(t, runDevServer(t.Context()), "cannot connect to MySQL at "+address+" (set by MYSQL_DSN)")
}

func TestUnreachableRedisIsNamedWithItsVariable(t *testing.T) {
	database, err := devenv.CreateTemporaryDatabase(t.Context())
	require.NoError(t, err)
	defer func() { assert.NoError(t, database.Drop(t.Context())) }()

	// The subtest restores REDIS_URL before Drop uses it.
	t.Run("dev entry", func(t *testing.T) {
		address := startClosingListener(t)
		t.Setenv("MYSQL_DSN", database.DSN)
		t.Setenv("REDIS_URL", "redis://"+address)

		assert.ErrorContains(t, runDevServer(t.Context()), "cannot connect to Redis at "+address+" (set by REDIS_URL)")
	})
}
