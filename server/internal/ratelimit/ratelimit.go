// Package ratelimit counts requests in Redis, so that a limit holds across
// instances.
package ratelimit

import (
	"context"
	"fmt"
	"time"

	"github.com/go-redis/redis_rate/v10"
	"github.com/redis/go-redis/v9"

	"wetside/server/api"
	"wetside/server/internal/apierror"
	"wetside/server/internal/config"
)

const redisTimeout = 250 * time.Millisecond

// Limiter enforces one limit per key.
type Limiter struct {
	counter   *redis_rate.Limiter
	keyPrefix string
	limit     redis_rate.Limit
}

// Limiters holds one Limiter for each setting in config.RateLimits.
type Limiters struct {
	Requests        Limiter
	CodesPerAddress Limiter
	CodesPerClient  Limiter
	Reports         Limiter
}

// NewLimiters returns limiters whose Redis keys contain namespace.
func NewLimiters(connection *redis.Client, namespace string, limits config.RateLimits) Limiters {
	counter := redis_rate.NewLimiter(connection)
	return Limiters{
		Requests:        Limiter{counter, namespace + ":requests:", redis_rate.PerMinute(limits.RequestsPerMinute)},
		CodesPerAddress: Limiter{counter, namespace + ":address-codes:", redis_rate.PerHour(limits.CodesPerAddressPerHour)},
		CodesPerClient:  Limiter{counter, namespace + ":client-codes:", redis_rate.PerHour(limits.CodesPerClientPerHour)},
		Reports:         Limiter{counter, namespace + ":reports:", redis_rate.PerHour(limits.ReportsPerHour)},
	}
}

// Enforce counts one request for key. It fails past the limit, and also while
// Redis is unreachable.
func (l Limiter) Enforce(ctx context.Context, key string) error {
	result, err := l.count(ctx, key)
	if err != nil {
		return fmt.Errorf("%w: %w", apierror.New(api.ErrorCodeUnavailable, "rate limiter is unavailable"), err)
	}
	return checkResult(result)
}

// EnforceIfAvailable is like Enforce, but allows the request while Redis is
// unreachable.
func (l Limiter) EnforceIfAvailable(ctx context.Context, key string) error {
	if result, err := l.count(ctx, key); err == nil {
		return checkResult(result)
	}
	return nil
}

func (l Limiter) count(ctx context.Context, key string) (*redis_rate.Result, error) {
	ctx, cancel := context.WithTimeout(ctx, redisTimeout)
	defer cancel()
	return l.counter.Allow(ctx, l.keyPrefix+key, l.limit)
}

func checkResult(result *redis_rate.Result) error {
	if result.Allowed > 0 {
		return nil
	}
	return &apierror.Error{
		Code:       api.ErrorCodeRateLimited,
		Message:    fmt.Sprintf("rate exceeds %d requests per %s", result.Limit.Rate, result.Limit.Period),
		RetryAfter: result.RetryAfter,
	}
}
