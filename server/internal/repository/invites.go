package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm"
	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// GetInviteCode returns the user's code.
func (s *Store) GetInviteCode(ctx context.Context, userID uuid.UUID) (model.InviteCode, error) {
	return takeRow[model.InviteCode](s.newUserQuery(ctx, userID))
}

// GetInviterID returns the user who holds code.
func (s *Store) GetInviterID(ctx context.Context, code string) (uuid.UUID, error) {
	inviteCode, err := takeRow[model.InviteCode](s.newQuery(ctx).Where("code = ?", code))
	return inviteCode.UserID, err
}

// CreateInviteCode does nothing when the user already has a code or another user has this one.
func (s *Store) CreateInviteCode(ctx context.Context, inviteCode model.InviteCode) error {
	return s.newQuery(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&inviteCode).Error
}

// GetRedeemedInvite returns the invite whose code inviteeID redeemed.
func (s *Store) GetRedeemedInvite(ctx context.Context, inviteeID uuid.UUID) (model.Invite, error) {
	return takeRow[model.Invite](s.newQuery(ctx).Where("invitee_id = ?", inviteeID))
}

// ListInvites returns one page of the inviter's invites, newest first.
func (s *Store) ListInvites(ctx context.Context, inviterID uuid.UUID, request model.PageRequest) (model.Page[model.Invite], error) {
	return findPage(s.newInviterQuery(ctx, inviterID), "created_at", request, func(invite model.Invite) sortKey {
		return sortKey{invite.CreatedAt, invite.ID}
	})
}

// ListSentInvites returns the invites that nobody has redeemed, newest first.
func (s *Store) ListSentInvites(ctx context.Context, inviterID uuid.UUID) ([]model.Invite, error) {
	return findRows[model.Invite](s.newInviterQuery(ctx, inviterID).Where("status = 'sent'").Order("created_at DESC"))
}

// CountInviterRewards counts the rewards that inviterID received as an inviter after since.
func (s *Store) CountInviterRewards(ctx context.Context, inviterID uuid.UUID, since time.Time) (int, error) {
	return countRows[model.Invite](s.newInviterQuery(ctx, inviterID).Where("inviter_rewarded_at > ?", since))
}

// HasChargedAnalysis reports whether the user ever completed an analysis, even a deleted one. An
// image upload is not one.
func (s *Store) HasChargedAnalysis(ctx context.Context, userID uuid.UUID) (bool, error) {
	dayCount, err := countRows[model.Usage](s.newUserQuery(ctx, userID).Where("replies + imports + draft_checks + reports > 0"))
	return dayCount > 0, err
}

func (s *Store) newInviterQuery(ctx context.Context, inviterID uuid.UUID) *gorm.DB {
	return s.newQuery(ctx).Where("inviter_id = ?", inviterID)
}
