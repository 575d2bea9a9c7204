// Package worker runs queued jobs and the periodic sweep.
package worker

import (
	"context"
	"fmt"
	"log/slog"
	"sync"
	"time"

	"github.com/google/uuid"
	"github.com/hibiken/asynq"
	"github.com/redis/go-redis/v9"

	"lammah/internal/config"
	"lammah/internal/queue"
	"lammah/internal/service"
)

const taskCheckInterval = 200 * time.Millisecond

// Worker consumes every job kind. Each kind has its own asynq server, so that long imports cannot
// occupy the slots of follow-ups.
type Worker struct {
	Service     *service.Service
	RedisClient redis.UniversalClient
	Config      config.Config
	Logger      *slog.Logger
}

// Run blocks until ctx ends. Running jobs then stop and release their leases for another worker.
func (w Worker) Run(ctx context.Context) error {
	var shutdowns sync.WaitGroup
	defer shutdowns.Wait()
	ctx, cancel := context.WithCancel(ctx)
	defer cancel()

	for kind, concurrency := range w.Service.GetJobConcurrency() {
		server := asynq.NewServerFromRedisClient(w.RedisClient, asynq.Config{
			Concurrency:       concurrency,
			Queues:            map[string]int{queue.GetName(w.Config.RedisNamespace, kind): 1},
			TaskCheckInterval: taskCheckInterval,
			BaseContext:       func() context.Context { return ctx },
			Logger:            asynqLogger{w.Logger},
			LogLevel:          asynq.WarnLevel,
		})
		if err := server.Start(asynq.HandlerFunc(w.handleTask)); err != nil {
			return fmt.Errorf("start worker for %s jobs: %w", kind, err)
		}
		shutdowns.Go(func() {
			<-ctx.Done()
			server.Shutdown()
		})
	}
	for {
		if err := w.Service.RunSweep(ctx); err != nil && ctx.Err() == nil {
			w.Logger.Warn("sweep failed", "error", err)
		}
		select {
		case <-ctx.Done():
			return nil
		case <-time.After(w.Config.SweepInterval):
		}
	}
}

// handleTask reports success to asynq in every case, because the job's row decides about retries.
func (w Worker) handleTask(ctx context.Context, task *asynq.Task) error {
	jobID, err := uuid.ParseBytes(task.Payload())
	if err == nil {
		err = w.Service.RunJob(ctx, jobID)
	}
	if err != nil && ctx.Err() == nil {
		w.Logger.Error("job bookkeeping failed", "job_id", jobID, "kind", task.Type(), "error", err)
	}
	return nil
}
