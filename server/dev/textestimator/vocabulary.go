package textestimator

import (
	"strings"

	"mealjot/server/internal/catalog"
)

// The sets in this file hold folded words as typed. Elsewhere, a set named "…Terms" holds catalog terms.

// joiner is the relation between a phrase and the one before it.
type joiner int

const (
	joinerNone joiner = iota
	// joinerList continues a list: "and" or a comma.
	joinerList
	// joinerWith introduces a topping, a filling or a side.
	joinerWith
	// joinerOn introduces what the previous food is served on or cooked in.
	joinerOn
	joinerWithout
	// joinerRemark introduces text that may name no food: "to start the day".
	joinerRemark
	// joinerBreak starts an independent food.
	joinerBreak
)

var joinerWords = invertWordLists(map[joiner]string{
	joinerList:    "and n & , / or",
	joinerWith:    "with w w/ featuring containing including using",
	joinerOn:      "on in over inside atop",
	joinerWithout: "no without w/o hold minus skip skipped except instead not",
	joinerRemark:  "to which that because while before after since so as but when during where though",
	joinerBreak:   ". ; : ! ? + \n plus then alongside along also followed accompanied paired complemented beside",
})

var numberWords = map[string]float64{
	"zero": 0, "one": 1, "two": 2, "three": 3, "four": 4, "five": 5, "six": 6, "seven": 7, "eight": 8,
	"nine": 9, "ten": 10, "eleven": 11, "twelve": 12, "thirteen": 13, "fourteen": 14, "fifteen": 15,
	"sixteen": 16, "seventeen": 17, "eighteen": 18, "nineteen": 19, "twenty": 20, "thirty": 30,
	"forty": 40, "fifty": 50, "sixty": 60, "seventy": 70, "eighty": 80, "ninety": 90,
	"couple": 2, "pair": 2, "double": 2, "triple": 3, "few": 3, "several": 3,
}

// multiplierWords scale the number before them: "two thirds", "half a dozen".
var multiplierWords = map[string]float64{
	"half": 0.5, "halves": 0.5, "third": 1.0 / 3, "thirds": 1.0 / 3, "quarter": 0.25, "quarters": 0.25,
	"fourth": 0.25, "fourths": 0.25, "eighth": 0.125, "dozen": 12, "hundred": 100,
}

var fractionGlyphs = map[string]float64{"½": 0.5, "¼": 0.25, "¾": 0.75, "⅓": 1.0 / 3, "⅔": 2.0 / 3, "⅛": 0.125}

var sizeWords = invertWordLists(map[string]string{
	"mini":   "mini tiny miniature",
	"small":  "small little thin tall sm",
	"medium": "medium med grande",
	"large":  "large big huge jumbo giant generous thick heaped heaping venti xl lg massive lots loads",
})

// unitWords maps each spelling of a unit to its singular form.
var unitWords = buildUnitWords()

func buildUnitWords() map[string]string {
	units := invertWordLists(map[string]string{
		"g": "g gr gm gms grs gram grams gramme grammes", "kg": "kg kgs kilo kilos kilogram kilograms",
		"oz": "oz ozs ounce ounces", "lb": "lb lbs pound pounds",
		"ml": "ml mls cc milliliter milliliters millilitre millilitres", "cl": "cl", "dl": "dl",
		"l": "l liter liters litre litres", "fl oz": "floz", "kcal": "kcal kcals cal cals calorie calories",
		"tbsp": "tbsp tbsps tbs tblsp tablespoon tablespoons tablespoonful",
		"tsp":  "tsp tsps teaspoon teaspoons teaspoonful", "spoon": "spoon spoons spoonful spoonfuls",
		"can": "can cans tin tins", "piece": "piece pieces pc pcs item items unit units",
		"container": "container containers pot pots tub tubs", "box": "box boxes", "glass": "glass glasses",
		"package": "package packages pack packs", "packet": "packet packets sachet sachets",
		"serving": "serving servings portion portions helping helpings order orders dish",
		"bite":    "bite bites mouthful mouthfuls", "patty": "patty patties", "leaf": "leaf leaves",
		"pinch": "pinch pinches dash sprinkle sprinkling", "splash": "splash splashes drop squeeze",
		"bunch": "bunch bunches", "loaf": "loaf loaves", "bit": "bit touch", "inch": "inch inches",
		"pouch": "pouch pouches", "handful": "handful handfuls handfull fistful fistfuls",
	})
	for unit := range strings.FieldsSeq(`bag ball bar block bottle bowl carton chunk clove cube cup dollop drizzle ear
		fillet floret footlong jar knob ladle link mug pat pint plate quart rack rasher scoop sheet shot sip skewer
		sleeve slice spear sprig square stack stalk stick strip wedge`) {
		units[unit], units[unit+"s"] = unit, unit
	}
	return units
}

// fillerWords say nothing about the food or its amount.
var fillerWords = catalog.NewWordSet(`
	i im ive id me my myself we our us you your he she her his they them their it its this these those there here
	the some of for by up down off out into per all both another other more only just about around approximately
	approx roughly nearly almost exactly maybe probably like very really quite pretty well too again still even
	is was were are be been being am do did does have has had having get got grabbed grab ate eat eaten eating drank
	drink drinking drunk enjoyed enjoy enjoying consumed consuming consisted consists consisting consist included
	includes include featured features comprised contained contains started start starting began kicked kick finished
	finish finishing ended end treated treat indulged indulging savored savoring savoured snacked snacking munched
	munching sipped sipping washed wash washing took went go decided opted chose picked ordered bought made make
	making prepared served topped filled stuffed spread covered mixed added add adding drizzled sprinkled smothered
	dipped dipping tossed garnished poured layered loaded dressed accompanying together rounded round complete
	completed complement accompany keep kept stay will would could weighing weighed weighs weight totaling totalling
	total measuring size sized worth amount today yesterday tonight morning afternoon evening night noon
	midday day later earlier late early now last first second next finally afterwards afterward breakfast brunch lunch
	lunchtime dinner supper snack snacks snacktime dessert meal meals starter main course side sides top home work office
	time quick quickly simple simply delicious tasty yummy nice lovely good great hearty healthy refreshing satisfying
	perfect wonderful classic typical usual normal standard average favorite favourite leftover leftovers homemade
	comforting nutritious flavorful savory juicy crunchy fluffy warm chilled cool single individual full entire
	um uh erm ok okay yeah oh please log thanks things something everything stuff food foods combination variety
	mix assorted type kind style brand etc hydrated hydration energized energy boost flavor flavour taste sweetness
	workout gym pre post x rich pairing combined refresh refreshed quench thirst craving satisfy additional
	additionally specifically lightly freshly perfectly fully finely thinly extra lot beverage level
	place shop cafe cafeteria canteen school vending machine partially partly kid
	didnt dont wasnt takeout takeaway devoured appetizer recipe shared share ns nfs specified unspecified varieties various quantity either any`)

// descriptorWords describe a preparation that does not change which food it is.
var descriptorWords = catalog.NewWordSet(`
	fresh plain regular cooked boiled steamed grilled baked roasted broiled poached toasted seared stewed braised
	microwaved heated reheated sliced chopped diced grated shredded crushed cubed melted peeled unpeeled ripe organic
	seasoned salted unsalted spicy hot cold iced crispy creamy tender sweet green natural boneless skinless seedless
	skin peel bone bones flesh crust coating shell drained enriched fortified bottled brewed commercial store
	restaurant fast homestyle traditional original ready cut pan oven air marinated smashed pitted flavored fat
	breading batter condiments toppings topping filling coated flavoured refined trimmed
	chinese indian thai mexican italian japanese korean mediterranean asian vitamin vitamins calcium caffeine decaffeinated`)

// stateWords change a food's nutrients so much that a USDA row may differ widely from the everyday food.
var stateWords = catalog.NewWordSet(`raw dry dried uncooked powder powdered dehydrated diet light low free reduced
	nonfat lowfat unsweetened sweetened candied concentrate condensed flour leaves`)

// detailWords narrow a food down, but name none on their own.
var detailWords = catalog.NewWordSet(`fried sauteed breaded battered canned frozen smoked mashed pickled lean ground
	whole white brown red yellow black dark soft hard skim skimmed deep stir high sodium grain wheat instant mature`)

// attributeWords turn the word before them into a description: "maple flavored", "sugar free".
var attributeWords = catalog.NewWordSet("flavored flavoured free coated fortified")

func invertWordLists[Value comparable](lists map[Value]string) map[string]Value {
	values := map[string]Value{}
	for value, words := range lists {
		for word := range strings.SplitSeq(words, " ") {
			values[word] = value
		}
	}
	return values
}

func newTermSet(words string) catalog.WordSet {
	return catalog.NewWordSet(strings.Join(catalog.ExtractTerms(words), " "))
}
