package model

import (
	"crypto/rand"
	"fmt"
	"math/big"
	"strings"
	"time"

	"github.com/google/uuid"
)

const (
	inviteCodeLength = 8
	// No two of these look alike: 0, O, 1, I, L, 2, Z, 5, S, 8, B, G, U and V are left out.
	inviteCodeAlphabet = "ACDEFHJKMNPQRTWXY34679"
)

// InviteStatus is the state of an Invite.
type InviteStatus string

// The invite states.
const (
	InviteSent     InviteStatus = "sent"
	InviteJoined   InviteStatus = "joined"
	InviteRewarded InviteStatus = "rewarded"
)

// Invite has no InviteeID before a redemption and after the invitee's account is deleted. A
// rewarded invite has no InviterRewardedAt when the inviter was at the reward limit.
type Invite struct {
	ID                uuid.UUID
	InviterID         uuid.UUID
	InviteeID         *uuid.UUID
	Status            InviteStatus
	InviterRewardedAt *time.Time
	CreatedAt         time.Time
}

// InviteCode is a user's permanent code.
type InviteCode struct {
	UserID uuid.UUID `gorm:"primaryKey"`
	Code   string
}

// NewInviteCode returns a random code for userID.
func NewInviteCode(userID uuid.UUID) (InviteCode, error) {
	code := make([]byte, inviteCodeLength)
	for index := range code {
		alphabetIndex, err := rand.Int(rand.Reader, big.NewInt(int64(len(inviteCodeAlphabet))))
		if err != nil {
			return InviteCode{}, fmt.Errorf("generate invite code: %w", err)
		}
		code[index] = inviteCodeAlphabet[alphabetIndex.Int64()]
	}
	return InviteCode{UserID: userID, Code: string(code)}, nil
}

// ParseInviteCode returns rawCode in upper case, and whether NewInviteCode could have generated it.
func ParseInviteCode(rawCode string) (code string, isWellFormed bool) {
	code = strings.ToUpper(rawCode)
	return code, len(code) == inviteCodeLength && strings.Trim(code, inviteCodeAlphabet) == ""
}
