// Package job runs background work on asynq.
//
// A task has no payload. Each job reads its pending work from PostgreSQL and runs on a schedule,
// so a task that fails, or that Redis loses, only delays the work until the next run.
package job

import (
	"context"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"

	"mealjot/server/internal/metrics"
)

const (
	concurrency       = 8
	triggerTimeout    = time.Second
	taskCheckInterval = 250 * time.Millisecond
	// uniqueWindow merges the tasks that several instances schedule for the same minute.
	uniqueWindow = 30 * time.Second
)

// Job is a function that must be idempotent and safe to run concurrently with itself.
type Job struct {
	Name string
	// Schedule is a cron expression in UTC.
	Schedule string
	// Timeout is shorter than the interval, so that runs against an unresponsive service do not
	// occupy every worker. The next run continues the work.
	Timeout time.Duration
	Run     func(ctx context.Context) error
}

// Queue schedules and runs jobs. It needs no connection to start, and reconnects by itself.
type Queue struct {
	client    *asynq.Client
	server    *asynq.Server
	scheduler *asynq.Scheduler
	logger    *slog.Logger
	metrics   *metrics.Metrics
}

// NewQueue returns a Queue that runs nothing until Start.
func NewQueue(redis asynq.RedisConnOpt, logger *slog.Logger) *Queue {
	queue := &Queue{
		client:    asynq.NewClient(redis),
		scheduler: asynq.NewScheduler(redis, &asynq.SchedulerOpts{Logger: asynqLogger{logger}, LogLevel: asynq.WarnLevel}),
		logger:    logger,
	}
	queue.server = asynq.NewServer(redis, asynq.Config{
		Concurrency:       concurrency,
		TaskCheckInterval: taskCheckInterval,
		ErrorHandler:      asynq.ErrorHandlerFunc(queue.reportFailure),
		Logger:            asynqLogger{logger},
		LogLevel:          asynq.ErrorLevel,
	})
	return queue
}

// Start runs jobs on their schedules until Close.
func (q *Queue) Start(jobs []Job, metrics *metrics.Metrics) error {
	q.metrics = metrics
	mux := asynq.NewServeMux()
	for _, job := range jobs {
		// Exports the counter at zero, so that its first increase is visible.
		q.metrics.JobFailures.WithLabelValues(job.Name)
		mux.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error {
			ctx, cancel := context.WithTimeout(ctx, job.Timeout)
			defer cancel()
			if err := job.Run(ctx); err != nil {
				return err
			}
			q.metrics.JobLastSuccess.WithLabelValues(job.Name).SetToCurrentTime()
			return nil
		})
		if _, err := q.scheduler.Register(job.Schedule, newTask(job.Name), asynq.Unique(uniqueWindow)); err != nil {
			return fmt.Errorf("schedule job %q: %w", job.Name, err)
		}
	}
	if err := q.server.Start(mux); err != nil {
		return fmt.Errorf("start job workers: %w", err)
	}
	return q.scheduler.Start()
}

// Trigger asks for a run of the named job ahead of its schedule. A failure is only logged, since
// the next scheduled run does the same work.
func (q *Queue) Trigger(ctx context.Context, name string) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), triggerTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, newTask(name)); err != nil {
		q.logger.WarnContext(ctx, "enqueue job", "name", name, "error", err)
	}
}

// Close stops the schedules and waits briefly for running jobs.
func (q *Queue) Close() {
	q.scheduler.Shutdown()
	q.server.Shutdown()
	_ = q.client.Close()
}

func (q *Queue) reportFailure(ctx context.Context, task *asynq.Task, err error) {
	q.metrics.JobFailures.WithLabelValues(task.Type()).Inc()
	q.logger.ErrorContext(ctx, "job failed", "name", task.Type(), "error", err)
}

func newTask(name string) *asynq.Task {
	return asynq.NewTask(name, nil, asynq.MaxRetry(0))
}
