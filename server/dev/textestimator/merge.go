package textestimator

import (
	"cmp"
	"slices"

	"mealjot/server/internal/catalog"
)

// mergeFoodlessPhrases folds phrases that hold only a quantity or a preparation into their food:
// "rice, cooked, 150 g" and "100 g of peeled and boiled potatoes" are one phrase each.
func mergeFoodlessPhrases(phrases []*phrase) []*phrase {
	var merged []*phrase
	for index, current := range phrases {
		var previous, next *phrase
		if len(merged) > 0 {
			previous = merged[len(merged)-1]
		}
		if index+1 < len(phrases) {
			next = phrases[index+1]
		}
		canPrecedeNext := next != nil && !next.isStated() && next.joiner == joinerList
		switch {
		case current.namesFood():
			merged = append(merged, current)
		case current.joiner == joinerWithout:
		case canPrecedeNext && (previous == nil || current.isStated() && len(current.words) > 0):
			next.joiner, next.quantity, next.words = current.joiner, current.quantity, slices.Concat(current.words, next.words)
		case previous != nil:
			findLastFood(merged).addDetails(current)
		case next != nil && !next.isStated() && (current.unit != "" || current.measureUnit != ""):
			next.quantity = current.quantity
		}
	}
	return merged
}

// findLastFood skips exclusions, so that the weight in "tea without sugar, 200 g" goes to the tea.
func findLastFood(phrases []*phrase) *phrase {
	index := len(phrases) - 1
	for index > 0 && phrases[index].joiner == joinerWithout {
		index--
	}
	return phrases[index]
}

// addDetails copies what p does not state from a foodless phrase that follows it.
func (p *phrase) addDetails(details *phrase) {
	if details.joiner == joinerList {
		p.words = slices.Concat(details.words, p.words)
	}
	switch {
	case details.measureUnit != "" && p.measureUnit == "":
		p.measure, p.measureUnit = details.measure, details.measureUnit
		p.isMeasurePerCount, p.isMeasureTrailing = details.isMeasurePerCount && !details.hasCount, true
	case details.joiner != joinerList && details.joiner != joinerBreak:
		// "In a bowl" and "as a quick snack" are not amounts.
	case details.unit != "" && p.unit == "" && p.count <= 1, details.hasCount && !p.isStated():
		p.count, p.hasCount, p.unit = details.count, details.hasCount, details.unit
	}
	p.size = cmp.Or(p.size, details.size)
}

// mergeInvertedNames joins names in USDA's order: "bread, french" and "cheese, cheddar, 30 g".
func mergeInvertedNames(foods *catalog.Catalog, phrases []*phrase) []*phrase {
	var merged []*phrase
	for _, current := range phrases {
		if len(merged) > 0 && current.joiner == joinerList && (!current.isStated() || current.isMeasureTrailing) {
			previous := merged[len(merged)-1]
			joined, isJoinedName := foods.LookUp(collectTerms(slices.Concat(current.words, previous.words)))
			// "Salad, chicken" stays two foods, because chicken is not a chicken salad.
			if alone, isName := foods.LookUp(collectTerms(current.words)); isJoinedName && (!isName || alone == joined) {
				previous.addDetails(current)
				continue
			}
		}
		merged = append(merged, current)
	}
	return merged
}

// moveTrailingMeasures gives a dish the weight that follows the list of its parts, as in "a burrito
// with egg and potato weighing 190 g". It does the same for any food after "without".
func moveTrailingMeasures(foods *catalog.Catalog, phrases []*phrase) {
	for index, dish := range phrases {
		parts := phrases[index+1:]
		if dish.measureUnit != "" || len(parts) == 0 || parts[0].joiner != joinerWith && parts[0].joiner != joinerWithout {
			continue
		}
		endIndex := slices.IndexFunc(parts, func(part *phrase) bool { return part.isStated() || part.joiner == joinerBreak })
		if endIndex < 0 {
			continue
		}
		last := parts[endIndex]
		if !last.isMeasureTrailing || last.hasCount || last.unit != "" || last.joiner == joinerBreak {
			continue
		}
		match, isMatched := matchFood(foods, dish.words)
		isSide := sideTerms[last.words[len(last.words)-1].terms[0]]
		if parts[0].joiner == joinerWithout && endIndex == 0 || isMatched && isComposite(match.food) && !isSide {
			dish.measure, dish.measureUnit, last.quantity = last.measure, last.measureUnit, quantity{}
		}
	}
}

var (
	// alwaysSharedTerms end names whose fillings are usually listed: "ham and tomato sandwich".
	alwaysSharedTerms = newTermSet("sandwich toastie panini wrap sub omelette smoothie quesadilla")
	// sometimesSharedTerms do so only if the last filling forms no known name: "steak and Greek salad" is two foods.
	sometimesSharedTerms = newTermSet("salad soup pie pizza bagel baguette croissant burrito taco curry stew risotto pasta muffin cake tart quiche frittata fry casserole bake")
	neverFillingTerms    = newTermSet("fries chips crisps toast bread rice coffee tea juice cola coke soda water beer wine soup salad cookie")
)

// mergeSharedHeads joins the fillings before a shared noun into its phrase.
func mergeSharedHeads(foods *catalog.Catalog, phrases []*phrase) []*phrase {
	var merged []*phrase
	for _, current := range phrases {
		terms := collectTerms(current.words)
		_, isKnownName := foods.LookUp(terms)
		head := terms[len(terms)-1]
		isShared := len(terms) > 1 && (alwaysSharedTerms[head] || sometimesSharedTerms[head] && !isKnownName)
		for isShared && len(merged) > 0 && current.joiner == joinerList && !current.hasLeadingAmount() && isFilling(foods, merged[len(merged)-1]) {
			previous := merged[len(merged)-1]
			merged = merged[:len(merged)-1]
			current.joiner, current.words = previous.joiner, slices.Concat(previous.words, current.words)
			if !current.isMeasureTrailing {
				current.quantity = previous.quantity
			}
		}
		merged = append(merged, current)
	}
	return merged
}

func isFilling(foods *catalog.Catalog, candidate *phrase) bool {
	terms := collectTerms(candidate.words)
	mentions := findMentions(foods, candidate.words)
	isCountedItself := candidate.count > 1 && isPlural(candidate.words[len(candidate.words)-1].word)
	return len(mentions) == 1 && mentions[0].food.Recipe == nil && !neverFillingTerms[terms[len(terms)-1]] && !isCountedItself && !candidate.isMeasureTrailing
}
