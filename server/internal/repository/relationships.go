package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

func (s *Store) newRelationshipQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return s.newUserQuery(ctx, userID).Select(`*, (
		SELECT id FROM sessions WHERE relationship_id = relationships.id AND status <> 'closed'
		ORDER BY created_at DESC, id DESC LIMIT 1
	) AS current_session_id`)
}

// GetRelationship returns the relationship with relationshipID.
func (s *Store) GetRelationship(ctx context.Context, userID, relationshipID uuid.UUID) (model.Relationship, error) {
	return takeRow[model.Relationship](s.newRelationshipQuery(ctx, userID).Where("id = ?", relationshipID))
}

// ListRelationships returns one page, most recently active first.
func (s *Store) ListRelationships(ctx context.Context, userID uuid.UUID, request model.PageRequest) (model.Page[model.Relationship], error) {
	return findPage(s.newRelationshipQuery(ctx, userID), "updated_at", request, func(relationship model.Relationship) sortKey {
		return sortKey{relationship.UpdatedAt, relationship.ID}
	})
}

// CountRelationships returns how many relationships the user has.
func (s *Store) CountRelationships(ctx context.Context, userID uuid.UUID) (int, error) {
	return countRows[model.Relationship](s.newUserQuery(ctx, userID))
}
