package analysis

import (
	"context"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

const recentMessageCount = 40

// ChatDigest is what the final reading of an import sees. Chat is the zero value once the raw
// messages have been deleted.
type ChatDigest struct {
	Card      model.RelationshipCard
	Summaries []model.ChatSummary
	Chat      ChunkedChat
}

type chatReadingInput struct {
	AdviceOptions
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
	input := chatReadingInput{AdviceOptions: options, Statistics: digest.Card, Periods: periods, Sources: toPromptSources(sources)}
	return generateAdvice(ctx, a, modelCall{Name: "chat_reading", Input: input}, func(response chatReadingResponse) (Advice, error) {
		var parser fieldParser
		reading := parser.parseReading(response.readingResponse, options.HelpStyle, sources)
		indicators := parser.parseIndicators(response.indicatorsResponse)
		return Advice{Reading: reading, Indicators: &indicators}, parser.getError()
	})
}

func (c ChunkedChat) getRecentSources() []evidence.Source {
	if len(c.chunks) == 0 {
		return nil
	}
	lastChunk := c.chunks[len(c.chunks)-1]
	start := max(lastChunk.start, lastChunk.end-recentMessageCount)
	return evidence.NewChatSources(model.SourceImport, c.messages, start, lastChunk.end)
}
