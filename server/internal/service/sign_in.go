package service

import (
	"context"
	"crypto/rand"
	"errors"
	"fmt"
	"math/big"
	"net/mail"
	"regexp"
	"strings"
	"time"

	"golang.org/x/crypto/bcrypt"

	"lammah/internal/model"
	"lammah/internal/repository"
)

const (
	signInCodeLifetime    = 10 * time.Minute
	maxSignInAttemptCount = 5
)

var (
	errInvalidEmail    = model.NewError(model.KindInvalid, "invalid_email", "email is not a valid address")
	errInvalidCode     = model.NewError(model.KindInvalid, "invalid_code", "code does not match")
	errCodeExpired     = model.NewError(model.KindInvalid, "code_expired", "code is expired, used or out of attempts")
	errMailUnavailable = model.NewError(model.KindUnavailable, "mail_unavailable", "sign-in mail could not be sent")

	// net/mail also accepts non-ASCII characters, such as a stray Arabic comma, and a bare host.
	deliverableEmailPattern = regexp.MustCompile(`^[!-~]+@[a-z0-9.-]+\.[a-z0-9-]+$`)

	// Mobile carriers put many subscribers behind one IP address, so those limits are wider.
	codesPerEmail = throttleRule{name: "sign_in_codes_per_email", limit: 5, window: time.Hour}
	codesPerIP    = throttleRule{name: "sign_in_codes_per_ip", limit: 60, window: time.Hour}
	signInsPerIP  = throttleRule{name: "sign_in_attempts_per_ip", limit: 200, window: time.Hour}
)

// SignInInput is one attempt to exchange a code for a token.
type SignInInput struct {
	Email    string
	Code     string
	TimeZone string
	ClientIP string
}

// RequestSignInCode mails a new code. It never reads the users table, so neither its result nor
// its duration shows whether an account exists.
func (s *Service) RequestSignInCode(ctx context.Context, rawEmail, clientIP string) error {
	email, err := parseEmail(rawEmail)
	if err != nil {
		return err
	}
	if err := s.applyThrottle(ctx, codesPerIP, clientIP); err != nil {
		return err
	}
	if err := s.applyThrottle(ctx, codesPerEmail, email); err != nil {
		return err
	}
	number, err := rand.Int(rand.Reader, big.NewInt(1_000_000))
	if err != nil {
		return fmt.Errorf("generate sign-in code: %w", err)
	}
	code := fmt.Sprintf("%06d", number)
	codeHash, err := bcrypt.GenerateFromPassword([]byte(s.computeDigest(email, code)), bcrypt.DefaultCost)
	if err != nil {
		return fmt.Errorf("hash sign-in code: %w", err)
	}

	// The code is stored only once it is sent, so a refunded request adds no guessing attempts.
	ctx = context.WithoutCancel(ctx)
	if err := s.dependencies.MailSender.SendSignInCode(ctx, email, code); err != nil {
		return errors.Join(errMailUnavailable, err, s.refundThrottle(ctx, codesPerEmail, email))
	}
	return s.store.ReplaceSignInCode(ctx, model.SignInCode{
		EmailDigest: s.computeDigest(email),
		CodeHash:    string(codeHash),
		ExpiresAt:   s.getTime().Add(signInCodeLifetime),
	})
}

// VerifySignInCode consumes a matching code and signs in, creating the account on first use.
func (s *Service) VerifySignInCode(ctx context.Context, input SignInInput) (result SignInResult, err error) {
	email, err := parseEmail(input.Email)
	if err != nil {
		return result, err
	}
	if _, err := model.LoadTimeZone(input.TimeZone); err != nil {
		return result, err
	}
	if err := s.applyThrottle(ctx, signInsPerIP, input.ClientIP); err != nil {
		return result, err
	}
	code, err := s.matchSignInCode(ctx, email, input.Code)
	if err != nil {
		return result, err
	}
	err = s.store.RunTransaction(ctx, func(store *repository.Store) error {
		if err := store.ConsumeSignInCode(ctx, code); err != nil {
			return replaceNotFound(err, errCodeExpired)
		}
		user, err := store.GetOrCreateUser(ctx, model.NewUser(email, input.TimeZone, s.getTime()))
		if err != nil {
			return err
		}
		result, err = s.CreateAuthSession(ctx, store, user)
		return err
	})
	return result, err
}

// matchSignInCode counts the attempt before comparing, so concurrent guesses cannot pass the limit.
func (s *Service) matchSignInCode(ctx context.Context, email, code string) (model.SignInCode, error) {
	stored, err := s.store.RecordSignInAttempt(ctx, s.computeDigest(email), s.getTime())
	switch {
	case err != nil:
		return stored, replaceNotFound(err, errCodeExpired)
	case stored.AttemptCount > maxSignInAttemptCount:
		return stored, errCodeExpired
	case bcrypt.CompareHashAndPassword([]byte(stored.CodeHash), []byte(s.computeDigest(email, code))) != nil:
		return stored, errInvalidCode
	}
	return stored, nil
}

func parseEmail(rawEmail string) (string, error) {
	email := strings.ToLower(model.TrimText(rawEmail))
	address, err := mail.ParseAddress(email)
	if err != nil || address.Address != email || !deliverableEmailPattern.MatchString(email) {
		return "", errInvalidEmail
	}
	return email, nil
}
