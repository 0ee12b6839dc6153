package textestimator

import (
	"slices"
	"strings"

	"mealjot/server/internal/catalog"
)

// mention is a catalog name inside a phrase.
type mention struct {
	food  *catalog.Food
	words []token
}

// foodMatch is the food that a phrase names.
type foodMatch struct {
	mention
	// modifiers are the other foods in the phrase, such as "avocado" in "avocado turkey wrap".
	modifiers []mention
	// hasUnknownWord is set when the food accounts for only part of the phrase.
	hasUnknownWord bool
}

func (m mention) getHeadTerm() string {
	terms := collectTerms(m.words)
	return terms[len(terms)-1]
}

// findMentions returns the catalog names among words, taking the longest ones from the right.
func findMentions(foods *catalog.Catalog, words []token) []mention {
	const maxNameWordCount = 7
	var mentions []mention
	for end := len(words); end > 0; end-- {
		for start := max(0, end-maxNameWordCount); start < end; start++ {
			food, isFound := foods.LookUp(collectTerms(words[start:end]))
			// The descriptor "green" has the same term as the food "greens".
			if isFound && (end-start > 1 || !isQualifierWord(words[start].word)) {
				mentions = slices.Insert(mentions, 0, mention{food, words[start:end]})
				end = start + 1
				break
			}
		}
	}
	return mentions
}

// matchFood finds the food that words name. English puts the noun last, so the last mention is the
// food and the other words refine it.
func matchFood(foods *catalog.Catalog, words []token) (foodMatch, bool) {
	mentions := findMentions(foods, words)
	if len(mentions) == 0 {
		return matchTableRow(foods, words)
	}
	head := extendMention(foods, mentions[len(mentions)-1], words)
	match := foodMatch{mention: head}
	for _, other := range mentions[:len(mentions)-1] {
		if !containsWord(head.words, other.words[0]) {
			match.modifiers = append(match.modifiers, other)
		}
	}
	// A word that the food's own USDA description has, as "raw" for an apple, adds nothing.
	knownTerms := catalog.ExtractTerms(head.food.Description)
	details := slices.DeleteFunc(slices.Clone(words), func(word token) bool {
		return containsWord(head.words, word) || descriptorWords[word.word] || slices.Contains(knownTerms, word.terms[0])
	})
	if len(details) == 0 || len(match.modifiers) > 0 && carrierTerms[head.getHeadTerm()] {
		return match, true
	}
	// A participle such as "creamed" would select an arbitrary row.
	isRefinable := slices.ContainsFunc(details, func(word token) bool { return isQualifierWord(word.word) || isPossibleNoun(word) })
	if refined, isFound := refineFood(foods, head, details); isFound && isRefinable {
		return foodMatch{mention: mention{refined, head.words}}, true
	}
	match.hasUnknownWord = slices.ContainsFunc(details, isPossibleNoun)
	match.food = applyPreparation(head.food, details)
	return match, true
}

// extendMention looks for a longer name whose first words stand elsewhere in the phrase, as in
// "fried large egg" and "milk, skimmed".
func extendMention(foods *catalog.Catalog, head mention, words []token) mention {
	for _, prefixLength := range []int{2, 1} {
		for start := 0; start+prefixLength <= len(words); start++ {
			prefix := words[start : start+prefixLength]
			extended := slices.Concat(prefix, head.words)
			if food, isFound := foods.LookUp(collectTerms(extended)); isFound && !containsWord(head.words, prefix[0]) {
				return mention{food, extended}
			}
		}
	}
	return head
}

// matchTableRow matches words that name no everyday food, dropping leading words until a row fits.
func matchTableRow(foods *catalog.Catalog, words []token) (foodMatch, bool) {
	words = slices.DeleteFunc(slices.Clone(words), func(word token) bool { return descriptorWords[word.word] })
	for ; slices.ContainsFunc(words, func(word token) bool { return !isQualifierWord(word.word) }); words = words[1:] {
		if food, isFound := foods.FindTableRow(collectTerms(words)); isFound {
			return foodMatch{mention: mention{food, words}}, true
		}
	}
	return foodMatch{}, false
}

func containsWord(words []token, word token) bool {
	return slices.ContainsFunc(words, func(other token) bool { return other.word == word.word })
}

func joinWords(words []token) string {
	texts := make([]string, len(words))
	for index, word := range words {
		texts[index] = word.text
	}
	return catalog.CapitalizeText(strings.Join(texts, " "))
}
