package api

import (
	"context"
	"errors"

	"mealjot/server/internal/openapi"
)

// RequestPasswordReset handles POST /auth/password-reset.
func (s *Server) RequestPasswordReset(ctx context.Context, request openapi.RequestPasswordResetRequestObject) (openapi.RequestPasswordResetResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// ConfirmPasswordReset handles POST /auth/password-reset/confirm.
func (s *Server) ConfirmPasswordReset(ctx context.Context, request openapi.ConfirmPasswordResetRequestObject) (openapi.ConfirmPasswordResetResponseObject, error) {
	return nil, errors.ErrUnsupported
}
