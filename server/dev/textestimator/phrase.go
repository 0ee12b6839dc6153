package textestimator

import "slices"

// quantity is what a phrase says about its amount. Any part can be absent.
type quantity struct {
	count    float64
	hasCount bool
	// unit is a household unit, such as "slice" or "cup".
	unit         string
	isUnitPlural bool
	size         string
	isWhole      bool
	// measure is an exact amount of measureUnit, such as 150 g or 330 ml.
	measure     float64
	measureUnit string
	// isMeasurePerCount is set for "two 100 g burgers" and "2 slices (30 g each)".
	isMeasurePerCount bool
	// isMeasureTrailing is set when the measure follows the food: "rice (150 g)".
	isMeasureTrailing bool
}

func (q quantity) isStated() bool {
	return q.hasCount || q.unit != "" || q.measureUnit != ""
}

func (q quantity) hasLeadingAmount() bool {
	return q.hasCount || q.unit != "" || q.measureUnit != "" && !q.isMeasureTrailing
}

// phrase is the text between two joiners: at most one food and its quantity.
type phrase struct {
	joiner joiner
	quantity
	words []token
	// isExtra is set for "extra cheese", which adds to a recipe that already has cheese.
	isExtra bool
	// isAlternative is set after "or".
	isAlternative bool
}

// namesFood reports whether any word could be a food, known or not.
func (p *phrase) namesFood() bool {
	if len(p.words) > 0 && attributeWords[p.words[len(p.words)-1].word] && !p.isStated() && len(p.words) <= 2 {
		return false
	}
	return slices.ContainsFunc(p.words, func(word token) bool { return word.isInName || !isQualifierWord(word.word) })
}

// phraseReader splits tokens into phrases.
type phraseReader struct {
	phrases []*phrase
	current *phrase
	// isSkippingSource is set inside "from the cafeteria" or "at the pub".
	isSkippingSource bool
}

func readPhrases(tokens []token) []*phrase {
	reader := &phraseReader{}
	reader.startPhrase(joinerBreak)
	for len(tokens) > 0 {
		tokens = tokens[reader.readNext(tokens):]
	}
	return mergeFoodlessPhrases(reader.phrases)
}

func (r *phraseReader) startPhrase(relation joiner) {
	r.isSkippingSource = false
	if r.current != nil && len(r.current.words) == 0 && !r.current.isStated() {
		// A comma or "and" keeps the joiner before it, but ends an exclusion that named no food.
		if relation != joinerList || r.current.joiner == joinerWithout {
			r.current.joiner = relation
		}
		return
	}
	r.current = &phrase{joiner: relation}
	r.phrases = append(r.phrases, r.current)
}

// readNext consumes at least one token and returns how many.
func (r *phraseReader) readNext(tokens []token) int {
	next := tokens[0]
	if value, tokenCount := readNumber(tokens); tokenCount > 0 {
		return tokenCount + r.readAmount(value, tokens[:tokenCount], tokens[tokenCount:])
	}
	switch {
	case !next.isInName && joinerWords[next.word] != joinerNone:
		r.startPhrase(joinerWords[next.word])
		r.current.isAlternative = next.word == "or"
	case r.isSkippingSource, len(next.terms) == 0:
	case next.isInName:
		r.current.words = append(r.current.words, next)
	case next.word == "from" || next.word == "at":
		r.isSkippingSource = len(r.current.words) > 0
	case unitWords[next.word] != "":
		return 1 + r.readUnit(next, tokens[1:])
	case next.word == "each" || next.word == "apiece":
		r.current.isMeasurePerCount = true
	case sizeWords[next.word] != "":
		r.current.size = sizeWords[next.word]
	case isFillerWord(next.word):
		r.current.isExtra = r.current.isExtra || next.word == "extra"
		r.current.isWhole = r.current.isWhole || next.word == "entire"
	default:
		r.current.isWhole = r.current.isWhole || next.word == "whole"
		r.current.words = append(r.current.words, next)
	}
	return 1
}

// readAmount records a number and returns how many of the following tokens belong to it.
func (r *phraseReader) readAmount(value float64, numberTokens, following []token) int {
	unit := ""
	if len(following) > 0 && !following[0].isInName {
		unit = unitWords[following[0].word]
	}
	isArticleOnly := len(numberTokens) == 1 && isArticle(numberTokens[0].word)
	if unit == "inch" {
		return 1
	}
	if isArticleOnly && r.isSkippingSource {
		return 0
	}
	// A number between two foods starts the second: "2 eggs 1 toast".
	if r.current.namesFood() && startsWithFood(following) {
		if isMeasureUnit(unit) && !r.current.isStated() && endsWithMeasure(following) {
			// The amounts follow their foods: "rice 150 g chicken 100 g".
			defer r.startPhrase(joinerBreak)
		} else {
			r.startPhrase(joinerBreak)
		}
	}
	current := r.current
	switch {
	case isMeasureUnit(unit):
		// In "1 cup (240 ml, 8 oz)" and "100 g bar, 530 kcal" the first measure holds.
		if current.measureUnit == "" {
			current.measure, current.measureUnit = value, unit
			current.isMeasureTrailing = len(current.words) > 0
			current.isMeasurePerCount = current.isMeasurePerCount || current.hasCount && current.unit == "" && len(current.words) == 0
		}
		return 1
	case isArticleOnly && current.isStated():
	case current.hasCount && current.unit != "" && unit != "":
		// "1 serving (2 slices)" restates the amount more exactly.
		current.count, current.unit = value, ""
	default:
		current.count, current.hasCount = value, true
		current.isMeasurePerCount = current.measureUnit != "" && len(current.words) > 0 && !current.isMeasureTrailing
	}
	return 0
}

// bowlContentTerms name foods that fill a bowl by themselves, without rice.
var bowlContentTerms = newTermSet("oatmeal oats porridge cereal granola yogurt soup salad pasta noodle ramen pho chili berry cream cheese")

// readUnit records a household unit and returns how many of the following tokens belong to it.
func (r *phraseReader) readUnit(unitToken token, following []token) int {
	current, unit := r.current, unitWords[unitToken.word]
	isAfterFood := current.namesFood()
	// Without a number, "apple slices" and "potato wedges" give a shape and not an amount.
	isShape := isAfterFood && !current.hasCount && isPlural(unitToken.word)
	if isAfterFood && (unit == "bar" || unit == "bowl" && !bowlContentTerms[current.words[len(current.words)-1].terms[0]]) && current.unit == "" {
		// The word is the food's noun: "tofu bowl", "almond bar".
		current.words = append(current.words, unitToken)
		return 0
	}
	if isAfterFood && unit == "leaf" {
		// "Pumpkin leaves" are not pumpkin.
		current.words = append(current.words, unitToken)
	}
	if isShape || isMeasureUnit(unit) || current.unit != "" && current.unit != "serving" {
		return 0
	}
	current.unit, current.isUnitPlural = unit, isPlural(unitToken.word)
	// "A cup and a half of rice", but not "a pizza slice and a half pint".
	if fraction := readAddedFraction(following); fraction > 0 && !isAfterFood {
		current.count += fraction
		return addedFractionLength
	}
	return 0
}

// startsWithFood reports whether a possible food comes before the next joiner or number.
func startsWithFood(tokens []token) bool {
	for _, current := range tokens {
		switch {
		case current.isInName:
			return true
		case current.isNumeral, len(current.terms) == 0, joinerWords[current.word] != joinerNone, current.word == "from", current.word == "at":
			return false
		case !isGrammarWord(current.word) && !isArticle(current.word) && current.word != "each":
			return true
		}
	}
	return false
}

func endsWithMeasure(tokens []token) bool {
	return isMeasureUnit(unitWords[tokens[len(tokens)-1].word])
}
