// Package metrics exposes Prometheus metrics. No label holds a user, an ID or content.
package metrics

import (
	"net/http"
	"strconv"
	"time"

	"github.com/prometheus/client_golang/prometheus"
	"github.com/prometheus/client_golang/prometheus/collectors"
	"github.com/prometheus/client_golang/prometheus/promauto"
	"github.com/prometheus/client_golang/prometheus/promhttp"

	"lammah/internal/analysis"
	"lammah/internal/repository"
)

var durationBuckets = []float64{0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 0.5, 1, 2.5, 5, 10, 15, 25, 60}

// Metrics is the registry of one process.
type Metrics struct {
	registry        *prometheus.Registry
	requestDuration *prometheus.HistogramVec
	modelDuration   *prometheus.HistogramVec
	tokenCount      *prometheus.CounterVec
	quoteCount      *prometheus.CounterVec
}

// New registers every metric.
func New(store *repository.Store) *Metrics {
	registry := prometheus.NewRegistry()
	registry.MustRegister(collectors.NewGoCollector(), collectors.NewProcessCollector(collectors.ProcessCollectorOpts{}), queueCollector{store})
	factory := promauto.With(registry)
	factory.NewCounterFunc(
		prometheus.CounterOpts{Name: "lammah_database_queries_total", Help: "Row-returning statements and their subqueries."},
		func() float64 { return float64(store.GetQueryCount()) },
	)
	return &Metrics{
		registry: registry,
		requestDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "lammah_request_duration_seconds", Help: "Duration of HTTP requests.", Buckets: durationBuckets},
			[]string{"route", "status"},
		),
		modelDuration: factory.NewHistogramVec(
			prometheus.HistogramOpts{Name: "lammah_model_duration_seconds", Help: "Duration of model calls.", Buckets: durationBuckets},
			[]string{"prompt", "outcome"},
		),
		tokenCount: factory.NewCounterVec(
			prometheus.CounterOpts{Name: "lammah_model_tokens_total", Help: "Tokens that the provider reported."},
			[]string{"prompt", "direction"},
		),
		quoteCount: factory.NewCounterVec(
			prometheus.CounterOpts{Name: "lammah_quotes_total", Help: "Quotes that the model returned."},
			[]string{"prompt", "result"},
		),
	}
}

// CreateHandler serves the metrics, without the queue depth while PostgreSQL is unreachable.
func (m *Metrics) CreateHandler() http.Handler {
	return promhttp.HandlerFor(m.registry, promhttp.HandlerOpts{ErrorHandling: promhttp.ContinueOnError})
}

// ObserveRequest records one response. route is a method with a route pattern.
func (m *Metrics) ObserveRequest(route string, status int, duration time.Duration) {
	m.requestDuration.WithLabelValues(route, strconv.Itoa(status)).Observe(duration.Seconds())
}

// ObserveAttempt records one model call.
func (m *Metrics) ObserveAttempt(attempt analysis.Attempt) {
	m.modelDuration.WithLabelValues(attempt.PromptName, string(attempt.Outcome)).Observe(attempt.Duration.Seconds())
	m.tokenCount.WithLabelValues(attempt.PromptName, "input").Add(float64(max(attempt.InputTokenCount, 0)))
	m.tokenCount.WithLabelValues(attempt.PromptName, "output").Add(float64(max(attempt.OutputTokenCount, 0)))
	m.quoteCount.WithLabelValues(attempt.PromptName, "verified").Add(float64(attempt.QuoteCount - attempt.DroppedQuoteCount))
	m.quoteCount.WithLabelValues(attempt.PromptName, "dropped").Add(float64(attempt.DroppedQuoteCount))
}
