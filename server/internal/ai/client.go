// Package ai is the client for an OpenAI-compatible service.
package ai

import (
	"bytes"
	"encoding/json"
	"fmt"
	"io"
	"net/http"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
)

const maxResponseBytes = 1 << 20

// Config names a service and one of its models.
type Config struct {
	// URL is the API root, such as "https://ai.example.com/v1".
	URL string
	// APIKey may be empty for a service that needs none.
	APIKey string
	Model  string
}

// buildOptions configures a single openai-go service. openai.NewClient is avoided because it would
// add the keys and headers in OPENAI_* environment variables to requests for config.URL.
func buildOptions(config Config) []option.RequestOption {
	return []option.RequestOption{
		option.WithBaseURL(config.URL),
		option.WithAPIKey(config.APIKey),
		option.WithMiddleware(inspectResponse),
	}
}

// inspectResponse bounds the size of a response, and stops openai-go from retrying a 429 that
// reports an exhausted quota.
func inspectResponse(request *http.Request, next option.MiddlewareNext) (*http.Response, error) {
	response, err := next(request)
	if err != nil {
		return nil, err
	}
	defer func(body io.Closer) { _ = body.Close() }(response.Body)
	body, err := io.ReadAll(io.LimitReader(response.Body, maxResponseBytes+1))
	if err != nil {
		return nil, fmt.Errorf("read response: %w", err)
	}
	if len(body) > maxResponseBytes {
		return nil, fmt.Errorf("response exceeds %d bytes", maxResponseBytes)
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	if response.StatusCode == http.StatusTooManyRequests && isQuotaExhausted(body) {
		response.Header.Set("X-Should-Retry", "false")
	}
	return response, nil
}

func isQuotaExhausted(body []byte) bool {
	var reply struct{ Error openai.Error }
	return json.Unmarshal(body, &reply) == nil && reply.Error.Type == "insufficient_quota"
}
