package tests

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func setOutcome(client *harness.Client, sessionID uuid.UUID, note string) contract.OutcomeResult {
	return harness.Decode[contract.OutcomeResult](client.Send("PUT", fmt.Sprintf("/sessions/%s/outcome", sessionID), harness.Object{"outcomeNote": note}))
}

func listFollowUps(client *harness.Client) contract.FollowUpList {
	return harness.Decode[contract.FollowUpList](client.Send("GET", "/follow-ups", nil))
}

func createPushUser(server *harness.Server) *harness.Client {
	client := server.CreateFreeUser()
	client.Send("PUT", "/auth/session/push-token", harness.Object{"platform": "ios", "token": "device-token"}).RequireSuccess()
	return client
}

func TestAFollowUpIsDueAfterFortyEightHours(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	client.CreateRelationship().CreateAnswer(nil)

	server.Clock.AdvanceTime(48*time.Hour - time.Minute)
	require.False(t, listFollowUps(client).Items[0].IsDue)
	server.Clock.AdvanceTime(time.Minute)
	require.True(t, listFollowUps(client).Items[0].IsDue)
}

func TestAReadingWithoutANextStepHasNoFollowUp(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()

	client.CreateRelationship().CreateAnswer(harness.Object{"text": "تضايقت اليوم", "helpStyle": "vent"})

	require.Empty(t, listFollowUps(client).Items)
}

func TestANewerFollowUpClosesTheOlderSession(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	olderSessionID := relationship.CreateAnswer(nil).SessionID

	relationship.CreateAnswer(nil)

	require.EqualValues(t, "closed", relationship.GetSession(olderSessionID).Status)
	require.Len(t, listFollowUps(relationship.Client).Items, 1)
}

func TestAnOutcomeClosesTheSession(t *testing.T) {
	client := harness.StartServer(t).CreateFreeUser()
	sessionID := client.CreateRelationship().CreateAnswer(nil).SessionID

	setOutcome(client, sessionID, "تصالحنا")

	actual := client.GetSession(sessionID)
	require.EqualValues(t, "closed", actual.Status)
	require.Equal(t, new("تصالحنا"), actual.OutcomeNote)
}

func TestTheNotificationHoldsOnlyNeutralTextAndAnID(t *testing.T) {
	server := harness.StartServer(t)
	sessionID := createPushUser(server).CreateRelationship().CreateAnswer(nil).SessionID

	server.Clock.AdvanceTime(48 * time.Hour)
	server.RunJobs()

	actual := server.PushSender.ListNotifications()[0]
	require.Equal(t, []string{"لمّاح", "وش صار؟"}, []string{actual.Title, actual.Body})
	require.Equal(t, map[string]string{"sessionId": sessionID.String()}, actual.Data.Body)
}

func TestNoNotificationIsSent(t *testing.T) {
	for title, prepare := range map[string]func(*harness.Server, *harness.Client, uuid.UUID){
		"with notifications off": func(_ *harness.Server, client *harness.Client, _ uuid.UUID) {
			client.UpdateUser(harness.Object{"notificationsOn": false})
		},
		"after a dismissal": func(_ *harness.Server, client *harness.Client, sessionID uuid.UUID) {
			client.Send("DELETE", fmt.Sprintf("/sessions/%s/follow-up", sessionID), nil).RequireSuccess()
		},
		"after sign-out": func(_ *harness.Server, client *harness.Client, _ uuid.UUID) {
			client.Send("DELETE", "/auth/session", nil).RequireSuccess()
		},
		"after another account registers the device": func(server *harness.Server, _ *harness.Client, _ uuid.UUID) {
			createPushUser(server)
		},
	} {
		t.Run(title, func(t *testing.T) {
			server := harness.StartServer(t)
			client := createPushUser(server)
			prepare(server, client, client.CreateRelationship().CreateAnswer(nil).SessionID)

			server.Clock.AdvanceTime(48 * time.Hour)
			server.RunJobs()

			require.Empty(t, server.PushSender.ListNotifications())
		})
	}
}

func TestDeliveryIsLocalUntilTheDeviceHasAPushToken(t *testing.T) {
	server := harness.StartServer(t)

	require.EqualValues(t, "local", listFollowUps(server.CreateFreeUser()).Delivery)
	require.EqualValues(t, "push", listFollowUps(createPushUser(server)).Delivery)
}

func TestTwoWorkersDeliverAFollowUpOnceAfterItsQueuedTaskIsLost(t *testing.T) {
	server := harness.StartServer(t)
	peer := server.StartPeer()
	createPushUser(server).CreateRelationship().CreateAnswer(nil)
	server.Clock.AdvanceTime(49 * time.Hour)
	peer.Clock.AdvanceTime(49 * time.Hour)
	require.NoError(t, server.Service.RunSweep(t.Context()))
	require.NoError(t, server.Storage.DeleteQueues())

	server.StartWorker()
	peer.StartWorker()
	server.WaitUntil(func() bool { return len(server.DumpTable("jobs")) == 0 })

	require.Len(t, append(server.PushSender.ListNotifications(), peer.PushSender.ListNotifications()...), 1)
}
