package api

import (
	"cmp"
	"context"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
	"github.com/google/uuid"
)

const requestTimeout = time.Minute

// The validator ignores the uuid format by default, and the later decoding error names no field.
var uuidFormatOptions = []openapi3.SchemaValidationOption{
	openapi3.WithStringFormatValidators(map[string]openapi3.StringFormatValidator{
		"uuid": openapi3.NewCallbackValidator(uuid.Validate),
	}),
}

// enforceSpec applies what openapi.yaml declares for the matched operation: authentication
// first, then the body limit and the field rules.
func (s *Server) enforceSpec(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		pattern := chi.RouteContext(r.Context()).RoutePattern()
		pathItem := s.Spec.Paths.Value(pattern)
		route := &routers.Route{Spec: s.Spec, Path: pattern, PathItem: pathItem, Method: r.Method, Operation: pathItem.GetOperation(r.Method)}

		handler := s.validateRequest(route, next)
		if route.Operation.Extensions["x-handler-checks-session"] == true {
			handler = s.requireToken(handler)
		} else if security := route.Operation.Security; security == nil || len(*security) > 0 {
			handler = s.RequireSession(handler)
		}
		ctx, cancel := context.WithTimeout(r.Context(), requestTimeout)
		defer cancel()
		w.Header().Set("Cache-Control", "no-store")
		w.Header().Set("X-Content-Type-Options", "nosniff")
		handler.ServeHTTP(w, r.WithContext(ctx))
	})
}

func (s *Server) validateRequest(route *routers.Route, next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := cmp.Or(limitBody(w, r, route.Operation), checkContentType(r, route.Operation)); err != nil {
			s.WriteError(w, r, err)
			return
		}

		// RequireSession has authenticated the request. Left in the spec, the requirement
		// would make the validator buffer every body, photos included.
		operation := *route.Operation
		operation.Security = openapi3.NewSecurityRequirements()
		route.Operation = &operation
		err := openapi3filter.ValidateRequest(r.Context(), &openapi3filter.RequestValidationInput{
			Request:    r,
			PathParams: getPathParameters(r),
			Route:      route,
			Options: &openapi3filter.Options{
				ExcludeRequestBody:      isBodyValidatedByHandler(&operation),
				SchemaValidationOptions: uuidFormatOptions,
				SkipSettingDefaults:     true,
				// The handler then binds the validated value. Decoding again would also
				// accept unvalidated fields whose names differ in case.
				KeepValidatedValue: true,
			},
		})
		if err != nil {
			s.writeRequestError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	})
}

func getPathParameters(r *http.Request) map[string]string {
	routeParameters := chi.RouteContext(r.Context()).URLParams
	parameters := make(map[string]string, len(routeParameters.Keys))
	for index, name := range routeParameters.Keys {
		parameters[name] = routeParameters.Values[index]
	}
	return parameters
}
