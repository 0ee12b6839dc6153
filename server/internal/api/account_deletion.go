package api

import (
	"context"
	"errors"

	"mealjot/server/internal/openapi"
)

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, request openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return nil, errors.ErrUnsupported
}
