package repository

import (
	"context"

	"lammah/internal/model"
)

// ListIndicatorSnapshots returns the relationship's latest limit snapshots, newest first.
func (s *Store) ListIndicatorSnapshots(ctx context.Context, relationship model.Relationship, limit int) ([]model.IndicatorSnapshot, error) {
	return findRows[model.IndicatorSnapshot](s.newQuery(ctx).
		Where("relationship_id = ?", relationship.ID).Order("created_at DESC, id DESC").Limit(limit))
}
