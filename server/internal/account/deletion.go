package account

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/photo"
)

// Deleter deletes accounts.
type Deleter struct {
	Accounts *Service
	// OnDelete should make the photo purge and the Apple revocation run soon.
	OnDelete func(ctx context.Context)
}

// Delete removes every row of userID. It needs only PostgreSQL: the same transaction records the
// photos and the Apple token that remain to be deleted. A repeated call does nothing.
func (d *Deleter) Delete(ctx context.Context, userID uuid.UUID) error {
	now := d.Accounts.Now()
	err := pgx.BeginFunc(ctx, d.Accounts.Pool, func(tx pgx.Tx) error {
		// The user's other tables cascade. The statement's snapshot still has the Apple identity.
		deleted, err := tx.Exec(ctx, `
			with deleted as (delete from users where id = $1 returning id),
			revocation as (
				insert into pending_apple_revocations (refresh_token)
				select refresh_token from apple_identities join deleted on user_id = id
			)
			insert into deleted_accounts (user_id_hash, expires_at) select $2, $3 from deleted`,
			userID, hashUserID(userID), now.Add(SessionLifetime))
		if err != nil || deleted.RowsAffected() == 0 {
			return err
		}
		return photo.RequestPurge(ctx, tx, userID, now)
	})
	if err != nil {
		return fmt.Errorf("delete account: %w", err)
	}
	d.OnDelete(ctx)
	return nil
}
