package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/model"
	"lammah/internal/realtime"
	"lammah/internal/safety"
)

const (
	jobReport        model.JobKind  = "report"
	topicDeepReports realtime.Topic = "deepReports"
)

// reportRun is the state that one attempt at a report starts from.
type reportRun struct {
	report      model.DeepReport
	reservation model.QuotaReservation
	profile     analysis.Profile
	material    analysis.ReportMaterial
}

// runReportJob writes the report job.SubjectID. Only its progress is stored before the last step.
func (s *Service) runReportJob(ctx context.Context, job model.Job) error {
	run, err := s.startReportRun(ctx, job)
	if err != nil || run.report.Status != model.ReportAnalysing {
		return ignoreNotFound(err)
	}
	result, err := s.newReservedJobAnalyzer(run.reservation).WriteReport(ctx, analysis.ReportJob{
		Profile:      run.profile,
		RequestedAt:  run.report.CreatedAt,
		Material:     run.material,
		SaveProgress: func(completedStepCount int) error { return s.saveReportProgress(ctx, run, completedStepCount) },
	})
	if err == nil && !result.NeedsSupport() {
		result.SupportRisk, err = s.reloadSupportRisk(ctx, run.report)
	}
	if err != nil {
		return err
	}
	_, err = finishAnalysis(ctx, s, run.reservation, result, run.storeResult)
	return err
}

// reloadSupportRisk finds a support message that arrived while the report was being written.
func (s *Service) reloadSupportRisk(ctx context.Context, report model.DeepReport) (risk safety.Risk, err error) {
	err = s.runUserTransaction(ctx, report.UserID, func(tx *transaction) error {
		situations, err := tx.loadReportSituations(ctx, model.Relationship{ID: report.RelationshipID})
		risk = analysis.ReportMaterial{Situations: situations}.FindRecentSupportRisk(tx.now)
		return err
	})
	return risk, err
}

func (s *Service) startReportRun(ctx context.Context, job model.Job) (run reportRun, err error) {
	err = s.runUserTransaction(ctx, job.UserID, func(tx *transaction) (err error) {
		if run.report, err = tx.GetReport(ctx, job.UserID, job.SubjectID); err != nil || run.report.Status != model.ReportAnalysing {
			return err
		}
		if run.reservation, err = getActiveReservation(ctx, tx.Store, tx.user, run.report.ReservationID); err != nil {
			return err
		}
		relationship, err := tx.GetRelationship(ctx, job.UserID, run.report.RelationshipID)
		if err != nil {
			return err
		}
		// The memory repeats the material, and the user can erase it while the job runs.
		relationship.MemorySummary = ""
		run.profile = analysis.NewProfile(tx.user, relationship)
		run.material, err = tx.loadReportMaterial(ctx, relationship)
		return err
	})
	return run, err
}

func (s *Service) saveReportProgress(ctx context.Context, run reportRun, completedStepCount int) error {
	return s.runUserTransaction(ctx, run.report.UserID, func(tx *transaction) error {
		if _, err := getActiveReservation(ctx, tx.Store, tx.user, run.reservation.ID); err != nil {
			return err
		}
		if err := run.checkMaterialExists(ctx, tx); err != nil {
			return err
		}
		run.report.CompletedStepCount = completedStepCount
		return tx.saveReport(ctx, run.report, "CompletedStepCount")
	})
}

// checkMaterialExists cancels the run once the user has deleted any of its material.
func (r reportRun) checkMaterialExists(ctx context.Context, tx *transaction) error {
	messageIDs := r.material.ListMessageIDs()
	messageCount, err := tx.CountExistingMessages(ctx, tx.user.ID, messageIDs)
	if err == nil && messageCount < len(messageIDs) {
		return errAnalysisCancelled
	}
	return err
}

func (r reportRun) storeResult(ctx context.Context, tx *transaction, result analysis.Result[analysis.Report]) (uuid.UUID, error) {
	if err := r.checkMaterialExists(ctx, tx); err != nil {
		return uuid.Nil, err
	}
	if err := tx.recordActivity(ctx, r.report.RelationshipID); err != nil {
		return uuid.Nil, err
	}
	r.report.Status, r.report.SupportRisk = model.ReportDone, result.SupportRisk
	if result.NeedsSupport() {
		return r.report.ID, tx.storeReportSupport(ctx, r.report)
	}
	for _, quote := range result.Value.Quotes {
		quote.ID, quote.DeepReportID = model.NewID(), r.report.ID
		if err := tx.CreateRow(ctx, &quote); err != nil {
			return uuid.Nil, err
		}
	}
	r.report.Content = &result.Value.Content
	return r.report.ID, tx.saveReport(ctx, r.report, "Status", "Content")
}

// storeReportSupport stores a support message, which cancels the relationship's pending follow-up.
func (tx *transaction) storeReportSupport(ctx context.Context, report model.DeepReport) error {
	if err := tx.cancelFollowUp(ctx, model.Session{RelationshipID: report.RelationshipID}); err != nil {
		return err
	}
	tx.addEvent(topicFollowUps, report.RelationshipID)
	return tx.saveReport(ctx, report, "Status", "SupportRisk")
}

// recordReportFailure releases the quota.
func recordReportFailure(ctx context.Context, tx *transaction, job model.Job, errorCode string) error {
	report, err := tx.GetReport(ctx, job.UserID, job.SubjectID)
	if err != nil || report.Status != model.ReportAnalysing {
		return err
	}
	if err := releaseReservation(ctx, tx.Store, job.UserID, report.ReservationID); err != nil {
		return err
	}
	report.Status, report.ErrorCode = model.ReportFailed, errorCode
	return tx.saveReport(ctx, report, "Status", "ErrorCode")
}

func (tx *transaction) saveReport(ctx context.Context, report model.DeepReport, fieldNames ...string) error {
	tx.addEvent(topicDeepReports, report.RelationshipID)
	return tx.UpdateFields(ctx, &report, fieldNames...)
}
