package account_test

import (
	"net/http"
	"testing"

	"github.com/golang-jwt/jwt/v5"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/testdb"
)

func (f *fixture) issueAppleRequest(subject string, claims jwt.MapClaims) apitest.Object {
	return buildAppleRequest(f.apple.IssueCredential(f.t, subject, claims))
}

func TestKnownAppleSubjectSignsInWithoutBirthYear(t *testing.T) {
	f := newFixture(t)
	expected := f.signInWithApple(f.issueAppleRequest("ann", nil)).Account

	actual := f.signInWithApple(f.issueAppleRequest("ann", nil).Without("birthYear")).FetchAccount()

	require.Equal(t, expected, actual)
}

func TestAppleAccountsAreNotMergedByEmail(t *testing.T) {
	f := newFixture(t)
	claims := jwt.MapClaims{"email": f.SignUp().Account.Email, "email_verified": true}

	f.signInWithApple(f.issueAppleRequest("ann", claims))
	f.signInWithApple(f.issueAppleRequest("bob", claims))

	require.Equal(t, 3, testdb.CountRows(t, f.Pool, "users"))
}

func TestAppleAgeErrorCreatesNothing(t *testing.T) {
	for name, row := range map[string]struct {
		changeRequest  func(apitest.Object) apitest.Object
		expectedStatus int
		expectedCode   apperror.Code
	}{
		"no birth year": {func(r apitest.Object) apitest.Object { return r.Without("birthYear") }, 422, apperror.BirthYearRequired},
		"age 16":        {func(r apitest.Object) apitest.Object { return r.With("birthYear", 2011) }, 403, apperror.Underage},
		"turning 18":    {func(r apitest.Object) apitest.Object { return r.With("birthYear", 2009) }, 422, apperror.AgeConfirmationRequired},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			request := f.issueAppleRequest("ann", nil)

			f.anonymous.Post("/auth/apple", row.changeRequest(request)).RequireError(row.expectedStatus, row.expectedCode)

			require.Zero(t, testdb.CountRows(t, f.Pool, "users"))
		})
	}
}

func TestAppleCredentialIsUsableAfterAnAgeError(t *testing.T) {
	f := newFixture(t)
	request := f.issueAppleRequest("ann", nil)
	f.anonymous.Post("/auth/apple", request.Without("birthYear")).RequireError(422, apperror.BirthYearRequired)

	actual := f.signInWithApple(request).Account

	require.Equal(t, 1990, actual.BirthYear)
}

func TestInvalidAppleTokenCreatesNothing(t *testing.T) {
	for name, claims := range map[string]jwt.MapClaims{
		"wrong audience": {"aud": "test.other-app"},
		"expired":        {"exp": testdb.StartTime.Unix() - 1},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			response := f.anonymous.Post("/auth/apple", f.issueAppleRequest("ann", claims))

			response.RequireError(http.StatusUnauthorized, apperror.InvalidAppleToken)
			require.Zero(t, testdb.CountRows(t, f.Pool, "users"))
		})
	}
}

func TestReplayedAppleTokenIsRefusedEvenWithUnusedCode(t *testing.T) {
	f := newFixture(t)
	request := f.issueAppleRequest("ann", nil)
	f.signInWithApple(request)
	unusedCode := f.apple.IssueCredential(t, "ann", nil).AuthorizationCode

	response := f.anonymous.Post("/auth/apple", request.With("authorizationCode", unusedCode))

	response.RequireError(http.StatusUnauthorized, apperror.InvalidAppleToken)
	require.Equal(t, 1, testdb.CountRows(t, f.Pool, "sessions"))
}

func TestAppleSignInCanBeRetriedAfterOutage(t *testing.T) {
	f := newFixture(t)
	request := f.issueAppleRequest("ann", nil)
	f.apple.IsFailing.Store(true)

	f.anonymous.Post("/auth/apple", request).RequireError(http.StatusServiceUnavailable, apperror.ServiceUnavailable)

	f.apple.IsFailing.Store(false)
	require.Equal(t, http.StatusOK, f.anonymous.Post("/auth/apple", request).Status)
}

func TestAppleSignInIsUnavailableWithoutSettings(t *testing.T) {
	t.Parallel()
	request := apitest.Object{"identityToken": "token", "authorizationCode": "code", "nonce": "nonce"}

	response := apitest.NewServer(t).NewClient("").Post("/auth/apple", request)

	response.RequireError(http.StatusServiceUnavailable, apperror.ServiceUnavailable)
}
