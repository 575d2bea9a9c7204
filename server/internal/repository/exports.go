package repository

import (
	"context"

	"lammah/internal/model"
)

// ListAllMessages returns every message of the session, oldest first.
func (s *Store) ListAllMessages(ctx context.Context, session model.Session) ([]model.Message, error) {
	return findRows[model.Message](s.newMessageQuery(ctx, session.UserID).Where("session_id = ?", session.ID).Order("created_at, id"))
}
