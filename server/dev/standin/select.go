package standin

import (
	"fmt"

	"mealjot/server/dev/textestimator"
	"mealjot/server/internal/ai"
	"mealjot/server/internal/catalog"
	"mealjot/server/internal/config"
	"mealjot/server/internal/estimate"
	"mealjot/server/internal/transcription"
)

// SelectEstimator returns the real client if AI_MODEL is set, and the stand-in otherwise.
func SelectEstimator(settings config.AI) (estimate.Estimator, error) {
	if settings.Model != "" {
		return ai.NewEstimator(settings.EstimatorConfig()), settings.ValidateEstimator()
	}
	foods, err := catalog.Load()
	if err != nil {
		return nil, fmt.Errorf("load food catalog: %w", err)
	}
	return SampleEstimator{TextEstimator: textestimator.New(foods)}, nil
}

// SelectTranscriber returns the real client if TRANSCRIPTION_MODEL is set, and the stand-in otherwise.
func SelectTranscriber(settings config.AI) (transcription.Transcriber, error) {
	if settings.TranscriptionModel != "" {
		return ai.NewTranscriber(settings.TranscriberConfig()), settings.ValidateTranscriber()
	}
	return SampleTranscriber{}, nil
}
