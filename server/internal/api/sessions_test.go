package api_test

import (
	"net/http"
	"testing"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/account"
	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/testdb"
)

func TestLogoutRevokesOnlyItsOwnSession(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	phone := server.SignUp()
	tablet := server.LogIn(phone.Account.Email)

	require.Equal(t, http.StatusNoContent, phone.Post("/auth/logout", nil).Status)

	phone.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
	assert.Equal(t, http.StatusOK, tablet.Get("/account").Status)
}

func TestTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()
	require.Equal(t, http.StatusOK, client.Get("/account").Status)

	server.Clock.Advance(account.SessionLifetime)

	client.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
}

func TestRefreshedSessionIsValidAfterItsFirstTokenExpires(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()
	server.Clock.Advance(account.SessionLifetime - time.Hour)

	client.Token = apitest.Decode[openapi.AuthResponse](client.Post("/auth/refresh", nil)).Token
	server.Clock.Advance(2 * time.Hour)
	require.NoError(t, server.Accounts.DeleteExpiredSessions(t.Context()))

	assert.Equal(t, http.StatusOK, client.Get("/account").Status)
}

func TestExpiredSessionsAreDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.SignUp()
	server.Clock.Advance(account.SessionLifetime)

	require.NoError(t, server.Accounts.DeleteExpiredSessions(t.Context()))

	assert.Zero(t, testdb.CountRows(t, server.Pool, "sessions"))
}

func TestTokenWithAnotherSignatureIsRefused(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	var claims jwt.RegisteredClaims
	_, _, err := jwt.NewParser().ParseUnverified(server.SignUp().Token, &claims)
	require.NoError(t, err)
	for _, row := range []struct {
		name   string
		method jwt.SigningMethod
		key    any
	}{
		{"another secret", jwt.SigningMethodHS256, []byte("another secret")},
		{"no algorithm", jwt.SigningMethodNone, jwt.UnsafeAllowNoneSignatureType},
	} {
		t.Run(row.name, func(t *testing.T) {
			token, err := jwt.NewWithClaims(row.method, claims).SignedString(row.key)
			require.NoError(t, err)

			server.NewClient(token).Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
		})
	}
}

func TestUserLostInARestoreIsNotReportedAsDeleted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	client := server.SignUp()

	_, err := server.Pool.Exec(t.Context(), "delete from users")
	require.NoError(t, err)

	client.Get("/sync").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
}

func TestAccountIgnoresTheIDOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	other, client := server.SignUp().Account, server.SignUp()

	actual := apitest.Decode[openapi.Account](client.Get("/account?id=" + other.ID.String()))

	assert.Equal(t, client.Account, actual)
}

func TestRefreshIgnoresTheIDOfAnotherAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	other, client := server.SignUp().Account, server.SignUp()

	actual := apitest.Decode[openapi.AuthResponse](client.Post("/auth/refresh", other))

	assert.Equal(t, client.Account, actual.Account)
}
