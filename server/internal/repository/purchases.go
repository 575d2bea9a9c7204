package repository

import (
	"context"

	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// GetOrCreatePurchase returns the purchase of newPurchase's subscription, which can belong to any
// user, inserting newPurchase if there is none.
func (s *Store) GetOrCreatePurchase(ctx context.Context, newPurchase model.Purchase) (model.Purchase, error) {
	if err := s.newQuery(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&newPurchase).Error; err != nil {
		return model.Purchase{}, err
	}
	return takeRow[model.Purchase](s.newQuery(ctx).Where("subscription_id = ?", newPurchase.SubscriptionID))
}
