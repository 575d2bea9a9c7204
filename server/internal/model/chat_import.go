package model

import (
	"time"

	"github.com/google/uuid"

	"lammah/internal/safety"
)

// ImportSource is the messenger that exported a chat.
type ImportSource string

// The import sources.
const (
	ImportWhatsApp ImportSource = "whatsapp"
	ImportTelegram ImportSource = "telegram"
)

// ImportStatus is the state of a stored ChatImport.
type ImportStatus string

// The import states.
const (
	ImportReady     ImportStatus = "ready"
	ImportAnalysing ImportStatus = "analysing"
	ImportDone      ImportStatus = "done"
	ImportFailed    ImportStatus = "failed"
)

// ChatImport is an uploaded chat. It belongs to the user message that opens its session. One step
// is one model call. RetryExpiresAt is set while a failed import still has its transcript.
type ChatImport struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	RelationshipID     uuid.UUID
	SessionID          uuid.UUID
	MessageID          uuid.UUID
	ReservationID      uuid.UUID
	Source             ImportSource
	MeName             string `gorm:"serializer:encrypted"`
	MessageCount       int
	FirstAt            string
	LastAt             string
	Card               RelationshipCard `gorm:"serializer:encrypted"`
	Status             ImportStatus
	ErrorCode          string
	StepCount          int
	CompletedStepCount int
	RetryExpiresAt     *time.Time
	CreatedAt          time.Time
}

// IsRunning reports whether the import's job has not ended.
func (c ChatImport) IsRunning() bool {
	return c.Status == ImportReady || c.Status == ImportAnalysing
}

// GetProgressPercent returns the finished share of the steps. The final reading is the last step.
func (c ChatImport) GetProgressPercent() int {
	if c.Status == ImportDone {
		return 100
	}
	return 100 * c.CompletedStepCount / max(c.StepCount, 1)
}

// ImportTranscript holds the raw messages of an import until its job ends.
type ImportTranscript struct {
	ImportID uuid.UUID     `gorm:"primaryKey"`
	Messages []ChatMessage `gorm:"serializer:encrypted"`
}

// ImportCheckpoint is one finished summary. Level 0 summarizes the chunk Index of the messages;
// each higher level merges the group Index of the level below.
type ImportCheckpoint struct {
	ImportID uuid.UUID
	Level    int
	Index    int
	Summary  ChatSummary `gorm:"serializer:encrypted"`
}

// ChatSummary condenses one period of a chat.
type ChatSummary struct {
	FirstAt      string      `json:"firstAt"`
	LastAt       string      `json:"lastAt"`
	MessageCount int         `json:"messageCount"`
	Text         string      `json:"text"`
	Risk         safety.Risk `json:"risk"`
	Indicators   Indicators  `json:"indicators"`
	Evidence     []Evidence  `json:"evidence,omitempty"`
}

// Verdict is the side that a RelationshipCard names as more interested.
type Verdict string

// The verdicts.
const (
	VerdictMe   Verdict = "me"
	VerdictThem Verdict = "them"
	VerdictEven Verdict = "even"
)

// RelationshipCard holds the statistics of an import. A median is nil for a side with no reply.
type RelationshipCard struct {
	ShareMe            float64  `json:"shareMe"`
	ShareThem          float64  `json:"shareThem"`
	MedianReplyMinMe   *float64 `json:"medianReplyMinMe"`
	MedianReplyMinThem *float64 `json:"medianReplyMinThem"`
	InitiationsMe      int      `json:"initiationsMe"`
	InitiationsThem    int      `json:"initiationsThem"`
	MoreInterested     Verdict  `json:"moreInterested"`
	HasMixedSignals    bool     `json:"hasMixedSignals"`
}
