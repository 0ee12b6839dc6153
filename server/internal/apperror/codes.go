package apperror

import (
	"net/http"

	"mealjot/server/internal/openapi"
)

// Code identifies a kind of failure to API clients.
type Code = openapi.ErrorCode

// The codes of the ErrorCode schema in openapi.yaml.
const (
	InvalidRequest          = openapi.ErrorCodeInvalidRequest
	InvalidCursor           = openapi.ErrorCodeInvalidCursor
	InvalidPhoto            = openapi.ErrorCodeInvalidPhoto
	InvalidResetCode        = openapi.ErrorCodeInvalidResetCode
	ClockSkew               = openapi.ErrorCodeClockSkew
	Unauthorized            = openapi.ErrorCodeUnauthorized
	AccountDeleted          = openapi.ErrorCodeAccountDeleted
	InvalidCredentials      = openapi.ErrorCodeInvalidCredentials
	InvalidAppleToken       = openapi.ErrorCodeInvalidAppleToken
	SubscriptionRequired    = openapi.ErrorCodeSubscriptionRequired
	Underage                = openapi.ErrorCodeUnderage
	NotFound                = openapi.ErrorCodeNotFound
	PhotoNotFound           = openapi.ErrorCodePhotoNotFound
	MethodNotAllowed        = openapi.ErrorCodeMethodNotAllowed
	EmailTaken              = openapi.ErrorCodeEmailTaken
	EstimateInProgress      = openapi.ErrorCodeEstimateInProgress
	ResyncRequired          = openapi.ErrorCodeResyncRequired
	PayloadTooLarge         = openapi.ErrorCodePayloadTooLarge
	UnsupportedMediaType    = openapi.ErrorCodeUnsupportedMediaType
	AgeConfirmationRequired = openapi.ErrorCodeAgeConfirmationRequired
	BirthYearRequired       = openapi.ErrorCodeBirthYearRequired
	NoSpeech                = openapi.ErrorCodeNoSpeech
	RateLimited             = openapi.ErrorCodeRateLimited
	InternalError           = openapi.ErrorCodeInternalError
	EstimateFailed          = openapi.ErrorCodeEstimateFailed
	TranscriptionFailed     = openapi.ErrorCodeTranscriptionFailed
	ServiceUnavailable      = openapi.ErrorCodeServiceUnavailable
)

var statusByCode = map[Code]int{
	InvalidRequest:          http.StatusBadRequest,
	InvalidCursor:           http.StatusBadRequest,
	InvalidPhoto:            http.StatusBadRequest,
	InvalidResetCode:        http.StatusBadRequest,
	ClockSkew:               http.StatusBadRequest,
	Unauthorized:            http.StatusUnauthorized,
	AccountDeleted:          http.StatusUnauthorized,
	InvalidCredentials:      http.StatusUnauthorized,
	InvalidAppleToken:       http.StatusUnauthorized,
	SubscriptionRequired:    http.StatusPaymentRequired,
	Underage:                http.StatusForbidden,
	NotFound:                http.StatusNotFound,
	PhotoNotFound:           http.StatusNotFound,
	MethodNotAllowed:        http.StatusMethodNotAllowed,
	EmailTaken:              http.StatusConflict,
	EstimateInProgress:      http.StatusConflict,
	ResyncRequired:          http.StatusConflict,
	PayloadTooLarge:         http.StatusRequestEntityTooLarge,
	UnsupportedMediaType:    http.StatusUnsupportedMediaType,
	AgeConfirmationRequired: http.StatusUnprocessableEntity,
	BirthYearRequired:       http.StatusUnprocessableEntity,
	NoSpeech:                http.StatusUnprocessableEntity,
	RateLimited:             http.StatusTooManyRequests,
	InternalError:           http.StatusInternalServerError,
	EstimateFailed:          http.StatusBadGateway,
	TranscriptionFailed:     http.StatusBadGateway,
	ServiceUnavailable:      http.StatusServiceUnavailable,
}
