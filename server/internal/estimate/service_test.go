package estimate_test

import (
	"context"
	"errors"
	"net/http"
	"strings"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/prometheus/client_golang/prometheus/testutil"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/app"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/estimate"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/photo/phototest"
)

var eggItems = []estimate.Item{{Name: "Egg", PortionText: "2 large", Grams: new(100.0), Kcal: 143, ProteinG: 12.6}}

// fixture is a server whose estimator returns eggItems until a test replaces onEstimate.
type fixture struct {
	*apitest.Server
	onEstimate func(ctx context.Context, input estimate.Input) ([]estimate.Item, error)
}

func newFixture(t *testing.T) *fixture {
	t.Helper()
	t.Parallel()
	f := &fixture{}
	f.setResult(eggItems, nil)
	f.Server = apitest.NewServer(t, func(options *app.Options) {
		options.Estimator = f
		options.PhotoStore = phototest.StartS3(t)
	})
	return f
}

func (f *fixture) Estimate(ctx context.Context, input estimate.Input) ([]estimate.Item, error) {
	return f.onEstimate(ctx, input)
}

func (f *fixture) setResult(items []estimate.Item, err error) {
	f.onEstimate = func(context.Context, estimate.Input) ([]estimate.Item, error) { return items, err }
}

func buildRequest() apitest.Object {
	return apitest.Object{"text": "two eggs", "mealType": "breakfast", "requestId": uuid.NewString()}
}

func requireItems(client *apitest.Client, request apitest.Object) []estimate.Item {
	return apitest.Decode[openapi.EstimateResponse](client.Post("/estimate", request)).Items
}

func TestSubscriberKeepsFreeEstimate(t *testing.T) {
	client := newFixture(t).SignUpSubscriber()

	requireItems(client, buildRequest())
	actual := requireItems(client, buildRequest())

	require.Equal(t, eggItems, actual)
	require.False(t, client.FetchAccount().FreeEstimateUsed)
}

func TestExpiredSubscriberIsRefused(t *testing.T) {
	f := newFixture(t)
	client := f.SignUpSubscriber()
	f.Clock.Advance(31 * 24 * time.Hour)
	requireItems(client, buildRequest())

	response := client.Post("/estimate", buildRequest())

	response.RequireError(http.StatusPaymentRequired, apperror.SubscriptionRequired)
}

func TestEstimatorReceivesTextAndPhoto(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	var actual estimate.Input
	f.onEstimate = func(_ context.Context, input estimate.Input) ([]estimate.Item, error) {
		actual = input
		return eggItems, nil
	}
	expected := estimate.Input{Text: "two eggs", MealType: "breakfast", Photo: phototest.EncodeJPEG(t, 8, 8)}

	requireItems(client, buildRequest().With("photoPath", client.CreatePhoto()))

	require.Equal(t, expected, actual)
}

func TestPhotoOfAnotherAccountIsRefused(t *testing.T) {
	f := newFixture(t)
	path := f.SignUp().CreatePhoto()
	client := f.SignUp()

	response := client.Post("/estimate", buildRequest().Without("text").With("photoPath", path))

	response.RequireError(http.StatusNotFound, apperror.PhotoNotFound)
	require.False(t, client.FetchAccount().FreeEstimateUsed)
}

func TestInvalidRequestIsRefused(t *testing.T) {
	for name, request := range map[string]apitest.Object{
		"blank text":            buildRequest().With("text", " \n"),
		"1,001 characters":      buildRequest().With("text", strings.Repeat("a", 1001)),
		"path with a directory": buildRequest().With("photoPath", "../"+uuid.NewString()+".jpg"),
	} {
		t.Run(name, func(t *testing.T) {
			client := newFixture(t).SignUp()

			response := client.Post("/estimate", request)

			response.RequireError(http.StatusBadRequest, apperror.InvalidRequest)
			require.False(t, client.FetchAccount().FreeEstimateUsed)
		})
	}
}

func TestLongNameIsShortened(t *testing.T) {
	f := newFixture(t)
	f.setResult([]estimate.Item{{Name: strings.Repeat("a", 90)}}, nil)

	actual := requireItems(f.SignUp(), buildRequest())

	require.Equal(t, []estimate.Item{{Name: strings.Repeat("a", 79) + "…"}}, actual)
}

func TestEstimatorDeadlineIsInsideAppTimeout(t *testing.T) {
	f := newFixture(t)
	var isBounded bool
	f.onEstimate = func(ctx context.Context, _ estimate.Input) ([]estimate.Item, error) {
		deadline, hasDeadline := ctx.Deadline()
		isBounded = hasDeadline && time.Until(deadline) <= 25*time.Second
		return eggItems, nil
	}

	requireItems(f.SignUp(), buildRequest())

	require.True(t, isBounded)
}

func TestFailedEstimateIsCounted(t *testing.T) {
	f := newFixture(t)
	f.setResult(nil, errors.New("model is unavailable"))

	f.SignUp().Post("/estimate", buildRequest())

	require.Equal(t, 1.0, testutil.ToFloat64(f.Metrics.AIFailures.WithLabelValues("estimate")))
}

func sendEstimates(client *apitest.Client, requestCount int) {
	for range requestCount {
		requireItems(client, buildRequest())
	}
}

func TestThirtyFirstEstimateInAMinuteIsRefused(t *testing.T) {
	client := newFixture(t).SignUpSubscriber()
	sendEstimates(client, 30)

	response := client.Post("/estimate", buildRequest())

	response.RequireError(http.StatusTooManyRequests, apperror.RateLimited)
	require.Equal(t, "60", response.Header.Get("Retry-After"))
}
