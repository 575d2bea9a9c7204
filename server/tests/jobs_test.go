package tests

import (
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

func TestARunningJobIgnoresASecondDelivery(t *testing.T) {
	server := harness.StartServer(t)
	peer := server.StartPeer()
	peer.Clock.AdvanceTime(time.Minute)
	listPeerRequests := peer.RecordModelRequests()
	server.CreateFreeUser().CreateRelationship().CreateImport(20)
	jobID := uuid.MustParse(server.QueryStrings("SELECT id::text FROM jobs")[0])
	server.RunDuringModelCall(func() { require.NoError(t, peer.Service.RunJob(t.Context(), jobID)) })

	server.RunJobs()

	require.Empty(t, listPeerRequests())
}

func TestLLMConcurrencyIsSharedByTheJobsOfAWorker(t *testing.T) {
	server := harness.StartServer(t, map[string]string{"LLM_CONCURRENCY": "1"})
	var activeCallCount, overlapCount atomic.Int32
	server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		overlapCount.Add(activeCallCount.Add(1) - 1)
		defer activeCallCount.Add(-1)
		time.Sleep(200 * time.Millisecond)
		return fake.ModelBehavior{}
	})
	for range 2 {
		server.CreateFreeUser().CreateRelationship().CreateImport(20)
	}

	server.StartWorker()

	server.WaitUntil(func() bool { return len(server.DumpTable("readings")) == 2 })
	require.Zero(t, overlapCount.Load())
}
