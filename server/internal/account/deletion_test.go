package account_test

import (
	"net/http"
	"slices"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"mealjot/server/dev/sample"
	"mealjot/server/internal/account"
	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/photo"
	"mealjot/server/internal/testdb"
)

// Every other table is taken to hold user data, so a new table fails the tests below until
// createFullAccounts fills it and the deletion empties it.
var (
	permanentTables = []string{"goose_db_version", "sync_epoch"}
	// These hold hashes that expire.
	expiringTables = []string{"deleted_accounts", "rate_limits", "used_apple_nonces"}
	// These are empty once the deletion job has finished.
	pendingWorkTables = []string{"pending_apple_revocations", "pending_photo_purges"}
)

// listTables returns the tables of the schema that have rows, or that have none.
func (f *fixture) listTables(hasRows bool) []string {
	f.t.Helper()
	rows, _ := f.Pool.Query(f.t.Context(), "select tablename from pg_tables where schemaname = current_schema()")
	tables, err := pgx.CollectRows(rows, pgx.RowTo[string])
	require.NoError(f.t, err)
	return slices.DeleteFunc(tables, func(table string) bool { return (testdb.CountRows(f.t, f.Pool, table) > 0) != hasRows })
}

// createFullAccounts returns a password account and an Apple account that together have a row in
// every table of user data.
func (f *fixture) createFullAccounts() (passwordClient, appleClient *apitest.Client) {
	f.t.Helper()
	client := f.SignUp()
	require.NoError(f.t, sample.Load(f.t.Context(), f.App, client.Account.ID, f.Clock.Now()))
	client.Post("/estimate", apitest.Object{"photoPath": client.CreatePhoto(), "mealType": "lunch", "requestId": uuid.NewString()})
	f.requestReset(client.Account.Email)
	appleClient = f.signInWithApple(f.issueAppleRequest("ann", nil))
	require.ElementsMatch(f.t, slices.Concat(pendingWorkTables, []string{"deleted_accounts"}), f.listTables(false))
	return client, appleClient
}

func (f *fixture) deleteAccount(client *apitest.Client) {
	f.t.Helper()
	require.Equal(f.t, http.StatusNoContent, client.Send(http.MethodDelete, "/account", "", nil).Status)
}

func (f *fixture) runJobAfter(delay time.Duration, name string) {
	f.t.Helper()
	f.Clock.Advance(delay)
	require.NoError(f.t, f.RunJob(name))
}

func TestDeletionEmptiesEveryTableOfUserData(t *testing.T) {
	f := newFixture(t)
	passwordClient, appleClient := f.createFullAccounts()

	f.deleteAccount(passwordClient)
	f.deleteAccount(appleClient)

	require.ElementsMatch(t, slices.Concat(permanentTables, expiringTables, pendingWorkTables), f.listTables(true))
}

func TestNoRowOfADeletedAccountRemainsAfterTokenExpiry(t *testing.T) {
	f := newFixture(t)
	passwordClient, appleClient := f.createFullAccounts()
	f.deleteAccount(passwordClient)
	f.deleteAccount(appleClient)

	f.runJobAfter(photo.PurgeRepeatPeriod, app.JobCompleteAccountDeletions)
	f.runJobAfter(account.SessionLifetime, app.JobDeleteExpiredRows)

	require.ElementsMatch(t, permanentTables, f.listTables(true))
}

func TestDeletionLeavesAnotherAccountIntact(t *testing.T) {
	f := newFixture(t)
	other, _ := f.createFullAccounts()
	path, expected := other.CreatePhoto(), other.Pull("")

	f.deleteAccount(f.SignUp())
	f.runJobAfter(0, app.JobCompleteAccountDeletions)

	require.Equal(t, expected, other.Pull(""))
	require.Equal(t, http.StatusOK, other.Get("/photos/"+path).Status)
	require.Empty(t, f.apple.RevokedTokens())
}

func TestExpiryJobKeepsUnexpiredRows(t *testing.T) {
	f := newFixture(t)
	f.createFullAccounts()
	expected := f.listTables(true)

	f.runJobAfter(0, app.JobDeleteExpiredRows)

	require.ElementsMatch(t, expected, f.listTables(true))
}

func TestExpiryJobDeletesExpiredRows(t *testing.T) {
	f := newFixture(t)
	f.createFullAccounts()
	expected := append(f.listTables(false), "free_estimates", "password_resets", "rate_limits", "used_apple_nonces")

	f.runJobAfter(30*24*time.Hour, app.JobDeleteExpiredRows)

	require.ElementsMatch(t, expected, f.listTables(false))
}

func TestOtherSessionGetsAccountDeleted(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	otherPhone := f.LogIn(client.Account.Email)

	f.deleteAccount(client)

	otherPhone.Get("/sync").RequireError(http.StatusUnauthorized, apperror.AccountDeleted)
}

func TestPhotosAreDeletedAfterStoreOutage(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	path := client.CreatePhoto()
	f.s3.IsFailing.Store(true)
	f.deleteAccount(client)
	f.Clock.Advance(time.Hour)
	require.Error(t, f.RunJob(app.JobCompleteAccountDeletions))
	f.s3.IsFailing.Store(false)

	f.runJobAfter(time.Minute, app.JobCompleteAccountDeletions)

	require.ErrorIs(t, f.s3.Stat(t.Context(), client.Account.ID, path), photo.ErrNotStored)
}

func TestUploadThatFinishesAfterDeletionIsDeleted(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	f.deleteAccount(client)
	f.runJobAfter(0, app.JobCompleteAccountDeletions)
	require.NoError(t, f.s3.Put(t.Context(), client.Account.ID, "late.jpg", []byte("jpeg")))

	f.runJobAfter(time.Minute, app.JobCompleteAccountDeletions)

	require.ErrorIs(t, f.s3.Stat(t.Context(), client.Account.ID, "late.jpg"), photo.ErrNotStored)
}

func TestAppleTokenIsRevokedOnceAfterAppleOutage(t *testing.T) {
	f := newFixture(t)
	credential := f.apple.IssueCredential(t, "ann", nil)
	client := f.signInWithApple(buildAppleRequest(credential))
	f.apple.IsFailing.Store(true)
	f.deleteAccount(client)
	require.Error(t, f.RunJob(app.JobCompleteAccountDeletions))
	f.apple.IsFailing.Store(false)

	f.runJobAfter(time.Minute, app.JobCompleteAccountDeletions)
	f.runJobAfter(time.Minute, app.JobCompleteAccountDeletions)

	require.Equal(t, []string{credential.RefreshToken}, f.apple.RevokedTokens())
}
