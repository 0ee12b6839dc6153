package journal_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
)

func TestAccountCannotPullAnothersRecords(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	owner, other := server.SignUp(), server.SignUp()
	ownerCursor := owner.Pull("").Cursor
	expected := other.Pull("")
	owner.Push("phone", buildChangesOfEveryType())

	assert.Equal(t, expected, other.Pull(""))
	assert.Equal(t, expected, other.Pull(ownerCursor))
}

func setUpdatedAt(original changes, offset time.Duration) changes {
	edited := changes{}
	for name, records := range original {
		edited[name] = []object{records[0].With("updatedAt", apitest.FormatTime(offset))}
	}
	return edited
}

func TestAccountsKeepSeparateRecordsUnderTheSameIDs(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	for _, row := range []struct {
		name            string
		updatedAtOffset time.Duration
	}{
		{"a later record does not overwrite", time.Minute},
		{"an earlier record is not superseded", -time.Minute},
	} {
		t.Run(row.name, func(t *testing.T) {
			owner, other := server.SignUp(), server.SignUp()
			ownerChanges := buildChangesOfEveryType()
			otherChanges := setUpdatedAt(ownerChanges, row.updatedAtOffset)
			owner.Push("phone", ownerChanges)

			other.Push("phone", otherChanges)

			assert.Equal(t, ownerChanges, collectChanges(owner.Pull("")))
			assert.Equal(t, otherChanges, collectChanges(other.Pull("")))
		})
	}
}

func TestWinnerNeverComesFromAnotherAccount(t *testing.T) {
	t.Parallel()
	server, meal := apitest.NewServer(t), apitest.BuildMeal()
	other := server.SignUp()
	server.SignUp().PushMeals(editMeal(meal, "private", time.Minute))
	other.PushMeals(editMeal(meal, "own", 0))
	server.SignUp().PushMeals(editMeal(meal, "private", time.Minute))

	results := other.PushMeals(editMeal(meal, "stale", -time.Minute))

	assert.Contains(t, string(results[0].Winner), `"sourceText":"own"`)
}

func TestRevokedSessionCanNeitherReadNorWrite(t *testing.T) {
	t.Parallel()
	server, meal := apitest.NewServer(t), apitest.BuildMeal()
	owner := server.SignUp()
	owner.PushMeals(meal)
	expected := owner.Pull("")
	revoked := server.LogIn(owner.Account.Email)
	revoked.Post("/auth/logout", nil)
	pushMeals := func(meals ...object) apitest.Response {
		return revoked.Post("/sync", object{"deviceId": "phone", "meals": meals})
	}
	for name, response := range map[string]apitest.Response{
		"pull":            revoked.Get("/sync"),
		"empty push":      pushMeals(),
		"new record":      pushMeals(apitest.BuildMeal()),
		"later edit":      pushMeals(editMeal(meal, "later", time.Second)),
		"superseded edit": pushMeals(editMeal(meal, "stale", -time.Second)),
		"invalid record":  pushMeals(meal.Without("items")),
	} {
		t.Run(name, func(*testing.T) { response.RequireError(http.StatusUnauthorized, apperror.Unauthorized) })
	}
	assert.Equal(t, expected, owner.Pull(""))
}
