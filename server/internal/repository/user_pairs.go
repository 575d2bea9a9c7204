package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// LockUserPair is LockUser that also locks otherUserID, unless that account was deleted. It locks
// in ID order, so two transactions on the same users cannot deadlock.
func (s *Store) LockUserPair(ctx context.Context, userID, otherUserID uuid.UUID) (model.User, error) {
	users, err := findRows[model.User](s.newQuery(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).
		Where("id = ? OR id = ?", userID, otherUserID).Order("id"))
	if err != nil {
		return model.User{}, err
	}
	for _, user := range users {
		if user.ID == userID {
			return user, nil
		}
	}
	return model.User{}, model.ErrNotFound
}
