package analysis

import (
	"context"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

// Advice is a verified reading. Indicators is set when both sides' own messages were read.
type Advice struct {
	Reading    model.Reading
	Indicators *model.Indicators
}

// PreviousAdvice is an earlier reading as the model sees it.
type PreviousAdvice struct {
	Situation      string `json:"situation"`
	NextStep       string `json:"nextStep,omitempty"`
	SuggestedReply string `json:"suggestedReply"`
}

// NewPreviousAdvice drops the evidence of reading.
func NewPreviousAdvice(reading model.Reading) PreviousAdvice {
	return PreviousAdvice{Situation: reading.Situation, NextStep: reading.NextStep, SuggestedReply: reading.SuggestedReply}
}

// AdviceOptions shapes a reading. RejectedAdvice is the reading that Regenerate replaces.
type AdviceOptions struct {
	Profile
	HelpStyle      model.HelpStyle  `json:"helpStyle"`
	EarlierAdvice  []PreviousAdvice `json:"earlierAdvice,omitempty"`
	RejectedAdvice *PreviousAdvice  `json:"rejectedAdvice,omitempty"`
}

type readingInput struct {
	AdviceOptions
	Sources []PromptSource `json:"sources"`
}

type readingResponse struct {
	Evidence       []evidence.Candidate `json:"evidence"`
	Situation      string               `json:"situation"`
	NextStep       string               `json:"nextStep"`
	SuggestedReply string               `json:"suggestedReply"`
}

func (p *fieldParser) parseReading(response readingResponse, helpStyle model.HelpStyle, sources []evidence.Source) model.Reading {
	parseNextStep := p.parseText
	if helpStyle == model.HelpStyleVent {
		parseNextStep = p.parseOptionalText
	}
	return model.Reading{
		Situation:      p.parseText("situation", response.Situation, maxParagraphLength),
		Evidence:       p.parseEvidence(response.Evidence, sources),
		NextStep:       parseNextStep("nextStep", response.NextStep, maxParagraphLength),
		SuggestedReply: p.parseText("suggestedReply", response.SuggestedReply, maxParagraphLength),
	}
}

// ReadSituation reads what the user submitted in one session. The last of sources is the newest.
func (a *Analyzer) ReadSituation(ctx context.Context, options AdviceOptions, sources []evidence.Source) (Result[Advice], error) {
	call := modelCall{Name: "reading", Input: readingInput{AdviceOptions: options, Sources: toPromptSources(sources)}}
	return generateAdvice(ctx, a, call, func(parser *fieldParser, response readingResponse) Advice {
		return Advice{Reading: parser.parseReading(response, options.HelpStyle, sources)}
	})
}
