package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// GetLatestUsage returns the user's most recent day.
func (s *Store) GetLatestUsage(ctx context.Context, userID uuid.UUID) (model.Usage, error) {
	return takeRow[model.Usage](s.newUserQuery(ctx, userID).Order("date DESC"))
}

// IncrementUsage charges reservation to the day on which it was made.
func (s *Store) IncrementUsage(ctx context.Context, reservation model.QuotaReservation) error {
	column := s.db.NamingStrategy.ColumnName("", string(reservation.Kind))
	return s.newUserQuery(ctx, reservation.UserID).Model(&model.Usage{}).Where("date = ?", reservation.UsageDate).
		Update(column, gorm.Expr("? + 1", clause.Column{Name: column})).Error
}

// GetReservation returns the reservation with reservationID.
func (s *Store) GetReservation(ctx context.Context, userID, reservationID uuid.UUID) (model.QuotaReservation, error) {
	return takeRow[model.QuotaReservation](s.newUserQuery(ctx, userID).Where("id = ?", reservationID))
}

// GetRequestReservation returns the attempt at requestID that is reserved or has a result.
func (s *Store) GetRequestReservation(ctx context.Context, userID, requestID uuid.UUID, kind model.QuotaKind) (model.QuotaReservation, error) {
	return takeRow[model.QuotaReservation](s.newUserQuery(ctx, userID).
		Where("request_id = ? AND kind = ? AND (status = 'reserved' OR result_id IS NOT NULL)", requestID, kind))
}

// ListUnchargedReservations returns the reserved and released rows that expire after since,
// oldest first.
func (s *Store) ListUnchargedReservations(ctx context.Context, userID uuid.UUID, since time.Time) ([]model.QuotaReservation, error) {
	return findRows[model.QuotaReservation](s.newUserQuery(ctx, userID).
		Where("status IN ('reserved', 'released') AND expires_at > ?", since).Order("created_at"))
}

// ReleaseReservations releases the user's reserved rows that match the non-zero fields of filter.
func (s *Store) ReleaseReservations(ctx context.Context, userID uuid.UUID, filter model.QuotaReservation) error {
	return s.newUserQuery(ctx, userID).Model(&model.QuotaReservation{}).Where(&filter).Where("status = 'reserved'").
		Update("status", model.ReservationReleased).Error
}
