package api

import (
	"context"

	"mealjot/server/internal/openapi"
)

// SignUp handles POST /auth/signup.
func (s *Server) SignUp(ctx context.Context, request openapi.SignUpRequestObject) (openapi.SignUpResponseObject, error) {
	response, err := s.Accounts.SignUp(ctx, *request.Body)
	return openapi.SignUp200JSONResponse(response), err
}

// LogIn handles POST /auth/login.
func (s *Server) LogIn(ctx context.Context, request openapi.LogInRequestObject) (openapi.LogInResponseObject, error) {
	response, err := s.Accounts.LogIn(ctx, *request.Body, getClientIP(ctx))
	return openapi.LogIn200JSONResponse(response), err
}

// RefreshSession handles POST /auth/refresh.
func (s *Server) RefreshSession(ctx context.Context, _ openapi.RefreshSessionRequestObject) (openapi.RefreshSessionResponseObject, error) {
	response, err := s.Accounts.RefreshSession(ctx, getSession(ctx))
	return openapi.RefreshSession200JSONResponse(response), err
}

// LogOut handles POST /auth/logout.
func (s *Server) LogOut(ctx context.Context, _ openapi.LogOutRequestObject) (openapi.LogOutResponseObject, error) {
	return openapi.LogOut204Response{}, s.Accounts.RevokeSession(ctx, getSession(ctx).ID)
}

// GetAccount handles GET /account.
func (s *Server) GetAccount(ctx context.Context, _ openapi.GetAccountRequestObject) (openapi.GetAccountResponseObject, error) {
	account, err := s.Accounts.Get(ctx, UserID(ctx))
	return openapi.GetAccount200JSONResponse(account), err
}
