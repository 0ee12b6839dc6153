// Package textestimator estimates a typed meal from the food catalog, with no AI service.
//
// The text is split into tokens (token.go), the tokens into phrases of one food and its quantity
// (phrase.go, merge.go), each phrase is matched to a food (match.go) and weighed (portion.go), and
// "with" and "without" are applied to the food before them (meal.go, addition.go).
package textestimator

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"strings"

	"mealjot/server/internal/catalog"
	"mealjot/server/internal/estimate"
)

// ErrNoFood reports that the text names no food that the catalog has.
var ErrNoFood = errors.New("text matches no catalog food")

// Estimator implements estimate.Estimator for text. It ignores photos.
type Estimator struct {
	foods *catalog.Catalog
}

// New returns an estimator that takes its nutrients from foods.
func New(foods *catalog.Catalog) *Estimator {
	return &Estimator{foods: foods}
}

// Estimate returns one item per food in input.Text. An unknown food, or an amount beyond the item
// limits, gives an item with zero values for the user to fill in.
func (e *Estimator) Estimate(_ context.Context, input estimate.Input) ([]estimate.Item, error) {
	tokens := tokenize(input.Text)
	correctSpelling(e.foods, tokens)
	markNames(e.foods, tokens)
	applyRegionalMeanings(tokens)
	phrases := mergeSharedHeads(e.foods, mergeInvertedNames(e.foods, readPhrases(tokens)))
	moveTrailingMeasures(e.foods, phrases)

	var items []estimate.Item
	for _, added := range buildEntries(e.foods, phrases) {
		items = append(items, added.buildItem())
	}
	if !slices.ContainsFunc(items, func(item estimate.Item) bool { return item.Grams != nil }) {
		return nil, ErrNoFood
	}
	return estimate.NormalizeItems(items)
}

func (e *entry) buildItem() estimate.Item {
	blank := estimate.Item{Name: e.formatName()}
	if e.portion.Unit != "" {
		blank.PortionText = e.portion.String()
	}
	if e.food == nil {
		return blank
	}
	nutrients := e.food.CalculateNutrients(e.portion.Grams).Add(e.omitted.Scale(-1)).Round()
	item := blank
	item.Grams = new(catalog.RoundToTenth(e.portion.Grams))
	// Rounded recipe values can leave a tiny negative remainder after an exclusion.
	item.Kcal, item.ProteinG = max(0, nutrients.Kcal), max(0, nutrients.ProteinG)
	item.CarbsG, item.FatG = max(0, nutrients.CarbsG), max(0, nutrients.FatG)
	if _, err := estimate.NormalizeItems([]estimate.Item{item}); err != nil {
		return blank
	}
	return item
}

// formatName keeps the ingredients that the text lists visible, although they add no item.
func (e *entry) formatName() string {
	name := e.name
	if len(e.includedNames) > 0 {
		name += " with " + strings.ToLower(strings.Join(e.includedNames, ", "))
	}
	if len(e.omittedNames) > 0 {
		name += ", no " + strings.ToLower(strings.Join(e.omittedNames, " or "))
	}
	return name
}

// describeQuantity returns the stated amount of an unknown food, without a weight.
func describeQuantity(amount quantity) catalog.Portion {
	switch {
	case amount.measureUnit != "":
		return catalog.Portion{Amount: amount.measure, Unit: amount.measureUnit}
	case amount.unit != "":
		return catalog.Portion{Amount: cmp.Or(amount.count, 1), Unit: amount.unit}
	case amount.hasCount:
		return catalog.Portion{Amount: amount.count, Unit: "serving"}
	default:
		return catalog.Portion{}
	}
}
