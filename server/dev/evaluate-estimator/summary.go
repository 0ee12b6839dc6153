package main

import (
	"cmp"
	"context"
	"fmt"
	"math"
	"slices"
	"strings"

	"mealjot/server/internal/aiusage"
	"mealjot/server/internal/catalog"
	"mealjot/server/internal/estimate"
)

const (
	kcalToleranceRatio = 0.25
	carbsToleranceG    = 7.5
)

// result is the outcome for one meal. A failed estimate has zero nutrients.
type result struct {
	labelledMeal
	actual catalog.Nutrients
	err    error
}

func estimateMeal(ctx context.Context, estimator estimate.Estimator, meal labelledMeal) result {
	// A model that is too slow for the server fails here too.
	ctx, cancel := context.WithTimeout(ctx, aiusage.Timeout)
	defer cancel()
	items, err := estimator.Estimate(ctx, estimate.Input{Text: meal.description})
	if err == nil {
		items, err = estimate.NormalizeItems(items)
	}
	if err != nil {
		return result{labelledMeal: meal, err: err}
	}
	var total catalog.Nutrients
	for _, item := range items {
		total = total.Add(catalog.Nutrients{Kcal: item.Kcal, ProteinG: item.ProteinG, CarbsG: item.CarbsG, FatG: item.FatG})
	}
	return result{labelledMeal: meal, actual: total}
}

func (r result) String() string {
	if r.err != nil {
		return fmt.Sprintf("%q: failed: %v", r.description, r.err)
	}
	return fmt.Sprintf("%q: expected %.0f kcal, actual %.0f kcal", r.description, r.expected.Kcal, r.actual.Kcal)
}

type summary struct {
	mealCount, failureCount int
	firstFailure            error
	meanAbsoluteError       catalog.Nutrients
	// medianKcalErrorRatio leaves out meals of 0 kcal, whose relative error is undefined.
	medianKcalErrorRatio            float64
	kcalMatchCount, carbsMatchCount int
}

func summarizeResults(results []result) summary {
	totals := summary{mealCount: len(results)}
	var errorSum catalog.Nutrients
	var kcalErrorRatios []float64
	for _, current := range results {
		difference := current.actual.Add(current.expected.Scale(-1))
		absolute := catalog.Nutrients{
			Kcal: math.Abs(difference.Kcal), ProteinG: math.Abs(difference.ProteinG),
			CarbsG: math.Abs(difference.CarbsG), FatG: math.Abs(difference.FatG),
		}
		errorSum = errorSum.Add(absolute)
		if current.expected.Kcal > 0 {
			kcalErrorRatios = append(kcalErrorRatios, absolute.Kcal/current.expected.Kcal)
		}
		if current.err != nil {
			totals.failureCount++
			totals.firstFailure = cmp.Or(totals.firstFailure, current.err)
			continue
		}
		if absolute.Kcal <= kcalToleranceRatio*current.expected.Kcal {
			totals.kcalMatchCount++
		}
		if absolute.CarbsG <= carbsToleranceG {
			totals.carbsMatchCount++
		}
	}
	totals.meanAbsoluteError = errorSum.Scale(1 / float64(len(results)))
	totals.medianKcalErrorRatio = calculateMedian(kcalErrorRatios)
	return totals
}

// calculateMedian returns NaN for no values.
func calculateMedian(values []float64) float64 {
	if len(values) == 0 {
		return math.NaN()
	}
	sorted := slices.Sorted(slices.Values(values))
	return (sorted[(len(sorted)-1)/2] + sorted[len(sorted)/2]) / 2
}

func (s summary) String() string {
	var text strings.Builder
	meanError, percentPerMeal := s.meanAbsoluteError, 100/float64(s.mealCount)
	fmt.Fprintf(&text, "Meals: %d\nFailed estimates: %d\n", s.mealCount, s.failureCount)
	if s.firstFailure != nil {
		fmt.Fprintf(&text, "First failure: %v\n", s.firstFailure)
	}
	fmt.Fprintf(&text, "Mean absolute error: %.1f kcal, %.1f g protein, %.1f g carbs, %.1f g fat\n",
		meanError.Kcal, meanError.ProteinG, meanError.CarbsG, meanError.FatG)
	fmt.Fprintf(&text, "Median relative kcal error: %.1f%%\n", 100*s.medianKcalErrorRatio)
	fmt.Fprintf(&text, "Within %g%% of kcal: %.1f%%\n", 100*kcalToleranceRatio, float64(s.kcalMatchCount)*percentPerMeal)
	fmt.Fprintf(&text, "Within %g g of carbs: %.1f%%\n", carbsToleranceG, float64(s.carbsMatchCount)*percentPerMeal)
	return text.String()
}
