package api

import (
	"bytes"
	"context"

	"mealjot/server/internal/openapi"
)

// UploadPhoto handles POST /photos.
func (s *Server) UploadPhoto(ctx context.Context, request openapi.UploadPhotoRequestObject) (openapi.UploadPhotoResponseObject, error) {
	data, err := readBinaryBody(request.Body)
	if err != nil {
		return nil, err
	}
	path := request.Params.PhotoPath
	return openapi.UploadPhoto200JSONResponse{PhotoPath: path}, s.Photos.Upload(ctx, UserID(ctx), path, data)
}

// GetPhoto handles GET /photos/{photoPath}.
func (s *Server) GetPhoto(ctx context.Context, request openapi.GetPhotoRequestObject) (openapi.GetPhotoResponseObject, error) {
	data, err := s.Photos.Get(ctx, UserID(ctx), request.PhotoPath)
	return openapi.GetPhoto200ImageJpegResponse{Body: bytes.NewReader(data), ContentLength: int64(len(data))}, err
}

// CheckPhoto handles HEAD /photos/{photoPath}.
func (s *Server) CheckPhoto(ctx context.Context, request openapi.CheckPhotoRequestObject) (openapi.CheckPhotoResponseObject, error) {
	return openapi.CheckPhoto200Response{}, s.Photos.Retain(ctx, UserID(ctx), request.PhotoPath)
}
