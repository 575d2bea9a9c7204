package tests

import (
	"context"
	"fmt"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func regenerateReading(client *harness.Client, messageID uuid.UUID) harness.Response {
	return client.Send("POST", fmt.Sprintf("/messages/%s/regenerations", messageID), harness.Object{"requestId": uuid.New()})
}

func TestAReadingQuotesTheTypedText(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	actual := relationship.CreateAnswer(nil).Reading

	require.Equal(t, []contract.Evidence{{Quote: "عادي تعودت، سوّي اللي يريحك", Author: "them", Source: "typed"}}, actual.Evidence)
}

func TestAReadingNeedsConsent(t *testing.T) {
	server := harness.StartServer(t)
	listRequests := server.RecordModelRequests()

	server.CreateUser(devserver.Account{}).CreateRelationship().SendMessage(nil).RequireError(403, "consent_required")

	require.Empty(t, listRequests())
}

func TestAFailedReadingIsNeitherStoredNorCharged(t *testing.T) {
	for mode, expected := range map[fake.ModelMode]struct {
		status int
		code   contract.ErrorCode
	}{
		fake.ModeFail:           {503, "model_failed"},
		fake.ModeThrottle:       {503, "model_failed"},
		fake.ModeMalformed:      {503, "model_failed"},
		fake.ModeInventedQuotes: {503, "no_evidence"},
		fake.ModeRefuse:         {422, "content_filtered"},
	} {
		t.Run(string(mode), func(t *testing.T) {
			server := harness.StartServer(t)
			relationship := server.CreateFreeUser().CreateRelationship()
			server.SetModelMode(mode)

			relationship.SendMessage(nil).RequireError(expected.status, expected.code)

			require.Equal(t, 10, relationship.GetQuota().Remaining.Replies)
			require.Empty(t, relationship.ListSessions())
		})
	}
}

func TestThePromptHoldsTheSessionButNoNameOrEmail(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateUser(devserver.Account{Email: email, HasConsent: true}).CreateRelationship()
	sessionID := relationship.CreateAnswer(nil).SessionID
	listRequests := server.RecordModelRequests()

	relationship.CreateAnswer(harness.Object{"sessionId": sessionID, "text": "طيب وش أقول لها؟"})

	actual := listRequests()[0]
	require.Contains(t, actual.UserContent, harness.Situation)
	require.NotRegexp(t, "نورة|"+email, actual.SystemPrompt+actual.UserContent)
}

func TestAReadingFinishesAfterTheClientDisconnects(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	ctx, disconnect := context.WithCancel(t.Context())
	server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		disconnect()
		return fake.ModelBehavior{Delay: 200 * time.Millisecond}
	})
	body := harness.Object{"requestId": uuid.New(), "text": harness.Situation, "helpStyle": "direct"}

	_, err := http.DefaultClient.Do(relationship.BuildRequest(ctx, "POST", relationship.Path+"/messages", body))

	require.ErrorIs(t, err, context.Canceled)
	server.WaitUntil(func() bool { return len(relationship.ListSessions()) == 1 })
}

func TestWithdrawingConsentDuringAReadingStoresNothingEvenIfItIsGivenAgain(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	server.RunDuringModelCall(func() {
		relationship.UpdateUser(harness.Object{"consentAnalysis": false})
		relationship.UpdateUser(harness.Object{"consentAnalysis": true})
	})

	relationship.SendMessage(nil).RequireError(409, "analysis_cancelled")

	require.Empty(t, server.DumpTable("messages"))
}

func TestRegenerateReplacesTheReadingForOneReply(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	original := relationship.CreateAnswer(nil)

	regenerateReading(relationship.Client, original.ID).RequireSuccess()

	actual := relationship.ListMessages(original.SessionID)
	require.Len(t, actual, 2)
	require.NotEqual(t, original.Reading.Situation, actual[0].Reading.Situation)
	require.Equal(t, 8, relationship.GetQuota().Remaining.Replies)
}

func TestAFailedRegenerateKeepsTheReading(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	expected := relationship.CreateAnswer(nil)
	server.SetModelMode(fake.ModeFail)

	regenerateReading(relationship.Client, expected.ID).RequireError(503, "model_failed")

	require.Equal(t, expected, relationship.ListMessages(expected.SessionID)[0])
}

func TestTextIsLimitedToFourThousandCodePoints(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	relationship.SendMessage(harness.Object{"text": strings.Repeat("😀", 4000)}).RequireSuccess()
	relationship.SendMessage(harness.Object{"text": strings.Repeat("😀", 4001)}).RequireError(400, "invalid_request")
}
