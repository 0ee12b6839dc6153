// Package httpserver runs an HTTP listener with timeouts and graceful shutdown.
package httpserver

import (
	"context"
	"fmt"
	"net"
	"net/http"
	"time"
)

// Longer than an AI call's deadline, so that a running estimate can finish.
const shutdownTimeout = 28 * time.Second

// Serve answers requests on listener until ctx ends, then waits for the running requests.
func Serve(ctx context.Context, listener net.Listener, handler http.Handler) error {
	server := &http.Server{
		Handler:           handler,
		ReadHeaderTimeout: 10 * time.Second,
		ReadTimeout:       time.Minute,
		WriteTimeout:      2 * time.Minute,
		IdleTimeout:       2 * time.Minute,
		MaxHeaderBytes:    64 << 10,
	}
	failure := make(chan error, 1)
	go func() { failure <- server.Serve(listener) }()
	select {
	case err := <-failure:
		return fmt.Errorf("serve HTTP on %s: %w", listener.Addr(), err)
	case <-ctx.Done():
	}
	shutdownCtx, cancel := context.WithTimeout(context.WithoutCancel(ctx), shutdownTimeout)
	defer cancel()
	if err := server.Shutdown(shutdownCtx); err != nil {
		return fmt.Errorf("shut down HTTP server on %s: %w", listener.Addr(), err)
	}
	return nil
}
