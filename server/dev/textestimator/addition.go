package textestimator

import (
	"slices"

	"mealjot/server/internal/catalog"
)

// minReplacementGrams is a usual portion of dressing, which a light recipe may have less of.
const minReplacementGrams = 30

var (
	// genericTerms describe what any composite dish is made of.
	genericTerms = newTermSet("vegetables meat sauce broth")
	// replaceableNouns name ingredients whose kinds differ enough to swap: "latte with whole milk".
	replaceableNouns = newTermSet("milk dressing")
	// mixInTerms name what is baked into the foods of mixedTerms: "brownie with walnuts".
	mixInTerms = newTermSet("nuts almonds walnuts pecans peanuts hazelnuts raisins chips frosting icing")
	mixedTerms = newTermSet("bar cookie brownie muffin cake cupcake doughnut")
	// sweetenerTerms add much energy and little weight.
	sweetenerTerms = newTermSet("sugar honey syrup")
	// friedTerms mark foods whose nutrients include their cooking fat.
	friedTerms = newTermSet("fried scrambled omelette")
)

// addAddition adds a food that follows "with" or "on".
func (b *mealBuilder) addAddition(match foodMatch, current *phrase) {
	base, head, amount := b.base, match.getHeadTerm(), current.quantity
	if breadTerms[head] && amount.isStated() || !breadTerms[head] && !sideTerms[head] {
		b.removeDefaultFillings()
	}
	if b.replaceEmptyCarrier(match.mention, amount) {
		return
	}

	portion := choosePortion(match.mention, amount)
	ingredient := base.findIngredient(match.food)
	switch {
	case amount.isStated() && !b.isWrapper(head):
	case current.isExtra:
		portion = limitTopping(match.food, portion)
	case ingredient != nil && ingredient.Food != match.food && replaceableNouns[findNoun(match.food)] && !slices.Equal(collectTerms(match.words), []string{findNoun(match.food)}):
		grams := max(base.subtractIngredient(ingredient), min(portion.Grams, minReplacementGrams))
		portion = catalog.Portion{Amount: catalog.RoundToTenth(grams), Unit: "g", Grams: grams}
	case head == "water" && slices.Contains(catalog.ExtractTerms(base.name), head):
		// The name already has it: "Tuna, canned in water".
		return
	case ingredient != nil || b.isImplied(match.mention):
		base.includedNames = append(base.includedNames, joinWords(current.words))
		return
	default:
		portion = b.adjustAdditionPortion(match.mention, portion)
	}
	if added := b.addEntry(match.food, portion); len(match.modifiers) > 0 || match.hasUnknownWord {
		added.name = joinWords(current.words)
	}
}

// isWrapper reports whether a bread is the base's own, as in "cheeseburger on a brioche bun".
func (b *mealBuilder) isWrapper(breadTerm string) bool {
	return b.relation == joinerOn && breadTerms[breadTerm] && isInBread(b.base.food)
}

// isImplied reports whether the base contains the addition although no recipe lists it.
func (b *mealBuilder) isImplied(addition mention) bool {
	base, head := b.base, addition.getHeadTerm()
	if isCookingFat(addition.food) {
		return slices.ContainsFunc(catalog.ExtractTerms(base.food.Name), func(term string) bool { return friedTerms[term] })
	}
	// The weight of a dish covers its toppings: "200 g of pizza with ham".
	isInWeight := base.amount.measureUnit != "" && !sideTerms[head] && !sweetenerTerms[head] && base.named.getHeadTerm() != "salad"
	if isMeat(addition.food) && base.hasUnnamedMeat() || mixInTerms[head] && mixedTerms[base.named.getHeadTerm()] {
		return true
	}
	isInWater := b.relation == joinerOn && head == "water" && len(addition.words) == 1
	return isInWater || b.isWrapper(head) || isComposite(base.food) && (isInWeight || genericTerms[head] && len(addition.words) == 1)
}

// hasUnnamedMeat reports whether the recipe assumes a meat, which one named in the text replaces:
// "pad thai with beef".
func (b *baseFood) hasUnnamedMeat() bool {
	namedTerms := collectTerms(b.named.words)
	return slices.ContainsFunc(b.food.Recipe, func(ingredient catalog.Ingredient) bool {
		return isMeat(ingredient.Food) && ingredient.Grams >= 50 && !slices.Contains(namedTerms, findNoun(ingredient.Food))
	})
}

// adjustAdditionPortion adapts the usual portion of an addition to the base.
func (b *mealBuilder) adjustAdditionPortion(addition mention, usual catalog.Portion) catalog.Portion {
	head, baseHead := addition.getHeadTerm(), b.base.named.getHeadTerm()
	splashGrams, hasSplash := addition.food.FindUnitGrams("splash")
	switch {
	case hasSplash && (hasAnyUnit(b.base.food, "mug", "shot") || baseHead == "egg" || baseHead == "potato"):
		return catalog.Portion{Amount: 1, Unit: "splash", Grams: splashGrams}
	case b.relation == joinerOn && breadTerms[head] && head != "toast" && usual.Unit == "slice":
		// "Ham on rye" is a sandwich.
		return scalePortion(usual, 2)
	case isCookingFat(addition.food) && usual.Unit == "tbsp" && baseHead != "salad":
		return scalePortion(usual, 0.5)
	case (carrierTerms[baseHead] || toppedTerms[baseHead]) && !sideTerms[head] && (addition.food.Recipe == nil || head == "chili"):
		return limitTopping(addition.food, usual)
	default:
		return usual
	}
}

// omitIngredient subtracts an excluded ingredient from the base.
func (b *mealBuilder) omitIngredient(excluded mention) {
	base := b.base
	ingredient := base.findIngredient(excluded.food)
	if ingredient == nil && breadTerms[excluded.getHeadTerm()] && isInBread(base.food) {
		ingredient = &catalog.Ingredient{Food: excluded.food, Grams: excluded.food.Portions[0].Grams}
	}
	if ingredient == nil {
		return
	}
	base.omittedNames = append(base.omittedNames, joinWords(excluded.words))
	// A stated weight is of what was eaten, so it already lacks the ingredient.
	if base.amount.measureUnit == "" {
		base.subtractIngredient(ingredient)
	}
}

// subtractIngredient removes an ingredient's nutrients from the portion and returns its weight.
func (b *baseFood) subtractIngredient(ingredient *catalog.Ingredient) float64 {
	grams := ingredient.Grams * b.portion.Grams / b.food.Portions[0].Grams
	b.omitted = b.omitted.Add(ingredient.Food.CalculateNutrients(grams))
	return grams
}

// findIngredient returns the part of the base that food stands for, or nil. Foods with the same noun
// are interchangeable: "pinto beans" name the black beans of a burrito.
func (b *baseFood) findIngredient(food *catalog.Food) *catalog.Ingredient {
	noun := findNoun(food)
	if b.food.Recipe == nil && isComposite(b.food) && slices.Contains(catalog.ExtractTerms(b.food.Name+" "+b.food.Description), noun) {
		return &catalog.Ingredient{Food: food, Grams: min(food.Portions[0].Grams, b.food.Portions[0].Grams/8)}
	}
	return searchRecipe(b.food.Recipe, noun)
}

func searchRecipe(recipe []catalog.Ingredient, noun string) *catalog.Ingredient {
	for _, ingredient := range recipe {
		if findNoun(ingredient.Food) == noun {
			return &ingredient
		}
		if nested := searchRecipe(ingredient.Food.Recipe, noun); nested != nil {
			return nested
		}
	}
	return nil
}
