package api

import (
	"fmt"
	"net/http"

	"github.com/go-chi/chi/v5"
	"github.com/klauspost/compress/gzhttp"

	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// NewRouter returns the routes of openapi.yaml, handled by server.
func NewRouter(server *Server) (*chi.Mux, error) {
	compress, err := gzhttp.NewWrapper(gzhttp.ContentTypes([]string{"application/json"}), gzhttp.EnableZstd(false))
	if err != nil {
		return nil, fmt.Errorf("configure compression: %w", err)
	}
	router := chi.NewRouter()
	router.Use(server.observeRequest, server.recoverPanic, resolveClientIP(server.TrustedProxies))
	router.NotFound(func(w http.ResponseWriter, r *http.Request) {
		server.WriteError(w, r, apperror.New(apperror.NotFound, "no route matches the path"))
	})
	router.MethodNotAllowed(func(w http.ResponseWriter, r *http.Request) {
		server.WriteError(w, r, apperror.New(apperror.MethodNotAllowed, "the route does not support the method"))
	})
	router.Get("/realtime", server.connectRealtime)

	handlers := openapi.NewStrictHandlerWithOptions(server, nil, openapi.StrictHTTPServerOptions{
		RequestErrorHandlerFunc:  server.writeRequestError,
		ResponseErrorHandlerFunc: server.WriteError,
	})
	openapi.HandlerWithOptions(handlers, openapi.ChiServerOptions{
		BaseRouter:       router.With(func(next http.Handler) http.Handler { return compress(next) }, server.enforceSpec),
		ErrorHandlerFunc: server.writeRequestError,
	})
	return router, nil
}
