package ai

import (
	"io"
	"mime"
	"mime/multipart"
	"strings"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/transcription"
)

var testRecording = transcription.Recording{Data: []byte("audio bytes"), ContentType: "audio/mp4", FileName: "audio.m4a"}

func parseMultipartForm(t *testing.T, request recordedRequest) *multipart.Form {
	t.Helper()
	_, parameters, err := mime.ParseMediaType(request.header.Get("Content-Type"))
	require.NoError(t, err)
	form, err := multipart.NewReader(strings.NewReader(request.body), parameters["boundary"]).ReadForm(1 << 20)
	require.NoError(t, err)
	return form
}

func TestTranscribeSendsModelAndFormatWithoutLanguage(t *testing.T) {
	service := startStubService(t, stubResponse{200, `{"text":"two eggs"}`})
	expected := map[string][]string{"model": {"test-model"}, "response_format": {"json"}}

	_, err := NewTranscriber(service.config).Transcribe(t.Context(), testRecording)

	require.NoError(t, err)
	require.Equal(t, "/v1/audio/transcriptions", service.requests[0].path)
	require.Equal(t, expected, parseMultipartForm(t, service.requests[0]).Value)
}

func TestTranscribeSendsFileWithNameAndContentType(t *testing.T) {
	service := startStubService(t, stubResponse{200, `{"text":"two eggs"}`})

	_, err := NewTranscriber(service.config).Transcribe(t.Context(), testRecording)

	require.NoError(t, err)
	header := parseMultipartForm(t, service.requests[0]).File["file"][0]
	file, err := header.Open()
	require.NoError(t, err)
	data, err := io.ReadAll(file)
	require.NoError(t, err)
	actual := transcription.Recording{Data: data, ContentType: header.Header.Get("Content-Type"), FileName: header.Filename}
	require.Equal(t, testRecording, actual)
}

func TestTranscribeReturnsText(t *testing.T) {
	for body, expected := range map[string]string{`{"text":"phở bò"}`: "phở bò", `{"text":""}`: ""} {
		t.Run(body, func(t *testing.T) {
			service := startStubService(t, stubResponse{200, body})

			actual, err := NewTranscriber(service.config).Transcribe(t.Context(), testRecording)

			require.NoError(t, err)
			require.Equal(t, expected, actual)
		})
	}
}

func TestTranscribeFailsOnUnusableResponse(t *testing.T) {
	for name, response := range map[string]stubResponse{
		"no text field":      {200, `{}`},
		"null body":          {200, `null`},
		"truncated JSON":     {200, `{"text":"two`},
		"unsupported format": {400, `{"error":{"message":"unsupported audio","code":400}}`},
	} {
		t.Run(name, func(t *testing.T) {
			service := startStubService(t, response)

			_, err := NewTranscriber(service.config).Transcribe(t.Context(), testRecording)

			require.Error(t, err)
		})
	}
}
