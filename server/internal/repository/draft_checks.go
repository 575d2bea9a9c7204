package repository

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// GetDraftCheck returns the check with draftCheckID.
func (s *Store) GetDraftCheck(ctx context.Context, userID, draftCheckID uuid.UUID) (model.DraftCheck, error) {
	return takeRow[model.DraftCheck](s.newUserQuery(ctx, userID).Where("id = ?", draftCheckID))
}

// ListDraftChecks returns the user's one check, or none.
func (s *Store) ListDraftChecks(ctx context.Context, userID uuid.UUID) ([]model.DraftCheck, error) {
	return findRows[model.DraftCheck](s.newUserQuery(ctx, userID))
}

// DeleteDraftChecks also succeeds when the user has no check.
func (s *Store) DeleteDraftChecks(ctx context.Context, userID uuid.UUID) error {
	return s.newUserQuery(ctx, userID).Delete(&model.DraftCheck{}).Error
}
