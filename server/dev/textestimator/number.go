package textestimator

// readNumber reads the number that starts at tokens[0], and returns how many tokens it spans, or 0.
// It covers "1 1/2", "two and a half", "half a dozen", "a couple", "two hundred" and "2 or 3".
func readNumber(tokens []token) (value float64, tokenCount int) {
	getWord := func(index int) string {
		if index >= len(tokens) || tokens[index].isInName {
			return ""
		}
		return tokens[index].word
	}
	getValue := func(index int) (float64, bool) {
		word := getWord(index)
		if word != "" && tokens[index].isNumeral {
			return tokens[index].value, true
		}
		wordValue, isNumber := numberWords[word]
		return wordValue, isNumber
	}

	if isArticle(getWord(0)) {
		// In "a 200 g steak" the article and the weight are two numbers.
		if _, isNumberWord := numberWords[getWord(1)]; !isNumberWord && multiplierWords[getWord(1)] == 0 {
			return 1, 1
		}
		tokenCount++
	}
	value, isNumber := getValue(tokenCount)
	switch {
	case isNumber:
		tokenCount++
	case multiplierWords[getWord(tokenCount)] != 0:
		value = 1
	default:
		return 0, 0
	}

	for {
		word := getWord(tokenCount)
		next, isNextNumber := getValue(tokenCount)
		afterNext, isAfterNextNumber := getValue(tokenCount + 1)
		switch {
		case multiplierWords[word] != 0:
			value, tokenCount = value*multiplierWords[word], tokenCount+1
		case isNextNumber && isAddend(value, next, tokens[tokenCount].isNumeral):
			value, tokenCount = value+next, tokenCount+1
		case word == "and" && isAfterNextNumber && (afterNext < 1 || value >= 100):
			value, tokenCount = value+afterNext, tokenCount+2
		case readAddedFraction(tokens[tokenCount:]) > 0:
			value, tokenCount = value+readAddedFraction(tokens[tokenCount:]), tokenCount+addedFractionLength
		case (word == "or" || word == "to") && isAfterNextNumber:
			value, tokenCount = (value+afterNext)/2, tokenCount+2
		case value < 1 && (isArticle(word) || word == "of"):
			tokenCount++
		default:
			return value, tokenCount
		}
	}
}

// isAddend reports whether next continues value, as in "1 1/2", "twenty five" and "two hundred fifty".
func isAddend(value, next float64, isNextNumeral bool) bool {
	if isNextNumeral {
		return value >= 1 && next < 1
	}
	return value >= 20 && next < value
}

const addedFractionLength = 3

// readAddedFraction returns the value of a leading "and a half" or "and a quarter", or 0.
func readAddedFraction(tokens []token) float64 {
	if len(tokens) < addedFractionLength || tokens[0].word != "and" || !isArticle(tokens[1].word) {
		return 0
	}
	if fraction := multiplierWords[tokens[2].word]; fraction < 1 {
		return fraction
	}
	return 0
}

func isArticle(word string) bool {
	return word == "a" || word == "an"
}
