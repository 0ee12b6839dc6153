package api

import (
	"context"
	"net/http"
	"time"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/go-chi/chi/v5"
)

const (
	defaultMaxBodyBytes = 64 << 10
	requestTimeout      = time.Minute
)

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
		maxBodyBytes := int64(defaultMaxBodyBytes)
		if limit, ok := route.Operation.Extensions["x-max-body-bytes"].(float64); ok {
			maxBodyBytes = int64(limit)
		}
		if r.ContentLength > maxBodyBytes {
			s.WriteError(w, r, &http.MaxBytesError{Limit: maxBodyBytes})
			return
		}
		r.Body = http.MaxBytesReader(w, r.Body, maxBodyBytes)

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
				ExcludeRequestBody:  operation.Extensions["x-handler-validates-body"] == true,
				SkipSettingDefaults: true,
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
