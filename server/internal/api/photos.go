package api

import (
	"context"
	"errors"

	"mealjot/server/internal/openapi"
)

// UploadPhoto handles POST /photos.
func (s *Server) UploadPhoto(ctx context.Context, request openapi.UploadPhotoRequestObject) (openapi.UploadPhotoResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// GetPhoto handles GET /photos/{photoPath}.
func (s *Server) GetPhoto(ctx context.Context, request openapi.GetPhotoRequestObject) (openapi.GetPhotoResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// CheckPhoto handles HEAD /photos/{photoPath}.
func (s *Server) CheckPhoto(ctx context.Context, request openapi.CheckPhotoRequestObject) (openapi.CheckPhotoResponseObject, error) {
	return nil, errors.ErrUnsupported
}
