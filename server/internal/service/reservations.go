package service

import (
	"context"
	"slices"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/repository"
)

var (
	errQuotaExceeded     = model.NewError(model.KindLimited, "quota_exceeded", "daily quota is exhausted")
	errAnalysisCancelled = model.NewError(model.KindConflict, "analysis_cancelled", "analysis was cancelled before its result was stored")

	unchargedAnalyses = throttleRule{name: "uncharged_analyses", limit: 20, window: 15 * time.Minute}
)

// analysisRequest identifies one analysis of the transaction's user. Deleting the relationship
// relationshipID, when set, cancels it.
type analysisRequest struct {
	requestID      uuid.UUID
	relationshipID *uuid.UUID
	kind           model.QuotaKind
}

// findEarlierAttempt returns the running or finished attempt at request, or nil. An attempt that
// expired because its process died is released, so that the request can start again.
func (tx *transaction) findEarlierAttempt(ctx context.Context, request analysisRequest) (*model.QuotaReservation, error) {
	reservation, err := tx.GetRequestReservation(ctx, tx.user.ID, request.requestID, request.kind)
	if err != nil {
		return nil, ignoreNotFound(err)
	}
	if reservation.ResultID != nil || reservation.IsRunning(tx.now) {
		return &reservation, nil
	}
	return nil, releaseReservation(ctx, tx.Store, tx.user.ID, reservation.ID)
}

// reserveQuota checks consent, the daily limit and the throttle on uncharged analyses, then holds
// one unit for lifetime.
func (tx *transaction) reserveQuota(ctx context.Context, request analysisRequest, lifetime time.Duration) (reservation model.QuotaReservation, err error) {
	if !tx.user.ConsentAnalysis {
		return reservation, model.ErrConsentRequired
	}
	usage, err := tx.getOrCreateUsage(ctx)
	if err != nil {
		return reservation, err
	}
	windowStart := tx.now.Add(-unchargedAnalyses.window)
	uncharged, err := tx.ListUnchargedReservations(ctx, tx.user.ID, windowStart)
	if err != nil {
		return reservation, err
	}
	if remaining := computeRemaining(tx.user, usage, uncharged, tx.now); *remaining.GetCounters()[request.kind] == 0 {
		return reservation, newQuotaError(request.kind, usage.ResetsAt)
	}
	recentlyEnded := slices.DeleteFunc(uncharged, func(other model.QuotaReservation) bool {
		return other.IsRunning(tx.now) || !other.CreatedAt.After(windowStart)
	})
	if len(recentlyEnded) >= unchargedAnalyses.limit {
		return reservation, unchargedAnalyses.newError(recentlyEnded[0].CreatedAt.Sub(windowStart))
	}

	reservation = tx.newReservation(request, model.ReservationReserved)
	reservation.UsageDate, reservation.ExpiresAt = usage.Date, tx.now.Add(lifetime)
	return reservation, tx.CreateRow(ctx, &reservation)
}

func newQuotaError(kind model.QuotaKind, resetsAt time.Time) error {
	return errQuotaExceeded.
		WithMessage("daily quota of %s is exhausted", kind).
		WithDetails(map[string]any{"quotaKind": kind, "resetsAt": resetsAt})
}

func (tx *transaction) newReservation(request analysisRequest, status model.ReservationStatus) model.QuotaReservation {
	return model.QuotaReservation{
		ID:             model.NewID(),
		UserID:         tx.user.ID,
		RelationshipID: request.relationshipID,
		RequestID:      request.requestID,
		Kind:           request.kind,
		Status:         status,
		UsageDate:      tx.now,
		ExpiresAt:      tx.now,
		CreatedAt:      tx.now,
	}
}

// getActiveReservation fails once consent was withdrawn or the analysis was cancelled. It guards
// every model call of a job and every write of a result.
func getActiveReservation(ctx context.Context, store *repository.Store, user model.User, reservationID uuid.UUID) (model.QuotaReservation, error) {
	if !user.ConsentAnalysis {
		return model.QuotaReservation{}, model.ErrConsentRequired
	}
	reservation, err := store.GetReservation(ctx, user.ID, reservationID)
	if err == nil && reservation.Status != model.ReservationReserved {
		return reservation, errAnalysisCancelled
	}
	return reservation, err
}

// settleReservation records resultID for retries. Unless isFree, it charges the unit and grants a
// pending invite reward, so tx must come from runSettlementTransaction.
func (tx *transaction) settleReservation(ctx context.Context, reservation model.QuotaReservation, resultID uuid.UUID, isFree bool) error {
	reservation.ResultID, reservation.Status = &resultID, model.ReservationCharged
	if isFree {
		reservation.Status = model.ReservationReleased
	}
	if err := tx.UpdateFields(ctx, &reservation, "ResultID", "Status"); err != nil || isFree {
		return err
	}
	if err := tx.IncrementUsage(ctx, reservation); err != nil {
		return err
	}
	return tx.grantInviteReward(ctx, reservation.Kind)
}

func releaseReservation(ctx context.Context, store *repository.Store, userID, reservationID uuid.UUID) error {
	return store.ReleaseReservations(ctx, userID, model.QuotaReservation{ID: reservationID})
}
