package apperror

import (
	"errors"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"

	"mealjot/server/internal/openapi"
)

// FromValidation converts an OpenAPI validation failure to an InvalidRequest error that names
// the field. The library's own message is not used because it quotes the whole input.
func FromValidation(err error) *Error {
	field, reason := "", "is malformed"
	if requestError, ok := errors.AsType[*openapi3filter.RequestError](err); ok && requestError.Parameter != nil {
		field = requestError.Parameter.Name
	}
	if bindingError, ok := errors.AsType[*openapi.InvalidParamFormatError](err); ok {
		field = bindingError.ParamName
	}
	if errors.Is(err, openapi3filter.ErrInvalidRequired) {
		reason = "is missing"
	}
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		field += strings.Join(schemaError.JSONPointer(), ".")
		reason = "is invalid: " + schemaError.Reason
	}
	if field == "" {
		return New(InvalidRequest, "JSON value "+reason)
	}
	return New(InvalidRequest, field+" "+reason, field)
}
