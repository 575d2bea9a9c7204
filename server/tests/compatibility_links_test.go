package tests

import (
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

const linkLifetime = 7 * 24 * time.Hour

func getLink(client *harness.Client, linkPath string) contract.CompatibilityLink {
	return harness.Decode[contract.CompatibilityLink](client.Send("GET", linkPath, nil))
}

// sendForEach calls send for every subject at once, and counts the responses by status.
func sendForEach[Subject any](subjects []Subject, send func(Subject) harness.Response) map[int]int {
	queue := make(chan Subject, len(subjects))
	for _, subject := range subjects {
		queue <- subject
	}
	return harness.SendConcurrently(len(subjects), func() harness.Response { return send(<-queue) })
}

func TestOneOfSeveralRacingPartnersWinsALink(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)
	var partners []*harness.Client
	for range 8 {
		partners = append(partners, server.CreateFreeUser())
	}

	actual := sendForEach(partners, func(partner *harness.Client) harness.Response { return answerLink(partner, owner) })

	require.Equal(t, map[int]int{201: 1, 409: 7}, actual)
	require.Len(t, server.DumpTable("compatibility_tests"), 2)
}

func TestAThirdPersonSeesALinkAsUsed(t *testing.T) {
	server := harness.StartServer(t)
	owner, _ := createCompleteTest(server)
	visitor := server.CreateFreeUser()

	require.Equal(t, contract.CompatibilityLink{Status: "used", Context: "couple"}, getLink(visitor, owner.linkPath))
	answerLink(visitor, owner).RequireError(409, "link_used")
}

func TestTheOwnerCannotAnswerTheirOwnLink(t *testing.T) {
	owner := createWaitingTest(harness.StartServer(t))

	require.Equal(t, contract.CompatibilityLink{Status: "own", Context: "couple", TestID: &owner.testID}, getLink(owner.Client, owner.linkPath))
	answerLink(owner.Client, owner).RequireError(409, "link_own")
}

func TestAnAnsweredLinkLeadsItsPartnerToTheirTest(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	require.Equal(t, contract.CompatibilityLink{Status: "answered", Context: "couple", TestID: &partner.testID}, getLink(partner.Client, owner.linkPath))
}

func TestASecondSubmissionDoesNotChangeTheResult(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	actual := partner.Send("POST", owner.linkPath+"/answers", harness.Object{"answers": ownerAnswers})

	require.Equal(t, jointResult, harness.Decode[contract.CompatibilityTest](actual).Result)
}

func TestAPartnerWhoDeletedTheTestCannotAnswerAgain(t *testing.T) {
	owner, partner := createCompleteTest(harness.StartServer(t))

	partner.Send("DELETE", partner.testPath, nil).RequireSuccess()

	answerLink(partner.Client, owner).RequireError(409, "link_used")
}

func TestTheLinkOfADeletedTestIsNotFound(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)

	owner.Send("DELETE", owner.testPath, nil).RequireSuccess()

	answerLink(server.CreateFreeUser(), owner).RequireError(404, "not_found")
}

func TestALinkTokenIsAcceptedInLowerCase(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)

	require.EqualValues(t, "open", getLink(server.CreateFreeUser(), strings.ToLower(owner.linkPath)).Status)
}

func TestALinkIsValidJustBeforeSevenDays(t *testing.T) {
	server := harness.StartServer(t)
	owner, partner := createWaitingTest(server), server.CreateFreeUser()
	test := owner.getTest()

	server.Clock.SetTime(test.CreatedAt.Add(linkLifetime - 30*time.Second))

	answerLink(partner, owner).RequireSuccess()
	require.Equal(t, linkLifetime, test.ExpiresAt.Sub(test.CreatedAt))
}

func TestALinkIsExpiredAtSevenDays(t *testing.T) {
	server := harness.StartServer(t)
	owner := createWaitingTest(server)

	server.Clock.SetTime(owner.getTest().CreatedAt.Add(linkLifetime))

	answerLink(server.CreateFreeUser(), owner).RequireError(409, "link_expired")
	require.EqualValues(t, "expired", owner.getTest().Status)
}

func TestACompleteTestDoesNotExpire(t *testing.T) {
	server := harness.StartServer(t)
	owner, _ := createCompleteTest(server)

	server.Clock.AdvanceTime(linkLifetime)

	require.Equal(t, jointResult, owner.getTest().Result)
}

func TestRenewingAnExpiredTestReplacesItsLink(t *testing.T) {
	server := harness.StartServer(t)
	owner, partner := createWaitingTest(server), server.CreateFreeUser()
	server.Clock.AdvanceTime(linkLifetime)

	renewed := newParticipant(owner.Client, owner.Send("POST", owner.testPath+"/renewals", nil))

	answerLink(partner, owner).RequireError(404, "not_found")
	answerLink(partner, renewed).RequireSuccess()
}

func TestRenewingAWaitingTestKeepsItsLink(t *testing.T) {
	owner := createWaitingTest(harness.StartServer(t))

	renewed := newParticipant(owner.Client, owner.Send("POST", owner.testPath+"/renewals", nil))

	require.Equal(t, owner.token, renewed.token)
}
