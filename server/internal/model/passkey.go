package model

import (
	"encoding/json"
	"net/url"
	"time"

	"github.com/go-webauthn/webauthn/webauthn"
	"github.com/google/uuid"
)

// PasskeyPurpose is what a ceremony and its code may be used for.
type PasskeyPurpose string

// The passkey purposes.
const (
	PasskeyEnrolment PasskeyPurpose = "enrolment"
	PasskeySignIn    PasskeyPurpose = "sign_in"
)

// Passkey is a WebAuthn credential that signs in to one account.
type Passkey struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	CredentialID []byte
	Credential   webauthn.Credential `gorm:"serializer:json"`
	DeviceName   string              `gorm:"serializer:encrypted"`
	LastUsedAt   *time.Time
	CreatedAt    time.Time
}

// AuthorizationRequest tells the passkey page how to return to the app. CodeChallenge is PKCE S256.
type AuthorizationRequest struct {
	RedirectURI   string
	State         string
	CodeChallenge string
}

// BuildRedirectURL returns the URL that hands one result parameter, with State, to the app.
func (r AuthorizationRequest) BuildRedirectURL(name, value string) string {
	return r.RedirectURI + "?" + url.Values{name: {value}, "state": {r.State}}.Encode()
}

// PasskeyCeremony is a WebAuthn challenge that accepts one response. Its random ID is the secret in
// the page's URL, and UserID is nil for a sign-in.
type PasskeyCeremony struct {
	ID          uuid.UUID
	Purpose     PasskeyPurpose
	UserID      *uuid.UUID
	Request     AuthorizationRequest `gorm:"embedded"`
	Options     json.RawMessage      `gorm:"serializer:encrypted"`
	SessionData webauthn.SessionData `gorm:"serializer:json"`
	ExpiresAt   time.Time
}

// PasskeyCode is a verified ceremony that the app has not yet redeemed.
type PasskeyCode struct {
	CodeDigest    string `gorm:"primaryKey"`
	Purpose       PasskeyPurpose
	UserID        uuid.UUID
	CodeChallenge string
	Credential    webauthn.Credential `gorm:"serializer:json"`
	ExpiresAt     time.Time
}
