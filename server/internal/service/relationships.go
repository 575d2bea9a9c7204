package service

import (
	"cmp"
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
)

const maxRelationshipCount = 100

var errRelationshipLimitReached = model.NewError(model.KindConflict, "relationship_limit_reached", "relationship_count is at limit 100")

// RelationshipInput holds the editable fields of a relationship.
type RelationshipInput struct {
	Name              string
	Type              model.RelationshipType
	GrammaticalGender model.GrammaticalGender
	BirthDate         string
}

var impliedGenders = map[model.RelationshipType]model.GrammaticalGender{
	model.RelationshipMother: model.GenderFemale,
	model.RelationshipFather: model.GenderMale,
}

func applyRelationshipInput(relationship *model.Relationship, input RelationshipInput, now time.Time) (err error) {
	relationship.Name, err = model.ParseRequiredText("name", input.Name)
	relationship.Type = input.Type
	relationship.GrammaticalGender = cmp.Or(impliedGenders[input.Type], input.GrammaticalGender)
	relationship.BirthDate = input.BirthDate
	relationship.UpdatedAt = now
	return errors.Join(err, model.ValidateBirthDate(input.BirthDate, now))
}

// ListRelationships returns one page, most recently active first.
func (s *Service) ListRelationships(ctx context.Context, userID uuid.UUID, request model.PageRequest) (model.Page[model.Relationship], error) {
	return s.store.ListRelationships(ctx, userID, request)
}

// CreateRelationship adds a relationship.
func (s *Service) CreateRelationship(ctx context.Context, userID uuid.UUID, input RelationshipInput) (relationship model.Relationship, err error) {
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		relationship = model.Relationship{ID: model.NewID(), UserID: userID, CreatedAt: tx.now}
		if err := applyRelationshipInput(&relationship, input, tx.now); err != nil {
			return err
		}
		relationshipCount, err := tx.CountRelationships(ctx, userID)
		if err != nil {
			return err
		}
		if relationshipCount >= maxRelationshipCount {
			return errRelationshipLimitReached
		}
		return tx.CreateRow(ctx, &relationship)
	})
	return relationship, err
}

// UpdateRelationship replaces the editable fields.
func (s *Service) UpdateRelationship(ctx context.Context, userID, relationshipID uuid.UUID, input RelationshipInput) (relationship model.Relationship, err error) {
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) (err error) {
		if relationship, err = tx.GetRelationship(ctx, userID, relationshipID); err != nil {
			return err
		}
		if err := applyRelationshipInput(&relationship, input, tx.now); err != nil {
			return err
		}
		return tx.UpdateFields(ctx, &relationship, "Name", "Type", "GrammaticalGender", "BirthDate", "UpdatedAt")
	})
	return relationship, err
}

// DeleteRelationship deletes the relationship with everything in it and cancels its analyses.
func (s *Service) DeleteRelationship(ctx context.Context, userID, relationshipID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		relationship, err := tx.GetRelationship(ctx, userID, relationshipID)
		if err != nil {
			return err
		}
		if err := tx.ReleaseReservations(ctx, userID, model.QuotaReservation{RelationshipID: &relationship.ID}); err != nil {
			return err
		}
		return tx.DeleteRow(ctx, &relationship)
	})
}

// recordActivity moves the relationship to the top of the list and marks the app's cache of it as stale.
func (tx *transaction) recordActivity(ctx context.Context, relationshipID uuid.UUID) error {
	return tx.UpdateFields(ctx, &model.Relationship{ID: relationshipID, UpdatedAt: tx.now}, "UpdatedAt")
}
