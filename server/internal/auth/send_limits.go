package auth

import (
	"time"

	"rendeu/server/internal/domain"
	"rendeu/server/internal/store"
)

// ResendDelay is the shortest time between two codes for one address.
const ResendDelay = time.Minute

const (
	maxSendsPerHour = 5
	maxSendsPerDay  = 10
	day             = 24 * time.Hour
)

// sendLimits are sliding windows per address.
var sendLimits = []struct {
	maxSends int
	window   time.Duration
	cause    error
}{
	{1, ResendDelay, domain.ErrResendTooSoon},
	{maxSendsPerHour, time.Hour, domain.ErrRateLimited},
	{maxSendsPerDay, day, domain.ErrRateLimited},
}

// checkSendLimits returns the exceeded limit that lasts longest, or nil. sends is newest first.
func checkSendLimits(sends []store.EmailCode, now time.Time) error {
	var exceeded error
	var longestDelay time.Duration
	for _, limit := range sendLimits {
		if len(sends) < limit.maxSends {
			continue
		}
		if delay := sends[limit.maxSends-1].CreatedAt.Add(limit.window).Sub(now); delay > longestDelay {
			longestDelay = delay
			exceeded = &domain.RetryError{Cause: limit.cause, RetryAfter: delay}
		}
	}
	return exceeded
}
