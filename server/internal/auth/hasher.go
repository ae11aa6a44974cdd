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
	// At about 60 ms a hash, a full queue drains in about 2 s.
	queueLengthPerProcessor = 32
	overloadRetryDelay      = 2 * time.Second
)

// hasher runs one bcrypt computation per processor, so that sign-ins cannot starve other requests.
type hasher struct {
	cost    int
	queue   *semaphore.Weighted
	workers *semaphore.Weighted
}

func newHasher(cost int) *hasher {
	processorCount := int64(runtime.GOMAXPROCS(0))
	return &hasher{
		cost:    cost,
		queue:   semaphore.NewWeighted(processorCount * queueLengthPerProcessor),
		workers: semaphore.NewWeighted(processorCount),
	}
}

// enterQueue refuses at once when the queue is full. Callers enter before they record a send or an
// attempt, so that an overload uses up neither.
func (h *hasher) enterQueue() error {
	if !h.queue.TryAcquire(1) {
		return &domain.RetryError{Cause: domain.ErrRateLimited, RetryAfter: overloadRetryDelay}
	}
	return nil
}

func (h *hasher) leaveQueue() { h.queue.Release(1) }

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
