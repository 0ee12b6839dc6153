// Package transcription turns a subscriber's voice recording into text. It stores nothing.
package transcription

import "context"

// Recording is an audio file held in memory.
type Recording struct {
	Data []byte
	// ContentType is "audio/mp4" or "audio/webm".
	ContentType string
	// FileName has the extension that matches ContentType.
	FileName string
}

// Transcriber returns the words spoken in a recording, or an empty string if there are none.
type Transcriber interface {
	Transcribe(ctx context.Context, recording Recording) (string, error)
}
