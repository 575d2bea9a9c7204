package tests

import (
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/tests/harness"
)

func TestContentIsReadableWithOnlyTheNewKeyAfterRotation(t *testing.T) {
	const newKey = "q1xgW5S8bmGJkHj0V0m3u7yPZKcT2fN9eRrA4dLwX6o="
	server := harness.StartServer(t)
	relationship := server.CreateUser(devserver.Account{Email: email, HasConsent: true}).CreateRelationship()
	sessionID := relationship.CreateImport(120).SessionID
	server.RunJobs()
	expected := relationship.ListMessages(sessionID)
	rotatingServer := server.StartPeer(map[string]string{"ENCRYPTION_KEYS": newKey + "," + server.Variables["ENCRYPTION_KEYS"]})

	_, err := rotatingServer.Store.RotateEncryptionKey(t.Context())

	require.NoError(t, err)
	client := server.StartPeer(map[string]string{"ENCRYPTION_KEYS": newKey}).CreateUser(devserver.Account{Email: email})
	require.Equal(t, expected, client.ListMessages(sessionID))
}
