package estimate_test

import (
	"math"
	"slices"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/estimate"
)

func TestNormalizeItemsCleansText(t *testing.T) {
	for name, row := range map[string]struct{ text, expected string }{
		"surrounding spaces": {"  Egg ", "Egg"},
		"line break":         {"Fried\r\negg", "Fried egg"},
		"NUL":                {"Egg\x00", "Egg"},
		"80 emoji":           {strings.Repeat("🍳", 80), strings.Repeat("🍳", 80)},
		"81 CJK characters":  {strings.Repeat("卵", 81), strings.Repeat("卵", 79) + "…"},
	} {
		t.Run(name, func(t *testing.T) {
			actual, err := estimate.NormalizeItems([]estimate.Item{{Name: row.text, PortionText: row.text}})

			require.NoError(t, err)
			require.Equal(t, []estimate.Item{{Name: row.expected, PortionText: row.expected}}, actual)
		})
	}
}

func TestNormalizeItemsAcceptsBoundaryValues(t *testing.T) {
	expected := []estimate.Item{{Name: "Water"}, {Name: "Cake", Grams: new(5000.0), Kcal: 5000}}

	actual, err := estimate.NormalizeItems(expected)

	require.NoError(t, err)
	require.Equal(t, expected, actual)
}

func TestNormalizeItemsRejectsInvalidItems(t *testing.T) {
	for expected, items := range map[string][]estimate.Item{
		"item count is 0":         {},
		"item count is 101":       slices.Repeat([]estimate.Item{{Name: "Pea"}}, 101),
		"items[1]: name is blank": {{Name: "Egg"}, {Name: " \x00"}},
		"kcal is 5001":            {{Name: "Egg", Kcal: 5001}},
		"grams is -1":             {{Name: "Egg", Grams: new(-1.0)}},
		"proteinG is -0.5":        {{Name: "Egg", ProteinG: -0.5}},
		"carbsG is NaN":           {{Name: "Egg", CarbsG: math.NaN()}},
		"fatG is +Inf":            {{Name: "Egg", FatG: math.Inf(1)}},
	} {
		t.Run(expected, func(t *testing.T) {
			_, err := estimate.NormalizeItems(items)

			require.ErrorContains(t, err, expected)
		})
	}
}
