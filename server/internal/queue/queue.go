// Package queue carries job IDs to the workers through asynq. PostgreSQL holds the jobs, their
// attempts and their schedule, so a lost task only delays its job until the next sweep.
package queue

import (
	"context"
	"errors"
	"time"

	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"lammah/internal/model"
)

const (
	// deduplicationPeriod keeps each sweep from enqueuing a waiting job again.
	deduplicationPeriod = 15 * time.Second
	taskTimeout         = 6 * time.Hour
)

// Queue enqueues jobs under one Redis namespace.
type Queue struct {
	client    *asynq.Client
	namespace string
}

// New builds a Queue on redisClient, which the caller closes.
func New(redisClient redis.UniversalClient, namespace string) *Queue {
	return &Queue{client: asynq.NewClientFromRedisClient(redisClient), namespace: namespace}
}

// GetName returns the name of the asynq queue of kind.
func GetName(namespace string, kind model.JobKind) string {
	return namespace + ":" + string(kind)
}

// EnqueueJob adds a task whose payload is the job's ID.
func (q *Queue) EnqueueJob(ctx context.Context, job model.Job) error {
	_, err := q.client.EnqueueContext(ctx, asynq.NewTask(string(job.Kind), []byte(job.ID.String())),
		asynq.Queue(GetName(q.namespace, job.Kind)),
		asynq.Unique(deduplicationPeriod),
		asynq.MaxRetry(0),
		asynq.Timeout(taskTimeout),
	)
	if errors.Is(err, asynq.ErrDuplicateTask) {
		return nil
	}
	return err
}
