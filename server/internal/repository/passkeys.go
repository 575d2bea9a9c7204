package repository

import (
	"context"
	"time"

	"github.com/google/uuid"
	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// CreatePasskey inserts passkey, or returns false when any account already has its credential.
func (s *Store) CreatePasskey(ctx context.Context, passkey model.Passkey) (isCreated bool, err error) {
	result := s.newQuery(ctx).Clauses(clause.OnConflict{DoNothing: true}).Create(&passkey)
	return result.RowsAffected == 1, result.Error
}

// ListPasskeys returns the user's passkeys, newest first.
func (s *Store) ListPasskeys(ctx context.Context, userID uuid.UUID) ([]model.Passkey, error) {
	return findRows[model.Passkey](s.newUserQuery(ctx, userID).Order("id DESC"))
}

// GetPasskeyByCredentialID returns the passkey of any user that has credentialID.
func (s *Store) GetPasskeyByCredentialID(ctx context.Context, credentialID []byte) (model.Passkey, error) {
	return takeRow[model.Passkey](s.newQuery(ctx).Where("credential_id = ?", credentialID))
}

// DeletePasskey deletes the user's passkey with passkeyID.
func (s *Store) DeletePasskey(ctx context.Context, userID, passkeyID uuid.UUID) error {
	return requireAffectedRow(s.newUserQuery(ctx, userID).Where("id = ?", passkeyID).Delete(&model.Passkey{}))
}

// GetPasskeyCeremony returns the ceremony unless it has expired.
func (s *Store) GetPasskeyCeremony(ctx context.Context, ceremonyID uuid.UUID, now time.Time) (model.PasskeyCeremony, error) {
	return takeRow[model.PasskeyCeremony](s.newQuery(ctx).Where("id = ? AND expires_at > ?", ceremonyID, now))
}

// ConsumePasskeyCeremony deletes and returns an unexpired ceremony. Only one caller succeeds.
func (s *Store) ConsumePasskeyCeremony(ctx context.Context, ceremonyID uuid.UUID, now time.Time) (model.PasskeyCeremony, error) {
	return takeRow[model.PasskeyCeremony](s.newQuery(ctx).Raw(
		"DELETE FROM passkey_ceremonies WHERE id = ? AND expires_at > ? RETURNING *", ceremonyID, now))
}

// ConsumePasskeyCode deletes and returns an unexpired code. Only one caller succeeds.
func (s *Store) ConsumePasskeyCode(ctx context.Context, codeDigest string, now time.Time) (model.PasskeyCode, error) {
	return takeRow[model.PasskeyCode](s.newQuery(ctx).Raw(
		"DELETE FROM passkey_codes WHERE code_digest = ? AND expires_at > ? RETURNING *", codeDigest, now))
}
