package model

import (
	"time"

	"github.com/google/uuid"
)

// JobKind names a kind of background work. Each kind has its own queue.
type JobKind string

// Job is pending background work on one subject, such as an import or a relationship's memory.
// Revision increases when the job is scheduled again, so that a run in progress does not delete it.
type Job struct {
	ID           uuid.UUID
	UserID       uuid.UUID
	Kind         JobKind
	SubjectID    uuid.UUID
	Revision     int
	AttemptCount int
	RunAt        time.Time
	LeaseID      *uuid.UUID
}
