package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

func getMessageSortKey(message model.Message) sortKey {
	return sortKey{message.CreatedAt, message.ID}
}

func (s *Store) newMessageQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	orderByIndex := func(query *gorm.DB) *gorm.DB { return query.Order("index") }
	return s.newUserQuery(ctx, userID).Preload("Reading").Preload("ChatImport").Preload("Images", orderByIndex)
}

// GetExchange returns a user message and its answer, given the ID of either. AssistantMessage is
// the zero value for an import that has no answer yet.
func (s *Store) GetExchange(ctx context.Context, userID, messageID uuid.UUID) (exchange model.Exchange, err error) {
	userMessageID := gorm.Expr("(SELECT coalesce(reply_to_id, id) FROM messages WHERE id = ?)", messageID)
	messages, err := findRows[model.Message](s.newMessageQuery(ctx, userID).Where("id = ? OR reply_to_id = ?", userMessageID, userMessageID))
	if err == nil && len(messages) == 0 {
		return exchange, model.ErrNotFound
	}
	for _, message := range messages {
		if message.Role == model.RoleUser {
			exchange.UserMessage = message
		} else {
			exchange.AssistantMessage = message
		}
	}
	return exchange, err
}

// ListMessages returns one page of the session's messages, newest first.
func (s *Store) ListMessages(ctx context.Context, session model.Session, request model.PageRequest) (model.Page[model.Message], error) {
	return findPage(s.newMessageQuery(ctx, session.UserID).Where("session_id = ?", session.ID), "created_at", request, getMessageSortKey)
}

// ListPrecedingMessages returns up to limit messages of the session before message, newest first.
func (s *Store) ListPrecedingMessages(ctx context.Context, message model.Message, limit int) ([]model.Message, error) {
	return findRows[model.Message](s.newMessageQuery(ctx, message.UserID).
		Where("session_id = ? AND (created_at, id) < (?, ?)", message.SessionID, message.CreatedAt, message.ID).
		Order("created_at DESC, id DESC").Limit(limit))
}

// ListFirstMessages returns the first message of each of sessionIDs.
func (s *Store) ListFirstMessages(ctx context.Context, userID uuid.UUID, sessionIDs []uuid.UUID) ([]model.Message, error) {
	return findRows[model.Message](s.newUserQuery(ctx, userID).Preload("ChatImport").Where(`id = ANY (ARRAY(
		SELECT (SELECT id FROM messages WHERE session_id = sessions.id ORDER BY created_at, id LIMIT 1)
		FROM sessions WHERE id IN ?
	))`, sessionIDs))
}

// ListSessionReadings returns the session's readings without their evidence, newest first.
func (s *Store) ListSessionReadings(ctx context.Context, session model.Session) ([]model.Reading, error) {
	return findRows[model.Reading](s.newQuery(ctx).Omit("Evidence").
		Where("message_id IN (SELECT id FROM messages WHERE session_id = ?)", session.ID).Order("created_at DESC, id DESC"))
}

// CountMessages returns how many messages the session has.
func (s *Store) CountMessages(ctx context.Context, session model.Session) (int, error) {
	return countRows[model.Message](s.newQuery(ctx).Where("session_id = ?", session.ID))
}

// CountSupportMessages counts the support messages after since in the relationship of session.
func (s *Store) CountSupportMessages(ctx context.Context, session model.Session, since time.Time) (int, error) {
	return countRows[model.Message](s.newQuery(ctx).
		Where("session_id IN (SELECT id FROM sessions WHERE relationship_id = ?) AND created_at > ?", session.RelationshipID, since).
		Where("role = 'assistant' AND NOT EXISTS (SELECT FROM readings WHERE message_id = messages.id)"))
}
