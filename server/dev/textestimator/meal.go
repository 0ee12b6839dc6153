package textestimator

import (
	"regexp"
	"slices"

	"mealjot/server/internal/catalog"
)

// entry is one food of the meal. Its food is nil when nothing in the catalog matched.
type entry struct {
	name    string
	food    *catalog.Food
	portion catalog.Portion
	// includedNames are ingredients that the text lists and the food already contains.
	includedNames []string
	// omittedNames are ingredients that the text excludes, and omitted holds their nutrients.
	omittedNames []string
	omitted      catalog.Nutrients
}

// baseFood is the entry that a following "with" or "without" refers to.
type baseFood struct {
	*entry
	named  mention
	amount quantity
	// isEmptied is set once a bare carrier has been replaced by its empty form.
	isEmptied bool
}

// mealBuilder turns phrases into entries.
type mealBuilder struct {
	foods   *catalog.Catalog
	entries []*entry
	base    *baseFood
	// relation is the joiner in effect, which a list continues: "with ham, cheese and tomato".
	relation joiner
}

func buildEntries(foods *catalog.Catalog, phrases []*phrase) []*entry {
	builder := &mealBuilder{foods: foods}
	for _, current := range phrases {
		builder.addPhrase(current)
	}
	return builder.entries
}

func (b *mealBuilder) addPhrase(current *phrase) {
	// An exclusion continues only over "or": "no milk or sugar", but "no sugar and a muffin".
	if current.joiner != joinerList || b.relation == joinerWithout && !current.isAlternative {
		b.relation = current.joiner
	}
	match, isMatched := matchFood(b.foods, current.words)
	switch {
	case b.relation == joinerWithout && b.base == nil && len(match.modifiers) > 0:
		// Nothing precedes the exclusion, so it qualifies its own food: "no sugar iced tea".
		b.addBase(foodMatch{mention: match.mention}, current)
		b.omitIngredient(match.modifiers[0])
	case b.relation == joinerWithout:
		if isMatched && b.base != nil {
			b.omitIngredient(match.mention)
		}
	case !isMatched:
		b.addUnknownFood(current)
	case b.base != nil && (b.relation == joinerWith || b.relation == joinerOn) && !isMainFood(match, current):
		b.addAddition(match, current)
	default:
		b.addBase(b.resolveDryOats(match, current), current)
	}
}

func (b *mealBuilder) addUnknownFood(current *phrase) {
	// Without an amount, "to celebrate" and "in the park" are remarks and not unknown foods.
	isRemark := current.joiner == joinerRemark || current.joiner == joinerOn || !slices.ContainsFunc(current.words, isPossibleNoun)
	if !isRemark || current.unit != "" || current.measureUnit != "" {
		b.entries = append(b.entries, &entry{name: joinWords(current.words), portion: describeQuantity(current.quantity)})
	}
}

// isPossibleNoun rules out qualifiers and, by their endings, most participles and adverbs.
func isPossibleNoun(word token) bool {
	return !isQualifierWord(word.word) && !nonNounPattern.MatchString(word.word)
}

var nonNounPattern = regexp.MustCompile(`^[a-z]{2,}([^e]ed|[^l]ly|ful|ious)$`)

// isMainFood reports whether a phrase ends a list of additions: "toast with jam and a latte".
func isMainFood(match foodMatch, current *phrase) bool {
	if current.joiner != joinerList {
		return false
	}
	isDish := len(match.modifiers) > 0 || isComposite(match.food) || carrierTerms[match.getHeadTerm()] && !breadTerms[match.getHeadTerm()]
	return current.isStated() && isDish || hasAnyUnit(match.food, "mug", "bottle") && !hasAnyUnit(match.food, "splash")
}

// resolveDryOats reads a small weight of oatmeal as the dry weight, which is how people measure it.
func (b *mealBuilder) resolveDryOats(match foodMatch, current *phrase) foodMatch {
	const maxDryGrams = 90
	isOatmeal := match.getHeadTerm() == "oatmeal" || match.getHeadTerm() == "porridge" && len(match.words) == 1
	if isOatmeal && current.measureUnit == "g" && current.measure <= maxDryGrams {
		match.food = b.getFood("oats")
	}
	return match
}

func (b *mealBuilder) addBase(match foodMatch, current *phrase) {
	added := b.addEntry(match.food, choosePortion(match.mention, current.quantity))
	b.base, b.relation = &baseFood{entry: added, named: match.mention, amount: current.quantity}, joinerList

	if containsWord(match.words, token{word: "with"}) {
		// "Pasta with tomato sauce" is one name, but "and ham" continues its "with".
		b.relation = joinerWith
	}

	if match.hasUnknownWord && len(match.modifiers) == 0 {
		added.name = joinWords(current.words)
	}

	head := match.getHeadTerm()
	isAssembled := carrierTerms[head] && current.measureUnit == "" && !bulkUnits[current.unit]
	// Three foods in a row are a list without commas: "chicken rice broccoli".
	isList := len(match.modifiers) > 1 && match.food.Recipe == nil && !toppedTerms[head] && !current.isStated()
	for _, modifier := range match.modifiers {
		switch {
		case isAssembled:
			b.addFilling(modifier)
		case isList:
			b.addEntry(modifier.food, choosePortion(modifier, quantity{}))
		default:
			// The modifier is a flavor, so the user's words name the food better: "lemon cheesecake".
			added.name = joinWords(current.words)
		}
	}
}

func (b *mealBuilder) addEntry(food *catalog.Food, portion catalog.Portion) *entry {
	added := &entry{name: food.Name, food: food, portion: portion}
	b.entries = append(b.entries, added)
	return added
}

// getFood returns a food that this package names itself. Tests cover each such name.
func (b *mealBuilder) getFood(name string) *catalog.Food {
	food, _ := b.foods.LookUp(catalog.ExtractTerms(name))
	return food
}
