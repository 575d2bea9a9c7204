package analysis

import (
	"context"
	"time"
	"unicode/utf8"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

const recentMessageCount = 40

// ChatDigest is what the final reading of an import sees. Chat is the zero value once the raw
// messages have been deleted.
type ChatDigest struct {
	ImportedAt time.Time
	Card       model.RelationshipCard
	Summaries  []model.ChatSummary
	Chat       ChunkedChat
}

type chatReadingInput struct {
	AdviceOptions
	ImportDate string                 `json:"importDate"`
	Statistics model.RelationshipCard `json:"statistics"`
	Periods    []model.ChatSummary    `json:"periods"`
	Sources    []PromptSource         `json:"sources"`
}

type chatReadingResponse struct {
	readingResponse
	indicatorsResponse
}

// ReadChat writes the reading and the indicators of a summarized chat.
func (a *Analyzer) ReadChat(ctx context.Context, options AdviceOptions, digest ChatDigest) (Result[Advice], error) {
	periods, sources := separateQuotes(digest.Summaries)
	sources = append(sources, digest.Chat.getRecentSources()...)
	input := chatReadingInput{
		AdviceOptions: options,
		ImportDate:    digest.ImportedAt.Format(time.DateOnly),
		Statistics:    digest.Card,
		Periods:       periods,
		Sources:       toPromptSources(sources),
	}
	return a.generateChatAdvice(ctx, modelCall{Name: "chat_reading", Input: input}, options.HelpStyle, sources)
}

// generateChatAdvice runs a call whose response has both a reading and indicators.
func (a *Analyzer) generateChatAdvice(ctx context.Context, call modelCall, helpStyle model.HelpStyle, sources []evidence.Source) (Result[Advice], error) {
	return generateAdvice(ctx, a, call, func(parser *fieldParser, response chatReadingResponse) Advice {
		reading := parser.parseReading(response.readingResponse, helpStyle, sources)
		indicators := parser.parseIndicators(response.indicatorsResponse)
		return Advice{Reading: reading, Indicators: &indicators}
	})
}

func (c ChunkedChat) getRecentSources() []evidence.Source {
	start, length := len(c.messages), 0
	for start > 0 && len(c.messages)-start < recentMessageCount && length < maxChunkLength/2 {
		start--
		length += utf8.RuneCountInString(c.messages[start].Text)
	}
	return evidence.NewChatSources(model.SourceImport, c.messages, start, len(c.messages))
}
