package auth

import (
	"context"
	"runtime"
	"time"

	"golang.org/x/crypto/bcrypt"
	"golang.org/x/sync/semaphore"

	"rendeu/server/internal/domain"
)

const (
	// The extra slots keep every processor busy while other sign-ins wait for MySQL.
	slotsPerProcessor  = 4
	slotTimeout        = 3 * time.Second
	overloadRetryDelay = 2 * time.Second
)

// hasher runs one bcrypt computation per processor, so that sign-ins cannot starve other requests.
type hasher struct {
	cost    int
	slots   *semaphore.Weighted
	workers *semaphore.Weighted
}

func newHasher(cost int) *hasher {
	processorCount := int64(runtime.GOMAXPROCS(0))
	return &hasher{
		cost:    cost,
		slots:   semaphore.NewWeighted(processorCount * slotsPerProcessor),
		workers: semaphore.NewWeighted(processorCount),
	}
}

// acquireSlot refuses a caller that has waited for slotTimeout. Callers acquire a slot before they
// record a send or an attempt, so that an overload uses up neither.
func (h *hasher) acquireSlot(ctx context.Context) error {
	ctx, cancel := context.WithTimeout(ctx, slotTimeout)
	defer cancel()
	if h.slots.Acquire(ctx, 1) != nil {
		return &domain.RetryError{Cause: domain.ErrRateLimited, RetryAfter: overloadRetryDelay}
	}
	return nil
}

func (h *hasher) releaseSlot() { h.slots.Release(1) }

func (h *hasher) hashCode(ctx context.Context, code string) ([]byte, error) {
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer h.workers.Release(1)
	return bcrypt.GenerateFromPassword([]byte(code), h.cost)
}

// compareCode returns domain.ErrInvalidCode unless code matches codeHash.
func (h *hasher) compareCode(ctx context.Context, codeHash []byte, code string) error {
	if err := h.workers.Acquire(ctx, 1); err != nil {
		return err
	}
	defer h.workers.Release(1)
	if bcrypt.CompareHashAndPassword(codeHash, []byte(code)) != nil {
		return domain.ErrInvalidCode
	}
	return nil
}
