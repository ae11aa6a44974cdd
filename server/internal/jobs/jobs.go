// Package jobs runs periodic work through asynq.
package jobs

import (
	"context"
	"errors"
	"fmt"
	"log/slog"
	"os"
	"time"

	"github.com/hibiken/asynq"
)

const (
	workerCount = 2
	jobTimeout  = 4 * time.Minute
)

// Job is periodic work. It must be idempotent, because every replica schedules it and asynq
// delivers at least once. It reads its input from MySQL, so Redis holds no payload.
type Job struct {
	Name string
	Run  func(context.Context) error
}

// Settings says where and how often the jobs run.
type Settings struct {
	Redis    asynq.RedisConnOpt
	Queue    string
	Interval time.Duration
}

// Start schedules and processes jobs until stop is called. It outlasts a Redis outage, including
// one at startup.
func Start(settings Settings, logger *slog.Logger, jobs ...Job) (stop func(), err error) {
	scheduler := asynq.NewScheduler(settings.Redis, &asynq.SchedulerOpts{
		Logger:   asynqLogger{logger},
		LogLevel: asynq.WarnLevel,
		PostEnqueueFunc: func(_ *asynq.TaskInfo, err error) {
			if err != nil && !errors.Is(err, asynq.ErrDuplicateTask) {
				logger.Warn("a job was not enqueued", "error", err)
			}
		},
	})
	router := asynq.NewServeMux()
	for _, job := range jobs {
		router.HandleFunc(job.Name, func(ctx context.Context, _ *asynq.Task) error { return job.Run(ctx) })
		// The next period is the retry. Unique drops the copies that other replicas enqueue meanwhile.
		_, err := scheduler.Register("@every "+settings.Interval.String(), asynq.NewTask(job.Name, nil),
			asynq.Queue(settings.Queue), asynq.MaxRetry(0), asynq.Unique(settings.Interval), asynq.Timeout(jobTimeout))
		if err != nil {
			return nil, fmt.Errorf("schedule job %s: %w", job.Name, err)
		}
	}

	worker := asynq.NewServer(settings.Redis, asynq.Config{
		Concurrency: workerCount,
		Queues:      map[string]int{settings.Queue: 1},
		Logger:      asynqLogger{logger},
		LogLevel:    asynq.WarnLevel,
		ErrorHandler: asynq.ErrorHandlerFunc(func(ctx context.Context, task *asynq.Task, err error) {
			logger.ErrorContext(ctx, "job failed", "job", task.Type(), "error", err)
		}),
	})
	if err := worker.Start(router); err != nil {
		return nil, fmt.Errorf("start job worker: %w", err)
	}
	if err := scheduler.Start(); err != nil {
		worker.Shutdown()
		return nil, fmt.Errorf("start job scheduler: %w", err)
	}
	return func() {
		scheduler.Shutdown()
		worker.Shutdown()
	}, nil
}

// asynqLogger implements asynq.Logger.
type asynqLogger struct {
	logger *slog.Logger
}

func (l asynqLogger) Debug(args ...any) { l.logger.Debug(fmt.Sprint(args...)) }
func (l asynqLogger) Info(args ...any)  { l.logger.Info(fmt.Sprint(args...)) }
func (l asynqLogger) Warn(args ...any)  { l.logger.Warn(fmt.Sprint(args...)) }
func (l asynqLogger) Error(args ...any) { l.logger.Error(fmt.Sprint(args...)) }

func (l asynqLogger) Fatal(args ...any) {
	l.Error(args...)
	os.Exit(1)
}
