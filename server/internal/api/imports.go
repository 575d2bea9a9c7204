package api

import (
	"context"
	"io"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) CreateImport(ctx context.Context, request contract.CreateImportRequestObject) (contract.CreateImportResponseObject, error) {
	archive, err := io.ReadAll(request.Body)
	if err != nil {
		return nil, err
	}
	chatImport, err := h.service.CreateImport(ctx, getUserID(ctx), service.ImportInput{
		RequestID:      request.Params.RequestID,
		RelationshipID: request.RelationshipID,
		Archive:        archive,
	})
	return contract.CreateImport201JSONResponse(toChatImport(chatImport)), err
}

func (h Handler) ListImports(ctx context.Context, request contract.ListImportsRequestObject) (contract.ListImportsResponseObject, error) {
	page, err := h.service.ListImports(ctx, getUserID(ctx), getOrZero(request.Params.RelationshipID), toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListImports200JSONResponse{Items: convertAll(page.Items, toChatImport), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) GetImport(ctx context.Context, request contract.GetImportRequestObject) (contract.GetImportResponseObject, error) {
	chatImport, err := h.service.GetImport(ctx, getUserID(ctx), request.ImportID)
	return contract.GetImport200JSONResponse(toChatImport(chatImport)), err
}

func (h Handler) RetryImport(ctx context.Context, request contract.RetryImportRequestObject) (contract.RetryImportResponseObject, error) {
	chatImport, err := h.service.RetryImport(ctx, getUserID(ctx), request.ImportID)
	return contract.RetryImport200JSONResponse(toChatImport(chatImport)), err
}

func toChatImport(chatImport model.ChatImport) contract.ChatImport {
	return contract.ChatImport{
		ID:              chatImport.ID,
		RelationshipID:  chatImport.RelationshipID,
		SessionID:       chatImport.SessionID,
		MessageID:       chatImport.MessageID,
		Source:          contract.ChatImportSource(chatImport.Source),
		MeName:          chatImport.MeName,
		MessageCount:    chatImport.MessageCount,
		FirstAt:         chatImport.FirstAt,
		LastAt:          chatImport.LastAt,
		Status:          contract.ChatImportStatus(chatImport.Status),
		ProgressPercent: chatImport.GetProgressPercent(),
		ErrorCode:       omitZero(contract.ErrorCode(chatImport.ErrorCode)),
		CanRetry:        chatImport.RetryExpiresAt != nil,
		Card:            toRelationshipCard(chatImport.Card),
		CreatedAt:       chatImport.CreatedAt,
	}
}

func toRelationshipCard(card model.RelationshipCard) contract.RelationshipCard {
	return contract.RelationshipCard{
		ShareMe:            card.ShareMe,
		ShareThem:          card.ShareThem,
		MedianReplyMinMe:   card.MedianReplyMinMe,
		MedianReplyMinThem: card.MedianReplyMinThem,
		InitiationsMe:      card.InitiationsMe,
		InitiationsThem:    card.InitiationsThem,
		MoreInterested:     contract.RelationshipCardMoreInterested(card.MoreInterested),
		HasMixedSignals:    card.HasMixedSignals,
	}
}
