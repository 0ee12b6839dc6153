// Package estimate turns a meal description into food items and decides who may request one.
package estimate

import "context"

// Item is one food of a meal with its estimated nutrients.
type Item struct {
	Name        string `json:"name"`
	PortionText string `json:"portionText"`
	// Grams is nil when the weight is unknown.
	Grams    *float64 `json:"grams,omitempty"`
	Kcal     float64  `json:"kcal"`
	ProteinG float64  `json:"proteinG"`
	CarbsG   float64  `json:"carbsG"`
	FatG     float64  `json:"fatG"`
}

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
