package sample_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/dev/sample"
	"mealjot/server/internal/apitest"
	"mealjot/server/internal/testdb"
)

func TestLoadingTwiceStoresEachMealOnce(t *testing.T) {
	server := apitest.NewServer(t)
	userID := server.SignUp().Account.ID
	expected := len(sample.BuildJournal(testdb.StartTime).Meals)

	require.NoError(t, sample.Load(t.Context(), server.App, userID, testdb.StartTime))
	require.NoError(t, sample.Load(t.Context(), server.App, userID, testdb.StartTime))

	assert.Equal(t, expected, testdb.CountRows(t, server.Pool, "meals"))
}
