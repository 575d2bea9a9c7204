package model

import (
	"math"
	"time"

	"github.com/google/uuid"
)

// QuotaKind names one daily counter.
type QuotaKind string

// The quota kinds.
const (
	QuotaReplies     QuotaKind = "replies"
	QuotaImages      QuotaKind = "images"
	QuotaImports     QuotaKind = "imports"
	QuotaDraftChecks QuotaKind = "draftChecks"
	QuotaReports     QuotaKind = "reports"
)

// Unlimited is the limit of a counter that has none.
const Unlimited = math.MaxInt32

// QuotaCounts holds one number for each QuotaKind.
type QuotaCounts struct {
	Replies     int
	Images      int
	Imports     int
	DraftChecks int
	Reports     int
}

// GetCounters returns a pointer to each field by its kind.
func (c *QuotaCounts) GetCounters() map[QuotaKind]*int {
	return map[QuotaKind]*int{
		QuotaReplies:     &c.Replies,
		QuotaImages:      &c.Images,
		QuotaImports:     &c.Imports,
		QuotaDraftChecks: &c.DraftChecks,
		QuotaReports:     &c.Reports,
	}
}

// PlanLimits is what one plan allows.
type PlanLimits struct {
	Daily              QuotaCounts
	ImportMessageCount int
}

// The table of limits. The app reads it from the API.
var (
	FreeLimits = PlanLimits{
		Daily:              QuotaCounts{Replies: 10, Images: 0, Imports: 1, DraftChecks: 3, Reports: 0},
		ImportMessageCount: 500,
	}
	PlusLimits = PlanLimits{
		Daily:              QuotaCounts{Replies: 100, Images: 20, Imports: 5, DraftChecks: Unlimited, Reports: 5},
		ImportMessageCount: 20_000,
	}
)

// Usage counts the charged analyses of one local day. ResetsAt is fixed when the row is created.
type Usage struct {
	UserID   uuid.UUID `gorm:"primaryKey"`
	Date     time.Time `gorm:"primaryKey"`
	ResetsAt time.Time
	Charged  QuotaCounts `gorm:"embedded"`
}

// NewUsage starts the day that contains now. Its date is always after previousDate, so moving to
// a time zone that is still on the previous date does not repeat that day.
func NewUsage(user User, previousDate, now time.Time) (Usage, error) {
	location, err := LoadTimeZone(user.TimeZone)
	if err != nil {
		return Usage{}, err
	}
	year, month, day := now.In(location).Date()
	date := time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
	if !date.After(previousDate) {
		date = previousDate.AddDate(0, 0, 1)
	}
	resetsAt := time.Date(date.Year(), date.Month(), date.Day()+1, 0, 0, 0, 0, location)
	if resetsAt.Day() == date.Day() {
		// Daylight saving time skips this midnight, and time.Date resolved it to 23:00.
		resetsAt = resetsAt.Add(time.Hour)
	}
	return Usage{UserID: user.ID, Date: date, ResetsAt: resetsAt.UTC()}, nil
}

// ReservationStatus is the state of a QuotaReservation.
type ReservationStatus string

// The reservation states.
const (
	// ReservationReserved holds one unit until ExpiresAt, which also frees it after a crash.
	ReservationReserved ReservationStatus = "reserved"
	// ReservationCharged was added to Usage.
	ReservationCharged ReservationStatus = "charged"
	// ReservationReleased called the model and was not charged.
	ReservationReleased ReservationStatus = "released"
	// ReservationExempt was answered by the risk detector with no model call.
	ReservationExempt ReservationStatus = "exempt"
)

// QuotaReservation is one attempt at the client request RequestID. ResultID is set once the
// attempt has stored a result, which every retry of the request then receives.
type QuotaReservation struct {
	ID             uuid.UUID
	UserID         uuid.UUID
	RelationshipID *uuid.UUID
	RequestID      uuid.UUID
	Kind           QuotaKind
	UsageDate      time.Time
	Status         ReservationStatus
	ResultID       *uuid.UUID
	ExpiresAt      time.Time
	CreatedAt      time.Time
}

// IsRunning reports whether the reservation holds a unit at now.
func (r QuotaReservation) IsRunning(now time.Time) bool {
	return r.Status == ReservationReserved && r.ExpiresAt.After(now)
}
