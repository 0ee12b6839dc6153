package api

import (
	"context"
	"errors"

	"mealjot/server/internal/openapi"
)

// SignInWithApple handles POST /auth/apple.
func (s *Server) SignInWithApple(ctx context.Context, request openapi.SignInWithAppleRequestObject) (openapi.SignInWithAppleResponseObject, error) {
	return nil, errors.ErrUnsupported
}
