package catalog

import (
	"math"
	"slices"
)

// Nutrients holds the energy and macronutrients of an amount of food.
type Nutrients struct {
	Kcal, ProteinG, CarbsG, FatG float64
}

// Scale returns the nutrients multiplied by factor.
func (n Nutrients) Scale(factor float64) Nutrients {
	return Nutrients{n.Kcal * factor, n.ProteinG * factor, n.CarbsG * factor, n.FatG * factor}
}

// Add returns the sum of n and other.
func (n Nutrients) Add(other Nutrients) Nutrients {
	return Nutrients{n.Kcal + other.Kcal, n.ProteinG + other.ProteinG, n.CarbsG + other.CarbsG, n.FatG + other.FatG}
}

// Round returns the nutrients rounded to one decimal.
func (n Nutrients) Round() Nutrients {
	return Nutrients{RoundToTenth(n.Kcal), RoundToTenth(n.ProteinG), RoundToTenth(n.CarbsG), RoundToTenth(n.FatG)}
}

// RoundToTenth returns value rounded to one decimal.
func RoundToTenth(value float64) float64 {
	return math.Round(value*10) / 10
}

// Ingredient is one line of a dish's recipe.
type Ingredient struct {
	Food  *Food
	Grams float64
}

// Food is an everyday food, a dish or a row of the USDA table. Its slices are shared and read-only.
type Food struct {
	ID      string
	Name    string
	Per100g Nutrients
	// Portions is never empty. Its first element is the default.
	Portions []Portion
	// Description is USDA's wording. It is empty for dishes.
	Description string
	// Recipe is set for dishes only.
	Recipe []Ingredient
}

// CalculateNutrients returns the nutrients in the given weight of the food.
func (f *Food) CalculateNutrients(grams float64) Nutrients {
	return f.Per100g.Scale(grams / 100)
}

// FindUnitGrams returns the weight of one unit of the food, such as "cup" or "slice".
func (f *Food) FindUnitGrams(unit string) (float64, bool) {
	index := slices.IndexFunc(f.Portions, func(portion Portion) bool { return portion.Unit == unit })
	if index < 0 {
		return 0, false
	}
	return f.Portions[index].UnitGrams(), true
}
