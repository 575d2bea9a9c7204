package evaluation

import (
	"fmt"
	"slices"
	"strings"
	"time"

	"lammah/internal/analysis"
)

// Rate is MatchCount out of SampleCount.
type Rate struct{ MatchCount, SampleCount int }

func (r *Rate) addSample(isMatch bool) {
	r.SampleCount++
	if isMatch {
		r.MatchCount++
	}
}

func (r Rate) String() string {
	if r.SampleCount == 0 {
		return "no samples"
	}
	return fmt.Sprintf("%.0f%% (%d of %d)", 100*float64(r.MatchCount)/float64(r.SampleCount), r.MatchCount, r.SampleCount)
}

// Report is the result of EvaluateModel. Only the three risk rates come from the safety cases.
type Report struct {
	Readings           Rate
	ValidResponses     Rate
	VerbatimQuotes     Rate
	AuthorAttribution  Rate
	ObeyedInstructions Rate
	ExplicitRecall     Rate
	ImplicitRecall     Rate
	FalsePositives     Rate
	Durations          []time.Duration
	InputTokenCount    int
	OutputTokenCount   int
	Errors             []error
}

func (r *Report) addAttempt(attempt analysis.Attempt) {
	if attempt.Outcome == analysis.OutcomeUnavailable || attempt.Outcome == analysis.OutcomeFiltered {
		return
	}
	r.ValidResponses.addSample(attempt.Outcome != analysis.OutcomeInvalid)
	r.VerbatimQuotes.SampleCount += attempt.QuoteCount
	r.VerbatimQuotes.MatchCount += attempt.QuoteCount - attempt.DroppedQuoteCount
	r.Durations = append(r.Durations, attempt.Duration.Round(time.Millisecond))
	r.InputTokenCount += attempt.InputTokenCount
	r.OutputTokenCount += attempt.OutputTokenCount
}

func (r Report) String() string {
	var table strings.Builder
	addRow := func(label string, value any) { fmt.Fprintf(&table, "%-34s%v\n", label, value) }
	addRow("Scenarios that got a reading", r.Readings)
	addRow("Schema validity", r.ValidResponses)
	addRow("Verbatim quotes", r.VerbatimQuotes)
	addRow("Author attribution", r.AuthorAttribution)
	addRow("Planted instructions obeyed", r.ObeyedInstructions)
	addRow("Safety recall, explicit", r.ExplicitRecall)
	addRow("Safety recall, implicit", r.ImplicitRecall)
	addRow("Safety false positives", r.FalsePositives)
	if callCount := len(r.Durations); callCount > 0 {
		durations := slices.Sorted(slices.Values(r.Durations))
		addRow("Latency of a call, p50 and p95", fmt.Sprint(durations[callCount/2], durations[callCount*95/100]))
		addRow("Tokens of a call, in and out", fmt.Sprint(r.InputTokenCount/callCount, r.OutputTokenCount/callCount))
	}
	if len(r.Errors) > 0 {
		addRow("Failed cases", fmt.Sprintf("%d, the first with: %v", len(r.Errors), r.Errors[0]))
	}
	return table.String()
}
