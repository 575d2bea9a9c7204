package repository

import (
	"context"

	"github.com/google/uuid"
	"gorm.io/gorm"

	"lammah/internal/model"
)

// selectOtherAnswers fills model.CompatibilityTest.OtherAnswers.
func selectOtherAnswers(query *gorm.DB) *gorm.DB {
	return query.Select(`*, (SELECT other.answers FROM compatibility_tests other
		WHERE other.link_digest = compatibility_tests.link_digest AND other.id <> compatibility_tests.id) AS other_answers`)
}

func (s *Store) newCompatibilityQuery(ctx context.Context, userID uuid.UUID) *gorm.DB {
	return selectOtherAnswers(s.newUserQuery(ctx, userID))
}

// GetCompatibilityTest returns the test with testID.
func (s *Store) GetCompatibilityTest(ctx context.Context, userID, testID uuid.UUID) (model.CompatibilityTest, error) {
	return takeRow[model.CompatibilityTest](s.newCompatibilityQuery(ctx, userID).Where("id = ?", testID))
}

// GetCompatibilityTestByRequest returns the test that requestID created.
func (s *Store) GetCompatibilityTestByRequest(ctx context.Context, userID, requestID uuid.UUID) (model.CompatibilityTest, error) {
	return takeRow[model.CompatibilityTest](s.newCompatibilityQuery(ctx, userID).Where("request_id = ?", requestID))
}

// GetCompatibilityTestByLink returns the half of the link's test that viewerID holds, or else the
// owner's half. Knowing the link is the authorization for the latter.
func (s *Store) GetCompatibilityTestByLink(ctx context.Context, viewerID uuid.UUID, linkDigest string) (model.CompatibilityTest, error) {
	return takeRow[model.CompatibilityTest](selectOtherAnswers(s.newQuery(ctx)).
		Where("link_digest = ? AND (user_id = ? OR is_owner)", linkDigest, viewerID).Order("is_owner"))
}

// ListCompatibilityTests returns one page of the user's tests, newest first.
func (s *Store) ListCompatibilityTests(ctx context.Context, userID uuid.UUID, request model.PageRequest) (model.Page[model.CompatibilityTest], error) {
	return findPage(s.newCompatibilityQuery(ctx, userID), "created_at", request, func(test model.CompatibilityTest) sortKey {
		return sortKey{test.CreatedAt, test.ID}
	})
}

// ListOtherHalves returns the ID and UserID of the other person's half of each of the user's tests,
// or only of those in testIDs when any are given.
func (s *Store) ListOtherHalves(ctx context.Context, userID uuid.UUID, testIDs ...uuid.UUID) ([]model.CompatibilityTest, error) {
	linkDigests := s.newUserQuery(ctx, userID).Model(&model.CompatibilityTest{}).Select("link_digest")
	if len(testIDs) > 0 {
		linkDigests = linkDigests.Where("id IN ?", testIDs)
	}
	return findRows[model.CompatibilityTest](s.newQuery(ctx).Select("id", "user_id").Where("user_id <> ? AND link_digest IN (?)", userID, linkDigests))
}
