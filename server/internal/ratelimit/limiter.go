// Package ratelimit limits requests per client address, across replicas, through Redis.
package ratelimit

import (
	"context"
	"log/slog"
	"net/netip"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"rendeu/server/internal/domain"
)

const (
	redisTimeout = 500 * time.Millisecond
	// An IPv6 subscriber controls a whole /64.
	ipv6PrefixLength = 64
)

// Limiter is a token bucket per address that holds one hour of requests.
type Limiter struct {
	limiter   *redis_rate.Limiter
	keyPrefix string
	limit     redis_rate.Limit
	logger    *slog.Logger
}

// NewLimiter returns a limiter whose Redis keys contain keyPrefix.
func NewLimiter(client *redis.Client, keyPrefix string, requestsPerHour int, logger *slog.Logger) *Limiter {
	return &Limiter{
		limiter:   redis_rate.NewLimiter(client),
		keyPrefix: keyPrefix,
		limit:     redis_rate.PerHour(requestsPerHour),
		logger:    logger,
	}
}

// CountRequest returns a domain.RetryError if address is over the limit. Without Redis it allows
// the request, since the limits that protect accounts are in MySQL.
func (l *Limiter) CountRequest(ctx context.Context, address netip.Addr) error {
	if address.Is6() {
		address = netip.PrefixFrom(address, ipv6PrefixLength).Masked().Addr()
	}
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	result, err := l.limiter.Allow(ctx, l.keyPrefix+":"+address.String(), l.limit)
	if err != nil {
		l.logger.WarnContext(ctx, "the per-IP limit was not applied", "error", err)
		return nil
	}
	if result.Allowed == 0 {
		return &domain.RetryError{Cause: domain.ErrRateLimited, RetryAfter: result.RetryAfter}
	}
	return nil
}
