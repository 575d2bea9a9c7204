package push_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/config"
	"lammah/internal/push"
)

func sendNotification(t *testing.T, handler http.HandlerFunc) error {
	server := httptest.NewServer(handler)
	defer server.Close()
	return push.NewGateway(config.PushGateway{URL: server.URL, Token: "secret"}).SendNotification(t.Context(), push.Notification{
		IdempotencyKey: "key",
		Devices:        []push.Device{{Platform: "ios", Token: "device"}},
		Title:          "title",
		Body:           "body",
		Data:           push.Data{Body: map[string]string{"sessionId": "session"}},
	})
}

func TestSendNotificationPostsTheDocumentedRequest(t *testing.T) {
	var actualBody []byte
	var actualAuthorization string

	err := sendNotification(t, func(_ http.ResponseWriter, request *http.Request) {
		actualBody, _ = io.ReadAll(request.Body)
		actualAuthorization = request.Header.Get("Authorization")
	})

	require.NoError(t, err)
	require.Equal(t, "Bearer secret", actualAuthorization)
	require.JSONEq(t, `{
		"idempotencyKey": "key", "devices": [{"platform": "ios", "token": "device"}],
		"title": "title", "body": "body", "data": {"body": {"sessionId": "session"}}
	}`, string(actualBody))
}

func TestSendNotificationFailsOnAnErrorStatus(t *testing.T) {
	err := sendNotification(t, func(writer http.ResponseWriter, _ *http.Request) {
		writer.WriteHeader(http.StatusBadGateway)
	})

	require.ErrorContains(t, err, "status 502")
}
