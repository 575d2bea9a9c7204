package api

import (
	"context"
	"time"

	"github.com/gin-gonic/gin"
	"github.com/gorilla/websocket"

	"lammah/internal/realtime"
)

const (
	socketAuthTimeout     = 5 * time.Second
	socketWriteTimeout    = 10 * time.Second
	socketPingInterval    = 30 * time.Second
	socketPongTimeout     = 2 * socketPingInterval
	maxSocketMessageBytes = 4 << 10
)

// streamEvents sends the user's events until the socket closes or its token is revoked. The token
// arrives in the first message, which keeps it out of URLs.
func (h Handler) streamEvents(c *gin.Context) {
	connection, err := new(websocket.Upgrader).Upgrade(c.Writer, c.Request, nil)
	if err != nil {
		return // Upgrade has written the response.
	}
	defer connection.Close()
	ctx, cancel := context.WithCancel(c.Request.Context())
	defer cancel()

	var credentials struct{ Token string }
	connection.SetReadLimit(maxSocketMessageBytes)
	if connection.SetReadDeadline(time.Now().Add(socketAuthTimeout)) != nil || connection.ReadJSON(&credentials) != nil {
		return
	}
	authSession, err := h.service.AuthenticateToken(ctx, credentials.Token)
	if err != nil {
		return
	}
	events, unsubscribe := h.hub.Subscribe(authSession.UserID)
	defer unsubscribe()
	go func() {
		defer cancel()
		readUntilClosed(connection)
	}()

	pings := time.Tick(socketPingInterval)
	err = writeEvent(connection, realtime.Event{Topic: realtime.TopicConnected, ID: authSession.ID})
	for err == nil {
		select {
		case <-ctx.Done():
			return
		case event := <-events:
			if event.Topic == realtime.TopicRevocation {
				_, err = h.service.AuthenticateToken(ctx, credentials.Token)
			} else {
				err = writeEvent(connection, event)
			}
		case <-pings:
			// Checking the token here covers a revocation event that Redis lost.
			if _, err = h.service.AuthenticateToken(ctx, credentials.Token); err == nil {
				err = connection.WriteControl(websocket.PingMessage, nil, time.Now().Add(socketWriteTimeout))
			}
		}
	}
}

// readUntilClosed processes pongs and the close frame, and discards anything else.
func readUntilClosed(connection *websocket.Conn) {
	extendDeadline := func(string) error { return connection.SetReadDeadline(time.Now().Add(socketPongTimeout)) }
	connection.SetPongHandler(extendDeadline)
	for err := extendDeadline(""); err == nil; {
		_, _, err = connection.NextReader()
	}
}

func writeEvent(connection *websocket.Conn, event realtime.Event) error {
	if err := connection.SetWriteDeadline(time.Now().Add(socketWriteTimeout)); err != nil {
		return err
	}
	return connection.WriteJSON(gin.H{"topic": event.Topic, "id": event.ID})
}
