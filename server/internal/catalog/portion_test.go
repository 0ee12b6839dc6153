package catalog_test

import (
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/catalog"
)

func TestPortionText(t *testing.T) {
	for expected, portion := range map[string]catalog.Portion{
		"1 slice": {Amount: 1, Unit: "slice"}, "½ cup": {Amount: 0.5, Unit: "cup"}, "1½ cups": {Amount: 1.5, Unit: "cup"},
		"2 large": {Amount: 2, Unit: "large"}, "2 glasses": {Amount: 2, Unit: "glass"}, "3 patties": {Amount: 3, Unit: "patty"},
		"2 small bowls": {Amount: 2, Unit: "small bowl"}, "12.5 g": {Amount: 12.5, Unit: "g"}, "8 fl oz": {Amount: 8, Unit: "fl oz"},
	} {
		t.Run(expected, func(t *testing.T) {
			require.Equal(t, expected, portion.String())
		})
	}
}
