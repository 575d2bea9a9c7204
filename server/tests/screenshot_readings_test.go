package tests

import (
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

const lastScreenshotText = "يصير خير"

func swapAuthors(client *harness.Client, messageID, requestID uuid.UUID) harness.Response {
	return client.Send("POST", fmt.Sprintf("/messages/%s/regenerations", messageID), harness.Object{"requestId": requestID, "swapsAuthors": true})
}

// findLastQuote returns the quote of lastScreenshotText, or the zero value.
func findLastQuote(response harness.Response) contract.Evidence {
	for _, evidence := range harness.Decode[contract.Exchange](response).AssistantMessage.Reading.Evidence {
		if evidence.Quote == lastScreenshotText {
			return evidence
		}
	}
	return contract.Evidence{}
}

func TestAScreenshotReadingQuotesTheTranscript(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()

	actual := findLastQuote(relationship.SendImages(relationship.CreateImage()))

	require.EqualValues(t, "them", actual.Author)
	require.EqualValues(t, "image", actual.Source)
}

func TestAScreenshotReadingCreatesASnapshot(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()

	relationship.CreateScreenshotExchange()

	require.Len(t, relationship.ListSnapshots(), 1)
}

func TestOnlyTheTranscriptionRequestCarriesTheImage(t *testing.T) {
	server := harness.StartServer(t)
	listRequests := server.RecordModelRequests()

	server.CreatePlusUser().CreateRelationship().CreateScreenshotExchange()

	require.Equal(t, [][]byte{fake.Screenshot}, listRequests()[0].Images)
	require.Empty(t, listRequests()[1].Images)
}

func TestAQuoteThatIsNotInTheTranscriptFailsTheReading(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	server.SetModelMode(fake.ModeInventedQuotes)

	relationship.SendImages(relationship.CreateImage()).RequireError(503, "no_evidence")
}

func TestARepeatedScreenshotMessageGetsTheStoredExchange(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	body := harness.Object{"requestId": uuid.New(), "imageIds": []uuid.UUID{relationship.CreateImage()}}
	expected := relationship.CreateAnswer(body)

	require.Equal(t, expected, relationship.CreateAnswer(body))
}

func TestAMessageListsItsImagesInTheOrderSent(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	firstID, secondID := relationship.CreateImage(), relationship.CreateImage()
	sessionID := harness.Decode[contract.Exchange](relationship.SendImages(secondID, firstID)).UserMessage.SessionID

	actual := *relationship.ListMessages(sessionID)[1].Images

	require.Equal(t, []contract.Image{{ID: secondID, Width: 720, Height: 1120}, {ID: firstID, Width: 720, Height: 1120}}, actual)
}

func TestAMessageNeedsTextOrOneToThreeDistinctImages(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	imageID := relationship.CreateImage()

	for _, imageIDs := range [][]uuid.UUID{{}, {imageID, imageID}, {imageID, uuid.New(), uuid.New(), uuid.New()}} {
		relationship.SendImages(imageIDs...).RequireError(400, "invalid_request")
	}
}

func TestAMessageClaimsOnlyUnclaimedUploadsOfItsRelationship(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	imageID := relationship.CreateImage()

	server.CreatePlusUser().CreateRelationship().SendImages(imageID).RequireError(409, "image_expired")
	relationship.CreateRelationship().SendImages(imageID).RequireError(409, "image_expired")
	relationship.SendImages(imageID).RequireSuccess()
	relationship.SendImages(imageID).RequireError(409, "image_expired")
}

func TestAFlaggedScreenshotGetsSupportWithoutChargeOrAnotherModelCall(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	expected := relationship.GetQuota().Remaining
	server.SetModelMode(fake.ModeFlagViolence)
	imageID := relationship.CreateImage()
	server.SetModelMode(fake.ModeFail)

	actual := harness.Decode[contract.Exchange](relationship.SendImages(imageID)).AssistantMessage

	require.EqualValues(t, "violence", *actual.SupportRisk)
	require.Equal(t, expected, relationship.GetQuota().Remaining)
}

func TestASupportMessageRefundsOnlyItsOwnImages(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	relationship.CreateScreenshotExchange()
	firstID, secondID := relationship.CreateImage(), relationship.CreateImage()
	server.SetModelMode(fake.ModeFlagSelfHarm)

	relationship.SendImages(firstID, secondID).RequireSuccess()

	require.Equal(t, 19, relationship.GetQuota().Remaining.Images)
}

func TestALaterQuestionInTheSessionSeesTheTranscript(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	sessionID := relationship.CreateScreenshotExchange().UserMessage.SessionID
	listRequests := server.RecordModelRequests()

	relationship.CreateAnswer(harness.Object{"sessionId": sessionID})

	require.Contains(t, listRequests()[0].UserContent, `"author":"them","text":"هذي ثالث مرة"`)
}

func TestSwappedAuthorsStayThroughALaterRegenerate(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	messageID := relationship.CreateScreenshotExchange().AssistantMessage.ID

	require.EqualValues(t, "me", findLastQuote(swapAuthors(relationship.Client, messageID, uuid.New())).Author)
	require.EqualValues(t, "me", findLastQuote(regenerateReading(relationship.Client, messageID)).Author)
}

func TestARepeatedSwapAppliesOnceForOneReplyAndNoImage(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	messageID, requestID := relationship.CreateScreenshotExchange().AssistantMessage.ID, uuid.New()
	expected := relationship.GetQuota().Remaining
	expected.Replies--

	swapAuthors(relationship.Client, messageID, requestID).RequireSuccess()

	require.EqualValues(t, "me", findLastQuote(swapAuthors(relationship.Client, messageID, requestID)).Author)
	require.Equal(t, expected, relationship.GetQuota().Remaining)
}

func TestAFailedSwapKeepsTheAuthors(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	messageID := relationship.CreateScreenshotExchange().AssistantMessage.ID
	server.SetModelMode(fake.ModeFail)

	swapAuthors(relationship.Client, messageID, uuid.New()).RequireError(503, "model_failed")

	server.SetModelMode(fake.ModeNormal)
	require.EqualValues(t, "them", findLastQuote(regenerateReading(relationship.Client, messageID)).Author)
}

func TestATypedMessageHasNoAuthorsToSwap(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()

	swapAuthors(relationship.Client, relationship.CreateAnswer(nil).ID, uuid.New()).RequireError(400, "invalid_request")
}
