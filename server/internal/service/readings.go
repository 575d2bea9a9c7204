package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/evidence"
	"lammah/internal/model"
)

// sessionContextMessageCount bounds a prompt. Earlier messages reach it through the memory.
const sessionContextMessageCount = 12

// MessageInput is a typed situation. A zero SessionID starts a new session.
type MessageInput struct {
	RequestID      uuid.UUID
	RelationshipID uuid.UUID
	SessionID      uuid.UUID
	Text           string
	HelpStyle      model.HelpStyle
}

type adviceResult = analysis.Result[analysis.Advice]

// CreateMessage answers a situation. Nothing is stored or charged when it fails.
func (s *Service) CreateMessage(ctx context.Context, userID uuid.UUID, input MessageInput) (model.Exchange, error) {
	text, err := model.ParseRequiredText("text", input.Text)
	if err != nil {
		return model.Exchange{}, err
	}
	relationship, err := s.store.GetRelationship(ctx, userID, input.RelationshipID)
	if err != nil {
		return model.Exchange{}, err
	}
	session, err := findUnclosedSession(ctx, s.store, relationship, input.SessionID)
	if err != nil {
		return model.Exchange{}, err
	}
	message := model.Message{
		ID:        model.NewID(),
		UserID:    userID,
		SessionID: session.ID,
		RequestID: &input.RequestID,
		Role:      model.RoleUser,
		HelpStyle: input.HelpStyle,
		Text:      text,
		CreatedAt: s.getTime(),
	}
	answerID, err := runAnalysis(ctx, s, requestAnalysis[analysis.Advice]{
		analysisRequest: analysisRequest{requestID: input.RequestID, relationshipID: &relationship.ID, kind: model.QuotaReplies},
		userID:          userID,
		typedText:       text,
		generateResult: func(ctx context.Context, analyzer *analysis.Analyzer, user model.User) (adviceResult, error) {
			return s.readMessage(ctx, analyzer, message, analysis.AdviceOptions{Profile: analysis.NewProfile(user, relationship)})
		},
		storeResult: func(ctx context.Context, tx *transaction, result adviceResult) (uuid.UUID, error) {
			session, err := tx.storeUserMessage(ctx, relationship, &message)
			if err != nil {
				return uuid.Nil, err
			}
			return tx.storeAnswer(ctx, session, message, result)
		},
	})
	if err != nil {
		return model.Exchange{}, err
	}
	return s.store.GetExchange(ctx, userID, answerID)
}

// RegenerateReading replaces the reading of messageID. The old reading stays when it fails.
func (s *Service) RegenerateReading(ctx context.Context, userID, messageID, requestID uuid.UUID) (model.Exchange, error) {
	exchange, err := s.store.GetExchange(ctx, userID, messageID)
	if err != nil {
		return exchange, err
	}
	if exchange.AssistantMessage.SupportRisk != "" {
		return exchange, nil
	}
	if exchange.AssistantMessage.Reading == nil {
		return exchange, model.ErrInvalidRequest.WithMessage("message %s has no reading", messageID)
	}
	session, err := s.store.GetSession(ctx, userID, exchange.UserMessage.SessionID)
	if err != nil {
		return exchange, err
	}
	relationship, err := s.store.GetRelationship(ctx, userID, session.RelationshipID)
	if err != nil {
		return exchange, err
	}
	answerID, err := runAnalysis(ctx, s, requestAnalysis[analysis.Advice]{
		analysisRequest: analysisRequest{requestID: requestID, relationshipID: &relationship.ID, kind: model.QuotaReplies},
		userID:          userID,
		generateResult: func(ctx context.Context, analyzer *analysis.Analyzer, user model.User) (adviceResult, error) {
			return s.readMessage(ctx, analyzer, exchange.UserMessage, analysis.AdviceOptions{
				Profile:        analysis.NewProfile(user, relationship),
				RejectedAdvice: new(analysis.NewPreviousAdvice(*exchange.AssistantMessage.Reading)),
			})
		},
		storeResult: func(ctx context.Context, tx *transaction, result adviceResult) (uuid.UUID, error) {
			return exchange.AssistantMessage.ID, tx.replaceAnswer(ctx, exchange, result)
		},
	})
	if err != nil {
		return exchange, err
	}
	return s.store.GetExchange(ctx, userID, answerID)
}

// readMessage asks the model about a user message: an import through its stored summaries, or
// typed text together with the earlier messages of its session.
func (s *Service) readMessage(ctx context.Context, analyzer *analysis.Analyzer, message model.Message, options analysis.AdviceOptions) (adviceResult, error) {
	options.HelpStyle = message.HelpStyle
	if message.ChatImport != nil {
		summaries, err := s.store.ListImportSummaries(ctx, *message.ChatImport)
		if err != nil {
			return adviceResult{}, err
		}
		return analyzer.ReadChat(ctx, options, analysis.ChatDigest{Card: message.ChatImport.Card, Summaries: summaries})
	}

	messages, err := s.store.ListPrecedingMessages(ctx, message, sessionContextMessageCount)
	if err != nil {
		return adviceResult{}, err
	}
	slices.Reverse(messages)
	var sources []evidence.Source
	for _, sessionMessage := range append(messages, message) {
		if sessionMessage.Reading != nil {
			options.EarlierAdvice = append(options.EarlierAdvice, analysis.NewPreviousAdvice(*sessionMessage.Reading))
		}
		if sessionMessage.Text != "" {
			sources = append(sources, evidence.NewTypedSource(sessionMessage.Text))
		}
	}
	return analyzer.ReadSituation(ctx, options, sources)
}
