package textestimator_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/dev/textestimator"
	"mealjot/server/internal/catalog"
	"mealjot/server/internal/estimate"
)

func estimateText(t *testing.T, text string) ([]estimate.Item, error) {
	t.Helper()
	foods, err := catalog.Load()
	require.NoError(t, err)
	return textestimator.New(foods).Estimate(t.Context(), estimate.Input{Text: text})
}

// requireMeals checks each text against its items, written as "name: portion" and joined by " + ".
func requireMeals(t *testing.T, expectedByText map[string]string) {
	t.Helper()
	for text, expected := range expectedByText {
		t.Run(text, func(t *testing.T) {
			items, err := estimateText(t, text)
			require.NoError(t, err)
			actual := make([]string, len(items))
			for index, item := range items {
				actual[index] = item.Name + ": " + item.PortionText
			}
			require.Equal(t, expected, strings.Join(actual, " + "))
		})
	}
}

func TestNutrientsScaleWithTheWeight(t *testing.T) {
	expected := []estimate.Item{{
		Name: "Chicken breast, cooked", PortionText: "200 g", Grams: new(200.0), Kcal: 330, ProteinG: 62, CarbsG: 0, FatG: 7.1,
	}}

	actual, err := estimateText(t, "200g chicken breast")

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestAmountsGiveTheWeight(t *testing.T) {
	for text, expectedGrams := range map[string]float64{
		"3 eggs": 150, "three eggs": 150, "3x egg": 150, "egg x3": 150, "eggs (3)": 150, "eggs": 100, "2-4 eggs": 150,
		"an egg and a half": 75, "eggs over easy": 92, "a sleeve of crackers": 100, "a cubic inch of cheddar": 17,
		"a couple of eggs": 100, "half a dozen eggs": 300, "twenty five almonds": 30, "a small egg": 38,
		"half an avocado": 75, "an avocado": 150, "half a pizza": 320, "a large bowl of rice": 324,
		"1.5 cups rice": 237, "1,5 cups rice": 237, "1 1/2 cups rice": 237, "1½ cups rice": 237, ".5 cup rice": 79,
		"one and a half cups of rice": 237, "a cup and a half of rice": 237, "three quarters of a cup of rice": 118.5,
		"1,200 g rice": 1200, "0,2 kg rice": 200, "two hundred and fifty grams of rice": 250, "130 kcal of rice": 100,
		"rice, cooked, 150 g": 150, "a cup of rice (150 g)": 150, "rice weighing 150 grams": 150,
		"8 oz steak": 226.8, "1/2 lb steak": 226.8, "two 100 g burgers": 200, "2 slices of bread (30 g each)": 60,
		"480 ml milk": 488, "2 tbsp olive oil": 27, "a can of coke": 370, "a 12 fl. oz. bottle of water": 350.8,
		"100 g of peeled and boiled potatoes": 100, "tea without sugar, 200 g": 200, "3 egg omelette": 180,
		"a burrito with egg and cheese weighing 190 g": 190, "a salami and tomato sandwich (180 g)": 180, "at 8:30 am I had an egg": 50,
	} {
		t.Run(text, func(t *testing.T) {
			items, err := estimateText(t, text)

			require.NoError(t, err)
			require.Len(t, items, 1)
			require.Equal(t, &expectedGrams, items[0].Grams)
		})
	}
}

func TestTextIsSplitIntoFoods(t *testing.T) {
	requireMeals(t, map[string]string{
		"a bowl of oatmeal with a banana":               "Oatmeal, cooked: 1 bowl + Banana: 1 medium",
		"150g chicken breast, 1 cup rice and broccoli":  "Chicken breast, cooked: 150 g + White rice, cooked: 1 cup + Broccoli, cooked: 1 cup",
		"2 slices of pepperoni pizza and a can of coke": "Pepperoni pizza: 2 slices + Cola: 1 can",
		"1 tbsp each of jam and honey":                  "Jam: 1 tbsp + Honey: 1 tbsp",
		"2 eggs 1 apple":                                "Egg: 2 large + Apple: 1 medium",
		"1. apple\n2. pear":                             "Apple: 1 medium + Pear: 1 medium",
		"rice 150g salmon 100g":                         "White rice, cooked: 150 g + Salmon, cooked: 100 g",
		"egg, white rice":                               "Egg: 1 large + White rice, cooked: 1 cup",
		"2 sausages and mash":                           "Sausage: 2 sausages + Mashed potatoes: 1 cup",
	})
}

func TestJoinersAndUnitsInsideNamesDoNotSplit(t *testing.T) {
	requireMeals(t, map[string]string{
		"mac and cheese":                    "Macaroni and cheese: 1¼ cups",
		"Mac 'n' Cheese":                    "Macaroni and cheese: 1¼ cups",
		"fish & chips":                      "Fish and chips: 1 plate",
		"a bacon, egg, and cheese sandwich": "Bacon, egg and cheese sandwich: 1 sandwich",
		"a slice of pound cake":             "Pound cake: 1 slice",
		"1 tbsp half and half":              "Half and half: 1 tbsp",
	})
}

func TestFillerWordsAreIgnored(t *testing.T) {
	requireMeals(t, map[string]string{
		"um, I just had like an apple":                               "Apple: 1 medium",
		"For lunch today I enjoyed a tasty latte from the cafeteria": "Latte: 1 medium",
		"an apple, from a vending machine":                           "Apple: 1 medium",
		"a single-serve cup of applesauce":                           "Applesauce: 1 cup",
		"an apple while studying":                                    "Apple: 1 medium",
		"an apple in the park to celebrate":                          "Apple: 1 medium",
	})
}

func TestFoodIsMatchedAsPeopleTypeIt(t *testing.T) {
	requireMeals(t, map[string]string{
		"BROCCLI":                  "Broccoli, cooked: 1 cup",
		"2 🍌":                      "Banana: 2 medium",
		"an apple 🍎":               "Apple: 1 medium",
		"100 g tomato pasta sauce": "Tomato pasta sauce: 100 g",
		"creme brulee":             "Crème brûlée: 1 ramekin",
		"50 g bread, french":       "Baguette: 50 g",
		"30 g dried apple":         "Apples, dried, sulfured, uncooked: 30 g",
		"100 g raw tomatoes":       "Tomato: 100 g",
		"100 g kohlrabi":           "Kohlrabi, raw: 100 g",
		"50 g oatmeal":             "Rolled oats, dry: 50 g",
		"lemon cheesecake":         "Lemon cheesecake: 1 slice",
		"300 g sweetened coffee":   "Coffee, black, sweetened: 300 g",
		"zorblax rice":             "Zorblax rice: 1 cup",
		"steak and chips":          "Steak: 1 steak + French fries: 1 medium",
		"a bag of chips":           "Potato chips: 1 bag",
		"ham and a biscuit":        "Ham: 2 slices + Buttermilk biscuit: 1 biscuit",
	})
}

func TestAdditionsFitTheirBase(t *testing.T) {
	requireMeals(t, map[string]string{
		"coffee with milk":              "Coffee, black: 1 cup + Milk, 2%: 1 splash",
		"200 g tea with milk and sugar": "Tea with milk: 200 g + Sugar: 1½ tsp",
		"oatmeal made with water":       "Oatmeal, cooked: 1 cup",
		"an egg fried in 1 tsp butter":  "Egg: 1 large + Butter: 1 tsp",
		"cereal with milk":              "Cereal: 1¼ cups + Milk, 2%: 1 cup",
		"burrito with rice and salsa":   "Chicken burrito with rice, salsa: 1 burrito",
		"latte with whole milk":         "Latte: 1 medium + Whole milk: 320 g",
		"pad thai with beef":            "Pad thai with beef: 1 plate",
		"brownie with walnuts":          "Brownie with walnuts: 1 brownie",
		"burrito with chips and salsa":  "Chicken burrito: 1 burrito + Chips and salsa: 1 serving",
		"ham on rye":                    "Ham: 2 slices + Rye bread: 2 slices",
		"cheeseburger on a bun":         "Cheeseburger with bun: 1 burger",
	})
}

func TestListedFillingsReplaceTheDefaultOnes(t *testing.T) {
	requireMeals(t, map[string]string{
		"salami sandwich":             "Buttered bread: 2 slices + Salami: 3 slices",
		"salami toastie":              "Buttered bread: 2 slices + Salami: 3 slices",
		"sandwich with salami on rye": "Rye bread: 2 slices + Salami: 3 slices",
		"salami panini":               "Ciabatta: 1 roll + Salami: 3 slices",
		"salami sub":                  "Ciabatta: 1 roll + Salami: 3 slices",
		"salami and tomato wrap":      "Flour tortilla: 1½ medium + Salami: 3 slices + Tomato: 1 medium",
		"peach smoothie":              "Milk, 2%: ¾ cup + Peach: 1 medium",
		"tofu bowl":                   "White rice, cooked: 1¼ cups + Tofu: 4 oz",
	})
}

func TestExcludedFoodsAreNotAdded(t *testing.T) {
	requireMeals(t, map[string]string{
		"no sugar iced tea":                "Iced tea: 1 glass",
		"chicken, not grilled, and a pear": "Chicken breast, cooked: 1 breast + Pear: 1 medium",
		"coffee, no sugar":                 "Coffee, black: 1 cup",
		"coffee without milk or sugar":     "Coffee, black: 1 cup",
		"tea with no sugar and an apple":   "Tea, black: 1 cup + Apple: 1 medium",
	})
}

func TestExcludedIngredientIsSubtracted(t *testing.T) {
	whole, _ := estimateText(t, "burrito bowl")
	rice, _ := estimateText(t, "160 g rice")

	actual, err := estimateText(t, "burrito bowl, no rice")

	require.NoError(t, err)
	require.InDelta(t, whole[0].Kcal-rice[0].Kcal, actual[0].Kcal, 0.2)
}

func TestExclusionDoesNotReduceAStatedWeight(t *testing.T) {
	expected, _ := estimateText(t, "300 g burrito bowl")

	actual, err := estimateText(t, "300 g burrito bowl, no rice")

	require.NoError(t, err)
	require.Equal(t, expected[0].Kcal, actual[0].Kcal)
}

func TestUnusableFoodIsKeptWithZeroValues(t *testing.T) {
	for text, expected := range map[string]estimate.Item{
		"an apple and 2 cups of zorblax": {Name: "Zorblax", PortionText: "2 cups"},
		"an apple with zorblax":          {Name: "Zorblax"},
		"an apple and 寿司":                {Name: "寿司"},
		"an apple and 9 kg of rice":      {Name: "White rice, cooked", PortionText: "9 kg"},
	} {
		t.Run(text, func(t *testing.T) {
			items, err := estimateText(t, text)

			require.NoError(t, err)
			require.Equal(t, []estimate.Item{expected}, items[1:])
		})
	}
}

func TestTextWithoutAKnownFoodFails(t *testing.T) {
	for _, text := range []string{"", " \n", "zorblax", "2 cups", "I had a nice lunch", "no sugar", "🙂"} {
		t.Run(text, func(t *testing.T) {
			_, err := estimateText(t, text)

			require.ErrorIs(t, err, textestimator.ErrNoFood)
		})
	}
}
