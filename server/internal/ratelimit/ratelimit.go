// Package ratelimit counts attempts in PostgreSQL, so that a limit holds across instances.
package ratelimit

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/apperror"
)

// Rule allows Limit attempts in a Window that starts with the first attempt.
type Rule struct {
	// Name is a plural noun phrase, such as "failed sign-ins". It must be unique.
	Name   string
	Limit  int
	Window time.Duration
}

// Limiter enforces rules.
type Limiter struct {
	pool *pgxpool.Pool
	now  func() time.Time
}

// NewLimiter returns a Limiter that reads the time from now.
func NewLimiter(pool *pgxpool.Pool, now func() time.Time) *Limiter {
	return &Limiter{pool: pool, now: now}
}

// Allow counts one attempt by key, and returns a RateLimited error if it exceeds the rule.
func (l *Limiter) Allow(ctx context.Context, rule Rule, key string) error {
	now := l.now()
	var attemptCount int
	var expiresAt time.Time
	err := l.pool.QueryRow(ctx, `
		insert into rate_limits as stored (key_hash, attempt_count, expires_at) values ($1, 1, $3)
		on conflict (key_hash) do update set
			attempt_count = case when stored.expires_at > $2 then stored.attempt_count + 1 else 1 end,
			expires_at = case when stored.expires_at > $2 then stored.expires_at else $3 end
		returning attempt_count, expires_at`,
		hashKey(rule, key), now, now.Add(rule.Window)).Scan(&attemptCount, &expiresAt)
	if err != nil {
		return fmt.Errorf("count %s: %w", rule.Name, err)
	}
	if attemptCount <= rule.Limit {
		return nil
	}
	return &apperror.Error{
		Code:       apperror.RateLimited,
		Message:    fmt.Sprintf("limit of %d %s in %s exceeded", rule.Limit, rule.Name, rule.Window),
		RetryAfter: expiresAt.Sub(now),
	}
}

// Refund subtracts one attempt by key, for rules that limit only failures.
func (l *Limiter) Refund(ctx context.Context, rule Rule, key string) error {
	_, err := l.pool.Exec(ctx,
		"update rate_limits set attempt_count = attempt_count - 1 where key_hash = $1 and attempt_count > 0",
		hashKey(rule, key))
	if err != nil {
		return fmt.Errorf("refund %s: %w", rule.Name, err)
	}
	return nil
}

// DeleteExpired removes the counters whose window has ended.
func (l *Limiter) DeleteExpired(ctx context.Context) error {
	if _, err := l.pool.Exec(ctx, "delete from rate_limits where expires_at <= $1", l.now()); err != nil {
		return fmt.Errorf("delete expired rate limits: %w", err)
	}
	return nil
}

func hashKey(rule Rule, key string) []byte {
	hash := sha256.Sum256([]byte(rule.Name + "\x00" + key))
	return hash[:]
}
