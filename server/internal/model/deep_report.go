package model

import (
	"time"

	"github.com/google/uuid"

	"lammah/internal/safety"
)

// ReportStatus is the state of a DeepReport.
type ReportStatus string

// The report states.
const (
	ReportAnalysing ReportStatus = "analysing"
	ReportDone      ReportStatus = "done"
	ReportFailed    ReportStatus = "failed"
)

// ReportTopic is the section of a report that a finding belongs to.
type ReportTopic string

// The report topics.
const (
	ReportCommunication ReportTopic = "communication"
	ReportStrengths     ReportTopic = "strengths"
	ReportTension       ReportTopic = "tension"
	ReportChange        ReportTopic = "change"
)

// ReportTopics is the order in which the sections are written and shown.
var ReportTopics = []ReportTopic{ReportCommunication, ReportStrengths, ReportTension, ReportChange}

// DeepReport is a report on one relationship. A finished one has either Content or a SupportRisk.
// One step is one model call: each topic, then the overview.
type DeepReport struct {
	ID                 uuid.UUID
	UserID             uuid.UUID
	RelationshipID     uuid.UUID
	RequestID          uuid.UUID
	ReservationID      uuid.UUID
	Status             ReportStatus
	ErrorCode          string
	CompletedStepCount int
	Content            *ReportContent `gorm:"serializer:encrypted"`
	SupportRisk        safety.Risk    `gorm:"serializer:encrypted"`
	Quotes             []ReportQuote
	CreatedAt          time.Time
}

// GetProgressPercent returns the finished share of the steps.
func (r DeepReport) GetProgressPercent() int {
	if r.Status == ReportDone {
		return 100
	}
	return 100 * r.CompletedStepCount / (len(ReportTopics) + 1)
}

// ReportContent is the prose of a report, which holds no quote. MessageCount and SessionCount are
// the imported messages and the consultations that it was built from.
type ReportContent struct {
	Headline     string          `json:"headline"`
	Summary      string          `json:"summary"`
	Findings     []ReportFinding `json:"findings"`
	FirstWeek    []string        `json:"firstWeek"`
	SecondWeek   []string        `json:"secondWeek"`
	MessageCount int             `json:"messageCount"`
	SessionCount int             `json:"sessionCount"`
}

// ReportFinding is one observation of a report.
type ReportFinding struct {
	Topic ReportTopic `json:"topic"`
	Title string      `json:"title"`
	Text  string      `json:"text"`
}

// ReportQuote supports the finding at FindingIndex. MessageID is the user message that submitted
// the quoted text, screenshot or import.
type ReportQuote struct {
	ID           uuid.UUID
	DeepReportID uuid.UUID
	MessageID    uuid.UUID
	FindingIndex int
	Evidence     Evidence `gorm:"serializer:encrypted"`
}
