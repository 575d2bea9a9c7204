package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// ListMessages returns one page of a session's messages, newest first.
func (s *Service) ListMessages(ctx context.Context, userID, sessionID uuid.UUID, request model.PageRequest) (model.Page[model.Message], error) {
	session, err := s.store.GetSession(ctx, userID, sessionID)
	if err != nil {
		return model.Page[model.Message]{}, err
	}
	return s.store.ListMessages(ctx, session, request)
}

// DeleteMessage deletes a user message with its answer and import, given the ID of either message.
// A session that is left empty is deleted too.
func (s *Service) DeleteMessage(ctx context.Context, userID, messageID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		exchange, err := tx.GetExchange(ctx, userID, messageID)
		if err != nil {
			return err
		}
		session, err := tx.GetSession(ctx, userID, exchange.UserMessage.SessionID)
		if err != nil {
			return err
		}
		if err := tx.deleteContent(ctx, &exchange.UserMessage, session.RelationshipID, exchange.UserMessage.ChatImport); err != nil {
			return err
		}
		messageCount, err := tx.CountMessages(ctx, session)
		if err != nil {
			return err
		}
		if messageCount == 0 {
			return tx.DeleteRow(ctx, &session)
		}
		return tx.recomputeFollowUp(ctx, &session)
	})
}

// deleteContent deletes a message or a session, cancels the import in it, if any, and rebuilds the
// relationship's memory from what remains.
func (tx *transaction) deleteContent(ctx context.Context, entity any, relationshipID uuid.UUID, chatImport *model.ChatImport) error {
	if chatImport != nil {
		if err := releaseReservation(ctx, tx.Store, tx.user.ID, chatImport.ReservationID); err != nil {
			return err
		}
	}
	if err := tx.DeleteRow(ctx, entity); err != nil {
		return err
	}
	return tx.rebuildMemory(ctx, relationshipID)
}

// storeUserMessage adds message to the session message.SessionID, or to a new session when that
// one is absent or closed.
func (tx *transaction) storeUserMessage(ctx context.Context, relationship model.Relationship, message *model.Message) (model.Session, error) {
	session, err := findUnclosedSession(ctx, tx.Store, relationship, message.SessionID)
	if err != nil {
		return session, err
	}
	if session.ID == uuid.Nil {
		session, err = tx.startSession(ctx, relationship, message.HelpStyle)
	} else if session.HelpStyle != message.HelpStyle {
		session.HelpStyle = message.HelpStyle
		err = tx.UpdateFields(ctx, &session, "HelpStyle")
	}
	if err != nil {
		return session, err
	}
	message.SessionID, message.CreatedAt = session.ID, tx.now
	if err := tx.CreateRow(ctx, message); err != nil {
		return session, err
	}
	return session, tx.recordActivity(ctx, relationship.ID)
}
