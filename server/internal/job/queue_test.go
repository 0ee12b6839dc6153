package job_test

import (
	"context"
	"errors"
	"log/slog"
	"sync/atomic"
	"testing"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/job"
	"mealjot/server/internal/metrics"
)

const (
	waitTimeout  = 30 * time.Second
	pollInterval = 20 * time.Millisecond
)

type fixture struct {
	queue   *job.Queue
	redis   *miniredis.Miniredis
	metrics *metrics.Metrics
	hasRun  atomic.Bool
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{redis: miniredis.RunT(t), metrics: metrics.New()}
	f.queue = job.NewQueue(asynq.RedisClientOpt{Addr: f.redis.Addr()}, slog.New(slog.DiscardHandler))
	t.Cleanup(f.queue.Close)
	return f
}

func (f *fixture) startJob(t *testing.T, schedule string, result error) {
	t.Helper()
	require.NoError(t, f.queue.Start([]job.Job{{Name: "test", Schedule: schedule, Timeout: waitTimeout, Run: func(context.Context) error {
		f.hasRun.Store(true)
		return result
	}}}, f.metrics))
}

func TestTriggerRunsJobAheadOfSchedule(t *testing.T) {
	f := newFixture(t)
	f.startJob(t, "@yearly", nil)

	f.queue.Trigger(t.Context(), "test")

	require.Eventually(t, f.hasRun.Load, waitTimeout, pollInterval)
}

func TestScheduleRunsJobAfterRedisOutage(t *testing.T) {
	f := newFixture(t)
	f.redis.Close()
	f.startJob(t, "@every 1s", nil)
	f.queue.Trigger(t.Context(), "test")
	require.False(t, f.hasRun.Load())

	require.NoError(t, f.redis.Restart())

	require.Eventually(t, f.hasRun.Load, waitTimeout, pollInterval)
}

func TestFailedRunIsCounted(t *testing.T) {
	f := newFixture(t)
	f.startJob(t, "@yearly", errors.New("S3 is down"))

	f.queue.Trigger(t.Context(), "test")

	require.Eventually(t, func() bool {
		return testutil.ToFloat64(f.metrics.JobFailures.WithLabelValues("test")) == 1
	}, waitTimeout, pollInterval)
}

func TestRunIsCancelledAtItsTimeout(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.queue.Start([]job.Job{{Name: "test", Schedule: "@yearly", Timeout: time.Millisecond, Run: func(ctx context.Context) error {
		<-ctx.Done()
		f.hasRun.Store(true)
		return ctx.Err()
	}}}, f.metrics))

	f.queue.Trigger(t.Context(), "test")

	require.Eventually(t, f.hasRun.Load, waitTimeout, pollInterval)
}

func TestStartRejectsInvalidSchedule(t *testing.T) {
	f := newFixture(t)

	err := f.queue.Start([]job.Job{{Name: "test", Schedule: "often"}}, f.metrics)

	require.ErrorContains(t, err, `schedule job "test"`)
}
