package repository

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// GetSession returns the session with sessionID.
func (s *Store) GetSession(ctx context.Context, userID, sessionID uuid.UUID) (model.Session, error) {
	return takeRow[model.Session](s.newUserQuery(ctx, userID).Where("id = ?", sessionID))
}

// ListSessions returns one page of the relationship's sessions, newest first.
func (s *Store) ListSessions(ctx context.Context, relationship model.Relationship, request model.PageRequest) (model.Page[model.Session], error) {
	query := s.newQuery(ctx).Where("relationship_id = ?", relationship.ID)
	return findPage(query, "created_at", request, func(session model.Session) sortKey {
		return sortKey{session.CreatedAt, session.ID}
	})
}

// ListFollowUpSessions returns the sessions that await a follow-up, earliest first.
func (s *Store) ListFollowUpSessions(ctx context.Context, userID uuid.UUID) ([]model.Session, error) {
	return findRows[model.Session](s.newUserQuery(ctx, userID).Where("follow_up_at IS NOT NULL").Order("follow_up_at"))
}

// CloseOtherSessions closes the sessions with status in the relationship of session, except session.
func (s *Store) CloseOtherSessions(ctx context.Context, session model.Session, status model.SessionStatus) error {
	return s.newQuery(ctx).Model(&model.Session{}).
		Where("relationship_id = ? AND status <> 'closed' AND status = ? AND id <> ?", session.RelationshipID, status, session.ID).
		Updates(map[string]any{"status": model.SessionClosed, "follow_up_at": nil}).Error
}
