package service

import (
	"cmp"
	"context"
	"errors"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// defaultReportPageSize is small because a page holds whole reports with their quotes.
const defaultReportPageSize = 5

// ListDeepReports returns one page of a relationship's reports, newest first. It needs no plan.
func (s *Service) ListDeepReports(ctx context.Context, userID, relationshipID uuid.UUID, request model.PageRequest) (model.Page[model.DeepReport], error) {
	relationship, err := s.store.GetRelationship(ctx, userID, relationshipID)
	if err != nil {
		return model.Page[model.DeepReport]{}, err
	}
	request.Limit = cmp.Or(request.Limit, defaultReportPageSize)
	return s.store.ListReports(ctx, relationship, request)
}

// CreateDeepReport starts a report's job. A repeated requestID, or any request while the
// relationship has a running report, returns the existing report.
func (s *Service) CreateDeepReport(ctx context.Context, userID, relationshipID, requestID uuid.UUID) (report model.DeepReport, err error) {
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		relationship, err := tx.GetRelationship(ctx, userID, relationshipID)
		if err != nil {
			return err
		}
		report, err = tx.GetRequestedOrRunningReport(ctx, relationship, requestID)
		if errors.Is(err, model.ErrNotFound) {
			report, err = tx.startReport(ctx, relationship, requestID)
		}
		return err
	})
	return report, err
}

// startReport reserves one report and schedules its job. The new report replaces a failed one.
func (tx *transaction) startReport(ctx context.Context, relationship model.Relationship, requestID uuid.UUID) (model.DeepReport, error) {
	report := model.DeepReport{
		ID:             model.NewID(),
		UserID:         tx.user.ID,
		RelationshipID: relationship.ID,
		RequestID:      requestID,
		Status:         model.ReportAnalysing,
		CreatedAt:      tx.now,
	}
	request := analysisRequest{requestID: report.ID, relationshipID: &relationship.ID, kind: model.QuotaReports}
	reservation, err := tx.reserveQuota(ctx, request, jobReservationLifetime)
	if err != nil {
		return report, err
	}
	report.ReservationID = reservation.ID
	// Insufficient material rolls the reservation back.
	if _, err := tx.loadReportMaterial(ctx, relationship); err != nil {
		return report, err
	}
	if err := tx.DeleteFailedReport(ctx, relationship); err != nil {
		return report, err
	}
	if err := tx.CreateRow(ctx, &report); err != nil {
		return report, err
	}
	return report, tx.addJob(ctx, jobReport, report.ID, tx.now)
}

// DeleteDeepReport deletes a report, and cancels its job without charge if that is running.
func (s *Service) DeleteDeepReport(ctx context.Context, userID, reportID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		report, err := tx.GetReport(ctx, userID, reportID)
		if err != nil {
			return err
		}
		if err := releaseReservation(ctx, tx.Store, userID, report.ReservationID); err != nil {
			return err
		}
		tx.addEvent(topicDeepReports, report.RelationshipID)
		return tx.DeleteRow(ctx, &report)
	})
}
