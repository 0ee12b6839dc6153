package realtime

import (
	"context"
	"time"

	"github.com/gorilla/websocket"

	"mealjot/server/internal/apperror"
)

// CloseUnauthorized is the close code for an invalid token or an ended session.
const CloseUnauthorized = 4401

const (
	authenticationTimeout = 10 * time.Second
	writeTimeout          = 10 * time.Second
	pingInterval          = 30 * time.Second
	pongTimeout           = 2*pingInterval + writeTimeout
	maxMessageBytes       = 4096
)

// Serve authenticates conn by its first message, then announces changes until either side ends it.
func (h *Hub) Serve(conn *websocket.Conn) {
	closeCode := h.runConnection(conn)
	// The peer may have disconnected, so both errors are ignored.
	_ = conn.WriteControl(websocket.CloseMessage, websocket.FormatCloseMessage(closeCode, ""), time.Now().Add(writeTimeout))
	_ = conn.Close()
}

// runConnection returns the close code to send.
func (h *Hub) runConnection(conn *websocket.Conn) int {
	conn.SetReadLimit(maxMessageBytes)
	var authentication struct {
		Token string `json:"token"`
	}
	if conn.SetReadDeadline(time.Now().Add(authenticationTimeout)) != nil || conn.ReadJSON(&authentication) != nil {
		return websocket.ClosePolicyViolation
	}
	session, err := h.accounts.ParseToken(authentication.Token)
	if err != nil {
		return CloseUnauthorized
	}
	// Subscribing before the check ensures that a concurrent revocation is received.
	subscriber := h.subscribe(session)
	defer h.unsubscribe(subscriber)
	ctx, cancel := context.WithTimeout(h.ctx, authenticationTimeout)
	defer cancel()
	if err := h.accounts.CheckSession(ctx, session); apperror.CodeOf(err) == apperror.InternalError {
		return websocket.CloseTryAgainLater
	} else if err != nil {
		return CloseUnauthorized
	}
	go discardMessages(conn, subscriber)
	return h.sendEvents(conn, subscriber)
}

func (h *Hub) sendEvents(conn *websocket.Conn, subscriber *subscriber) int {
	pingTicker := time.NewTicker(pingInterval)
	defer pingTicker.Stop()
	err := writeEvent(conn, "ready")
	for err == nil {
		select {
		case <-subscriber.hasChanges:
			err = writeEvent(conn, "changes")
		case <-pingTicker.C:
			if h.accounts.Now().After(subscriber.session.ExpiresAt) {
				return CloseUnauthorized
			}
			err = conn.WriteControl(websocket.PingMessage, nil, time.Now().Add(writeTimeout))
		case closeCode := <-subscriber.closeCode:
			return closeCode
		case <-h.ctx.Done():
			return websocket.CloseServiceRestart
		}
	}
	return websocket.CloseGoingAway
}

func writeEvent(conn *websocket.Conn, eventType string) error {
	if err := conn.SetWriteDeadline(time.Now().Add(writeTimeout)); err != nil {
		return err
	}
	return conn.WriteJSON(map[string]string{"type": eventType})
}

// discardMessages reads until the peer disconnects; the library handles pongs only during a read.
func discardMessages(conn *websocket.Conn, subscriber *subscriber) {
	extendDeadline := func(string) error { return conn.SetReadDeadline(time.Now().Add(pongTimeout)) }
	conn.SetPongHandler(extendDeadline)
	err := extendDeadline("")
	for err == nil {
		_, _, err = conn.NextReader()
	}
	trySend(subscriber.closeCode, websocket.CloseGoingAway)
}
