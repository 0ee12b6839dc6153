// Package metrics defines the server's Prometheus metrics.
package metrics

import (
	"net/http"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"
)

// Metrics holds the collectors of one server instance.
type Metrics struct {
	// RequestDuration has the labels route ("GET /sync") and status.
	RequestDuration *prometheus.HistogramVec
	// AIDuration and AIFailures have the label operation: estimate or transcribe.
	AIDuration *prometheus.HistogramVec
	AIFailures *prometheus.CounterVec
	// JobFailures and JobLastSuccess have the label name; Prometheus reserves job.
	JobFailures    *prometheus.CounterVec
	JobLastSuccess *prometheus.GaugeVec

	registry *prometheus.Registry
}

// New returns metrics in a registry of their own.
func New() *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}))
	factory := promauto.With(registry)
	return &Metrics{
		RequestDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "mealjot_http_request_duration_seconds",
			Help:    "Time taken to answer an HTTP request.",
			Buckets: prometheus.ExponentialBuckets(0.001, 2, 16),
		}, []string{"route", "status"}),
		AIDuration: factory.NewHistogramVec(prometheus.HistogramOpts{
			Name:    "mealjot_ai_request_duration_seconds",
			Help:    "Time taken by a call to the AI service.",
			Buckets: prometheus.ExponentialBuckets(0.25, 2, 8),
		}, []string{"operation"}),
		AIFailures: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "mealjot_ai_failures_total",
			Help: "Calls to the AI service that gave no usable result.",
		}, []string{"operation"}),
		JobFailures: factory.NewCounterVec(prometheus.CounterOpts{
			Name: "mealjot_job_failures_total",
			Help: "Attempts of a background job that failed.",
		}, []string{"name"}),
		JobLastSuccess: factory.NewGaugeVec(prometheus.GaugeOpts{
			Name: "mealjot_job_last_success_timestamp_seconds",
			Help: "When a background job last succeeded on this instance.",
		}, []string{"name"}),
		registry: registry,
	}
}

// Handler serves the metrics. It has no authentication, so it belongs on a private port.
func (m *Metrics) Handler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{})
}
