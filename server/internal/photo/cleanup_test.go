package photo_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/photo"
)

func (f fixture) runCleanupAfter(t *testing.T, delay time.Duration) {
	t.Helper()
	f.Clock.Advance(delay)
	require.NoError(t, f.RunJob(app.JobDeleteUnreferencedPhotos))
}

func (f fixture) isStored(t *testing.T, path string) bool {
	t.Helper()
	return f.s3.Stat(t.Context(), f.client.Account.ID, path) == nil
}

func pushMeal(t *testing.T, client *apitest.Client, meal apitest.Object) apitest.Object {
	t.Helper()
	require.Equal(t, openapi.PushResultStatus("accepted"), client.PushMeals(meal)[0].Status)
	return meal
}

func buildTombstone(meal apitest.Object) apitest.Object {
	deletedAt := apitest.FormatTime(time.Second)
	return apitest.Object{"id": meal["id"], "localDate": meal["localDate"], "updatedAt": deletedAt, "deletedAt": deletedAt}
}

func TestUnreferencedPhotoIsKeptDuringGracePeriod(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()

	f.runCleanupAfter(t, photo.GracePeriod-time.Second)

	require.True(t, f.isStored(t, path))
}

func TestUnreferencedPhotoIsDeletedAfterGracePeriod(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()

	f.runCleanupAfter(t, photo.GracePeriod)

	require.False(t, f.isStored(t, path))
}

func TestGracePeriodStartsWhenLastMealIsDeleted(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()
	meal := pushMeal(t, f.client, apitest.BuildMeal().With("photoPath", path))
	f.runCleanupAfter(t, photo.GracePeriod)
	pushMeal(t, f.client, buildTombstone(meal))

	f.runCleanupAfter(t, time.Hour)
	require.True(t, f.isStored(t, path))

	f.runCleanupAfter(t, photo.GracePeriod)
	require.False(t, f.isStored(t, path))
}

func TestSharedPhotoIsKeptAfterOneMealIsDeleted(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()
	pushMeal(t, f.client, apitest.BuildMeal().With("photoPath", path))
	meal := pushMeal(t, f.client, apitest.BuildMeal().With("photoPath", path))
	f.runCleanupAfter(t, 0)

	pushMeal(t, f.client, buildTombstone(meal))
	f.runCleanupAfter(t, 0)
	f.runCleanupAfter(t, photo.GracePeriod)

	require.True(t, f.isStored(t, path))
}

func TestMealOfAnotherAccountDoesNotKeepPhoto(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()
	pushMeal(t, f.SignUp(), apitest.BuildMeal().With("photoPath", path))

	f.runCleanupAfter(t, photo.GracePeriod)

	require.False(t, f.isStored(t, path))
}

func TestHeadRestartsGracePeriod(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()
	f.Clock.Advance(photo.GracePeriod)

	sendHead(f.client, path)
	f.runCleanupAfter(t, time.Hour)

	require.True(t, f.isStored(t, path))
}

func TestCleanupCompletesAfterStoreOutage(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()
	f.Clock.Advance(photo.GracePeriod)
	f.s3.IsFailing.Store(true)
	require.Error(t, f.RunJob(app.JobDeleteUnreferencedPhotos))
	f.s3.IsFailing.Store(false)

	f.runCleanupAfter(t, 0)

	require.False(t, f.isStored(t, path))
}

func TestPhotoWhoseRowARestoreLostIsStillCleanedUp(t *testing.T) {
	f := newFixture(t)
	require.NoError(t, f.s3.Put(t.Context(), f.client.Account.ID, testPath, []byte("jpeg")))
	meal := pushMeal(t, f.client, apitest.BuildMeal().With("photoPath", testPath))
	f.runCleanupAfter(t, 0)

	pushMeal(t, f.client, buildTombstone(meal))
	f.runCleanupAfter(t, 0)
	f.runCleanupAfter(t, photo.GracePeriod)

	require.False(t, f.isStored(t, testPath))
}
