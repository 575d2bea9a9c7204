package tests

import (
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/tests/harness"
)

func TestHealthAndReadinessNeedNoToken(t *testing.T) {
	server := harness.StartServer(t)

	for _, path := range []string{"/health", "/ready"} {
		require.HTTPStatusCode(t, server.Handler.ServeHTTP, "GET", path, nil, 200)
	}
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	server := harness.StartServer(t)

	require.NoError(t, server.Store.Close())

	require.HTTPStatusCode(t, server.Handler.ServeHTTP, "GET", "/ready", nil, 503)
}

func TestADatabaseOutageIsNotReportedAsUnauthorized(t *testing.T) {
	server := harness.StartServer(t)
	client := server.CreateFreeUser()

	require.NoError(t, server.Store.Close())

	client.Send("GET", "/me", nil).RequireError(500, "internal_error")
}

func TestALargeUploadWithARevokedTokenReceivesItsError(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()
	relationship.Send("DELETE", "/auth/session", nil).RequireSuccess()

	relationship.UploadArchive(uuid.New(), make([]byte, 16<<20)).RequireError(401, "unauthorized")
}

func TestAnOversizedBodyIsRefused(t *testing.T) {
	relationship := harness.StartServer(t).CreateFreeUser().CreateRelationship()

	relationship.SendMessage(harness.Object{"text": strings.Repeat("x", 70_000)}).RequireError(413, "payload_too_large")
}

func TestTheRequestIDOfAResponseIsLogged(t *testing.T) {
	server := harness.StartServer(t)

	requestID := server.CreateFreeUser().Send("GET", "/me", nil).Header.Get("X-Request-Id")

	server.WaitUntil(func() bool { return strings.Contains(server.ReadLogs(), `"request_id":"`+requestID+`"`) })
}

func TestResponsesAreNotCacheable(t *testing.T) {
	actual := harness.StartServer(t).CreateFreeUser().Send("GET", "/me", nil)

	require.Equal(t, "no-store", actual.Header.Get("Cache-Control"))
}
