package catalog

import (
	"slices"
	"strings"
	"unicode"

	"golang.org/x/text/unicode/norm"
)

// WordSet is a set of lower-case words.
type WordSet map[string]bool

// NewWordSet returns the set of the space-separated words.
func NewWordSet(words string) WordSet {
	set := WordSet{}
	for word := range strings.FieldsSeq(words) {
		set[word] = true
	}
	return set
}

// conjunction replaces every joining word, so that "mac n cheese" and "mac with cheese" are equal.
const conjunction = "and"

// spellingVariants maps regional and alternative spellings to the catalog's own.
var spellingVariants = map[string]string{
	"with": conjunction, "n": conjunction, "on": conjunction, "in": conjunction,
	"yoghurt": "yogurt", "yogourt": "yogurt", "donut": "doughnut", "omelet": "omelette",
	"chilli": "chili", "chile": "chili", "pitta": "pita", "chapatti": "chapati", "expresso": "espresso",
	"bbq": "barbecue", "barbeque": "barbecue", "tinned": "canned", "soya": "soy", "flavoured": "flavored",
	"wholemeal": "whole wheat", "wholewheat": "whole wheat", "wholegrain": "whole grain",
	"lowfat": "low fat", "lite": "light", "choc": "chocolate", "filet": "fillet", "kabob": "kebab",
	"leave": "leaf", "loave": "loaf", "prawn": "shrimp", "veggi": "vegetable",
	"ceaser": "caesar", "spag": "spaghetti", "bolognaise": "bolognese",
}

// FoldText returns text in lower case, without accents or apostrophes.
func FoldText(text string) string {
	return strings.Map(func(character rune) rune {
		if character > unicode.MaxASCII && unicode.Is(unicode.Mn, character) || character == '\'' || character == '’' {
			return -1
		}
		return unicode.ToLower(character)
	}, norm.NFD.String(text))
}

// ExtractTerms splits text into search terms: folded, in one spelling, and equal for the singular
// and the plural. Terms are index keys and not words: "berry" and "berries" both give "berri".
func ExtractTerms(text string) []string {
	words := strings.FieldsFunc(FoldText(strings.ReplaceAll(text, "&", " and ")), func(character rune) bool {
		return !unicode.IsLetter(character) && !unicode.IsDigit(character) && character != '%'
	})
	terms := make([]string, 0, len(words))
	for _, word := range words {
		term := stemWord(word)
		if variant, hasVariant := spellingVariants[term]; hasVariant {
			terms = slices.AppendSeq(terms, strings.FieldsSeq(variant))
		} else {
			terms = append(terms, term)
		}
	}
	return terms
}

func stemWord(word string) string {
	const minStemLength = 3
	if len(word) > minStemLength && !hasAnySuffix(word, "ss", "us") {
		word = strings.TrimSuffix(word, "s")
	}
	switch {
	case len(word) <= minStemLength:
		return word
	case hasAnySuffix(word, "ie", "oe", "che", "she", "xe", "sse"):
		return word[:len(word)-1]
	case strings.HasSuffix(word, "y"):
		return word[:len(word)-1] + "i"
	default:
		return word
	}
}

func hasAnySuffix(word string, suffixes ...string) bool {
	return slices.ContainsFunc(suffixes, func(suffix string) bool { return strings.HasSuffix(word, suffix) })
}

func joinTerms(terms []string) string {
	return strings.Join(terms, " ")
}

var stopTerms = NewWordSet("and a an of the or")

// removeStopTerms returns the distinct terms that carry meaning, in their original order.
func removeStopTerms(terms []string) []string {
	kept := make([]string, 0, len(terms))
	for _, term := range terms {
		if !stopTerms[term] && !slices.Contains(kept, term) {
			kept = append(kept, term)
		}
	}
	return kept
}

// isWithinEdits reports whether at most editCount insertions, deletions, substitutions or swaps of
// adjacent bytes turn first into second.
func isWithinEdits(first, second string, editCount int) bool {
	if max(len(first)-len(second), len(second)-len(first)) > editCount {
		return false
	}
	for first != "" && second != "" && first[0] == second[0] {
		first, second = first[1:], second[1:]
	}
	if first == "" || second == "" {
		return true
	}
	if editCount == 0 {
		return false
	}
	isSwap := len(first) > 1 && len(second) > 1 && first[0] == second[1] && first[1] == second[0]
	return isWithinEdits(first[1:], second[1:], editCount-1) ||
		isWithinEdits(first[1:], second, editCount-1) ||
		isWithinEdits(first, second[1:], editCount-1) ||
		isSwap && isWithinEdits(first[2:], second[2:], editCount-1)
}
