package auth

import (
	"runtime"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rendeu/server/internal/domain"
)

func TestFullQueueRefusesUntilACallerLeaves(t *testing.T) {
	hasher := newHasher(bcrypt.MinCost)
	for range 32 * runtime.GOMAXPROCS(0) {
		require.NoError(t, hasher.enterQueue())
	}

	require.ErrorIs(t, hasher.enterQueue(), domain.ErrRateLimited)
	hasher.leaveQueue()
	assert.NoError(t, hasher.enterQueue())
}
