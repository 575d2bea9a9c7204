package tests

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

func TestAPromptHoldsTheMemoryOfItsRelationshipOnly(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	friend, other := client.CreateRelationship(), client.CreateRelationship()
	friend.CreateAnswer(harness.Object{"text": "سالفة العزيمة"})
	other.CreateAnswer(harness.Object{"text": "سالفة السفر"})
	server.RunJobs()
	listRequests := server.RecordModelRequests()

	friend.CreateAnswer(harness.Object{"text": "موضوع جديد"})

	require.Contains(t, listRequests()[0].UserContent, "سالفة العزيمة")
	require.NotContains(t, listRequests()[0].UserContent, "سالفة السفر")
}

func TestAnOutcomeFeedsTheMemory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()

	setOutcome(relationship.Client, relationship.CreateAnswer(nil).SessionID, "تصالحنا")
	server.RunJobs()

	require.Contains(t, relationship.GetMemory(), "تصالحنا")
}

func TestAReadingDuringAMemoryUpdateIsRemembered(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(harness.Object{"text": "سالفة العزيمة"})
	server.RunDuringModelCall(func() { relationship.CreateAnswer(harness.Object{"text": "سالفة السفر"}) })

	server.RunJobs()

	require.Regexp(t, "(?s)سالفة العزيمة.*سالفة السفر", relationship.GetMemory())
}

func TestDeletingASessionClearsTheMemoryAndRebuildsItFromTheRest(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(harness.Object{"text": "سالفة العزيمة"})
	sessionID := relationship.CreateAnswer(harness.Object{"text": "سالفة السفر"}).SessionID
	server.RunJobs()

	relationship.Send("DELETE", "/sessions/"+sessionID.String(), nil).RequireSuccess()

	require.Empty(t, relationship.GetMemory())
	server.RunJobs()
	require.Equal(t, "حكيتي لي: سالفة العزيمة.", relationship.GetMemory())
}

func TestARebuildDoesNotRestoreErasedMemory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)
	server.RunJobs()
	relationship.Send("DELETE", relationship.Path+"/memory", nil).RequireSuccess()

	relationship.Send("DELETE", "/messages/"+relationship.CreateAnswer(nil).ID.String(), nil).RequireSuccess()
	server.RunJobs()

	require.Empty(t, relationship.GetMemory())
}

func TestWithdrawingConsentClearsEveryMemoryAndKeepsTheReadings(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	first, second := client.CreateRelationship(), client.CreateRelationship()
	first.CreateAnswer(nil)
	second.CreateAnswer(nil)
	server.RunJobs()

	client.UpdateUser(harness.Object{"consentAnalysis": false})

	require.Empty(t, first.GetMemory()+second.GetMemory())
	require.Len(t, server.DumpTable("readings"), 2)
}

func TestWithdrawingConsentLeavesOtherUsersMemory(t *testing.T) {
	server := harness.StartServer(t)
	other := server.CreateFreeUser().CreateRelationship()
	other.CreateAnswer(nil)
	server.RunJobs()

	server.CreateFreeUser().UpdateUser(harness.Object{"consentAnalysis": false})

	require.NotEmpty(t, other.GetMemory())
}

func TestWithdrawingConsentDuringAMemoryUpdateWritesNothing(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)
	server.RunDuringModelCall(func() { relationship.UpdateUser(harness.Object{"consentAnalysis": false}) })

	server.RunJobs()

	require.Empty(t, relationship.GetMemory())
}

func TestAnOutcomeWithoutConsentNeverReachesTheModel(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	sessionID := relationship.CreateAnswer(nil).SessionID
	relationship.UpdateUser(harness.Object{"consentAnalysis": false})
	listRequests := server.RecordModelRequests()

	setOutcome(relationship.Client, sessionID, "تصالحنا")
	server.RunJobs()

	require.Empty(t, listRequests())
}

func TestARefusedEntryDoesNotBlockTheMemory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(harness.Object{"text": privateMarker})
	relationship.CreateAnswer(harness.Object{"text": "سالفة السفر"})
	server.LanguageModel.InterceptRequests(func(request fake.ModelRequest) fake.ModelBehavior {
		if strings.Contains(request.UserContent, privateMarker) {
			return fake.ModelBehavior{Mode: fake.ModeRefuse}
		}
		return fake.ModelBehavior{}
	})

	server.RunJobs()

	require.Equal(t, "حكيتي لي: سالفة السفر.", relationship.GetMemory())
}

func TestAReplacedOutcomeLeavesTheMemory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	sessionID := relationship.CreateAnswer(nil).SessionID
	setOutcome(relationship.Client, sessionID, privateMarker)
	server.RunJobs()

	setOutcome(relationship.Client, sessionID, "تصالحنا")
	server.RunJobs()

	require.NotContains(t, relationship.GetMemory(), privateMarker)
}

func TestRegenerateDoesNotRestoreErasedMemory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	answer := relationship.CreateAnswer(nil)
	relationship.Send("DELETE", relationship.Path+"/memory", nil).RequireSuccess()

	regenerateReading(relationship.Client, answer.ID).RequireSuccess()
	server.RunJobs()

	require.Empty(t, relationship.GetMemory())
}
