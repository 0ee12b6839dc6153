package api_test

import (
	"bytes"
	"log/slog"
	"net/http"
	"net/http/httptest"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
)

// logBuffer collects what the server logs from several goroutines.
type logBuffer struct {
	mutex  sync.Mutex
	buffer bytes.Buffer
}

func (b *logBuffer) Write(line []byte) (int, error) {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.Write(line)
}

func (b *logBuffer) String() string {
	b.mutex.Lock()
	defer b.mutex.Unlock()
	return b.buffer.String()
}

func (b *logBuffer) captureLogs(options *app.Options) {
	options.Logger = slog.New(slog.NewJSONHandler(b, nil))
}

func TestLogsHoldNoUserData(t *testing.T) {
	t.Parallel()
	var logs logBuffer
	client := apitest.NewServer(t, logs.captureLogs).SignUp()

	client.PushMeals(apitest.BuildMeal().With("sourceText", "tiramisu"))
	response := client.Get("/sync?since=tiramisu")

	actual := logs.String()
	assert.Contains(t, actual, response.Header.Get("X-Request-Id"))
	assert.NotContains(t, actual, "tiramisu")
	assert.NotContains(t, actual, client.Token)
	assert.NotContains(t, actual, client.Account.Email)
}

func TestPanicIsLoggedAndHiddenFromTheClient(t *testing.T) {
	t.Parallel()
	var logs logBuffer
	server := apitest.NewServer(t, logs.captureLogs)
	server.Router.Get("/panic", func(http.ResponseWriter, *http.Request) { panic("index out of range") })

	actual := server.NewClient("").Get("/panic").RequireError(http.StatusInternalServerError, apperror.InternalError)

	assert.Equal(t, "internal error", actual.Message)
	assert.Contains(t, logs.String(), "index out of range")
}

func TestMetricsCountRequestsByRoutePattern(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.NewClient("").Get("/photos/first.jpg")
	server.NewClient("").Get("/photos/second.jpg")
	actual := httptest.NewRecorder()

	server.Metrics.Handler().ServeHTTP(actual, httptest.NewRequestWithContext(t.Context(), http.MethodGet, "/metrics", nil))

	expected := `mealjot_http_request_duration_seconds_count{route="GET /photos/{photoPath}",status="401"} 2`
	assert.Contains(t, actual.Body.String(), expected)
}
