package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/model"
	"lammah/internal/repository"
	"lammah/internal/safety"
)

const (
	maxReportImportCount    = 3
	maxReportSituationCount = 15
	maxReportSupportCount   = 3
	maxReportOutcomeCount   = 5
	maxReportSessionCount   = 200
	// A report needs one of these two minimums.
	minReportMessageCount   = 30
	minReportSituationCount = 3
)

var errInsufficientMaterial = model.NewError(model.KindUnprocessable, "insufficient_material", "relationship has too little history for a report")

// loadReportMaterial returns the relationship's latest history, or insufficient_material.
func (tx *transaction) loadReportMaterial(ctx context.Context, relationship model.Relationship) (material analysis.ReportMaterial, err error) {
	if material.Imports, err = tx.loadReportImports(ctx, relationship); err != nil {
		return material, err
	}
	if material.Situations, err = tx.loadReportSituations(ctx, relationship); err != nil {
		return material, err
	}
	messageCount, situationCount := material.CountImportedMessages(), len(material.Situations)
	if messageCount < minReportMessageCount && situationCount < minReportSituationCount {
		return material, errInsufficientMaterial.
			WithMessage("message_count %d is under %d and situation_count %d is under %d", messageCount, minReportMessageCount, situationCount, minReportSituationCount).
			WithDetails(map[string]any{"minMessageCount": minReportMessageCount, "missingSituationCount": minReportSituationCount - situationCount})
	}
	material.Snapshots, err = tx.ListIndicatorSnapshots(ctx, relationship, chartSnapshotCount)
	return material, err
}

// loadReportImports omits every period that a newer import covers, so that importing a chat again
// does not make one event look like a pattern.
func (tx *transaction) loadReportImports(ctx context.Context, relationship model.Relationship) ([]analysis.ReportImport, error) {
	chatImports, err := tx.ListFinishedImports(ctx, relationship, maxReportImportCount)
	if err != nil {
		return nil, err
	}
	var reportImports []analysis.ReportImport
	for index, chatImport := range chatImports {
		summaries, err := tx.ListImportSummaries(ctx, chatImport)
		if err != nil {
			return nil, err
		}
		for _, newerImport := range chatImports[:index] {
			summaries = slices.DeleteFunc(summaries, func(summary model.ChatSummary) bool {
				return newerImport.FirstAt <= summary.FirstAt && summary.LastAt <= newerImport.LastAt
			})
		}
		if len(summaries) > 0 {
			reportImports = append(reportImports, analysis.ReportImport{ChatImport: chatImport, Summaries: summaries})
		}
	}
	return reportImports, nil
}

func (tx *transaction) loadReportSituations(ctx context.Context, relationship model.Relationship) ([]analysis.ReportSituation, error) {
	sessionIDs, err := tx.listOutcomeSessionIDs(ctx, relationship)
	if err != nil {
		return nil, err
	}
	selection := repository.SituationSelection{SituationLimit: maxReportSituationCount, SupportLimit: maxReportSupportCount, SessionIDs: sessionIDs}
	messageIDs, err := tx.ListSituationMessageIDs(ctx, relationship, selection)
	if err != nil {
		return nil, err
	}
	situations := make([]analysis.ReportSituation, len(messageIDs))
	seenSessionIDs := map[uuid.UUID]bool{}
	for index, messageID := range messageIDs {
		exchange, err := tx.GetExchange(ctx, tx.user.ID, messageID)
		if err != nil {
			return nil, err
		}
		situations[index].Exchange = exchange
		// An outcome repeated for each situation of its session would look like a pattern.
		if seenSessionIDs[exchange.UserMessage.SessionID] {
			continue
		}
		session, err := tx.GetSession(ctx, tx.user.ID, exchange.UserMessage.SessionID)
		if err != nil {
			return nil, err
		}
		situations[index].OutcomeNote, seenSessionIDs[session.ID] = session.OutcomeNote, true
	}
	return situations, nil
}

// listOutcomeSessionIDs returns the latest sessions that have an outcome note, preferring a note
// that shows a risk. The notes are encrypted, so SQL cannot select them.
func (tx *transaction) listOutcomeSessionIDs(ctx context.Context, relationship model.Relationship) ([]uuid.UUID, error) {
	sessions, err := tx.ListSessions(ctx, relationship, model.PageRequest{Limit: maxReportSessionCount})
	if err != nil {
		return nil, err
	}
	var riskIDs, otherIDs []uuid.UUID
	for _, session := range sessions.Items {
		if safety.DetectRisk(session.OutcomeNote) != safety.RiskNone {
			riskIDs = append(riskIDs, session.ID)
		} else if session.OutcomeNote != "" {
			otherIDs = append(otherIDs, session.ID)
		}
	}
	sessionIDs := slices.Concat(riskIDs, otherIDs)
	return sessionIDs[:min(len(sessionIDs), maxReportOutcomeCount)], nil
}
