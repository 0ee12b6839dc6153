package photo

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/database"
)

const (
	// GracePeriod is how long a photo outlives its last meal, so that a draft, or an edit on an
	// offline phone, can still refer to it.
	GracePeriod = 7 * 24 * time.Hour
	// PurgeRepeatPeriod is how long a deleted account's photos are deleted again. It outlasts any
	// upload that was running at the deletion.
	PurgeRepeatPeriod = 5 * time.Minute
)

// DeleteUnreferenced deletes the photos that no meal has referred to for GracePeriod.
func (s *Service) DeleteUnreferenced(ctx context.Context) error {
	if err := s.updateReferences(ctx); err != nil {
		return err
	}
	for {
		err := pgx.BeginFunc(ctx, s.Pool, func(tx pgx.Tx) error { return s.deleteNextExpired(ctx, tx) })
		if errors.Is(err, pgx.ErrNoRows) {
			return nil
		}
		if err != nil {
			return fmt.Errorf("delete unreferenced photo: %w", err)
		}
	}
}

// updateReferences inserts missing rows too: after a restore, phones push meals whose photos are
// in the store but not in the table.
func (s *Service) updateReferences(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		insert into photos (user_id, path)
		select distinct user_id, photo_path from meals
		where photo_path is not null and not exists (
			select from photos where user_id = meals.user_id and path = meals.photo_path and unreferenced_since is null)
		on conflict (user_id, path) do update set unreferenced_since = null`)
	if err != nil {
		return fmt.Errorf("mark referenced photos: %w", err)
	}
	_, err = s.Pool.Exec(ctx, `
		update photos set unreferenced_since = $1
		where unreferenced_since is null and not exists (
			select from meals where user_id = photos.user_id and photo_path = photos.path)`, s.Now())
	if err != nil {
		return fmt.Errorf("mark unreferenced photos: %w", err)
	}
	return nil
}

// deleteNextExpired keeps the row locked until the file is deleted, and returns pgx.ErrNoRows when
// no photo is left.
func (s *Service) deleteNextExpired(ctx context.Context, tx pgx.Tx) error {
	var userID uuid.UUID
	var path string
	err := tx.QueryRow(ctx, `
		delete from photos where (user_id, path) = (
			select user_id, path from photos as expired
			where unreferenced_since <= $1 and not exists (
				select from meals where user_id = expired.user_id and photo_path = expired.path)
			limit 1 for update skip locked)
		returning user_id, path`, s.Now().Add(-GracePeriod)).Scan(&userID, &path)
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, storeTimeout)
	defer cancel()
	return s.Store.Delete(ctx, userID, path)
}

// RequestPurge records, in the transaction that deletes an account, that its photos must be deleted.
func RequestPurge(ctx context.Context, tx database.Querier, userID uuid.UUID, now time.Time) error {
	_, err := tx.Exec(ctx, "insert into pending_photo_purges (user_id, requested_at) values ($1, $2)", userID, now)
	if err != nil {
		return fmt.Errorf("request photo purge: %w", err)
	}
	return nil
}

// PurgeDeletedAccounts deletes every photo of the accounts passed to RequestPurge.
func (s *Service) PurgeDeletedAccounts(ctx context.Context) error {
	cutoff := s.Now().Add(-PurgeRepeatPeriod)
	rows, _ := s.Pool.Query(ctx, "select user_id from pending_photo_purges")
	userIDs, err := pgx.CollectRows(rows, pgx.RowTo[uuid.UUID])
	if err != nil {
		return fmt.Errorf("load pending photo purges: %w", err)
	}
	var failures []error
	for _, userID := range userIDs {
		err := s.Store.DeleteAll(ctx, userID)
		if err == nil {
			_, err = s.Pool.Exec(ctx, "delete from pending_photo_purges where user_id = $1 and requested_at <= $2", userID, cutoff)
		}
		failures = append(failures, err)
	}
	return errors.Join(failures...)
}
