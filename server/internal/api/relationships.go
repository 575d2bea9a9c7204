package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) ListRelationships(ctx context.Context, request contract.ListRelationshipsRequestObject) (contract.ListRelationshipsResponseObject, error) {
	page, err := h.service.ListRelationships(ctx, getUserID(ctx), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListRelationships200JSONResponse{Items: convertAll(page.Items, toRelationship), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) CreateRelationship(ctx context.Context, request contract.CreateRelationshipRequestObject) (contract.CreateRelationshipResponseObject, error) {
	relationship, err := h.service.CreateRelationship(ctx, getUserID(ctx), toRelationshipInput(*request.Body))
	return contract.CreateRelationship201JSONResponse(toRelationship(relationship)), err
}

func (h Handler) UpdateRelationship(ctx context.Context, request contract.UpdateRelationshipRequestObject) (contract.UpdateRelationshipResponseObject, error) {
	relationship, err := h.service.UpdateRelationship(ctx, getUserID(ctx), request.RelationshipID, toRelationshipInput(*request.Body))
	return contract.UpdateRelationship200JSONResponse(toRelationship(relationship)), err
}

func (h Handler) DeleteRelationship(ctx context.Context, request contract.DeleteRelationshipRequestObject) (contract.DeleteRelationshipResponseObject, error) {
	return contract.DeleteRelationship204Response{}, h.service.DeleteRelationship(ctx, getUserID(ctx), request.RelationshipID)
}

func toRelationshipInput(body contract.RelationshipInput) service.RelationshipInput {
	return service.RelationshipInput{
		Name:              body.Name,
		Type:              model.RelationshipType(body.Type),
		GrammaticalGender: model.GrammaticalGender(body.GrammaticalGender),
		BirthDate:         getOrZero(body.BirthDate),
	}
}

func toRelationship(relationship model.Relationship) contract.Relationship {
	return contract.Relationship{
		ID:                relationship.ID,
		Name:              relationship.Name,
		Type:              contract.RelationshipType(relationship.Type),
		GrammaticalGender: contract.GrammaticalGender(relationship.GrammaticalGender),
		BirthDate:         omitZero(relationship.BirthDate),
		CurrentSessionID:  relationship.CurrentSessionID,
		CreatedAt:         relationship.CreatedAt,
		UpdatedAt:         relationship.UpdatedAt,
	}
}
