package tests

import (
	"strings"
	"sync/atomic"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

func TestReportProgressAdvancesWithEachModelCall(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	percents := make(chan int, 10)
	server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		percents <- listReports(relationship)[0].ProgressPercent
		return fake.ModelBehavior{}
	})

	percents <- createFinishedReport(server, relationship).ProgressPercent

	for _, expected := range []int{0, 20, 40, 60, 80, 100} {
		require.Equal(t, expected, <-percents)
	}
}

func TestReportPromptsAreBoundedForALongHistory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	for range 40 {
		relationship.CreateAnswer(harness.Object{"text": strings.Repeat("كلام ", 800)})
	}
	server.RunJobs()
	listRequests := server.RecordModelRequests()

	createFinishedReport(server, relationship)

	require.Len(t, listRequests(), 5)
	for _, actual := range listRequests() {
		require.Less(t, utf8.RuneCountInString(actual.UserContent), 16_000)
	}
}

func TestAReportWithOnlyInventedQuotesFailsWithoutCharge(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	server.SetModelMode(fake.ModeInventedQuotes)
	startReport(relationship)

	exhaustJobAttempts(server)

	require.EqualValues(t, "no_evidence", *listReports(relationship)[0].ErrorCode)
	require.Equal(t, 5, relationship.GetQuota().Remaining.Reports)
}

func TestANewReportReplacesAFailedOne(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	server.SetModelMode(fake.ModeFail)
	startReport(relationship)
	exhaustJobAttempts(server)
	server.SetModelMode(fake.ModeNormal)

	actual := createFinishedReport(server, relationship)

	require.EqualValues(t, "done", actual.Status)
	require.Len(t, listReports(relationship), 1)
}

func TestARiskReplacesTheReportWithUnchargedSupport(t *testing.T) {
	server := harness.StartServer(t)
	relationship, chatImport := createImportedRelationship(server)
	server.SetModelMode(fake.ModeFlagViolence)

	actual := createFinishedReport(server, relationship)

	require.EqualValues(t, "violence", *actual.SupportRisk)
	require.Nil(t, actual.Content)
	require.Nil(t, relationship.GetSession(chatImport.SessionID).FollowUpAt)
	require.Equal(t, 5, relationship.GetQuota().Remaining.Reports)
}

func TestAnInterruptedReportStopsCallingTheModelAndWritesNothing(t *testing.T) {
	for title, interrupt := range map[string]func(harness.Relationship) harness.Response{
		"consent withdrawn": func(relationship harness.Relationship) harness.Response {
			return relationship.Send("PATCH", "/me", harness.Object{"consentAnalysis": false})
		},
		"relationship deleted": func(relationship harness.Relationship) harness.Response {
			return relationship.Send("DELETE", relationship.Path, nil)
		},
		"session deleted": func(relationship harness.Relationship) harness.Response {
			return relationship.Send("DELETE", "/sessions/"+relationship.ListSessions()[0].ID.String(), nil)
		},
		"report deleted": func(relationship harness.Relationship) harness.Response {
			return relationship.Send("DELETE", "/reports/"+listReports(relationship)[0].ID.String(), nil)
		},
	} {
		for callName, expectedCallCount := range map[string]int32{"first": 1, "last": 5} {
			t.Run(title+" during the "+callName+" call", func(t *testing.T) {
				server := harness.StartServer(t)
				relationship, _ := createImportedRelationship(server)
				startReport(relationship)
				var callCount atomic.Int32
				server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
					if callCount.Add(1) == expectedCallCount {
						interrupt(relationship).RequireSuccess()
					}
					return fake.ModelBehavior{}
				})

				server.RunJobs()

				require.Equal(t, expectedCallCount, callCount.Load())
				require.Equal(t, 5, relationship.GetQuota().Remaining.Reports)
				require.NotRegexp(t, "done|analysing", server.DumpTable("deep_reports"))
				require.Empty(t, server.DumpTable("report_quotes"))
			})
		}
	}
}
