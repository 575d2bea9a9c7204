package service

import (
	"context"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"

	"lammah/internal/model"
	"lammah/internal/realtime"
	"lammah/internal/repository"
)

const authSessionLifetime = 90 * 24 * time.Hour

// SignInResult is a new token with its user.
type SignInResult struct {
	Token string
	User  model.User
}

// CreateAuthSession signs in a user whose identity the caller has verified.
func (s *Service) CreateAuthSession(ctx context.Context, store *repository.Store, user model.User) (SignInResult, error) {
	now := s.getTime()
	authSession := model.AuthSession{ID: model.NewID(), UserID: user.ID, ExpiresAt: now.Add(authSessionLifetime), CreatedAt: now}
	if err := store.CreateRow(ctx, &authSession); err != nil {
		return SignInResult{}, err
	}
	token, err := s.signToken(authSession)
	return SignInResult{Token: token, User: user}, err
}

// AuthenticateToken returns the auth session of a valid, unrevoked JWT, or model.ErrUnauthorized.
// A database failure is returned as it is, so that an outage signs nobody out.
func (s *Service) AuthenticateToken(ctx context.Context, token string) (model.AuthSession, error) {
	var claims jwt.RegisteredClaims
	_, tokenErr := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return []byte(s.config.Secrets.JWTSecret), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(),
		jwt.WithTimeFunc(s.getTime),
	)
	authSessionID, idErr := uuid.Parse(claims.ID)
	if tokenErr != nil || idErr != nil {
		return model.AuthSession{}, model.ErrUnauthorized
	}
	authSession, err := s.store.GetAuthSession(ctx, authSessionID)
	return authSession, replaceNotFound(err, model.ErrUnauthorized)
}

// RenewToken extends authSession and returns a token with the new expiry.
func (s *Service) RenewToken(ctx context.Context, authSession model.AuthSession) (string, error) {
	authSession.ExpiresAt = s.getTime().Add(authSessionLifetime)
	if err := s.store.UpdateFields(ctx, &authSession, "ExpiresAt"); err != nil {
		return "", err
	}
	return s.signToken(authSession)
}

// DeleteAuthSession revokes every token of authSession and closes its WebSocket.
func (s *Service) DeleteAuthSession(ctx context.Context, authSession model.AuthSession) error {
	return s.runUserTransaction(ctx, authSession.UserID, func(tx *transaction) error {
		tx.addEvent(realtime.TopicRevocation, authSession.ID)
		return tx.DeleteRow(ctx, &authSession)
	})
}

// SetPushToken moves pushToken to authSession, so that a device never receives the notifications
// of an account that signed in on it earlier.
func (s *Service) SetPushToken(ctx context.Context, authSession model.AuthSession, platform, pushToken string) error {
	authSession.PushPlatform, authSession.PushToken = platform, pushToken
	return s.store.RunTransaction(ctx, func(store *repository.Store) error {
		if err := store.ClearPushToken(ctx, pushToken); err != nil {
			return err
		}
		return store.UpdateFields(ctx, &authSession, "PushPlatform", "PushToken")
	})
}

func (s *Service) signToken(authSession model.AuthSession) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		ID:        authSession.ID.String(),
		Subject:   authSession.UserID.String(),
		ExpiresAt: jwt.NewNumericDate(authSession.ExpiresAt),
	}).SignedString([]byte(s.config.Secrets.JWTSecret))
}
