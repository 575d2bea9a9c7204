package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/realtime"
	"lammah/internal/repository"
)

// runPairTransaction is runUserTransaction for a write that also changes the rows of otherUserID.
// That account may have been deleted, so run must read what it changes.
func (s *Service) runPairTransaction(ctx context.Context, userID, otherUserID uuid.UUID, run func(tx *transaction) error) error {
	return s.runTransaction(ctx, func(store *repository.Store) (model.User, error) {
		return store.LockUserPair(ctx, userID, otherUserID)
	}, run)
}

// addUserEvent is addEvent for either user of a pair transaction.
func (tx *transaction) addUserEvent(userID uuid.UUID, topic realtime.Topic, resourceID uuid.UUID) {
	tx.events = append(tx.events, realtime.Event{UserID: userID, Topic: topic, ID: resourceID})
}
