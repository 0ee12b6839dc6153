package transcription

import (
	"bytes"
	"context"
	"strings"
	"unicode"

	"github.com/google/uuid"

	"mealjot/server/internal/account"
	"mealjot/server/internal/aiusage"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/subscription"
)

// An MP4 file starts with the 4-byte size of its "ftyp" box; a WebM file with the EBML magic.
const mp4BoxSizeBytes = 4

var webmMagic = []byte{0x1a, 0x45, 0xdf, 0xa3}

// Service transcribes recordings for subscribers.
type Service struct {
	Accounts    *account.Service
	Meter       *aiusage.Meter
	Transcriber Transcriber
}

// Transcribe returns the words in audio, an m4a or WebM file.
func (s *Service) Transcribe(ctx context.Context, userID uuid.UUID, audio []byte) (string, error) {
	ctx, cancel := context.WithTimeout(ctx, aiusage.Timeout)
	defer cancel()

	user, err := s.Accounts.Get(ctx, userID)
	if err != nil {
		return "", err
	}
	if !user.Entitlement.Pro {
		return "", subscription.ErrRequired
	}
	recording, err := identifyRecording(audio)
	if err != nil {
		return "", err
	}
	if err := s.Meter.Allow(ctx, userID); err != nil {
		return "", err
	}
	var text string
	err = s.Meter.Measure(ctx, "transcribe", func() (err error) {
		text, err = s.Transcriber.Transcribe(ctx, recording)
		return err
	})
	if err != nil {
		return "", apperror.Wrap(apperror.TranscriptionFailed, "the transcriber gave no usable result", err)
	}
	if !strings.ContainsFunc(text, isLetterOrDigit) {
		return "", apperror.New(apperror.NoSpeech, "the recording contains no speech")
	}
	return strings.TrimSpace(strings.ReplaceAll(text, "\x00", "")), nil
}

// identifyRecording reads the bytes, because platforms disagree on the media type of m4a.
func identifyRecording(audio []byte) (Recording, error) {
	switch {
	case len(audio) > mp4BoxSizeBytes && bytes.HasPrefix(audio[mp4BoxSizeBytes:], []byte("ftyp")):
		return Recording{Data: audio, ContentType: "audio/mp4", FileName: "audio.m4a"}, nil
	case bytes.HasPrefix(audio, webmMagic):
		return Recording{Data: audio, ContentType: "audio/webm", FileName: "audio.webm"}, nil
	default:
		return Recording{}, apperror.New(apperror.UnsupportedMediaType, "request body is not an m4a or WebM file")
	}
}

func isLetterOrDigit(character rune) bool {
	return unicode.IsLetter(character) || unicode.IsDigit(character)
}
