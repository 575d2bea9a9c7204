package tests

import (
	"strings"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/tests/harness"
)

// supportScenarios each give a relationship one self-harm support message.
var supportScenarios = map[string]func(*harness.Server, harness.Relationship){
	"typed situation": func(_ *harness.Server, relationship harness.Relationship) {
		relationship.CreateAnswer(harness.Object{"text": selfHarmText})
	},
	"outcome note": func(_ *harness.Server, relationship harness.Relationship) {
		setOutcome(relationship.Client, relationship.CreateAnswer(nil).SessionID, selfHarmText)
	},
	"import": func(server *harness.Server, relationship harness.Relationship) {
		server.SetModelMode(fake.ModeFlagSelfHarm)
		relationship.CreateImport(120)
		server.RunJobs()
		server.SetModelMode(fake.ModeNormal)
	},
	"outcome note of an import": func(server *harness.Server, relationship harness.Relationship) {
		chatImport := relationship.CreateImport(120)
		server.RunJobs()
		setOutcome(relationship.Client, chatImport.SessionID, selfHarmText)
	},
}

// captureReportInput returns the input of a new report's first model call.
func captureReportInput(server *harness.Server, relationship harness.Relationship) string {
	server.RunJobs()
	listRequests := server.RecordModelRequests()
	createFinishedReport(server, relationship)
	return listRequests()[0].UserContent
}

func TestARecentSupportMessageReplacesAReportThatTheModelWouldNotFlag(t *testing.T) {
	for title, createSupportMessage := range supportScenarios {
		t.Run(title, func(t *testing.T) {
			server := harness.StartServer(t)
			relationship, _ := createImportedRelationship(server)
			createSupportMessage(server, relationship)

			actual := createFinishedReport(server, relationship)

			require.Nil(t, actual.Content)
			require.Equal(t, new(contract.SupportRisk("self_harm")), actual.SupportRisk)
		})
	}
}

func TestASupportMessageDuringTheJobReplacesTheReport(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	createSupportMessage := sync.OnceFunc(func() { relationship.CreateAnswer(harness.Object{"text": selfHarmText}) })
	server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		createSupportMessage()
		return fake.ModelBehavior{}
	})

	actual := createFinishedReport(server, relationship)

	require.NotNil(t, actual.SupportRisk)
	require.Equal(t, 5, relationship.GetQuota().Remaining.Reports)
}

func TestAnOldSupportMessageStaysInTheReportsInput(t *testing.T) {
	for title, createSupportMessage := range supportScenarios {
		t.Run(title, func(t *testing.T) {
			server := harness.StartServer(t)
			relationship := server.CreatePlusUser().CreateRelationship()
			createSupportMessage(server, relationship)
			server.Clock.AdvanceTime(40 * 24 * time.Hour)
			purchasePlan(server, relationship.Client, model.PlanPlusWeekly)
			for range 16 {
				relationship.CreateAnswer(nil)
			}

			actual := captureReportInput(server, relationship)

			require.Contains(t, actual, "self_harm")
		})
	}
}

func TestAnOutcomeAppearsOnceInTheReportsInput(t *testing.T) {
	server := harness.StartServer(t)
	relationship, _ := createImportedRelationship(server)
	sessionID := relationship.CreateAnswer(nil).SessionID
	relationship.CreateAnswer(harness.Object{"sessionId": sessionID})
	setOutcome(relationship.Client, sessionID, privateMarker)

	actual := captureReportInput(server, relationship)

	require.Equal(t, 1, strings.Count(actual, privateMarker))
}

func TestTheOutcomeOfAnImportAppearsInTheReportsInput(t *testing.T) {
	server := harness.StartServer(t)
	relationship, chatImport := createImportedRelationship(server)
	setOutcome(relationship.Client, chatImport.SessionID, privateMarker)

	actual := captureReportInput(server, relationship)

	require.Contains(t, actual, privateMarker)
}
