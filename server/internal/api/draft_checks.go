package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) CreateDraftCheck(ctx context.Context, request contract.CreateDraftCheckRequestObject) (contract.CreateDraftCheckResponseObject, error) {
	draftCheck, err := h.service.CreateDraftCheck(ctx, getUserID(ctx), service.DraftCheckInput{
		RequestID:      request.Body.RequestID,
		RelationshipID: request.Body.RelationshipID,
		Draft:          request.Body.Draft,
	})
	return contract.CreateDraftCheck201JSONResponse(toDraftCheck(draftCheck)), err
}

func (h Handler) ListDraftChecks(ctx context.Context, _ contract.ListDraftChecksRequestObject) (contract.ListDraftChecksResponseObject, error) {
	draftChecks, err := h.service.ListDraftChecks(ctx, getUserID(ctx))
	return contract.ListDraftChecks200JSONResponse{Items: convertAll(draftChecks, toDraftCheck)}, err
}

func (h Handler) DeleteDraftChecks(ctx context.Context, _ contract.DeleteDraftChecksRequestObject) (contract.DeleteDraftChecksResponseObject, error) {
	return contract.DeleteDraftChecks204Response{}, h.service.DeleteDraftChecks(ctx, getUserID(ctx))
}

func toDraftCheck(draftCheck model.DraftCheck) contract.DraftCheck {
	return contract.DraftCheck{
		ID:             draftCheck.ID,
		RequestID:      draftCheck.RequestID,
		RelationshipID: draftCheck.RelationshipID,
		Draft:          draftCheck.Draft,
		Advice:         convertOptional(omitZero(draftCheck.Advice), toDraftAdvice),
		SupportRisk:    omitZero(contract.SupportRisk(draftCheck.SupportRisk)),
		CreatedAt:      draftCheck.CreatedAt,
	}
}

func toDraftAdvice(advice model.DraftAdvice) contract.DraftAdvice {
	return contract.DraftAdvice{
		ReceptionTone: contract.ReceptionTone(advice.ReceptionTone),
		Reception:     advice.Reception,
		Calmer:        advice.Calmer,
		Warmer:        advice.Warmer,
	}
}
