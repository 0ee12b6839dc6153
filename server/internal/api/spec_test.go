package api_test

import (
	"net/http"
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
)

// listRoutesWithoutAuthentication sends every operation of the OpenAPI document without a token.
func listRoutesWithoutAuthentication(server *apitest.Server) []string {
	var routes []string
	for path, pathItem := range server.Spec.Paths.Map() {
		for method := range pathItem.Operations() {
			if server.NewClient("").Send(method, path, "", nil).Status != http.StatusUnauthorized {
				routes = append(routes, method+" "+path)
			}
		}
	}
	return routes
}

func TestOnlyHealthAndSignInRoutesArePublic(t *testing.T) {
	t.Parallel()
	expected := []string{
		"GET /healthz", "HEAD /healthz", "GET /readyz",
		"POST /auth/signup", "POST /auth/login", "POST /auth/apple",
		"POST /auth/password-reset", "POST /auth/password-reset/confirm",
	}

	actual := listRoutesWithoutAuthentication(apitest.NewServer(t))

	assert.ElementsMatch(t, expected, actual)
}

func TestBadRequestsGetTheErrorShape(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	for _, row := range []struct {
		name, method, path, body string
		expectedStatus           int
		expectedCode             apperror.Code
	}{
		{"unknown path", "GET", "/meals", "", 404, apperror.NotFound},
		{"unknown method", "PUT", "/sync", "", 405, apperror.MethodNotAllowed},
		{"truncated JSON", "POST", "/auth/login", `{"email":`, 400, apperror.InvalidRequest},
		{"empty body", "POST", "/auth/login", "", 400, apperror.InvalidRequest},
		{"truncated push", "POST", "/sync", `{"meals": [`, 400, apperror.InvalidRequest},
		{"null push", "POST", "/sync", `null`, 400, apperror.InvalidRequest},
		{"array as a push", "POST", "/sync", `[]`, 400, apperror.InvalidRequest},
		{"push without a device", "POST", "/sync", `{"meals": []}`, 400, apperror.InvalidRequest},
		{"NUL in the device", "POST", "/sync", `{"deviceId": "a\u0000"}`, 400, apperror.InvalidRequest},
		{"object as meals", "POST", "/sync", `{"deviceId": "a", "meals": {}}`, 400, apperror.InvalidRequest},
		{"deeply nested push", "POST", "/sync", strings.Repeat("[", 1<<20), 400, apperror.InvalidRequest},
		{"time as a cursor", "GET", "/sync?since=2027-01-10T12:00:00Z", "", 400, apperror.InvalidCursor},
		{"NUL as a cursor", "GET", "/sync?since=%00", "", 400, apperror.InvalidCursor},
		{"realtime without an upgrade", "GET", "/realtime", "", 400, apperror.InvalidRequest},
	} {
		t.Run(row.name, func(*testing.T) {
			actual := client.Send(row.method, row.path, "application/json", strings.NewReader(row.body))

			actual.RequireError(row.expectedStatus, row.expectedCode)
		})
	}
}

func TestInvalidRequestNamesItsField(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	for _, row := range []struct{ method, path, body, expected string }{
		{"POST", "/estimate", `{"text": "egg", "mealType": "lunch", "requestId": "1"}`, "requestId"},
		{"GET", "/foods", "", "query"},
		{"GET", "/sync?since=a&since=b", "", "since"},
	} {
		t.Run(row.expected, func(t *testing.T) {
			response := client.Send(row.method, row.path, "application/json", strings.NewReader(row.body))

			actual := response.RequireError(http.StatusBadRequest, apperror.InvalidRequest)
			assert.Equal(t, []string{row.expected}, actual.Fields)
		})
	}
}
