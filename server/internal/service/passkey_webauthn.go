package service

import (
	"context"
	"errors"
	"net/url"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"lammah/internal/model"
)

const relyingPartyName = "لمّاح"

var (
	errPasskeyRejected    = model.NewError(model.KindInvalid, "passkey_rejected", "credential is unknown or failed verification")
	errPasskeyUnavailable = model.NewError(model.KindUnavailable, "passkey_unavailable", "PUBLIC_BASE_URL is not a valid WebAuthn origin")
)

// webAuthnUser implements webauthn.User.
type webAuthnUser struct {
	id          uuid.UUID
	email       string
	credentials webauthn.Credentials
}

func (u webAuthnUser) WebAuthnID() []byte                         { return u.id[:] }
func (u webAuthnUser) WebAuthnName() string                       { return u.email }
func (u webAuthnUser) WebAuthnDisplayName() string                { return u.email }
func (u webAuthnUser) WebAuthnCredentials() []webauthn.Credential { return u.credentials }

// newRelyingParty fails when the host of PUBLIC_BASE_URL is an IP address. It runs for each
// ceremony, so that such a server still starts and signs in by email.
func (s *Service) newRelyingParty() (*webauthn.WebAuthn, error) {
	origin, err := url.Parse(s.config.PublicBaseURL)
	if err != nil {
		return nil, errors.Join(errPasskeyUnavailable, err)
	}
	relyingParty, err := webauthn.New(&webauthn.Config{
		RPID:                   origin.Hostname(),
		RPDisplayName:          relyingPartyName,
		RPOrigins:              []string{s.config.PublicBaseURL},
		AuthenticatorSelection: protocol.AuthenticatorSelection{UserVerification: protocol.VerificationRequired},
	})
	if err != nil {
		return nil, errors.Join(errPasskeyUnavailable, err)
	}
	return relyingParty, nil
}

// verifyPasskeyResponse returns the account and the credential that an authenticator's response proves.
func (s *Service) verifyPasskeyResponse(ctx context.Context, ceremony model.PasskeyCeremony, response []byte) (model.Passkey, error) {
	relyingParty, err := s.newRelyingParty()
	if err != nil {
		return model.Passkey{}, err
	}
	if ceremony.Purpose == model.PasskeyEnrolment {
		return verifyAttestation(relyingParty, ceremony, response)
	}
	return s.verifyAssertion(ctx, relyingParty, ceremony, response)
}

func verifyAttestation(relyingParty *webauthn.WebAuthn, ceremony model.PasskeyCeremony, response []byte) (model.Passkey, error) {
	attestation, err := protocol.ParseCredentialCreationResponseBytes(response)
	if err != nil {
		return model.Passkey{}, errPasskeyRejected
	}
	credential, err := relyingParty.CreateCredential(webAuthnUser{id: *ceremony.UserID}, ceremony.SessionData, attestation)
	if err != nil {
		return model.Passkey{}, errPasskeyRejected
	}
	return model.Passkey{UserID: *ceremony.UserID, Credential: *credential}, nil
}

// verifyAssertion also stores the credential's new signature counter and flags.
func (s *Service) verifyAssertion(ctx context.Context, relyingParty *webauthn.WebAuthn, ceremony model.PasskeyCeremony, response []byte) (model.Passkey, error) {
	assertion, err := protocol.ParseCredentialRequestResponseBytes(response)
	if err != nil {
		return model.Passkey{}, errPasskeyRejected
	}
	passkey, err := s.store.GetPasskeyByCredentialID(ctx, assertion.RawID)
	if err != nil {
		return model.Passkey{}, replaceNotFound(err, errPasskeyRejected)
	}
	// The library checks that the assertion's user handle is this owner's.
	getOwner := func(_, _ []byte) (webauthn.User, error) {
		return webAuthnUser{id: passkey.UserID, credentials: webauthn.Credentials{passkey.Credential}}, nil
	}
	credential, err := relyingParty.ValidateDiscoverableLogin(getOwner, ceremony.SessionData, assertion)
	if err != nil || credential.Authenticator.CloneWarning {
		return model.Passkey{}, errPasskeyRejected
	}
	passkey.Credential, passkey.LastUsedAt = *credential, new(s.getTime())
	return passkey, replaceNotFound(s.store.UpdateFields(ctx, &passkey, "Credential", "LastUsedAt"), errPasskeyRejected)
}
