package api

import (
	"context"

	"lammah/internal/api/contract"
)

func (h Handler) ExportCard(ctx context.Context, request contract.ExportCardRequestObject) (contract.ExportCardResponseObject, error) {
	chatImport, err := h.service.ExportCard(ctx, getUserID(ctx), request.ImportID)
	return contract.ExportCard200JSONResponse(toChatImport(chatImport)), err
}

func (h Handler) ExportSession(ctx context.Context, request contract.ExportSessionRequestObject) (contract.ExportSessionResponseObject, error) {
	session, messages, err := h.service.ExportSession(ctx, getUserID(ctx), request.SessionID)
	return contract.ExportSession200JSONResponse{Session: toSession(session), Messages: convertAll(messages, toMessage)}, err
}

func (h Handler) ExportDeepReport(ctx context.Context, request contract.ExportDeepReportRequestObject) (contract.ExportDeepReportResponseObject, error) {
	report, err := h.service.ExportDeepReport(ctx, getUserID(ctx), request.ReportID)
	return contract.ExportDeepReport200JSONResponse(toDeepReport(report)), err
}
