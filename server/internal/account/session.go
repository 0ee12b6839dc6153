package account

import (
	"context"
	"crypto/sha256"
	"fmt"
	"time"

	"github.com/google/uuid"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/database"
	"mealjot/server/internal/openapi"
)

// SessionLifetime is how long a token lasts without a refresh.
const SessionLifetime = 60 * 24 * time.Hour

var errSessionEnded = apperror.New(apperror.Unauthorized, "session has ended")

// Session identifies one sign-in. Deleting its row revokes all its tokens.
type Session struct {
	ID        uuid.UUID
	UserID    uuid.UUID
	ExpiresAt time.Time
}

// CheckSession returns an AccountDeleted or Unauthorized error if session is revoked.
func (s *Service) CheckSession(ctx context.Context, session Session) error {
	var isActive bool
	err := s.Pool.QueryRow(ctx, "select exists (select from sessions where id = $1)", session.ID).Scan(&isActive)
	if err != nil {
		return fmt.Errorf("load session: %w", err)
	}
	if isActive {
		return nil
	}
	return s.ExplainEndedSession(ctx, session)
}

// ExplainEndedSession returns the error for a session that has no row: AccountDeleted only if the
// deletion is on record, because a restore can lose rows too.
func (s *Service) ExplainEndedSession(ctx context.Context, session Session) error {
	var isDeleted bool
	err := s.Pool.QueryRow(ctx, "select exists (select from deleted_accounts where user_id_hash = $1)",
		hashUserID(session.UserID)).Scan(&isDeleted)
	if err != nil {
		return fmt.Errorf("look up deleted account: %w", err)
	}
	if isDeleted {
		return apperror.New(apperror.AccountDeleted, "account was deleted")
	}
	return errSessionEnded
}

// RefreshSession extends session and returns a new token for it.
func (s *Service) RefreshSession(ctx context.Context, session Session) (openapi.AuthResponse, error) {
	session.ExpiresAt = s.calculateExpiry()
	updated, err := s.Pool.Exec(ctx, "update sessions set expires_at = $2 where id = $1", session.ID, session.ExpiresAt)
	if err != nil {
		return openapi.AuthResponse{}, fmt.Errorf("extend session: %w", err)
	}
	if updated.RowsAffected() == 0 {
		return openapi.AuthResponse{}, errSessionEnded
	}
	return s.buildAuthResponse(ctx, s.Pool, session)
}

// RevokeSession ends one session and closes its realtime connections.
func (s *Service) RevokeSession(ctx context.Context, sessionID uuid.UUID) error {
	if _, err := s.Pool.Exec(ctx, "delete from sessions where id = $1", sessionID); err != nil {
		return fmt.Errorf("delete session: %w", err)
	}
	return nil
}

// DeleteExpiredSessions removes the rows that no valid token can refer to.
func (s *Service) DeleteExpiredSessions(ctx context.Context) error {
	_, err := s.Pool.Exec(ctx, `
		with expired_sessions as (delete from sessions where expires_at <= $1)
		delete from deleted_accounts where expires_at <= $1`, s.Now())
	if err != nil {
		return fmt.Errorf("delete expired sessions: %w", err)
	}
	return nil
}

func (s *Service) startSession(ctx context.Context, db database.Querier, userID uuid.UUID) (openapi.AuthResponse, error) {
	session := Session{UserID: userID, ExpiresAt: s.calculateExpiry()}
	err := db.QueryRow(ctx, "insert into sessions (user_id, expires_at) values ($1, $2) returning id",
		userID, session.ExpiresAt).Scan(&session.ID)
	if err != nil {
		return openapi.AuthResponse{}, fmt.Errorf("insert session: %w", err)
	}
	return s.buildAuthResponse(ctx, db, session)
}

func (s *Service) buildAuthResponse(ctx context.Context, db database.Querier, session Session) (openapi.AuthResponse, error) {
	account, err := s.loadAccount(ctx, db, session.UserID)
	if err != nil {
		return openapi.AuthResponse{}, err
	}
	token, err := s.signToken(session)
	return openapi.AuthResponse{Token: token, ExpiresAt: session.ExpiresAt, Account: account}, err
}

// calculateExpiry truncates to seconds, the precision of a token's exp claim.
func (s *Service) calculateExpiry() time.Time {
	return s.Now().Add(SessionLifetime).UTC().Truncate(time.Second)
}

func hashUserID(userID uuid.UUID) []byte {
	hash := sha256.Sum256(userID[:])
	return hash[:]
}
