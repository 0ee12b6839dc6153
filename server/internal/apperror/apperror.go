// Package apperror defines the one error type whose contents reach API clients.
package apperror

import (
	"errors"
	"fmt"
	"time"

	"mealjot/server/internal/openapi"
)

// Error is a failure with a stable code. Message and Fields are sent to the client; Cause is
// only logged.
type Error struct {
	Code       Code
	Message    string
	Fields     []string
	RetryAfter time.Duration
	ServerTime *time.Time
	Cause      error
}

// New returns an Error that names the request fields at fault.
func New(code Code, message string, fields ...string) *Error {
	return &Error{Code: code, Message: message, Fields: fields}
}

// Wrap returns an Error that hides cause from the client.
func Wrap(code Code, message string, cause error) *Error {
	return &Error{Code: code, Message: message, Cause: cause}
}

// CodeOf returns the code of err: empty for nil, and InternalError for any other error type.
func CodeOf(err error) Code {
	if err == nil {
		return ""
	}
	if appError, ok := errors.AsType[*Error](err); ok {
		return appError.Code
	}
	return InternalError
}

func (e *Error) Error() string {
	if e.Cause != nil {
		return fmt.Sprintf("%s: %v", e.Message, e.Cause)
	}
	return e.Message
}

func (e *Error) Unwrap() error {
	return e.Cause
}

// Status returns the HTTP status of the error's code.
func (e *Error) Status() int {
	return statusByCode[e.Code]
}

// Body returns the error as the API reports it.
func (e *Error) Body() *openapi.Error {
	return &openapi.Error{Code: e.Code, Message: e.Message, Fields: e.Fields, ServerTime: e.ServerTime}
}
