package service

import (
	"context"
	"crypto/hmac"
	"crypto/sha256"
	"encoding/base64"
	"math"
	"strings"
	"time"

	"lammah/internal/model"
)

var errRateLimited = model.NewError(model.KindLimited, "rate_limited", "too many requests")

// throttleRule allows limit hits for each subject in a fixed window.
type throttleRule struct {
	name   string
	limit  int
	window time.Duration
}

// applyThrottle counts one hit of subject and returns rate_limited past the rule's limit. Call it
// outside a transaction, so that a failed request still counts.
func (s *Service) applyThrottle(ctx context.Context, rule throttleRule, subject string) error {
	now := s.getTime()
	counter, err := s.store.IncrementThrottleCounter(ctx, s.computeDigest(rule.name, subject), now, rule.window)
	if err == nil && counter.HitCount > rule.limit {
		return rule.newError(counter.ExpiresAt.Sub(now))
	}
	return err
}

// refundThrottle takes back a hit whose request failed through no fault of the client.
func (s *Service) refundThrottle(ctx context.Context, rule throttleRule, subject string) error {
	return s.store.DecrementThrottleCounter(ctx, s.computeDigest(rule.name, subject))
}

func (r throttleRule) newError(retryAfter time.Duration) error {
	return errRateLimited.
		WithMessage("%s exceeds limit %d per %s", r.name, r.limit, r.window).
		WithDetails(map[string]any{"retryAfterSeconds": int(math.Ceil(retryAfter.Seconds()))})
}

// computeDigest returns the HMAC of parts, which cannot be reversed from a database dump.
func (s *Service) computeDigest(parts ...string) string {
	mac := hmac.New(sha256.New, s.config.Secrets.HMACSecret)
	mac.Write([]byte(strings.Join(parts, "\x00")))
	return base64.RawStdEncoding.EncodeToString(mac.Sum(nil))
}
