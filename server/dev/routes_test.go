package main

import (
	"log/slog"
	"net/http"
	"net/http/httptest"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/mail"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/testdb"
)

func startTestServer(t *testing.T) *apitest.Server {
	t.Helper()
	t.Parallel()
	server, err := startDevServer(t.Context(), testdb.New(t), settings{PhotoDirectory: t.TempDir(), LogLevel: slog.LevelError + 1})
	require.NoError(t, err)
	t.Cleanup(server.close)
	listener := httptest.NewServer(server.buildHandler(""))
	t.Cleanup(listener.Close)
	return apitest.Connect(t, server.App, listener.URL)
}

func setModes(client *apitest.Client, body string) apitest.Response {
	return client.Send(http.MethodPut, "/dev/stand-ins", "application/json", strings.NewReader(body))
}

func postEstimate(client *apitest.Client, name, value string) apitest.Response {
	return client.Post("/estimate", apitest.Object{name: value, "mealType": "lunch", "requestId": uuid.NewString()})
}

func TestEstimatorModeAppliesToOneAccount(t *testing.T) {
	server := startTestServer(t)
	client, other := server.SignUp(), server.SignUp()

	setModes(client, `{"estimator":"fail"}`)

	postEstimate(client, "text", "two eggs and toast").RequireError(http.StatusBadGateway, apperror.EstimateFailed)
	require.Equal(t, http.StatusOK, postEstimate(other, "text", "two eggs and toast").Status)
}

func TestSilentTranscriberReportsNoSpeech(t *testing.T) {
	client := startTestServer(t).SignUpSubscriber()
	setModes(client, `{"transcriber":"silent"}`)

	response := client.Send(http.MethodPost, "/transcribe", "audio/webm", strings.NewReader("\x1a\x45\xdf\xa3audio"))

	response.RequireError(http.StatusUnprocessableEntity, apperror.NoSpeech)
}

func TestUnknownModeIsRefused(t *testing.T) {
	client := startTestServer(t).SignUp()

	setModes(client, `{"estimator":"silent"}`).RequireError(http.StatusBadRequest, apperror.InvalidRequest)
}

func TestPhotoWithoutTextGetsSampleItems(t *testing.T) {
	client := startTestServer(t).SignUp()

	actual := apitest.Decode[openapi.EstimateResponse](postEstimate(client, "photoPath", client.CreatePhoto()))

	require.Equal(t, "Grilled salmon", actual.Items[0].Name)
}

func TestBillingRouteGrantsPro(t *testing.T) {
	client := startTestServer(t).SignUp()

	client.Post("/dev/billing", apitest.Object{"action": "grant", "plan": "monthly"})

	require.True(t, client.FetchAccount().Entitlement.Pro)
}

func TestBillingRouteExpiresPro(t *testing.T) {
	client := startTestServer(t).SignUpSubscriber()

	client.Post("/dev/billing", apitest.Object{"action": "expire"})

	require.False(t, client.FetchAccount().Entitlement.Pro)
}

func TestResetCodeReachesMailboxThroughQueue(t *testing.T) {
	client := startTestServer(t).SignUp()
	path := "/dev/mail?to=" + client.Account.Email

	client.Post("/auth/password-reset", apitest.Object{"email": client.Account.Email})

	require.Eventually(t, func() bool { return client.Get(path).Status == http.StatusOK }, 30*time.Second, 50*time.Millisecond)
	require.Regexp(t, `code is \d{6}`, apitest.Decode[mail.Message](client.Get(path)).Text)
}

func TestOtherTextIsEstimatedFromCatalog(t *testing.T) {
	client := startTestServer(t).SignUp()

	actual := apitest.Decode[openapi.EstimateResponse](postEstimate(client, "text", "150g chicken breast"))

	require.Len(t, actual.Items, 1)
	require.Equal(t, new(150.0), actual.Items[0].Grams)
}
