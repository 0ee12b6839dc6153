package journal_test

import (
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
)

func buildMealWithItem(item object) object {
	return apitest.BuildMeal().With("items", []any{map[string]any(item)})
}

func TestInvalidRecordIsRejectedByFieldAndBlocksNoOther(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	meal, item, valid := apitest.BuildMeal(), apitest.BuildItem(), buildChangesOfEveryType()
	for _, row := range []struct {
		name, recordType string
		record           object
		expectedField    string
	}{
		{"no items", "meals", meal.With("items", []any{}), "items"},
		{"101 items", "meals", meal.With("items", slices.Repeat([]object{item}, 101)), "items"},
		{"missing kcal", "meals", buildMealWithItem(item.Without("kcal")), "items.0.kcal"},
		{"negative kcal", "meals", buildMealWithItem(item.With("kcal", -1)), "items.0.kcal"},
		{"5,001 g of fat", "meals", buildMealWithItem(item.With("fatG", 5001)), "items.0.fatG"},
		{"null grams", "meals", buildMealWithItem(item.With("grams", nil)), "items.0.grams"},
		{"blank name", "meals", buildMealWithItem(item.With("name", " ")), "items.0.name"},
		{"name of 81 emoji", "meals", buildMealWithItem(item.With("name", strings.Repeat("🍳", 81))), "items.0.name"},
		{"NUL in a name", "meals", buildMealWithItem(item.With("name", "egg\x00")), "items.0.name"},
		{"NUL in the text", "meals", meal.With("sourceText", "\x00"), "sourceText"},
		{"text of 1,001 characters", "meals", meal.With("sourceText", strings.Repeat("a", 1001)), "sourceText"},
		{"malformed ID", "meals", meal.With("id", "1"), "id"},
		{"February 30", "meals", meal.With("localDate", "2027-02-30"), "localDate"},
		{"time without a zone", "meals", meal.With("updatedAt", "2027-01-10T12:00:00"), "updatedAt"},
		{"time after the year 9999", "meals", meal.With("eatenAt", "9999-12-31T23:00:00-05:00"), "eatenAt"},
		{"unknown meal type", "meals", meal.With("mealType", "brunch"), "mealType"},
		{"photo in another directory", "meals", meal.With("photoPath", "../photo.jpg"), "photoPath"},
		{"malformed deletion time", "meals", meal.With("deletedAt", true), "deletedAt"},
		{"favorite without a name", "favorites", valid["favorites"][0].With("name", ""), "name"},
		{"24.9 kg", "weights", valid["weights"][0].With("kg", 24.9), "kg"},
		{"fractional target", "targets", valid["targets"][0].With("kcal", 2000.5), "kcal"},
		{"second profile", "profiles", valid["profiles"][0].With("id", uuid.NewString()), "id"},
		{"reminder at 24:00", "preferences", valid["preferences"][0].With("reminderTime", "24:00"), "reminderTime"},
	} {
		t.Run(row.name, func(t *testing.T) {
			client := server.SignUp()

			results := client.Push("phone", changes{row.recordType: {row.record, valid[row.recordType][0]}})

			require.Equal(t, rejected, results[0].Status)
			assert.Equal(t, []string{row.expectedField}, results[0].Error.Fields)
			assert.Equal(t, valid[row.recordType], collectChanges(client.Pull(""))[row.recordType])
		})
	}
}

func TestStoredFormOfAMeal(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	meal, item := apitest.BuildMeal(), apitest.BuildItem()
	longName := buildMealWithItem(item.With("name", strings.Repeat("🍳", 80)))
	markup := meal.With("sourceText", "Phở \"); --\n<b>\\u0000</b> \u2028")
	for _, row := range []struct {
		name             string
		pushed, expected object
	}{
		{"name of 80 emoji is kept", longName, longName},
		{"quotes and markup are kept", markup, markup},
		{"unknown field is dropped", meal.With("totalKcal", 1), meal},
		{"unknown item field is dropped", meal.With("items", []any{item.With("KCAL", -1)}), meal.With("items", []any{map[string]any(item)})},
		{"ID becomes lowercase", meal.With("id", strings.ToUpper(meal["id"].(string))), meal},
		{"time becomes UTC milliseconds", meal.With("eatenAt", "2027-01-10T21:00:00.0004+09:00"), meal},
	} {
		t.Run(row.name, func(t *testing.T) {
			client := server.SignUp()

			client.PushMeals(row.pushed)

			assert.Equal(t, []object{row.expected}, client.Pull("").Meals)
		})
	}
}
