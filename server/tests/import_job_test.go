package tests

import (
	"fmt"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/tests/harness"
)

// exhaustJobAttempts runs the due jobs through all three attempts of an import.
func exhaustJobAttempts(server *harness.Server) {
	for range 3 {
		server.RunJobs()
		server.Clock.AdvanceTime(time.Minute)
	}
}

func retryImport(client *harness.Client, importID uuid.UUID) harness.Response {
	return client.Send("POST", fmt.Sprintf("/imports/%s/retries", importID), nil)
}

func TestAWorkerReportsProgressOverTheWebSocketOfAnotherProcess(t *testing.T) {
	server := harness.StartServer(t)
	server.StartPeer().StartWorker()
	relationship := server.CreateFreeUser().CreateRelationship()
	stream := relationship.SubscribeToEvents()

	chatImport := relationship.CreateImport(120)

	actual, err := stream.WaitForTopic("importProgress")
	require.NoError(t, err)
	require.Equal(t, map[string]string{"topic": "importProgress", "id": chatImport.ID.String()}, actual)
}

func TestAFinishedImportCostsOneImportAndNoReply(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(120)

	server.RunJobs()

	require.EqualValues(t, "done", relationship.GetImport(chatImport.ID).Status)
	actual := relationship.GetQuota().Remaining
	require.Equal(t, []int{0, 10}, []int{actual.Imports, actual.Replies})
}

func TestAnImportsQuotesMatchTheSourceMessages(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	chatImport := relationship.CreateImport(700)

	server.RunJobs()

	quotes := relationship.ListMessages(chatImport.SessionID)[0].Reading.Evidence
	require.Len(t, quotes, 2)
	for _, actual := range quotes {
		require.Contains(t, fake.GenerateChat(700, harness.StartTime), model.ChatMessage{Author: model.Author(actual.Author), SentAt: *actual.At, Text: actual.Quote})
		require.Equal(t, actual.Quote, actual.Context.Messages[actual.Context.QuotedIndex].Text)
	}
}

func TestAFinishedImportKeepsASnapshotButNoRawMessages(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateImport(120)

	server.RunJobs()

	actual := relationship.ListSnapshots()[0]
	require.Equal(t, 100, actual.EffortMe+actual.EffortThem)
	require.Empty(t, server.DumpTable("import_transcripts"))
}

func TestAFailedImportIsNotCharged(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(120)
	server.SetModelMode(fake.ModeFail)

	exhaustJobAttempts(server)

	require.EqualValues(t, "model_failed", *relationship.GetImport(chatImport.ID).ErrorCode)
	require.Equal(t, 1, relationship.GetQuota().Remaining.Imports)
}

func TestARetryRepeatsNoFinishedChunk(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	chatImport := relationship.CreateImport(900)
	server.LanguageModel.InterceptRequests(func(request fake.ModelRequest) fake.ModelBehavior {
		if request.SchemaName == "chat_reading" {
			return fake.ModelBehavior{Mode: fake.ModeFail}
		}
		return fake.ModelBehavior{}
	})
	exhaustJobAttempts(server)
	listRequests := server.RecordModelRequests()

	retryImport(relationship.Client, chatImport.ID).RequireSuccess()
	server.RunJobs()

	require.EqualValues(t, "done", relationship.GetImport(chatImport.ID).Status)
	require.Equal(t, "chat_reading", listRequests()[0].SchemaName)
}

func TestAFailedImportLosesItsMessagesAfterTwentyFourHours(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(120)
	server.SetModelMode(fake.ModeFail)
	exhaustJobAttempts(server)

	server.Clock.AdvanceTime(24 * time.Hour)
	require.NoError(t, server.Service.RunSweep(t.Context()))

	require.Empty(t, server.DumpTable("import_transcripts"))
	retryImport(relationship.Client, chatImport.ID).RequireError(409, "import_expired")
}

func TestAnInterruptedImportStopsCallingTheModelAndWritesNothing(t *testing.T) {
	for title, interrupt := range map[string]func(harness.Relationship, contract.ChatImport){
		"consent withdrawn": func(relationship harness.Relationship, _ contract.ChatImport) {
			relationship.UpdateUser(harness.Object{"consentAnalysis": false})
		},
		"relationship deleted": func(relationship harness.Relationship, _ contract.ChatImport) {
			relationship.Send("DELETE", relationship.Path, nil).RequireSuccess()
		},
		"session deleted": func(relationship harness.Relationship, chatImport contract.ChatImport) {
			relationship.Send("DELETE", "/sessions/"+chatImport.SessionID.String(), nil).RequireSuccess()
		},
	} {
		t.Run(title, func(t *testing.T) {
			server := harness.StartServer(t, map[string]string{"LLM_CONCURRENCY": "1"})
			relationship := server.CreatePlusUser().CreateRelationship()
			chatImport := relationship.CreateImport(900)
			var callCount atomic.Int32
			server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
				if callCount.Add(1) == 1 {
					interrupt(relationship, chatImport)
				}
				return fake.ModelBehavior{}
			})

			server.RunJobs()

			require.EqualValues(t, 1, callCount.Load())
			require.Equal(t, 5, relationship.GetQuota().Remaining.Imports)
			for _, tableName := range []string{"readings", "import_checkpoints", "import_transcripts", "jobs"} {
				require.Empty(t, server.DumpTable(tableName), tableName)
			}
		})
	}
}

func TestARiskInAnImportKeepsTheCardAndIsNotCharged(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(120)
	server.SetModelMode(fake.ModeFlagViolence)

	server.RunJobs()

	require.EqualValues(t, "violence", *relationship.ListMessages(chatImport.SessionID)[0].SupportRisk)
	require.Equal(t, chatImport.Card, relationship.GetImport(chatImport.ID).Card)
	require.Equal(t, 1, relationship.GetQuota().Remaining.Imports)
}

func TestAThrottledImportFinishesAsLongAsItAdvances(t *testing.T) {
	server := harness.StartServer(t, map[string]string{"LLM_CONCURRENCY": "1"})
	relationship := server.CreatePlusUser().CreateRelationship()
	chatImport := relationship.CreateImport(1500)
	var allowedCallCount atomic.Int32
	server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		if allowedCallCount.Add(-1) < 0 {
			return fake.ModelBehavior{Mode: fake.ModeThrottle}
		}
		return fake.ModelBehavior{}
	})

	for range 6 {
		allowedCallCount.Store(1)
		server.RunJobs()
		server.Clock.AdvanceTime(time.Minute)
	}

	require.EqualValues(t, "done", relationship.GetImport(chatImport.ID).Status)
}

func TestARefusedImportOffersNoRetry(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(120)
	server.SetModelMode(fake.ModeRefuse)

	server.RunJobs()

	require.False(t, relationship.GetImport(chatImport.ID).CanRetry)
	require.Empty(t, server.DumpTable("import_transcripts"))
}
