package catalog

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// everydayFood is a line of foods.txt or dishes.txt.
type everydayFood struct {
	food *Food
	// names holds the display name and then the synonyms.
	names []string
}

// foodParser builds a food from the second and third fields of a line.
type foodParser func(secondField, thirdField string) (*Food, error)

func (c *Catalog) addEverydayFoods(fileName, content string, parseFood foodParser) error {
	var lineErrors []error
	for lineIndex, line := range strings.Split(content, "\n") {
		line = strings.TrimSpace(line)
		if line == "" || strings.HasPrefix(line, "#") {
			continue
		}
		if err := c.addEverydayFood(line, parseFood); err != nil {
			lineErrors = append(lineErrors, fmt.Errorf("%s:%d: %w", fileName, lineIndex+1, err))
		}
	}
	return errors.Join(lineErrors...)
}

func (c *Catalog) addEverydayFood(line string, parseFood foodParser) error {
	fields := strings.Split(line, "|")
	if len(fields) != 3 {
		return fmt.Errorf("field count is %d, expected 3", len(fields))
	}
	food, err := parseFood(fields[1], fields[2])
	if err != nil {
		return err
	}
	names := strings.Split(fields[0], ";")
	food.Name = names[0]
	food.ID = strings.Join(ExtractTerms(food.Name), "-")
	food.Portions = appendNewUnits(food.Portions, hundredGrams)

	// "Salmon, cooked" is also "cooked salmon" and "salmon", unless an earlier food has those names.
	if noun, qualifier, isQualified := strings.Cut(food.Name, ", "); isQualified {
		for _, name := range []string{qualifier + " " + strings.ToLower(noun), noun} {
			if _, isRegistered := c.LookUp(ExtractTerms(name)); !isRegistered {
				names = slices.Insert(names, 1, name)
			}
		}
	}
	for _, name := range names {
		key := joinTerms(ExtractTerms(name))
		if owner, isRegistered := c.foodsByName[key]; isRegistered && owner != food {
			return fmt.Errorf("name %q already belongs to %q", name, owner.Name)
		}
		c.foodsByName[key] = food
	}
	c.everydayFoods = append(c.everydayFoods, everydayFood{food: food, names: names})
	return nil
}

// parseTableFood builds a line of foods.txt. USDA's volume measures complete its portions.
func (c *Catalog) parseTableFood(number, portionsText string) (*Food, error) {
	rowIndex, isFound := slices.BinarySearchFunc(c.rows, number, func(row tableRow, number string) int {
		return strings.Compare(row.number, number)
	})
	if !isFound {
		return nil, fmt.Errorf("NDB number %q is not in the USDA table", number)
	}
	portions, err := parsePortions(portionsText)
	if err != nil {
		return nil, err
	}
	row := &c.rows[rowIndex]
	for _, portion := range row.parsePortions() {
		if portion.Unit == "cup" || portion.Unit == "tbsp" || portion.Unit == "tsp" {
			portions = appendNewUnits(portions, portion)
		}
	}
	return &Food{Description: row.description, Per100g: row.per100g, Portions: portions}, nil
}

// parseDish builds a line of dishes.txt and computes its nutrients from the recipe.
func (c *Catalog) parseDish(portionsText, recipeText string) (*Food, error) {
	portions, err := parsePortions(portionsText)
	if err != nil {
		return nil, err
	}
	if portions[0].Grams != 0 {
		return nil, errors.New("first portion has a weight, expected none because it is the whole recipe")
	}
	dish := &Food{Portions: portions}
	var total Nutrients
	for text := range strings.SplitSeq(recipeText, ",") {
		entry, err := parsePortion(text)
		if err != nil {
			return nil, err
		}
		food, isFound := c.LookUp(ExtractTerms(entry.Unit))
		if !isFound || entry.Grams == 0 {
			return nil, fmt.Errorf("ingredient %q is not an earlier food followed by its grams", text)
		}
		dish.Recipe = append(dish.Recipe, Ingredient{Food: food, Grams: entry.Grams})
		total = total.Add(food.CalculateNutrients(entry.Grams))
		portions[0].Grams += entry.Grams
	}
	dish.Per100g = total.Scale(100 / portions[0].Grams).Round()
	return dish, nil
}

func parsePortions(text string) ([]Portion, error) {
	var portions []Portion
	for portionText := range strings.SplitSeq(text, ",") {
		portion, err := parsePortion(portionText)
		if err != nil {
			return nil, err
		}
		portions = append(portions, portion)
	}
	return portions, nil
}
