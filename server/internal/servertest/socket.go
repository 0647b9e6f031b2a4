package servertest

import (
	"errors"
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"

	"twofoil/server/internal/api"
)

const (
	waitTimeout  = 20 * time.Second
	pollInterval = 5 * time.Millisecond
)

// Socket is a client of GET /events.
type Socket struct {
	Connection *websocket.Conn

	t testing.TB
}

// WaitUntil polls isDone, and ends the test if it stays false.
func WaitUntil(t testing.TB, isDone func() bool) {
	t.Helper()
	require.Eventually(t, isDone, waitTimeout, pollInterval)
}

// DialSocket connects with an Origin header, as Android does, and sends the client's token.
func (c *Client) DialSocket() Socket {
	t := c.Server.t
	t.Helper()
	url := strings.Replace(c.Server.URL, "http", "ws", 1) + "/events"
	connection, response, err := websocket.DefaultDialer.DialContext(t.Context(), url, http.Header{"Origin": {"http://phone.invalid"}})
	require.NoError(t, err)
	require.NoError(t, response.Body.Close())
	t.Cleanup(func() { _ = connection.Close() })
	require.NoError(t, connection.WriteJSON(api.AuthenticateMessage{Type: api.AuthenticateMessageTypeAuthenticate, Token: c.Token}))
	return Socket{Connection: connection, t: t}
}

// ConnectSocket returns a socket that is ready.
func (c *Client) ConnectSocket() Socket {
	c.Server.t.Helper()
	WaitUntil(c.Server.t, c.Server.Hub.IsOnline)
	socket := c.DialSocket()
	socket.ReadEvent(api.ServerEventTypeReady)
	return socket
}

// ReadEvent skips events until one of eventType arrives.
func (s Socket) ReadEvent(eventType api.ServerEventType) api.ServerEvent {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		var event api.ServerEvent
		require.NoError(s.t, s.Connection.ReadJSON(&event))
		if event.Type == eventType {
			return event
		}
	}
}

// WaitForInvalidation skips events until one invalidates resource.
func (s Socket) WaitForInvalidation(resource api.ServerEventResources) {
	s.t.Helper()
	for {
		if slices.Contains(*s.ReadEvent(api.ServerEventTypeInvalidate).Resources, resource) {
			return
		}
	}
}

// ReadCloseCode skips events until the server closes the socket.
func (s Socket) ReadCloseCode() int {
	s.t.Helper()
	require.NoError(s.t, s.Connection.SetReadDeadline(time.Now().Add(waitTimeout)))
	for {
		_, _, err := s.Connection.ReadMessage()
		if closeError, isCloseError := errors.AsType[*websocket.CloseError](err); isCloseError {
			return closeError.Code
		}
		require.NoError(s.t, err)
	}
}
