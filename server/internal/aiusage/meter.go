// Package aiusage applies the limits, deadline and metrics that every AI call shares.
package aiusage

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus"

	"mealjot/server/internal/metrics"
	"mealjot/server/internal/ratelimit"
)

// Timeout bounds an estimate or a transcription. It is inside the app's 30 seconds, so that the
// app receives the failure.
const Timeout = 25 * time.Second

var (
	callsPerMinute = ratelimit.Rule{Name: "estimates and transcriptions (burst)", Limit: 30, Window: time.Minute}
	callsPerDay    = ratelimit.Rule{Name: "estimates and transcriptions (daily)", Limit: 500, Window: 24 * time.Hour}
)

// Meter counts AI calls.
type Meter struct {
	Limiter *ratelimit.Limiter
	Metrics *metrics.Metrics
}

// Allow counts one call by userID, and returns a RateLimited error if it exceeds a limit.
func (m *Meter) Allow(ctx context.Context, userID uuid.UUID) error {
	if err := m.Limiter.Allow(ctx, callsPerMinute, userID.String()); err != nil {
		return err
	}
	return m.Limiter.Allow(ctx, callsPerDay, userID.String())
}

// Measure runs call and records its duration and failure under operation. A call that the client
// cancelled is not a failure.
func (m *Meter) Measure(ctx context.Context, operation string, call func() error) error {
	failures := m.Metrics.AIFailures.WithLabelValues(operation)
	defer prometheus.NewTimer(m.Metrics.AIDuration.WithLabelValues(operation)).ObserveDuration()
	err := call()
	if err != nil && !errors.Is(ctx.Err(), context.Canceled) {
		failures.Inc()
	}
	return err
}
