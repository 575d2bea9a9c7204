package service

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/repository"
)

// Quota is a user's plan and what is left of today's limits.
type Quota struct {
	Plan          model.Plan
	PlanExpiresAt *time.Time
	PlusExpiresAt *time.Time
	Remaining     model.QuotaCounts
	ResetsAt      time.Time
}

// GetQuota counts running analyses as used.
func (s *Service) GetQuota(ctx context.Context, userID uuid.UUID) (Quota, error) {
	now := s.getTime()
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return Quota{}, err
	}
	usage, _, err := getCurrentUsage(ctx, s.store, user, now)
	if err != nil {
		return Quota{}, err
	}
	reservations, err := s.store.ListUnchargedReservations(ctx, userID, now)
	if err != nil {
		return Quota{}, err
	}
	quota := Quota{Plan: user.GetActivePlan(now), Remaining: computeRemaining(user, usage, reservations, now), ResetsAt: usage.ResetsAt}
	if quota.Plan != model.PlanFree {
		quota.PlanExpiresAt = user.PlanExpiresAt
	}
	if user.HasPlus(now) {
		quota.PlusExpiresAt = new(user.GetPlusExpiry(now))
	}
	return quota, nil
}

// getCurrentUsage returns the day that contains now, and whether it is already stored.
func getCurrentUsage(ctx context.Context, store *repository.Store, user model.User, now time.Time) (usage model.Usage, isStored bool, err error) {
	latest, err := store.GetLatestUsage(ctx, user.ID)
	if ignoreNotFound(err) != nil {
		return usage, false, err
	}
	if latest.ResetsAt.After(now) {
		return latest, true, nil
	}
	usage, err = model.NewUsage(user, latest.Date, now)
	return usage, false, err
}

func (tx *transaction) getOrCreateUsage(ctx context.Context) (model.Usage, error) {
	usage, isStored, err := getCurrentUsage(ctx, tx.Store, tx.user, tx.now)
	if err == nil && !isStored {
		err = tx.CreateRow(ctx, &usage)
	}
	return usage, err
}

func computeRemaining(user model.User, usage model.Usage, reservations []model.QuotaReservation, now time.Time) model.QuotaCounts {
	usedCounts := usage.Charged.GetCounters()
	for _, reservation := range reservations {
		if reservation.IsRunning(now) && reservation.UsageDate.Equal(usage.Date) {
			*usedCounts[reservation.Kind]++
		}
	}
	remaining := user.GetLimits(now).Daily
	for kind, count := range remaining.GetCounters() {
		if *count != model.Unlimited {
			*count = max(*count-*usedCounts[kind], 0)
		}
	}
	return remaining
}
