package account

import (
	"errors"
	"fmt"
	"sync"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	lru "github.com/hashicorp/golang-lru/v2"

	"mealjot/server/internal/apperror"
)

const (
	tokenIssuer    = "mealjot"
	tokenAudience  = "mealjot-app"
	tokenCacheSize = 4096
)

var errInvalidToken = apperror.New(apperror.Unauthorized, "session token is missing, invalid or expired")

// tokenCache holds the claims of recently verified tokens, because decoding a token takes a
// seventh of the server's time in a small pull. The zero value is ready.
type tokenCache struct {
	once    sync.Once
	entries *lru.Cache[string, Session]
}

func (c *tokenCache) getEntries() *lru.Cache[string, Session] {
	// New fails only for a size below 1.
	c.once.Do(func() { c.entries, _ = lru.New[string, Session](tokenCacheSize) })
	return c.entries
}

func (s *Service) signToken(session Session) (string, error) {
	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Issuer:    tokenIssuer,
		Audience:  jwt.ClaimStrings{tokenAudience},
		Subject:   session.UserID.String(),
		ID:        session.ID.String(),
		ExpiresAt: jwt.NewNumericDate(session.ExpiresAt),
	}).SignedString(s.TokenSecret)
	if err != nil {
		return "", fmt.Errorf("sign session token: %w", err)
	}
	return token, nil
}

// ParseToken verifies the signature and expiry of token. The session may still be revoked;
// CheckSession decides that.
func (s *Service) ParseToken(token string) (Session, error) {
	cache := s.verifiedTokens.getEntries()
	if session, isCached := cache.Get(token); isCached && s.Now().Before(session.ExpiresAt) {
		return session, nil
	}
	session, err := s.verifyToken(token)
	if err == nil {
		cache.Add(token, session)
	}
	return session, err
}

func (s *Service) verifyToken(token string) (Session, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.TokenSecret, nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}),
		jwt.WithExpirationRequired(),
		jwt.WithIssuer(tokenIssuer),
		jwt.WithAudience(tokenAudience),
		jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Session{}, errInvalidToken
	}
	sessionID, sessionErr := uuid.Parse(claims.ID)
	userID, userErr := uuid.Parse(claims.Subject)
	if errors.Join(sessionErr, userErr) != nil {
		return Session{}, errInvalidToken
	}
	return Session{ID: sessionID, UserID: userID, ExpiresAt: claims.ExpiresAt.Time}, nil
}
