package photo_test

import (
	"bytes"
	"image"
	"image/png"
	"net/http"
	"testing"

	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/photo/phototest"
)

const testPath = "0b9f3c1e-5d2a-4c7b-8e6f-1a2b3c4d5e6f.jpg"

type fixture struct {
	*apitest.Server
	s3     *phototest.S3
	client *apitest.Client
}

func newFixture(t *testing.T) fixture {
	t.Helper()
	t.Parallel()
	s3 := phototest.StartS3(t)
	server := apitest.NewServer(t, func(options *app.Options) { options.PhotoStore = s3 })
	return fixture{Server: server, s3: s3, client: server.SignUp()}
}

func sendHead(client *apitest.Client, path string) int {
	return client.Send(http.MethodHead, "/photos/"+path, "", nil).Status
}

func TestOwnerDownloadsUploadedPhoto(t *testing.T) {
	f := newFixture(t)
	expected := phototest.EncodeJPEG(t, 1280, 960)
	f.client.PostPhoto(testPath, expected)

	actual := f.client.Get("/photos/" + testPath)

	require.Equal(t, "image/jpeg", actual.Header.Get("Content-Type"))
	require.Equal(t, expected, actual.Body)
}

func TestRepeatedUploadSucceeds(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()

	response := f.client.PostPhoto(path, phototest.EncodeJPEG(t, 8, 8))

	require.Equal(t, http.StatusOK, response.Status)
}

func TestHeadReportsWhetherPhotoExists(t *testing.T) {
	f := newFixture(t)

	require.Equal(t, http.StatusOK, sendHead(f.client, f.client.CreatePhoto()))
	require.Equal(t, http.StatusNotFound, sendHead(f.client, testPath))
}

func TestAnotherAccountCannotReadPhoto(t *testing.T) {
	f := newFixture(t)
	path, other := f.client.CreatePhoto(), f.SignUp()

	other.Get("/photos/"+path).RequireError(http.StatusNotFound, apperror.PhotoNotFound)
	require.Equal(t, http.StatusNotFound, sendHead(other, path))
}

func TestAnotherAccountCannotOverwritePhoto(t *testing.T) {
	f := newFixture(t)
	expected := phototest.EncodeJPEG(t, 8, 8)
	f.client.PostPhoto(testPath, expected)

	require.Equal(t, http.StatusOK, f.SignUp().PostPhoto(testPath, phototest.EncodeJPEG(t, 16, 16)).Status)

	require.Equal(t, expected, f.client.Get("/photos/"+testPath).Body)
}

func TestInvalidPhotoIsRefused(t *testing.T) {
	var pngFile bytes.Buffer
	require.NoError(t, png.Encode(&pngFile, image.NewGray(image.Rect(0, 0, 8, 8))))
	jpegFile := phototest.EncodeJPEG(t, 256, 256)
	for name, data := range map[string][]byte{
		"empty":     {},
		"PNG":       pngFile.Bytes(),
		"truncated": jpegFile[:len(jpegFile)-100],
		"too wide":  phototest.EncodeJPEG(t, 4097, 1),
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)

			f.client.PostPhoto(testPath, data).RequireError(http.StatusBadRequest, apperror.InvalidPhoto)

			require.Equal(t, http.StatusNotFound, sendHead(f.client, testPath))
		})
	}
}

func TestPathOutsidePatternIsRefused(t *testing.T) {
	f := newFixture(t)

	response := f.client.PostPhoto("../"+testPath, phototest.EncodeJPEG(t, 8, 8))

	response.RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}

func TestStoreOutageIsNotReportedAsMissingPhoto(t *testing.T) {
	f := newFixture(t)
	path := f.client.CreatePhoto()
	f.s3.IsFailing.Store(true)

	f.client.Get("/photos/"+path).RequireError(http.StatusServiceUnavailable, apperror.ServiceUnavailable)
	require.Equal(t, http.StatusServiceUnavailable, sendHead(f.client, path))
}

func TestUploadDuringStoreOutageIsNotAcknowledged(t *testing.T) {
	f := newFixture(t)
	f.s3.IsFailing.Store(true)

	response := f.client.PostPhoto(testPath, phototest.EncodeJPEG(t, 8, 8))

	response.RequireError(http.StatusServiceUnavailable, apperror.ServiceUnavailable)
}
