package estimate_test

import (
	"context"
	"errors"
	"net/http"
	"sync"
	"sync/atomic"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"mealjot/server/internal/apitest"
	"mealjot/server/internal/apperror"
	"mealjot/server/internal/estimate"
)

func TestFirstEstimateIsFree(t *testing.T) {
	client := newFixture(t).SignUp()

	actual := requireItems(client, buildRequest())

	require.Equal(t, eggItems, actual)
	require.True(t, client.FetchAccount().FreeEstimateUsed)
}

func TestSecondEstimateNeedsSubscription(t *testing.T) {
	client := newFixture(t).SignUp()
	requireItems(client, buildRequest())

	response := client.Post("/estimate", buildRequest())

	response.RequireError(http.StatusPaymentRequired, apperror.SubscriptionRequired)
}

func TestFailureLeavesFreeEstimateAvailable(t *testing.T) {
	for name, result := range map[string]struct {
		items []estimate.Item
		err   error
	}{
		"error":         {nil, errors.New("model is unavailable")},
		"timeout":       {nil, context.DeadlineExceeded},
		"empty list":    {[]estimate.Item{}, nil},
		"negative kcal": {[]estimate.Item{{Name: "Egg", Kcal: -1}}, nil},
	} {
		t.Run(name, func(t *testing.T) {
			f := newFixture(t)
			client := f.SignUp()
			f.setResult(result.items, result.err)

			client.Post("/estimate", buildRequest()).RequireError(http.StatusBadGateway, apperror.EstimateFailed)

			f.setResult(eggItems, nil)
			require.Equal(t, eggItems, requireItems(client, buildRequest()))
		})
	}
}

func TestRetryReturnsStoredResult(t *testing.T) {
	f := newFixture(t)
	client, request := f.SignUp(), buildRequest()
	requireItems(client, request)
	f.setResult(nil, errors.New("the estimator must not be called again"))

	actual := requireItems(client, request)

	require.Equal(t, eggItems, actual)
}

func TestRetryWithOtherTextNeedsSubscription(t *testing.T) {
	client, request := newFixture(t).SignUp(), buildRequest()
	requireItems(client, request)

	response := client.Post("/estimate", request.With("text", "a pizza"))

	response.RequireError(http.StatusPaymentRequired, apperror.SubscriptionRequired)
}

func TestStoredResultIsNotReturnedToAnotherAccount(t *testing.T) {
	f := newFixture(t)
	other, request := f.SignUp(), buildRequest()
	requireItems(other, buildRequest())
	requireItems(f.SignUp(), request)

	response := other.Post("/estimate", request)

	response.RequireError(http.StatusPaymentRequired, apperror.SubscriptionRequired)
}

func (f *fixture) requestEstimate(ctx context.Context, client *apitest.Client) error {
	_, err := f.Estimates.Estimate(ctx, client.Account.ID, estimate.Request{ID: uuid.New(), Text: "two eggs"})
	return err
}

// runDuringNextEstimate calls action while the next estimate holds its reservation.
func (f *fixture) runDuringNextEstimate(action func()) {
	f.onEstimate = func(context.Context, estimate.Input) ([]estimate.Item, error) {
		f.setResult(eggItems, nil)
		action()
		return eggItems, nil
	}
}

func TestRequestDuringReservationConflicts(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	var response apitest.Response
	f.runDuringNextEstimate(func() { response = client.Post("/estimate", buildRequest()) })

	require.NoError(t, f.requestEstimate(t.Context(), client))

	response.RequireError(http.StatusConflict, apperror.EstimateInProgress)
}

func TestExpiredReservationIsReplacedByNextRequest(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	var secondErr error
	f.runDuringNextEstimate(func() {
		f.Clock.Advance(30 * time.Second)
		secondErr = f.requestEstimate(t.Context(), client)
	})

	firstErr := f.requestEstimate(t.Context(), client)

	require.NoError(t, secondErr)
	require.Equal(t, apperror.SubscriptionRequired, apperror.CodeOf(firstErr))
}

func TestCancelledRequestLeavesFreeEstimateAvailable(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	ctx, cancel := context.WithCancel(t.Context())
	f.runDuringNextEstimate(cancel)

	require.ErrorIs(t, f.requestEstimate(ctx, client), context.Canceled)

	require.Equal(t, eggItems, requireItems(client, buildRequest()))
}

func countParallelSuccesses(callCount int, call func() error) int64 {
	var successCount atomic.Int64
	var group sync.WaitGroup
	for range callCount {
		group.Go(func() {
			if call() == nil {
				successCount.Add(1)
			}
		})
	}
	group.Wait()
	return successCount.Load()
}

func TestRacingRequestsMakeOneAICall(t *testing.T) {
	f := newFixture(t)
	client := f.SignUp()
	var callCount atomic.Int64
	f.onEstimate = func(context.Context, estimate.Input) ([]estimate.Item, error) {
		callCount.Add(1)
		return eggItems, nil
	}

	successCount := countParallelSuccesses(25, func() error { return f.requestEstimate(t.Context(), client) })

	require.EqualValues(t, 1, successCount)
	require.EqualValues(t, 1, callCount.Load())
}
