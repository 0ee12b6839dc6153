package ratelimit_test

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/ratelimit"
	"mealjot/server/internal/testdb"
)

var rule = ratelimit.Rule{Name: "attempts", Limit: 3, Window: time.Minute}

// countAllowed makes attemptCount attempts at once.
func countAllowed(t *testing.T, limiter *ratelimit.Limiter, attemptCount int) int {
	t.Helper()
	allowed := make(chan struct{}, attemptCount)
	var attempts sync.WaitGroup
	for range attemptCount {
		attempts.Go(func() {
			if limiter.Allow(t.Context(), rule, "key") == nil {
				allowed <- struct{}{}
			}
		})
	}
	attempts.Wait()
	return len(allowed)
}

func TestConcurrentAttemptsCannotExceedTheLimit(t *testing.T) {
	t.Parallel()
	limiter := ratelimit.NewLimiter(testdb.New(t), time.Now)

	assert.Equal(t, rule.Limit, countAllowed(t, limiter, 20))
}

func TestNewWindowAllowsTheFullLimit(t *testing.T) {
	t.Parallel()
	var clock testdb.Clock
	limiter := ratelimit.NewLimiter(testdb.New(t), clock.Now)
	countAllowed(t, limiter, 5)

	clock.Advance(rule.Window)

	assert.Equal(t, rule.Limit, countAllowed(t, limiter, 5))
}

func TestOnlyExpiredCountersAreDeleted(t *testing.T) {
	t.Parallel()
	var clock testdb.Clock
	pool := testdb.New(t)
	limiter := ratelimit.NewLimiter(pool, clock.Now)
	require.NoError(t, limiter.Allow(t.Context(), rule, "expired"))
	clock.Advance(rule.Window)
	require.NoError(t, limiter.Allow(t.Context(), rule, "current"))

	require.NoError(t, limiter.DeleteExpired(t.Context()))

	assert.Equal(t, 1, testdb.CountRows(t, pool, "rate_limits"))
}
