package service

import (
	"context"
	"slices"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/evidence"
	"lammah/internal/model"
	"lammah/internal/screenshot"
)

// sessionContextMessageCount bounds a prompt. Earlier messages reach it through the memory.
const sessionContextMessageCount = 12

// MessageInput is a typed situation, uploaded screenshots or both. A zero SessionID starts a new
// session.
type MessageInput struct {
	RequestID      uuid.UUID
	RelationshipID uuid.UUID
	SessionID      uuid.UUID
	Text           string
	ImageIDs       []uuid.UUID
	HelpStyle      model.HelpStyle
}

// parseText accepts blank text only beside an image.
func (i MessageInput) parseText() (string, error) {
	if len(i.ImageIDs) > 0 && model.TrimText(i.Text) == "" {
		return "", nil
	}
	return model.ParseRequiredText("text", i.Text)
}

// RegenerationInput names either message of an exchange. SwapsAuthors exchanges "me" and "them" in
// its screenshots before they are read again.
type RegenerationInput struct {
	RequestID    uuid.UUID
	MessageID    uuid.UUID
	SwapsAuthors bool
}

type adviceResult = analysis.Result[analysis.Advice]

// CreateMessage answers a situation. Nothing is stored or charged when it fails.
func (s *Service) CreateMessage(ctx context.Context, userID uuid.UUID, input MessageInput) (model.Exchange, error) {
	text, err := input.parseText()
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
		generateResult: func(ctx context.Context, analyzer *analysis.Analyzer, user model.User) (result adviceResult, err error) {
			if message.Images, err = listUnclaimedImages(ctx, s.store, relationship, input.ImageIDs); err != nil {
				return result, err
			}
			return s.readMessage(ctx, analyzer, message, analysis.AdviceOptions{Profile: analysis.NewProfile(user, relationship)})
		},
		storeResult: func(ctx context.Context, tx *transaction, result adviceResult) (uuid.UUID, error) {
			session, err := tx.storeUserMessage(ctx, relationship, &message)
			if err != nil {
				return uuid.Nil, err
			}
			if err := tx.claimImages(ctx, relationship, message.ID, input.ImageIDs); err != nil {
				return uuid.Nil, err
			}
			if result.NeedsSupport() {
				if err := tx.refundImages(ctx, input.ImageIDs); err != nil {
					return uuid.Nil, err
				}
			}
			return tx.storeAnswer(ctx, session, message, result)
		},
	})
	if err != nil {
		return model.Exchange{}, err
	}
	return s.store.GetExchange(ctx, userID, answerID)
}

// RegenerateReading replaces the reading of an exchange. The old reading stays when it fails.
func (s *Service) RegenerateReading(ctx context.Context, userID uuid.UUID, input RegenerationInput) (model.Exchange, error) {
	exchange, err := s.store.GetExchange(ctx, userID, input.MessageID)
	if err != nil {
		return exchange, err
	}
	if exchange.AssistantMessage.SupportRisk != "" {
		return exchange, nil
	}
	if exchange.AssistantMessage.Reading == nil {
		return exchange, model.ErrInvalidRequest.WithMessage("message %s has no reading", input.MessageID)
	}
	images := exchange.UserMessage.Images
	rejectedAdvice := new(analysis.NewPreviousAdvice(*exchange.AssistantMessage.Reading))
	if input.SwapsAuthors {
		if len(images) == 0 {
			return exchange, model.ErrInvalidRequest.WithMessage("message %s has no image", input.MessageID)
		}
		for index := range images {
			images[index].SwapAuthors()
		}
		// The old reading rests on the wrong authors, so the model does not see it.
		rejectedAdvice = nil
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
		analysisRequest: analysisRequest{requestID: input.RequestID, relationshipID: &relationship.ID, kind: model.QuotaReplies},
		userID:          userID,
		generateResult: func(ctx context.Context, analyzer *analysis.Analyzer, user model.User) (adviceResult, error) {
			return s.readMessage(ctx, analyzer, exchange.UserMessage, analysis.AdviceOptions{
				Profile:        analysis.NewProfile(user, relationship),
				RejectedAdvice: rejectedAdvice,
			})
		},
		storeResult: func(ctx context.Context, tx *transaction, result adviceResult) (uuid.UUID, error) {
			if input.SwapsAuthors {
				if err := tx.rebuildMemory(ctx, relationship.ID); err != nil {
					return uuid.Nil, err
				}
			}
			return exchange.AssistantMessage.ID, tx.replaceAnswer(ctx, exchange, result)
		},
	})
	if err != nil {
		return exchange, err
	}
	return s.store.GetExchange(ctx, userID, answerID)
}

// readMessage asks the model about a user message: an import through its stored summaries, or
// screenshots and typed text together with the earlier messages of its session.
func (s *Service) readMessage(ctx context.Context, analyzer *analysis.Analyzer, message model.Message, options analysis.AdviceOptions) (adviceResult, error) {
	options.HelpStyle = message.HelpStyle
	if message.ChatImport != nil {
		summaries, err := s.store.ListImportSummaries(ctx, *message.ChatImport)
		if err != nil {
			return adviceResult{}, err
		}
		return analyzer.ReadChat(ctx, options, analysis.ChatDigest{ImportedAt: message.CreatedAt, Card: message.ChatImport.Card, Summaries: summaries})
	}

	for _, image := range message.Images {
		if image.SupportRisk != "" {
			return adviceResult{SupportRisk: image.SupportRisk}, nil
		}
	}

	earlierMessages, err := s.store.ListPrecedingMessages(ctx, message, sessionContextMessageCount)
	if err != nil {
		return adviceResult{}, err
	}
	var earlierSources []evidence.Source
	for _, earlierMessage := range slices.Backward(earlierMessages) {
		if earlierMessage.Reading != nil {
			options.EarlierAdvice = append(options.EarlierAdvice, analysis.NewPreviousAdvice(*earlierMessage.Reading))
		}
		earlierSources = append(earlierSources, listMessageSources(earlierMessage)...)
	}
	sources := slices.Concat(earlierSources, listMessageSources(message))
	if len(message.Images) > 0 {
		return analyzer.ReadScreenshots(ctx, options, sources, len(earlierSources))
	}
	return analyzer.ReadSituation(ctx, options, sources)
}

// listMessageSources returns what can be quoted of message: its screenshots, then its text.
func listMessageSources(message model.Message) []evidence.Source {
	transcript := screenshot.JoinTranscripts(message.Images)
	sources := evidence.NewChatSources(model.SourceImage, transcript, 0, len(transcript))
	if message.Text != "" {
		sources = append(sources, evidence.NewTypedSource(message.Text))
	}
	return sources
}
