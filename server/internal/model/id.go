package model

import "github.com/google/uuid"

// NewID returns a time-ordered UUID, so that rows created at the same instant keep their order.
func NewID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
