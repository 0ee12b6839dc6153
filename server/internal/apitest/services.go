package apitest

import (
	"bytes"
	"net/http"
	"slices"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/job"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/photo/phototest"
)

// RunJob runs the named background job once, without the queue.
func (s *Server) RunJob(name string) error {
	s.t.Helper()
	index := slices.IndexFunc(s.Jobs, func(candidate job.Job) bool { return candidate.Name == name })
	require.NotEqual(s.t, -1, index, "no job is named %q", name)
	return s.Jobs[index].Run(s.t.Context())
}

// SignUpSubscriber creates an account with one month of Pro and returns its client.
func (s *Server) SignUpSubscriber() *Client {
	s.t.Helper()
	client := s.SignUp()
	_, err := s.Subscriptions.Grant(s.t.Context(), client.Account.ID, openapi.PlanMonthly)
	require.NoError(s.t, err)
	return client
}

// FetchAccount returns the account's current state, and requires status 200.
func (c *Client) FetchAccount() openapi.Account {
	c.server.t.Helper()
	return Decode[openapi.Account](c.Get("/account"))
}

// PostPhoto uploads data under path.
func (c *Client) PostPhoto(path string, data []byte) Response {
	c.server.t.Helper()
	return c.Send(http.MethodPost, "/photos?photoPath="+path, "image/jpeg", bytes.NewReader(data))
}

// CreatePhoto uploads a small JPEG under a new path and returns that path.
func (c *Client) CreatePhoto() string {
	c.server.t.Helper()
	response := c.PostPhoto(uuid.NewString()+".jpg", phototest.EncodeJPEG(c.server.t, 8, 8))
	return Decode[openapi.StoredPhoto](response).PhotoPath
}
