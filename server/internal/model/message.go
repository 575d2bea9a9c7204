package model

import (
	"time"

	"github.com/google/uuid"

	"lammah/internal/safety"
)

// Role is who wrote a Message.
type Role string

// The roles.
const (
	RoleUser      Role = "user"
	RoleAssistant Role = "assistant"
)

// Message is one entry of a session. An assistant message answers the user message ReplyToID and
// has either a Reading or a SupportRisk.
type Message struct {
	ID          uuid.UUID
	UserID      uuid.UUID
	SessionID   uuid.UUID
	ReplyToID   *uuid.UUID
	RequestID   *uuid.UUID
	Role        Role
	HelpStyle   HelpStyle
	Text        string      `gorm:"serializer:encrypted"`
	SupportRisk safety.Risk `gorm:"serializer:encrypted"`
	Reading     *Reading
	ChatImport  *ChatImport
	Images      []Image
	CreatedAt   time.Time
}

// Exchange is a user message with its answer.
type Exchange struct {
	UserMessage      Message
	AssistantMessage Message
}

// Reading is the advice of an assistant message. NextStep can be empty in the vent style.
type Reading struct {
	ID             uuid.UUID
	MessageID      uuid.UUID
	Situation      string     `gorm:"serializer:encrypted"`
	Evidence       []Evidence `gorm:"serializer:encrypted"`
	NextStep       string     `gorm:"serializer:encrypted"`
	SuggestedReply string     `gorm:"serializer:encrypted"`
	CreatedAt      time.Time
}
