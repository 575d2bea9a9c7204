package tests

import (
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

const inviteRewardDuration = 3 * 24 * time.Hour

// countRewardDays returns the Plus days that a free user has left.
func countRewardDays(server *harness.Server, client *harness.Client) int {
	expiresAt := client.GetQuota().PlusExpiresAt
	if expiresAt == nil {
		return 0
	}
	return int(expiresAt.Sub(server.Clock.GetTime()).Round(time.Hour).Hours()) / 24
}

// sendSimultaneousMessages holds each model call until all have started, so that they settle together.
func sendSimultaneousMessages(server *harness.Server, relationships ...harness.Relationship) map[int]int {
	var barrier sync.WaitGroup
	barrier.Add(len(relationships))
	server.LanguageModel.InterceptRequests(func(fake.ModelRequest) fake.ModelBehavior {
		barrier.Done()
		barrier.Wait()
		return fake.ModelBehavior{}
	})
	return sendForEach(relationships, func(relationship harness.Relationship) harness.Response { return relationship.SendMessage(nil) })
}

func TestTheFirstAnalysisGivesBothUsersThreeDaysOfPlus(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)
	require.False(t, invitee.GetQuota().IsPlus)

	invitee.CreateAnswer(nil)

	require.Equal(t, 3, countRewardDays(server, inviter))
	require.Equal(t, 3, countRewardDays(server, invitee.Client))
}

func TestAFinishedImportGrantsTheReward(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	createInvitee(server, inviter).CreateImport(40)
	require.False(t, inviter.GetQuota().IsPlus)

	server.RunJobs()

	require.Equal(t, 3, countRewardDays(server, inviter))
}

func TestSimultaneousFirstAnalysesGrantOneReward(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)

	require.Equal(t, map[int]int{201: 4}, sendSimultaneousMessages(server, invitee, invitee, invitee, invitee))

	require.Equal(t, 3, countRewardDays(server, inviter))
	require.Equal(t, 3, countRewardDays(server, invitee.Client))
}

func TestUsersWhoInvitedEachOtherSettleWithoutADeadlock(t *testing.T) {
	server := harness.StartServer(t)
	var relationships []harness.Relationship
	for range 4 {
		first := server.CreateFreeUser().CreateRelationship()
		second := createInvitee(server, first.Client)
		redeemInviteCode(first.Client, getInviteSummary(second.Client).Code).RequireSuccess()
		relationships = append(relationships, first, second)
	}

	require.Equal(t, map[int]int{201: 8}, sendSimultaneousMessages(server, relationships...))

	for _, relationship := range relationships {
		require.Equal(t, 6, countRewardDays(server, relationship.Client))
	}
}

func TestAFailedAnalysisGrantsNoReward(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)
	server.SetModelMode(fake.ModeMalformed)

	invitee.SendMessage(nil).RequireError(503, "model_failed")

	require.False(t, inviter.GetQuota().IsPlus)
	require.True(t, getInviteSummary(invitee.Client).HasPendingReward)
}

func TestAFailedScreenshotReadingGrantsNoReward(t *testing.T) {
	server := harness.StartServer(t)
	inviter, invitee := server.CreateFreeUser(), server.CreatePlusUser().CreateRelationship()
	redeemInviteCode(invitee.Client, getInviteSummary(inviter).Code).RequireSuccess()
	imageID := invitee.CreateImage()
	server.SetModelMode(fake.ModeMalformed)

	invitee.SendImages(imageID).RequireError(503, "model_failed")

	require.False(t, inviter.GetQuota().IsPlus)
}

func TestASupportMessageGrantsNoReward(t *testing.T) {
	server := harness.StartServer(t)
	invitee := createInvitee(server, server.CreateFreeUser())
	server.SetModelMode(fake.ModeFlagSelfHarm)

	require.NotNil(t, invitee.CreateAnswer(nil).SupportRisk)

	require.False(t, invitee.GetQuota().IsPlus)
}

func TestARewardStartsWhenThePaidPlanEnds(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreatePlusUser()
	planExpiresAt := *inviter.GetQuota().PlanExpiresAt

	createInvitee(server, inviter).CreateAnswer(nil)

	actual := inviter.GetQuota()
	require.EqualValues(t, "plus_monthly", actual.Plan)
	require.Equal(t, planExpiresAt, *actual.PlanExpiresAt)
	require.Equal(t, inviteRewardDuration, actual.PlusExpiresAt.Sub(planExpiresAt))
}

func TestPastTenRewardsOnlyTheInviteeIsRewarded(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	var invitees []harness.Relationship
	for range 12 {
		invitees = append(invitees, createInvitee(server, inviter))
	}

	sendSimultaneousMessages(server, invitees...)

	require.Equal(t, 30, countRewardDays(server, inviter))
	for _, invitee := range invitees {
		require.Equal(t, 3, countRewardDays(server, invitee.Client))
	}
}

func TestTheRewardLimitCountsDeletedInviteesForThirtyDays(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	for range 10 {
		invitee := createInvitee(server, inviter)
		invitee.CreateAnswer(nil)
		invitee.Send("DELETE", "/me", nil).RequireSuccess()
	}

	server.Clock.AdvanceTime(29 * 24 * time.Hour)
	createInvitee(server, inviter).CreateAnswer(nil)
	require.Nil(t, listInvites(inviter)[0].InviterRewardedAt)
	server.Clock.AdvanceTime(24 * time.Hour)
	createInvitee(server, inviter).CreateAnswer(nil)
	require.NotNil(t, listInvites(inviter)[0].InviterRewardedAt)
}

func TestTheInviteeIsRewardedAfterTheInviterIsDeleted(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)
	inviter.Send("DELETE", "/me", nil).RequireSuccess()

	invitee.CreateAnswer(nil)

	require.Equal(t, 3, countRewardDays(server, invitee.Client))
}

func TestARewardIsAnnouncedToEachUserUntilTheyDismissIt(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	invitee := createInvitee(server, inviter)
	invitee.CreateAnswer(nil)

	invitee.Send("DELETE", "/invites/reward-notice", nil).RequireSuccess()

	require.Equal(t, 0, getInviteSummary(invitee.Client).UnseenRewardDayCount)
	require.Equal(t, 3, getInviteSummary(inviter).UnseenRewardDayCount)
}

func TestAnExpiredRewardIsNotAnnounced(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	createInvitee(server, inviter).CreateAnswer(nil)

	server.Clock.AdvanceTime(inviteRewardDuration)

	require.Equal(t, 0, getInviteSummary(inviter).UnseenRewardDayCount)
}
