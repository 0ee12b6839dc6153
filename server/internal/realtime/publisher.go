package realtime

import (
	"context"
	"maps"
	"slices"
	"time"

	"github.com/google/uuid"
)

const (
	changesChannel = "journal_changed"
	// NOTIFY takes a database-wide lock, so a busy instance sends one batch per interval.
	publishInterval = 20 * time.Millisecond
	publishTimeout  = 5 * time.Second
)

// PublishChange tells every instance that userID has changes. It does not block.
func (h *Hub) PublishChange(userID uuid.UUID) {
	h.mutex.Lock()
	h.changedUsers[userID] = struct{}{}
	h.mutex.Unlock()
	trySend(h.hasChangedUsers, struct{}{})
}

func (h *Hub) runPublisher() {
	for h.ctx.Err() == nil {
		select {
		case <-h.hasChangedUsers:
			h.publishBatch()
			time.Sleep(publishInterval)
		case <-h.ctx.Done():
		}
	}
	h.publishBatch()
}

// publishBatch does not retry: when PostgreSQL fails, so do the listeners, and their clients
// reconnect and pull.
func (h *Hub) publishBatch() {
	h.mutex.Lock()
	userIDs := slices.Collect(maps.Keys(h.changedUsers))
	clear(h.changedUsers)
	h.mutex.Unlock()
	if len(userIDs) == 0 {
		return
	}
	ctx, cancel := context.WithTimeout(context.Background(), publishTimeout)
	defer cancel()
	_, err := h.pool.Exec(ctx, "select pg_notify($1, user_id::text) from unnest($2::uuid[]) as user_id", changesChannel, userIDs)
	if err != nil {
		h.logger.Error("publish changes", "user_count", len(userIDs), "error", err)
	}
}
