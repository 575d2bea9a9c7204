package tests

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

func exhaustReplies(relationship harness.Relationship) {
	for range relationship.GetQuota().Remaining.Replies {
		relationship.CreateAnswer(nil)
	}
}

func TestFiftySimultaneousRequestsFromAFreeUserYieldTenReadings(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()

	actual := harness.SendConcurrently(50, func() harness.Response { return relationship.SendMessage(nil) })

	require.Equal(t, map[int]int{201: 10, 429: 40}, actual)
	require.Len(t, server.DumpTable("readings"), 10)
}

func TestAPlusUserHasOneHundredReplies(t *testing.T) {
	relationship := harness.StartServer(t).CreatePlusUser().CreateRelationship()
	for range 100 {
		relationship.CreateAnswer(nil)
	}

	relationship.SendMessage(nil).RequireError(429, "quota_exceeded")
}

func TestTheQuotaErrorNamesTheKindAndTheResetTime(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	exhaustReplies(relationship)

	actual := relationship.SendMessage(nil).RequireError(429, "quota_exceeded")

	require.Equal(t, map[string]any{"quotaKind": "replies", "resetsAt": "2027-01-08T21:00:00Z"}, actual)
}

func TestARepeatedRequestIDYieldsOneReadingAndOneCharge(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	server.LanguageModel.SetBehavior(fake.ModelBehavior{Delay: 300 * time.Millisecond})
	request := harness.Object{"requestId": uuid.New()}

	actual := harness.SendConcurrently(5, func() harness.Response { return relationship.SendMessage(request) })

	require.Equal(t, map[int]int{201: 5}, actual)
	require.Len(t, server.DumpTable("readings"), 1)
	require.Equal(t, 9, relationship.GetQuota().Remaining.Replies)
}

func TestARequestIDCanBeRetriedAfterAFailure(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	request := harness.Object{"requestId": uuid.New()}
	server.SetModelMode(fake.ModeFail)
	relationship.SendMessage(request).RequireError(503, "model_failed")

	server.SetModelMode(fake.ModeNormal)

	relationship.SendMessage(request).RequireSuccess()
}

func TestAReservationThatIsNeverSettledExpires(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	actual := make(chan int, 2)
	server.RunDuringModelCall(func() {
		actual <- relationship.GetQuota().Remaining.Replies
		server.Clock.AdvanceTime(30 * time.Second)
		actual <- relationship.GetQuota().Remaining.Replies
	})

	relationship.SendMessage(nil)

	require.Equal(t, []int{9, 10}, []int{<-actual, <-actual})
}

func TestTheQuotaResetsAtLocalMidnight(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	exhaustReplies(relationship)
	midnightInRiyadh := time.Date(2027, 1, 8, 21, 0, 0, 0, time.UTC)

	server.Clock.SetTime(midnightInRiyadh.Add(-time.Minute))
	require.Zero(t, relationship.GetQuota().Remaining.Replies)
	server.Clock.SetTime(midnightInRiyadh)
	require.Equal(t, 10, relationship.GetQuota().Remaining.Replies)
}

func TestChangingTheTimeZoneDoesNotStartANewDay(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	exhaustReplies(relationship)
	server.Clock.AdvanceTime(3 * time.Hour)

	relationship.UpdateUser(harness.Object{"timeZone": "Pacific/Kiritimati"})

	relationship.SendMessage(nil).RequireError(429, "quota_exceeded")
}

func TestUnchargedModelCallsAreThrottled(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	server.SetModelMode(fake.ModeRefuse)
	for range 20 {
		relationship.SendMessage(nil).RequireError(422, "content_filtered")
	}

	relationship.SendMessage(nil).RequireError(429, "rate_limited")
}
