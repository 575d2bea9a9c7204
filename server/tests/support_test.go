package tests

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

const selfHarmText = "تعبت من كل شي وأفكر أنتحر"

func TestADetectedRiskGetsSupportAtTheLimitAndDuringAnOutage(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	exhaustReplies(relationship)
	server.SetModelMode(fake.ModeFail)

	actual := relationship.CreateAnswer(harness.Object{"text": selfHarmText})

	require.EqualValues(t, "self_harm", *actual.SupportRisk)
	require.Nil(t, actual.Reading)
}

func TestTheModelsRiskFlagReplacesTheAdviceWithoutCharge(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	server.SetModelMode(fake.ModeFlagViolence)

	actual := relationship.CreateAnswer(nil)

	require.EqualValues(t, "violence", *actual.SupportRisk)
	require.Nil(t, actual.Reading)
	require.Equal(t, 10, relationship.GetQuota().Remaining.Replies)
}

func TestASupportMessageCancelsThePendingFollowUp(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)

	relationship.CreateAnswer(harness.Object{"text": selfHarmText})

	require.Empty(t, listFollowUps(relationship.Client).Items)
}

func TestAffectionateHyperboleGetsANormalReading(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	require.NotNil(t, relationship.CreateAnswer(harness.Object{"text": "قالت لي: أموت فيك"}).Reading)
}

func TestARiskInAnOutcomeNoteGetsSupport(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	actual := setOutcome(client, client.CreateRelationship().CreateAnswer(nil).SessionID, "زوجي ضربني وخنقني")

	require.EqualValues(t, "violence", *actual.SupportRisk)
}

func TestTheCountryFollowsTheTimeZoneUntilItIsChosen(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	require.EqualValues(t, "OM", client.UpdateUser(harness.Object{"timeZone": "Asia/Muscat"}).Country)
	client.UpdateUser(harness.Object{"country": "QA"})
	require.EqualValues(t, "QA", client.UpdateUser(harness.Object{"timeZone": "Europe/London"}).Country)
}

func TestRegenerateDoesNotRestoreAFollowUpThatSupportCancelled(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	answer := relationship.CreateAnswer(nil)
	relationship.CreateAnswer(harness.Object{"sessionId": answer.SessionID, "text": selfHarmText})

	regenerateReading(relationship.Client, answer.ID).RequireSuccess()

	require.Empty(t, listFollowUps(relationship.Client).Items)
}

func TestADetectedRiskIsNotStoredWithoutConsent(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	relationship.UpdateUser(harness.Object{"consentAnalysis": false})

	relationship.SendMessage(harness.Object{"text": selfHarmText}).RequireError(403, "consent_required")
}

func TestARiskInAnOutcomeNoteStaysOutOfTheMemory(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()

	setOutcome(relationship.Client, relationship.CreateAnswer(nil).SessionID, selfHarmText)
	server.RunJobs()

	require.NotContains(t, relationship.GetMemory(), selfHarmText)
}
