package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// GetUser returns the user with userID.
func (s *Store) GetUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.newQuery(ctx).Where("id = ?", userID))
}

// LockUser returns the user and holds its row lock until the transaction ends.
func (s *Store) LockUser(ctx context.Context, userID uuid.UUID) (model.User, error) {
	return takeRow[model.User](s.newQuery(ctx).Clauses(clause.Locking{Strength: "NO KEY UPDATE"}).Where("id = ?", userID))
}

// GetOrCreateUser returns the user with newUser's email address, inserting newUser if there is none.
func (s *Store) GetOrCreateUser(ctx context.Context, newUser model.User) (model.User, error) {
	onConflict := clause.OnConflict{Columns: []clause.Column{{Name: "email"}}, DoNothing: true}
	if err := s.newQuery(ctx).Clauses(onConflict).Create(&newUser).Error; err != nil {
		return model.User{}, err
	}
	return takeRow[model.User](s.newQuery(ctx).Where("email = ?", newUser.Email))
}
