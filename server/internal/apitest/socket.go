package apitest

import (
	"strings"
	"testing"
	"time"

	"github.com/gorilla/websocket"
	"github.com/stretchr/testify/require"
)

// Bounds a test that fails; a passing test never waits this long.
const socketTimeout = 20 * time.Second

// Socket is a realtime connection.
type Socket struct {
	conn *websocket.Conn
	t    testing.TB
}

// OpenSocket connects and sends token, without waiting for the answer.
func (s *Server) OpenSocket(token string) *Socket {
	s.t.Helper()
	conn, response, err := websocket.DefaultDialer.DialContext(s.t.Context(), strings.Replace(s.URL, "http", "ws", 1)+"/realtime", nil)
	require.NoError(s.t, err)
	require.NoError(s.t, response.Body.Close())
	s.t.Cleanup(func() { _ = conn.Close() })
	require.NoError(s.t, conn.SetReadDeadline(time.Now().Add(socketTimeout)))
	require.NoError(s.t, conn.WriteJSON(Object{"token": token}))
	return &Socket{conn: conn, t: s.t}
}

// Subscribe opens a socket and waits until it is ready.
func (s *Server) Subscribe(token string) *Socket {
	s.t.Helper()
	socket := s.OpenSocket(token)
	require.Equal(s.t, "ready", socket.ReadEvent())
	return socket
}

// ReadEvent returns the type of the next event.
func (s *Socket) ReadEvent() string {
	s.t.Helper()
	var event struct{ Type string }
	require.NoError(s.t, s.conn.ReadJSON(&event))
	return event.Type
}

// ReadCloseCode requires that the server closes the socket without another event.
func (s *Socket) ReadCloseCode() int {
	s.t.Helper()
	_, _, err := s.conn.ReadMessage()
	var closeError *websocket.CloseError
	require.ErrorAs(s.t, err, &closeError)
	return closeError.Code
}
