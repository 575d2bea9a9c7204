package metrics

import (
	"context"
	"time"

	"github.com/prometheus/client_golang/prometheus"

	"lammah/internal/repository"
)

const collectTimeout = 2 * time.Second

var queueDepth = prometheus.NewDesc("lammah_queue_depth", "Due jobs that no worker holds.", []string{"kind"}, nil)

// queueCollector counts in PostgreSQL, so the depth is right even when Redis has lost its tasks.
type queueCollector struct{ store *repository.Store }

func (queueCollector) Describe(descriptions chan<- *prometheus.Desc) {
	descriptions <- queueDepth
}

func (c queueCollector) Collect(metrics chan<- prometheus.Metric) {
	ctx, cancel := context.WithTimeout(context.Background(), collectTimeout)
	defer cancel()
	depths, err := c.store.ListQueueDepths(ctx)
	if err != nil {
		metrics <- prometheus.NewInvalidMetric(queueDepth, err)
	}
	for _, depth := range depths {
		metrics <- prometheus.MustNewConstMetric(queueDepth, prometheus.GaugeValue, float64(depth.JobCount), string(depth.Kind))
	}
}
