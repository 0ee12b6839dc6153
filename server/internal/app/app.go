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
	"mealjot/server/internal/api"
	"mealjot/server/internal/journal"
	"mealjot/server/internal/metrics"
	"mealjot/server/internal/openapi"
	"mealjot/server/internal/ratelimit"
	"mealjot/server/internal/realtime"
)

// Options are the parts that differ between production, development and tests.
type Options struct {
	Pool           *pgxpool.Pool
	Logger         *slog.Logger
	Now            func() time.Time
	TokenSecret    string
	BcryptCost     int
	TrustedProxies []string
}

// App is a running server instance without its HTTP listener.
type App struct {
	*api.Server
	Router *chi.Mux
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
	server := &api.Server{
		Spec:           spec,
		Logger:         options.Logger,
		Metrics:        metrics.New(),
		Pool:           options.Pool,
		TrustedProxies: options.TrustedProxies,
		Accounts:       accounts,
		Journal:        &journal.Service{Pool: options.Pool, Schemas: spec.Components.Schemas, Now: options.Now, OnChange: hub.PublishChange},
		Realtime:       hub,
	}
	router, err := api.NewRouter(server)
	if err != nil {
		hub.Close()
		return nil, err
	}
	return &App{Server: server, Router: router}, nil
}

// Close stops the background work and disconnects realtime clients.
func (a *App) Close() {
	a.Realtime.Close()
}
