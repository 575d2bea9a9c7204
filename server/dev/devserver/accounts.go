package devserver

import (
	"context"

	"lammah/internal/model"
	"lammah/internal/service"
)

// Account describes a test login. Every field but Email applies only when the account is new.
type Account struct {
	Email             string                  `json:"email" binding:"required"`
	GrammaticalGender model.GrammaticalGender `json:"grammaticalGender"`
	HasConsent        bool                    `json:"hasConsent"`
	HasPlus           bool                    `json:"hasPlus"`
}

// SignIn creates an auth session for account without a code.
func (s *Server) SignIn(ctx context.Context, account Account) (service.SignInResult, error) {
	now := s.Clock.GetTime()
	user := model.NewUser(account.Email, "Asia/Riyadh", now)
	user.GrammaticalGender = account.GrammaticalGender
	if account.HasConsent {
		user.ConsentAnalysis, user.ConsentAt = true, &now
	}
	if account.HasPlus {
		user.Plan, user.PlanExpiresAt = model.PlanPlusMonthly, new(now.AddDate(1, 0, 0))
	}
	user, err := s.Store.GetOrCreateUser(ctx, user)
	if err != nil {
		return service.SignInResult{}, err
	}
	return s.Service.CreateAuthSession(ctx, s.Store, user)
}
