package apitest

import (
	"net/http"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"duvak/server/internal/api/openapi"
)

// Socket is a client of GET /events.
type Socket struct {
	*websocket.Conn
	t testing.TB
}

// Dial opens a socket from a foreign origin and sends nothing.
func (i *Instance) Dial() Socket {
	t := i.server.t
	t.Helper()
	header := http.Header{"Origin": {"https://app.example.com"}, "Accept-Encoding": {"gzip"}}
	conn, response, err := websocket.DefaultDialer.DialContext(t.Context(), "ws://"+i.Address+"/events", header)
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = conn.Close() })
	require.NoError(t, conn.SetReadDeadline(time.Now().Add(waitTimeout)))
	return Socket{Conn: conn, t: t}
}

// Connect returns a socket of the client's session that has received ready.
func (i *Instance) Connect(client *Client) Socket {
	socket := i.Dial()
	socket.t.Helper()
	require.NoError(socket.t, socket.WriteJSON(JSON{"token": client.Token}))
	require.Equal(socket.t, openapi.LiveEvent{Type: openapi.LiveEventTypeReady}, socket.ReadEvent())
	return socket
}

// ReadEvent returns the next event, and requires its type to be in the OpenAPI document.
func (s Socket) ReadEvent() openapi.LiveEvent {
	s.t.Helper()
	var event openapi.LiveEvent
	require.NoError(s.t, s.ReadJSON(&event))
	require.True(s.t, event.Type.Valid(), "undeclared event type=%s", event.Type)
	return event
}

// RequireClose fails the test unless the next frame closes the socket with expectedCode.
func (s Socket) RequireClose(expectedCode int) {
	s.t.Helper()
	_, frame, err := s.ReadMessage()
	require.True(s.t, websocket.IsCloseError(err, expectedCode), "frame=%s, error=%v", frame, err)
}
