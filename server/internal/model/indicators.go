package model

import (
	"time"

	"github.com/google/uuid"
)

// Indicators scores a two-sided conversation from 0 to 100.
type Indicators struct {
	Interest  int      `json:"interest"`
	Tension   int      `json:"tension"`
	EffortMe  int      `json:"effortMe"`
	Positives []string `json:"positives"`
	Negatives []string `json:"negatives"`
}

// GetEffortThem returns the other side's effort. Deriving it keeps the sum at 100.
func (i Indicators) GetEffortThem() int {
	return 100 - i.EffortMe
}

// IndicatorSnapshot is the indicators that came with the assistant message MessageID.
type IndicatorSnapshot struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	RelationshipID uuid.UUID
	MessageID      uuid.UUID
	ImportID       *uuid.UUID
	Indicators     Indicators `gorm:"serializer:encrypted"`
	CreatedAt      time.Time
}
