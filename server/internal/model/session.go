package model

import (
	"time"

	"github.com/google/uuid"
)

// HelpStyle is the kind of answer that the user asks for.
type HelpStyle string

// The help styles.
const (
	HelpStyleVent     HelpStyle = "vent"
	HelpStyleDirect   HelpStyle = "direct"
	HelpStyleWhatToDo HelpStyle = "what_to_do"
)

// SessionStatus is the state of a Session.
type SessionStatus string

// The session states.
const (
	SessionOpen             SessionStatus = "open"
	SessionAwaitingFollowUp SessionStatus = "awaiting_followup"
	SessionClosed           SessionStatus = "closed"
)

// FollowUpDelay is the time from a reading with a next step to its follow-up.
const FollowUpDelay = 48 * time.Hour

// Session is one consultation. FollowUpAt is set only while it awaits its follow-up.
type Session struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	RelationshipID uuid.UUID
	HelpStyle      HelpStyle
	Status         SessionStatus
	FollowUpAt     *time.Time
	OutcomeNote    string `gorm:"serializer:encrypted"`
	CreatedAt      time.Time
}

// SessionOverview is a session with the message that opened it.
type SessionOverview struct {
	Session
	FirstMessage Message
}
