package service

import (
	"context"
	"time"

	"lammah/internal/analysis"
	"lammah/internal/llm"
	"lammah/internal/model"
)

const (
	jobModelTimeout = 2 * time.Minute
	// A job releases its reservation when it ends, so this bound is never reached while workers run.
	jobReservationLifetime = 48 * time.Hour
)

// jobLanguageModel limits the concurrent model calls of a worker process. checkPermission runs
// after the wait for a slot, directly before each call.
type jobLanguageModel struct {
	service         *Service
	checkPermission func(ctx context.Context) error
}

func (m jobLanguageModel) Complete(ctx context.Context, request llm.Request) (llm.Response, error) {
	if err := m.service.jobModelSlots.Acquire(ctx, 1); err != nil {
		return llm.Response{}, err
	}
	defer m.service.jobModelSlots.Release(1)
	if err := m.checkPermission(ctx); err != nil {
		return llm.Response{}, err
	}
	ctx, cancel := context.WithTimeout(ctx, jobModelTimeout)
	defer cancel()
	return m.service.dependencies.LanguageModel.Complete(ctx, request)
}

// newJobAnalyzer returns an analyzer that calls the model only while checkPermission passes.
func (s *Service) newJobAnalyzer(checkPermission func(ctx context.Context) error) *analysis.Analyzer {
	return analysis.NewAnalyzer(jobLanguageModel{service: s, checkPermission: checkPermission}, s.observeAttempt)
}

// newReservedJobAnalyzer returns an analyzer that stops when consent or reservation ends.
func (s *Service) newReservedJobAnalyzer(reservation model.QuotaReservation) *analysis.Analyzer {
	return s.newJobAnalyzer(func(ctx context.Context) error {
		user, err := s.store.GetUser(ctx, reservation.UserID)
		if err == nil {
			_, err = getActiveReservation(ctx, s.store, user, reservation.ID)
		}
		return err
	})
}
