package journal_test

import (
	"encoding/json"
	"net/http"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/testdb"
)

type (
	object  = apitest.Object
	changes = apitest.Changes
)

const (
	accepted   = openapi.PushResultStatusAccepted
	superseded = openapi.PushResultStatusSuperseded
	rejected   = openapi.PushResultStatusRejected
)

func buildChangesOfEveryType() changes {
	singleton := object{"id": uuid.Nil.String(), "updatedAt": apitest.FormatTime(0)}
	identified := singleton.With("id", uuid.NewString())
	meal := apitest.BuildMeal().With("photoPath", uuid.NewString()+".jpg").With("favoriteId", identified["id"])
	return changes{
		"meals":     {meal},
		"favorites": {identified.With("name", "Usual breakfast").With("items", meal["items"]).With("createdAt", apitest.FormatTime(0))},
		"weights":   {identified.With("date", "2027-01-10").With("kg", 68.0388555)},
		"targets":   {singleton.With("kcal", 2100.0).With("source", "manual")},
		"profiles":  {singleton.With("heightCm", 180.34).With("pregnantOrBreastfeeding", true)},
		"preferences": {
			singleton.With("units", "metric").With("appearance", "dark").With("reminderEnabled", true).With("reminderTime", "20:00"),
		},
		"consents": {singleton.With("aiProcessingAllowed", false)},
	}
}

func collectChanges(page apitest.Page) changes {
	return changes{
		"meals": page.Meals, "favorites": page.Favorites, "weights": page.Weights, "targets": page.Targets,
		"profiles": page.Profiles, "preferences": page.Preferences, "consents": page.Consents,
	}
}

func editMeal(meal object, sourceText string, updatedAtOffset time.Duration) object {
	return meal.With("sourceText", sourceText).With("updatedAt", apitest.FormatTime(updatedAtOffset))
}

func TestEveryRecordTypeIsPulledAsPushed(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	expected := buildChangesOfEveryType()

	client.Push("phone", expected)

	assert.Equal(t, expected, collectChanges(client.Pull("")))
}

func TestConflictResolution(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, row := range []struct {
		name, deviceID  string
		updatedAtOffset time.Duration
		expectedStatus  openapi.PushResultStatus
		expectedText    string
	}{
		{"later edit wins", "a", time.Millisecond, accepted, "second"},
		{"earlier edit loses", "z", -time.Millisecond, superseded, "first"},
		{"greater device wins a tie", "z", 0, accepted, "second"},
		{"lesser device loses a tie", "a", 0, superseded, "first"},
	} {
		t.Run(row.name, func(t *testing.T) {
			client, meal := server.SignUp(), apitest.BuildMeal()
			client.Push("m", changes{"meals": {editMeal(meal, "first", 0)}})

			results := client.Push(row.deviceID, changes{"meals": {editMeal(meal, "second", row.updatedAtOffset)}})

			assert.Equal(t, row.expectedStatus, results[0].Status)
			assert.Equal(t, row.expectedText, client.Pull("").Meals[0]["sourceText"])
		})
	}
}

func TestSupersededResultCarriesTheWinner(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	expected := apitest.BuildMeal()
	client.PushMeals(expected)

	results := client.PushMeals(editMeal(expected, "stale", -time.Hour))

	var actual object
	require.NoError(t, json.Unmarshal(results[0].Winner, &actual))
	assert.Equal(t, expected, actual)
}

func TestRetriedPushIsAcceptedAndChangesNothing(t *testing.T) {
	t.Parallel()
	client, meal := apitest.NewServer(t).SignUp(), apitest.BuildMeal()
	client.PushMeals(meal)
	cursor := client.Pull("").Cursor

	results := client.PushMeals(meal)

	assert.Equal(t, accepted, results[0].Status)
	assert.Empty(t, client.Pull(cursor).Meals)
}

func TestLatestCopyOfAnIDInOnePushWins(t *testing.T) {
	t.Parallel()
	client, meal := apitest.NewServer(t).SignUp(), apitest.BuildMeal()
	expected := editMeal(meal, "latest", time.Second)

	results := client.PushMeals(expected, meal)

	assert.Equal(t, accepted, results[0].Status)
	assert.Equal(t, superseded, results[1].Status)
	assert.Equal(t, []object{expected}, client.Pull("").Meals)
}

func TestDeletionLeavesOnlyATombstone(t *testing.T) {
	t.Parallel()
	client, meal := apitest.NewServer(t).SignUp(), apitest.BuildMeal()
	deletedAt := apitest.FormatTime(time.Second)
	client.PushMeals(meal)

	client.PushMeals(meal.With("items", []any{}).With("updatedAt", deletedAt).With("deletedAt", deletedAt))

	expected := object{"id": meal["id"], "localDate": meal["localDate"], "updatedAt": deletedAt, "deletedAt": deletedAt}
	assert.Equal(t, []object{expected}, client.Pull("").Meals)
}

func TestFutureUpdatedAtIsRejectedWithTheServerTime(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	withinLimit := editMeal(apitest.BuildMeal(), "", 5*time.Minute)

	results := client.PushMeals(editMeal(apitest.BuildMeal(), "", 5*time.Minute+time.Millisecond), withinLimit)

	assert.Equal(t, apperror.ClockSkew, results[0].Error.Code)
	assert.Equal(t, testdb.StartTime, *results[0].Error.ServerTime)
	assert.Equal(t, []object{withinLimit}, client.Pull("").Meals)
}

func TestPushOfMoreThan500RecordsStoresNothing(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	body := object{"deviceId": "phone", "meals": apitest.BuildMeals(500), "weights": buildChangesOfEveryType()["weights"]}

	client.Post("/sync", body).RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)

	assert.Empty(t, client.Pull("").Meals)
}

func TestPushCannotChangeTheEntitlement(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	profile := buildChangesOfEveryType()["profiles"][0].With("freeEstimateUsed", true).With("pro", true)

	client.Push("phone", changes{"profiles": {profile}})

	assert.Equal(t, client.Account, apitest.Decode[openapi.Account](client.Get("/account")))
}
