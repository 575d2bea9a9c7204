package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// storeAnswer stores the assistant message that answers userMessage and returns its ID.
func (tx *transaction) storeAnswer(ctx context.Context, session model.Session, userMessage model.Message, result adviceResult) (uuid.UUID, error) {
	answer := model.Message{
		ID:        model.NewID(),
		UserID:    tx.user.ID,
		SessionID: session.ID,
		ReplyToID: &userMessage.ID,
		Role:      model.RoleAssistant,
		HelpStyle: userMessage.HelpStyle,
		// Sharing the time keeps the pair adjacent in the session, however long the analysis took.
		CreatedAt: userMessage.CreatedAt,
	}
	return answer.ID, tx.insertAnswer(ctx, session, model.Exchange{UserMessage: userMessage, AssistantMessage: answer}, result)
}

// replaceAnswer stores result under the ID of the exchange's assistant message, and rebuilds the
// memory without the rejected reading. It also stores the transcripts that result was read from,
// whose authors may have been swapped.
func (tx *transaction) replaceAnswer(ctx context.Context, exchange model.Exchange, result adviceResult) error {
	for _, image := range exchange.UserMessage.Images {
		if err := tx.UpdateFields(ctx, &image, "Transcript"); err != nil {
			return err
		}
	}
	if err := tx.DeleteRow(ctx, &exchange.AssistantMessage); err != nil {
		return err
	}
	session, err := tx.GetSession(ctx, tx.user.ID, exchange.UserMessage.SessionID)
	if err != nil {
		return err
	}
	if err := tx.recomputeFollowUp(ctx, &session); err != nil {
		return err
	}
	if err := tx.rebuildMemory(ctx, session.RelationshipID); err != nil {
		return err
	}
	return tx.insertAnswer(ctx, session, exchange, result)
}

// insertAnswer stores a support message, which cancels the pending follow-up, or a reading with
// its snapshot, follow-up and memory entry.
func (tx *transaction) insertAnswer(ctx context.Context, session model.Session, exchange model.Exchange, result adviceResult) error {
	answer := exchange.AssistantMessage
	answer.SupportRisk = result.SupportRisk
	if err := tx.CreateRow(ctx, &answer); err != nil {
		return err
	}
	if result.NeedsSupport() {
		return tx.cancelFollowUp(ctx, session)
	}

	reading := result.Value.Reading
	reading.ID, reading.MessageID, reading.CreatedAt = model.NewID(), answer.ID, tx.now
	if err := tx.CreateRow(ctx, &reading); err != nil {
		return err
	}
	if result.Value.Indicators != nil {
		if err := tx.storeIndicatorSnapshot(ctx, session, exchange, *result.Value.Indicators); err != nil {
			return err
		}
	}
	if reading.NextStep != "" && session.Status != model.SessionClosed {
		if err := tx.scheduleFollowUp(ctx, &session, tx.now); err != nil {
			return err
		}
	}
	content := model.MemoryContent{UserText: exchange.UserMessage.Text, Situation: reading.Situation, NextStep: reading.NextStep}
	return tx.addMemoryEntry(ctx, session, &answer.ID, content)
}
