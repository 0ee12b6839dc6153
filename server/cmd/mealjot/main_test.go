package main

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// signUp returns a free account on a server whose database the commands use.
func signUp(t *testing.T) *apitest.Client {
	t.Helper()
	server := apitest.NewServer(t, func(options *app.Options) { options.Now = time.Now })
	t.Setenv("DATABASE_URL", server.Pool.Config().ConnString())
	return server.SignUp()
}

func TestGrantProAcceptsEmailAsTyped(t *testing.T) {
	client := signUp(t)

	err := runCommand(t.Context(), []string{"grant-pro", strings.ToUpper(client.Account.Email), "monthly"})

	require.NoError(t, err)
	actual := client.FetchAccount().Entitlement
	require.True(t, actual.Pro)
	require.Equal(t, new(openapi.PlanMonthly), actual.Plan)
}

func TestRevokeProAcceptsAccountID(t *testing.T) {
	client := signUp(t)
	require.NoError(t, runCommand(t.Context(), []string{"grant-pro", client.Account.Email}))

	err := runCommand(t.Context(), []string{"revoke-pro", client.Account.ID.String()})

	require.NoError(t, err)
	require.False(t, client.FetchAccount().Entitlement.Pro)
}

func TestDeleteAccountEndsItsSessions(t *testing.T) {
	client := signUp(t)

	err := runCommand(t.Context(), []string{"delete-account", client.Account.Email})

	require.NoError(t, err)
	client.Get("/account").RequireError(http.StatusUnauthorized, apperror.AccountDeleted)
}

func TestInvalidArgumentsChangeNothing(t *testing.T) {
	client := signUp(t)
	for expected, arguments := range map[string][]string{
		"usage: mealjot": {"grant-pro"},
		`no account has the email address or ID "nobody@mealjot.test"`: {"grant-pro", "nobody@mealjot.test"},
		`plan is "weekly"`: {"grant-pro", client.Account.Email, "weekly"},
	} {
		t.Run(expected, func(t *testing.T) {
			require.ErrorContains(t, runCommand(t.Context(), arguments), expected)
			require.False(t, client.FetchAccount().Entitlement.Pro)
		})
	}
}
