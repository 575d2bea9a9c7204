package model

import (
	"cmp"
	"time"
	_ "time/tzdata" // Local midnight must not depend on the host's zone files.

	"github.com/google/uuid"
)

// GrammaticalGender selects the Arabic forms for a person. It is empty until the user is asked.
type GrammaticalGender string

// The grammatical genders.
const (
	GenderMale   GrammaticalGender = "male"
	GenderFemale GrammaticalGender = "female"
)

// Plan is a paid subscription, or PlanFree.
type Plan string

// The plans.
const (
	PlanFree        Plan = "free"
	PlanPlusWeekly  Plan = "plus_weekly"
	PlanPlusMonthly Plan = "plus_monthly"
)

// User is an account. Country is empty until the user chooses one.
type User struct {
	ID                uuid.UUID
	Email             string
	Locale            string
	TimeZone          string
	Country           string
	GrammaticalGender GrammaticalGender
	BirthDate         string `gorm:"serializer:encrypted"`
	ConsentAnalysis   bool
	ConsentAt         *time.Time
	Plan              Plan
	PlanExpiresAt     *time.Time
	RewardExpiresAt   *time.Time
	NotificationsOn   bool
	WidgetReady       bool
	CreatedAt         time.Time
	// HasPendingInvite is set from the redemption of an invite code until its reward.
	HasPendingInvite     bool
	UnseenRewardDayCount int
	// RewardDurationAfterPlan is the reward time, used or not, that a renewal moves behind itself.
	RewardDurationAfterPlan time.Duration
}

// NewUser returns a free account with consent off.
func NewUser(email, timeZone string, now time.Time) User {
	return User{ID: NewID(), Email: email, Locale: "ar", TimeZone: timeZone, Plan: PlanFree, NotificationsOn: true, CreatedAt: now}
}

// GetActivePlan returns the paid plan that is in force at now, or PlanFree.
func (u User) GetActivePlan(now time.Time) Plan {
	if u.PlanExpiresAt == nil || !u.PlanExpiresAt.After(now) {
		return PlanFree
	}
	return u.Plan
}

// GetPlusExpiry returns when the paid plan and the invite reward have both ended, at least now.
func (u User) GetPlusExpiry(now time.Time) time.Time {
	latest := now
	for _, expiry := range []*time.Time{u.PlanExpiresAt, u.RewardExpiresAt} {
		if expiry != nil && expiry.After(latest) {
			latest = *expiry
		}
	}
	return latest
}

// HasPlus reports whether a paid plan or an invite reward is in force at now.
func (u User) HasPlus(now time.Time) bool {
	return u.GetPlusExpiry(now).After(now)
}

// GetLimits returns the limits that apply at now.
func (u User) GetLimits(now time.Time) PlanLimits {
	if u.HasPlus(now) {
		return PlusLimits
	}
	return FreeLimits
}

var countriesByTimeZone = map[string]string{
	"Asia/Riyadh":  "SA",
	"Asia/Dubai":   "AE",
	"Asia/Kuwait":  "KW",
	"Asia/Qatar":   "QA",
	"Asia/Bahrain": "BH",
	"Asia/Muscat":  "OM",
}

// GetCountry returns the chosen country, or the time zone's Gulf country, or "other".
func (u User) GetCountry() string {
	return cmp.Or(u.Country, countriesByTimeZone[u.TimeZone], "other")
}

// LoadTimeZone resolves an IANA time zone name.
func LoadTimeZone(name string) (*time.Location, error) {
	location, err := time.LoadLocation(name)
	if err != nil || name == "Local" {
		return nil, ErrInvalidRequest.WithMessage("timeZone is not an IANA time zone name")
	}
	return location, nil
}

// ValidateBirthDate accepts the empty string or a Gregorian date from 1900 to today.
func ValidateBirthDate(birthDate string, now time.Time) error {
	if birthDate == "" {
		return nil
	}
	const maxUTCOffset = 14 * time.Hour
	date, err := time.Parse(time.DateOnly, birthDate)
	if err != nil || date.Year() < 1900 || date.After(now.Add(maxUTCOffset)) {
		return ErrInvalidRequest.WithMessage("birthDate is not a date from 1900-01-01 to today")
	}
	return nil
}
