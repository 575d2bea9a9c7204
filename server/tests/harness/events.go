package harness

import (
	"strings"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// eventTimeout is shorter than the ping interval, after which the server checks the token by itself.
const eventTimeout = 25 * time.Second

// EventStream is a WebSocket to /events.
type EventStream struct {
	connection *websocket.Conn
}

// DialEvents opens the WebSocket and sends the client's token.
func (c *Client) DialEvents() EventStream {
	t := c.server.t
	connection, _, err := websocket.DefaultDialer.Dial(strings.Replace(c.server.URL, "http", "ws", 1)+"/api/v1/events", nil)
	require.NoError(t, err)
	t.Cleanup(func() { connection.Close() })
	require.NoError(t, connection.SetReadDeadline(time.Now().Add(eventTimeout)))
	require.NoError(t, connection.WriteJSON(Object{"token": c.Token}))
	return EventStream{connection}
}

// SubscribeToEvents returns a stream that the server has confirmed.
func (c *Client) SubscribeToEvents() EventStream {
	stream := c.DialEvents()
	_, err := stream.WaitForTopic("connected")
	require.NoError(c.server.t, err)
	return stream
}

// WaitForTopic skips events until one has topic. It fails when the socket closes or times out.
func (s EventStream) WaitForTopic(topic string) (event map[string]string, err error) {
	for err == nil && event["topic"] != topic {
		err = s.connection.ReadJSON(&event)
	}
	return event, err
}

// WaitForClose reports whether the server closes the socket before the timeout.
func (s EventStream) WaitForClose() bool {
	for {
		if _, _, err := s.connection.ReadMessage(); err != nil {
			return websocket.IsUnexpectedCloseError(err)
		}
	}
}
