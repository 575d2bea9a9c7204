package tests

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/api/contract"
	"lammah/tests/harness"
)

func TestAMessageContinuesItsSession(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	sessionID := relationship.CreateAnswer(nil).SessionID

	relationship.CreateAnswer(harness.Object{"sessionId": sessionID})

	var actual []contract.MessageRole
	for _, message := range relationship.ListMessages(sessionID) {
		actual = append(actual, message.Role)
	}
	require.Equal(t, []contract.MessageRole{"assistant", "user", "assistant", "user"}, actual)
}

func TestAMessageForAClosedSessionStartsANewOne(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	sessionID := relationship.CreateAnswer(nil).SessionID
	setOutcome(relationship.Client, sessionID, "تصالحنا")

	require.NotEqual(t, sessionID, relationship.CreateAnswer(harness.Object{"sessionId": sessionID}).SessionID)
}

func TestAMessageNeverReadsTheSessionOfAnotherRelationship(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()
	otherSessionID := client.CreateRelationship().CreateAnswer(harness.Object{"text": privateMarker}).SessionID
	listRequests := server.RecordModelRequests()

	client.CreateRelationship().CreateAnswer(harness.Object{"sessionId": otherSessionID})

	require.NotContains(t, listRequests()[0].UserContent, privateMarker)
}

func TestTheCurrentSessionIsTheLatestUnclosedOne(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	relationship.CreateAnswer(nil)

	expected := relationship.CreateAnswer(harness.Object{"text": "تضايقت اليوم", "helpStyle": "vent"}).SessionID

	actual := harness.Decode[contract.RelationshipPage](relationship.Send("GET", "/relationships", nil)).Items[0]
	require.Equal(t, &expected, actual.CurrentSessionID)
}

func TestDeletingTheFirstReadingChangesTheSessionTitle(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	first := relationship.CreateAnswer(nil)
	relationship.CreateAnswer(harness.Object{"sessionId": first.SessionID, "text": "طيب وبعدين؟"})

	relationship.Send("DELETE", "/messages/"+first.ID.String(), nil).RequireSuccess()

	require.Equal(t, "طيب وبعدين؟", relationship.GetSession(first.SessionID).Title)
}

func TestDeletingTheOnlyReadingDeletesItsSession(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	relationship.Send("DELETE", "/messages/"+relationship.CreateAnswer(nil).ID.String(), nil).RequireSuccess()

	require.Empty(t, relationship.ListSessions())
}

func TestANewTopicClosesTheOpenSession(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	sessionID := relationship.CreateAnswer(harness.Object{"text": "تضايقت اليوم", "helpStyle": "vent"}).SessionID

	relationship.CreateAnswer(nil)

	require.EqualValues(t, "closed", relationship.GetSession(sessionID).Status)
}
