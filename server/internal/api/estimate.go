package api

import (
	"context"
	"errors"

	"mealjot/server/internal/openapi"
)

// EstimateMeal handles POST /estimate.
func (s *Server) EstimateMeal(ctx context.Context, request openapi.EstimateMealRequestObject) (openapi.EstimateMealResponseObject, error) {
	return nil, errors.ErrUnsupported
}

// TranscribeRecording handles POST /transcribe.
func (s *Server) TranscribeRecording(ctx context.Context, request openapi.TranscribeRecordingRequestObject) (openapi.TranscribeRecordingResponseObject, error) {
	return nil, errors.ErrUnsupported
}
