package service

import (
	"context"

	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/safety"
)

// CheckTextRisk runs the risk detector alone. The app asks before it uploads the images of a
// message, since text that needs support is answered without them.
func (s *Service) CheckTextRisk(ctx context.Context, userID uuid.UUID, text string) (needsSupport bool, err error) {
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return false, err
	}
	if !user.ConsentAnalysis {
		return false, model.ErrConsentRequired
	}
	return safety.DetectRisk(text) != safety.RiskNone, nil
}
