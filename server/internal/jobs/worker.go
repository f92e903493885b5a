package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"log/slog"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	concurrency   = 4
	pollInterval  = 200 * time.Millisecond
	maxRetryDelay = 10 * time.Minute
)

// Worker runs the jobs of one queue.
type Worker struct {
	connection *redis.Client
	queueName  string
	handlers   *asynq.ServeMux
	intervals  map[string]time.Duration
}

// NewWorker returns a worker without handlers. The caller closes connection.
func NewWorker(connection *redis.Client, queueName string) *Worker {
	return &Worker{
		connection: connection,
		queueName:  queueName,
		handlers:   asynq.NewServeMux(),
		intervals:  map[string]time.Duration{},
	}
}

// Handle registers handle for jobType. A job whose handler fails is retried.
func Handle[Payload any](worker *Worker, jobType string, handle func(context.Context, Payload) error) {
	worker.handlers.HandleFunc(jobType, func(ctx context.Context, task *asynq.Task) error {
		var payload Payload
		if err := json.Unmarshal(task.Payload(), &payload); err != nil {
			return fmt.Errorf("decode payload: %w: %w", err, asynq.SkipRetry)
		}
		return handle(ctx, payload)
	})
}

// Schedule registers handle for jobType, which has no payload, and enqueues it
// once per interval. Queue.Enqueue can request an earlier run.
func (w *Worker) Schedule(jobType string, interval time.Duration, handle func(context.Context) error) {
	w.intervals[jobType] = interval
	w.handlers.HandleFunc(jobType, func(ctx context.Context, _ *asynq.Task) error { return handle(ctx) })
}

// Run processes jobs until ctx ends, then waits for the running ones.
func (w *Worker) Run(ctx context.Context) error {
	scheduler := asynq.NewSchedulerFromRedisClient(w.connection, &asynq.SchedulerOpts{LogLevel: asynq.FatalLevel})
	for jobType, interval := range w.intervals {
		task := asynq.NewTask(jobType, nil, asynq.Queue(w.queueName), asynq.MaxRetry(0))
		if _, err := scheduler.Register("@every "+interval.String(), task); err != nil {
			return fmt.Errorf("schedule job %s: %w", jobType, err)
		}
	}
	if err := scheduler.Start(); err != nil {
		return fmt.Errorf("start scheduler: %w", err)
	}
	defer scheduler.Shutdown()

	server := asynq.NewServerFromRedisClient(w.connection, asynq.Config{
		Concurrency:              concurrency,
		Queues:                   map[string]int{w.queueName + UrgentSuffix: 2, w.queueName: 1},
		StrictPriority:           true,
		TaskCheckInterval:        pollInterval,
		DelayedTaskCheckInterval: time.Second,
		RetryDelayFunc:           computeRetryDelay,
		ErrorHandler:             asynq.ErrorHandlerFunc(logFailure),
		LogLevel:                 asynq.WarnLevel,
	})
	if err := server.Start(w.handlers); err != nil {
		return fmt.Errorf("start worker: %w", err)
	}
	defer server.Shutdown()

	<-ctx.Done()
	return nil
}

// computeRetryDelay starts at one second, because a user may be waiting.
func computeRetryDelay(retryCount int, _ error, _ *asynq.Task) time.Duration {
	return min(time.Second<<retryCount, maxRetryDelay)
}

func logFailure(_ context.Context, task *asynq.Task, err error) {
	slog.Error("job failed", "type", task.Type(), "error", err)
}
