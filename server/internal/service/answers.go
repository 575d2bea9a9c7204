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
	err := tx.insertAnswer(ctx, session, model.Exchange{UserMessage: userMessage, AssistantMessage: answer}, result)
	if err != nil || result.NeedsSupport() {
		return answer.ID, err
	}
	return answer.ID, tx.addMemoryEntry(ctx, session, &userMessage.ID, newMemoryContent(userMessage, result))
}

func newMemoryContent(userMessage model.Message, result adviceResult) model.MemoryContent {
	return model.MemoryContent{UserText: userMessage.Text, Situation: result.Value.Reading.Situation, NextStep: result.Value.Reading.NextStep}
}

// replaceAnswer stores result under the ID of the exchange's assistant message. It also stores the
// transcripts that result was read from, whose authors may have been swapped.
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
	if err := tx.insertAnswer(ctx, session, exchange, result); err != nil || result.NeedsSupport() {
		return err
	}
	if err := tx.ReplaceMemoryEntry(ctx, exchange.UserMessage.ID, newMemoryContent(exchange.UserMessage, result)); err != nil {
		return err
	}
	return tx.addJob(ctx, jobMemory, session.RelationshipID, tx.now)
}

// insertAnswer stores a support message, which cancels the pending follow-up, or a reading with
// its snapshot and follow-up.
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
	if reading.NextStep == "" || session.Status == model.SessionClosed {
		return nil
	}
	// A regenerated reading or a slow import must not restore a follow-up that support cancelled.
	if answer.CreatedAt.Before(tx.now) {
		if supportCount, err := tx.CountSupportMessages(ctx, session, answer.CreatedAt); err != nil || supportCount > 0 {
			return err
		}
	}
	return tx.scheduleFollowUp(ctx, &session, tx.now)
}
