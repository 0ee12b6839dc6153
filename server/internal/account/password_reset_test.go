package account_test

import (
	"net/http"
	"strconv"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

const newPassword = "a new password"

func (f *fixture) confirmReset(email, code, password string) apitest.Response {
	return f.anonymous.Post("/auth/password-reset/confirm", apitest.Object{"email": email, "code": code, "password": password})
}

func (f *fixture) requireCodeRefused(email, code string) {
	f.t.Helper()
	f.confirmReset(email, code, newPassword).RequireError(http.StatusBadRequest, apperror.InvalidResetCode)
}

func (f *fixture) sendWrongCodes(email, correctCode string, attemptCount int) {
	f.t.Helper()
	wrongCode := string('0'+(correctCode[0]-'0'+1)%10) + correctCode[1:]
	for range attemptCount {
		f.requireCodeRefused(email, wrongCode)
	}
}

func (f *fixture) logIn(email, password string) int {
	return f.anonymous.Post("/auth/login", apitest.Object{"email": email, "password": password}).Status
}

func TestResetReplacesPassword(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email

	f.confirmReset(email, f.obtainResetCode(email), newPassword)

	require.Equal(t, http.StatusOK, f.logIn(email, newPassword))
	require.Equal(t, http.StatusUnauthorized, f.logIn(email, apitest.Password))
}

func TestResetEndsEveryOtherSession(t *testing.T) {
	f := newFixture(t)
	previous := f.SignUp()
	email := previous.Account.Email

	session := apitest.Decode[openapi.AuthResponse](f.confirmReset(email, f.obtainResetCode(email), newPassword))

	previous.Get("/account").RequireError(http.StatusUnauthorized, apperror.Unauthorized)
	require.Equal(t, previous.Account, f.NewClient(session.Token).FetchAccount())
}

func TestResetAcceptsEmailAsTyped(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email
	typedEmail := " " + strings.ToUpper(email) + " "

	response := f.confirmReset(typedEmail, f.obtainResetCode(typedEmail), newPassword)

	require.Equal(t, http.StatusOK, response.Status)
	require.Equal(t, email, f.smtp.Messages()[0].To)
}

func TestResetForUnknownEmailSucceedsAndSendsNothing(t *testing.T) {
	f := newFixture(t)

	response := f.requestReset("nobody@mealjot.test")

	require.Equal(t, http.StatusNoContent, response.Status)
	require.NoError(t, f.RunJob(app.JobSendResetCodes))
	require.Empty(t, f.smtp.Messages())
}

func TestCodeOfAnotherAccountIsRefused(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email

	f.requireCodeRefused(email, f.obtainResetCode(f.SignUp().Account.Email))

	require.Equal(t, http.StatusOK, f.logIn(email, apitest.Password))
}

func TestCodeWorksOnce(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email
	code := f.obtainResetCode(email)
	require.Equal(t, http.StatusOK, f.confirmReset(email, code, newPassword).Status)

	f.requireCodeRefused(email, code)
}

func TestCodeExpiresAfterFifteenMinutes(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email
	code := f.obtainResetCode(email)

	f.Clock.Advance(15 * time.Minute)

	f.requireCodeRefused(email, code)
}

func TestNewCodeReplacesEarlierCode(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email
	earlierCode := f.obtainResetCode(email)

	f.obtainResetCode(email)

	f.requireCodeRefused(email, earlierCode)
}

func TestCodeAllowsFiveAttempts(t *testing.T) {
	for name, row := range map[string]struct{ wrongAttemptCount, expectedStatus int }{
		"fifth attempt": {4, http.StatusOK},
		"sixth attempt": {5, http.StatusBadRequest},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			email := f.SignUp().Account.Email
			code := f.obtainResetCode(email)
			f.sendWrongCodes(email, code, row.wrongAttemptCount)

			require.Equal(t, row.expectedStatus, f.confirmReset(email, code, newPassword).Status)
		})
	}
}

func TestRefusedPasswordLeavesCodeUsable(t *testing.T) {
	f := newFixture(t)
	email := f.SignUp().Account.Email
	code := f.obtainResetCode(email)

	f.confirmReset(email, code, strings.Repeat("é", 37)).RequireError(http.StatusBadRequest, apperror.InvalidRequest)

	require.Equal(t, http.StatusOK, f.confirmReset(email, code, newPassword).Status)
}

func TestFourthCodeInAnHourIsRefusedForUnknownEmailToo(t *testing.T) {
	f := newFixture(t)
	f.requestReset("nobody@mealjot.test")
	f.requestReset("nobody@mealjot.test")
	require.Equal(t, http.StatusNoContent, f.requestReset("nobody@mealjot.test").Status)

	response := f.requestReset("Nobody@mealjot.test")

	response.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	require.Equal(t, "3600", response.Header.Get("Retry-After"))
}

func TestCodeIsSentOnceAfterSMTPOutage(t *testing.T) {
	f := newFixture(t)
	f.requestReset(f.SignUp().Account.Email)
	f.smtp.IsFailing.Store(true)
	require.Error(t, f.RunJob(app.JobSendResetCodes))
	f.smtp.IsFailing.Store(false)

	f.Clock.Advance(time.Minute)
	require.NoError(t, f.RunJob(app.JobSendResetCodes))
	f.Clock.Advance(time.Minute)
	require.NoError(t, f.RunJob(app.JobSendResetCodes))

	require.Len(t, f.smtp.Messages(), 1)
}

func (f *fixture) requestResetsForDistinctEmails(emailCount int) {
	for index := range emailCount {
		require.Equal(f.t, http.StatusNoContent, f.requestReset(strconv.Itoa(index)+"@mealjot.test").Status)
	}
}

func TestResetRequestsOfOneAddressAreLimitedAcrossEmails(t *testing.T) {
	f := newFixture(t)
	f.requestResetsForDistinctEmails(100)

	f.requestReset("ann@mealjot.test").RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}
