package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/repository"
)

// runPairTransaction is runUserTransaction for a write that also changes the rows of otherUserID.
// That account may have been deleted, so run must read what it changes.
func (s *Service) runPairTransaction(ctx context.Context, userID, otherUserID uuid.UUID, run func(tx *transaction) error) error {
	return s.runTransaction(ctx, func(store *repository.Store) (model.User, error) {
		return store.LockUserPair(ctx, userID, otherUserID)
	}, run)
}
