package tests

import (
	"encoding/hex"
	"fmt"
	"path"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

var (
	ownerAnswers   = []int{5, 4, 4, 3, 5, 4, 5, 5, 4, 4, 3, 4}
	partnerAnswers = []int{5, 4, 4, 4, 2, 3, 3, 3, 4, 5, 3, 4}
	jointResult    = &contract.CompatibilityResult{
		Score:   80,
		Shared:  []contract.CompatibilityTopic{"visits", "time", "privacy", "affection"},
		Discuss: []contract.CompatibilityTopic{"conflict", "money"},
	}
)

// participant is one user with their half of a test. Only the owner has a token and a linkPath.
type participant struct {
	*harness.Client
	testID   uuid.UUID
	testPath string
	token    string
	linkPath string
}

func newParticipant(client *harness.Client, response harness.Response) participant {
	test := harness.Decode[contract.CompatibilityTest](response)
	created := participant{Client: client, testID: test.ID, testPath: "/compatibility-tests/" + test.ID.String()}
	if test.LinkURL != nil {
		created.token = path.Base(*test.LinkURL)
		created.linkPath = "/compatibility-links/" + created.token
	}
	return created
}

func sendCompatibilityTest(client *harness.Client, requestID uuid.UUID, answers []int) harness.Response {
	return client.Send("POST", "/compatibility-tests", harness.Object{"requestId": requestID, "context": "couple", "answers": answers})
}

func createWaitingTest(server *harness.Server) (owner participant) {
	client := server.CreateFreeUser()
	return newParticipant(client, sendCompatibilityTest(client, uuid.New(), ownerAnswers))
}

func answerLink(client *harness.Client, owner participant) harness.Response {
	return client.Send("POST", owner.linkPath+"/answers", harness.Object{"answers": partnerAnswers})
}

func createCompleteTest(server *harness.Server) (owner, partner participant) {
	owner, client := createWaitingTest(server), server.CreateFreeUser()
	return owner, newParticipant(client, answerLink(client, owner))
}

func (p participant) getTest() contract.CompatibilityTest {
	return harness.Decode[contract.CompatibilityTest](p.Send("GET", p.testPath, nil))
}

func (p participant) setLabel(label string) harness.Response {
	return p.Send("PUT", p.testPath+"/label", harness.Object{"label": label})
}

func listCompatibilityTests(client *harness.Client, query string) contract.CompatibilityTestPage {
	return harness.Decode[contract.CompatibilityTestPage](client.Send("GET", "/compatibility-tests"+query, nil))
}

func TestBothPeopleGetTheSameCompatibilityResult(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	require.Equal(t, jointResult, owner.getTest().Result)
	require.Equal(t, jointResult, partner.getTest().Result)
	require.Equal(t, jointResult, listCompatibilityTests(partner.Client, "").Items[0].Result)
}

func TestACompatibilityTestNeedsNoConsent(t *testing.T) {
	server := harness.StartServer(t)
	ownerClient, partnerClient := server.CreateUser(devserver.Account{}), server.CreateUser(devserver.Account{})
	owner := newParticipant(ownerClient, sendCompatibilityTest(ownerClient, uuid.New(), ownerAnswers))

	actual := harness.Decode[contract.CompatibilityTest](answerLink(partnerClient, owner))

	require.Equal(t, jointResult, actual.Result)
}

func TestTheOwnerGetsAnEventWhenThePartnerAnswers(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)
	server.Service.Close() // Waits until the event of the creation is published.
	events := owner.SubscribeToEvents()

	answerLink(server.CreateFreeUser(), owner).RequireSuccess()

	actual, err := events.WaitForTopic("compatibility")
	require.NoError(t, err)
	require.Equal(t, owner.testID.String(), actual["id"])
}

func TestARepeatedRequestIDCreatesOneCompatibilityTest(t *testing.T) {
	client, requestID := harness.StartServer(t).CreateFreeUser(), uuid.New()

	actual := harness.SendConcurrently(4, func() harness.Response { return sendCompatibilityTest(client, requestID, ownerAnswers) })

	require.Equal(t, map[int]int{201: 4}, actual)
	require.Len(t, listCompatibilityTests(client, "").Items, 1)
}

func TestAnswersMustBeTwelveValuesFromOneToFive(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	for _, answers := range [][]int{
		nil,
		ownerAnswers[1:],
		append([]int{3}, ownerAnswers...),
		append([]int{0}, ownerAnswers[1:]...),
		append([]int{6}, ownerAnswers[1:]...),
	} {
		sendCompatibilityTest(client, uuid.New(), answers).RequireError(400, "invalid_request")
	}
}

func TestCompatibilityTestsArePagedNewestFirst(t *testing.T) {
	older := createWaitingTest(harness.StartServer(t))
	newer := newParticipant(older.Client, sendCompatibilityTest(older.Client, uuid.New(), ownerAnswers))

	firstPage := listCompatibilityTests(older.Client, "?limit=1")
	secondPage := listCompatibilityTests(older.Client, "?limit=1&cursor="+*firstPage.NextCursor)

	require.Equal(t, newer.testID, firstPage.Items[0].ID)
	require.Equal(t, older.testID, secondPage.Items[0].ID)
}

func TestALabelIsTrimmedAndPrivate(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	owner.setLabel(" أنا وفيصل\u200f ").RequireSuccess()

	require.Equal(t, "أنا وفيصل", *owner.getTest().Label)
	require.Nil(t, partner.getTest().Label)
}

func TestALabelIsLimitedToFortyCodePoints(t *testing.T) {
	owner := createWaitingTest(harness.StartServer(t))

	owner.setLabel(strings.Repeat("🌹", 40)).RequireSuccess()
	owner.setLabel(strings.Repeat("ن", 41)).RequireError(400, "invalid_request")
}

func TestThePartnerCannotReachTheOwnersHalf(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	partner.Send("GET", owner.testPath, nil).RequireError(404, "not_found")
	partner.Send("PUT", owner.testPath+"/label", harness.Object{"label": "x"}).RequireError(404, "not_found")
	partner.Send("POST", owner.testPath+"/renewals", nil).RequireError(404, "not_found")
	partner.Send("DELETE", owner.testPath, nil).RequireError(404, "not_found")
}

func TestAnswersLabelsAndTokensAreNotStoredOrLoggedInPlaintext(t *testing.T) {
	server := harness.StartServer(t)
	owner, _ := createCompleteTest(server)
	owner.setLabel(privateMarker).RequireSuccess()

	actual := fmt.Sprint(server.DumpDatabase()) + server.ReadLogs()

	for _, plaintext := range []string{privateMarker, owner.token, "5,4,4,"} {
		require.NotContains(t, actual, plaintext)
		require.NotContains(t, actual, hex.EncodeToString([]byte(plaintext)))
	}
}

func TestDeletingATestShowsItAsRemovedToTheOtherPerson(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	partner.Send("DELETE", partner.testPath, nil).RequireSuccess()

	require.Empty(t, listCompatibilityTests(partner.Client, "").Items)
	require.EqualValues(t, "removed", owner.getTest().Status)
	require.Nil(t, owner.getTest().Result)
}

func TestDeletingAnAccountLeavesOnlyTheOtherPersonsRemovedTest(t *testing.T) {
	for _, deletedRole := range []string{"owner", "partner"} {
		t.Run(deletedRole, func(t *testing.T) {
			server := harness.StartServer(t)
			deleted, remaining := createCompleteTest(server)
			if deletedRole == "partner" {
				deleted, remaining = remaining, deleted
			}

			deleted.Send("DELETE", "/me", nil).RequireSuccess()

			require.EqualValues(t, "removed", remaining.getTest().Status)
			require.Nil(t, remaining.getTest().Result)
			require.Len(t, server.DumpTable("compatibility_tests"), 1)
			require.NotContains(t, fmt.Sprint(server.DumpDatabase()), deleted.UserID.String())
		})
	}
}

func TestTheOtherPersonGetsAnEventWhenTheResultIsRemoved(t *testing.T) {
	for _, deletedResource := range []string{"test", "account"} {
		t.Run(deletedResource, func(t *testing.T) {
			server := harness.StartServer(t)
			owner, partner := createCompleteTest(server)
			pathsByResource := map[string]string{"test": partner.testPath, "account": "/me"}
			server.Service.Close() // Waits until the events of the completion are published.
			events := owner.SubscribeToEvents()

			partner.Send("DELETE", pathsByResource[deletedResource], nil).RequireSuccess()

			actual, err := events.WaitForTopic("compatibility")
			require.NoError(t, err)
			require.Equal(t, owner.testID.String(), actual["id"])
		})
	}
}
