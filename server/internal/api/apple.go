package api

import (
	"context"

	"mealjot/server/internal/openapi"
)

// SignInWithApple handles POST /auth/apple.
func (s *Server) SignInWithApple(ctx context.Context, request openapi.SignInWithAppleRequestObject) (openapi.SignInWithAppleResponseObject, error) {
	response, err := s.AppleAccounts.SignIn(ctx, *request.Body, getClientIP(ctx))
	return openapi.SignInWithApple200JSONResponse(response), err
}
