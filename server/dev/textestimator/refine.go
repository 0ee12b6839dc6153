package textestimator

import (
	"cmp"
	"slices"
	"strings"

	"mealjot/server/internal/catalog"
)

// refineFood returns the USDA row for an everyday food plus details, such as "dried" and "apple".
func refineFood(foods *catalog.Catalog, head mention, details []token) (*catalog.Food, bool) {
	row, isFound := findDetailedRow(foods, head, details)
	// "Tomato pasta sauce" is not the row "Pasta with tomato sauce".
	if !isFound || strings.Contains(strings.Split(row.Name, ",")[0], " with ") && !containsWord(head.words, token{word: "with"}) {
		return nil, false
	}
	// The offset keeps the ratio meaningful for foods with almost no energy.
	const maxEnergyRatio, energyOffset = 1.6, 20
	ratio := (row.Per100g.Kcal + energyOffset) / (head.food.Per100g.Kcal + energyOffset)
	if ratio < maxEnergyRatio && (ratio > 1/maxEnergyRatio || hasStateWord(details)) {
		row.Portions = head.food.Portions
		return row, true
	}
	// A much richer row is a dry mix or a concentrate, which is right only if the phrase says so.
	return row, slices.ContainsFunc(details, func(word token) bool { return concentratedWords[word.word] })
}

var concentratedWords = catalog.NewWordSet("raw dry dried uncooked powder powdered dehydrated candied concentrate condensed flour")

// tableSynonyms give USDA's word for a state.
var tableSynonyms = map[string]string{
	"powder": "dry", "powdered": "dry", "dried": "dry", "dry": "raw", "uncooked": "raw", "free": "nonfat",
}

// findDetailedRow tries all details, then only those that state a form, then USDA's words for them.
func findDetailedRow(foods *catalog.Catalog, head mention, details []token) (*catalog.Food, bool) {
	// "Dry lentils, cooked with onion" were weighed dry.
	foodTerms := collectTerms(slices.DeleteFunc(slices.Clone(head.words), func(word token) bool { return word.word == "cooked" }))
	var stateTerms, synonymTerms []string
	for _, detail := range details {
		if stateWords[detail.word] {
			stateTerms = append(stateTerms, detail.terms...)
			synonymTerms = append(synonymTerms, cmp.Or(tableSynonyms[detail.word], detail.terms[0]))
		}
	}
	for _, detailTerms := range [][]string{collectTerms(details), stateTerms, synonymTerms} {
		if len(detailTerms) == 0 {
			continue
		}
		if row, isFound := foods.FindTableRow(slices.Concat(detailTerms, foodTerms)); isFound {
			return row, true
		}
	}
	return nil, false
}

func hasStateWord(words []token) bool {
	return slices.ContainsFunc(words, func(word token) bool { return stateWords[word.word] })
}

var (
	// What a preparation adds per 100 g when the table has no row for it.
	fryingFat  = catalog.Nutrients{Kcal: 54, FatG: 6}
	sweetening = catalog.Nutrients{Kcal: 24, CarbsG: 6}
	breading   = catalog.Nutrients{Kcal: 105, CarbsG: 10, FatG: 7}

	preparationNutrients = map[string]catalog.Nutrients{
		"fried": fryingFat, "sauteed": fryingFat, "buttered": fryingFat, "breaded": breading, "battered": breading,
		"sweetened": sweetening,
	}
	sugarFreeWords = catalog.NewWordSet("diet zero sugarless")
)

func applyPreparation(food *catalog.Food, details []token) *catalog.Food {
	prepared := *food
	for _, detail := range details {
		added, isPreparation := preparationNutrients[detail.word]
		switch {
		case isPreparation && food.Per100g.FatG < 10:
			prepared.Per100g = food.Per100g.Add(added)
		case sugarFreeWords[detail.word] && hasAnyUnit(food, "can", "bottle"):
			prepared.Per100g = catalog.Nutrients{}
		default:
			continue
		}
		prepared.Name = food.Name + ", " + detail.word
	}
	return &prepared
}
