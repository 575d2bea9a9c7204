package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/realtime"
)

const (
	// InviteLinkPath precedes the code in an invite's link.
	InviteLinkPath     = "/invite/"
	maxSentInviteCount = 10

	topicInvites realtime.Topic = "invites"
)

var (
	errUnknownInviteCode = model.NewError(model.KindInvalid, "invite_code_unknown", "code belongs to no user")
	errOwnInviteCode     = model.NewError(model.KindConflict, "invite_code_own", "code belongs to this user")
	errInviteRepeated    = model.NewError(model.KindConflict, "invite_repeated", "user has already redeemed a code")
	errInviteIneligible  = model.NewError(model.KindConflict, "invite_ineligible", "user has already completed an analysis")

	redemptionsPerUser = throttleRule{name: "invite_redemptions_per_user", limit: 10, window: time.Hour}
	redemptionsPerIP   = throttleRule{name: "invite_redemptions_per_ip", limit: 100, window: time.Hour}
)

// InviteSummary is a user's own code, and their state as an invitee and as a recipient of rewards.
type InviteSummary struct {
	Code                 string
	LinkURL              string
	CanRedeem            bool
	HasPendingReward     bool
	RewardExpiresAt      *time.Time
	UnseenRewardDayCount int
}

// GetInviteSummary creates the user's code on first use.
func (s *Service) GetInviteSummary(ctx context.Context, userID uuid.UUID) (summary InviteSummary, err error) {
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return summary, err
	}
	code, err := s.getOrCreateInviteCode(ctx, userID)
	if err != nil {
		return summary, err
	}
	hasAnalysis, err := s.store.HasChargedAnalysis(ctx, userID)
	summary = InviteSummary{
		Code:             code,
		LinkURL:          s.config.PublicBaseURL + InviteLinkPath + code,
		CanRedeem:        !hasAnalysis && !user.HasPendingInvite,
		HasPendingReward: user.HasPendingInvite,
	}
	if user.RewardExpiresAt != nil && user.RewardExpiresAt.After(s.getTime()) {
		summary.RewardExpiresAt, summary.UnseenRewardDayCount = user.RewardExpiresAt, user.UnseenRewardDayCount
	}
	return summary, err
}

// getOrCreateInviteCode generates another code when the first collides with another user's.
func (s *Service) getOrCreateInviteCode(ctx context.Context, userID uuid.UUID) (string, error) {
	for {
		if stored, err := s.store.GetInviteCode(ctx, userID); !errors.Is(err, model.ErrNotFound) {
			return stored.Code, err
		}
		generated, err := model.NewInviteCode(userID)
		if err != nil {
			return "", err
		}
		if err := s.store.CreateInviteCode(ctx, generated); err != nil {
			return "", err
		}
	}
}

// ListInvites returns one page of the user's invites, newest first.
func (s *Service) ListInvites(ctx context.Context, userID uuid.UUID, request model.PageRequest) (model.Page[model.Invite], error) {
	return s.store.ListInvites(ctx, userID, request)
}

// RecordSentInvite notes that the user shared their link. Only the latest maxSentInviteCount
// unredeemed invites are kept; the code itself has no limit.
func (s *Service) RecordSentInvite(ctx context.Context, userID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		sentInvites, err := tx.ListSentInvites(ctx, userID)
		if err == nil && len(sentInvites) >= maxSentInviteCount {
			err = tx.DeleteRow(ctx, &sentInvites[len(sentInvites)-1])
		}
		if err != nil {
			return err
		}
		return tx.CreateRow(ctx, &model.Invite{ID: model.NewID(), InviterID: userID, Status: model.InviteSent, CreatedAt: tx.now})
	})
}

// RedeemInviteCode makes the user an invitee of the code's holder. The reward follows the user's
// first charged analysis.
func (s *Service) RedeemInviteCode(ctx context.Context, userID uuid.UUID, rawCode, clientIP string) error {
	if err := s.applyThrottle(ctx, redemptionsPerUser, userID.String()); err != nil {
		return err
	}
	if err := s.applyThrottle(ctx, redemptionsPerIP, clientIP); err != nil {
		return err
	}
	code, isWellFormed := model.ParseInviteCode(rawCode)
	if !isWellFormed {
		return errUnknownInviteCode
	}
	inviterID, err := s.store.GetInviterID(ctx, code)
	if err != nil {
		return replaceNotFound(err, errUnknownInviteCode)
	}
	if inviterID == userID {
		return errOwnInviteCode
	}
	return s.runPairTransaction(ctx, userID, inviterID, func(tx *transaction) error {
		if _, err := tx.GetUser(ctx, inviterID); err != nil {
			return replaceNotFound(err, errUnknownInviteCode)
		}
		if err := tx.checkInviteeEligibility(ctx); err != nil {
			return err
		}
		return tx.createJoinedInvite(ctx, inviterID)
	})
}

func (tx *transaction) checkInviteeEligibility(ctx context.Context) error {
	_, err := tx.GetRedeemedInvite(ctx, tx.user.ID)
	if ignoreNotFound(err) != nil {
		return err
	}
	// HasPendingInvite outlasts the invite when the inviter's account is deleted.
	if err == nil || tx.user.HasPendingInvite {
		return errInviteRepeated
	}
	hasAnalysis, err := tx.HasChargedAnalysis(ctx, tx.user.ID)
	if hasAnalysis {
		return errInviteIneligible
	}
	return err
}

// createJoinedInvite replaces the inviter's latest sent invite. There is none when the code was
// passed on without the app's share button.
func (tx *transaction) createJoinedInvite(ctx context.Context, inviterID uuid.UUID) error {
	sentInvites, err := tx.ListSentInvites(ctx, inviterID)
	if err == nil && len(sentInvites) > 0 {
		err = tx.DeleteRow(ctx, &sentInvites[0])
	}
	if err != nil {
		return err
	}
	invite := model.Invite{ID: model.NewID(), InviterID: inviterID, InviteeID: &tx.user.ID, Status: model.InviteJoined, CreatedAt: tx.now}
	if err := tx.CreateRow(ctx, &invite); err != nil {
		return err
	}
	tx.addInviteEvents(invite)
	tx.user.HasPendingInvite = true
	return tx.UpdateFields(ctx, &tx.user, "HasPendingInvite")
}

func (tx *transaction) addInviteEvents(invite model.Invite) {
	tx.addEvent(topicInvites, invite.ID)
	tx.addUserEvent(invite.InviterID, topicInvites, invite.ID)
}
