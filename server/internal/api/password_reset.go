package api

import (
	"context"

	"mealjot/server/internal/openapi"
)

// RequestPasswordReset handles POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	return openapi.RequestPasswordReset204Response{}, s.PasswordResets.Request(ctx, request.Body.Email, getClientIP(ctx))
}

// ConfirmPasswordReset handles POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request openapi.ConfirmPasswordResetRequestObject) (openapi.ConfirmPasswordResetResponseObject, error) {
	response, err := s.PasswordResets.Confirm(ctx, *request.Body)
	return openapi.ConfirmPasswordReset200JSONResponse(response), err
}
