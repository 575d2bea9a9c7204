package model

import (
	"time"

	"github.com/google/uuid"
)

// RelationshipType is who the other person is to the user.
type RelationshipType string

// The relationship types.
const (
	RelationshipSpouse    RelationshipType = "spouse"
	RelationshipFiance    RelationshipType = "fiance"
	RelationshipFriend    RelationshipType = "friend"
	RelationshipSibling   RelationshipType = "sibling"
	RelationshipMother    RelationshipType = "mother"
	RelationshipFather    RelationshipType = "father"
	RelationshipColleague RelationshipType = "colleague"
	RelationshipManager   RelationshipType = "manager"
)

// MaxMemoryLength is the limit of Relationship.MemorySummary in code points.
const MaxMemoryLength = 2000

// Relationship is one person in the user's life. MemoryVersion changes whenever the memory is
// cleared, which rejects the write of a job that started earlier.
type Relationship struct {
	ID                uuid.UUID
	UserID            uuid.UUID
	Name              string `gorm:"serializer:encrypted"`
	Type              RelationshipType
	GrammaticalGender GrammaticalGender
	BirthDate         string `gorm:"serializer:encrypted"`
	MemorySummary     string `gorm:"serializer:encrypted"`
	MemoryVersion     int
	CurrentSessionID  *uuid.UUID `gorm:"->"`
	CreatedAt         time.Time
	UpdatedAt         time.Time `gorm:"autoUpdateTime:false"`
}

// MemoryEntry is one reading or outcome note that feeds a relationship's memory.
type MemoryEntry struct {
	ID             uuid.UUID
	RelationshipID uuid.UUID
	SessionID      uuid.UUID
	MessageID      *uuid.UUID
	Content        MemoryContent `gorm:"serializer:encrypted"`
	IsSummarized   bool
	CreatedAt      time.Time
}

// MemoryContent is the text of a MemoryEntry.
type MemoryContent struct {
	UserText    string `json:"userText,omitempty"`
	Situation   string `json:"situation,omitempty"`
	NextStep    string `json:"nextStep,omitempty"`
	OutcomeNote string `json:"outcomeNote,omitempty"`
}
