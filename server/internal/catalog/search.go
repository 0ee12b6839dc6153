package catalog

import (
	"cmp"
	"math/bits"
	"regexp"
	"slices"
	"strings"
)

const (
	maxQueryTermCount = 8

	// What a query term adds to the score, by the way it matches.
	exactWeight  = 100
	prefixWeight = 75
	typoWeight   = 72
	// qualifierFactor lets "steamed broccoli" prefer plain broccoli to an obscure row with both words.
	qualifierFactor = 0.15
	// lastTermFactor favors the noun when no document has every term: "mango cake" is a cake.
	lastTermFactor = 1.1
	// frequentTermFactor favors the rarer term in the same situation: "chicken balti" is a balti.
	frequentTermFactor      = 0.9
	minFrequentPostingCount = 400

	unmatchedHeadTermPenalty = 12
	unmatchedTermPenalty     = 1
	sameNameBonus            = 15
	// minWeightRatio drops documents that match much less of the query than the best one.
	minWeightRatio = 0.6
)

var qualifierTerms = NewWordSet(joinTerms(ExtractTerms(`fresh plain cooked boiled steamed grilled baked roasted
	homemade organic sliced chopped diced large small medium regular slice piece cup bowl glass can`)))

// leadingAmountPattern matches the "2" of "2 eggs" and the "100 g" of "100 g rice".
var leadingAmountPattern = regexp.MustCompile(`(?i)^\s*[\d.,/½¼¾]+\s*(g|kg|ml|oz|x)?\s+(\pL)`)

// match accumulates what the query terms found in one document.
type match struct {
	documentIndex uint16
	// termMask has a bit for each matched document term.
	termMask      uint32
	weight, score float32
}

// Search returns at most limit foods for what a user has typed so far, best first.
func (c *Catalog) Search(query string, limit int) []*Food {
	terms := ExtractTerms(query)
	if _, isName := c.LookUp(terms); !isName {
		terms = ExtractTerms(leadingAmountPattern.ReplaceAllString(query, "$2"))
		terms = c.normalizeCompounds(terms[:min(len(terms), maxQueryTermCount)])
	}
	namedFood, _ := c.LookUp(terms)
	matches := c.index.rankMatches(c.index.collectMatches(removeStopTerms(terms), true), namedFood)

	foods := make([]*Food, 0, limit)
	for _, found := range matches {
		if len(foods) == limit || found.weight < matches[0].weight*minWeightRatio {
			break
		}
		matched := &c.index.documents[found.documentIndex]
		if food := matched.buildFood(); !slices.ContainsFunc(foods, matched.createDuplicateCheck(food)) {
			foods = append(foods, food)
		}
	}
	return foods
}

// FindTableRow returns the best USDA row that has all the terms and is named by them.
func (c *Catalog) FindTableRow(terms []string) (*Food, bool) {
	terms = removeStopTerms(terms)
	matches := slices.DeleteFunc(c.index.collectMatches(terms, false), func(found match) bool {
		matched := &c.index.documents[found.documentIndex]
		return matched.row == nil || bits.OnesCount32(found.termMask) < len(terms) || countUnmatchedHeadTerms(matched, found) > 0
	})
	if len(matches) == 0 {
		return nil, false
	}
	best := c.index.rankMatches(matches, nil)[0]
	return c.index.documents[best.documentIndex].buildFood(), true
}

// CorrectTerm returns the everyday terms that an unknown term stands for, or else the term itself.
func (c *Catalog) CorrectTerm(term string) []string {
	if _, isIndexed := c.index.postings[term]; isIndexed {
		return []string{term}
	}
	// A sentence has words other than foods, so only one edit is allowed: "studying" is not "stuffing".
	for _, correction := range c.index.findTermsWithinEdits(term, 1) {
		if c.index.everydayTerms[correction] && correction[0] == term[0] {
			return []string{correction}
		}
	}
	if parts, isCompound := c.index.splitCompound(term); isCompound {
		return parts
	}
	return []string{term}
}

// normalizeCompounds joins "water melon" and splits "icecream".
func (c *Catalog) normalizeCompounds(terms []string) []string {
	var repaired []string
	for _, term := range terms {
		if last := len(repaired) - 1; last >= 0 && c.index.everydayTerms[repaired[last]+term] {
			repaired[last] += term
		} else if parts, isCompound := c.index.splitCompound(term); isCompound && len(c.index.findCompletions(term)) == 0 {
			repaired = append(repaired, parts...)
		} else {
			repaired = append(repaired, term)
		}
	}
	return repaired
}

// collectMatches returns the documents that have any of the terms. With isFuzzy, a term also
// matches as a prefix and with one typo.
func (i *index) collectMatches(terms []string, isFuzzy bool) []match {
	var matches []match
	// matchNumbers holds the 1-based index in matches of each document, or 0.
	matchNumbers := make([]uint16, len(i.documents))
	isCounted := make([]bool, len(i.documents))
	for queryIndex, term := range terms {
		factor := i.calculateTermFactor(terms, queryIndex)
		clear(isCounted)
		addMatches := func(indexedTerms []string, weight float32) {
			for _, indexedTerm := range indexedTerms {
				for _, found := range i.postings[indexedTerm] {
					if matchNumbers[found.documentIndex] == 0 {
						matches = append(matches, match{documentIndex: found.documentIndex})
						matchNumbers[found.documentIndex] = uint16(len(matches))
					}
					target, termBit := &matches[matchNumbers[found.documentIndex]-1], uint32(1)<<found.termIndex
					if !isCounted[found.documentIndex] && target.termMask&termBit == 0 {
						isCounted[found.documentIndex] = true
						target.termMask |= termBit
						target.weight += weight * factor
					}
				}
			}
		}
		// Each document counts only the first, and so the best, way in which the term matches.
		addMatches([]string{term}, exactWeight)
		if isFuzzy {
			addMatches(i.findCompletions(term), prefixWeight)
			addMatches(i.findCorrections(term), typoWeight)
		}
	}
	return matches
}

func (i *index) calculateTermFactor(terms []string, index int) float32 {
	switch {
	case len(terms) == 1:
		return 1
	case qualifierTerms[terms[index]]:
		return qualifierFactor
	case len(i.postings[terms[index]]) > minFrequentPostingCount:
		return frequentTermFactor
	case index == len(terms)-1:
		return lastTermFactor
	default:
		return 1
	}
}

// rankMatches scores the matches and returns the best ones in order. namedFood is the food whose
// name equals the query, or nil.
func (i *index) rankMatches(matches []match, namedFood *Food) []match {
	// A one-letter prefix matches thousands of documents, so only a short list is kept sorted.
	const maxRankedCount = 80
	ranked := make([]match, 0, maxRankedCount+1)
	for _, found := range matches {
		matched := &i.documents[found.documentIndex]
		unmatchedTermCount := int(matched.termCount) - bits.OnesCount32(found.termMask)
		penalty := unmatchedTermPenalty*unmatchedTermCount + unmatchedHeadTermPenalty*countUnmatchedHeadTerms(matched, found)
		found.score = found.weight + matched.prior - float32(penalty)
		if namedFood != nil && matched.food == namedFood {
			found.score += sameNameBonus
		}
		if len(ranked) == maxRankedCount && found.score < ranked[maxRankedCount-1].score {
			continue
		}
		position, _ := slices.BinarySearchFunc(ranked, found, func(first, second match) int {
			return cmp.Or(cmp.Compare(second.score, first.score), cmp.Compare(first.documentIndex, second.documentIndex))
		})
		ranked = slices.Insert(ranked, position, found)
		ranked = ranked[:min(len(ranked), maxRankedCount)]
	}
	return ranked
}

func countUnmatchedHeadTerms(matched *document, found match) int {
	headMask := uint32(1)<<matched.headTermCount - 1
	return bits.OnesCount32(headMask &^ found.termMask)
}

// buildFood returns the document's food. A synonym with words of its own is shown beside the name,
// as in "Eggplant (aubergine)", so that users see why the food was found.
func (d *document) buildFood() *Food {
	if d.row != nil {
		return d.row.buildFood()
	}
	nameTerms := ExtractTerms(d.food.Name)
	isNewTerm := func(term string) bool { return !slices.Contains(nameTerms, term) }
	if !slices.ContainsFunc(ExtractTerms(d.name), isNewTerm) {
		return d.food
	}
	labelled := *d.food
	labelled.Name += " (" + d.name + ")"
	return &labelled
}

// createDuplicateCheck returns a predicate for the listed foods that make food redundant: the same
// food under another name, or the everyday food that was made from this USDA row.
func (d *document) createDuplicateCheck(food *Food) func(listed *Food) bool {
	return func(listed *Food) bool {
		return listed.ID == food.ID || strings.EqualFold(listed.Name, food.Name) || d.row != nil && listed.Per100g == food.Per100g
	}
}
