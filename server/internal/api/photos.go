package api

import (
	"bytes"
	"context"
	"io"

	"mealjot/server/internal/apperror"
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

// readBinaryBody reads a body that enforceSpec has limited to the operation's x-max-body-bytes.
func readBinaryBody(body io.Reader) ([]byte, error) {
	data, err := io.ReadAll(body)
	if err != nil {
		return nil, apperror.Wrap(apperror.InvalidRequest, "request body is incomplete", err)
	}
	return data, nil
}
