package textestimator_test

import (
	"errors"
	"math/rand/v2"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/dev/textestimator"
	"mealjot/server/internal/estimate"
)

func requireValidItemsOrNoFood(t *testing.T, text string) {
	t.Helper()
	items, err := estimateText(t, text)
	if err != nil {
		require.True(t, errors.Is(err, textestimator.ErrNoFood) || strings.HasPrefix(err.Error(), "item count"), "text %q: %v", text, err)
		return
	}
	normalized, err := estimate.NormalizeItems(items)
	require.NoError(t, err, "text %q", text)
	require.Equal(t, normalized, items, "text %q", text)
}

func FuzzAnyTextGivesValidItemsOrNoFood(f *testing.F) {
	for _, text := range []string{
		"2 1/2 cups of rice (150 g each), no salt", "half a ham and cheese sandwich with fries on the side",
		"1/0 eggs", "0 sandwiches with ham", strings.Repeat("9", 300) + " eggs", "egg\x00\xff, and, with no",
		"a burrito with egg and potato weighing 190 g", strings.Repeat("pea, ", 101), "bread, french, 1,5 kg",
	} {
		f.Add(text)
	}
	f.Fuzz(requireValidItemsOrNoFood)
}

// Mutated bytes rarely form words, so this test shuffles the parser's own vocabulary instead.
func TestAnyWordOrderGivesValidItemsOrNoFood(t *testing.T) {
	words := strings.Fields(`0 1 2 ½ 1/2 150 a half dozen two x g oz cup slices bowl bar leaves large each kcal inch , . ( ) &
		and with no on in or from to of extra whole raw dried fried flavored diet 🍕 water frozen weighing sandwich wrap smoothie salad omelette
		latte coffee pizza burrito rice egg ham cheese milk bread oil chips biscuit oatmeal dressing kohlrabi zorblax broccli`)
	random := rand.New(rand.NewPCG(1, 2))
	for range 3000 {
		text := make([]string, 1+random.IntN(10))
		for index := range text {
			text[index] = words[random.IntN(len(words))]
		}
		requireValidItemsOrNoFood(t, strings.Join(text, " "))
	}
}
