package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
	"lammah/internal/service"
)

func (h Handler) CreateMessage(ctx context.Context, request contract.CreateMessageRequestObject) (contract.CreateMessageResponseObject, error) {
	exchange, err := h.service.CreateMessage(ctx, getUserID(ctx), service.MessageInput{
		RequestID:      request.Body.RequestID,
		RelationshipID: request.RelationshipID,
		SessionID:      getOrZero(request.Body.SessionID),
		Text:           getOrZero(request.Body.Text),
		ImageIDs:       getOrZero(request.Body.ImageIds),
		HelpStyle:      model.HelpStyle(request.Body.HelpStyle),
	})
	return contract.CreateMessage201JSONResponse(toExchange(exchange)), err
}

func (h Handler) RegenerateReading(ctx context.Context, request contract.RegenerateReadingRequestObject) (contract.RegenerateReadingResponseObject, error) {
	exchange, err := h.service.RegenerateReading(ctx, getUserID(ctx), service.RegenerationInput{
		RequestID:    request.Body.RequestID,
		MessageID:    request.MessageID,
		SwapsAuthors: getOrZero(request.Body.SwapsAuthors),
	})
	return contract.RegenerateReading201JSONResponse(toExchange(exchange)), err
}

func (h Handler) ListMessages(ctx context.Context, request contract.ListMessagesRequestObject) (contract.ListMessagesResponseObject, error) {
	page, err := h.service.ListMessages(ctx, getUserID(ctx), request.SessionID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListMessages200JSONResponse{Items: convertAll(page.Items, toMessage), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) DeleteMessage(ctx context.Context, request contract.DeleteMessageRequestObject) (contract.DeleteMessageResponseObject, error) {
	return contract.DeleteMessage204Response{}, h.service.DeleteMessage(ctx, getUserID(ctx), request.MessageID)
}

func toExchange(exchange model.Exchange) contract.Exchange {
	return contract.Exchange{UserMessage: toMessage(exchange.UserMessage), AssistantMessage: toMessage(exchange.AssistantMessage)}
}

func toMessage(message model.Message) contract.Message {
	response := contract.Message{
		ID:          message.ID,
		SessionID:   message.SessionID,
		Role:        contract.MessageRole(message.Role),
		ReplyToID:   message.ReplyToID,
		RequestID:   message.RequestID,
		Text:        omitZero(message.Text),
		ChatImport:  convertOptional(message.ChatImport, toChatImport),
		Reading:     convertOptional(message.Reading, toReading),
		SupportRisk: omitZero(contract.SupportRisk(message.SupportRisk)),
		CreatedAt:   message.CreatedAt,
	}
	if len(message.Images) > 0 {
		response.Images = new(convertAll(message.Images, toImage))
	}
	return response
}

func toReading(reading model.Reading) contract.Reading {
	return contract.Reading{
		ID:             reading.ID,
		Situation:      reading.Situation,
		Evidence:       convertAll(reading.Evidence, toEvidence),
		NextStep:       omitZero(reading.NextStep),
		SuggestedReply: reading.SuggestedReply,
		CreatedAt:      reading.CreatedAt,
	}
}

func toEvidence(evidence model.Evidence) contract.Evidence {
	return contract.Evidence{
		Quote:   evidence.Quote,
		Author:  contract.Author(evidence.Author),
		At:      omitZero(evidence.At),
		Source:  contract.EvidenceSource(evidence.Source),
		Context: convertOptional(evidence.Context, toQuoteContext),
	}
}

func toQuoteContext(quoteContext model.QuoteContext) contract.QuoteContext {
	return contract.QuoteContext{Messages: convertAll(quoteContext.Messages, toChatMessage), QuotedIndex: quoteContext.QuotedIndex}
}

func toChatMessage(message model.ChatMessage) contract.ChatMessage {
	return contract.ChatMessage{Author: contract.Author(message.Author), Text: message.Text, SentAt: omitZero(message.SentAt)}
}
