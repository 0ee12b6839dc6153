package api_test

import (
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

func sendLogin(client *apitest.Client, email, password string) apitest.Response {
	return client.Post("/auth/login", openapi.LogInRequest{Email: email, Password: password})
}

func failLogins(client *apitest.Client, email string, attemptCount int) {
	for range attemptCount {
		sendLogin(client, email, "incorrect").RequireError(http.StatusUnauthorized, apperror.InvalidCredentials)
	}
}

func newForwardedClient(server *apitest.Server, forwardedFor string) *apitest.Client {
	client := server.NewClient("")
	client.Header.Set("X-Forwarded-For", forwardedFor)
	return client
}

func trustLoopbackProxy(options *app.Options) {
	options.TrustedProxies = []string{"127.0.0.0/8"}
}

func TestLoginIgnoresCaseAndSpacesInTheEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.SignUp().Account

	actual := server.LogIn(" " + strings.ToUpper(expected.Email) + " ").Account

	assert.Equal(t, expected, actual)
}

func TestLoginDoesNotRevealWhetherAnAccountExists(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := sendLogin(server.NewClient(""), server.SignUp().Account.Email, "incorrect")

	actual := sendLogin(server.NewClient(""), "nobody@example.com", "incorrect")

	actual.RequireError(http.StatusUnauthorized, apperror.InvalidCredentials)
	assert.Equal(t, expected.Body, actual.Body)
}

func TestLoginRefusesAPasswordThatMatchesOnlyInItsFirst72Bytes(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	password := strings.Repeat("p", 72)
	apitest.Decode[openapi.AuthResponse](client.Post("/auth/signup", buildSignUpRequest().With("password", password)))

	sendLogin(client, "ann@example.com", password+"x").RequireError(http.StatusUnauthorized, apperror.InvalidCredentials)
}

func TestTenFailedLoginsBlockTheCorrectPasswordOnEveryInstance(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.SignUp().Account.Email
	failLogins(server.NewClient(""), email, 10)
	server.Clock.Advance(5 * time.Minute)

	actual := sendLogin(server.StartSecondInstance().NewClient(""), email, apitest.Password)

	actual.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	assert.Equal(t, "600", actual.Header.Get("Retry-After"))
}

func TestSuccessfulLoginIsNotCounted(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	email := server.SignUp().Account.Email
	failLogins(server.NewClient(""), email, 9)
	server.LogIn(email)

	actual := sendLogin(server.NewClient(""), email, apitest.Password)

	assert.Equal(t, http.StatusOK, actual.Status)
}

func TestOneAddressIsLimitedAcrossEmails(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")
	failLoginsForDistinctEmails(client, 100)

	sendLogin(client, "ann@example.com", "incorrect").RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func failLoginsForDistinctEmails(client *apitest.Client, emailCount int) {
	for range emailCount {
		failLogins(client, uuid.NewString()+"@example.com", 1)
	}
}

func TestForwardingHeaderIsIgnoredWithoutATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	failLogins(newForwardedClient(server, "192.0.2.1"), "ann@example.com", 10)

	actual := sendLogin(newForwardedClient(server, "192.0.2.2"), "ann@example.com", "incorrect")

	actual.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}

func TestLoginLimitBehindATrustedProxy(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t, trustLoopbackProxy)
	for _, row := range []struct {
		name, blockedHeader, nextHeader string
		expected                        int
	}{
		{"another client is not blocked", "192.0.2.1", "192.0.2.2", http.StatusOK},
		{"an address that the client prepends is ignored", "192.0.2.3", "192.0.2.4, 192.0.2.3", http.StatusTooManyRequests},
		{"an IPv6 /64 is one client", "2001:db8::1", "2001:db8::2", http.StatusTooManyRequests},
	} {
		t.Run(row.name, func(t *testing.T) {
			email := server.SignUp().Account.Email
			failLogins(newForwardedClient(server, row.blockedHeader), email, 10)

			actual := sendLogin(newForwardedClient(server, row.nextHeader), email, apitest.Password).Status

			assert.Equal(t, row.expected, actual)
		})
	}
}

func TestLoginIgnoresInvisibleCharactersInAPastedEmail(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	expected := server.SignUp().Account

	actual := server.LogIn("\u202a" + expected.Email + "\u200b").Account

	assert.Equal(t, expected, actual)
}
