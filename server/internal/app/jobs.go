package app

import (
	"context"
	"errors"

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

const everyMinute = "* * * * *"

func listJobs(server *api.Server) []job.Job {
	return []job.Job{
		{Name: JobSendResetCodes, Schedule: everyMinute, Run: server.PasswordResets.SendCodes},
		{Name: JobCompleteAccountDeletions, Schedule: everyMinute, Run: combineSteps(
			server.AppleAccounts.RevokePendingTokens,
			server.Photos.PurgeDeletedAccounts,
		)},
		{Name: JobDeleteUnreferencedPhotos, Schedule: "17 * * * *", Run: server.Photos.DeleteUnreferenced},
		{Name: JobDeleteExpiredRows, Schedule: "47 * * * *", Run: combineSteps(
			server.Accounts.DeleteExpiredSessions,
			server.Accounts.Limiter.DeleteExpired,
			server.PasswordResets.DeleteExpired,
			server.AppleAccounts.DeleteExpired,
			server.Estimates.DeleteExpired,
		)},
	}
}

// combineSteps runs every step, so that one service's outage does not delay the work of another.
func combineSteps(steps ...func(context.Context) error) func(context.Context) error {
	return func(ctx context.Context) error {
		var failures []error
		for _, step := range steps {
			failures = append(failures, step(ctx))
		}
		return errors.Join(failures...)
	}
}
