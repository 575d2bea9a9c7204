package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/repository"
)

// GetSession returns one session with its first message.
func (s *Service) GetSession(ctx context.Context, userID, sessionID uuid.UUID) (model.SessionOverview, error) {
	return getSessionOverview(ctx, s.store, userID, sessionID)
}

// ListSessions returns one page of a relationship's sessions, newest first.
func (s *Service) ListSessions(ctx context.Context, userID, relationshipID uuid.UUID, request model.PageRequest) (page model.Page[model.SessionOverview], err error) {
	relationship, err := s.store.GetRelationship(ctx, userID, relationshipID)
	if err != nil {
		return page, err
	}
	sessions, err := s.store.ListSessions(ctx, relationship, request)
	if err != nil {
		return page, err
	}
	page.NextCursor = sessions.NextCursor
	page.Items, err = attachFirstMessages(ctx, s.store, userID, sessions.Items)
	return page, err
}

// DeleteSession deletes a session with its messages, import and outcome.
func (s *Service) DeleteSession(ctx context.Context, userID, sessionID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		overview, err := getSessionOverview(ctx, tx.Store, userID, sessionID)
		if err != nil {
			return err
		}
		return tx.deleteContent(ctx, &overview.Session, overview.RelationshipID, overview.FirstMessage.ChatImport)
	})
}

func getSessionOverview(ctx context.Context, store *repository.Store, userID, sessionID uuid.UUID) (model.SessionOverview, error) {
	session, err := store.GetSession(ctx, userID, sessionID)
	if err != nil {
		return model.SessionOverview{}, err
	}
	overviews, err := attachFirstMessages(ctx, store, userID, []model.Session{session})
	if err != nil {
		return model.SessionOverview{}, err
	}
	return overviews[0], nil
}

func attachFirstMessages(ctx context.Context, store *repository.Store, userID uuid.UUID, sessions []model.Session) ([]model.SessionOverview, error) {
	sessionIDs := make([]uuid.UUID, len(sessions))
	for index, session := range sessions {
		sessionIDs[index] = session.ID
	}
	messages, err := store.ListFirstMessages(ctx, userID, sessionIDs)
	if err != nil {
		return nil, err
	}
	messagesBySessionID := map[uuid.UUID]model.Message{}
	for _, message := range messages {
		messagesBySessionID[message.SessionID] = message
	}
	overviews := make([]model.SessionOverview, len(sessions))
	for index, session := range sessions {
		overviews[index] = model.SessionOverview{Session: session, FirstMessage: messagesBySessionID[session.ID]}
	}
	return overviews, nil
}

// findUnclosedSession returns the zero Session unless sessionID is an unclosed session of relationship.
func findUnclosedSession(ctx context.Context, store *repository.Store, relationship model.Relationship, sessionID uuid.UUID) (model.Session, error) {
	if sessionID == uuid.Nil {
		return model.Session{}, nil
	}
	session, err := store.GetSession(ctx, relationship.UserID, sessionID)
	if err != nil || session.RelationshipID != relationship.ID || session.Status == model.SessionClosed {
		return model.Session{}, ignoreNotFound(err)
	}
	return session, nil
}

// startSession closes the relationship's open sessions. One that awaits its follow-up stays.
func (tx *transaction) startSession(ctx context.Context, relationship model.Relationship, helpStyle model.HelpStyle) (model.Session, error) {
	session := model.Session{
		ID:             model.NewID(),
		UserID:         tx.user.ID,
		RelationshipID: relationship.ID,
		HelpStyle:      helpStyle,
		Status:         model.SessionOpen,
		CreatedAt:      tx.now,
	}
	if err := tx.CloseOtherSessions(ctx, session, model.SessionOpen); err != nil {
		return session, err
	}
	return session, tx.CreateRow(ctx, &session)
}
