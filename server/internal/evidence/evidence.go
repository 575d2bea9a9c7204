// Package evidence keeps only the quotes that appear verbatim in a source message.
package evidence

import (
	"cmp"
	"slices"

	"lammah/internal/model"
)

const contextRadius = 2

// Source is one message that the model may quote. Author is empty for text that the user typed,
// which can report either side's words.
type Source struct {
	model.ChatMessage
	Kind    model.EvidenceSource
	Context *model.QuoteContext
}

// Candidate is a quote as the model returned it. SourceID is an index into the sources.
type Candidate struct {
	SourceID int          `json:"sourceId"`
	Quote    string       `json:"quote"`
	Author   model.Author `json:"author"`
}

// NewTypedSource wraps text that the user typed.
func NewTypedSource(text string) Source {
	return Source{ChatMessage: model.ChatMessage{Text: text}, Kind: model.SourceTyped}
}

// NewChatSources wraps messages[start:end]. Each context may reach outside that range.
func NewChatSources(kind model.EvidenceSource, messages []model.ChatMessage, start, end int) []Source {
	sources := make([]Source, 0, end-start)
	for index := start; index < end; index++ {
		contextStart := max(index-contextRadius, 0)
		contextEnd := min(index+contextRadius+1, len(messages))
		sources = append(sources, Source{
			ChatMessage: messages[index],
			Kind:        kind,
			Context:     &model.QuoteContext{Messages: messages[contextStart:contextEnd], QuotedIndex: index - contextStart},
		})
	}
	return sources
}

// NewQuoteSources wraps verified quotes, so that a later model call can quote them again.
func NewQuoteSources(quotes []model.Evidence) []Source {
	sources := make([]Source, len(quotes))
	for index, quote := range quotes {
		sources[index] = Source{
			ChatMessage: model.ChatMessage{Author: quote.Author, SentAt: quote.At, Text: quote.Quote},
			Kind:        quote.Source,
			Context:     quote.Context,
		}
	}
	return sources
}

// Verify returns the candidates that are a substring of one source, without duplicates. Each quote
// has the source's own characters, author and time.
func Verify(candidates []Candidate, sources []Source) []model.Evidence {
	var verified []model.Evidence
	for _, candidate := range candidates {
		quote, found := locateCandidate(candidate, sources)
		isDuplicate := slices.ContainsFunc(verified, func(other model.Evidence) bool {
			return other.Quote == quote.Quote && other.Author == quote.Author && other.At == quote.At
		})
		if found && !isDuplicate {
			verified = append(verified, quote)
		}
	}
	return verified
}

// locateCandidate searches the source that candidate names. If the model named the wrong one, the
// quote is kept only when exactly one source has it, since its author is otherwise unknown.
func locateCandidate(candidate Candidate, sources []Source) (model.Evidence, bool) {
	if candidate.SourceID >= 0 && candidate.SourceID < len(sources) {
		if quote, found := matchSource(candidate, sources[candidate.SourceID]); found {
			return quote, true
		}
	}
	var matches []model.Evidence
	for _, source := range sources {
		if quote, found := matchSource(candidate, source); found {
			matches = append(matches, quote)
		}
	}
	if len(matches) != 1 {
		return model.Evidence{}, false
	}
	return matches[0], true
}

func matchSource(candidate Candidate, source Source) (model.Evidence, bool) {
	quote, found := findSubstring(source.Text, candidate.Quote)
	author := cmp.Or(source.Author, candidate.Author)
	if !found || !author.IsValid() {
		return model.Evidence{}, false
	}
	return model.Evidence{Quote: quote, Author: author, At: source.SentAt, Source: source.Kind, Context: source.Context}, true
}
