package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/compatibility"
	"lammah/internal/model"
	"lammah/internal/realtime"
)

const topicCompatibility realtime.Topic = "compatibility"

var compatibilityTestsPerUser = throttleRule{name: "compatibility_tests_per_user", limit: 30, window: time.Hour}

// CompatibilityTestInput is the owner's half of a new test.
type CompatibilityTestInput struct {
	RequestID uuid.UUID
	Context   compatibility.Context
	Answers   compatibility.Answers
}

// CompatibilityTestView is all that leaves this package about a test, and holds nobody's answers.
// LinkURL is set while the test waits for a partner, and Result while it is complete.
type CompatibilityTestView struct {
	ID          uuid.UUID
	Context     compatibility.Context
	Label       string
	Status      model.CompatibilityStatus
	LinkURL     string
	Result      *compatibility.Result
	ExpiresAt   time.Time
	CompletedAt *time.Time
	CreatedAt   time.Time
}

func (s *Service) buildCompatibilityView(test model.CompatibilityTest) CompatibilityTestView {
	view := CompatibilityTestView{
		ID:          test.ID,
		Context:     test.Context,
		Label:       test.Label,
		Status:      test.GetStatus(s.getTime()),
		ExpiresAt:   test.ExpiresAt,
		CompletedAt: test.CompletedAt,
		CreatedAt:   test.CreatedAt,
	}
	if view.Status == model.CompatibilityWaiting {
		view.LinkURL = s.config.PublicBaseURL + CompatibilityLinkPath + test.LinkToken
	}
	if view.Status == model.CompatibilityComplete {
		view.Result = new(compatibility.ComputeResult(test.Context, test.Answers, *test.OtherAnswers))
	}
	return view
}

// ListCompatibilityTests returns one page of the tests that the user started or answered, newest first.
func (s *Service) ListCompatibilityTests(ctx context.Context, userID uuid.UUID, request model.PageRequest) (model.Page[CompatibilityTestView], error) {
	tests, err := s.store.ListCompatibilityTests(ctx, userID, request)
	page := model.Page[CompatibilityTestView]{NextCursor: tests.NextCursor}
	for _, test := range tests.Items {
		page.Items = append(page.Items, s.buildCompatibilityView(test))
	}
	return page, err
}

// GetCompatibilityTest returns one test.
func (s *Service) GetCompatibilityTest(ctx context.Context, userID, testID uuid.UUID) (CompatibilityTestView, error) {
	test, err := s.store.GetCompatibilityTest(ctx, userID, testID)
	return s.buildCompatibilityView(test), err
}

// CreateCompatibilityTest stores the owner's answers and issues the link. It calls no model, so it
// needs no consent and costs no quota.
func (s *Service) CreateCompatibilityTest(ctx context.Context, userID uuid.UUID, input CompatibilityTestInput) (CompatibilityTestView, error) {
	if err := s.applyThrottle(ctx, compatibilityTestsPerUser, userID.String()); err != nil {
		return CompatibilityTestView{}, err
	}
	var test model.CompatibilityTest
	err := s.runUserTransaction(ctx, userID, func(tx *transaction) (err error) {
		if test, err = tx.GetCompatibilityTestByRequest(ctx, userID, input.RequestID); !errors.Is(err, model.ErrNotFound) {
			return err
		}
		test = model.CompatibilityTest{
			ID:        model.NewID(),
			UserID:    userID,
			RequestID: &input.RequestID,
			IsOwner:   true,
			Context:   input.Context,
			Answers:   input.Answers,
			CreatedAt: tx.now,
		}
		s.issueLink(&test, tx.now)
		tx.addEvent(topicCompatibility, test.ID)
		return tx.CreateRow(ctx, &test)
	})
	return s.buildCompatibilityView(test), err
}

// SetCompatibilityLabel sets the label that only this user sees. A blank label clears it.
func (s *Service) SetCompatibilityLabel(ctx context.Context, userID, testID uuid.UUID, label string) (CompatibilityTestView, error) {
	return s.changeCompatibilityTest(ctx, userID, testID, func(tx *transaction, test *model.CompatibilityTest) error {
		test.Label = model.TrimText(label)
		return tx.UpdateFields(ctx, test, "Label")
	})
}

// RenewCompatibilityLink replaces an expired link, and leaves a test in any other state unchanged.
func (s *Service) RenewCompatibilityLink(ctx context.Context, userID, testID uuid.UUID) (CompatibilityTestView, error) {
	return s.changeCompatibilityTest(ctx, userID, testID, func(tx *transaction, test *model.CompatibilityTest) error {
		if test.GetStatus(tx.now) != model.CompatibilityExpired {
			return nil
		}
		s.issueLink(test, tx.now)
		return tx.UpdateFields(ctx, test, "LinkToken", "LinkDigest", "ExpiresAt")
	})
}

// DeleteCompatibilityTest deletes the user's half. The other person's half then reads as removed.
func (s *Service) DeleteCompatibilityTest(ctx context.Context, userID, testID uuid.UUID) error {
	_, err := s.changeCompatibilityTest(ctx, userID, testID, func(tx *transaction, test *model.CompatibilityTest) error {
		if err := tx.addTestRemovalEvents(ctx, testID); err != nil {
			return err
		}
		return tx.DeleteRow(ctx, test)
	})
	return err
}

// addTestRemovalEvents makes the other person's devices drop their cached result. It must precede
// the deletion of testIDs, and without testIDs it covers all of the user's tests.
func (tx *transaction) addTestRemovalEvents(ctx context.Context, testIDs ...uuid.UUID) error {
	otherHalves, err := tx.ListOtherHalves(ctx, tx.user.ID, testIDs...)
	for _, otherHalf := range otherHalves {
		tx.addUserEvent(otherHalf.UserID, topicCompatibility, otherHalf.ID)
	}
	return err
}

func (s *Service) changeCompatibilityTest(ctx context.Context, userID, testID uuid.UUID, applyChange func(tx *transaction, test *model.CompatibilityTest) error) (CompatibilityTestView, error) {
	var test model.CompatibilityTest
	err := s.runUserTransaction(ctx, userID, func(tx *transaction) (err error) {
		if test, err = tx.GetCompatibilityTest(ctx, userID, testID); err != nil {
			return err
		}
		tx.addEvent(topicCompatibility, testID)
		return applyChange(tx, &test)
	})
	return s.buildCompatibilityView(test), err
}
