package ai

import (
	"encoding/json"
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/estimate"
)

func TestParseReplyKeepsNullGramsAbsent(t *testing.T) {
	actual, err := parseReply(`{"items":[{"name":"Tea","portionText":"1 cup","grams":null,"kcal":2,"proteinG":0,"carbsG":0,"fatG":0}]}`)

	require.NoError(t, err)
	require.Equal(t, []estimate.Item{{Name: "Tea", PortionText: "1 cup", Kcal: 2}}, actual)
}

// FuzzAcceptedReplyCanBeSaved checks that any reply is either refused or fits the item rules.
func FuzzAcceptedReplyCanBeSaved(f *testing.F) {
	f.Add(eggReply)
	f.Add(strings.Replace(eggReply, "Egg", `\u0000E\ud800`+strings.Repeat("é ", 80), 1))
	f.Add(strings.Replace(eggReply, "143", "1e999", 1))
	f.Add(`{"items":[null]}`)
	f.Fuzz(func(t *testing.T, content string) {
		items, err := parseReply(content)
		if err == nil {
			items, err = estimate.NormalizeItems(items)
		}
		if err != nil {
			return
		}
		_, err = json.Marshal(items)
		require.NoError(t, err)
		for _, item := range items {
			require.NotEmpty(t, strings.TrimSpace(item.Name))
			require.LessOrEqual(t, max(utf8.RuneCountInString(item.Name), utf8.RuneCountInString(item.PortionText)), 80)
			require.NotContains(t, item.Name+item.PortionText, "\x00")
			require.GreaterOrEqual(t, min(item.Kcal, item.ProteinG, item.CarbsG, item.FatG), 0.0)
			require.LessOrEqual(t, max(item.Kcal, item.ProteinG, item.CarbsG, item.FatG), 5000.0)
		}
	})
}
