package journal_test

import (
	"context"
	"sync"
	"testing"
	"time"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
)

// lockMeals holds a row lock that stalls any push of an existing meal, until unlock is called.
func lockMeals(t *testing.T, server *apitest.Server) (unlock func()) {
	t.Helper()
	tx, err := server.Pool.Begin(t.Context())
	require.NoError(t, err)
	_, err = tx.Exec(t.Context(), "select from meals for update")
	require.NoError(t, err)
	unlock = sync.OnceFunc(func() { assert.NoError(t, tx.Rollback(context.WithoutCancel(t.Context()))) })
	t.Cleanup(unlock)
	return unlock
}

// startPush returns when the push has finished, or when it makes lockWaiterCount statements
// wait for a lock. The channel closes when the push has finished.
func startPush(t *testing.T, server *apitest.Server, client *apitest.Client, meal object, lockWaiterCount int) <-chan struct{} {
	t.Helper()
	finished := make(chan struct{})
	go func() {
		defer close(finished)
		client.PushMeals(meal)
	}()
	require.Eventually(t, func() bool {
		select {
		case <-finished:
			return true
		default:
		}
		waiters, err := server.Pool.Exec(t.Context(),
			"select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'")
		return err == nil && int(waiters.RowsAffected()) == lockWaiterCount
	}, 20*time.Second, 10*time.Millisecond)
	return finished
}

func TestPullDuringABlockedPushSkipsNoRecord(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, meal := server.SignUp(), apitest.BuildMeal()
	client.PushMeals(meal)
	cursor := client.Pull("").Cursor
	blockedEdit, laterMeal := editMeal(meal, "blocked", time.Second), apitest.BuildMeal()

	unlock := lockMeals(t, server)
	blockedPush := startPush(t, server, client, blockedEdit, 1)
	laterPush := startPush(t, server, client, laterMeal, 2)
	during := client.Pull(cursor)
	unlock()
	<-blockedPush
	<-laterPush
	after := client.Pull(during.Cursor)

	assert.Equal(t, []object{blockedEdit, laterMeal}, append(during.Meals, after.Meals...))
}

func TestBlockedPushDoesNotBlockAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, other, meal := server.SignUp(), server.SignUp(), apitest.BuildMeal()
	client.PushMeals(meal)
	unlock := lockMeals(t, server)
	blockedPush := startPush(t, server, client, editMeal(meal, "blocked", time.Second), 1)

	results := other.PushMeals(apitest.BuildMeal())
	unlock()
	<-blockedPush

	assert.Equal(t, accepted, results[0].Status)
}
