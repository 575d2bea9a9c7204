// Package analysis turns conversations into validated model results. Instructions live in
// prompts/, response schemas in schemas/, and user content is sent only as a JSON user message.
package analysis

import (
	"context"
	"errors"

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
