package catalog

import (
	"bytes"
	"cmp"
	"compress/gzip"
	"fmt"
	"io"
	"math"
	"regexp"
	"slices"
	"strconv"
	"strings"
)

// tableRow is a line of usda.tsv.gz. Few rows are ever returned, so the readable name and the
// portions are derived on demand, which keeps loading quick and the heap small.
type tableRow struct {
	number string
	// kind is "survey" (commonly eaten), "brand", "regional" or "other".
	kind        string
	description string
	per100g     Nutrients
	portionText string
}

const maxTablePortionCount = 6

var (
	// hundredGrams is offered for every food.
	hundredGrams = Portion{Amount: 100, Unit: "g", Grams: 100}
	// unitRemarkPattern matches what follows the unit itself, as in `cup, chopped` or `slice (1 oz)`.
	unitRemarkPattern = regexp.MustCompile(`\s*[,(].*| [\d.].*`)
	unitAliases       = map[string]string{"tablespoon": "tbsp", "teaspoon": "tsp", "nlea serving": "serving", "unit": "piece", "item": "piece", "each": "piece"}
	plainUnitPattern  = regexp.MustCompile(`^[a-z]+( [a-z]+){0,2}$`)
)

func parseTable(compressed []byte) ([]tableRow, error) {
	reader, err := gzip.NewReader(bytes.NewReader(compressed))
	if err != nil {
		return nil, fmt.Errorf("open USDA table: %w", err)
	}
	content, err := io.ReadAll(reader)
	if err != nil {
		return nil, fmt.Errorf("decompress USDA table: %w", err)
	}
	rows := make([]tableRow, 0, bytes.Count(content, []byte("\n")))
	for line := range strings.Lines(string(content)) {
		row, err := parseTableRow(strings.TrimSuffix(line, "\n"))
		if err != nil {
			return nil, fmt.Errorf("USDA table line %d: %w", len(rows)+1, err)
		}
		rows = append(rows, row)
	}
	return rows, nil
}

func parseTableRow(line string) (tableRow, error) {
	const requiredFieldCount = 7
	fields := strings.SplitN(line, "\t", requiredFieldCount+1)
	if len(fields) < requiredFieldCount {
		return tableRow{}, fmt.Errorf("field count is %d, expected at least %d", len(fields), requiredFieldCount)
	}
	row := tableRow{number: fields[0], kind: fields[1], description: fields[2]}
	for index, target := range []*float64{&row.per100g.Kcal, &row.per100g.ProteinG, &row.per100g.CarbsG, &row.per100g.FatG} {
		value, err := strconv.ParseFloat(fields[3+index], 64)
		if err != nil {
			return tableRow{}, fmt.Errorf("parse nutrient: %w", err)
		}
		*target = value
	}
	if len(fields) > requiredFieldCount {
		row.portionText = fields[requiredFieldCount]
	}
	return row, nil
}

func (r *tableRow) buildFood() *Food {
	portions := r.parsePortions()
	slices.SortStableFunc(portions, func(first, second Portion) int {
		return cmp.Compare(r.calculateServingDistance(first), r.calculateServingDistance(second))
	})
	portions = portions[:min(len(portions), maxTablePortionCount)]
	// A whole roast or a single leaf is a valid portion, but not a useful default.
	if len(portions) > 0 && r.calculateServingDistance(portions[0]) > math.Log(4) && portions[0].Grams > hundredGrams.Grams {
		portions = slices.Insert(portions, 0, hundredGrams)
	}
	return &Food{
		ID:          "usda-" + r.number,
		Name:        formatDescription(r.description),
		Description: r.description,
		Per100g:     r.per100g,
		Portions:    appendNewUnits(portions, hundredGrams),
	}
}

// calculateServingDistance returns the absolute log ratio between the portion and a typical
// serving, which is about 170 kcal and at most 200 g. Bare weights rank behind household units.
func (r *tableRow) calculateServingDistance(portion Portion) float64 {
	servingGrams := min(200, 170/max(r.per100g.Kcal, 1)*100)
	distance := math.Abs(math.Log(portion.Grams / servingGrams))
	if portion.Unit == "oz" || portion.Unit == "lb" {
		distance += 0.5
	}
	return distance
}

// parsePortions returns one portion per unit, leaving out those that users could not read or log.
func (r *tableRow) parsePortions() []Portion {
	const maxPortionGrams, maxPortionKcal = 2000, 5000
	var portions []Portion
	for text := range strings.SplitSeq(r.portionText, "\t") {
		portion, err := parsePortion(text)
		if err != nil {
			continue
		}
		portion.Unit = strings.ToLower(unitRemarkPattern.ReplaceAllString(portion.Unit, ""))
		portion.Unit = cmp.Or(unitAliases[portion.Unit], portion.Unit)
		if strings.HasPrefix(portion.Unit, "cup") {
			portion.Unit = "cup"
		}
		isLoggable := portion.Grams <= maxPortionGrams && portion.Grams*r.per100g.Kcal/100 <= maxPortionKcal
		if isLoggable && plainUnitPattern.MatchString(portion.Unit) {
			portions = appendNewUnits(portions, portion)
		}
	}
	return portions
}
