package catalog_test

import (
	"os"
	"regexp"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"
)

// measureAccuracy returns the share of the "query|pattern" lines whose first result matches.
func measureAccuracy(t *testing.T, path string) float64 {
	t.Helper()
	content, err := os.ReadFile(path)
	require.NoError(t, err)
	lines := strings.Split(strings.TrimSpace(string(content)), "\n")
	matchCount := 0
	for _, line := range lines {
		query, pattern, _ := strings.Cut(strings.TrimSpace(line), "|")
		actual := strings.Join(searchNames(t, query, 1), "")
		if regexp.MustCompile("(?i)" + pattern).MatchString(actual) {
			matchCount++
		} else {
			t.Logf("%q: expected /%s/, actual %q", query, pattern, actual)
		}
	}
	t.Logf("%d of %d queries have the right food first", matchCount, len(lines))
	return float64(matchCount) / float64(len(lines))
}

func TestAccuracyOnEverydayQueries(t *testing.T) {
	require.GreaterOrEqual(t, measureAccuracy(t, "testdata/model-labelled-queries.txt"), 0.9)
}
