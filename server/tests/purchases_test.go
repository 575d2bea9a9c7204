package tests

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/tests/harness"
)

func submitReceipt(client *harness.Client, purchase fake.StorePurchase) harness.Response {
	return client.Send("POST", "/purchases", harness.Object{"receipt": purchase.Receipt})
}

func purchasePlan(server *harness.Server, client *harness.Client, plan model.Plan) fake.StorePurchase {
	purchase := server.AppStore.PurchasePlan(plan)
	submitReceipt(client, purchase).RequireSuccess()
	return purchase
}

func createUserWithReward(server *harness.Server, remainingDuration time.Duration) *harness.Client {
	client := server.CreateFreeUser()
	server.QueryStrings("UPDATE users SET reward_expires_at = $1 WHERE id = $2", server.Clock.GetTime().Add(remainingDuration), client.UserID)
	return client
}

func requirePlusExpiry(t *testing.T, client *harness.Client, expected time.Time) {
	t.Helper()
	actual := client.GetQuota().PlusExpiresAt
	require.NotNil(t, actual)
	require.WithinDuration(t, expected, *actual, time.Minute)
}

func TestAReceiptGrantsItsPlan(t *testing.T) {
	server := harness.StartServer(t)
	purchase := server.AppStore.PurchasePlan(model.PlanPlusWeekly)

	actual := harness.Decode[contract.Quota](submitReceipt(server.CreateFreeUser(), purchase))

	require.Equal(t, contract.PlanPlusWeekly, actual.Plan)
	require.WithinDuration(t, purchase.ExpiresAt, *actual.PlanExpiresAt, time.Millisecond)
	require.Equal(t, 100, actual.Remaining.Replies)
}

func TestAPurchaseNotifiesTheOtherDevices(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	events := client.SubscribeToEvents()

	purchasePlan(server, client, model.PlanPlusWeekly)

	_, err := events.WaitForTopic("quota")
	require.NoError(t, err)
}

func TestARepeatedReceiptChangesNothing(t *testing.T) {
	server := harness.StartServer(t)
	client := createUserWithReward(server, 72*time.Hour)
	purchase := purchasePlan(server, client, model.PlanPlusWeekly)
	expected := server.DumpTable("users")
	server.Clock.AdvanceTime(24 * time.Hour)

	submitReceipt(client, purchase).RequireSuccess()

	require.Equal(t, expected, server.DumpTable("users"))
}

func TestAReceiptServesOneOfSeveralConcurrentAccounts(t *testing.T) {
	server := harness.StartServer(t)
	purchase := server.AppStore.PurchasePlan(model.PlanPlusMonthly)

	actual := harness.SendConcurrently(6, func() harness.Response { return submitReceipt(server.CreateFreeUser(), purchase) })

	require.Equal(t, map[int]int{200: 1, 409: 5}, actual)
	require.Len(t, server.QueryStrings("SELECT email FROM users WHERE plan <> 'free'"), 1)
}

func TestARenewalIsRefusedForAnotherAccount(t *testing.T) {
	server := harness.StartServer(t)
	purchasePlan(server, server.CreateFreeUser(), model.PlanPlusWeekly)

	submitReceipt(server.CreateFreeUser(), server.AppStore.RenewSubscription()).RequireError(409, "receipt_in_use")
}

func TestTheSubscriptionOfADeletedAccountCanBeRestored(t *testing.T) {
	server := harness.StartServer(t)
	purchase := purchasePlan(server, server.CreateFreeUser(), model.PlanPlusWeekly)
	server.QueryStrings("DELETE FROM users")

	actual := harness.Decode[contract.Quota](submitReceipt(server.CreateFreeUser(), purchase))

	require.True(t, actual.IsPlus)
}

func TestARenewalExtendsThePlan(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	purchasePlan(server, client, model.PlanPlusWeekly)

	submitReceipt(client, server.AppStore.RenewSubscription()).RequireSuccess()

	requirePlusExpiry(t, client, harness.StartTime.AddDate(0, 0, 14))
}

func TestAnOlderReceiptDoesNotShortenThePlan(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	olderPurchase := server.AppStore.PurchasePlan(model.PlanPlusWeekly)
	purchasePlan(server, client, model.PlanPlusMonthly)
	expected := client.GetQuota()

	actual := harness.Decode[contract.Quota](submitReceipt(client, olderPurchase))

	require.Equal(t, expected, actual)
}

func TestUnusedRewardTimeMovesBehindANewPlan(t *testing.T) {
	server := harness.StartServer(t)
	client := createUserWithReward(server, 48*time.Hour)

	purchase := purchasePlan(server, client, model.PlanPlusWeekly)

	requirePlusExpiry(t, client, purchase.ExpiresAt.Add(48*time.Hour))
}

func TestAUsedRewardAddsNothingToANewPlan(t *testing.T) {
	server := harness.StartServer(t)
	client := createUserWithReward(server, 72*time.Hour)
	purchasePlan(server, client, model.PlanPlusWeekly)
	server.Clock.SetTime(harness.StartTime.AddDate(0, 0, 12))

	purchase := purchasePlan(server, client, model.PlanPlusWeekly)

	requirePlusExpiry(t, client, purchase.ExpiresAt)
}

func TestARenewalKeepsTheWholeReward(t *testing.T) {
	for title, elapsedDayCount := range map[string]int{"reported early": 6, "reported during the reward": 8, "reported after the reward": 12} {
		t.Run(title, func(t *testing.T) {
			server := harness.StartServer(t)
			client := createUserWithReward(server, 72*time.Hour)
			purchasePlan(server, client, model.PlanPlusWeekly)
			renewal := server.AppStore.RenewSubscription()
			server.Clock.SetTime(harness.StartTime.AddDate(0, 0, elapsedDayCount))

			submitReceipt(client, renewal).RequireSuccess()

			requirePlusExpiry(t, client, renewal.ExpiresAt.Add(72*time.Hour))
		})
	}
}

func TestARewardGrantedBeforeALateRenewalKeepsItsLength(t *testing.T) {
	server := harness.StartServer(t)
	inviter := server.CreateFreeUser()
	purchasePlan(server, inviter, model.PlanPlusMonthly)
	renewal := server.AppStore.RenewSubscription()
	server.Clock.SetTime(harness.StartTime.AddDate(0, 0, 50))
	createInvitee(server, inviter).CreateAnswer(nil)

	submitReceipt(inviter, renewal).RequireSuccess()

	requirePlusExpiry(t, inviter, renewal.ExpiresAt.Add(72*time.Hour))
}

func TestARenewalAfterAnUnreportedPeriodKeepsTheWholeReward(t *testing.T) {
	server := harness.StartServer(t)
	client := createUserWithReward(server, 72*time.Hour)
	purchasePlan(server, client, model.PlanPlusWeekly)
	server.AppStore.RenewSubscription()
	secondRenewal := server.AppStore.RenewSubscription()
	server.Clock.SetTime(harness.StartTime.AddDate(0, 0, 15))

	submitReceipt(client, secondRenewal).RequireSuccess()

	requirePlusExpiry(t, client, secondRenewal.ExpiresAt.Add(72*time.Hour))
}

func TestAnExpiredPlanReturnsToTheFreeLimits(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	purchasePlan(server, client, model.PlanPlusWeekly)

	server.AppStore.ExpireSubscription()

	actual := client.GetQuota()
	require.Equal(t, contract.PlanFree, actual.Plan)
	require.Equal(t, actual.FreeLimits.Daily, actual.Remaining)
}

func TestAnExpiredReceiptIsRefused(t *testing.T) {
	server := harness.StartServer(t)
	purchase := server.AppStore.PurchasePlan(model.PlanPlusWeekly)
	server.AppStore.ExpireSubscription()

	submitReceipt(server.CreateFreeUser(), purchase).RequireError(422, "receipt_expired")
}

func TestAReceiptThatTheStoreDidNotIssueIsRefused(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	submitReceipt(client, fake.StorePurchase{Receipt: "unknown"}).RequireError(422, "invalid_receipt")
}

func TestReceiptsAreThrottledPerUser(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	actual := harness.SendConcurrently(61, func() harness.Response { return submitReceipt(client, fake.StorePurchase{Receipt: "unknown"}) })

	require.Equal(t, map[int]int{422: 60, 429: 1}, actual)
}
