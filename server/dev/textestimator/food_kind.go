package textestimator

import (
	"strings"

	"mealjot/server/internal/catalog"
)

// findNoun returns what a food is: "rice" for "White rice, cooked" and "chicken" for "Chicken thigh".
func findNoun(food *catalog.Food) string {
	name, _, _ := strings.Cut(food.Name, ",")
	terms := catalog.ExtractTerms(name)
	if len(terms) == 3 && terms[1] == "and" {
		// "Chips and salsa" is not a kind of salsa.
		return name
	}
	if len(terms) > 1 && cutTerms[terms[len(terms)-1]] {
		return terms[len(terms)-2]
	}
	return terms[len(terms)-1]
}

var cutTerms = newTermSet("breast thigh leg")

// isComposite reports whether a food is a dish of several ingredients.
func isComposite(food *catalog.Food) bool {
	return food.Recipe != nil || isInBread(food) || findNoun(food) == "pizza" || findNoun(food) == "soup"
}

func isInBread(food *catalog.Food) bool {
	return hasAnyUnit(food, "sandwich", "burger", "sub", "wrap", "taco", "burrito", "quesadilla", "hot dog")
}

func isCookingFat(food *catalog.Food) bool {
	return food.Per100g.FatG > 78
}

// isMeat reports whether a food is the main protein of a plate, which bacon and cheese are not.
func isMeat(food *catalog.Food) bool {
	return food.Recipe == nil && food.Per100g.ProteinG > 15 && food.Per100g.CarbsG < 5 && food.Portions[0].Grams >= 100
}
