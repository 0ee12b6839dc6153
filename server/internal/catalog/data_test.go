package catalog

import (
	"math"
	"runtime"
	"slices"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"
)

// findFoodNames returns the names of the everyday foods, dishes and table rows that satisfy isSelected.
func findFoodNames(t *testing.T, isSelected func(food *Food) bool) []string {
	t.Helper()
	foods, err := Load()
	require.NoError(t, err)
	var names []string
	addIfSelected := func(food *Food) {
		if isSelected(food) {
			names = append(names, food.Name)
		}
	}
	for _, entry := range foods.everydayFoods {
		addIfSelected(entry.food)
	}
	for index := range foods.rows {
		addIfSelected(foods.rows[index].buildFood())
	}
	return names
}

func isEveryday(food *Food) bool {
	return !strings.HasPrefix(food.ID, "usda-")
}

func TestCatalogHasAtLeast400Dishes(t *testing.T) {
	actual := findFoodNames(t, func(food *Food) bool { return food.Recipe != nil })

	require.GreaterOrEqual(t, len(actual), 400)
}

func TestNamesAreReadableAndFitAnItem(t *testing.T) {
	require.Empty(t, findFoodNames(t, func(food *Food) bool {
		return food.Name == "" || utf8.RuneCountInString(food.Name) > maxNameLength || strings.Contains(food.Name, "  ") ||
			strings.HasSuffix(food.Name, ",") || strings.Count(food.Name, "(") != strings.Count(food.Name, ")")
	}))
}

func TestLabelledNamesFitAnItem(t *testing.T) {
	foods, err := Load()
	require.NoError(t, err)

	require.False(t, slices.ContainsFunc(foods.index.documents, func(labelled document) bool {
		return labelled.food != nil && utf8.RuneCountInString(labelled.buildFood().Name) > maxNameLength
	}))
}

func TestPortionsFitAnItem(t *testing.T) {
	require.Empty(t, findFoodNames(t, func(food *Food) bool {
		return slices.ContainsFunc(food.Portions, func(portion Portion) bool {
			return portion.Amount <= 0 || portion.Grams <= 0 || portion.Grams > 5000 || food.CalculateNutrients(portion.Grams).Kcal > 5000
		})
	}))
}

func TestDefaultPortionsArePlausible(t *testing.T) {
	require.Empty(t, findFoodNames(t, func(food *Food) bool {
		grams := food.Portions[0].Grams
		return isEveryday(food) && (grams > 800 || food.CalculateNutrients(grams).Kcal > 1100)
	}))
}

func TestDishEnergyAgreesWithItsMacros(t *testing.T) {
	require.Empty(t, findFoodNames(t, func(food *Food) bool {
		per100g := food.Per100g
		isAlcoholic := slices.ContainsFunc(food.Recipe, func(ingredient Ingredient) bool {
			return strings.HasPrefix(ingredient.Food.Description, "Alcoholic")
		})
		difference := math.Abs(4*per100g.ProteinG + 4*per100g.CarbsG + 9*per100g.FatG - per100g.Kcal)
		return food.Recipe != nil && !isAlcoholic && difference > 0.15*per100g.Kcal+2
	}))
}

func TestDocumentCountFitsAPosting(t *testing.T) {
	foods, err := Load()
	require.NoError(t, err)

	require.Less(t, len(foods.index.documents), math.MaxUint16)
}

const testFoods = "Sugar|19335|tsp 4\nWater|14411|cup 237\n"

func TestDishNutrientsAreComputedFromTheRecipe(t *testing.T) {
	foods, err := parseCatalog(compressedTable, testFoods, "Syrup|2 tbsp|sugar 10,water 30")
	require.NoError(t, err)

	actual, _ := foods.LookUp([]string{"syrup"})

	require.Equal(t, Nutrients{Kcal: 96.8, CarbsG: 25}, actual.Per100g)
	require.Equal(t, Portion{Amount: 2, Unit: "tbsp", Grams: 40}, actual.Portions[0])
}

func TestInvalidDishIsReportedWithItsLine(t *testing.T) {
	for expected, dishes := range map[string]string{
		"dishes.txt:2: field count is 2":                         "# Comment\nSyrup|tbsp",
		`dishes.txt:1: ingredient "honey 10"`:                    "Syrup|tbsp|honey 10",
		`dishes.txt:1: ingredient "sugar"`:                       "Syrup|tbsp|sugar",
		"dishes.txt:1: first portion has a weight":               "Syrup|tbsp 20|sugar 10",
		`dishes.txt:1: name "sugars" already belongs to "Sugar"`: "Syrup;sugars|tbsp|sugar 10",
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := parseCatalog(compressedTable, testFoods, dishes)

			require.ErrorContains(t, err, expected)
		})
	}
}

func TestUnknownTableNumberIsReported(t *testing.T) {
	_, err := parseCatalog(compressedTable, "Sugar|00000|tsp 4", "")

	require.ErrorContains(t, err, `foods.txt:1: NDB number "00000"`)
}

func BenchmarkLoad(b *testing.B) {
	readLiveBytes := func() float64 {
		var stats runtime.MemStats
		runtime.GC()
		runtime.ReadMemStats(&stats)
		return float64(stats.HeapAlloc)
	}
	initialBytes := readLiveBytes()
	var foods *Catalog
	for b.Loop() {
		foods, _ = parseCatalog(compressedTable, foodsText, dishesText)
	}
	b.ReportMetric((readLiveBytes()-initialBytes)/1e6, "live-MB")
	runtime.KeepAlive(foods)
}
