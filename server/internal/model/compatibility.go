package model

import (
	"time"

	"github.com/google/uuid"

	"lammah/internal/compatibility"
)

// CompatibilityStatus is the state of a CompatibilityTest.
type CompatibilityStatus string

// The test states.
const (
	CompatibilityWaiting  CompatibilityStatus = "waiting_partner"
	CompatibilityExpired  CompatibilityStatus = "expired"
	CompatibilityComplete CompatibilityStatus = "complete"
	// CompatibilityRemoved was complete until the other person deleted the test or their account.
	CompatibilityRemoved CompatibilityStatus = "removed"
)

// LinkStatus is what a test's link offers the person who opens it.
type LinkStatus string

// The link states. LinkOwn applies only to the owner, and LinkAnswered only to the partner.
const (
	LinkOpen     LinkStatus = "open"
	LinkExpired  LinkStatus = "expired"
	LinkUsed     LinkStatus = "used"
	LinkOwn      LinkStatus = "own"
	LinkAnswered LinkStatus = "answered"
)

// CompatibilityTest is one person's half of a joint test. Both halves have the same LinkDigest,
// and only the owner's has a RequestID and a LinkToken.
type CompatibilityTest struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	RequestID   *uuid.UUID
	IsOwner     bool
	Context     compatibility.Context
	Answers     compatibility.Answers `gorm:"serializer:encrypted"`
	Label       string                `gorm:"serializer:encrypted"`
	LinkToken   string                `gorm:"serializer:encrypted"`
	LinkDigest  string
	ExpiresAt   time.Time
	CompletedAt *time.Time
	CreatedAt   time.Time
	// OtherAnswers is read from the other half, and is nil without one.
	OtherAnswers *compatibility.Answers `gorm:"->;serializer:encrypted"`
}

// GetStatus returns the state at now.
func (t CompatibilityTest) GetStatus(now time.Time) CompatibilityStatus {
	switch {
	case t.OtherAnswers != nil:
		return CompatibilityComplete
	case t.CompletedAt != nil:
		return CompatibilityRemoved
	case t.ExpiresAt.After(now):
		return CompatibilityWaiting
	default:
		return CompatibilityExpired
	}
}

// GetLinkStatus returns the state of the link at now for someone who holds neither half.
func (t CompatibilityTest) GetLinkStatus(now time.Time) LinkStatus {
	switch t.GetStatus(now) {
	case CompatibilityWaiting:
		return LinkOpen
	case CompatibilityExpired:
		return LinkExpired
	default:
		return LinkUsed
	}
}
