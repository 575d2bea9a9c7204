package tests

import (
	"fmt"
	"regexp"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/tests/harness"
)

const newKey = "q1xgW5S8bmGJkHj0V0m3u7yPZKcT2fN9eRrA4dLwX6o="

func rotateToNewKey(t *testing.T, server *harness.Server) {
	rotatingServer := server.StartPeer(map[string]string{"ENCRYPTION_KEYS": newKey + "," + server.Variables["ENCRYPTION_KEYS"]})
	_, err := rotatingServer.Store.RotateEncryptionKey(t.Context())
	require.NoError(t, err)
}

func TestContentIsReadableWithOnlyTheNewKeyAfterRotation(t *testing.T) {
	server := harness.StartServer(t)
	relationship := server.CreateUser(devserver.Account{Email: email, HasConsent: true}).CreateRelationship()
	sessionID := relationship.CreateImport(120).SessionID
	server.RunJobs()
	expected := relationship.ListMessages(sessionID)

	rotateToNewKey(t, server)

	client := server.StartPeer(map[string]string{"ENCRYPTION_KEYS": newKey}).CreateUser(devserver.Account{Email: email})
	require.Equal(t, expected, client.ListMessages(sessionID))
}

func TestNoTableHoldsAValueUnderTheOldKeyAfterRotation(t *testing.T) {
	server := harness.StartServer(t)
	createFullAccount(t, server)
	oldHeader := regexp.MustCompile(`xff01[0-9a-f]{8}`).FindString(fmt.Sprint(server.DumpDatabase()))
	require.NotEmpty(t, oldHeader)

	rotateToNewKey(t, server)

	require.NotContains(t, fmt.Sprint(server.DumpDatabase()), oldHeader)
}
