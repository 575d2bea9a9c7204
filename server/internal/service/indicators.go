package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
)

const chartSnapshotCount = 10

// ListIndicatorSnapshots returns the relationship's last 10 snapshots, newest first.
func (s *Service) ListIndicatorSnapshots(ctx context.Context, userID, relationshipID uuid.UUID) ([]model.IndicatorSnapshot, error) {
	relationship, err := s.store.GetRelationship(ctx, userID, relationshipID)
	if err != nil {
		return nil, err
	}
	return s.store.ListIndicatorSnapshots(ctx, relationship, chartSnapshotCount)
}

// storeIndicatorSnapshot dates the snapshot by its message, so Regenerate keeps its position in the chart.
func (tx *transaction) storeIndicatorSnapshot(ctx context.Context, session model.Session, exchange model.Exchange, indicators model.Indicators) error {
	snapshot := model.IndicatorSnapshot{
		ID:             model.NewID(),
		UserID:         tx.user.ID,
		RelationshipID: session.RelationshipID,
		MessageID:      exchange.AssistantMessage.ID,
		Indicators:     indicators,
		CreatedAt:      exchange.AssistantMessage.CreatedAt,
	}
	if chatImport := exchange.UserMessage.ChatImport; chatImport != nil {
		snapshot.ImportID = &chatImport.ID
	}
	return tx.CreateRow(ctx, &snapshot)
}
