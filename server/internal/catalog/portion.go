package catalog

import (
	"fmt"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// Portion is a household measure: Amount of Unit weighs Grams.
type Portion struct {
	Amount float64
	// Unit is singular, such as "slice", "cup" or "large".
	Unit  string
	Grams float64
}

var (
	portionPattern = regexp.MustCompile(`^(?:([\d.]+) )?(.+?)(?: ([\d.]+))?$`)
	fractionGlyphs = map[float64]string{25: "¼", 33: "⅓", 50: "½", 66: "⅔", 67: "⅔", 75: "¾"}
	// invariantUnits have no plural form.
	invariantUnits = NewWordSet("g kg ml l cl dl oz lb tbsp tsp small medium large mini whole personal shrimp")
	unitPrefixes   = NewWordSet("mini small large hot corn")
	irregularUnits = map[string]string{"half": "halves", "leaf": "leaves", "loaf": "loaves", "potato": "potatoes", "tomato": "tomatoes"}
)

// UnitGrams returns the weight of one unit.
func (p Portion) UnitGrams() float64 {
	return p.Grams / p.Amount
}

// String returns the portion as users read it, such as "2 slices" or "1½ cups".
func (p Portion) String() string {
	if p.Amount <= 1 {
		return formatAmount(p.Amount) + " " + p.Unit
	}
	return formatAmount(p.Amount) + " " + pluralizeUnit(p.Unit)
}

func formatAmount(amount float64) string {
	hundredths := math.Round(amount * 100)
	glyph, hasGlyph := fractionGlyphs[math.Mod(hundredths, 100)]
	switch {
	case !hasGlyph || amount > 10:
		return strconv.FormatFloat(hundredths/100, 'f', -1, 64)
	case amount < 1:
		return glyph
	default:
		return strconv.Itoa(int(amount)) + glyph
	}
}

func pluralizeUnit(unit string) string {
	if size, sizedUnit, isSized := strings.Cut(unit, " "); isSized && unitPrefixes[size] {
		return size + " " + pluralizeUnit(sizedUnit)
	}
	switch {
	case irregularUnits[unit] != "":
		return irregularUnits[unit]
	case invariantUnits[unit], strings.Contains(unit, " "):
		return unit
	case hasAnySuffix(unit, "ss", "ch", "sh", "x"):
		return unit + "es"
	case hasAnySuffix(unit, "ry", "ty"):
		return strings.TrimSuffix(unit, "y") + "ies"
	case strings.HasSuffix(unit, "s"):
		return unit
	default:
		return unit + "s"
	}
}

// parsePortion reads "[amount] unit [grams]". The amount defaults to 1 and the grams to 0.
func parsePortion(text string) (Portion, error) {
	match := portionPattern.FindStringSubmatch(text)
	if match == nil {
		return Portion{}, fmt.Errorf("portion %q is not \"[amount] unit [grams]\"", text)
	}
	portion := Portion{Amount: 1, Unit: match[2]}
	for groupIndex, target := range map[int]*float64{1: &portion.Amount, 3: &portion.Grams} {
		if match[groupIndex] == "" {
			continue
		}
		value, err := strconv.ParseFloat(match[groupIndex], 64)
		if err != nil {
			return Portion{}, fmt.Errorf("parse portion %q: %w", text, err)
		}
		*target = value
	}
	return portion, nil
}

// appendNewUnits appends the additions whose unit is not yet among portions.
func appendNewUnits(portions []Portion, additions ...Portion) []Portion {
	for _, addition := range additions {
		if !slices.ContainsFunc(portions, func(portion Portion) bool { return portion.Unit == addition.Unit }) {
			portions = append(portions, addition)
		}
	}
	return portions
}
