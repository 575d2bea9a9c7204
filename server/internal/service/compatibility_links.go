package service

import (
	"context"
	"crypto/rand"
	"strings"
	"time"

	"github.com/google/uuid"

	"lammah/internal/compatibility"
	"lammah/internal/model"
)

const (
	// CompatibilityLinkPath precedes the token in a test's link.
	CompatibilityLinkPath     = "/test/"
	compatibilityLinkLifetime = 7 * 24 * time.Hour
)

var errorsByLinkStatus = map[model.LinkStatus]error{
	model.LinkOwn:     model.NewError(model.KindConflict, "link_own", "link belongs to this user"),
	model.LinkUsed:    model.NewError(model.KindConflict, "link_used", "link was answered by another user"),
	model.LinkExpired: model.NewError(model.KindConflict, "link_expired", "link is past its expiresAt"),
}

// CompatibilityLink is what a link shows its holder. TestID is the viewer's own half, if any.
type CompatibilityLink struct {
	Status  model.LinkStatus
	Context compatibility.Context
	TestID  *uuid.UUID
}

// GetCompatibilityLink describes the link with token. viewerID is uuid.Nil for a signed-out visitor.
func (s *Service) GetCompatibilityLink(ctx context.Context, viewerID uuid.UUID, token string) (CompatibilityLink, error) {
	test, err := s.store.GetCompatibilityTestByLink(ctx, viewerID, s.computeLinkDigest(token))
	return describeLink(test, viewerID, s.getTime()), err
}

func describeLink(test model.CompatibilityTest, viewerID uuid.UUID, now time.Time) CompatibilityLink {
	switch {
	case test.UserID != viewerID:
		return CompatibilityLink{Status: test.GetLinkStatus(now), Context: test.Context}
	case test.IsOwner:
		return CompatibilityLink{Status: model.LinkOwn, Context: test.Context, TestID: &test.ID}
	default:
		return CompatibilityLink{Status: model.LinkAnswered, Context: test.Context, TestID: &test.ID}
	}
}

// AnswerCompatibilityLink binds the link to the first other user who answers. That user's later
// submissions return the first result, so varying the answers cannot probe the owner's.
func (s *Service) AnswerCompatibilityLink(ctx context.Context, userID uuid.UUID, token string, answers compatibility.Answers) (CompatibilityTestView, error) {
	linkDigest := s.computeLinkDigest(token)
	test, err := s.store.GetCompatibilityTestByLink(ctx, userID, linkDigest)
	if err != nil {
		return CompatibilityTestView{}, err
	}
	err = s.runPairTransaction(ctx, userID, test.UserID, func(tx *transaction) (err error) {
		// Another partner may have answered before the owner's lock was acquired.
		if test, err = tx.GetCompatibilityTestByLink(ctx, userID, linkDigest); err != nil {
			return err
		}
		switch status := describeLink(test, userID, tx.now).Status; status {
		case model.LinkOpen:
			test, err = tx.createPartnerTest(ctx, test, answers)
			return err
		case model.LinkAnswered:
			return nil
		default:
			return errorsByLinkStatus[status]
		}
	})
	if err != nil {
		return CompatibilityTestView{}, err
	}
	return s.buildCompatibilityView(test), nil
}

func (tx *transaction) createPartnerTest(ctx context.Context, ownerTest model.CompatibilityTest, answers compatibility.Answers) (model.CompatibilityTest, error) {
	ownerTest.CompletedAt = &tx.now
	if err := tx.UpdateFields(ctx, &ownerTest, "CompletedAt"); err != nil {
		return model.CompatibilityTest{}, err
	}
	partnerTest := model.CompatibilityTest{
		ID:           model.NewID(),
		UserID:       tx.user.ID,
		Context:      ownerTest.Context,
		Answers:      answers,
		LinkDigest:   ownerTest.LinkDigest,
		ExpiresAt:    ownerTest.ExpiresAt,
		CompletedAt:  &tx.now,
		CreatedAt:    tx.now,
		OtherAnswers: &ownerTest.Answers,
	}
	tx.addEvent(topicCompatibility, partnerTest.ID)
	tx.addUserEvent(ownerTest.UserID, topicCompatibility, ownerTest.ID)
	return partnerTest, tx.CreateRow(ctx, &partnerTest)
}

func (s *Service) issueLink(test *model.CompatibilityTest, now time.Time) {
	test.LinkToken = rand.Text()
	test.LinkDigest = s.computeLinkDigest(test.LinkToken)
	test.ExpiresAt = now.Add(compatibilityLinkLifetime)
}

// computeLinkDigest ignores letter case, since a token is base32.
func (s *Service) computeLinkDigest(token string) string {
	return s.computeDigest("compatibility_link", strings.ToUpper(token))
}
