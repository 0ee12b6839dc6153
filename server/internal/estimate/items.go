package estimate

import (
	"errors"
	"fmt"
	"strings"
	"unicode"
)

// These limits match the MealItem schema in openapi.yaml, so that every estimate can be saved.
const (
	maxItemCount  = 100
	maxTextLength = 80
	maxAmount     = 5000
)

// NormalizeItems returns items with their text cleaned and shortened. It fails if the list is
// empty or too long, a name is blank, or a number is out of range. Errors hold no meal text.
func NormalizeItems(items []Item) ([]Item, error) {
	if len(items) == 0 || len(items) > maxItemCount {
		return nil, fmt.Errorf("item count is %d, expected 1 to %d", len(items), maxItemCount)
	}
	normalized := make([]Item, len(items))
	for index, item := range items {
		item.Name = normalizeText(item.Name)
		item.PortionText = normalizeText(item.PortionText)
		if err := validateItem(item); err != nil {
			return nil, fmt.Errorf("items[%d]: %w", index, err)
		}
		normalized[index] = item
	}
	return normalized, nil
}

func validateItem(item Item) error {
	if item.Name == "" {
		return errors.New("name is blank")
	}
	amounts := map[string]float64{
		"kcal": item.Kcal, "proteinG": item.ProteinG, "carbsG": item.CarbsG, "fatG": item.FatG,
	}
	if item.Grams != nil {
		amounts["grams"] = *item.Grams
	}
	for field, amount := range amounts {
		// NaN fails both comparisons.
		if isInRange := amount >= 0 && amount <= maxAmount; !isInRange {
			return fmt.Errorf("%s is %g, expected 0 to %d", field, amount, maxAmount)
		}
	}
	return nil
}

// normalizeText returns text as one line of at most maxTextLength code points. Control characters
// count as spaces, since PostgreSQL cannot store NUL.
func normalizeText(text string) string {
	words := strings.FieldsFunc(text, func(character rune) bool {
		return unicode.IsSpace(character) || unicode.IsControl(character) || character == '\uFEFF'
	})
	codePoints := []rune(strings.Join(words, " "))
	if len(codePoints) <= maxTextLength {
		return string(codePoints)
	}
	return strings.TrimSpace(string(codePoints[:maxTextLength-1])) + "…"
}
