package ai

import (
	"bytes"
	"context"
	"errors"
	"fmt"

	"github.com/openai/openai-go/v3"

	"mealjot/server/internal/transcription"
)

// Transcriber implements transcription.Transcriber with the audio transcriptions route.
type Transcriber struct {
	transcriptions openai.AudioTranscriptionService
	model          string
}

// NewTranscriber returns a Transcriber for config.Model, which must accept m4a audio.
func NewTranscriber(config Config) *Transcriber {
	return &Transcriber{
		transcriptions: openai.NewAudioTranscriptionService(buildOptions(config)...),
		model:          config.Model,
	}
}

// Transcribe sends recording to the model, which detects the language. It runs until ctx ends.
func (t *Transcriber) Transcribe(ctx context.Context, recording transcription.Recording) (string, error) {
	reply, err := t.transcriptions.New(ctx, openai.AudioTranscriptionNewParams{
		File:           openai.File(bytes.NewReader(recording.Data), recording.FileName, recording.ContentType),
		Model:          t.model,
		ResponseFormat: openai.AudioResponseFormatJSON,
	})
	if err != nil {
		return "", fmt.Errorf("create transcription: %w", err)
	}
	if reply == nil || !reply.JSON.Text.Valid() {
		return "", errors.New("transcription reply has no text field")
	}
	return reply.Text, nil
}
