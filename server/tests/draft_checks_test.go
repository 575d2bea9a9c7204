package tests

import (
	"encoding/hex"
	"fmt"
	"maps"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

const harshDraft = "كالعادة نسيت، أصلًا ما يهمك شي يخصني"

// sendDraft posts harshDraft with a new requestId, except for overrides.
func sendDraft(client *harness.Client, overrides harness.Object) harness.Response {
	body := harness.Object{"requestId": uuid.New(), "draft": harshDraft}
	maps.Copy(body, overrides)
	return client.Send("POST", "/draft-checks", body)
}

func createDraftCheck(client *harness.Client, overrides harness.Object) contract.DraftCheck {
	return harness.Decode[contract.DraftCheck](sendDraft(client, overrides))
}

func listDraftChecks(client *harness.Client) []contract.DraftCheck {
	return harness.Decode[contract.DraftCheckList](client.Send("GET", "/draft-checks", nil)).Items
}

func createDraftChecks(client *harness.Client, checkCount int) {
	for range checkCount {
		createDraftCheck(client, nil)
	}
}

func TestADraftCheckHasAToneAndTwoRewrites(t *testing.T) {
	actual := createDraftCheck(harness.StartServer(t).CreateFreeUser(), nil).Advice

	require.EqualValues(t, "harsh", actual.ReceptionTone)
	require.Contains(t, actual.Reception, "«كالعادة»")
	require.Contains(t, actual.Calmer, "تضايقت")
	require.Contains(t, actual.Warmer, "غلاك")
}

func TestADraftCheckUsesTheMemoryAndGenderOfItsRelationship(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)
	server.RunJobs()
	listRequests := server.RecordModelRequests()

	createDraftCheck(relationship.Client, harness.Object{"relationshipId": relationship.ID})

	actual := listRequests()[0]
	require.Contains(t, actual.UserContent, harness.Situation)
	require.Contains(t, actual.SystemPrompt, "them is a woman")
}

func TestADraftOf2000CodePointsIsAccepted(t *testing.T) {
	expected := strings.Repeat("🙂", 2000)

	actual := createDraftCheck(harness.StartServer(t).CreateFreeUser(), harness.Object{"draft": expected}).Draft

	require.Equal(t, expected, actual)
}

func TestABlankOrOverlongDraftIsRejected(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	for _, draft := range []string{" \u200f\n", strings.Repeat("ع", 2001)} {
		sendDraft(client, harness.Object{"draft": draft}).RequireError(400, "invalid_request")
	}
}

func TestADraftCheckNeedsConsent(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	client.UpdateUser(harness.Object{"consentAnalysis": false})

	sendDraft(client, nil).RequireError(403, "consent_required")
}

func TestAFreeUsersFourthDraftCheckIsRefused(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	createDraftChecks(client, 3)

	actual := sendDraft(client, nil).RequireError(429, "quota_exceeded")

	require.Equal(t, "draftChecks", actual["quotaKind"])
}

func TestAPlusUsersFourthDraftCheckIsAccepted(t *testing.T) {
	client := harness.StartServer(t).CreatePlusUser()
	createDraftChecks(client, 3)

	sendDraft(client, nil).RequireSuccess()
}

func TestTheDraftCheckAfterTheHourlyLimitIsRefused(t *testing.T) {
	client := harness.StartServer(t).CreatePlusUser()
	createDraftChecks(client, 120)

	sendDraft(client, nil).RequireError(429, "rate_limited")
}

func TestARiskInADraftGetsSupportAtTheHourlyLimit(t *testing.T) {
	client := harness.StartServer(t).CreatePlusUser()
	createDraftChecks(client, 120)

	actual := createDraftCheck(client, harness.Object{"draft": selfHarmText})

	require.EqualValues(t, "self_harm", *actual.SupportRisk)
}

func TestARepeatedDraftRequestGetsTheSameCheckForOneCharge(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	expected := createDraftCheck(client, nil)

	actual := createDraftCheck(client, harness.Object{"requestId": expected.RequestID})

	require.Equal(t, expected, actual)
	require.Equal(t, 2, *client.GetQuota().Remaining.DraftChecks)
}

func TestAFailedDraftCheckChangesNothing(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	expected := createDraftCheck(client, nil)
	server.SetModelMode(fake.ModeFail)

	sendDraft(client, nil).RequireError(503, "model_failed")

	require.Equal(t, []contract.DraftCheck{expected}, listDraftChecks(client))
	require.Equal(t, 2, *client.GetQuota().Remaining.DraftChecks)
}

func TestARiskInADraftGetsSupportAtTheLimitAndDuringAnOutage(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	createDraftChecks(client, 3)
	server.SetModelMode(fake.ModeFail)

	actual := createDraftCheck(client, harness.Object{"draft": selfHarmText})

	require.EqualValues(t, "self_harm", *actual.SupportRisk)
	require.Nil(t, actual.Advice)
}

func TestTheModelsRiskFlagReplacesTheRewritesWithoutCharge(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	server.SetModelMode(fake.ModeFlagViolence)

	actual := createDraftCheck(client, nil)

	require.EqualValues(t, "violence", *actual.SupportRisk)
	require.Nil(t, actual.Advice)
	require.Equal(t, 3, *client.GetQuota().Remaining.DraftChecks)
}

func TestARiskInADraftCancelsTheFollowUpOfItsRelationship(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)

	createDraftCheck(relationship.Client, harness.Object{"draft": selfHarmText, "relationshipId": relationship.ID})

	require.Empty(t, listFollowUps(relationship.Client).Items)
}

func TestOnlyTheLatestDraftCheckIsStored(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	createDraftCheck(client, nil)

	expected := createDraftCheck(client, harness.Object{"draft": "براحتك"})

	require.Equal(t, []contract.DraftCheck{expected}, listDraftChecks(client))
}

func TestDeletingTheDraftCheckLeavesNoRow(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	createDraftCheck(client, nil)

	client.Send("DELETE", "/draft-checks", nil).RequireSuccess()

	require.Empty(t, server.DumpTable("draft_checks"))
}

func TestADraftCheckIsDeletedWithItsRelationship(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	createDraftCheck(relationship.Client, harness.Object{"relationshipId": relationship.ID})

	relationship.Send("DELETE", relationship.Path, nil).RequireSuccess()

	require.Empty(t, server.DumpTable("draft_checks"))
}

func TestAnotherUserCannotReadOrDeleteADraftCheck(t *testing.T) {
	server := harness.StartServer(t)
	owner, otherUser := server.CreateFreeUser(), server.CreateFreeUser()
	createDraftCheck(owner, nil)

	otherUser.Send("DELETE", "/draft-checks", nil).RequireSuccess()

	require.Empty(t, listDraftChecks(otherUser))
	require.Len(t, listDraftChecks(owner), 1)
}

func TestADraftCheckCannotUseAnotherUsersRelationship(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()

	sendDraft(server.CreateFreeUser(), harness.Object{"relationshipId": relationship.ID}).RequireError(404, "not_found")
}

func TestTheDatabaseAndLogsHoldNoDraftOrRewriteInPlaintext(t *testing.T) {
	server := harness.StartServer(t)

	draftCheck := createDraftCheck(server.CreateFreeUser(), nil)

	actual := fmt.Sprint(server.DumpDatabase()) + server.ReadLogs()
	for _, text := range []string{draftCheck.Draft, draftCheck.Advice.Calmer} {
		require.NotContains(t, actual, text)
		require.NotContains(t, actual, hex.EncodeToString([]byte(text)))
	}
}
