package repository

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// GetUnclaimedImage returns the relationship's upload with imageID unless a message has claimed it.
func (s *Store) GetUnclaimedImage(ctx context.Context, relationship model.Relationship, imageID uuid.UUID) (model.Image, error) {
	return takeRow[model.Image](s.newQuery(ctx).Where("id = ? AND relationship_id = ? AND message_id IS NULL", imageID, relationship.ID))
}

// GetImageFile returns the bytes of the image with imageID.
func (s *Store) GetImageFile(ctx context.Context, userID, imageID uuid.UUID) (model.ImageFile, error) {
	return takeRow[model.ImageFile](s.newUserQuery(ctx, userID).Joins("JOIN images ON images.id = image_id").Where("image_id = ?", imageID))
}

// RefundImage returns the unit that the upload imageID was charged, if any, to its day.
func (s *Store) RefundImage(ctx context.Context, userID, imageID uuid.UUID) error {
	return s.newQuery(ctx).Exec(`
		WITH refunded AS (
			UPDATE quota_reservations SET status = 'released'
			WHERE user_id = ? AND result_id = ? AND status = 'charged' RETURNING user_id, usage_date
		)
		UPDATE usages SET images = images - 1 WHERE (user_id, date) IN (SELECT * FROM refunded)`, userID, imageID).Error
}

// DeleteExpiredImages deletes the uploads that no message claimed in time.
func (s *Store) DeleteExpiredImages(ctx context.Context, now time.Time) error {
	return s.newQuery(ctx).Where("expires_at <= ?", now).Delete(&model.Image{}).Error
}
