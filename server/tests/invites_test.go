package tests

import (
	"fmt"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func getInviteSummary(client *harness.Client) contract.InviteSummary {
	return harness.Decode[contract.InviteSummary](client.Send("GET", "/invites/summary", nil))
}

func listInvites(client *harness.Client) []contract.Invite {
	return harness.Decode[contract.InvitePage](client.Send("GET", "/invites", nil)).Items
}

func listInviteStatuses(client *harness.Client) (statuses []string) {
	for _, invite := range listInvites(client) {
		statuses = append(statuses, string(invite.Status))
	}
	return statuses
}

func redeemInviteCode(client *harness.Client, code string) harness.Response {
	return client.Send("POST", "/invites/redemptions", harness.Object{"code": code})
}

// createInvitee returns a relationship of a new user who has redeemed the inviter's code.
func createInvitee(server *harness.Server, inviter *harness.Client) harness.Relationship {
	invitee := server.CreateFreeUser()
	redeemInviteCode(invitee, getInviteSummary(inviter).Code).RequireSuccess()
	return invitee.CreateRelationship()
}

func TestSimultaneousFirstReadsCreateOneInviteCode(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()

	actual := harness.SendConcurrently(6, func() harness.Response { return client.Send("GET", "/invites/summary", nil) })

	require.Equal(t, map[int]int{200: 6}, actual)
	require.Equal(t, []string{getInviteSummary(client).Code}, server.QueryStrings("SELECT code FROM invite_codes"))
}

func TestAnInviteGoesFromSentToJoinedToRewarded(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()

	inviter.Send("POST", "/invites", nil).RequireSuccess()
	require.Equal(t, []string{"sent"}, listInviteStatuses(inviter))
	invitee := createInvitee(server, inviter)
	require.Equal(t, []string{"joined"}, listInviteStatuses(inviter))
	invitee.CreateAnswer(nil)
	require.Equal(t, []string{"rewarded"}, listInviteStatuses(inviter))
}

func TestOnlyTenSentInvitesAreKept(t *testing.T) {
	inviter := harness.StartServer(t).CreateFreeUser()

	for range 12 {
		inviter.Send("POST", "/invites", nil).RequireSuccess()
	}

	require.Len(t, listInvites(inviter), 10)
}

func TestAnInviteCodeIsAcceptedInLowerCase(t *testing.T) {
	server := harness.StartServer(t)
	invitee := server.CreateFreeUser()

	redeemInviteCode(invitee, strings.ToLower(getInviteSummary(server.CreateFreeUser()).Code)).RequireSuccess()

	require.True(t, getInviteSummary(invitee).HasPendingReward)
}

func TestAnUnknownInviteCodeIsRejected(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	for _, code := range []string{"K7MQ4XPD", "O0O0O0O0"} {
		redeemInviteCode(client, code).RequireError(400, "invite_code_unknown")
	}
}

func TestASelfInviteIsRejected(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	redeemInviteCode(client, getInviteSummary(client).Code).RequireError(409, "invite_code_own")
}

func TestARepeatedInviteIsRejectedBeforeAndAfterTheReward(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)

	redeemInviteCode(invitee.Client, getInviteSummary(server.CreateFreeUser()).Code).RequireError(409, "invite_repeated")
	invitee.CreateAnswer(nil)
	redeemInviteCode(invitee.Client, getInviteSummary(inviter).Code).RequireError(409, "invite_repeated")
}

func TestAnAccountWithADeletedAnalysisCannotRedeem(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)
	relationship.Send("DELETE", relationship.Path, nil).RequireSuccess()

	require.False(t, getInviteSummary(relationship.Client).CanRedeem)
	redeemInviteCode(relationship.Client, getInviteSummary(server.CreateFreeUser()).Code).RequireError(409, "invite_ineligible")
}

func TestAnAccountWithOnlyAFailedAnalysisCanRedeem(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	server.SetModelMode(fake.ModeMalformed)
	relationship.SendMessage(nil).RequireError(503, "model_failed")

	require.True(t, getInviteSummary(relationship.Client).CanRedeem)
	redeemInviteCode(relationship.Client, getInviteSummary(server.CreateFreeUser()).Code).RequireSuccess()
}

func TestAnAccountWithOnlyAnImageUploadCanRedeem(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreatePlusUser().CreateRelationship()
	relationship.CreateImage()

	redeemInviteCode(relationship.Client, getInviteSummary(server.CreateFreeUser()).Code).RequireSuccess()
}

func TestRedemptionIsThrottledForAnHourAfterTenAttempts(t *testing.T) {
	server := harness.StartServer(t)
	client, code := server.CreateFreeUser(), getInviteSummary(server.CreateFreeUser()).Code
	for range 10 {
		redeemInviteCode(client, "K7MQ4XPD").RequireError(400, "invite_code_unknown")
	}

	redeemInviteCode(client, code).RequireError(429, "rate_limited")
	server.Clock.AdvanceTime(time.Hour)
	redeemInviteCode(client, code).RequireSuccess()
}

func TestDeletingTheInviteeLeavesAnAnonymousInvite(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)
	invitee.CreateAnswer(nil)

	invitee.Send("DELETE", "/me", nil).RequireSuccess()

	require.Equal(t, []string{"rewarded"}, listInviteStatuses(inviter))
	require.NotContains(t, fmt.Sprint(server.DumpDatabase()), invitee.UserID.String())
}

func TestDeletingTheInviterLeavesNeitherTheirIDNorTheirCode(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	createInvitee(server, inviter)
	code := getInviteSummary(inviter).Code

	inviter.Send("DELETE", "/me", nil).RequireSuccess()

	require.NotRegexp(t, inviter.UserID.String()+"|"+code, fmt.Sprint(server.DumpDatabase()))
}
