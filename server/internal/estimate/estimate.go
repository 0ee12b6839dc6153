// Package estimate turns a meal description into food items and decides who may request one.
package estimate

import (
	"context"

	"mealjot/server/internal/openapi"
)

// Item is one food of a meal with its estimated nutrients. Grams is nil when unknown.
type Item = openapi.EstimatedItem

// Input describes one meal. At least one of Text and Photo is set.
type Input struct {
	Text string
	// Photo holds JPEG bytes.
	Photo    []byte
	MealType string
}

// Estimator lists the foods in a meal. Its result is untrusted: Service checks it against the
// item rules, and treats an error or an empty list as a failed estimate.
type Estimator interface {
	Estimate(ctx context.Context, input Input) ([]Item, error)
}
