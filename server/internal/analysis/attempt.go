package analysis

import (
	"errors"
	"time"

	"lammah/internal/llm"
)

// Outcome classifies how an Attempt ended.
type Outcome string

// The outcomes.
const (
	OutcomeSuccess     Outcome = "success"
	OutcomeUnavailable Outcome = "unavailable"
	OutcomeFiltered    Outcome = "filtered"
	OutcomeInvalid     Outcome = "invalid"
	OutcomeNoEvidence  Outcome = "no_evidence"
	// OutcomeCancelled means that the caller stopped the attempt before the model received it.
	OutcomeCancelled Outcome = "cancelled"
)

// Attempt is the measurements of one model call. It holds no content.
type Attempt struct {
	PromptName        string
	Outcome           Outcome
	Duration          time.Duration
	InputTokenCount   int
	OutputTokenCount  int
	QuoteCount        int
	DroppedQuoteCount int
}

// ClassifyError returns the Outcome of an analysis that returned err.
func ClassifyError(err error) Outcome {
	switch {
	case err == nil:
		return OutcomeSuccess
	case errors.Is(err, llm.ErrUnavailable):
		return OutcomeUnavailable
	case errors.Is(err, llm.ErrContentFiltered):
		return OutcomeFiltered
	case errors.Is(err, llm.ErrIncomplete), errors.Is(err, ErrInvalidResponse):
		return OutcomeInvalid
	case errors.Is(err, ErrNoEvidence):
		return OutcomeNoEvidence
	default:
		return OutcomeCancelled
	}
}
