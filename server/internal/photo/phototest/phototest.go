// Package phototest provides an S3 server and JPEG files for tests.
package phototest

import (
	"bytes"
	"image"
	"image/jpeg"
	"net/http"
	"net/http/httptest"
	"sync/atomic"
	"testing"

	"github.com/johannesboyne/gofakes3"
	"github.com/johannesboyne/gofakes3/backend/s3mem"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/photo"
)

const bucket = "photos"

// S3 is a photo.Store connected to an in-memory S3 server.
type S3 struct {
	*photo.S3Store
	// IsFailing makes the server refuse every request.
	IsFailing atomic.Bool
}

// StartS3 runs an S3 server until the test ends.
func StartS3(t testing.TB) *S3 {
	t.Helper()
	backend := s3mem.New()
	require.NoError(t, backend.CreateBucket(bucket))
	handler := gofakes3.New(backend).Server()
	s3 := &S3{}
	server := httptest.NewServer(http.HandlerFunc(func(w http.ResponseWriter, r *http.Request) {
		if s3.IsFailing.Load() {
			// minio-go retries a 5xx with a delay, but not a 403.
			w.WriteHeader(http.StatusForbidden)
			return
		}
		handler.ServeHTTP(w, r)
	}))
	t.Cleanup(server.Close)
	store, err := photo.NewS3Store(photo.S3Config{
		URL: server.URL, Region: "us-east-1", Bucket: bucket, AccessKeyID: "key", SecretAccessKey: "secret",
	})
	require.NoError(t, err)
	s3.S3Store = store
	return s3
}

// EncodeJPEG returns a black image.
func EncodeJPEG(t testing.TB, width, height int) []byte {
	t.Helper()
	var buffer bytes.Buffer
	require.NoError(t, jpeg.Encode(&buffer, image.NewGray(image.Rect(0, 0, width, height)), nil))
	return buffer.Bytes()
}
