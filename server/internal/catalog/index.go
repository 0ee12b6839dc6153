package catalog

import (
	"maps"
	"slices"
	"strings"
)

// document is one searchable name: an everyday food has one per synonym, a USDA row has one.
type document struct {
	// food is nil for a USDA row.
	food *Food
	name string
	row  *tableRow
	// prior is the part of the score that does not depend on the query.
	prior float32
	// headTermCount counts the leading terms that name the food; the others only qualify it.
	headTermCount, termCount uint8
}

// posting records that a term occurs in a document.
type posting struct {
	documentIndex uint16
	termIndex     uint8
}

type index struct {
	documents []document
	postings  map[string][]posting
	// vocabulary holds the keys of postings in ascending order, for prefix ranges.
	vocabulary    []string
	everydayTerms WordSet
}

const (
	maxDocumentTermCount = 32
	// stapleCount is the length of the first section of foods.txt.
	stapleCount = 40

	everydayPrior   = 32
	staplePrior     = 7
	ownNamePrior    = 2
	lineOrderPrior  = -0.003
	unusualRowPrior = -4
)

var (
	rowKindPriors = map[string]float32{"survey": 5, "brand": -5, "regional": -12}
	// unusualTerms mark forms that are rarely eaten as they are.
	unusualTerms = NewWordSet(joinTerms(ExtractTerms(
		"dry dried dehydrated powder mix unprepared uncooked condensed concentrate imitation industrial meatless sodium sprouted")))
)

func buildIndex(everydayFoods []everydayFood, rows []tableRow) *index {
	built := &index{postings: map[string][]posting{}, everydayTerms: WordSet{}}
	for lineIndex, entry := range everydayFoods {
		built.addEverydayFood(entry, lineIndex)
	}
	for term := range built.postings {
		built.everydayTerms[term] = true
	}
	for rowIndex := range rows {
		built.addRow(&rows[rowIndex])
	}
	// A variant shares its term's postings, so that the prefix "yogh" finds yogurt.
	for variant, term := range spellingVariants {
		if postings, isIndexed := built.postings[term]; isIndexed {
			built.postings[variant] = postings
		}
	}
	built.documents = slices.Clone(built.documents)
	built.vocabulary = slices.Sorted(maps.Keys(built.postings))
	return built
}

func (i *index) addEverydayFood(entry everydayFood, lineIndex int) {
	prior := everydayPrior + lineOrderPrior*float32(lineIndex)
	if lineIndex < stapleCount {
		prior += staplePrior
	}
	for _, name := range entry.names {
		namePrior := prior
		if strings.HasPrefix(entry.food.Name, name) {
			namePrior += ownNamePrior
		}
		terms := removeStopTerms(ExtractTerms(name))
		i.addDocument(document{food: entry.food, name: name, prior: namePrior}, terms, len(terms))
	}
}

func (i *index) addRow(row *tableRow) {
	head, _, _ := strings.Cut(splitDescription(row.description)[0], "(")
	headTerms := removeStopTerms(ExtractTerms(head))
	// A cut with its fat must not match a search for "lean".
	description := strings.Replace(row.description, "separable lean and fat", "", 1)
	terms := removeStopTerms(slices.Concat(headTerms, ExtractTerms(description)))
	prior := rowKindPriors[row.kind]
	if slices.ContainsFunc(terms, func(term string) bool { return unusualTerms[term] }) {
		prior += unusualRowPrior
	}
	// Users log meat as they eat it, so a raw cut ranks behind the cooked one.
	if slices.Contains(terms, "raw") && row.per100g.ProteinG > 12 && row.per100g.CarbsG < 6 {
		prior += 2 * unusualRowPrior
	}
	i.addDocument(document{row: row, prior: prior}, terms, len(headTerms))
}

func (i *index) addDocument(added document, terms []string, headTermCount int) {
	terms = terms[:min(len(terms), maxDocumentTermCount)]
	added.termCount, added.headTermCount = uint8(len(terms)), uint8(headTermCount)
	for termIndex, term := range terms {
		i.postings[term] = append(i.postings[term], posting{uint16(len(i.documents)), uint8(termIndex)})
	}
	i.documents = append(i.documents, added)
}

// findCompletions returns the indexed terms that start with prefix.
func (i *index) findCompletions(prefix string) []string {
	start, _ := slices.BinarySearch(i.vocabulary, prefix)
	end := start
	for end < len(i.vocabulary) && strings.HasPrefix(i.vocabulary[end], prefix) {
		end++
	}
	return i.vocabulary[start:end]
}

// findCorrections returns the indexed terms that are one typo away from an unknown term, or two
// typos away from a long one that has no closer term.
func (i *index) findCorrections(term string) []string {
	const minOneTypoLength, minTwoTypoLength = 3, 8
	if len(term) < minOneTypoLength || i.isKnownTerm(term) {
		return nil
	}
	// A short term that starts a known one is unfinished rather than misspelled.
	if len(term) == minOneTypoLength && len(i.findCompletions(term)) > 0 {
		return nil
	}
	corrections := i.findTermsWithinEdits(term, 1)
	if len(corrections) == 0 && len(term) >= minTwoTypoLength {
		return i.findTermsWithinEdits(term, 2)
	}
	return corrections
}

// isKnownTerm ignores brand names, which often misspell a food on purpose.
func (i *index) isKnownTerm(term string) bool {
	return slices.ContainsFunc(i.postings[term], func(found posting) bool {
		row := i.documents[found.documentIndex].row
		return row == nil || row.kind != "brand"
	})
}

func (i *index) findTermsWithinEdits(term string, editCount int) []string {
	var similarTerms []string
	for _, candidate := range i.vocabulary {
		if isWithinEdits(term, candidate, editCount) || candidate[0] == term[0] && isWithinEdits(term, restoreTermSuffix(candidate), editCount) {
			similarTerms = append(similarTerms, candidate)
		}
	}
	return similarTerms
}

// restoreTermSuffix restores the suffix that stemWord removed from a term. A typo in that suffix, as in
// "cookei", keeps the stemmer from removing it from the query.
func restoreTermSuffix(term string) string {
	if hasAnySuffix(term, "i", "o", "ch") {
		return term + "e"
	}
	return term
}

// splitCompound returns the two everyday terms that an unknown term such as "icecream" consists of.
func (i *index) splitCompound(term string) ([]string, bool) {
	const minPartLength = 3
	for length := minPartLength; length <= len(term)-minPartLength; length++ {
		first, second := stemWord(term[:length]), term[length:]
		if i.everydayTerms[first] && i.everydayTerms[second] {
			return []string{first, second}, true
		}
	}
	return nil, false
}
