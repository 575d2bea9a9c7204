package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

// ListPendingMemoryEntries returns up to limit entries that the summary lacks, oldest first.
func (s *Store) ListPendingMemoryEntries(ctx context.Context, relationship model.Relationship, limit int) ([]model.MemoryEntry, error) {
	return findRows[model.MemoryEntry](s.newQuery(ctx).
		Where("relationship_id = ? AND NOT is_summarized", relationship.ID).Order("created_at, id").Limit(limit))
}

// SaveMemorySummary writes relationship.MemorySummary and marks entries as summarized. It writes
// nothing when the stored memory version differs from relationship.MemoryVersion.
func (s *Store) SaveMemorySummary(ctx context.Context, relationship model.Relationship, entries []model.MemoryEntry) error {
	result := s.newQuery(ctx).Where("memory_version = ?", relationship.MemoryVersion).Select("MemorySummary").Updates(&relationship)
	if result.Error != nil || result.RowsAffected == 0 {
		return result.Error
	}
	return s.newQuery(ctx).Model(&entries).Update("is_summarized", true).Error
}

// ReplaceMemoryEntry gives the entry of messageID new content, unless that entry was erased.
func (s *Store) ReplaceMemoryEntry(ctx context.Context, messageID uuid.UUID, content model.MemoryContent) error {
	return s.newQuery(ctx).Where("message_id = ?", messageID).Select("Content", "IsSummarized").Updates(&model.MemoryEntry{Content: content}).Error
}

// DeleteOutcomeMemoryEntry deletes the entry of the session's outcome note, if it has one.
func (s *Store) DeleteOutcomeMemoryEntry(ctx context.Context, session model.Session) error {
	return s.newQuery(ctx).Where("session_id = ? AND message_id IS NULL", session.ID).Delete(&model.MemoryEntry{}).Error
}

// ResetMemory clears the relationship's summary and marks its remaining entries as pending.
func (s *Store) ResetMemory(ctx context.Context, userID, relationshipID uuid.UUID) error {
	if err := s.clearMemorySummaries(ctx, userID, model.Relationship{ID: relationshipID}); err != nil {
		return err
	}
	return s.newQuery(ctx).Model(&model.MemoryEntry{}).Where("relationship_id = ?", relationshipID).Update("is_summarized", false).Error
}

// EraseMemory deletes the summary and the entries of the user's relationships that match the
// non-zero fields of filter.
func (s *Store) EraseMemory(ctx context.Context, userID uuid.UUID, filter model.Relationship) error {
	if err := s.clearMemorySummaries(ctx, userID, filter); err != nil {
		return err
	}
	relationshipIDs := s.newUserQuery(ctx, userID).Model(&model.Relationship{}).Where(&filter).Select("id")
	return s.newQuery(ctx).Where("relationship_id IN (?)", relationshipIDs).Delete(&model.MemoryEntry{}).Error
}

func (s *Store) clearMemorySummaries(ctx context.Context, userID uuid.UUID, filter model.Relationship) error {
	return s.newUserQuery(ctx, userID).Model(&model.Relationship{}).Where(&filter).
		Updates(map[string]any{"memory_summary": nil, "memory_version": gorm.Expr("memory_version + 1")}).Error
}
