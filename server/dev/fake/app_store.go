package fake

import (
	"context"
	"sync"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
)

var periodDurationsByPlan = map[model.Plan]time.Duration{
	model.PlanPlusWeekly:  7 * 24 * time.Hour,
	model.PlanPlusMonthly: 30 * 24 * time.Hour,
}

// StorePurchase is what the app's Billing interface reports about one billing period.
type StorePurchase struct {
	Receipt   string    `json:"receipt"`
	ExpiresAt time.Time `json:"expiresAt"`
}

// AppStore sells subscriptions to one store account, and verifies the receipts that it issued.
type AppStore struct {
	clock            *Clock
	mutex            sync.Mutex
	periodsByReceipt map[string]model.BillingPeriod
	latestPurchase   StorePurchase
}

// NewAppStore returns a store with no subscription.
func NewAppStore(clock *Clock) *AppStore {
	return &AppStore{clock: clock, periodsByReceipt: map[string]model.BillingPeriod{}}
}

// PurchasePlan starts a new subscription.
func (s *AppStore) PurchasePlan(plan model.Plan) StorePurchase {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	return s.issueReceipt(uuid.NewString(), plan, s.clock.GetTime())
}

// RenewSubscription adds the next billing period to the latest subscription.
func (s *AppStore) RenewSubscription() StorePurchase {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	previous := s.periodsByReceipt[s.latestPurchase.Receipt]
	return s.issueReceipt(previous.SubscriptionID, previous.Plan, previous.ExpiresAt)
}

// ExpireSubscription advances the clock to the end of the active subscription, if there is one.
func (s *AppStore) ExpireSubscription() {
	if purchase := s.GetActivePurchase(); purchase != nil {
		s.clock.SetTime(purchase.ExpiresAt)
	}
}

// GetActivePurchase returns the latest purchase, or nil once it has expired.
func (s *AppStore) GetActivePurchase() *StorePurchase {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	if !s.latestPurchase.ExpiresAt.After(s.clock.GetTime()) {
		return nil
	}
	return new(s.latestPurchase)
}

// VerifyReceipt implements service.PurchaseVerifier.
func (s *AppStore) VerifyReceipt(_ context.Context, receipt string) (model.BillingPeriod, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	period, isIssued := s.periodsByReceipt[receipt]
	if !isIssued {
		return period, model.ErrInvalidReceipt
	}
	return period, nil
}

func (s *AppStore) issueReceipt(subscriptionID string, plan model.Plan, startsAt time.Time) StorePurchase {
	period := model.BillingPeriod{SubscriptionID: subscriptionID, Plan: plan, ExpiresAt: startsAt.Add(periodDurationsByPlan[plan])}
	s.latestPurchase = StorePurchase{Receipt: "fake-receipt-" + uuid.NewString(), ExpiresAt: period.ExpiresAt}
	s.periodsByReceipt[s.latestPurchase.Receipt] = period
	return s.latestPurchase
}
