package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/model"
	"lammah/internal/repository"
	"lammah/internal/screenshot"
)

// unclaimedImageLifetime is how long a failed message can be retried without another upload.
const unclaimedImageLifetime = 24 * time.Hour

var (
	errNoConversation = model.NewError(model.KindUnprocessable, "no_conversation", "image shows no legible conversation")
	errImageExpired   = model.NewError(model.KindConflict, "image_expired", "imageIds names an image that is not an unclaimed upload of the relationship")
)

// ImageInput is one screenshot, whose Content is a JPEG.
type ImageInput struct {
	RequestID      uuid.UUID
	RelationshipID uuid.UUID
	Content        []byte
}

type transcriptResult = analysis.Result[[]model.ChatMessage]

// CreateImage transcribes and stores a screenshot. Nothing is stored or charged when it fails.
func (s *Service) CreateImage(ctx context.Context, userID uuid.UUID, input ImageInput) (imageID uuid.UUID, err error) {
	size, err := screenshot.ReadSize(input.Content)
	if err != nil {
		return uuid.Nil, err
	}
	relationship, err := s.store.GetRelationship(ctx, userID, input.RelationshipID)
	if err != nil {
		return uuid.Nil, err
	}
	if err := s.requireRemainingReply(ctx, userID); err != nil {
		return uuid.Nil, err
	}
	return runAnalysis(ctx, s, requestAnalysis[[]model.ChatMessage]{
		analysisRequest: analysisRequest{requestID: input.RequestID, relationshipID: &relationship.ID, kind: model.QuotaImages},
		userID:          userID,
		generateResult: func(ctx context.Context, analyzer *analysis.Analyzer, _ model.User) (transcriptResult, error) {
			return s.transcribeImage(ctx, analyzer, input.Content)
		},
		storeResult: func(ctx context.Context, tx *transaction, result transcriptResult) (uuid.UUID, error) {
			image := model.Image{
				ID:             model.NewID(),
				UserID:         userID,
				RelationshipID: relationship.ID,
				Width:          size.X,
				Height:         size.Y,
				Transcript:     result.Value,
				SupportRisk:    result.SupportRisk,
				ExpiresAt:      new(tx.now.Add(unclaimedImageLifetime)),
				CreatedAt:      tx.now,
			}
			if err := tx.CreateRow(ctx, &image); err != nil {
				return uuid.Nil, err
			}
			return image.ID, tx.CreateRow(ctx, &model.ImageFile{ImageID: image.ID, Content: input.Content})
		},
	})
}

// GetImageContent returns the JPEG bytes of one of the user's images.
func (s *Service) GetImageContent(ctx context.Context, userID, imageID uuid.UUID) ([]byte, error) {
	file, err := s.store.GetImageFile(ctx, userID, imageID)
	return file.Content, err
}

// requireRemainingReply refuses an upload whose reading would then be refused.
func (s *Service) requireRemainingReply(ctx context.Context, userID uuid.UUID) error {
	quota, err := s.GetQuota(ctx, userID)
	if err == nil && quota.Remaining.Replies == 0 {
		return newQuotaError(model.QuotaReplies, quota.ResetsAt)
	}
	return err
}

func (s *Service) splitImage(ctx context.Context, content []byte) (tiles [][]byte, err error) {
	if err := s.uploadSlots.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer s.uploadSlots.Release(1)
	return screenshot.SplitIntoTiles(content)
}

func (s *Service) transcribeImage(ctx context.Context, analyzer *analysis.Analyzer, content []byte) (transcriptResult, error) {
	tiles, err := s.splitImage(ctx, content)
	if err != nil {
		return transcriptResult{}, err
	}
	result, err := analyzer.TranscribeScreenshot(ctx, tiles)
	if err == nil && !result.NeedsSupport() && len(result.Value) == 0 {
		return result, errNoConversation
	}
	return result, err
}

// listUnclaimedImages returns the uploads in the order of imageIDs.
func listUnclaimedImages(ctx context.Context, store *repository.Store, relationship model.Relationship, imageIDs []uuid.UUID) (images []model.Image, err error) {
	images = make([]model.Image, len(imageIDs))
	for index, imageID := range imageIDs {
		if images[index], err = store.GetUnclaimedImage(ctx, relationship, imageID); err != nil {
			return nil, replaceNotFound(err, errImageExpired)
		}
	}
	return images, nil
}

// claimImages attaches the uploads to the message messageID, which they are then deleted with.
func (tx *transaction) claimImages(ctx context.Context, relationship model.Relationship, messageID uuid.UUID, imageIDs []uuid.UUID) error {
	images, err := listUnclaimedImages(ctx, tx.Store, relationship, imageIDs)
	if err != nil {
		return err
	}
	for index, image := range images {
		image.MessageID, image.Index, image.ExpiresAt = &messageID, index, nil
		if err := tx.UpdateFields(ctx, &image, "MessageID", "Index", "ExpiresAt"); err != nil {
			return err
		}
	}
	return nil
}

// refundImages makes the uploads of a message free, as its support message is.
func (tx *transaction) refundImages(ctx context.Context, imageIDs []uuid.UUID) error {
	for _, imageID := range imageIDs {
		if err := tx.RefundImage(ctx, tx.user.ID, imageID); err != nil {
			return err
		}
	}
	return nil
}
