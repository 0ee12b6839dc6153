package textestimator

import (
	"cmp"
	"slices"
	"strings"

	"mealjot/server/internal/catalog"
)

var (
	sizeFactors  = map[string]float64{"mini": 0.4, "small": 0.7, "large": 1.35}
	packageUnits = catalog.NewWordSet("bag packet box container")
	// bulkUnits measure an amount of food rather than count its pieces.
	bulkUnits = catalog.NewWordSet("g oz lb cup tbsp tsp handful splash drizzle pinch dollop knob")
)

// choosePortion turns what the phrase says about the amount into a portion of the matched food.
func choosePortion(named mention, amount quantity) catalog.Portion {
	if amount.measureUnit != "" {
		measure := amount.measure
		if amount.isMeasurePerCount && amount.hasCount {
			measure *= amount.count
		}
		return catalog.Portion{Amount: measure, Unit: amount.measureUnit, Grams: measure * findMeasureGrams(named.food, amount.measureUnit)}
	}
	portion := chooseUnsizedPortion(named, amount)
	if amount.size == "" {
		return portion
	}
	if grams, isListed := named.food.FindUnitGrams(amount.size); isListed && amount.unit == "" {
		return catalog.Portion{Amount: cmp.Or(amount.count, 1), Unit: amount.size, Grams: grams * cmp.Or(amount.count, 1)}
	}
	// The listed bag or can is the small one.
	isSmallPackage := amount.size == "small" && packageUnits[portion.Unit]
	if factor, isScaled := sizeFactors[amount.size]; isScaled && !isSmallPackage {
		portion.Grams *= factor
		switch {
		case sizeWords[portion.Unit] != "":
			portion.Unit = amount.size
		case amount.unit == "" && bulkUnits[portion.Unit]:
			portion.Amount = catalog.RoundToTenth(portion.Amount * factor)
		default:
			portion.Unit = amount.size + " " + portion.Unit
		}
	}
	return portion
}

func chooseUnsizedPortion(named mention, amount quantity) catalog.Portion {
	food, usual := named.food, named.food.Portions[0]
	createPortion := func(count float64, unit string, unitGrams float64) catalog.Portion {
		return catalog.Portion{Amount: count, Unit: unit, Grams: count * unitGrams}
	}
	// The noun comes first in "eggs over easy".
	isNamePlural := isPlural(named.words[len(named.words)-1].word) || isPlural(named.words[0].word) && named.words[0].terms[0] == findNoun(food)

	switch {
	case amount.unit == "bit":
		return createPortion(usual.Amount/2, usual.Unit, usual.UnitGrams())
	case amount.unit != "" && amount.hasCount:
		return createPortion(amount.count, amount.unit, findUnitGrams(food, amount.unit, amount.count))
	case amount.unit != "" && amount.isUnitPlural:
		return createPortion(2, amount.unit, findUnitGrams(food, amount.unit, 2))
	case amount.unit != "":
		return createPortion(1, amount.unit, findUnitGrams(food, amount.unit, 1))
	case amount.hasCount && amount.count > 1 && named.getHeadTerm() == "omelette" && !isNamePlural:
		// The number in "3 egg omelette" counts eggs, of which the usual omelette has two and a half.
		return catalog.Portion{Amount: amount.count, Unit: "egg", Grams: usual.Grams * amount.count / 2.5}
	case amount.hasCount && amount.count == 1 && isNamePlural && usual.Amount > 1 && !amount.isWhole:
		// "A chicken nuggets meal" is the usual portion, not one nugget.
		return usual
	case amount.hasCount || amount.isWhole:
		count := amount.count
		if !amount.hasCount {
			count = 1
		}
		piece := findPiece(food, count)
		return createPortion(count, piece.Unit, piece.UnitGrams())
	case isNamePlural && usual.Amount <= 1 && !bulkUnits[usual.Unit] && isCountableInPlural(food):
		return createPortion(usual.Amount*2, usual.Unit, usual.UnitGrams())
	default:
		return usual
	}
}

// isCountableInPlural reports whether a bare plural means two, as "eggs" does. "Fries" and
// "potatoes" are one usual portion.
func isCountableInPlural(food *catalog.Food) bool {
	const maxPieceKcal = 280
	usual := food.Portions[0]
	name, _, _ := strings.Cut(food.Name, ",")
	return !isPlural(name) && usual.Unit != "medium" && food.CalculateNutrients(usual.Grams).Kcal < maxPieceKcal && !hasAnyUnit(food, "bag", "package")
}

// findPiece returns what a bare number counts: whole items, else pieces, else usual portions.
func findPiece(food *catalog.Food, count float64) catalog.Portion {
	// "2 pizzas" are whole, but "10 fries" and "6 sushi" are pieces.
	const minPieceCount = 5
	preferredUnits := []string{"whole"}
	if count >= minPieceCount {
		preferredUnits = []string{"piece", "chip", "whole"}
	}
	for _, unit := range preferredUnits {
		if grams, isListed := food.FindUnitGrams(unit); isListed {
			return catalog.Portion{Amount: 1, Unit: unit, Grams: grams}
		}
	}
	usual := food.Portions[0]
	if index := slices.IndexFunc(food.Portions, func(portion catalog.Portion) bool { return !bulkUnits[portion.Unit] }); index >= 0 {
		piece := food.Portions[index]
		// "A coffee" is the usual cup and "a chicken" in a list is the usual serving.
		isContainer := millilitersPerUnit[piece.Unit] != 0 || piece.Unit == "bowl" || piece.Unit == "plate"
		if index == 0 || !isContainer {
			return piece
		}
	}
	if usual.Amount == 1 {
		return usual
	}
	return catalog.Portion{Amount: 1, Unit: "serving", Grams: usual.Grams}
}
