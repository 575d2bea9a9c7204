package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

const maxSessionTitleLength = 120

func (h Handler) ListSessions(ctx context.Context, request contract.ListSessionsRequestObject) (contract.ListSessionsResponseObject, error) {
	page, err := h.service.ListSessions(ctx, getUserID(ctx), request.RelationshipID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListSessions200JSONResponse{Items: convertAll(page.Items, toSession), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) GetSession(ctx context.Context, request contract.GetSessionRequestObject) (contract.GetSessionResponseObject, error) {
	session, err := h.service.GetSession(ctx, getUserID(ctx), request.SessionID)
	return contract.GetSession200JSONResponse(toSession(session)), err
}

func (h Handler) DeleteSession(ctx context.Context, request contract.DeleteSessionRequestObject) (contract.DeleteSessionResponseObject, error) {
	return contract.DeleteSession204Response{}, h.service.DeleteSession(ctx, getUserID(ctx), request.SessionID)
}

func toSession(session model.SessionOverview) contract.Session {
	return contract.Session{
		ID:             session.ID,
		RelationshipID: session.RelationshipID,
		HelpStyle:      contract.HelpStyle(session.HelpStyle),
		Status:         contract.SessionStatus(session.Status),
		Title:          model.TruncateText(session.FirstMessage.Text, maxSessionTitleLength),
		ChatImport:     convertOptional(session.FirstMessage.ChatImport, toChatImport),
		FollowUpAt:     session.FollowUpAt,
		OutcomeNote:    omitZero(session.OutcomeNote),
		CreatedAt:      session.CreatedAt,
	}
}
