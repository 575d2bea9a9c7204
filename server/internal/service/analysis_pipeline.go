package service

import (
	"context"
	"errors"
	"time"

	"github.com/google/uuid"

	"lammah/internal/analysis"
	"lammah/internal/model"
	"lammah/internal/safety"
)

const (
	// The app gives up after 30 seconds, so a request's reservation ends before its Retry.
	requestModelTimeout        = 25 * time.Second
	requestReservationLifetime = 29 * time.Second
	duplicatePollInterval      = 200 * time.Millisecond
)

var (
	errModelFailed     = model.NewError(model.KindUnavailable, "model_failed", "language model gave no usable response")
	errNoEvidence      = model.NewError(model.KindUnavailable, "no_evidence", "language model gave no verbatim quote")
	errContentFiltered = model.NewError(model.KindUnprocessable, "content_filtered", "model provider refused the content")
)

// storeResultFunc writes a result and returns the ID that a retry of the request receives.
type storeResultFunc[Value any] func(ctx context.Context, tx *transaction, result analysis.Result[Value]) (uuid.UUID, error)

// requestAnalysis is an analysis that answers within its HTTP request. typedText goes through the
// risk detector.
type requestAnalysis[Value any] struct {
	analysisRequest
	userID         uuid.UUID
	typedText      string
	generateResult func(ctx context.Context, analyzer *analysis.Analyzer, user model.User) (analysis.Result[Value], error)
	storeResult    storeResultFunc[Value]
}

// runAnalysis checks consent, detects risk, reserves quota, calls the model, then stores the
// result and settles the quota together. It finishes even if the client disconnects, and a
// repeated requestID receives the first attempt's result.
func runAnalysis[Value any](ctx context.Context, s *Service, task requestAnalysis[Value]) (resultID uuid.UUID, err error) {
	ctx, cancel := context.WithTimeout(context.WithoutCancel(ctx), requestReservationLifetime)
	defer cancel()
	modelCtx, cancelModel := context.WithTimeout(ctx, requestModelTimeout)
	defer cancelModel()

	user, reservation, err := waitForReservation(modelCtx, s, task)
	if err != nil {
		return uuid.Nil, err
	}
	if reservation.ResultID != nil {
		return *reservation.ResultID, nil
	}
	result, err := task.generateResult(modelCtx, analysis.NewAnalyzer(s.dependencies.LanguageModel, s.observeAttempt), user)
	if err == nil {
		resultID, err = finishAnalysis(ctx, s, reservation, result, task.storeResult)
	}
	if err != nil {
		return uuid.Nil, errors.Join(classifyAnalysisError(err), releaseReservation(ctx, s.store, user.ID, reservation.ID))
	}
	return resultID, nil
}

// waitForReservation returns a new reservation, or one that already has a result. It waits while
// another attempt at the same request is running.
func waitForReservation[Value any](ctx context.Context, s *Service, task requestAnalysis[Value]) (user model.User, reservation model.QuotaReservation, err error) {
	for {
		var earlier *model.QuotaReservation
		err = s.runUserTransaction(ctx, task.userID, func(tx *transaction) (err error) {
			user = tx.user
			if earlier, err = tx.findEarlierAttempt(ctx, task.analysisRequest); err == nil && earlier == nil {
				reservation, err = startAnalysis(ctx, tx, task)
			}
			return err
		})
		if err != nil || earlier == nil {
			return user, reservation, err
		}
		if earlier.ResultID != nil {
			return user, *earlier, nil
		}
		select {
		case <-ctx.Done():
			return user, reservation, errModelFailed.WithMessage("an earlier attempt at requestId %s is still running", task.requestID)
		case <-time.After(duplicatePollInterval):
		}
	}
}

// startAnalysis answers a detected risk at once, before the quota check, so that support appears
// at the limit and during a model outage.
func startAnalysis[Value any](ctx context.Context, tx *transaction, task requestAnalysis[Value]) (model.QuotaReservation, error) {
	if !tx.user.ConsentAnalysis {
		return model.QuotaReservation{}, model.ErrConsentRequired
	}
	risk := safety.DetectRisk(task.typedText)
	if risk == safety.RiskNone {
		return tx.reserveQuota(ctx, task.analysisRequest, requestReservationLifetime)
	}
	resultID, err := task.storeResult(ctx, tx, analysis.Result[Value]{SupportRisk: risk})
	if err != nil {
		return model.QuotaReservation{}, err
	}
	reservation := tx.newReservation(task.analysisRequest, model.ReservationExempt)
	reservation.ResultID = &resultID
	return reservation, tx.CreateRow(ctx, &reservation)
}

// finishAnalysis checks consent again, stores result and settles the quota in one transaction.
// Requests and jobs both end here. A support message is not charged.
func finishAnalysis[Value any](ctx context.Context, s *Service, reservation model.QuotaReservation, result analysis.Result[Value], storeResult storeResultFunc[Value]) (resultID uuid.UUID, err error) {
	err = s.runSettlementTransaction(ctx, reservation.UserID, func(tx *transaction) (err error) {
		if _, err := getActiveReservation(ctx, tx.Store, tx.user, reservation.ID); err != nil {
			return err
		}
		if resultID, err = storeResult(ctx, tx, result); err != nil {
			return err
		}
		return tx.settleReservation(ctx, reservation, resultID, result.NeedsSupport())
	})
	return resultID, err
}

// classifyAnalysisError adds the client's error code to a model failure.
func classifyAnalysisError(err error) error {
	switch analysis.ClassifyError(err) {
	case analysis.OutcomeFiltered:
		return errors.Join(errContentFiltered, err)
	case analysis.OutcomeUnavailable, analysis.OutcomeInvalid:
		return errors.Join(errModelFailed, err)
	case analysis.OutcomeNoEvidence:
		return errors.Join(errNoEvidence, err)
	default:
		return err
	}
}
