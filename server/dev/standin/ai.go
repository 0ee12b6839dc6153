// Package standin replaces the AI service, S3 and SMTP during development.
package standin

import (
	"context"
	"errors"
	"strings"
	"sync"
	"time"

	"github.com/google/uuid"

	"mealjot/server/internal/api"
	"mealjot/server/internal/estimate"
	"mealjot/server/internal/transcription"
)

// Mode selects how a stand-in behaves. The empty Mode is ModeOK.
type Mode string

// The values of Mode. ModeSilent applies only to the transcriber.
const (
	ModeOK     Mode = "ok"
	ModeFail   Mode = "fail"
	ModeSlow   Mode = "slow"
	ModeSilent Mode = "silent"
)

const (
	slowDelay = 5 * time.Second
	// SampleText has fixed items, and is the transcript of every recording.
	SampleText = "two eggs and toast"
)

var (
	sampleTextItems = []estimate.Item{
		{Name: "Egg", PortionText: "2 large", Grams: new(100.0), Kcal: 143, ProteinG: 12.6, CarbsG: 0.7, FatG: 9.5},
		{Name: "Toast", PortionText: "1 slice", Grams: new(27.0), Kcal: 79, ProteinG: 2.4, CarbsG: 14.7, FatG: 1.1},
	}
	samplePhotoItems = []estimate.Item{
		{Name: "Grilled salmon", PortionText: "1 fillet", Grams: new(150.0), Kcal: 309, ProteinG: 33.2, CarbsG: 0, FatG: 18.5},
		{Name: "White rice", PortionText: "1 cup", Grams: new(158.0), Kcal: 205, ProteinG: 4.3, CarbsG: 44.5, FatG: 0.4},
		{Name: "Broccoli", PortionText: "1 cup", Grams: new(156.0), Kcal: 55, ProteinG: 3.7, CarbsG: 11.2, FatG: 0.6},
	}
)

// SampleEstimator has fixed items for SampleText and for a photo without text.
type SampleEstimator struct {
	// TextEstimator handles every other text.
	TextEstimator estimate.Estimator
}

// Estimate implements estimate.Estimator.
func (e SampleEstimator) Estimate(ctx context.Context, input estimate.Input) ([]estimate.Item, error) {
	switch {
	case input.Text == "":
		return samplePhotoItems, nil
	case strings.EqualFold(strings.TrimSuffix(input.Text, "."), SampleText):
		return sampleTextItems, nil
	default:
		return e.TextEstimator.Estimate(ctx, input)
	}
}

// SampleTranscriber returns SampleText for every recording.
type SampleTranscriber struct{}

// Transcribe implements transcription.Transcriber.
func (SampleTranscriber) Transcribe(context.Context, transcription.Recording) (string, error) {
	return SampleText, nil
}

// Modes holds one Mode per account, so that browser tests can run in parallel.
type Modes struct {
	byUserID sync.Map
}

// Set changes the mode of userID. An empty mode changes nothing.
func (m *Modes) Set(userID uuid.UUID, mode Mode) {
	if mode != "" {
		m.byUserID.Store(userID, mode)
	}
}

// applyMode fails or waits as the requesting account's mode says, and returns that mode.
func (m *Modes) applyMode(ctx context.Context) (Mode, error) {
	stored, _ := m.byUserID.Load(api.UserID(ctx))
	mode, _ := stored.(Mode)
	if mode == ModeFail {
		return mode, errors.New("the stand-in is set to fail")
	}
	if mode == ModeSlow {
		select {
		case <-time.After(slowDelay):
		case <-ctx.Done():
		}
	}
	return mode, ctx.Err()
}

// SwitchableEstimator applies the account's Mode before it calls Next.
type SwitchableEstimator struct {
	Modes
	Next estimate.Estimator
}

// Estimate implements estimate.Estimator.
func (e *SwitchableEstimator) Estimate(ctx context.Context, input estimate.Input) ([]estimate.Item, error) {
	if _, err := e.applyMode(ctx); err != nil {
		return nil, err
	}
	return e.Next.Estimate(ctx, input)
}

// SwitchableTranscriber applies the account's Mode before it calls Next.
type SwitchableTranscriber struct {
	Modes
	Next transcription.Transcriber
}

// Transcribe implements transcription.Transcriber.
func (t *SwitchableTranscriber) Transcribe(ctx context.Context, recording transcription.Recording) (string, error) {
	if mode, err := t.applyMode(ctx); err != nil || mode == ModeSilent {
		return "", err
	}
	return t.Next.Transcribe(ctx, recording)
}
