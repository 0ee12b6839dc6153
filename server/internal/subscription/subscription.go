// Package subscription changes an account's Pro entitlement. An account is Pro until its expiry,
// which package account compares with the clock on every read.
package subscription

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// ErrRequired refuses an operation that needs Pro.
var ErrRequired = apperror.New(apperror.SubscriptionRequired, "the operation needs an active subscription")

var monthsByPlan = map[openapi.Plan]int{openapi.PlanMonthly: 1, openapi.PlanYearly: 12}

// Service writes entitlements.
type Service struct {
	Pool *pgxpool.Pool
	Now  func() time.Time
}

// Grant adds one period of plan to the time that userID has left, and returns the new expiry.
func (s *Service) Grant(ctx context.Context, userID uuid.UUID, plan openapi.Plan) (time.Time, error) {
	monthCount, isKnown := monthsByPlan[plan]
	if !isKnown {
		return time.Time{}, apperror.New(apperror.InvalidRequest, fmt.Sprintf("plan is %q, expected monthly or yearly", plan), "plan")
	}
	var expiresAt time.Time
	err := s.Pool.QueryRow(ctx, `
		update users set pro_plan = $2,
			pro_expires_at = (greatest(pro_expires_at, $3) at time zone 'UTC' + make_interval(months => $4)) at time zone 'UTC'
		where id = $1 returning pro_expires_at`, userID, plan, s.Now(), monthCount).Scan(&expiresAt)
	if err != nil {
		return time.Time{}, fmt.Errorf("grant Pro: %w", err)
	}
	return expiresAt.UTC(), nil
}

// Revoke makes an active subscription of userID expire now.
func (s *Service) Revoke(ctx context.Context, userID uuid.UUID) error {
	_, err := s.Pool.Exec(ctx, "update users set pro_expires_at = $2 where id = $1 and pro_expires_at > $2", userID, s.Now())
	if err != nil {
		return fmt.Errorf("revoke Pro: %w", err)
	}
	return nil
}
