package repository

import (
	"context"

	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// CreatePurchase inserts purchase, or returns false when any account already has its subscription.
func (s *Store) CreatePurchase(ctx context.Context, purchase model.Purchase) (isCreated bool, err error) {
	result := s.newQuery(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&purchase)
	return result.RowsAffected == 1, result.Error
}

// GetPurchase returns the purchase of any user that has subscriptionID.
func (s *Store) GetPurchase(ctx context.Context, subscriptionID string) (model.Purchase, error) {
	return takeRow[model.Purchase](s.newQuery(ctx).Where("subscription_id = ?", subscriptionID))
}
