package service

import (
	"context"
	"crypto/rand"
	"crypto/sha256"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"slices"
	"time"

	"github.com/go-webauthn/webauthn/protocol"
	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"

	"lammah/internal/model"
)

const (
	passkeyCeremonyLifetime = 10 * time.Minute
	passkeyCodeLifetime     = 2 * time.Minute
)

var (
	errPasskeyExpired = model.NewError(model.KindInvalid, "passkey_expired", "ceremony or code is expired or used")

	passkeySignInsPerIP      = throttleRule{name: "passkey_sign_ins_per_ip", limit: 200, window: time.Hour}
	passkeyEnrolmentsPerUser = throttleRule{name: "passkey_enrolments_per_user", limit: 30, window: time.Hour}
)

// PasskeyGrant is the code of a finished ceremony, with the PKCE verifier of the app that began it.
type PasskeyGrant struct {
	Code         string
	CodeVerifier string
}

// BeginPasskeySignIn returns the URL of a page that asks for a passkey of any account.
func (s *Service) BeginPasskeySignIn(ctx context.Context, request model.AuthorizationRequest, clientIP string) (string, error) {
	if err := s.applyThrottle(ctx, passkeySignInsPerIP, clientIP); err != nil {
		return "", err
	}
	relyingParty, err := s.newRelyingParty()
	if err != nil {
		return "", err
	}
	options, sessionData, err := relyingParty.BeginDiscoverableLogin()
	if err != nil {
		return "", fmt.Errorf("begin passkey sign-in: %w", err)
	}
	ceremony := model.PasskeyCeremony{Purpose: model.PasskeySignIn, Request: request, SessionData: *sessionData}
	return s.createPasskeyCeremony(ctx, ceremony, options.Response)
}

// BeginPasskeyEnrolment returns the URL of a page that creates a credential for the user.
func (s *Service) BeginPasskeyEnrolment(ctx context.Context, userID uuid.UUID, request model.AuthorizationRequest) (string, error) {
	if err := s.applyThrottle(ctx, passkeyEnrolmentsPerUser, userID.String()); err != nil {
		return "", err
	}
	relyingParty, err := s.newRelyingParty()
	if err != nil {
		return "", err
	}
	user, err := s.store.GetUser(ctx, userID)
	if err != nil {
		return "", err
	}
	credentials, err := listCredentialsBelowLimit(ctx, s.store, userID)
	if err != nil {
		return "", err
	}
	options, sessionData, err := relyingParty.BeginRegistration(webAuthnUser{id: user.ID, email: user.Email},
		webauthn.WithResidentKeyRequirement(protocol.ResidentKeyRequirementRequired),
		webauthn.WithExclusions(credentials.CredentialDescriptors()),
	)
	if err != nil {
		return "", fmt.Errorf("begin passkey enrolment: %w", err)
	}
	ceremony := model.PasskeyCeremony{Purpose: model.PasskeyEnrolment, UserID: &userID, Request: request, SessionData: *sessionData}
	return s.createPasskeyCeremony(ctx, ceremony, options.Response)
}

// GetPasskeyCeremony returns what the page needs, without consuming the challenge.
func (s *Service) GetPasskeyCeremony(ctx context.Context, ceremonyID uuid.UUID) (model.PasskeyCeremony, error) {
	return s.store.GetPasskeyCeremony(ctx, ceremonyID, s.getTime())
}

// FinishPasskeyCeremony consumes the challenge whether or not response is valid. It returns the
// app's redirect URL with a single-use code.
func (s *Service) FinishPasskeyCeremony(ctx context.Context, ceremonyID uuid.UUID, response []byte) (string, error) {
	ceremony, err := s.store.ConsumePasskeyCeremony(ctx, ceremonyID, s.getTime())
	if err != nil {
		return "", replaceNotFound(err, errPasskeyExpired)
	}
	passkey, err := s.verifyPasskeyResponse(ctx, ceremony, response)
	if err != nil {
		return "", err
	}
	code := rand.Text()
	err = s.store.CreateRow(ctx, &model.PasskeyCode{
		CodeDigest:    s.computeDigest(code),
		Purpose:       ceremony.Purpose,
		UserID:        passkey.UserID,
		CodeChallenge: ceremony.Request.CodeChallenge,
		Credential:    passkey.Credential,
		ExpiresAt:     s.getTime().Add(passkeyCodeLifetime),
	})
	return ceremony.Request.BuildRedirectURL("code", code), err
}

func (s *Service) createPasskeyCeremony(ctx context.Context, ceremony model.PasskeyCeremony, options any) (pageURL string, err error) {
	if !slices.Contains(s.config.PasskeyRedirectURIs, ceremony.Request.RedirectURI) {
		return "", model.ErrInvalidRequest.WithMessage("redirectUri is not in PASSKEY_REDIRECT_URIS")
	}
	if ceremony.Options, err = json.Marshal(options); err != nil {
		return "", fmt.Errorf("encode WebAuthn options: %w", err)
	}
	ceremony.ID, ceremony.ExpiresAt = uuid.New(), s.getTime().Add(passkeyCeremonyLifetime)
	return s.config.PublicBaseURL + "/passkey/" + ceremony.ID.String(), s.store.CreateRow(ctx, &ceremony)
}

// redeemPasskeyGrant consumes the code before it checks the verifier, so a code gets one attempt.
func (s *Service) redeemPasskeyGrant(ctx context.Context, grant PasskeyGrant, purpose model.PasskeyPurpose) (model.PasskeyCode, error) {
	code, err := s.store.ConsumePasskeyCode(ctx, s.computeDigest(grant.Code), s.getTime())
	verifierDigest := sha256.Sum256([]byte(grant.CodeVerifier))
	switch {
	case err != nil:
		return code, replaceNotFound(err, errPasskeyExpired)
	case code.CodeChallenge != base64.RawURLEncoding.EncodeToString(verifierDigest[:]):
		return code, errPasskeyRejected.WithMessage("codeVerifier does not match codeChallenge")
	case code.Purpose != purpose:
		return code, errPasskeyRejected.WithMessage("code has purpose %s, expected %s", code.Purpose, purpose)
	}
	return code, nil
}
