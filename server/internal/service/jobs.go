package service

import (
	"context"
	"errors"
	"fmt"
	"math"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
)

const (
	jobLeaseDuration      = 15 * time.Second
	jobHeartbeatInterval  = 5 * time.Second
	jobBookkeepingTimeout = 5 * time.Second
	maxJobRetryDelay      = time.Hour
	// advancedJobRetryDelay outlasts a provider's per-minute rate limit.
	advancedJobRetryDelay = time.Minute
	sweepBatchSize        = 500
)

// errJobAdvanced marks a failed attempt that saved progress, which does not count against the job.
var errJobAdvanced = errors.New("attempt saved progress")

// jobDefinition describes one kind of job. run must be idempotent. recordFailure, when set, is
// called once no attempt is left or the error is permanent.
type jobDefinition struct {
	concurrency     int
	maxAttemptCount int
	run             func(ctx context.Context, job model.Job) error
	recordFailure   func(ctx context.Context, tx *transaction, job model.Job, errorCode string) error
}

func (s *Service) getJobDefinitions() map[model.JobKind]jobDefinition {
	return map[model.JobKind]jobDefinition{
		jobFollowUp: {concurrency: 8, maxAttemptCount: 14, run: s.runFollowUpJob},
		jobImport:   {concurrency: 4, maxAttemptCount: 3, run: s.runImportJob, recordFailure: recordImportFailure},
		jobMemory:   {concurrency: 8, maxAttemptCount: 180, run: s.runMemoryJob},
		jobReport:   {concurrency: 4, maxAttemptCount: 3, run: s.runReportJob, recordFailure: recordReportFailure},
	}
}

// GetJobConcurrency returns how many jobs of each kind one worker process runs at once.
func (s *Service) GetJobConcurrency() map[model.JobKind]int {
	concurrencyByKind := map[model.JobKind]int{}
	for kind, definition := range s.getJobDefinitions() {
		concurrencyByKind[kind] = definition.concurrency
	}
	return concurrencyByKind
}

// RunSweep deletes expired rows and enqueues every job that is due or whose worker died.
func (s *Service) RunSweep(ctx context.Context) error {
	now := s.getTime()
	if err := errors.Join(s.store.DeleteExpiredRows(ctx, now), s.store.DeleteExpiredTranscripts(ctx, now), s.store.DeleteExpiredImages(ctx, now)); err != nil {
		return err
	}
	for kind := range s.getJobDefinitions() {
		jobs, err := s.store.ListDueJobs(ctx, kind, now, sweepBatchSize)
		if err != nil {
			return err
		}
		for _, job := range jobs {
			if err := s.jobQueue.EnqueueJob(ctx, job); err != nil {
				return err
			}
		}
	}
	return nil
}

// RunJob makes one attempt at jobID. It does nothing when the job is finished, not due, or held by
// another worker, so duplicate deliveries are harmless.
func (s *Service) RunJob(ctx context.Context, jobID uuid.UUID) error {
	for ctx.Err() == nil {
		job, err := s.store.ClaimJob(ctx, jobID, s.getTime(), jobLeaseDuration)
		if err != nil {
			return ignoreNotFound(err)
		}
		// The next claim succeeds only if the job was scheduled again during this attempt.
		if err := s.runJobAttempt(ctx, job); err != nil {
			return err
		}
	}
	return nil
}

func (s *Service) runJobAttempt(ctx context.Context, job model.Job) error {
	definition := s.getJobDefinitions()[job.Kind]
	runErr := fmt.Errorf("attempt_count %d exceeds limit %d", job.AttemptCount, definition.maxAttemptCount)
	if job.AttemptCount <= definition.maxAttemptCount {
		leaseCtx, cancelLease := context.WithCancel(ctx)
		defer cancelLease()
		go s.renewJobLease(leaseCtx, job, cancelLease)
		runErr = classifyAnalysisError(definition.run(leaseCtx, job))
	}

	isShuttingDown := ctx.Err() != nil
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), jobBookkeepingTimeout)
	defer cancel()
	if runErr == nil {
		return s.finishJob(ctx, job)
	}
	if isShuttingDown {
		job.AttemptCount--
		return s.store.ReleaseJob(ctx, job)
	}
	return s.handleJobError(ctx, job, runErr)
}

func (s *Service) handleJobError(ctx context.Context, job model.Job, runErr error) error {
	s.dependencies.Logger.Warn("job attempt failed", "job_id", job.ID, "kind", job.Kind, "attempt_count", job.AttemptCount, "error", runErr)
	definition := s.getJobDefinitions()[job.Kind]
	codedError := model.ToCodedError(runErr)
	isTransient := codedError.Kind == model.KindInternal || codedError.Kind == model.KindUnavailable || codedError.Kind == model.KindLimited
	if isTransient && errors.Is(runErr, errJobAdvanced) {
		job.AttemptCount, job.RunAt = 0, s.getTime().Add(advancedJobRetryDelay)
		return s.store.ReleaseJob(ctx, job)
	}
	if isTransient && job.AttemptCount < definition.maxAttemptCount {
		delaySeconds := min(math.Pow(2, float64(job.AttemptCount-1)), maxJobRetryDelay.Seconds())
		job.RunAt = s.getTime().Add(time.Duration(delaySeconds) * time.Second)
		return s.store.ReleaseJob(ctx, job)
	}
	if definition.recordFailure != nil {
		err := s.runUserTransaction(ctx, job.UserID, func(tx *transaction) error {
			return definition.recordFailure(ctx, tx, job, codedError.Code)
		})
		if ignoreNotFound(err) != nil {
			return err
		}
	}
	return s.finishJob(ctx, job)
}

func (s *Service) finishJob(ctx context.Context, job model.Job) error {
	err := s.store.DeleteFinishedJob(ctx, job)
	if errors.Is(err, model.ErrNotFound) {
		return s.store.ReleaseJob(ctx, job)
	}
	return err
}

// renewJobLease runs until ctx ends, and cancels the attempt if its job was deleted or taken over.
func (s *Service) renewJobLease(ctx context.Context, job model.Job, cancelAttempt context.CancelFunc) {
	for {
		select {
		case <-ctx.Done():
			return
		case <-time.After(jobHeartbeatInterval):
			if errors.Is(s.store.ExtendJobLease(ctx, job, jobLeaseDuration), model.ErrNotFound) {
				cancelAttempt()
			}
		}
	}
}
