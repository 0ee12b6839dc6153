package textestimator_test

import (
	"math"
	"os"
	"strconv"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// measureAccuracy returns the share of the "description|kcal" lines estimated within 25%.
func measureAccuracy(t *testing.T, path string) float64 {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	lines := strings.Split(strings.TrimSpace(string(content)), "\n")
	matchCount := 0
	for _, line := range lines {
		description, kcalText, _ := strings.Cut(line, "|")
		expectedKcal, err := strconv.ParseFloat(strings.TrimSpace(kcalText), 64)
		require.NoError(t, err)
		// A failed estimate has no items, so it counts as 0 kcal.
		items, _ := estimateText(t, description)
		actualKcal := 0.0
		for _, item := range items {
			actualKcal += item.Kcal
		}
		if math.Abs(actualKcal-expectedKcal) <= 0.25*expectedKcal {
			matchCount++
		} else {
			t.Logf("%q: expected %.0f kcal, actual %.0f kcal", description, expectedKcal, actualKcal)
		}
	}
	t.Logf("%d of %d meals are within 25%%", matchCount, len(lines))
	return float64(matchCount) / float64(len(lines))
}

func TestAccuracyOnEverydayMeals(t *testing.T) {
	require.GreaterOrEqual(t, measureAccuracy(t, "testdata/model-labelled-meals.txt"), 0.85)
}
