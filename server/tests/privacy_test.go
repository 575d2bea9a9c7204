package tests

import (
	"encoding/hex"
	"fmt"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/tests/harness"
)

const privateMarker = "سرّخاص"

// submitPrivateText sends privateMarker through every text input, on success and failure paths.
func submitPrivateText(server *harness.Server) {
	relationship := server.CreateFreeUser().CreateRelationship()
	relationship.Send("PUT", relationship.Path, harness.Object{"name": privateMarker, "type": "friend", "grammaticalGender": "male"}).RequireSuccess()
	sessionID := relationship.CreateAnswer(harness.Object{"text": privateMarker}).SessionID
	setOutcome(relationship.Client, sessionID, privateMarker)
	messages := fake.GenerateChat(20, harness.StartTime)
	for index := range messages {
		messages[index].Text = privateMarker
	}
	relationship.UploadArchive(uuid.New(), fake.CreateArchive(messages)).RequireSuccess()
	server.RunJobs()
	server.CreateFreeUser().CreateRelationship().UploadArchive(uuid.New(), fake.CreateArchive(messages)).RequireSuccess()

	relationship.SendMessage(harness.Object{"helpStyle": privateMarker}).RequireError(400, "invalid_request")
	server.SetModelMode(fake.ModeMalformed)
	relationship.SendMessage(harness.Object{"text": privateMarker}).RequireError(503, "model_failed")
}

func TestADatabaseDumpHoldsNoSubmittedText(t *testing.T) {
	server := harness.StartServer(t)

	submitPrivateText(server)

	actual := server.DumpDatabase()
	require.NotEmpty(t, actual["readings"])
	require.NotRegexp(t, privateMarker+"|"+hex.EncodeToString([]byte(privateMarker)), fmt.Sprint(actual))
}

func TestTheLogsHoldNoSubmittedText(t *testing.T) {
	server := harness.StartServer(t)

	submitPrivateText(server)

	require.Contains(t, server.ReadLogs(), "request_id")
	require.NotContains(t, server.ReadLogs(), privateMarker)
}

func TestTheLengthOfACiphertextDoesNotIdentifyASupportRisk(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateFreeUser().CreateRelationship()
	for _, mode := range []fake.ModelMode{fake.ModeNormal, fake.ModeFlagSelfHarm, fake.ModeFlagViolence} {
		server.SetModelMode(mode)
		relationship.CreateAnswer(nil)
	}

	actual := server.QueryStrings("SELECT DISTINCT length(support_risk)::text FROM messages")

	require.Len(t, actual, 1)
}
