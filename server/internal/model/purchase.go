package model

import (
	"time"

	"github.com/google/uuid"
)

// ErrInvalidReceipt is what a purchase verifier returns for a receipt that its store did not issue.
var ErrInvalidReceipt = NewError(KindUnprocessable, "invalid_receipt", "receipt was not issued by the store")

// Purchase binds a store subscription, with all of its renewals, to one account.
type Purchase struct {
	SubscriptionID string `gorm:"primaryKey"`
	UserID         uuid.UUID
	CreatedAt      time.Time
}

// BillingPeriod is the paid time that one receipt proves. SubscriptionID stays the same across
// renewals, and is new for a purchase made after a subscription has lapsed.
type BillingPeriod struct {
	SubscriptionID string
	Plan           Plan
	ExpiresAt      time.Time
}

// ApplyBillingPeriod extends the plan to the end of period and moves unused invite reward time
// behind it. It returns false, changing nothing, when the plan already lasts that long.
func (u *User) ApplyBillingPeriod(period BillingPeriod, isRenewal bool, now time.Time) bool {
	var previousExpiry time.Time
	if u.PlanExpiresAt != nil {
		previousExpiry = *u.PlanExpiresAt
	}
	// At PostgreSQL's precision, a repeated receipt equals the stored expiry.
	expiry := period.ExpiresAt.Truncate(time.Microsecond)
	if !expiry.After(previousExpiry) {
		return false
	}

	// A renewal that is reported late has paid for the time since previousExpiry, so that used no reward.
	if !isRenewal {
		unusedRewardStart := now
		if previousExpiry.After(now) {
			unusedRewardStart = previousExpiry
		}
		u.RewardDurationAfterPlan = u.GetPlusExpiry(now).Sub(unusedRewardStart)
	}
	if u.RewardDurationAfterPlan > 0 {
		u.RewardExpiresAt = new(expiry.Add(u.RewardDurationAfterPlan))
	}
	u.Plan, u.PlanExpiresAt = period.Plan, &expiry
	return true
}
