package tests

import (
	"encoding/hex"
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/tests/harness"
)

// createImportedRelationship returns a Plus user's relationship with one finished import.
func createImportedRelationship(server *harness.Server) (harness.Relationship, contract.ChatImport) {
	relationship := server.CreatePlusUser().CreateRelationship()
	chatImport := relationship.CreateImport(120)
	server.RunJobs()
	return relationship, chatImport
}

func requestReport(relationship harness.Relationship, requestID uuid.UUID) harness.Response {
	return relationship.Send("POST", relationship.Path+"/reports", harness.Object{"requestId": requestID})
}

func startReport(relationship harness.Relationship) contract.DeepReport {
	return harness.Decode[contract.DeepReport](requestReport(relationship, uuid.New()))
}

func listReports(relationship harness.Relationship) []contract.DeepReport {
	return harness.Decode[contract.DeepReportPage](relationship.Send("GET", relationship.Path+"/reports", nil)).Items
}

func createFinishedReport(server *harness.Server, relationship harness.Relationship) contract.DeepReport {
	startReport(relationship)
	server.RunJobs()
	return listReports(relationship)[0]
}

func listReportQuotes(report contract.DeepReport) (quotes []contract.Evidence) {
	for _, finding := range report.Content.Findings {
		quotes = append(quotes, finding.Evidence...)
	}
	return quotes
}

func setPlanExpired(t *testing.T, server *harness.Server, userID uuid.UUID) {
	t.Helper()
	user := model.User{ID: userID, PlanExpiresAt: new(harness.StartTime.Add(-time.Hour))}
	require.NoError(t, server.Store.UpdateFields(t.Context(), &user, "PlanExpiresAt"))
}

func TestAReportCostsOneReportAndNoReply(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)

	report := createFinishedReport(server, relationship)

	require.Len(t, report.Content.Findings, 4)
	actual := relationship.GetQuota().Remaining
	require.Equal(t, []int{4, 100}, []int{actual.Reports, actual.Replies})
}

func TestAReportsQuotesMatchTheImportedMessages(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)

	quotes := listReportQuotes(createFinishedReport(server, relationship))

	require.NotEmpty(t, quotes)
	for _, actual := range quotes {
		require.Contains(t, fake.GenerateChat(120, harness.StartTime), model.ChatMessage{Author: model.Author(actual.Author), SentAt: *actual.At, Text: actual.Quote})
	}
}

func TestAReportCountsARepeatedImportOnce(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	relationship.CreateImport(120)
	server.RunJobs()

	actual := createFinishedReport(server, relationship)

	require.Equal(t, 120, actual.Content.MessageCount)
}

func TestAFreeUserCannotStartAReport(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	requestReport(relationship, uuid.New()).RequireError(429, "quota_exceeded")
}

func TestAReportWithTooLittleMaterialNamesWhatIsMissingAndIsNotCharged(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	relationship.CreateAnswer(nil)

	actual := requestReport(relationship, uuid.New()).RequireError(422, "insufficient_material")

	require.Equal(t, map[string]any{"minMessageCount": 30.0, "missingSituationCount": 2.0}, actual)
	require.Equal(t, 5, relationship.GetQuota().Remaining.Reports)
}

func TestARepeatedReportRequestReturnsTheStoredReport(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	requestID := uuid.New()
	requestReport(relationship, requestID).RequireSuccess()
	server.RunJobs()

	actual := harness.Decode[contract.DeepReport](requestReport(relationship, requestID))

	require.Equal(t, listReports(relationship), []contract.DeepReport{actual})
	require.Equal(t, 4, relationship.GetQuota().Remaining.Reports)
}

func TestConcurrentReportRequestsStartOneJob(t *testing.T) {
	relationship, _ := createImportedRelationship(harness.StartServer(t))

	actual := harness.SendConcurrently(4, func() harness.Response { return requestReport(relationship, uuid.New()) })

	require.Equal(t, map[int]int{201: 4}, actual)
	require.Len(t, listReports(relationship), 1)
}

func TestAReportStaysReadableAfterPlusExpires(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	expected := createFinishedReport(server, relationship)

	setPlanExpired(t, server, relationship.UserID)

	require.False(t, relationship.GetQuota().IsPlus)
	require.Equal(t, expected, listReports(relationship)[0])
}

func TestDeletingAnImportRemovesOnlyItsQuotesFromAReport(t *testing.T) {
	server := harness.StartServer(t)
	relationship, chatImport := createImportedRelationship(server)
	relationship.CreateAnswer(nil)
	createFinishedReport(server, relationship)

	relationship.Send("DELETE", "/messages/"+chatImport.MessageID.String(), nil).RequireSuccess()

	quotes := listReportQuotes(listReports(relationship)[0])
	require.NotEmpty(t, quotes)
	for _, actual := range quotes {
		require.EqualValues(t, "typed", actual.Source)
	}
}

func TestDeletingASessionRemovesItsQuotesFromAReport(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	sessionID := relationship.CreateAnswer(harness.Object{"text": privateMarker}).SessionID
	require.Contains(t, fmt.Sprint(createFinishedReport(server, relationship).Content), privateMarker)

	relationship.Send("DELETE", "/sessions/"+sessionID.String(), nil).RequireSuccess()

	require.NotContains(t, fmt.Sprint(listReports(relationship)[0].Content), privateMarker)
}

func TestAReportIsStoredEncrypted(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)

	report := createFinishedReport(server, relationship)

	actual := fmt.Sprint(server.DumpDatabase())
	for _, text := range []string{report.Content.Headline, listReportQuotes(report)[0].Quote} {
		require.NotContains(t, actual, text)
		require.NotContains(t, actual, hex.EncodeToString([]byte(text)))
	}
}

func TestDeletingAReportDeletesItsQuotes(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	report := createFinishedReport(server, relationship)

	relationship.Send("DELETE", "/reports/"+report.ID.String(), nil).RequireSuccess()

	require.Empty(t, listReports(relationship))
	require.Empty(t, server.DumpTable("report_quotes"))
}

func TestAnotherUsersReportsAreNotFound(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	report := createFinishedReport(server, relationship)

	relationship.Client = server.CreatePlusUser()

	requestReport(relationship, uuid.New()).RequireError(404, "not_found")
	relationship.Send("GET", relationship.Path+"/reports", nil).RequireError(404, "not_found")
	relationship.Send("DELETE", "/reports/"+report.ID.String(), nil).RequireError(404, "not_found")
}
