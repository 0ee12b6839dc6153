package catalog_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/catalog"
)

func loadCatalog(t testing.TB) *catalog.Catalog {
	t.Helper()
	foods, err := catalog.Load()
	require.NoError(t, err)
	return foods
}

func searchNames(t *testing.T, query string, limit int) []string {
	t.Helper()
	var names []string
	for _, food := range loadCatalog(t).Search(query, limit) {
		names = append(names, food.Name)
	}
	return names
}

func requireFirstResults(t *testing.T, expectedByQuery map[string]string) {
	t.Helper()
	for query, expected := range expectedByQuery {
		t.Run(query, func(t *testing.T) {
			require.Equal(t, []string{expected}, searchNames(t, query, 1))
		})
	}
}

func TestSearchRanksThePlainFormFirst(t *testing.T) {
	requireFirstResults(t, map[string]string{
		"egg": "Egg", "rice": "White rice, cooked", "caesar salad": "Caesar salad", "orange": "Orange",
		"steamed broccoli": "Broccoli, cooked", "chocolate milk": "Chocolate milk", "milk chocolate": "Milk chocolate",
	})
}

func TestSearchIgnoresPluralsCaseAccentsAndAmounts(t *testing.T) {
	requireFirstResults(t, map[string]string{
		"eggs": "Egg", "tomatoes": "Tomato", "strawberry": "Strawberries", "peaches": "Peach", "brownies": "Brownie",
		" CREME brulee ": "Crème brûlée", "jalapeño": "Jalapeño", "2 eggs": "Egg", "100g salmon": "Salmon, cooked",
	})
}

func TestSearchCompletesPrefixes(t *testing.T) {
	requireFirstResults(t, map[string]string{
		"ban": "Banana", "chicken br": "Chicken breast, cooked", "greek yogh": "Greek yogurt",
	})
}

func TestSearchCorrectsTypos(t *testing.T) {
	requireFirstResults(t, map[string]string{
		"broccli": "Broccoli, cooked", "bananna": "Banana", "avacado": "Avocado", "mlik": "Milk, 2%",
		"cauliflour": "Cauliflower, cooked", "water melon": "Watermelon", "peanutbutter": "Peanut butter",
	})
}

func TestSearchKnowsEverydayNames(t *testing.T) {
	requireFirstResults(t, map[string]string{
		"fries": "French fries", "coke": "Cola (coke)", "aubergine": "Eggplant (aubergine)",
		"prawns": "Shrimp, cooked", "wholemeal bread": "Whole-wheat bread",
	})
}

func TestSearchFallsBackToTheTable(t *testing.T) {
	requireFirstResults(t, map[string]string{"quince": "Quinces, raw", "dried apple": "Apples, dried, sulfured, uncooked"})
}

func TestSearchListsAFoodOnce(t *testing.T) {
	actual := searchNames(t, "watermelon", 10)

	require.Equal(t, "Watermelon", actual[0])
	require.NotContains(t, actual, "Watermelon, raw")
}

func TestSearchFindsNothingWithoutAKnownWord(t *testing.T) {
	for _, query := range []string{"", "  ", "and", "zzqqxx", "'; --", "🍕", "\x00\xff"} {
		t.Run(query, func(t *testing.T) {
			require.Empty(t, searchNames(t, query, 10))
		})
	}
}

func FuzzSearchStaysWithinTheLimit(f *testing.F) {
	f.Add("2 chiken brests & rice")
	f.Add(strings.Repeat("c b ", 50))
	f.Fuzz(func(t *testing.T, query string) {
		require.LessOrEqual(t, len(searchNames(t, query, 5)), 5)
	})
}

func BenchmarkSearch(b *testing.B) {
	foods := loadCatalog(b)
	for name, query := range map[string]string{
		"word": "egg", "frequent word": "beef", "one letter": "c", "typos": "chiken brest grillled",
		"many prefixes": "b c d f g l m p r s t w", "many unknown words": strings.Repeat("qwertzuiop ", 6) + "asdfghjkl yxcvbnmas poiuztrew",
	} {
		b.Run(name, func(b *testing.B) {
			b.ReportAllocs()
			for b.Loop() {
				foods.Search(query, 15)
			}
		})
	}
}
