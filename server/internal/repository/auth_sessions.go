package repository

import (
	"context"
	"time"

	"github.com/google/uuid"

	"lammah/internal/model"
)

// GetAuthSession returns the auth session that a verified JWT names.
func (s *Store) GetAuthSession(ctx context.Context, authSessionID uuid.UUID) (model.AuthSession, error) {
	return takeRow[model.AuthSession](s.newQuery(ctx).Where("id = ?", authSessionID))
}

// ListPushAuthSessions returns the user's unexpired auth sessions that have a push token.
func (s *Store) ListPushAuthSessions(ctx context.Context, userID uuid.UUID, now time.Time) ([]model.AuthSession, error) {
	return findRows[model.AuthSession](s.newUserQuery(ctx, userID).Where("push_token <> '' AND expires_at > ?", now))
}

// ClearPushToken removes pushToken from every auth session, whoever owns it.
func (s *Store) ClearPushToken(ctx context.Context, pushToken string) error {
	return s.newQuery(ctx).Model(&model.AuthSession{}).Where("push_token = ?", pushToken).Update("push_token", "").Error
}

// DeleteExpiredRows deletes the auth sessions, codes, passkey ceremonies and throttle counters that
// ended by now.
func (s *Store) DeleteExpiredRows(ctx context.Context, now time.Time) error {
	for _, entity := range []any{&model.AuthSession{}, &model.SignInCode{}, &model.ThrottleCounter{}, &model.PasskeyCeremony{}, &model.PasskeyCode{}} {
		if err := s.newQuery(ctx).Where("expires_at <= ?", now).Delete(entity).Error; err != nil {
			return err
		}
	}
	return nil
}
