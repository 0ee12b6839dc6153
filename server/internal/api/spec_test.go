package api_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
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

// whitespaceReader is an endless JSON prefix that counts the bytes read from it.
type whitespaceReader struct {
	byteCount int
}

func (r *whitespaceReader) Read(buffer []byte) (int, error) {
	r.byteCount += len(buffer)
	return copy(buffer, bytes.Repeat([]byte(" "), len(buffer))), nil
}

func TestOversizedBodyIsRefusedWithoutBeingBuffered(t *testing.T) {
	t.Parallel()
	const bodyBytes, unknownLength = 100 << 20, -1
	server := apitest.NewServer(t)
	token := server.SignUp().Token
	for _, row := range []struct {
		name, path       string
		contentLength    int64
		expectedMaxBytes int
	}{
		{"declared length", "/sync", bodyBytes, 0},
		{"chunked push", "/sync", unknownLength, 4<<20 + 1},
		{"chunked login", "/auth/login", unknownLength, 64<<10 + 1},
	} {
		t.Run(row.name, func(t *testing.T) {
			body := &whitespaceReader{}
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, row.path, io.LimitReader(body, bodyBytes))
			request.ContentLength = row.contentLength
			request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {"application/json"}}
			actual := httptest.NewRecorder()

			server.Router.ServeHTTP(actual, request)

			assert.Equal(t, http.StatusRequestEntityTooLarge, actual.Code)
			assert.NotEmpty(t, actual.Header().Get("Retry-After"))
			assert.LessOrEqual(t, body.byteCount, row.expectedMaxBytes)
		})
	}
}
