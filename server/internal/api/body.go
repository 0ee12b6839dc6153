package api

import (
	"io"
	"net/http"

	"github.com/getkin/kin-openapi/openapi3"

	"mealjot/server/internal/apperror"
)

const (
	defaultMaxBodyBytes = 64 << 10
	jsonMediaType       = "application/json"
)

// limitBody makes r.Body fail past the limits of operation. It returns an error without reading
// if Content-Length already exceeds them.
func limitBody(w http.ResponseWriter, r *http.Request, operation *openapi3.Operation) error {
	maxBodyBytes := int64(defaultMaxBodyBytes)
	if limit, ok := operation.Extensions["x-max-body-bytes"].(float64); ok {
		maxBodyBytes = int64(limit)
	}
	if r.ContentLength > maxBodyBytes {
		return &http.MaxBytesError{Limit: maxBodyBytes}
	}
	r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)
	if canBeLarge := r.ContentLength < 0 || r.ContentLength > defaultMaxBodyBytes; canBeLarge && acceptsJSON(operation) {
		r.Body = &jsonLimitReader{ReadCloser: r.Body}
	}
	return nil
}

// checkContentType refuses a body that the validator could not decode. A handler that validates
// its own body ignores Content-Type.
func checkContentType(r *http.Request, operation *openapi3.Operation) error {
	if !acceptsJSON(operation) || isBodyValidatedByHandler(operation) ||
		operation.RequestBody.Value.Content.Get(r.Header.Get("Content-Type")) != nil {
		return nil
	}
	return apperror.New(apperror.UnsupportedMediaType, "Content-Type must be "+jsonMediaType)
}

func acceptsJSON(operation *openapi3.Operation) bool {
	return operation.RequestBody != nil && operation.RequestBody.Value.Content[jsonMediaType] != nil
}

func isBodyValidatedByHandler(operation *openapi3.Operation) bool {
	return operation.Extensions["x-handler-validates-body"] == true
}

// readBinaryBody reads a body that limitBody has bounded.
func readBinaryBody(body io.Reader) ([]byte, error) {
	data, err := io.ReadAll(body)
	if err != nil {
		return nil, apperror.Wrap(apperror.InvalidRequest, "request body is incomplete", err)
	}
	return data, nil
}
