package journal_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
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
