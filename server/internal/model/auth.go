package model

import (
	"time"

	"github.com/google/uuid"
)

// AuthSession is a signed-in device. A JWT is valid only while its AuthSession exists.
type AuthSession struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	PushPlatform string
	PushToken    string
	ExpiresAt    time.Time
	CreatedAt    time.Time
}

// SignInCode is the pending code of one email address.
type SignInCode struct {
	EmailDigest  string `gorm:"primaryKey"`
	CodeHash     string
	AttemptCount int
	ExpiresAt    time.Time
}

// ThrottleCounter counts the hits of one key in a fixed window that ends at ExpiresAt.
type ThrottleCounter struct {
	KeyDigest string `gorm:"primaryKey"`
	HitCount  int
	ExpiresAt time.Time
}
