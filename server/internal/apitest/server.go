// Package apitest runs the API over real HTTP and PostgreSQL for tests.
package apitest

import (
	"context"
	"log/slog"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"
	"golang.org/x/crypto/bcrypt"

	"mealjot/server/internal/app"
	"mealjot/server/internal/testdb"
)

// Server is one running instance.
type Server struct {
	*app.App
	URL   string
	Clock *testdb.Clock

	t       testing.TB
	options app.Options
}

// NewServer starts an instance on a new database. Each override can replace a default part.
func NewServer(t testing.TB, overrides ...func(*app.Options)) *Server {
	t.Helper()
	clock := &testdb.Clock{}
	options := app.Options{
		Pool:        testdb.New(t),
		Logger:      slog.New(slog.NewTextHandler(t.Output(), &slog.HandlerOptions{Level: slog.LevelWarn})),
		Now:         clock.Now,
		TokenSecret: "a token secret for tests only",
		BcryptCost:  bcrypt.MinCost,
		// Tests run jobs with RunJob.
		TriggerJob: func(context.Context, string) {},
	}
	for _, override := range overrides {
		override(&options)
	}
	return startServer(t, options, clock)
}

// StartSecondInstance starts another instance on the same database.
func (s *Server) StartSecondInstance() *Server {
	s.t.Helper()
	return startServer(s.t, s.options, s.Clock)
}

func startServer(t testing.TB, options app.Options, clock *testdb.Clock) *Server {
	t.Helper()
	application, err := app.Start(t.Context(), options)
	require.NoError(t, err)
	t.Cleanup(application.Close)
	listener := httptest.NewServer(application.Router)
	t.Cleanup(listener.Close)
	return &Server{App: application, URL: listener.URL, Clock: clock, t: t, options: options}
}

// Connect returns a Server for an instance that the test started at url. It has no Clock.
func Connect(t testing.TB, application *app.App, url string) *Server {
	return &Server{App: application, URL: url, t: t}
}
