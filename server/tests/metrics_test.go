package tests

import (
	"net/http/httptest"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

func readMetrics(server *harness.Server) string {
	recorder := httptest.NewRecorder()
	server.Metrics.CreateHandler().ServeHTTP(recorder, httptest.NewRequest("GET", "/metrics", nil))
	return recorder.Body.String()
}

func TestMetricsCountAFailedReadingAndItsDroppedQuotes(t *testing.T) {
	server := harness.StartServer(t)
	server.SetModelMode(fake.ModeInventedQuotes)

	server.CreateFreeUser().CreateRelationship().SendMessage(nil)

	actual := readMetrics(server)
	require.Contains(t, actual, `lammah_quotes_total{prompt="reading",result="dropped"} 2`)
	require.Contains(t, actual, `lammah_model_duration_seconds_count{outcome="no_evidence",prompt="reading"} 2`)
	require.Contains(t, actual, `lammah_request_duration_seconds_count{route="POST /api/v1/relationships/:relationshipId/messages",status="503"} 1`)
}

func TestMetricsReportTheQueueDepth(t *testing.T) {
	server := harness.StartServer(t)
	server.Clock.SetTime(time.Now().Add(-time.Minute))

	server.CreateFreeUser().CreateRelationship().CreateImport(20)

	require.Contains(t, readMetrics(server), `lammah_queue_depth{kind="import"} 1`)
}
