package textestimator

import (
	"slices"

	"mealjot/server/internal/catalog"
)

const millilitersPerCup = 240

var (
	gramsPerUnit = map[string]float64{"g": 1, "kg": 1000, "oz": 28.35, "lb": 453.6}
	// millilitersPerMeasure holds the exact volumes, and millilitersPerUnit the household ones.
	millilitersPerMeasure = map[string]float64{"ml": 1, "cl": 10, "dl": 100, "l": 1000, "fl oz": 29.6}
	millilitersPerUnit    = map[string]float64{
		"tsp": 5, "tbsp": 15, "spoon": 15, "dollop": 30, "splash": 25, "drizzle": 8, "sip": 25, "shot": 40, "ladle": 120,
		"cup": millilitersPerCup, "glass": 250, "mug": 300, "can": 355, "bottle": 500, "carton": 250, "pint": 473, "quart": 946,
	}
	// fallbackGrams apply to foods that do not list the unit.
	fallbackGrams = map[string]float64{
		"pinch": 1, "sprig": 1, "leaf": 5, "clove": 3, "pat": 5, "knob": 12, "bite": 18, "cube": 12, "square": 10, "chunk": 25,
	}
	// equivalentUnits are tried, in order, when a food does not list the unit.
	equivalentUnits = map[string][]string{
		"packet": {"bag", "package", "container"}, "package": {"bag", "packet", "container"}, "bag": {"package", "packet"},
		"rasher": {"slice"}, "strip": {"slice"}, "wedge": {"slice"}, "piece": {"slice"}, "link": {"sausage"},
		"carton": {"box", "container"}, "box": {"carton", "package"},
	}
)

func isMeasureUnit(unit string) bool {
	return gramsPerUnit[unit] != 0 || millilitersPerMeasure[unit] != 0 || unit == "kcal"
}

func findMeasureGrams(food *catalog.Food, unit string) float64 {
	switch {
	case unit == "kcal":
		return 100 / max(food.Per100g.Kcal, 1)
	case gramsPerUnit[unit] != 0:
		return gramsPerUnit[unit]
	default:
		return millilitersPerMeasure[unit] * calculateDensity(food)
	}
}

// findUnitGrams returns the weight of one household unit, estimating it if the food does not list it.
func findUnitGrams(food *catalog.Food, unit string, count float64) float64 {
	for _, candidate := range append([]string{unit}, equivalentUnits[unit]...) {
		if grams, isListed := food.FindUnitGrams(candidate); isListed {
			return grams
		}
	}
	usual := food.Portions[0]
	switch {
	case millilitersPerUnit[unit] != 0:
		return millilitersPerUnit[unit] * calculateDensity(food)
	case fallbackGrams[unit] != 0:
		return fallbackGrams[unit]
	case unit == "handful":
		return min(usual.Grams, 80*calculateDensity(food), 45)
	case unit == "scoop":
		return min(usual.Grams, 120*calculateDensity(food))
	case unit == "bowl" || unit == "plate":
		if food.Recipe != nil || !hasAnyUnit(food, "cup") {
			return usual.Grams
		}
		return max(usual.Grams, 1.25*millilitersPerCup*calculateDensity(food))
	case unit == "slice" || unit == "strip":
		// A slice of a food that is not usually sliced is a small part of it, unless it is a baked dish.
		if usual.Unit == "piece" || food.Recipe != nil {
			return usual.UnitGrams()
		}
		return min(findPiece(food, 1).UnitGrams(), 35)
	case unit == "stick":
		return min(findPiece(food, count).UnitGrams(), 30)
	case unit == "footlong":
		return max(2*usual.Grams, 400)
	case unit == "piece" || unit == "ball" || unit == "link" || unit == "patty":
		return findPiece(food, count).UnitGrams()
	default:
		return usual.Grams
	}
}

// calculateDensity returns grams per milliliter.
func calculateDensity(food *catalog.Food) float64 {
	for _, unit := range []string{"cup", "tbsp", "tsp"} {
		if grams, isListed := food.FindUnitGrams(unit); isListed {
			return grams / millilitersPerUnit[unit]
		}
	}
	// Energy-dense foods are dry and loosely packed; the others are mostly water.
	switch {
	case food.Per100g.Kcal < 110 || hasAnyUnit(food, "glass", "shot"):
		return 1
	case food.Per100g.Kcal < 330:
		return 0.7
	default:
		return 0.4
	}
}

func hasAnyUnit(food *catalog.Food, units ...string) bool {
	return slices.ContainsFunc(food.Portions, func(portion catalog.Portion) bool { return slices.Contains(units, portion.Unit) })
}
