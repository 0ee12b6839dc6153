package textestimator

import (
	"regexp"
	"strconv"
	"strings"

	"mealjot/server/internal/catalog"
)

type token struct {
	// text is as typed and word is its folded form.
	text, word string
	terms      []string
	value      float64
	isNumeral  bool
	// isInName marks a token of a catalog name of several words, such as "mac and cheese" or
	// "pound cake". It is never read as a joiner, a number or a unit.
	isInName bool
}

var (
	tokenPattern = regexp.MustCompile(`(?i)\d+%|\d+ ?[/⁄] ?\d+|[1-9]\d{0,2}(?:,\d{3})+\b|\d+(?:[.,]\d+)?|\B\.\d+|` +
		`[½¼¾⅓⅔⅛]|\bw/o\b|\bw/|\bv8\b|[\pL\p{So}][\pL\pM\p{So}]*(?:['’]\pL+)?|[,;.:!?+&()/\n]`)
	thousandsPattern = regexp.MustCompile(`^[1-9]\d{0,2}(,\d{3})+$`)

	// rewrites run before tokenizing, in order.
	rewrites = []struct {
		pattern     *regexp.Regexp
		replacement string
	}{
		{regexp.MustCompile(`(?i)\b\d{1,2}(:\d\d)? ?[ap]\.?m\b|\b\d{1,2}:\d\d\b`), " "},
		{regexp.MustCompile(`(?m)^\s*\d+[.)] `), " "},
		{regexp.MustCompile(`(?i)(\d) ?(%|percent\b)`), "$1%"},
		{regexp.MustCompile(`(?i)\b(fl\.?|fluid)[ -]?(oz\b\.?|ounces?\b)`), " floz "},
		{regexp.MustCompile(`(?i)\b(oz|lbs?|tbsp|tsp|approx|dr)\.`), "$1 "},
		{regexp.MustCompile(`(?i)\b(12|twelve)[ -]?(inch|") ?((\w+ ){0,2}sub)`), "footlong $3"},
		{regexp.MustCompile(`(\d)"`), "$1 inch "},
		{regexp.MustCompile(`(?i)\b(sugar|fat|gluten|dairy|lactose|caffeine)[ -]free\b`), "$1 free"},
		{regexp.MustCompile(`(?i)\ba (little|lot)( bit)?( of)?\b`), "$1"},
		{regexp.MustCompile(`(?i)\bas well as\b|\bin addition to\b|\b(along|together|paired|down) with\b`), " plus "},
		{regexp.MustCompile(`(?i), (dressing|sauce) on the side\b`), " with $1"},
		{regexp.MustCompile(`(?i)\bon (the side|top of it|the go)\b|\bin total\b|\bbone[ -]in\b|\bskin[ -]on\b`), " "},
		{regexp.MustCompile(`(?i)\bready[ -]to[ -]\w+`), "ready"},
		{regexp.MustCompile(`(?i)\b(breakfast|brunch|lunch|dinner|snack|dessert|morning|evening) (with|on)\b|\b(snacked|munched|sipped|snacking|munching|sipping|indulged) (on|in)\b`), "$1 plus"},
		{regexp.MustCompile(`(?i)\b(sweetened|flavou?red|seasoned) with\b`), "with"},
		{regexp.MustCompile(`(?i)\bon (whole[ -]?(wheat|grain|meal)|wheat|white|brown|multi-?grain)($|[,.]| with\b| and\b)`), "on $1 bread$3"},
		{regexp.MustCompile(`(?i)\b(fun|bite|snack)[ -]sized?\b`), "mini"},
		{regexp.MustCompile(`(?i)[ -]based\b`), ""},
		{regexp.MustCompile(`(?i)\b(packed )?in (light |heavy |own |their own )?(syrup|juice|brine)\b`), " "},
		{regexp.MustCompile(`(?i)\b(skin|peel|fat|crust) (not )?(eaten|removed)\b`), " "},
		{regexp.MustCompile(`(?i)\b(thin|thick|medium|regular)[ -]crust\b|\bsingle[ -]serv(e|ing)\b|\bcow['’]?s\b`), " "},
		{regexp.MustCompile(`(?i)\b(made|prepared|cooked|boiled) (with|in) water\b`), "cooked"},
		{regexp.MustCompile(`(?i)\b(waffles?|pancakes?|pizza|fries),? from frozen\b`), "frozen $1"},
		{regexp.MustCompile(`(?i)\b(\S+ \pL+) each of ([\pL ]+?) and `), "$1 of $2 and $1 of "},
		{regexp.MustCompile(`(?i)\b(an?|one) (\pL+) and a half($|[,.]| with\b| and\b)`), "1.5 $2$3"},
		{regexp.MustCompile(`(?i)\b(cubic|surface|square) inch(es)?\b`), "cube"},
		// The stated fat replaces the fat that "fried" implies.
		{regexp.MustCompile(`(?i)\b((stir|pan)[ -])?(fried|saut[eé]ed) ((in|with) (\d|an? |one |two )[\w ./]{0,30}(oil|butter|ghee))\b`), "cooked $4"},
		{regexp.MustCompile(`×`), " x "},
		{regexp.MustCompile(`\b(\d+)[-–](\d+)( ?\pL)`), "$1 or $2$3"},
	}
)

func tokenize(text string) []token {
	text = replaceEmoji(text)
	for _, rewrite := range rewrites {
		text = rewrite.pattern.ReplaceAllString(text, rewrite.replacement)
	}
	var tokens []token
	for _, match := range tokenPattern.FindAllString(text, -1) {
		value, isNumeral := parseNumeral(match)
		tokens = append(tokens, token{
			text: match, word: catalog.FoldText(match), terms: catalog.ExtractTerms(match), value: value, isNumeral: isNumeral,
		})
	}
	return tokens
}

// parseNumeral reads "2", "1.5", "1,5", "1,200", "3/4" and "½".
func parseNumeral(text string) (float64, bool) {
	if value, isGlyph := fractionGlyphs[text]; isGlyph {
		return value, true
	}
	if !strings.ContainsAny(text, "0123456789") {
		return 0, false
	}
	if numerator, denominator, isFraction := strings.Cut(strings.ReplaceAll(text, "⁄", "/"), "/"); isFraction {
		dividend, _ := parseNumeral(strings.TrimSpace(numerator))
		divisor, _ := parseNumeral(strings.TrimSpace(denominator))
		return dividend / divisor, divisor != 0
	}
	if thousandsPattern.MatchString(text) {
		text = strings.ReplaceAll(text, ",", "")
	}
	value, err := strconv.ParseFloat(strings.ReplaceAll(text, ",", "."), 64)
	return value, err == nil
}

// correctSpelling replaces the terms of misspelled food words.
func correctSpelling(foods *catalog.Catalog, tokens []token) {
	// Short words are too often one edit away from an unrelated food: "time" and "lime".
	const minWordLength = 5
	for index, current := range tokens {
		if len(current.terms) == 1 && len(current.word) >= minWordLength && !current.isNumeral && !isGrammarWord(current.word) {
			tokens[index].terms = foods.CorrectTerm(current.terms[0])
		}
	}
}

func isGrammarWord(word string) bool {
	_, isNumber := numberWords[word]
	return isNumber || multiplierWords[word] != 0 || joinerWords[word] != joinerNone || unitWords[word] != "" ||
		sizeWords[word] != "" || isFillerWord(word) || isQualifierWord(word)
}

// isFillerWord also accepts plurals and possessives, such as "tonight's".
func isFillerWord(word string) bool {
	return fillerWords[word] || fillerWords[strings.TrimSuffix(word, "s")]
}

func isQualifierWord(word string) bool {
	return descriptorWords[word] || stateWords[word] || detailWords[word]
}

func collectTerms(tokens []token) []string {
	var terms []string
	for _, current := range tokens {
		terms = append(terms, current.terms...)
	}
	return terms
}

func isPlural(word string) bool {
	return strings.HasSuffix(word, "s") && !strings.HasSuffix(word, "ss") && !strings.HasSuffix(word, "us")
}
