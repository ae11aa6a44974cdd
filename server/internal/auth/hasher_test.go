package auth

import (
	"runtime"
	"testing"
	"testing/synctest"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"rendeu/server/internal/domain"
)

func newSaturatedHasher(t *testing.T) *hasher {
	t.Helper()
	hasher := newHasher(bcrypt.MinCost)
	for range slotsPerProcessor * runtime.GOMAXPROCS(0) {
		require.NoError(t, hasher.acquireSlot(t.Context()))
	}
	return hasher
}

func TestOverloadIsRefusedAfterThreeSeconds(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher, startedAt := newSaturatedHasher(t), time.Now()

		require.ErrorIs(t, hasher.acquireSlot(t.Context()), domain.ErrRateLimited)
		assert.Equal(t, 3*time.Second, time.Since(startedAt))
	})
}

func TestWaitingCallerGetsAReleasedSlot(t *testing.T) {
	synctest.Test(t, func(t *testing.T) {
		hasher := newSaturatedHasher(t)
		time.AfterFunc(2*time.Second, hasher.releaseSlot)

		assert.NoError(t, hasher.acquireSlot(t.Context()))
	})
}
