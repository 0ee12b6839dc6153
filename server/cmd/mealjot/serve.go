package main

import (
	"context"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"mealjot/server/internal/app"
	"mealjot/server/internal/config"
	"mealjot/server/internal/database"
	"mealjot/server/internal/httpserver"
)

const bcryptCost = 12

func serve(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	pool, err := database.Open(ctx, settings.Database.URL, settings.Database.PoolSize)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer pool.Close()
	application, err := app.Start(ctx, app.Options{
		Pool:           pool,
		Logger:         logger,
		Now:            time.Now,
		TokenSecret:    settings.TokenSecret,
		BcryptCost:     bcryptCost,
		TrustedProxies: settings.TrustedProxies,
	})
	if err != nil {
		return err
	}
	defer application.Close()

	apiListener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, fmt.Sprint(settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	logger.Info("listening", "api", apiListener.Addr().String(), "metrics", metricsListener.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, apiListener, application.Router) })
	group.Go(func() error { return httpserver.Serve(ctx, metricsListener, application.Metrics.Handler()) })
	return group.Wait()
}
