package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/model"
	"lammah/internal/realtime"
)

const topicDraftChecks realtime.Topic = "draftChecks"

// draftChecksPerUser bounds the model cost of Plus, whose draft checks have no daily quota.
var draftChecksPerUser = throttleRule{name: "draft_checks_per_user", limit: 120, window: time.Hour}

// DraftCheckInput is an unsent message. RelationshipID is nil when its reader is not given.
type DraftCheckInput struct {
	RequestID      uuid.UUID
	RelationshipID *uuid.UUID
	Draft          string
}

type draftResult = analysis.Result[model.DraftAdvice]

// CreateDraftCheck replaces the user's stored check. The old check stays when it fails.
func (s *Service) CreateDraftCheck(ctx context.Context, userID uuid.UUID, input DraftCheckInput) (model.DraftCheck, error) {
	draft, err := model.ParseRequiredText("draft", input.Draft)
	if err != nil {
		return model.DraftCheck{}, err
	}
	var relationship model.Relationship
	if input.RelationshipID != nil {
		if relationship, err = s.store.GetRelationship(ctx, userID, *input.RelationshipID); err != nil {
			return model.DraftCheck{}, err
		}
	}
	draftCheckID, err := runAnalysis(ctx, s, requestAnalysis[model.DraftAdvice]{
		analysisRequest: analysisRequest{requestID: input.RequestID, relationshipID: input.RelationshipID, kind: model.QuotaDraftChecks},
		userID:          userID,
		typedText:       draft,
		generateResult: func(ctx context.Context, analyzer *analysis.Analyzer, user model.User) (draftResult, error) {
			if err := s.applyThrottle(ctx, draftChecksPerUser, userID.String()); err != nil {
				return draftResult{}, err
			}
			return analyzer.CheckDraft(ctx, analysis.NewProfile(user, relationship), draft)
		},
		storeResult: func(ctx context.Context, tx *transaction, result draftResult) (uuid.UUID, error) {
			draftCheck := model.DraftCheck{
				ID:             model.NewID(),
				UserID:         userID,
				RelationshipID: input.RelationshipID,
				RequestID:      input.RequestID,
				Draft:          draft,
				Advice:         result.Value,
				SupportRisk:    result.SupportRisk,
				CreatedAt:      tx.now,
			}
			return draftCheck.ID, tx.replaceDraftCheck(ctx, draftCheck)
		},
	})
	if err != nil {
		return model.DraftCheck{}, err
	}
	return s.store.GetDraftCheck(ctx, userID, draftCheckID)
}

// ListDraftChecks returns the user's latest check, or none.
func (s *Service) ListDraftChecks(ctx context.Context, userID uuid.UUID) ([]model.DraftCheck, error) {
	return s.store.ListDraftChecks(ctx, userID)
}

// DeleteDraftChecks removes the stored check. Its quota unit stays charged.
func (s *Service) DeleteDraftChecks(ctx context.Context, userID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		tx.addEvent(topicDraftChecks, userID)
		return tx.DeleteDraftChecks(ctx, userID)
	})
}

// replaceDraftCheck stores draftCheck as the user's only check. A support message also cancels the
// pending follow-up of its relationship.
func (tx *transaction) replaceDraftCheck(ctx context.Context, draftCheck model.DraftCheck) error {
	if err := tx.DeleteDraftChecks(ctx, tx.user.ID); err != nil {
		return err
	}
	if draftCheck.SupportRisk != "" && draftCheck.RelationshipID != nil {
		if err := tx.cancelFollowUp(ctx, model.Session{RelationshipID: *draftCheck.RelationshipID}); err != nil {
			return err
		}
	}
	tx.addEvent(topicDraftChecks, tx.user.ID)
	return tx.CreateRow(ctx, &draftCheck)
}
