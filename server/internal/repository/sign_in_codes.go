package repository

import (
	"context"
	"time"

	"gorm.io/gorm/clause"

	"lammah/internal/model"
)

// ReplaceSignInCode stores code in place of any earlier code of its address.
func (s *Store) ReplaceSignInCode(ctx context.Context, code model.SignInCode) error {
	return s.newQuery(ctx).Clauses(clause.OnConflict{UpdateAll: true}).Create(&code).Error
}

// RecordSignInAttempt atomically counts one attempt and returns the address's unexpired code.
func (s *Store) RecordSignInAttempt(ctx context.Context, emailDigest string, now time.Time) (model.SignInCode, error) {
	return takeRow[model.SignInCode](s.newQuery(ctx).Raw(`
		UPDATE sign_in_codes SET attempt_count = attempt_count + 1
		WHERE email_digest = ? AND expires_at > ? RETURNING *`, emailDigest, now))
}

// ConsumeSignInCode deletes code. Only one of several concurrent callers succeeds.
func (s *Store) ConsumeSignInCode(ctx context.Context, code model.SignInCode) error {
	return requireAffectedRow(s.newQuery(ctx).Where("code_hash = ?", code.CodeHash).Delete(&code))
}
