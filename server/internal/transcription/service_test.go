package transcription_test

import (
	"bytes"
	"context"
	"errors"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/transcription"
)

var (
	m4aAudio  = []byte("\x00\x00\x00\x1cftypM4A audio")
	webmAudio = []byte("\x1a\x45\xdf\xa3audio")
)

type stubTranscriber struct {
	text       string
	err        error
	recordings []transcription.Recording
}

func (s *stubTranscriber) Transcribe(_ context.Context, recording transcription.Recording) (string, error) {
	s.recordings = append(s.recordings, recording)
	return s.text, s.err
}

func startServer(t *testing.T, transcriber *stubTranscriber) *apitest.Server {
	t.Helper()
	t.Parallel()
	return apitest.NewServer(t, func(options *app.Options) { options.Transcriber = transcriber })
}

func postAudio(client *apitest.Client, audio []byte) apitest.Response {
	return client.Send(http.MethodPost, "/transcribe", "audio/x-m4a", bytes.NewReader(audio))
}

func TestSubscriberGetsCleanTranscript(t *testing.T) {
	client := startServer(t, &stubTranscriber{text: " two eggs\x00\n"}).SignUpSubscriber()

	actual := apitest.Decode[openapi.Transcript](postAudio(client, m4aAudio))

	require.Equal(t, "two eggs", actual.Text)
}

func TestFormatIsReadFromBytes(t *testing.T) {
	transcriber := &stubTranscriber{text: "two eggs"}
	client := startServer(t, transcriber).SignUpSubscriber()
	expected := []transcription.Recording{
		{Data: m4aAudio, ContentType: "audio/mp4", FileName: "audio.m4a"},
		{Data: webmAudio, ContentType: "audio/webm", FileName: "audio.webm"},
	}

	postAudio(client, m4aAudio)
	postAudio(client, webmAudio)

	require.Equal(t, expected, transcriber.recordings)
}

func TestFreeAccountIsRefusedBeforeAICall(t *testing.T) {
	transcriber := &stubTranscriber{text: "two eggs"}
	client := startServer(t, transcriber).SignUp()

	response := postAudio(client, m4aAudio)

	response.RequireError(http.StatusPaymentRequired, apperror.SubscriptionRequired)
	require.Empty(t, transcriber.recordings)
}

func TestUnusableInputOrResultIsRefused(t *testing.T) {
	for name, row := range map[string]struct {
		audio          []byte
		transcriber    *stubTranscriber
		expectedStatus int
		expectedCode   apperror.Code
	}{
		"empty body":       {nil, &stubTranscriber{}, http.StatusUnsupportedMediaType, apperror.UnsupportedMediaType},
		"not audio":        {[]byte("<html></html>"), &stubTranscriber{}, http.StatusUnsupportedMediaType, apperror.UnsupportedMediaType},
		"punctuation only": {m4aAudio, &stubTranscriber{text: " ... "}, http.StatusUnprocessableEntity, apperror.NoSpeech},
		"service failure":  {m4aAudio, &stubTranscriber{err: errors.New("down")}, http.StatusBadGateway, apperror.TranscriptionFailed},
	} {
		t.Run(name, func(t *testing.T) {
			client := startServer(t, row.transcriber).SignUpSubscriber()

			postAudio(client, row.audio).RequireError(row.expectedStatus, row.expectedCode)
		})
	}
}

func postRecordings(client *apitest.Client, requestCount int) {
	for range requestCount {
		apitest.Decode[openapi.Transcript](postAudio(client, m4aAudio))
	}
}

func TestThirtyFirstTranscriptionInAMinuteIsRefused(t *testing.T) {
	client := startServer(t, &stubTranscriber{text: "two eggs"}).SignUpSubscriber()
	postRecordings(client, 30)

	postAudio(client, m4aAudio).RequireError(http.StatusTooManyRequests, apperror.RateLimited)
}
