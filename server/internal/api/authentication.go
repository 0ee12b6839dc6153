package api

import (
	"context"
	"net/http"
	"strings"

	"github.com/google/uuid"

	"mealjot/server/internal/account"
)

type sessionKey struct{}

// RequireSession refuses a request that lacks the bearer token of an active session.
func (s *Server) RequireSession(next http.Handler) http.Handler {
	return s.requireToken(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if err := s.Accounts.CheckSession(r.Context(), getSession(r.Context())); err != nil {
			s.WriteError(w, r, err)
			return
		}
		next.ServeHTTP(w, r)
	}))
}

// requireToken verifies the bearer token without a database query. next must check that the
// session is still active.
func (s *Server) requireToken(next http.Handler) http.Handler {
	return http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		session, err := s.Accounts.ParseToken(getBearerToken(r))
		if err != nil {
			s.WriteError(w, r, err)
			return
		}
		next.ServeHTTP(w, r.WithContext(context.WithValue(r.Context(), sessionKey{}, session)))
	})
}

// UserID returns the authenticated user. It panics outside RequireSession.
func UserID(ctx context.Context) uuid.UUID {
	return getSession(ctx).UserID
}

func getSession(ctx context.Context) account.Session {
	return ctx.Value(sessionKey{}).(account.Session)
}

func getBearerToken(r *http.Request) string {
	scheme, token, _ := strings.Cut(r.Header.Get("Authorization"), " ")
	if !strings.EqualFold(scheme, "Bearer") {
		return ""
	}
	return token
}
