package api_test

import (
	"bytes"
	"io"
	"net/http"
	"net/http/httptest"
	"slices"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/openapi"
)

// whitespaceReader is an endless JSON prefix that counts the bytes read from it.
type whitespaceReader struct {
	byteCount int
}

func (r *whitespaceReader) Read(buffer []byte) (int, error) {
	r.byteCount += len(buffer)
	return copy(buffer, bytes.Repeat([]byte(" "), len(buffer))), nil
}

func TestOversizedBodyIsRefusedWithoutBeingBuffered(t *testing.T) {
	t.Parallel()
	const bodyBytes, unknownLength = 100 << 20, -1
	server := apitest.NewServer(t)
	token := server.SignUp().Token
	for _, row := range []struct {
		name, path       string
		contentLength    int64
		expectedMaxBytes int
	}{
		{"declared length", "/sync", bodyBytes, 0},
		{"chunked push", "/sync", unknownLength, 4<<20 + 1},
		{"chunked photo", "/photos?photoPath=" + uuid.NewString() + ".jpg", unknownLength, 5<<20 + 1},
		{"chunked recording", "/transcribe", unknownLength, 3<<20 + 1},
		{"chunked login", "/auth/login", unknownLength, 64<<10 + 1},
	} {
		t.Run(row.name, func(t *testing.T) {
			body := &whitespaceReader{}
			request := httptest.NewRequestWithContext(t.Context(), http.MethodPost, row.path, io.LimitReader(body, bodyBytes))
			request.ContentLength = row.contentLength
			request.Header = http.Header{"Authorization": {"Bearer " + token}, "Content-Type": {"application/json"}}
			actual := httptest.NewRecorder()

			server.Router.ServeHTTP(actual, request)

			assert.Equal(t, http.StatusRequestEntityTooLarge, actual.Code)
			assert.NotEmpty(t, actual.Header().Get("Retry-After"))
			assert.LessOrEqual(t, body.byteCount, row.expectedMaxBytes)
		})
	}
}

func TestPushWithTooManyJSONValuesIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).SignUp()
	for name, values := range map[string]string{
		"objects": strings.Repeat("{},", 60_000),
		"numbers": strings.Repeat("0,", 400_000),
	} {
		t.Run(name, func(*testing.T) {
			body := `{"deviceId": "phone", "unknown": [` + values + `0]}`

			actual := client.Send(http.MethodPost, "/sync", "application/json", strings.NewReader(body))

			actual.RequireError(http.StatusRequestEntityTooLarge, apperror.PayloadTooLarge)
		})
	}
}

func TestPunctuationInTextIsNotCountedAsJSONValues(t *testing.T) {
	t.Parallel()
	meal := apitest.BuildMeal().With("sourceText", `"`+strings.Repeat("{", 998)+`\`)

	actual := apitest.NewServer(t).SignUp().PushMeals(slices.Repeat([]apitest.Object{meal}, 200)...)

	assert.Equal(t, openapi.PushResultStatusAccepted, actual[0].Status)
}

func TestBodyOfAnotherMediaTypeIsRefused(t *testing.T) {
	t.Parallel()
	client := apitest.NewServer(t).NewClient("")

	actual := client.Send(http.MethodPost, "/auth/login", "application/x-www-form-urlencoded", strings.NewReader("email=ann"))

	actual.RequireError(http.StatusUnsupportedMediaType, apperror.UnsupportedMediaType)
}
