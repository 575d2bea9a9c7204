package model

import (
	"time"

	"github.com/google/uuid"

	"lammah/internal/safety"
)

// ReceptionTone is how a draft is likely to sound to its reader.
type ReceptionTone string

// The reception tones.
const (
	ToneWarm    ReceptionTone = "warm"
	ToneNeutral ReceptionTone = "neutral"
	ToneCold    ReceptionTone = "cold"
	ToneHarsh   ReceptionTone = "harsh"
)

// MaxDraftLength is the limit of a draft, and of each rewrite, in code points.
const MaxDraftLength = 2000

// DraftCheck is an unsent message with either Advice or a SupportRisk. A user has one at most.
type DraftCheck struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	RelationshipID *uuid.UUID
	RequestID      uuid.UUID
	Draft          string      `gorm:"serializer:encrypted"`
	Advice         DraftAdvice `gorm:"serializer:encrypted"`
	SupportRisk    safety.Risk `gorm:"serializer:encrypted"`
	CreatedAt      time.Time
}

// DraftAdvice is the predicted reception of a draft and its two rewrites.
type DraftAdvice struct {
	ReceptionTone ReceptionTone `json:"receptionTone"`
	Reception     string        `json:"reception"`
	Calmer        string        `json:"calmer"`
	Warmer        string        `json:"warmer"`
}
