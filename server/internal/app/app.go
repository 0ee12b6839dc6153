// Package app assembles the server from the parts that an entry point supplies.
package app

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/go-chi/chi/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"mealjot/server/internal/account"
	"mealjot/server/internal/aiusage"
	"mealjot/server/internal/api"
	"mealjot/server/internal/apple"
	"mealjot/server/internal/estimate"
	"mealjot/server/internal/job"
	"mealjot/server/internal/journal"
	"mealjot/server/internal/mail"
	"mealjot/server/internal/metrics"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/photo"
	"mealjot/server/internal/ratelimit"
	"mealjot/server/internal/realtime"
	"mealjot/server/internal/subscription"
	"mealjot/server/internal/transcription"
)

// Options are the parts that differ between production, development and tests.
type Options struct {
	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	Now            func() time.Time
	TokenSecret    string
	BcryptCost     int
	TrustedProxies []string

	Estimator   estimate.Estimator
	Transcriber transcription.Transcriber
	PhotoStore  photo.Store
	Mailer      mail.Sender
	// Apple is nil when Sign in with Apple is off.
	Apple *apple.Client
	// TriggerJob asks for an early run of the named entry of App.Jobs.
	TriggerJob func(ctx context.Context, name string)
}

// App is a running server instance without its HTTP listener.
type App struct {
	*api.Server
	Router        *chi.Mux
	Subscriptions *subscription.Service
	// Jobs are for the entry point to run.
	Jobs []job.Job
}

// Start assembles an App and starts its background work. The caller must Close it.
func Start(ctx context.Context, options Options) (*App, error) {
	spec, err := openapi.GetSpec()
	if err != nil {
		return nil, fmt.Errorf("load OpenAPI document: %w", err)
	}
	limiter := ratelimit.NewLimiter(options.Pool, options.Now)
	accounts := &account.Service{
		Pool:        options.Pool,
		Limiter:     limiter,
		Now:         options.Now,
		TokenSecret: []byte(options.TokenSecret),
		BcryptCost:  options.BcryptCost,
	}
	hub, err := realtime.StartHub(ctx, options.Pool, accounts, options.Logger)
	if err != nil {
		return nil, err
	}
	meter := &aiusage.Meter{Limiter: limiter, Metrics: metrics.New()}
	photos := &photo.Service{Pool: options.Pool, Now: options.Now, Store: options.PhotoStore}
	server := &api.Server{
		Spec:           spec,
		Logger:         options.Logger,
		Metrics:        meter.Metrics,
		Pool:           options.Pool,
		TrustedProxies: options.TrustedProxies,
		Accounts:       accounts,
		Journal:        journal.NewService(options.Pool, spec, accounts, options.Now, hub.PublishChange),
		Realtime:       hub,
		Photos:         photos,
		Estimates: &estimate.Service{
			Pool: options.Pool, Now: options.Now, Accounts: accounts, Photos: photos, Meter: meter, Estimator: options.Estimator,
		},
		Transcriptions: &transcription.Service{Accounts: accounts, Meter: meter, Transcriber: options.Transcriber},
		AppleAccounts:  &account.AppleAccounts{Accounts: accounts, Client: options.Apple},
		PasswordResets: &account.PasswordResets{Accounts: accounts, Mailer: options.Mailer, OnRequest: func(ctx context.Context) {
			options.TriggerJob(ctx, JobSendResetCodes)
		}},
		AccountDeleter: &account.Deleter{Accounts: accounts, OnDelete: func(ctx context.Context) {
			options.TriggerJob(ctx, JobCompleteAccountDeletions)
		}},
	}
	router, err := api.NewRouter(server)
	if err != nil {
		hub.Close()
		return nil, err
	}
	return &App{
		Server:        server,
		Router:        router,
		Subscriptions: &subscription.Service{Pool: options.Pool, Now: options.Now},
		Jobs:          listJobs(server),
	}, nil
}

// Close stops the background work and disconnects realtime clients.
func (a *App) Close() {
	a.Realtime.Close()
}
