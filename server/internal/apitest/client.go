package apitest

import (
	"bytes"
	"encoding/json"
	"io"
	"net/http"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/openapi"
)

// Password is the password of every account that SignUp creates.
const Password = "correct horse"

// Client sends requests to one server, with a bearer token if it has one.
type Client struct {
	Token   string
	Account openapi.Account
	// Header is added to every request.
	Header http.Header

	server *Server
}

// Response is a fully read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// NewClient returns a client that sends token, or no Authorization header if token is empty.
func (s *Server) NewClient(token string) *Client {
	return &Client{Token: token, Header: http.Header{}, server: s}
}

// SignUp creates a free account with a unique email address and returns its client.
func (s *Server) SignUp() *Client {
	s.t.Helper()
	request := openapi.SignUpRequest{Email: uuid.NewString() + "@mealjot.test", Password: Password, BirthYear: 1990}
	return s.startSession("/auth/signup", request)
}

// LogIn returns a client with a new session for the account that SignUp gave email.
func (s *Server) LogIn(email string) *Client {
	s.t.Helper()
	return s.startSession("/auth/login", openapi.LogInRequest{Email: email, Password: Password})
}

func (s *Server) startSession(path string, request any) *Client {
	s.t.Helper()
	session := Decode[openapi.AuthResponse](s.NewClient("").Post(path, request))
	client := s.NewClient(session.Token)
	client.Account = session.Account
	return client
}

// Get sends a GET request.
func (c *Client) Get(path string) Response {
	c.server.t.Helper()
	return c.Send(http.MethodGet, path, "", nil)
}

// Post sends body as JSON.
func (c *Client) Post(path string, body any) Response {
	c.server.t.Helper()
	encoded, err := json.Marshal(body)
	require.NoError(c.server.t, err)
	return c.Send(http.MethodPost, path, "application/json", bytes.NewReader(encoded))
}

// Send sends body unchanged. It can be nil.
func (c *Client) Send(method, path, contentType string, body io.Reader) Response {
	t := c.server.t
	t.Helper()
	request, err := http.NewRequestWithContext(t.Context(), method, c.server.URL+path, body)
	require.NoError(t, err)
	request.Header = c.Header.Clone()
	if contentType != "" {
		request.Header.Set("Content-Type", contentType)
	}
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	response, err := http.DefaultClient.Do(request)
	require.NoError(t, err)
	defer response.Body.Close()
	content, err := io.ReadAll(response.Body)
	require.NoError(t, err)
	return Response{Status: response.StatusCode, Header: response.Header, Body: content, t: t}
}

// Decode requires status 200 and returns the JSON body.
func Decode[T any](response Response) T {
	response.t.Helper()
	require.Equal(response.t, http.StatusOK, response.Status, "body: %s", response.Body)
	var body T
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// RequireError requires the given status and code, and returns the error body.
func (r Response) RequireError(expectedStatus int, expectedCode openapi.ErrorCode) openapi.Error {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, "body: %s", r.Body)
	var actual openapi.Error
	require.NoError(r.t, json.Unmarshal(r.Body, &actual))
	require.Equal(r.t, expectedCode, actual.Code, "message: %s", actual.Message)
	return actual
}
