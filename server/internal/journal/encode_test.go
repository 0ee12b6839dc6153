package journal

import (
	"encoding/json"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/openapi"
)

const seedMeal = `{
	"id": "0B6F0C1E-3F0A-4C55-9D0E-7A1F2B3C4D5E", "eatenAt": "2027-01-10T21:00:00.0004+09:00",
	"localDate": "2027-01-10", "utcOffsetMinutes": 540, "mealType": "dinner", "inputMode": "text",
	"sourceText": "Phở \"tái\" \ud83c\udf5c \ud800", "updatedAt": "2027-01-10T12:00:00Z", "totalKcal": 520,
	"items": [{"id": "0b6f0c1e3f0a4c559d0e7a1f2b3c4d5e", "name": "Phở", "portionText": "", "kcal": 5e2, "proteinG": 1e-7, "carbsG": -0, "fatG": 0.1}]
}`

// A phone pushes its pulled records back after a restore, so the stored form must be valid and stable.
func FuzzStoredMealParsesToItself(f *testing.F) {
	spec, err := openapi.GetSpec()
	require.NoError(f, err)
	meals := NewService(nil, spec, nil, nil, nil).recordTypes[0]
	now := time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)
	parse := func(document []byte) (parsed record, isValid bool) {
		var value any
		if json.Unmarshal(document, &value) != nil {
			return record{}, false
		}
		parsed, rejection := parseRecord(meals, value, now)
		return parsed, rejection == nil
	}
	_, isSeedValid := parse([]byte(seedMeal))
	require.True(f, isSeedValid)
	f.Add([]byte(seedMeal))

	f.Fuzz(func(t *testing.T, document []byte) {
		expected, isValid := parse(document)

		actual, isStoredValid := parse(expected.data)

		assert.Equal(t, isValid, isStoredValid)
		assert.Equal(t, string(expected.data), string(actual.data))
	})
}
