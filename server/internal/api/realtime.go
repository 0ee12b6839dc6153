package api

import (
	"net/http"

	"github.com/gorilla/websocket"

	"mealjot/server/internal/apperror"
)

// Messages are a few hundred bytes, and there is a pair of buffers for every connection.
const socketBufferBytes = 512

// connectRealtime handles GET /realtime.
func (s *Server) connectRealtime(w http.ResponseWriter, r *http.Request) {
	upgrader := websocket.Upgrader{
		ReadBufferSize:  socketBufferBytes,
		WriteBufferSize: socketBufferBytes,
		// The token arrives in a message, never in a cookie, so another origin gains nothing.
		CheckOrigin: func(*http.Request) bool { return true },
		Error: func(w http.ResponseWriter, r *http.Request, _ int, reason error) {
			s.WriteError(w, r, apperror.New(apperror.InvalidRequest, reason.Error()))
		},
	}
	if conn, err := upgrader.Upgrade(w, r, nil); err == nil {
		// Returning releases the request's buffers and keeps the connection out of the latency metric.
		go s.Realtime.Serve(conn)
	}
}
