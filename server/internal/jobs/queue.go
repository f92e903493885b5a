// Package jobs runs background work through asynq. A job can run more than
// once, so every handler is idempotent.
package jobs

import (
	"context"
	"encoding/json"
	"fmt"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"
)

const (
	// UrgentSuffix, after the name of a queue, names the asynq queue of its urgent jobs.
	UrgentSuffix = ":urgent"

	enqueueTimeout = 2 * time.Second
)

// Job is one unit of background work.
type Job struct {
	Type string
	// Payload is encoded as JSON.
	Payload any
	// Deadline, unless zero, is the time after which the job no longer runs.
	Deadline time.Time
	// IsUrgent puts the job ahead of all waiting jobs that are not.
	IsUrgent bool
}

// Queue accepts jobs for the workers.
type Queue struct {
	client *asynq.Client
	name   string
}

// NewQueue returns the queue called name. The caller closes connection.
func NewQueue(connection *redis.Client, name string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(connection), name: name}
}

// Enqueue stores job in Redis.
func (q *Queue) Enqueue(ctx context.Context, job Job) error {
	payload, err := json.Marshal(job.Payload)
	if err != nil {
		return fmt.Errorf("encode payload of job %s: %w", job.Type, err)
	}
	queueName := q.name
	if job.IsUrgent {
		queueName += UrgentSuffix
	}
	options := []asynq.Option{asynq.Queue(queueName)}
	if !job.Deadline.IsZero() {
		options = append(options, asynq.Deadline(job.Deadline))
	}
	ctx, cancel := context.WithTimeout(ctx, enqueueTimeout)
	defer cancel()
	if _, err := q.client.EnqueueContext(ctx, asynq.NewTask(job.Type, payload), options...); err != nil {
		return fmt.Errorf("enqueue job %s: %w", job.Type, err)
	}
	return nil
}
