package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// GetImport returns the import with importID.
func (s *Store) GetImport(ctx context.Context, userID, importID uuid.UUID) (model.ChatImport, error) {
	return takeRow[model.ChatImport](s.newUserQuery(ctx, userID).Where("id = ?", importID))
}

// ListImports returns one page, newest first. A zero relationshipID selects every relationship.
func (s *Store) ListImports(ctx context.Context, userID, relationshipID uuid.UUID, request model.PageRequest) (model.Page[model.ChatImport], error) {
	query := s.newUserQuery(ctx, userID).Where(&model.ChatImport{RelationshipID: relationshipID})
	return findPage(query, "created_at", request, func(chatImport model.ChatImport) sortKey {
		return sortKey{chatImport.CreatedAt, chatImport.ID}
	})
}

// ListUnfinishedImports returns the user's imports that are running or can be retried.
func (s *Store) ListUnfinishedImports(ctx context.Context, userID uuid.UUID) ([]model.ChatImport, error) {
	return findRows[model.ChatImport](s.newUserQuery(ctx, userID).Where("status IN ('ready', 'analysing') OR retry_expires_at IS NOT NULL"))
}

// GetImportTranscript returns the raw messages of chatImport.
func (s *Store) GetImportTranscript(ctx context.Context, chatImport model.ChatImport) (model.ImportTranscript, error) {
	return takeRow[model.ImportTranscript](s.newQuery(ctx).Where("import_id = ?", chatImport.ID))
}

// DeleteImportTranscript deletes the raw messages of chatImport, if it has any.
func (s *Store) DeleteImportTranscript(ctx context.Context, chatImport model.ChatImport) error {
	return s.newQuery(ctx).Delete(&model.ImportTranscript{ImportID: chatImport.ID}).Error
}

// DeleteExpiredTranscripts deletes the raw messages and checkpoints of every failed import whose
// retry period ended by now.
func (s *Store) DeleteExpiredTranscripts(ctx context.Context, now time.Time) error {
	return s.newQuery(ctx).Exec(`
		WITH expired AS (UPDATE chat_imports SET retry_expires_at = NULL WHERE retry_expires_at <= ? RETURNING id),
		checkpoints AS (DELETE FROM import_checkpoints WHERE import_id IN (SELECT id FROM expired))
		DELETE FROM import_transcripts WHERE import_id IN (SELECT id FROM expired)`, now).Error
}

// ListImportCheckpoints returns the checkpoints of chatImport by level, then index.
func (s *Store) ListImportCheckpoints(ctx context.Context, chatImport model.ChatImport) ([]model.ImportCheckpoint, error) {
	return findRows[model.ImportCheckpoint](s.newQuery(ctx).Where("import_id = ?", chatImport.ID).Order("level, index"))
}

// ListImportSummaries returns the highest level of summaries of a finished import, oldest first.
func (s *Store) ListImportSummaries(ctx context.Context, chatImport model.ChatImport) ([]model.ChatSummary, error) {
	checkpoints, err := findRows[model.ImportCheckpoint](s.newQuery(ctx).
		Where("import_id = ? AND level = (SELECT max(level) FROM import_checkpoints WHERE import_id = ?)", chatImport.ID, chatImport.ID).
		Order("index"))
	summaries := make([]model.ChatSummary, len(checkpoints))
	for index, checkpoint := range checkpoints {
		summaries[index] = checkpoint.Summary
	}
	return summaries, err
}

// AddImportCheckpoint stores checkpoint and counts its step, unless it is already stored.
func (s *Store) AddImportCheckpoint(ctx context.Context, checkpoint model.ImportCheckpoint) error {
	result := s.newQuery(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&checkpoint)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.newQuery(ctx).Model(&model.ChatImport{ID: checkpoint.ImportID}).
		Update("completed_step_count", gorm.Expr("completed_step_count + 1")).Error
}

// DeleteImportCheckpoints deletes every summary of chatImport.
func (s *Store) DeleteImportCheckpoints(ctx context.Context, chatImport model.ChatImport) error {
	return s.newQuery(ctx).Where("import_id = ?", chatImport.ID).Delete(&model.ImportCheckpoint{}).Error
}

// GetImportByRequestID returns the import that the client request requestID created.
func (s *Store) GetImportByRequestID(ctx context.Context, userID, requestID uuid.UUID) (model.ChatImport, error) {
	messageIDs := s.newUserQuery(ctx, userID).Model(&model.Message{}).Where("request_id = ?", requestID).Select("id")
	return takeRow[model.ChatImport](s.newQuery(ctx).Where("message_id IN (?)", messageIDs))
}
