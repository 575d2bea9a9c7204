package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

func (h Handler) ListFollowUps(ctx context.Context, _ contract.ListFollowUpsRequestObject) (contract.ListFollowUpsResponseObject, error) {
	followUps, err := h.service.ListFollowUps(ctx, getAuthSession(ctx))
	delivery := contract.FollowUpListDeliveryLocal
	if followUps.UsesPush {
		delivery = contract.FollowUpListDeliveryPush
	}
	items := convertAll(followUps.Sessions, func(session model.Session) contract.FollowUp {
		return contract.FollowUp{
			SessionID:      session.ID,
			RelationshipID: session.RelationshipID,
			AdvisedAt:      session.FollowUpAt.Add(-model.FollowUpDelay),
			FollowUpAt:     *session.FollowUpAt,
			IsDue:          !session.FollowUpAt.After(followUps.Now),
		}
	})
	return contract.ListFollowUps200JSONResponse{Items: items, Delivery: delivery}, err
}

func (h Handler) SetOutcome(ctx context.Context, request contract.SetOutcomeRequestObject) (contract.SetOutcomeResponseObject, error) {
	supportRisk, err := h.service.SetOutcome(ctx, getUserID(ctx), request.SessionID, request.Body.OutcomeNote)
	return contract.SetOutcome200JSONResponse{SupportRisk: omitZero(contract.SupportRisk(supportRisk))}, err
}

func (h Handler) DismissFollowUp(ctx context.Context, request contract.DismissFollowUpRequestObject) (contract.DismissFollowUpResponseObject, error) {
	return contract.DismissFollowUp204Response{}, h.service.DismissFollowUp(ctx, getUserID(ctx), request.SessionID)
}
