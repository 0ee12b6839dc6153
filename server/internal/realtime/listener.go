package realtime

import (
	"context"
	"errors"
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/gorilla/websocket"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgconn"
)

const (
	// A trigger on the sessions table sends "<user ID> <session ID>" on this channel.
	revocationsChannel = "session_revoked"
	reconnectDelay     = 500 * time.Millisecond
	listenerTimeout    = 15 * time.Second
)

func (h *Hub) connectListener(ctx context.Context) (*pgx.Conn, error) {
	conn, err := pgx.ConnectConfig(ctx, h.pool.Config().ConnConfig)
	if err != nil {
		return nil, fmt.Errorf("connect notification listener: %w", err)
	}
	if _, err := conn.Exec(ctx, "listen "+changesChannel+"; listen "+revocationsChannel); err != nil {
		return nil, errors.Join(fmt.Errorf("listen for notifications: %w", err), conn.Close(ctx))
	}
	return conn, nil
}

func (h *Hub) runListener(conn *pgx.Conn) {
	for conn != nil {
		err := h.receiveNotifications(conn)
		_ = conn.Close(h.ctx)
		if h.ctx.Err() != nil {
			return
		}
		h.logger.Warn("notification listener disconnected", "error", err)
		conn = h.reconnectListener()
		// PostgreSQL does not replay notifications. A client that reconnects is authenticated
		// again and pulls, which recovers the missed changes.
		h.disconnectAll(websocket.CloseServiceRestart)
	}
}

// reconnectListener retries until it succeeds, and returns nil if the hub closes first.
func (h *Hub) reconnectListener() *pgx.Conn {
	for {
		select {
		case <-h.ctx.Done():
			return nil
		case <-time.After(reconnectDelay):
			if conn, err := h.connectListener(h.ctx); err == nil {
				return conn
			}
		}
	}
}

func (h *Hub) receiveNotifications(conn *pgx.Conn) error {
	for {
		ctx, cancel := context.WithTimeout(h.ctx, listenerTimeout)
		notification, err := conn.WaitForNotification(ctx)
		cancel()
		if err == nil {
			h.dispatchNotification(notification)
		} else if !pgconn.Timeout(err) || h.pingListener(conn) != nil {
			return err
		}
	}
}

// pingListener distinguishes an idle connection from one that the network dropped silently.
func (h *Hub) pingListener(conn *pgx.Conn) error {
	ctx, cancel := context.WithTimeout(h.ctx, listenerTimeout)
	defer cancel()
	return conn.Ping(ctx)
}

func (h *Hub) dispatchNotification(notification *pgconn.Notification) {
	// A malformed payload parses as the nil UUID, which has no subscribers.
	userText, sessionText, _ := strings.Cut(notification.Payload, " ")
	userID, _ := uuid.Parse(userText)
	if notification.Channel == changesChannel {
		h.announceChanges(userID)
		return
	}
	sessionID, _ := uuid.Parse(sessionText)
	h.disconnectSession(userID, sessionID)
}
