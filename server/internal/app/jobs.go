package app

import (
	"context"
	"errors"
	"sync"
	"time"

	"mealjot/server/internal/api"
	"mealjot/server/internal/job"
)

// The names of the background jobs.
const (
	JobSendResetCodes           = "send-reset-codes"
	JobCompleteAccountDeletions = "complete-account-deletions"
	JobDeleteUnreferencedPhotos = "delete-unreferenced-photos"
	JobDeleteExpiredRows        = "delete-expired-rows"
)

const (
	everyMinute     = "* * * * *"
	shortJobTimeout = 50 * time.Second
	longJobTimeout  = 20 * time.Minute
)

func listJobs(server *api.Server) []job.Job {
	return []job.Job{
		{Name: JobSendResetCodes, Schedule: everyMinute, Timeout: shortJobTimeout, Run: server.PasswordResets.SendCodes},
		{Name: JobCompleteAccountDeletions, Schedule: everyMinute, Timeout: shortJobTimeout, Run: combineSteps(
			server.AppleAccounts.RevokePendingTokens,
			server.Photos.PurgeDeletedAccounts,
		)},
		{Name: JobDeleteUnreferencedPhotos, Schedule: "17 * * * *", Timeout: longJobTimeout, Run: server.Photos.DeleteUnreferenced},
		{Name: JobDeleteExpiredRows, Schedule: "47 * * * *", Timeout: longJobTimeout, Run: combineSteps(
			server.Accounts.DeleteExpiredSessions,
			server.Accounts.Limiter.DeleteExpired,
			server.PasswordResets.DeleteExpired,
			server.AppleAccounts.DeleteExpired,
			server.Estimates.DeleteExpired,
		)},
	}
}

// combineSteps runs steps concurrently, so that one service's outage does not delay the work of another.
func combineSteps(steps ...func(context.Context) error) func(context.Context) error {
	return func(ctx context.Context) error {
		failures := make([]error, len(steps))
		var group sync.WaitGroup
		for index, step := range steps {
			group.Go(func() { failures[index] = step(ctx) })
		}
		group.Wait()
		return errors.Join(failures...)
	}
}
