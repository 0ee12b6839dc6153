package api

import (
	"context"

	"mealjot/server/internal/openapi"
)

// DeleteAccount handles DELETE /account.
func (s *Server) DeleteAccount(ctx context.Context, _ openapi.DeleteAccountRequestObject) (openapi.DeleteAccountResponseObject, error) {
	return openapi.DeleteAccount204Response{}, s.AccountDeleter.Delete(ctx, UserID(ctx))
}
