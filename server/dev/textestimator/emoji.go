package textestimator

import (
	"strings"
	"unicode/utf8"

	"mealjot/server/internal/catalog"
)

// foodEmoji lists each emoji with the name of its food.
var foodEmoji = strings.Fields(`🍎apple 🍏apple 🍌banana 🍊orange 🍐pear 🍑peach 🍇grapes 🍓strawberries
	🫐blueberries 🍒cherries 🍉watermelon 🍍pineapple 🥭mango 🥝kiwi 🥑avocado 🍅tomato 🥦broccoli 🥕carrot 🌽corn
	🥔potato 🥜peanuts 🍞bread 🥐croissant 🥯bagel 🥞pancakes 🧇waffle 🧀cheese 🥚egg 🍳egg 🥓bacon 🥩steak 🍗chicken
	🍤shrimp 🍔burger 🍟fries 🍕pizza 🌭hotdog 🥪sandwich 🌮taco 🌯burrito 🥗salad 🍝spaghetti 🍜ramen 🍛curry 🍣sushi
	🥟dumplings 🍚rice 🍿popcorn 🍩doughnut 🍪cookie 🍰cake 🍫chocolate 🥛milk ☕coffee 🍵tea 🍺beer 🍷wine`)

// replaceEmoji turns food emoji, which have no search terms, into words. An emoji beside its own
// food, as in "pizza 🍕", is left alone so that the food counts once.
func replaceEmoji(text string) string {
	terms := newTermSet(text)
	for _, entry := range foodEmoji {
		_, emojiBytes := utf8.DecodeRuneInString(entry)
		if emoji, name := entry[:emojiBytes], entry[emojiBytes:]; strings.Contains(text, emoji) && !terms[catalog.ExtractTerms(name)[0]] {
			text = strings.ReplaceAll(text, emoji, " "+name+", ")
		}
	}
	return text
}
