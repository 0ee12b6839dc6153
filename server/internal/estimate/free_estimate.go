package estimate

import (
	"context"
	"crypto/sha256"
	"errors"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/subscription"
)

const (
	// Longer than aiusage.Timeout, so that only a crash leaves a reservation to expire.
	reservationLifetime = 30 * time.Second
	resultLifetime      = 30 * 24 * time.Hour
	releaseTimeout      = 2 * time.Second
)

// runFreeEstimate holds a reservation instead of a transaction during the AI call.
func (s *Service) runFreeEstimate(ctx context.Context, userID uuid.UUID, request Request) ([]Item, error) {
	reservedUntil, err := s.reserveFreeEstimate(ctx, userID, request)
	if err != nil {
		return nil, err
	}
	items, err := s.runEstimator(ctx, userID, request)
	if err == nil {
		err = s.consumeFreeEstimate(ctx, userID, request, items)
	}
	if err != nil {
		return nil, errors.Join(err, s.releaseReservation(ctx, userID, reservedUntil))
	}
	return items, nil
}

func (s *Service) reserveFreeEstimate(ctx context.Context, userID uuid.UUID, request Request) (time.Time, error) {
	now := s.Now()
	reservedUntil := now.Add(reservationLifetime)
	reserved, err := s.Pool.Exec(ctx, `
		insert into free_estimates as stored (user_id, request_hash, expires_at) values ($1, $2, $3)
		on conflict (user_id) do update set request_hash = $2, expires_at = $3
		where stored.items is null and stored.expires_at <= $4`,
		userID, hashRequest(request), reservedUntil, now)
	if err != nil {
		return time.Time{}, fmt.Errorf("reserve free estimate: %w", err)
	}
	if reserved.RowsAffected() == 0 {
		return time.Time{}, apperror.New(apperror.EstimateInProgress, "another request holds the free estimate")
	}
	return reservedUntil, nil
}

// releaseReservation also runs for a cancelled request. reservedUntil identifies the reservation.
func (s *Service) releaseReservation(ctx context.Context, userID uuid.UUID, reservedUntil time.Time) error {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), releaseTimeout)
	defer cancel()
	_, err := s.Pool.Exec(ctx, "delete from free_estimates where user_id = $1 and expires_at = $2 and items is null",
		userID, reservedUntil)
	if err != nil {
		return fmt.Errorf("release free estimate: %w", err)
	}
	return nil
}

// consumeFreeEstimate succeeds once per account, even if an expired reservation let two calls run.
func (s *Service) consumeFreeEstimate(ctx context.Context, userID uuid.UUID, request Request, items []Item) error {
	consumed, err := s.Pool.Exec(ctx, `
		with consumed as (
			update users set free_estimate_used = true where id = $1 and not free_estimate_used returning id
		)
		insert into free_estimates (user_id, request_hash, items, expires_at) select id, $2, $3, $4 from consumed
		on conflict (user_id) do update set request_hash = $2, items = $3, expires_at = $4`,
		userID, hashRequest(request), items, s.Now().Add(resultLifetime))
	if err != nil {
		return fmt.Errorf("consume free estimate: %w", err)
	}
	if consumed.RowsAffected() == 0 {
		return subscription.ErrRequired
	}
	return nil
}

// loadFreeResult answers the retry of a free estimate whose response was lost.
func (s *Service) loadFreeResult(ctx context.Context, userID uuid.UUID, request Request) ([]Item, error) {
	var items []Item
	err := s.Pool.QueryRow(ctx,
		"select items from free_estimates where user_id = $1 and request_hash = $2 and items is not null",
		userID, hashRequest(request)).Scan(&items)
	if errors.Is(err, pgx.ErrNoRows) {
		return nil, subscription.ErrRequired
	}
	if err != nil {
		return nil, fmt.Errorf("load free estimate: %w", err)
	}
	return items, nil
}

// DeleteExpired removes abandoned reservations, and results that are too old to be retried.
func (s *Service) DeleteExpired(ctx context.Context) error {
	if _, err := s.Pool.Exec(ctx, "delete from free_estimates where expires_at <= $1", s.Now()); err != nil {
		return fmt.Errorf("delete expired free estimates: %w", err)
	}
	return nil
}

// hashRequest leaves out MealType, whose default changes with the time of a retry.
func hashRequest(request Request) []byte {
	hash := sha256.Sum256([]byte(request.ID.String() + request.PhotoPath + "\x00" + request.Text))
	return hash[:]
}
