package service

import (
	"cmp"
	"context"
	"errors"
	"slices"
	"time"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/chatarchive"
	"lammah/internal/chatstats"
	"lammah/internal/model"
)

var (
	errImportExpired = model.NewError(model.KindConflict, "import_expired", "the import's messages were deleted; upload the chat again")

	// An archive is parsed before the daily quota is checked, so refused uploads need their own limit.
	importUploadsPerUser = throttleRule{name: "import_uploads_per_user", limit: 30, window: time.Hour}
)

// ImportInput is an uploaded chat archive.
type ImportInput struct {
	RequestID      uuid.UUID
	RelationshipID uuid.UUID
	Archive        []byte
}

// GetImport returns one import.
func (s *Service) GetImport(ctx context.Context, userID, importID uuid.UUID) (model.ChatImport, error) {
	return s.store.GetImport(ctx, userID, importID)
}

// ListImports returns one page, newest first. A zero relationshipID selects every relationship.
func (s *Service) ListImports(ctx context.Context, userID, relationshipID uuid.UUID, request model.PageRequest) (model.Page[model.ChatImport], error) {
	if relationshipID != uuid.Nil {
		if _, err := s.store.GetRelationship(ctx, userID, relationshipID); err != nil {
			return model.Page[model.ChatImport]{}, err
		}
	}
	return s.store.ListImports(ctx, userID, relationshipID, request)
}

// CreateImport validates the archive, trims it to the plan's limit, computes the card and starts
// the job in a new session.
func (s *Service) CreateImport(ctx context.Context, userID uuid.UUID, input ImportInput) (chatImport model.ChatImport, err error) {
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return chatImport, err
	}
	if !user.ConsentAnalysis {
		return chatImport, model.ErrConsentRequired
	}
	if err := s.applyThrottle(ctx, importUploadsPerUser, userID.String()); err != nil {
		return chatImport, err
	}
	if err := s.uploadSlots.Acquire(ctx, 1); err != nil {
		return chatImport, err
	}
	defer s.uploadSlots.Release(1)
	archive, err := chatarchive.Read(input.Archive, user.GetLimits(s.getTime()).ImportMessageCount)
	if err != nil {
		return chatImport, err
	}
	if chatImport, err = newChatImport(archive); err != nil {
		return chatImport, err
	}
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		earlierImport, err := tx.GetImportByRequestID(ctx, userID, input.RequestID)
		if errors.Is(err, model.ErrNotFound) {
			return tx.storeImport(ctx, input, &chatImport, archive.Messages)
		}
		chatImport = earlierImport
		return err
	})
	return chatImport, err
}

func newChatImport(archive chatarchive.Archive) (model.ChatImport, error) {
	card, err := chatstats.ComputeCard(archive.Messages)
	compareTimes := func(first, second model.ChatMessage) int { return cmp.Compare(first.SentAt, second.SentAt) }
	return model.ChatImport{
		ID:           model.NewID(),
		Source:       archive.Source,
		MeName:       archive.MeName,
		MessageCount: len(archive.Messages),
		FirstAt:      slices.MinFunc(archive.Messages, compareTimes).SentAt,
		LastAt:       slices.MaxFunc(archive.Messages, compareTimes).SentAt,
		Card:         card,
		Status:       model.ImportReady,
		StepCount:    analysis.SplitChat(archive.Messages).CountSteps(),
	}, err
}

func (tx *transaction) storeImport(ctx context.Context, input ImportInput, chatImport *model.ChatImport, messages []model.ChatMessage) error {
	relationship, err := tx.GetRelationship(ctx, tx.user.ID, input.RelationshipID)
	if err != nil {
		return err
	}
	chatImport.UserID, chatImport.RelationshipID, chatImport.CreatedAt = tx.user.ID, relationship.ID, tx.now
	if err := tx.startImportJob(ctx, chatImport); err != nil {
		return err
	}
	message := model.Message{ID: model.NewID(), UserID: tx.user.ID, RequestID: &input.RequestID, Role: model.RoleUser, HelpStyle: model.HelpStyleDirect}
	session, err := tx.storeUserMessage(ctx, relationship, &message)
	if err != nil {
		return err
	}
	chatImport.SessionID, chatImport.MessageID = session.ID, message.ID
	if err := tx.CreateRow(ctx, chatImport); err != nil {
		return err
	}
	return tx.CreateRow(ctx, &model.ImportTranscript{ImportID: chatImport.ID, Messages: messages})
}

// startImportJob reserves one import, sets chatImport.ReservationID and schedules the job.
func (tx *transaction) startImportJob(ctx context.Context, chatImport *model.ChatImport) error {
	request := analysisRequest{requestID: chatImport.ID, relationshipID: &chatImport.RelationshipID, kind: model.QuotaImports}
	reservation, err := tx.reserveQuota(ctx, request, jobReservationLifetime)
	if err != nil {
		return err
	}
	chatImport.ReservationID = reservation.ID
	return tx.addJob(ctx, jobImport, chatImport.ID, tx.now)
}

// RetryImport resumes a failed import. An import in any other state is returned as it is.
func (s *Service) RetryImport(ctx context.Context, userID, importID uuid.UUID) (chatImport model.ChatImport, err error) {
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) (err error) {
		chatImport, err = tx.GetImport(ctx, userID, importID)
		if err != nil || chatImport.Status != model.ImportFailed {
			return err
		}
		if chatImport.RetryExpiresAt == nil || !chatImport.RetryExpiresAt.After(tx.now) {
			return errImportExpired
		}
		if err := tx.startImportJob(ctx, &chatImport); err != nil {
			return err
		}
		chatImport.Status, chatImport.ErrorCode, chatImport.RetryExpiresAt = model.ImportReady, "", nil
		return tx.saveImportStatus(ctx, chatImport)
	})
	return chatImport, err
}

// cancelUnfinishedImports discards every import that has no reading yet.
func (tx *transaction) cancelUnfinishedImports(ctx context.Context) error {
	chatImports, err := tx.ListUnfinishedImports(ctx, tx.user.ID)
	if err != nil {
		return err
	}
	for _, chatImport := range chatImports {
		if err := tx.discardImport(ctx, chatImport, errAnalysisCancelled.Code); err != nil {
			return err
		}
	}
	return nil
}

// discardImport fails chatImport for good, and deletes its messages and summaries. Its card stays.
func (tx *transaction) discardImport(ctx context.Context, chatImport model.ChatImport, errorCode string) error {
	chatImport.Status, chatImport.ErrorCode, chatImport.RetryExpiresAt = model.ImportFailed, errorCode, nil
	return errors.Join(tx.saveImportStatus(ctx, chatImport), tx.DeleteImportTranscript(ctx, chatImport), tx.DeleteImportCheckpoints(ctx, chatImport))
}

func (tx *transaction) saveImportStatus(ctx context.Context, chatImport model.ChatImport) error {
	tx.addEvent(topicImportProgress, chatImport.ID)
	return tx.UpdateFields(ctx, &chatImport, "Status", "ErrorCode", "RetryExpiresAt", "ReservationID")
}
