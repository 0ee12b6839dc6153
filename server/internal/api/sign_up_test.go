package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/testdb"
)

func buildSignUpRequest() apitest.Object {
	return apitest.Object{"email": "ann@example.com", "password": apitest.Password, "birthYear": 1990}
}

func TestSignUpStartsASessionForAFreeAccount(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)

	session := apitest.Decode[openapi.AuthResponse](server.NewClient("").Post("/auth/signup", buildSignUpRequest()))

	expected := openapi.Account{ID: session.Account.ID, Email: "ann@example.com", BirthYear: 1990}
	actual := apitest.Decode[openapi.Account](server.NewClient(session.Token).Get("/account"))
	assert.Equal(t, expected, actual)
}

func TestRefusedSignUpCreatesNothing(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	valid := buildSignUpRequest()
	for _, row := range []struct {
		name           string
		request        apitest.Object
		expectedStatus int
		expectedCode   apperror.Code
		expectedField  string
	}{
		{"age 16", valid.With("birthYear", 2011), 403, apperror.Underage, "birthYear"},
		{"age 17 despite confirmation", valid.With("birthYear", 2010).With("isAdultConfirmed", true), 403, apperror.Underage, "birthYear"},
		{"18 this year without confirmation", valid.With("birthYear", 2009), 422, apperror.AgeConfirmationRequired, "isAdultConfirmed"},
		{"missing birth year", valid.Without("birthYear"), 400, apperror.InvalidRequest, "birthYear"},
		{"two-digit birth year", valid.With("birthYear", 90), 400, apperror.InvalidRequest, "birthYear"},
		{"email without a domain", valid.With("email", "ann@"), 400, apperror.InvalidRequest, "email"},
		{"email without a top-level domain", valid.With("email", "ann@example"), 400, apperror.InvalidRequest, "email"},
		{"email with a display name", valid.With("email", "Ann <ann@example.com>"), 400, apperror.InvalidRequest, "email"},
		{"email with NUL", valid.With("email", "ann\x00@example.com"), 400, apperror.InvalidRequest, "email"},
		{"password of 7 characters", valid.With("password", "1234567"), 400, apperror.InvalidRequest, "password"},
		{"password of 7 emoji", valid.With("password", strings.Repeat("🍳", 7)), 400, apperror.InvalidRequest, "password"},
		{"password of 74 bytes", valid.With("password", strings.Repeat("é", 37)), 400, apperror.InvalidRequest, "password"},
	} {
		t.Run(row.name, func(t *testing.T) {
			actual := server.NewClient("").Post("/auth/signup", row.request).RequireError(row.expectedStatus, row.expectedCode)

			assert.Equal(t, []string{row.expectedField}, actual.Fields)
			assert.Zero(t, testdb.CountRows(t, server.Pool, "users"))
		})
	}
}

func TestSignUpAcceptsAConfirmed18YearOld(t *testing.T) {
	t.Parallel()
	request := buildSignUpRequest().With("birthYear", 2009).With("isAdultConfirmed", true)

	actual := apitest.NewServer(t).NewClient("").Post("/auth/signup", request)

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestSignUpRefusesATakenEmailInAnotherSpelling(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.SignUp().Account.Email

	response := server.NewClient("").Post("/auth/signup", buildSignUpRequest().With("email", " "+strings.ToUpper(email)+" "))

	response.RequireError(http.StatusConflict, apperror.EmailTaken)
	assert.Equal(t, 1, testdb.CountRows(t, server.Pool, "users"))
}

func TestSignUpIgnoresAFieldThatDiffersInCase(t *testing.T) {
	t.Parallel()
	body := `{"email": "ann@example.com", "password": "correct horse", "birthYear": 1990, "BIRTHYEAR": 5}`

	response := apitest.NewServer(t).NewClient("").Send(http.MethodPost, "/auth/signup", "application/json", strings.NewReader(body))

	assert.Equal(t, 1990, apitest.Decode[openapi.AuthResponse](response).Account.BirthYear)
}
