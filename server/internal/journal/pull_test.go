package journal_test

import (
	"net/http"
	"slices"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/journal"
)

func TestPullReturnsOnlyChangesAfterTheCursor(t *testing.T) {
	t.Parallel()
	client, meal := apitest.NewServer(t).SignUp(), apitest.BuildMeal()
	client.PushMeals(meal, apitest.BuildMeal())
	cursor := client.Pull("").Cursor
	expected := editMeal(meal, "edited", time.Second)

	client.PushMeals(expected)

	assert.Equal(t, []object{expected}, client.Pull(cursor).Meals)
}

func TestPullPagesAcrossRecordTypes(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	weights, lastMeal := buildChangesOfEveryType()["weights"], apitest.BuildMeal()
	client.PushMeals(apitest.BuildMeals(500)...)
	client.Push("phone", changes{"meals": apitest.BuildMeals(499), "weights": weights})
	client.PushMeals(lastMeal)

	first := client.Pull("")
	second := client.Pull(first.Cursor)

	assert.Len(t, first.Meals, 999)
	assert.Equal(t, weights, first.Weights)
	assert.True(t, first.HasMore)
	assert.Equal(t, 1, first.RemainingCount)
	assert.Equal(t, []object{lastMeal}, second.Meals)
	assert.False(t, second.HasMore)
}

func buildLargeMeals(mealCount int) []object {
	text := strings.Repeat("🍳", 80)
	items := slices.Repeat([]object{apitest.BuildItem().With("name", text).With("portionText", text)}, 100)
	meals := apitest.BuildMeals(mealCount)
	for _, meal := range meals {
		meal["items"] = items
	}
	return meals
}

func TestPageOfLargeMealsEndsEarlyAndLosesNone(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	client.PushMeals(buildLargeMeals(30)...)
	client.PushMeals(buildLargeMeals(30)...)

	first := client.Pull("")
	second := client.Pull(first.Cursor)

	assert.True(t, first.HasMore)
	assert.Equal(t, 60, len(first.Meals)+len(second.Meals))
}

func TestPullMatchesItsOpenAPISchema(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()
	client.Push("phone", buildChangesOfEveryType())

	actual := apitest.Decode[any](client.Get("/sync"))

	assert.NoError(t, server.Spec.Components.Schemas["PullResponse"].Value.VisitJSON(actual))
}

func TestPullIsCompressedOnRequest(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	client.PushMeals(apitest.BuildMeals(20)...)
	client.Header.Set("Accept-Encoding", "gzip")

	actual := client.Get("/sync")

	assert.Equal(t, "gzip", actual.Header.Get("Content-Encoding"))
}

func TestCursorFromBeforeAnEpochRotationRequiresAResync(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()
	cursor := client.Pull("").Cursor

	require.NoError(t, journal.RotateEpoch(t.Context(), server.Pool))

	client.Get("/sync?since="+cursor).RequireError(http.StatusConflict, apperror.ResyncRequired)
}

func TestCursorAheadOfTheCounterRequiresAResync(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()
	client.PushMeals(apitest.BuildMeal())
	cursor := client.Pull("").Cursor

	_, err := server.Pool.Exec(t.Context(), "delete from meals; update users set sync_version = 0")
	require.NoError(t, err)

	client.Get("/sync?since="+cursor).RequireError(http.StatusConflict, apperror.ResyncRequired)
}
