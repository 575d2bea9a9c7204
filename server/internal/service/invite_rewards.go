package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/realtime"
)

const (
	inviteRewardDayCount  = 3
	maxInviterRewardCount = 10
	inviterRewardWindow   = 30 * 24 * time.Hour

	topicQuota realtime.Topic = "quota"
)

// runSettlementTransaction is runUserTransaction for a run that calls settleReservation. A reward
// needs the inviter's lock too, and waiting for it while holding the invitee's would deadlock two
// users who invited each other. So with a pending invite the first transaction only reads the
// inviter, and run gets a pair transaction.
func (s *Service) runSettlementTransaction(ctx context.Context, userID uuid.UUID, run func(tx *transaction) error) error {
	var inviterID uuid.UUID
	err := s.runUserTransaction(ctx, userID, func(tx *transaction) (err error) {
		if inviterID, err = tx.findPendingInviterID(ctx); err != nil || inviterID != uuid.Nil {
			return err
		}
		return run(tx)
	})
	if err != nil || inviterID == uuid.Nil {
		return err
	}
	return s.runPairTransaction(ctx, userID, inviterID, run)
}

// findPendingInviterID returns uuid.Nil when no invite awaits its reward.
func (tx *transaction) findPendingInviterID(ctx context.Context) (uuid.UUID, error) {
	if !tx.user.HasPendingInvite {
		return uuid.Nil, nil
	}
	invite, err := tx.GetRedeemedInvite(ctx, tx.user.ID)
	return invite.InviterID, ignoreNotFound(err)
}

// grantInviteReward runs no query unless the user has a pending invite. The invitee is rewarded
// even when the inviter is at the limit or has deleted their account.
func (tx *transaction) grantInviteReward(ctx context.Context, chargedKind model.QuotaKind) error {
	// An image is charged on upload, and the reading that follows it can still fail.
	if !tx.user.HasPendingInvite || chargedKind == model.QuotaImages {
		return nil
	}
	tx.user.HasPendingInvite = false
	if err := tx.UpdateFields(ctx, &tx.user, "HasPendingInvite"); err != nil {
		return err
	}
	if err := tx.extendReward(ctx, &tx.user); err != nil {
		return err
	}
	invite, err := tx.GetRedeemedInvite(ctx, tx.user.ID)
	if err != nil {
		return ignoreNotFound(err)
	}
	if err := tx.rewardInviter(ctx, &invite); err != nil {
		return err
	}
	invite.Status = model.InviteRewarded
	tx.addInviteEvents(invite)
	return tx.UpdateFields(ctx, &invite, "Status", "InviterRewardedAt")
}

// rewardInviter sets invite.InviterRewardedAt unless the inviter is at the limit.
func (tx *transaction) rewardInviter(ctx context.Context, invite *model.Invite) error {
	rewardCount, err := tx.CountInviterRewards(ctx, invite.InviterID, tx.now.Add(-inviterRewardWindow))
	if err != nil || rewardCount >= maxInviterRewardCount {
		return err
	}
	inviter, err := tx.LockUser(ctx, invite.InviterID)
	if err != nil {
		return err
	}
	invite.InviterRewardedAt = &tx.now
	return tx.extendReward(ctx, &inviter)
}

// extendReward adds the reward's days after all of the user's current Plus time.
func (tx *transaction) extendReward(ctx context.Context, user *model.User) error {
	if !user.HasPlus(tx.now) {
		user.UnseenRewardDayCount = 0 // Days that ran out unseen are not announced.
	}
	user.UnseenRewardDayCount += inviteRewardDayCount
	const rewardDuration = inviteRewardDayCount * 24 * time.Hour
	user.RewardExpiresAt = new(user.GetPlusExpiry(tx.now).Add(rewardDuration))
	user.RewardDurationAfterPlan += rewardDuration
	tx.addUserEvent(user.ID, topicQuota, user.ID)
	return tx.UpdateFields(ctx, user, "RewardExpiresAt", "RewardDurationAfterPlan", "UnseenRewardDayCount")
}

// DismissRewardNotice records that the user has seen the announcement of their rewards.
func (s *Service) DismissRewardNotice(ctx context.Context, userID uuid.UUID) error {
	return s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		tx.user.UnseenRewardDayCount = 0
		tx.addEvent(topicInvites, userID)
		return tx.UpdateFields(ctx, &tx.user, "UnseenRewardDayCount")
	})
}
