package httpserver_test

import (
	"context"
	"net"
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/httpserver"
)

// observedListener reports the start of a shutdown, which closes the listener first.
type observedListener struct {
	net.Listener
	closed chan struct{}
}

func (l observedListener) Close() error {
	close(l.closed)
	return l.Listener.Close()
}

func TestShutdownLetsARunningRequestFinish(t *testing.T) {
	tcpListener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	listener := observedListener{tcpListener, make(chan struct{})}
	ctx, shutDown := context.WithCancel(t.Context())
	result := make(chan error)
	go func() {
		result <- httpserver.Serve(ctx, listener, http.HandlerFunc(func(w http.ResponseWriter, _ *http.Request) {
			shutDown()
			<-listener.closed
			w.WriteHeader(http.StatusNoContent)
		}))
	}()

	actual, err := http.Get("http://" + listener.Addr().String())

	require.NoError(t, err)
	defer actual.Body.Close()
	assert.Equal(t, http.StatusNoContent, actual.StatusCode)
	assert.NoError(t, <-result)
}
