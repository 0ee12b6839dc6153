// Package realtime tells connected phones that their account has changes to pull. PostgreSQL's
// LISTEN and NOTIFY carry the announcements between server instances.
package realtime

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/account"
)

// Hub holds the WebSocket connections of one server instance.
type Hub struct {
	pool     *pgxpool.Pool
	accounts *account.Service
	logger   *slog.Logger

	// ctx ends with Close.
	ctx     context.Context
	cancel  context.CancelFunc
	workers sync.WaitGroup

	mutex       sync.Mutex
	subscribers map[uuid.UUID]map[*subscriber]struct{}
	// changedUsers awaits publication; hasChangedUsers signals the publisher.
	changedUsers    map[uuid.UUID]struct{}
	hasChangedUsers chan struct{}
}

type subscriber struct {
	session    account.Session
	hasChanges chan struct{}
	closeCode  chan int
}

// StartHub returns a Hub that is already listening. The caller must Close it.
func StartHub(ctx context.Context, pool *pgxpool.Pool, accounts *account.Service, logger *slog.Logger) (*Hub, error) {
	hub := &Hub{
		pool:            pool,
		accounts:        accounts,
		logger:          logger,
		subscribers:     map[uuid.UUID]map[*subscriber]struct{}{},
		changedUsers:    map[uuid.UUID]struct{}{},
		hasChangedUsers: make(chan struct{}, 1),
	}
	conn, err := hub.connectListener(ctx)
	if err != nil {
		return nil, err
	}
	hub.ctx, hub.cancel = context.WithCancel(context.WithoutCancel(ctx))
	hub.workers.Go(func() { hub.runListener(conn) })
	hub.workers.Go(hub.runPublisher)
	return hub, nil
}

// Close disconnects every client and stops listening.
func (h *Hub) Close() {
	h.cancel()
	h.workers.Wait()
}

func (h *Hub) subscribe(session account.Session) *subscriber {
	added := &subscriber{session: session, hasChanges: make(chan struct{}, 1), closeCode: make(chan int, 1)}
	h.mutex.Lock()
	defer h.mutex.Unlock()
	if h.subscribers[session.UserID] == nil {
		h.subscribers[session.UserID] = map[*subscriber]struct{}{}
	}
	h.subscribers[session.UserID][added] = struct{}{}
	return added
}

func (h *Hub) unsubscribe(removed *subscriber) {
	userID := removed.session.UserID
	h.mutex.Lock()
	defer h.mutex.Unlock()
	delete(h.subscribers[userID], removed)
	if len(h.subscribers[userID]) == 0 {
		delete(h.subscribers, userID)
	}
}

func (h *Hub) announceChanges(userID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[userID] {
		trySend(subscriber.hasChanges, struct{}{})
	}
}

func (h *Hub) disconnectSession(userID, sessionID uuid.UUID) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for subscriber := range h.subscribers[userID] {
		if subscriber.session.ID == sessionID {
			trySend(subscriber.closeCode, CloseUnauthorized)
		}
	}
}

func (h *Hub) disconnectAll(closeCode int) {
	h.mutex.Lock()
	defer h.mutex.Unlock()
	for _, subscribers := range h.subscribers {
		for subscriber := range subscribers {
			trySend(subscriber.closeCode, closeCode)
		}
	}
}

// trySend drops value if the channel is full, so that a slow receiver does not block the sender.
func trySend[T any](channel chan<- T, value T) {
	select {
	case channel <- value:
	default:
	}
}
