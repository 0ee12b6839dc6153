package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"net"
	"os"
	"time"

	"github.com/caarlos0/env/v11"
	"golang.org/x/sync/errgroup"

	"mealjot/server/internal/ai"
	"mealjot/server/internal/app"
	"mealjot/server/internal/config"
	"mealjot/server/internal/database"
	"mealjot/server/internal/httpserver"
	"mealjot/server/internal/job"
)

const bcryptCost = 12

func serve(ctx context.Context) error {
	settings, err := config.Load(env.ToMap(os.Environ()))
	if err != nil {
		return err
	}
	logger := slog.New(slog.NewJSONHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel.Level}))
	redisOptions, redisErr := settings.ParseRedisURL()
	photoStore, s3Err := settings.S3.NewStore()
	mailer, smtpErr := settings.SMTP.NewSender()
	appleClient, appleErr := settings.Apple.NewClient()
	if err := errors.Join(redisErr, s3Err, smtpErr, appleErr); err != nil {
		return err
	}
	pool, err := database.Open(ctx, settings.Database.URL, settings.Database.PoolSize)
	if err != nil {
		return fmt.Errorf("open DATABASE_URL: %w", err)
	}
	defer pool.Close()
	job.RouteRedisLogs(logger)
	queue := job.NewQueue(redisOptions, logger)
	defer queue.Close()
	application, err := app.Start(ctx, app.Options{
		Pool:           pool,
		Logger:         logger,
		Now:            time.Now,
		TokenSecret:    settings.TokenSecret,
		BcryptCost:     bcryptCost,
		TrustedProxies: settings.TrustedProxies,
		Estimator:      ai.NewEstimator(settings.AI.EstimatorConfig()),
		Transcriber:    ai.NewTranscriber(settings.AI.TranscriberConfig()),
		PhotoStore:     photoStore,
		Mailer:         mailer,
		Apple:          appleClient,
		TriggerJob:     queue.Trigger,
	})
	if err != nil {
		return err
	}
	defer application.Close()
	if err := queue.Start(application.Jobs, application.Metrics); err != nil {
		return err
	}
	return listenAndServe(ctx, application, settings)
}

func listenAndServe(ctx context.Context, application *app.App, settings config.Config) error {
	apiListener, err := net.Listen("tcp", net.JoinHostPort(settings.Host, fmt.Sprint(settings.Port)))
	if err != nil {
		return fmt.Errorf("listen on HOST and PORT: %w", err)
	}
	metricsListener, err := net.Listen("tcp", settings.MetricsAddress)
	if err != nil {
		return fmt.Errorf("listen on METRICS_ADDRESS: %w", err)
	}
	application.Logger.Info("listening", "api", apiListener.Addr().String(), "metrics", metricsListener.Addr().String())
	group, ctx := errgroup.WithContext(ctx)
	group.Go(func() error { return httpserver.Serve(ctx, apiListener, application.Router) })
	group.Go(func() error { return httpserver.Serve(ctx, metricsListener, application.Metrics.Handler()) })
	return group.Wait()
}
