package textestimator

import (
	"slices"

	"mealjot/server/internal/catalog"
)

// markNames sets isInName on the longest catalog names, from left to right.
func markNames(foods *catalog.Catalog, tokens []token) {
	const maxNameTokenCount = 7
	for start := 0; start < len(tokens); start++ {
		for end := min(len(tokens), start+maxNameTokenCount); end > start+1; end-- {
			if isName(foods, tokens[start:end], endsWithCount(tokens[:start])) {
				for index := start; index < end; index++ {
					tokens[index].isInName = true
				}
				start = end - 1
				break
			}
		}
	}
}

// endsWithCount reports whether tokens end with a number other than a plain article.
func endsWithCount(tokens []token) bool {
	if len(tokens) > 1 && isArticle(tokens[len(tokens)-1].word) {
		return tokens[len(tokens)-2].word == "half"
	}
	return len(tokens) > 0 && (tokens[len(tokens)-1].isNumeral || numberWords[tokens[len(tokens)-1].word] > 0)
}

func isName(foods *catalog.Catalog, span []token, isCounted bool) bool {
	if len(span[0].terms) == 0 || len(span[len(span)-1].terms) == 0 {
		return false
	}
	if _, isFound := foods.LookUp(collectTerms(span)); !isFound {
		return false
	}
	conjunctionIndex := slices.IndexFunc(span, func(current token) bool { return slices.Equal(current.terms, []string{"and"}) })
	// Commas belong to a name only if it is a list: "bacon, egg and cheese", but not "egg, white rice".
	hasSeparator := slices.ContainsFunc(span, func(current token) bool {
		return len(current.terms) == 0 && (current.word != "," || conjunctionIndex < 0)
	})
	// In "2 sausages and mash" the number counts sausages, and in "1 cup noodles" it counts cups.
	countsFirstWord := isCounted && (conjunctionIndex == 1 && (isPlural(span[0].word) || span[1].word == "on") || unitWords[span[0].word] == "cup")
	return !hasSeparator && !countsFirstWord
}

// regionalMeanings resolve words that differ between US and UK English by the rest of the meal.
var regionalMeanings = map[string]struct {
	// name applies if the meal has a context term and no exception term.
	name                         string
	contextTerms, exceptionTerms catalog.WordSet
}{
	"chips": {
		name:           "fries",
		contextTerms:   newTermSet("fish cod haddock scampi steak burger cheeseburger sausage egg pie chicken nuggets gammon kebab beans curry gravy portion plate"),
		exceptionTerms: newTermSet("sandwich sub wrap bag packet handful salsa guac guacamole queso dip burrito taco oz ounce"),
	},
	"biscuit": {
		name:           "buttermilk biscuit",
		contextTerms:   newTermSet("egg sausage bacon chicken ham butter jelly honey grits gravy dough"),
		exceptionTerms: newTermSet("tea"),
	},
}

func applyRegionalMeanings(tokens []token) {
	mealTerms := collectTerms(tokens)
	hasAnyTerm := func(terms catalog.WordSet) bool {
		return slices.ContainsFunc(mealTerms, func(term string) bool { return terms[term] })
	}
	for index, current := range tokens {
		meaning, isRegional := regionalMeanings[current.word]
		if isRegional && !current.isInName && hasAnyTerm(meaning.contextTerms) && !hasAnyTerm(meaning.exceptionTerms) {
			tokens[index].terms = catalog.ExtractTerms(meaning.name)
		}
	}
}
