package estimate

import (
	"context"
	"strings"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/account"
	"mealjot/server/internal/aiusage"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/photo"
)

// Request asks for one estimate. The app repeats ID only to retry the same input.
type Request struct {
	ID        uuid.UUID
	Text      string
	PhotoPath string
	MealType  string
}

// Service gives subscribers any number of estimates, and every other account one.
type Service struct {
	Pool      *pgxpool.Pool
	Now       func() time.Time
	Accounts  *account.Service
	Photos    *photo.Service
	Meter     *aiusage.Meter
	Estimator Estimator
}

// Estimate returns a non-empty list of valid items. A failure does not use the free estimate.
func (s *Service) Estimate(ctx context.Context, userID uuid.UUID, request Request) ([]Item, error) {
	request.Text = strings.TrimSpace(request.Text)
	if request.Text == "" && request.PhotoPath == "" {
		return nil, apperror.New(apperror.InvalidRequest, "text or photoPath is required", "text", "photoPath")
	}
	ctx, cancel := context.WithTimeout(ctx, aiusage.Timeout)
	defer cancel()

	user, err := s.Accounts.Get(ctx, userID)
	switch {
	case err != nil:
		return nil, err
	case user.Entitlement.Pro:
		return s.runEstimator(ctx, userID, request)
	case user.FreeEstimateUsed:
		return s.loadFreeResult(ctx, userID, request)
	default:
		return s.runFreeEstimate(ctx, userID, request)
	}
}

func (s *Service) runEstimator(ctx context.Context, userID uuid.UUID, request Request) ([]Item, error) {
	err := s.Meter.Allow(ctx, userID)
	if err != nil {
		return nil, err
	}
	input := Input{Text: request.Text, MealType: request.MealType}
	if request.PhotoPath != "" {
		if input.Photo, err = s.Photos.Get(ctx, userID, request.PhotoPath); err != nil {
			return nil, err
		}
	}
	var items []Item
	err = s.Meter.Measure(ctx, "estimate", func() error {
		untrustedItems, err := s.Estimator.Estimate(ctx, input)
		if err == nil {
			items, err = NormalizeItems(untrustedItems)
		}
		return err
	})
	if err != nil {
		return nil, apperror.Wrap(apperror.EstimateFailed, "the estimator gave no usable result", err)
	}
	return items, nil
}
