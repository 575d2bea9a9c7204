package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

func (s *Store) newReportQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.newUserQuery(ctx, userID).Preload("Quotes", func(query *gorm.DB) *gorm.DB { return query.Order("id") })
}

// GetReport returns the report with reportID.
func (s *Store) GetReport(ctx context.Context, userID, reportID uuid.UUID) (model.DeepReport, error) {
	return takeRow[model.DeepReport](s.newReportQuery(ctx, userID).Where("id = ?", reportID))
}

// GetRequestedOrRunningReport returns the report that the client request requestID created, or
// else the relationship's running report.
func (s *Store) GetRequestedOrRunningReport(ctx context.Context, relationship model.Relationship, requestID uuid.UUID) (model.DeepReport, error) {
	return takeRow[model.DeepReport](s.newReportQuery(ctx, relationship.UserID).
		Where("request_id = ? OR (relationship_id = ? AND status = 'analysing')", requestID, relationship.ID).Order("created_at, id"))
}

// ListReports returns one page of the relationship's reports, newest first.
func (s *Store) ListReports(ctx context.Context, relationship model.Relationship, request model.PageRequest) (model.Page[model.DeepReport], error) {
	query := s.newReportQuery(ctx, relationship.UserID).Where("relationship_id = ?", relationship.ID)
	return findPage(query, "created_at", request, func(report model.DeepReport) sortKey {
		return sortKey{report.CreatedAt, report.ID}
	})
}

// DeleteFailedReport deletes the relationship's failed report, if it has one.
func (s *Store) DeleteFailedReport(ctx context.Context, relationship model.Relationship) error {
	return s.newQuery(ctx).Where("relationship_id = ? AND status = 'failed'", relationship.ID).Delete(&model.DeepReport{}).Error
}

// ListFinishedImports returns the relationship's latest limit finished imports, newest first.
func (s *Store) ListFinishedImports(ctx context.Context, relationship model.Relationship, limit int) ([]model.ChatImport, error) {
	return findRows[model.ChatImport](s.newQuery(ctx).
		Where("relationship_id = ? AND status = 'done'", relationship.ID).Order("created_at DESC, id DESC").Limit(limit))
}

// SituationSelection is the user messages that a report reads: the latest SituationLimit that are
// not imports, the latest SupportLimit that got a support message, and the last of each of SessionIDs.
type SituationSelection struct {
	SituationLimit int
	SupportLimit   int
	SessionIDs     []uuid.UUID
}

// ListSituationMessageIDs returns the IDs of the relationship's selected messages, newest first.
func (s *Store) ListSituationMessageIDs(ctx context.Context, relationship model.Relationship, selection SituationSelection) (messageIDs []uuid.UUID, err error) {
	newMessageQuery := func() *gorm.DB {
		return s.newQuery(ctx).Model(&model.Message{}).
			Where("session_id IN (SELECT id FROM sessions WHERE relationship_id = ?)", relationship.ID).Order("created_at DESC, id DESC")
	}
	situationIDs := newMessageQuery().Select("id").
		Where("role = 'user' AND NOT EXISTS (SELECT FROM chat_imports WHERE message_id = messages.id)").Limit(selection.SituationLimit)
	supportIDs := newMessageQuery().Select("reply_to_id").
		Where("role = 'assistant' AND NOT EXISTS (SELECT FROM readings WHERE message_id = messages.id)").Limit(selection.SupportLimit)
	lastIDs := s.newQuery(ctx).Model(&model.Message{}).Select("DISTINCT ON (session_id) id").
		Where("role = 'user' AND session_id IN ?", selection.SessionIDs).Order("session_id, created_at DESC, id DESC")
	err = newMessageQuery().Where("id IN (?) OR id IN (?) OR id IN (?)", situationIDs, supportIDs, lastIDs).Pluck("id", &messageIDs).Error
	return messageIDs, err
}

// CountExistingMessages returns how many of messageIDs have not been deleted.
func (s *Store) CountExistingMessages(ctx context.Context, userID uuid.UUID, messageIDs []uuid.UUID) (int, error) {
	return countRows[model.Message](s.newUserQuery(ctx, userID).Where("id IN ?", messageIDs))
}
