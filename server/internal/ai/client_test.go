package ai

import (
	"context"
	"fmt"
	"io"
	"net/http"
	"net/http/httptest"
	"strings"
	"sync"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/estimate"
)

const eggReply = `{"items":[{"name":"Egg","portionText":"2 large","grams":100,"kcal":143,"proteinG":12.6,"carbsG":0.7,"fatG":9.5}]}`

var eggInput = estimate.Input{Text: "two eggs", MealType: "breakfast"}

type stubResponse struct {
	status int
	body   string
}

type recordedRequest struct {
	path   string
	header http.Header
	body   string
}

// stubService answers with its responses in order, then repeats the last.
type stubService struct {
	config   Config
	mutex    sync.Mutex
	requests []recordedRequest
}

func startStubService(t *testing.T, responses ...stubResponse) *stubService {
	t.Helper()
	service := &stubService{}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		body, err := io.ReadAll(r.Body)
		assert.NoError(t, err)
		service.mutex.Lock()
		defer service.mutex.Unlock()
		response := responses[min(len(service.requests), len(responses)-1)]
		service.requests = append(service.requests, recordedRequest{r.URL.Path, r.Header, string(body)})
		w.Header().Set("Content-Type", "application/json")
		w.Header().Set("Retry-After", "0")
		w.WriteHeader(response.status)
		_, _ = io.WriteString(w, response.body)
	}))
	t.Cleanup(server.Close)
	service.config = Config{URL: server.URL + "/v1", APIKey: "configured-key", Model: "test-model"}
	return service
}

func buildCompletion(content, finishReason string) stubResponse {
	return stubResponse{http.StatusOK, fmt.Sprintf(
		`{"choices":[{"finish_reason":%q,"message":{"role":"assistant","content":%q}}]}`, finishReason, content)}
}

func TestRequestCarriesConfiguredKey(t *testing.T) {
	service := startStubService(t, buildCompletion(eggReply, "stop"))

	_, err := NewEstimator(service.config).Estimate(t.Context(), eggInput)

	require.NoError(t, err)
	require.Equal(t, "Bearer configured-key", service.requests[0].header.Get("Authorization"))
}

func TestRequestIgnoresOpenAIEnvironmentVariables(t *testing.T) {
	service := startStubService(t, buildCompletion(eggReply, "stop"))
	service.config.APIKey = ""
	t.Setenv("OPENAI_BASE_URL", service.config.URL+"/from-environment")
	t.Setenv("OPENAI_API_KEY", "from-environment")
	t.Setenv("OPENAI_ADMIN_KEY", "from-environment")
	t.Setenv("OPENAI_ORG_ID", "from-environment")
	t.Setenv("OPENAI_PROJECT_ID", "from-environment")
	t.Setenv("OPENAI_CUSTOM_HEADERS", "X-Secret: from-environment")

	_, err := NewEstimator(service.config).Estimate(t.Context(), eggInput)

	require.NoError(t, err)
	require.NotContains(t, fmt.Sprint(service.requests), "from-environment")
}

func TestTransientErrorIsRetried(t *testing.T) {
	for name, failure := range map[string]stubResponse{
		"rate limit":   {429, `{"error":{"message":"slow down","type":"requests","code":"rate_limit_exceeded"}}`},
		"numeric code": {503, `{"error":{"message":"loading model","type":"unavailable_error","code":503}}`},
		"proxy page":   {502, `<html>Bad Gateway</html>`},
	} {
		t.Run(name, func(t *testing.T) {
			service := startStubService(t, failure, buildCompletion(eggReply, "stop"))

			actual, err := NewEstimator(service.config).Estimate(t.Context(), eggInput)

			require.NoError(t, err)
			require.Len(t, actual, 1)
		})
	}
}

func TestPermanentErrorIsNotRetried(t *testing.T) {
	for name, failure := range map[string]stubResponse{
		"exhausted quota": {429, `{"error":{"message":"no credit","type":"insufficient_quota","code":"insufficient_quota"}}`},
		"null code":       {401, `{"error":{"message":"wrong key","type":"invalid_request_error","code":null}}`},
		"numeric code":    {400, `{"error":{"message":"bad image","type":"BadRequestError","code":400}}`},
	} {
		t.Run(name, func(t *testing.T) {
			service := startStubService(t, failure)

			_, err := NewEstimator(service.config).Estimate(t.Context(), eggInput)

			require.ErrorContains(t, err, http.StatusText(failure.status))
			require.Len(t, service.requests, 1)
		})
	}
}

func TestErrorOmitsMealTextThatTheServiceEchoes(t *testing.T) {
	service := startStubService(t, stubResponse{400, `{"error":{"message":"cannot read: two eggs"}}`})

	_, err := NewEstimator(service.config).Estimate(t.Context(), eggInput)

	require.Error(t, err)
	require.NotContains(t, err.Error(), "two eggs")
}

func TestOversizedResponseFails(t *testing.T) {
	service := startStubService(t, buildCompletion(eggReply+strings.Repeat(" ", maxResponseBytes), "stop"))

	_, err := NewEstimator(service.config).Estimate(t.Context(), eggInput)

	require.ErrorContains(t, err, "response exceeds")
}

func TestUnansweredRequestEndsWithItsContext(t *testing.T) {
	ctx, cancel := context.WithCancel(t.Context())
	server := httptest.NewServer(http.HandlerFunc(func(_ http.ResponseWriter, r *http.Request) {
		_, _ = io.Copy(io.Discard, r.Body)
		cancel()
		<-r.Context().Done()
	}))
	defer server.Close()

	_, err := NewEstimator(Config{URL: server.URL}).Estimate(ctx, eggInput)

	require.ErrorIs(t, err, context.Canceled)
}
