package api

import (
	"context"
	"errors"

	"mealjot/server/internal/openapi"
)

// SearchFoods handles GET /foods.
func (s *Server) SearchFoods(ctx context.Context, request openapi.SearchFoodsRequestObject) (openapi.SearchFoodsResponseObject, error) {
	return nil, errors.ErrUnsupported
}
