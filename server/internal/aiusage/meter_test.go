package aiusage_test

import (
	"context"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/aiusage"
	"mealjot/server/internal/metrics"
	"mealjot/server/internal/ratelimit"
	"mealjot/server/internal/testdb"
)

func countCalls(t *testing.T, meter *aiusage.Meter, userID uuid.UUID, callCount int, afterCall func()) {
	t.Helper()
	for range callCount {
		require.NoError(t, meter.Allow(t.Context(), userID))
		afterCall()
	}
}

func TestAllowRefusesCall501InADay(t *testing.T) {
	t.Parallel()
	clock, userID := &testdb.Clock{}, uuid.New()
	meter := &aiusage.Meter{Limiter: ratelimit.NewLimiter(testdb.New(t), clock.Now)}
	countCalls(t, meter, userID, 500, func() { clock.Advance(time.Minute) })

	err := meter.Allow(t.Context(), userID)

	require.ErrorContains(t, err, "limit of 500")
}

func TestAllowCountsEachAccountSeparately(t *testing.T) {
	t.Parallel()
	meter := &aiusage.Meter{Limiter: ratelimit.NewLimiter(testdb.New(t), new(testdb.Clock).Now)}
	countCalls(t, meter, uuid.New(), 30, func() {})

	require.NoError(t, meter.Allow(t.Context(), uuid.New()))
}

func TestMeasureRecordsCancelledCallWithoutFailure(t *testing.T) {
	meter := &aiusage.Meter{Metrics: metrics.New()}
	ctx, cancel := context.WithCancel(t.Context())
	cancel()

	require.Error(t, meter.Measure(ctx, "estimate", ctx.Err))

	require.Equal(t, 1, testutil.CollectAndCount(meter.Metrics.AIDuration))
	require.Zero(t, testutil.ToFloat64(meter.Metrics.AIFailures.WithLabelValues("estimate")))
}
