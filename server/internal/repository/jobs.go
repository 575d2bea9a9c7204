package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

// Leases use PostgreSQL's clock, which all workers share.
const hasNoLease = "(lease_expires_at IS NULL OR lease_expires_at <= now())"

// ScheduleJob inserts job, or restarts the existing job of its kind and subject.
func (s *Store) ScheduleJob(ctx context.Context, job model.Job) (model.Job, error) {
	return takeRow[model.Job](s.newQuery(ctx).Raw(`
		INSERT INTO jobs (id, user_id, kind, subject_id, run_at, revision, attempt_count) VALUES (?, ?, ?, ?, ?, 0, 0)
		ON CONFLICT (kind, subject_id) DO UPDATE SET run_at = excluded.run_at, revision = jobs.revision + 1, attempt_count = 0
		RETURNING *`, job.ID, job.UserID, job.Kind, job.SubjectID, job.RunAt))
}

// ListDueJobs returns up to limit jobs of kind that are due and that no worker holds.
func (s *Store) ListDueJobs(ctx context.Context, kind model.JobKind, now time.Time, limit int) ([]model.Job, error) {
	return findRows[model.Job](s.newQuery(ctx).Where("kind = ? AND run_at <= ? AND "+hasNoLease, kind, now).Order("run_at").Limit(limit))
}

// QueueDepth is the number of waiting jobs of one kind.
type QueueDepth struct {
	Kind     model.JobKind
	JobCount int
}

// ListQueueDepths counts the due jobs that no worker holds. A kind with none is omitted.
func (s *Store) ListQueueDepths(ctx context.Context) ([]QueueDepth, error) {
	return findRows[QueueDepth](s.newQuery(ctx).Raw("SELECT kind, count(*) AS job_count FROM jobs WHERE run_at <= now() AND " + hasNoLease + " GROUP BY kind"))
}

// ClaimJob leases a due job and counts the attempt. Only one of several concurrent callers succeeds.
func (s *Store) ClaimJob(ctx context.Context, jobID uuid.UUID, now time.Time, leaseDuration time.Duration) (model.Job, error) {
	return takeRow[model.Job](s.newQuery(ctx).Raw(`
		UPDATE jobs SET lease_id = ?, lease_expires_at = ?, attempt_count = attempt_count + 1
		WHERE id = ? AND run_at <= ? AND `+hasNoLease+` RETURNING *`, model.NewID(), buildLeaseExpiry(leaseDuration), jobID, now))
}

// ExtendJobLease returns model.ErrNotFound when the lease was lost or the job was deleted.
func (s *Store) ExtendJobLease(ctx context.Context, job model.Job, leaseDuration time.Duration) error {
	return requireAffectedRow(s.newLeaseQuery(ctx, job).Update("lease_expires_at", buildLeaseExpiry(leaseDuration)))
}

// ReleaseJob ends the lease. It stores job.RunAt and job.AttemptCount unless the job was scheduled
// again in the meantime.
func (s *Store) ReleaseJob(ctx context.Context, job model.Job) error {
	return s.newLeaseQuery(ctx, job).Updates(map[string]any{
		"lease_id":         nil,
		"lease_expires_at": nil,
		"run_at":           gorm.Expr("CASE WHEN revision = ? THEN ? ELSE run_at END", job.Revision, job.RunAt),
		"attempt_count":    gorm.Expr("CASE WHEN revision = ? THEN ? ELSE attempt_count END", job.Revision, job.AttemptCount),
	}).Error
}

// DeleteFinishedJob returns model.ErrNotFound when the job was scheduled again while it ran.
func (s *Store) DeleteFinishedJob(ctx context.Context, job model.Job) error {
	return requireAffectedRow(s.newLeaseQuery(ctx, job).Where("revision = ?", job.Revision).Delete(&model.Job{}))
}

func (s *Store) newLeaseQuery(ctx context.Context, job model.Job) *gorm.DB {
	return s.newQuery(ctx).Model(&model.Job{}).Where("id = ? AND lease_id = ?", job.ID, job.LeaseID)
}

func buildLeaseExpiry(leaseDuration time.Duration) any {
	return gorm.Expr("now() + make_interval(secs => ?)", leaseDuration.Seconds())
}
