package repository

import (
	"context"
	"time"

	"gorm.io/gorm"

	"lammah/internal/model"
)

// IncrementThrottleCounter atomically counts one hit, starting a new window if the last has ended.
func (s *Store) IncrementThrottleCounter(ctx context.Context, keyDigest string, now time.Time, window time.Duration) (model.ThrottleCounter, error) {
	return takeRow[model.ThrottleCounter](s.newQuery(ctx).Raw(`
		INSERT INTO throttle_counters AS counter VALUES (@key, 1, @expiry)
		ON CONFLICT (key_digest) DO UPDATE SET
			hit_count = CASE WHEN counter.expires_at > @now THEN counter.hit_count + 1 ELSE 1 END,
			expires_at = CASE WHEN counter.expires_at > @now THEN counter.expires_at ELSE @expiry END
		RETURNING *`, map[string]any{"key": keyDigest, "now": now, "expiry": now.Add(window)}))
}

// DecrementThrottleCounter takes back one hit.
func (s *Store) DecrementThrottleCounter(ctx context.Context, keyDigest string) error {
	return s.newQuery(ctx).Model(&model.ThrottleCounter{KeyDigest: keyDigest}).Update("hit_count", gorm.Expr("hit_count - 1")).Error
}
