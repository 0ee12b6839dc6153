// Package account manages users, their credentials and their sessions.
package account

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/database"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/ratelimit"
)

const minimumAge = 18

// Service implements the account operations.
type Service struct {
	Pool        *pgxpool.Pool
	Limiter     *ratelimit.Limiter
	Now         func() time.Time
	TokenSecret []byte
	BcryptCost  int

	verifiedTokens tokenCache
}

// Get returns the account of userID.
func (s *Service) Get(ctx context.Context, userID uuid.UUID) (openapi.Account, error) {
	return s.loadAccount(ctx, s.Pool, userID)
}

func (s *Service) loadAccount(ctx context.Context, db database.Querier, userID uuid.UUID) (openapi.Account, error) {
	account := openapi.Account{ID: userID}
	entitlement := &account.Entitlement
	err := db.QueryRow(ctx, `
		select coalesce(email, ''), birth_year, free_estimate_used,
			coalesce(pro_expires_at > $2, false), pro_plan, pro_expires_at
		from users where id = $1`, userID, s.Now()).Scan(
		&account.Email, &account.BirthYear, &account.FreeEstimateUsed,
		&entitlement.Pro, &entitlement.Plan, &entitlement.ExpiresAt)
	if errors.Is(err, pgx.ErrNoRows) {
		return account, errSessionEnded
	}
	if err != nil {
		return account, fmt.Errorf("load account: %w", err)
	}
	if entitlement.ExpiresAt != nil {
		entitlement.ExpiresAt = new(entitlement.ExpiresAt.UTC())
	}
	return account, nil
}

// checkAge refuses minors. A birth year cannot decide the year of the 18th birthday, so that
// year needs the user's confirmation.
func (s *Service) checkAge(birthYear int, isAdultConfirmed bool) error {
	switch age := s.Now().UTC().Year() - birthYear; {
	case age < minimumAge:
		return apperror.New(apperror.Underage, "birthYear gives an age under 18", "birthYear")
	case age == minimumAge && !isAdultConfirmed:
		return apperror.New(apperror.AgeConfirmationRequired,
			"isAdultConfirmed is required in the year of the 18th birthday", "isAdultConfirmed")
	default:
		return nil
	}
}
