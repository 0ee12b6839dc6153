package main

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/alicebob/miniredis/v2"
	"github.com/hibiken/asynq"
	"github.com/jackc/pgx/v5/pgxpool"
	"golang.org/x/crypto/bcrypt"

	"mealjot/server/dev/standin"
	"mealjot/server/internal/app"
	"mealjot/server/internal/job"
)

// Fixed, so that sessions survive a restart.
const tokenSecret = "mealjot-development-token-secret"

// devServer is the application with the stand-ins that the dev routes control.
type devServer struct {
	*app.App
	estimator   standin.SwitchableEstimator
	transcriber standin.SwitchableTranscriber
	mailbox     standin.Mailbox
	redis       *miniredis.Miniredis
	queue       *job.Queue
}

func startDevServer(ctx context.Context, pool *pgxpool.Pool, settings settings) (*devServer, error) {
	estimator, estimatorErr := standin.SelectEstimator(settings.AI)
	transcriber, transcriberErr := standin.SelectTranscriber(settings.AI)
	appleClient, appleErr := settings.Apple.NewClient()
	if err := errors.Join(estimatorErr, transcriberErr, appleErr); err != nil {
		return nil, err
	}
	redis, err := miniredis.Run()
	if err != nil {
		return nil, fmt.Errorf("start miniredis: %w", err)
	}
	logger := slog.New(slog.NewTextHandler(os.Stdout, &slog.HandlerOptions{Level: settings.LogLevel}))
	server := &devServer{
		estimator:   standin.SwitchableEstimator{Next: estimator},
		transcriber: standin.SwitchableTranscriber{Next: transcriber},
		mailbox:     standin.Mailbox{Output: os.Stdout},
		redis:       redis,
		queue:       job.NewQueue(asynq.RedisClientOpt{Addr: redis.Addr()}, logger),
	}
	server.App, err = app.Start(ctx, app.Options{
		Pool:        pool,
		Logger:      logger,
		Now:         time.Now,
		TokenSecret: tokenSecret,
		BcryptCost:  bcrypt.MinCost,
		Estimator:   &server.estimator,
		Transcriber: &server.transcriber,
		PhotoStore:  standin.PhotoDirectory(settings.PhotoDirectory),
		Mailer:      &server.mailbox,
		Apple:       appleClient,
		TriggerJob:  server.queue.Trigger,
	})
	if err != nil {
		return nil, err
	}
	return server, server.queue.Start(server.Jobs, server.Metrics)
}

func (s *devServer) close() {
	s.queue.Close()
	s.redis.Close()
	s.Close()
}
