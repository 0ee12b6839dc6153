package textestimator

import (
	"math"

	"mealjot/server/internal/catalog"
)

var (
	// carrierTerms name foods that are built up from whatever the text lists: "tuna and avocado wrap".
	carrierTerms = newTermSet(`sandwich toastie panini wrap sub baguette salad omelette smoothie toast bagel croissant
		oatmeal porridge oats pasta spaghetti penne noodles rice quinoa couscous bowl biscuit`)
	// toppedTerms name the other foods whose additions are toppings rather than sides.
	toppedTerms = newTermSet(`pizza burger hamburger cheeseburger dog taco burrito quesadilla pancake waffle crepe
		cereal granola muesli yogurt bread muffin cracker cake cream soup shake`)
	breadTerms  = newTermSet("bread toast bun roll rye sourdough ciabatta baguette brioche tortilla pita muffin")
	liquidTerms = newTermSet("milk juice water kefir")
	// sideTerms keep their usual portion beside any food.
	sideTerms = newTermSet("fries chips crisps salad soup rice potato mash bread toast coleslaw ring milk")
)

// emptyCarrier is what remains of a carrier without fillings.
type emptyCarrier struct {
	foodName     string
	portionCount float64
	// replacementTerms name foods that replace it when the text lists one.
	replacementTerms catalog.WordSet
}

// emptyCarriers are keyed by term.
var emptyCarriers = map[string]emptyCarrier{
	"sandwich": {"buttered bread", 2, breadTerms},
	"toasti":   {"buttered bread", 2, breadTerms},
	"panini":   {"ciabatta", 1, breadTerms},
	"sub":      {"ciabatta", 1, breadTerms},
	"wrap":     {"flour tortilla", 1.5, breadTerms},
	"smoothi":  {"milk", 0.75, liquidTerms},
	"bowl":     {"rice", 1.25, newTermSet("rice quinoa couscous noodles")},
}

// removeDefaultFillings replaces a bare "sandwich" or "wrap", whose recipe assumes fillings, by its
// empty form, so that the fillings which the text lists count once.
func (b *mealBuilder) removeDefaultFillings() {
	base := b.base
	empty, isCarrier := emptyCarriers[base.named.getHeadTerm()]
	if !isCarrier || len(base.named.words) > 1 || base.isEmptied || base.amount.measureUnit != "" {
		return
	}
	carrierCount := base.portion.Grams / base.food.Portions[0].Grams
	base.food, base.isEmptied = b.getFood(empty.foodName), true
	base.name, base.portion = base.food.Name, scalePortion(base.food.Portions[0], empty.portionCount*carrierCount)
}

// replaceEmptyCarrier substitutes the bread or liquid that the text names for the assumed one, and
// reports whether it did.
func (b *mealBuilder) replaceEmptyCarrier(named mention, amount quantity) bool {
	base := b.base
	if !base.isEmptied || !emptyCarriers[base.named.getHeadTerm()].replacementTerms[named.getHeadTerm()] {
		return false
	}
	if !amount.isStated() && hasAnyUnit(named.food, base.portion.Unit) {
		amount = quantity{count: base.portion.Amount, hasCount: true, unit: base.portion.Unit}
	}
	base.name, base.food, base.portion = named.food.Name, named.food, choosePortion(named, amount)
	return true
}

// addFilling adds a food that is named before its carrier, once per carrier.
func (b *mealBuilder) addFilling(filling mention) {
	base, isOmelette := b.base, b.base.named.getHeadTerm() == "omelette"
	if breadTerms[filling.getHeadTerm()] || isOmelette && filling.getHeadTerm() == "egg" {
		return
	}
	b.removeDefaultFillings()
	if b.replaceEmptyCarrier(filling, quantity{}) || base.findIngredient(filling.food) != nil {
		return
	}
	portion := limitTopping(filling.food, choosePortion(filling, quantity{}))
	if base.amount.hasCount && base.amount.unit == "" && !isOmelette {
		portion = scalePortion(portion, base.amount.count)
	}
	b.addEntry(filling.food, portion)
}

// limitTopping reduces a usual portion to what fits on or in another food.
func limitTopping(food *catalog.Food, portion catalog.Portion) catalog.Portion {
	const maxToppingKcal, maxMeatKcal = 130, 190
	maxKcal := float64(maxToppingKcal)
	if food.Per100g.ProteinG > 15 && food.Per100g.CarbsG < 15 {
		maxKcal = maxMeatKcal
	}
	if food.CalculateNutrients(portion.Grams).Kcal <= maxKcal {
		return portion
	}
	grams := math.Round(maxKcal / food.Per100g.Kcal * 100)
	return catalog.Portion{Amount: grams, Unit: "g", Grams: grams}
}

func scalePortion(portion catalog.Portion, factor float64) catalog.Portion {
	return catalog.Portion{Amount: portion.Amount * factor, Unit: portion.Unit, Grams: portion.Grams * factor}
}
