package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/openapi"
)

func TestFreeAccountFindsAFoodWithItsPortions(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	expected := openapi.Food{
		ID:             "bagel",
		Name:           "Bagel",
		Per100G:        openapi.Nutrients{Kcal: 264, ProteinG: 10.56, CarbsG: 52.38, FatG: 1.32},
		DefaultPortion: openapi.FoodPortion{Text: "1 bagel", Grams: 100},
		Portions:       []openapi.FoodPortion{{Text: "1 bagel", Grams: 100}, {Text: "100 g", Grams: 100}},
	}

	actual := apitest.Decode[openapi.FoodSearchResponse](client.Get("/foods?query=bagels"))

	assert.Equal(t, expected, actual.Foods[0])
}

func TestFoodSearchReturnsAShortList(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()

	actual := apitest.Decode[openapi.FoodSearchResponse](client.Get("/foods?query=beef"))

	assert.Len(t, actual.Foods, 15)
}

func TestBlankFoodQueryReturnsAnEmptyArray(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()

	actual := apitest.Decode[openapi.FoodSearchResponse](client.Get("/foods?query="))

	assert.Equal(t, []openapi.Food{}, actual.Foods)
}

func TestOverlongFoodQueryIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()

	client.Get("/foods?query="+strings.Repeat("a", 201)).RequireError(http.StatusBadRequest, "invalid_request")
}

func TestFoodSearchNeedsASession(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	assert.Equal(t, http.StatusUnauthorized, client.Get("/foods?query=egg").Status)
}
