// Package analysis turns conversations into validated model results. Instructions live in
// prompts/, response schemas in schemas/, and user content is sent only as a JSON user message.
package analysis

import (
	"cmp"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"time"

	"lammah/internal/llm"
	"lammah/internal/model"
	"lammah/internal/safety"
)

// The errors of an analysis, besides those of package llm.
var (
	ErrInvalidResponse = errors.New("model response is invalid")
	ErrNoEvidence      = errors.New("model response has no verbatim quote")
)

// LanguageModel completes one structured request.
type LanguageModel interface {
	Complete(ctx context.Context, request llm.Request) (llm.Response, error)
}

// Analyzer runs the prompts against a LanguageModel.
type Analyzer struct {
	languageModel LanguageModel
	observers     []func(Attempt)
}

// NewAnalyzer builds an Analyzer that reports each model call to observers.
func NewAnalyzer(languageModel LanguageModel, observers ...func(Attempt)) *Analyzer {
	return &Analyzer{languageModel: languageModel, observers: observers}
}

// Profile is what a prompt knows of the two people. It holds no name or email address.
type Profile struct {
	MeGender         model.GrammaticalGender `json:"meGender"`
	ThemGender       model.GrammaticalGender `json:"themGender,omitempty"`
	RelationshipType model.RelationshipType  `json:"relationshipType,omitempty"`
	MemorySummary    string                  `json:"memory,omitempty"`
}

// NewProfile describes user and relationship, which may be the zero value.
func NewProfile(user model.User, relationship model.Relationship) Profile {
	return Profile{
		MeGender:         user.GrammaticalGender,
		ThemGender:       relationship.GrammaticalGender,
		RelationshipType: relationship.Type,
		MemorySummary:    relationship.MemorySummary,
	}
}

// Result is advice in Value, or a SupportRisk when a support message replaces it.
type Result[Value any] struct {
	SupportRisk safety.Risk
	Value       Value
}

// NeedsSupport reports whether a support message replaces the advice.
func (r Result[Value]) NeedsSupport() bool {
	return r.SupportRisk != ""
}

// riskFlag is the safety field of a response.
type riskFlag struct {
	Risk safety.Risk `json:"risk"`
}

func (f riskFlag) validate() error {
	if f.Risk != safety.RiskNone && f.Risk != safety.RiskSelfHarm && f.Risk != safety.RiskViolence {
		return fmt.Errorf("%w: risk is not none, self_harm or violence", ErrInvalidResponse)
	}
	return nil
}

// generate calls the model and converts its content with parse. An unusable response gets one
// more attempt, whose prompt names the fault.
func generate[Value any](ctx context.Context, analyzer *Analyzer, call modelCall, parse func(content string) (Value, error)) (Value, error) {
	value, err := runAttempt(ctx, analyzer, call, parse)
	if outcome := ClassifyError(err); outcome == OutcomeInvalid || outcome == OutcomeNoEvidence {
		call.PreviousError = err
		return runAttempt(ctx, analyzer, call, parse)
	}
	return value, err
}

func runAttempt[Value any](ctx context.Context, analyzer *Analyzer, call modelCall, parse func(content string) (Value, error)) (value Value, err error) {
	request, err := call.buildRequest()
	if err != nil {
		return value, err
	}
	startedAt := time.Now()
	response, err := analyzer.languageModel.Complete(ctx, request)
	attempt := Attempt{PromptName: call.Name, Duration: time.Since(startedAt)}
	if err == nil {
		value, err = parse(response.Content)
	}
	attempt.Outcome = ClassifyError(err)
	for _, observeAttempt := range analyzer.observers {
		observeAttempt(attempt)
	}
	return value, err
}

// generateAdvice reads the risk flag before anything else, so that a flagged response needs no
// other valid field.
func generateAdvice[Response, Value any](ctx context.Context, analyzer *Analyzer, call modelCall, convert func(Response) (Value, error)) (Result[Value], error) {
	return generate(ctx, analyzer, call, func(content string) (result Result[Value], err error) {
		flag, err := decodeResponse[riskFlag](content)
		if err = cmp.Or(err, flag.validate()); err != nil {
			return result, err
		}
		if flag.Risk != safety.RiskNone {
			return Result[Value]{SupportRisk: flag.Risk}, nil
		}
		response, err := decodeResponse[Response](content)
		if err != nil {
			return result, err
		}
		result.Value, err = convert(response)
		return result, err
	})
}

// decodeResponse drops the decoder's message, which can quote the content.
func decodeResponse[Response any](content string) (response Response, err error) {
	if json.Unmarshal([]byte(content), &response) != nil {
		return response, fmt.Errorf("%w: content is not a JSON object of the schema", ErrInvalidResponse)
	}
	return response, nil
}
