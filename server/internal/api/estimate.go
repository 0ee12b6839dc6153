package api

import (
	"context"

	"mealjot/server/internal/estimate"
	"mealjot/server/internal/openapi"
)

// EstimateMeal handles POST /estimate.
func (s *Server) EstimateMeal(ctx context.Context, request openapi.EstimateMealRequestObject) (openapi.EstimateMealResponseObject, error) {
	body := request.Body
	items, err := s.Estimates.Estimate(ctx, UserID(ctx), estimate.Request{
		ID:        body.RequestID,
		Text:      getStringOrEmpty(body.Text),
		PhotoPath: getStringOrEmpty(body.PhotoPath),
		MealType:  string(body.MealType),
	})
	return openapi.EstimateMeal200JSONResponse{Items: items}, err
}

// TranscribeRecording handles POST /transcribe.
func (s *Server) TranscribeRecording(ctx context.Context, request openapi.TranscribeRecordingRequestObject) (openapi.TranscribeRecordingResponseObject, error) {
	audio, err := readBinaryBody(request.Body)
	if err != nil {
		return nil, err
	}
	text, err := s.Transcriptions.Transcribe(ctx, UserID(ctx), audio)
	return openapi.TranscribeRecording200JSONResponse{Text: text}, err
}

func getStringOrEmpty(value *string) string {
	if value == nil {
		return ""
	}
	return *value
}
