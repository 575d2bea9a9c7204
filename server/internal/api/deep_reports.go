package api

import (
	"context"

	"lammah/internal/api/contract"
	"lammah/internal/model"
)

func (h Handler) CreateDeepReport(ctx context.Context, request contract.CreateDeepReportRequestObject) (contract.CreateDeepReportResponseObject, error) {
	report, err := h.service.CreateDeepReport(ctx, getUserID(ctx), request.RelationshipID, request.Body.RequestID)
	return contract.CreateDeepReport201JSONResponse(toDeepReport(report)), err
}

func (h Handler) ListDeepReports(ctx context.Context, request contract.ListDeepReportsRequestObject) (contract.ListDeepReportsResponseObject, error) {
	page, err := h.service.ListDeepReports(ctx, getUserID(ctx), request.RelationshipID, toPageRequest(request.Params.Cursor, request.Params.Limit))
	return contract.ListDeepReports200JSONResponse{Items: convertAll(page.Items, toDeepReport), NextCursor: omitZero(page.NextCursor)}, err
}

func (h Handler) DeleteDeepReport(ctx context.Context, request contract.DeleteDeepReportRequestObject) (contract.DeleteDeepReportResponseObject, error) {
	return contract.DeleteDeepReport204Response{}, h.service.DeleteDeepReport(ctx, getUserID(ctx), request.ReportID)
}

func toDeepReport(report model.DeepReport) contract.DeepReport {
	converted := contract.DeepReport{
		ID:              report.ID,
		Status:          contract.DeepReportStatus(report.Status),
		ProgressPercent: report.GetProgressPercent(),
		ErrorCode:       omitZero(contract.ErrorCode(report.ErrorCode)),
		SupportRisk:     omitZero(contract.SupportRisk(report.SupportRisk)),
		CreatedAt:       report.CreatedAt,
	}
	if report.Content != nil {
		converted.Content = new(toReportContent(*report.Content, report.Quotes))
	}
	return converted
}

func toReportContent(content model.ReportContent, quotes []model.ReportQuote) contract.ReportContent {
	findings := convertAll(content.Findings, toReportFinding)
	for _, quote := range quotes {
		finding := &findings[quote.FindingIndex]
		finding.Evidence = append(finding.Evidence, toEvidence(quote.Evidence))
	}
	return contract.ReportContent{
		Headline:     content.Headline,
		Summary:      content.Summary,
		Findings:     findings,
		FirstWeek:    content.FirstWeek,
		SecondWeek:   content.SecondWeek,
		MessageCount: content.MessageCount,
		SessionCount: content.SessionCount,
	}
}

func toReportFinding(finding model.ReportFinding) contract.ReportFinding {
	return contract.ReportFinding{Topic: contract.ReportFindingTopic(finding.Topic), Title: finding.Title, Text: finding.Text, Evidence: []contract.Evidence{}}
}
