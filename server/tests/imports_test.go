package tests

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func createArchive(messageCount int) []byte {
	return fake.CreateArchive(fake.GenerateChat(messageCount, harness.StartTime))
}

func TestTheCardIsReadyBeforeAnyModelCall(t *testing.T) {
	server := harness.StartServer(t)
	listRequests := server.RecordModelRequests()

	actual := server.CreateFreeUser().CreateRelationship().CreateImport(120)

	require.InDelta(t, 1, actual.Card.ShareMe+actual.Card.ShareThem, 1e-9)
	require.Empty(t, listRequests())
}

func TestTheServerTrimsAnImportToThePlansLimit(t *testing.T) {
	server := harness.StartServer(t)

	require.Equal(t, 500, server.CreateFreeUser().CreateRelationship().CreateImport(700).MessageCount)
	require.Equal(t, 700, server.CreatePlusUser().CreateRelationship().CreateImport(700).MessageCount)
}

func TestAnUnreadableArchiveIsNeitherStoredNorCharged(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	relationship.UploadArchive(uuid.New(), []byte("%PDF-1.7")).RequireError(422, "unsupported_format")

	require.Empty(t, relationship.ListSessions())
	require.Equal(t, 1, relationship.GetQuota().Remaining.Imports)
}

func TestTheUploadAfterTheHourlyLimitIsRefusedBeforeParsing(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	for range 30 {
		relationship.UploadArchive(uuid.New(), []byte("%PDF-1.7")).RequireError(422, "unsupported_format")
	}

	relationship.UploadArchive(uuid.New(), []byte("%PDF-1.7")).RequireError(429, "rate_limited")
}

func TestAnImportNeedsConsent(t *testing.T) {
	relationship := harness.StartServer(t).CreateUser(devserver.Account{}).CreateRelationship()

	relationship.UploadArchive(uuid.New(), createArchive(20)).RequireError(403, "consent_required")
}

func TestARunningImportCountsAgainstTheQuota(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	relationship.CreateImport(20)

	relationship.UploadArchive(uuid.New(), createArchive(20)).RequireError(429, "quota_exceeded")
}

func TestARepeatedUploadCreatesOneImport(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	requestID := uuid.New()

	actual := harness.SendConcurrently(3, func() harness.Response { return relationship.UploadArchive(requestID, createArchive(20)) })

	require.Equal(t, map[int]int{201: 3}, actual)
	require.Len(t, relationship.ListSessions(), 1)
}

func TestDeletingAnImportDeletesItsSnapshotAndSummaries(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(20)
	server.RunJobs()

	relationship.Send("DELETE", "/messages/"+chatImport.MessageID.String(), nil).RequireSuccess()

	for _, tableName := range []string{"chat_imports", "import_checkpoints", "indicator_snapshots"} {
		require.Empty(t, server.DumpTable(tableName), tableName)
	}
}

func TestAnImportsReadingCanBeRegeneratedFromItsSummaries(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	chatImport := relationship.CreateImport(400)
	server.RunJobs()

	actual := harness.Decode[contract.Exchange](regenerateReading(relationship.Client, chatImport.MessageID))

	require.NotNil(t, actual.AssistantMessage.Reading.Evidence[0].Context)
	require.Len(t, relationship.ListSnapshots(), 1)
}

func TestIndicatorsListOnlyTheLastTenSnapshots(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()

	for range 11 {
		relationship.CreateImport(20)
		server.RunJobs()
		server.Clock.AdvanceTime(24 * time.Hour)
	}

	require.Len(t, relationship.ListSnapshots(), 10)
}
