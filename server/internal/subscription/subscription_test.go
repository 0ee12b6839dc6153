package subscription_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/testdb"
)

func TestGrantAddsToRemainingTime(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUpSubscriber()
	expected := openapi.Entitlement{Pro: true, Plan: new(openapi.PlanYearly), ExpiresAt: new(testdb.StartTime.AddDate(1, 1, 0))}

	_, err := server.Subscriptions.Grant(t.Context(), client.Account.ID, openapi.PlanYearly)

	require.NoError(t, err)
	require.Equal(t, expected, client.FetchAccount().Entitlement)
}

func TestGrantAfterExpiryStartsNow(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUpSubscriber()
	server.Clock.Advance(100 * 24 * time.Hour)

	actual, err := server.Subscriptions.Grant(t.Context(), client.Account.ID, openapi.PlanMonthly)

	require.NoError(t, err)
	require.Equal(t, server.Clock.Now().AddDate(0, 1, 0), actual)
}

func TestRevokeExpiresOneAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client, other := server.SignUpSubscriber(), server.SignUpSubscriber()
	expected := openapi.Entitlement{Pro: false, Plan: new(openapi.PlanMonthly), ExpiresAt: new(testdb.StartTime)}

	require.NoError(t, server.Subscriptions.Revoke(t.Context(), client.Account.ID))

	require.Equal(t, expected, client.FetchAccount().Entitlement)
	require.True(t, other.FetchAccount().Entitlement.Pro)
}
