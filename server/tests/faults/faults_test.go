//go:build faults

package faults

import (
	"net/http"
	"sync/atomic"
	"syscall"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

// delayChunks slows each chunk summary, and returns the count of those requested.
func (c *cluster) delayChunks() *atomic.Int32 {
	var chunkCount atomic.Int32
	c.LanguageModel.InterceptRequests(func(request fake.ModelRequest) fake.ModelBehavior {
		if request.SchemaName == "chat_summary" {
			chunkCount.Add(1)
		}
		return fake.ModelBehavior{Delay: 500 * time.Millisecond}
	})
	return &chunkCount
}

func TestAnImportResumesFromItsCheckpointsAfterItsWorkerStops(t *testing.T) {
	for title, signal := range map[string]syscall.Signal{"killed": syscall.SIGKILL, "shut down": syscall.SIGTERM} {
		t.Run(title, func(t *testing.T) {
			cluster := startCluster(t)
			relationship, chunkCount := cluster.createRelationship(), cluster.delayChunks()
			cluster.workers[1].Stop(syscall.SIGKILL) // The first worker must be the one that claims the job.
			chatImport := relationship.CreateImport(3000)
			cluster.WaitUntil(func() bool { return chunkCount.Load() >= 3 })

			cluster.workers[0].Stop(signal)
			cluster.workers[1].Start()

			cluster.waitForImport(relationship, chatImport, "done")
			require.LessOrEqual(t, chunkCount.Load(), int32(10+1), "only the interrupted chunk may repeat")
			require.Equal(t, 4, relationship.GetQuota().Remaining.Imports)
		})
	}
}

func TestAReadingIsChargedOnceAfterItsAPIProcessIsKilled(t *testing.T) {
	cluster := startCluster(t)
	relationship := cluster.createRelationship()
	body := harness.Object{"requestId": uuid.New(), "text": harness.Situation, "helpStyle": "direct"}
	cluster.RunDuringModelCall(func() { cluster.apis[0].Stop(syscall.SIGKILL) })
	_, err := http.DefaultClient.Do(relationship.BuildRequest(t.Context(), "POST", relationship.Path+"/messages", body))
	require.Error(t, err)

	relationship.Client = relationship.ConnectTo(cluster.apis[1])
	cluster.WaitUntil(func() bool { return relationship.SendMessage(body).Status == http.StatusCreated })

	require.Len(t, cluster.DumpTable("readings"), 1)
	require.Equal(t, 99, relationship.GetQuota().Remaining.Replies)
}

func TestAReadingFinishesDuringAGracefulShutdown(t *testing.T) {
	cluster := startCluster(t)
	relationship := cluster.createRelationship()
	cluster.LanguageModel.SetBehavior(fake.ModelBehavior{Delay: 3 * time.Second})
	response := make(chan harness.Response, 1)
	go func() { response <- relationship.SendMessage(nil) }()
	cluster.WaitUntil(func() bool { return relationship.GetQuota().Remaining.Replies == 99 })

	cluster.apis[0].Stop(syscall.SIGTERM)

	(<-response).RequireSuccess()
}

func TestAnImportFinishesAfterPostgreSQLCrashesAndRestarts(t *testing.T) {
	cluster := startCluster(t)
	relationship, chunkCount := cluster.createRelationship(), cluster.delayChunks()
	chatImport := relationship.CreateImport(3000)
	cluster.WaitUntil(func() bool { return chunkCount.Load() >= 3 })

	cluster.postgres.Stop(syscall.SIGQUIT)
	relationship.SendMessage(nil).RequireError(500, "internal_error")
	cluster.postgres.Start()

	relationship.Client = relationship.ConnectTo(cluster.apis[1])
	cluster.WaitUntil(func() bool { return relationship.Send("GET", "/me", nil).Status == http.StatusOK })
	cluster.waitForImport(relationship, chatImport, "done")
	actual := relationship.ConnectTo(cluster.apis[0]).GetQuota().Remaining
	require.Equal(t, []int{4, 100}, []int{actual.Imports, actual.Replies})
}

func TestAReadingIsChargedOnceAfterPostgreSQLCrashesDuringItsModelCall(t *testing.T) {
	cluster := startCluster(t)
	relationship, request := cluster.createRelationship(), harness.Object{"requestId": uuid.New()}
	cluster.RunDuringModelCall(func() { cluster.postgres.Stop(syscall.SIGQUIT) })

	relationship.SendMessage(request).RequireError(500, "internal_error")
	cluster.postgres.Start()

	cluster.WaitUntil(func() bool { return relationship.SendMessage(request).Status == http.StatusCreated })
	require.Len(t, cluster.DumpTable("readings"), 1)
	require.Equal(t, 99, relationship.GetQuota().Remaining.Replies)
}

func TestTypedReadingsAndHistoryWorkWithoutRedis(t *testing.T) {
	cluster := startCluster(t)
	relationship := cluster.createRelationship()

	cluster.redis.Stop(syscall.SIGKILL)

	require.Len(t, relationship.ListMessages(relationship.CreateAnswer(nil).SessionID), 2)
	require.Len(t, relationship.ListSessions(), 1)
}

func TestAnImportFinishesAfterRedisLosesItsTask(t *testing.T) {
	cluster := startCluster(t)
	relationship := cluster.createRelationship()
	for _, worker := range cluster.workers {
		worker.Stop(syscall.SIGKILL)
	}
	chatImport := relationship.CreateImport(120)
	cluster.apis[0].Stop(syscall.SIGTERM) // It exits only after it has enqueued the task.

	cluster.redis.Stop(syscall.SIGKILL)
	cluster.redis.Start()
	cluster.workers[0].Start()

	relationship.Client = relationship.ConnectTo(cluster.apis[1])
	cluster.waitForImport(relationship, chatImport, "done")
	require.Equal(t, 4, relationship.GetQuota().Remaining.Imports)
}

func TestJobsCreatedWithoutRedisFinishAfterItReturns(t *testing.T) {
	cluster := startCluster(t)
	relationship := cluster.createRelationship()
	cluster.redis.Stop(syscall.SIGKILL)
	chatImport := relationship.CreateImport(120)

	cluster.redis.Start()

	cluster.waitForImport(relationship, chatImport, "done")
	cluster.WaitUntil(func() bool { return relationship.GetMemory() != "" })
}

func TestAReadingCanBeRetriedAfterAModelFault(t *testing.T) {
	for title, behavior := range map[string]fake.ModelBehavior{
		"hang":     {Delay: time.Minute},
		"throttle": {Mode: fake.ModeThrottle},
		"garbage":  {Mode: fake.ModeMalformed},
	} {
		t.Run(title, func(t *testing.T) {
			cluster := startCluster(t)
			relationship, request := cluster.createRelationship(), harness.Object{"requestId": uuid.New()}
			cluster.LanguageModel.SetBehavior(behavior)
			relationship.SendMessage(request).RequireError(503, "model_failed")
			cluster.SetModelMode(fake.ModeNormal)

			relationship.SendMessage(request).RequireSuccess()

			require.Equal(t, 99, relationship.GetQuota().Remaining.Replies)
		})
	}
}

func TestAnImportCanBeRetriedAfterAModelFault(t *testing.T) {
	cluster := startCluster(t)
	relationship := cluster.createRelationship()
	cluster.SetModelMode(fake.ModeMalformed)
	chatImport := relationship.CreateImport(120)
	cluster.waitForImport(relationship, chatImport, "failed")
	cluster.SetModelMode(fake.ModeNormal)

	relationship.Send("POST", "/imports/"+chatImport.ID.String()+"/retries", nil).RequireSuccess()

	cluster.waitForImport(relationship, chatImport, "done")
	require.Equal(t, 4, relationship.GetQuota().Remaining.Imports)
}

func TestACodeRequestCanBeRetriedAfterAnSMTPOutage(t *testing.T) {
	cluster := startCluster(t)
	client, body := cluster.NewClient().ConnectTo(cluster.apis[0]), harness.Object{"email": "member@example.com"}
	client.Send("POST", "/auth/codes", body).RequireError(503, "mail_unavailable")

	cluster.startSMTPServer(t)

	client.Send("POST", "/auth/codes", body).RequireSuccess()
}
