package service

import (
	"context"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/repository"
)

const maxPasskeyCount = 10

var (
	errPasskeyExists       = model.NewError(model.KindConflict, "passkey_exists", "credential is already enrolled")
	errPasskeyLimitReached = model.NewError(model.KindConflict, "passkey_limit_reached", "passkey count is at its limit")
)

// SignInWithPasskey exchanges the grant of a sign-in ceremony for a token.
func (s *Service) SignInWithPasskey(ctx context.Context, grant PasskeyGrant, clientIP string) (SignInResult, error) {
	if err := s.applyThrottle(ctx, signInsPerIP, clientIP); err != nil {
		return SignInResult{}, err
	}
	code, err := s.redeemPasskeyGrant(ctx, grant, model.PasskeySignIn)
	if err != nil {
		return SignInResult{}, err
	}
	user, err := s.store.GetUser(ctx, code.UserID)
	if err != nil {
		return SignInResult{}, err
	}
	return s.CreateAuthSession(ctx, s.store, user)
}

// CreatePasskey stores the credential of an enrolment ceremony. Until this call the credential
// cannot sign in, so the page's URL alone gives no access to the account.
func (s *Service) CreatePasskey(ctx context.Context, userID uuid.UUID, grant PasskeyGrant, deviceName string) (model.Passkey, error) {
	code, err := s.redeemPasskeyGrant(ctx, grant, model.PasskeyEnrolment)
	if err != nil {
		return model.Passkey{}, err
	}
	if code.UserID != userID {
		return model.Passkey{}, errPasskeyRejected.WithMessage("code belongs to another account")
	}
	passkey := model.Passkey{
		ID:           model.NewID(),
		UserID:       userID,
		CredentialID: code.Credential.ID,
		Credential:   code.Credential,
		DeviceName:   model.TrimText(deviceName),
		CreatedAt:    s.getTime(),
	}
	return passkey, s.runUserTransaction(ctx, userID, func(tx *transaction) error {
		if _, err := listCredentialsBelowLimit(ctx, tx.Store, userID); err != nil {
			return err
		}
		isCreated, err := tx.CreatePasskey(ctx, passkey)
		if err == nil && !isCreated {
			return errPasskeyExists
		}
		return err
	})
}

// ListPasskeys returns the user's passkeys, newest first.
func (s *Service) ListPasskeys(ctx context.Context, userID uuid.UUID) ([]model.Passkey, error) {
	return s.store.ListPasskeys(ctx, userID)
}

// DeletePasskey stops a passkey from signing in. Devices that are signed in stay so.
func (s *Service) DeletePasskey(ctx context.Context, userID, passkeyID uuid.UUID) error {
	return s.store.DeletePasskey(ctx, userID, passkeyID)
}

// listCredentialsBelowLimit returns the user's credentials, or an error when no more can be added.
func listCredentialsBelowLimit(ctx context.Context, store *repository.Store, userID uuid.UUID) (webauthn.Credentials, error) {
	passkeys, err := store.ListPasskeys(ctx, userID)
	if err != nil {
		return nil, err
	}
	if len(passkeys) >= maxPasskeyCount {
		return nil, errPasskeyLimitReached.WithMessage("passkey_count is at limit %d", maxPasskeyCount)
	}
	var credentials webauthn.Credentials
	for _, passkey := range passkeys {
		credentials = append(credentials, passkey.Credential)
	}
	return credentials, nil
}
