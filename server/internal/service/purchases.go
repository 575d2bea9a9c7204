package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
)

var (
	errBillingUnavailable = model.NewError(model.KindUnavailable, "billing_unavailable", "receipt could not be verified")
	errReceiptExpired     = model.NewError(model.KindUnprocessable, "receipt_expired", "receipt's billing period has ended")
	errReceiptInUse       = model.NewError(model.KindConflict, "receipt_in_use", "receipt's subscription belongs to another account")

	receiptsPerUser = throttleRule{name: "receipts_per_user", limit: 60, window: time.Hour}
)

// PurchaseVerifier asks a store what a receipt proves. It returns model.ErrInvalidReceipt when the
// store refuses the receipt; any other error means that the store did not answer.
type PurchaseVerifier interface {
	VerifyReceipt(ctx context.Context, receipt string) (model.BillingPeriod, error)
}

// SubmitReceipt grants the plan that receipt proves. It is idempotent, so the app can resend a
// receipt whenever it is unsure that the server has it.
func (s *Service) SubmitReceipt(ctx context.Context, userID uuid.UUID, receipt string) (Quota, error) {
	if err := s.applyThrottle(ctx, receiptsPerUser, userID.String()); err != nil {
		return Quota{}, err
	}
	period, err := s.verifyReceipt(ctx, receipt)
	if err != nil {
		return Quota{}, err
	}
	err = s.runUserTransaction(ctx, userID, func(tx *transaction) error { return tx.grantBillingPeriod(ctx, period) })
	if err != nil {
		return Quota{}, err
	}
	return s.GetQuota(ctx, userID)
}

func (s *Service) verifyReceipt(ctx context.Context, receipt string) (model.BillingPeriod, error) {
	if s.dependencies.PurchaseVerifier == nil {
		return model.BillingPeriod{}, errBillingUnavailable.WithMessage("no PurchaseVerifier is configured")
	}
	period, err := s.dependencies.PurchaseVerifier.VerifyReceipt(ctx, receipt)
	if err != nil && !errors.Is(err, model.ErrInvalidReceipt) {
		err = errors.Join(errBillingUnavailable, err)
	}
	return period, err
}

func (tx *transaction) grantBillingPeriod(ctx context.Context, period model.BillingPeriod) error {
	if !period.ExpiresAt.After(tx.now) {
		return errReceiptExpired
	}
	isNewSubscription, err := tx.CreatePurchase(ctx, model.Purchase{SubscriptionID: period.SubscriptionID, UserID: tx.user.ID, CreatedAt: tx.now})
	if err != nil {
		return err
	}
	purchase, err := tx.GetPurchase(ctx, period.SubscriptionID)
	if err != nil {
		return err
	}
	if purchase.UserID != tx.user.ID {
		return errReceiptInUse
	}
	if isExtended := tx.user.ApplyBillingPeriod(period, !isNewSubscription, tx.now); !isExtended {
		return nil
	}
	tx.addEvent(topicQuota, tx.user.ID)
	return tx.UpdateFields(ctx, &tx.user, "Plan", "PlanExpiresAt", "RewardExpiresAt", "RewardDurationAfterPlan")
}
