package api_test

import (
	"net/http"
	"testing"

	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
)

func TestHealthRoutesNeedNoToken(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	assert.Equal(t, http.StatusNoContent, client.Get("/healthz").Status)
	assert.Equal(t, http.StatusNoContent, client.Send(http.MethodHead, "/healthz", "", nil).Status)
	assert.Equal(t, http.StatusNoContent, client.Get("/readyz").Status)
}

func TestReadinessFailsWithoutTheDatabase(t *testing.T) {
	t.Parallel()
	server := apitest.NewServer(t)
	server.Pool.Close()

	server.NewClient("").Get("/readyz").RequireError(http.StatusServiceUnavailable, "service_unavailable")
}
