package analysis

import (
	"context"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

type transcriptInput struct {
	TileCount int `json:"tileCount"`
}

type transcriptResponse struct {
	Messages []model.ChatMessage `json:"messages"`
}

type screenshotReadingInput struct {
	readingInput
	FirstNewSourceID int `json:"firstNewSourceId"`
}

// TranscribeScreenshot returns the messages of one screenshot, given as JPEG tiles from top to
// bottom. There are none when it shows no conversation.
func (a *Analyzer) TranscribeScreenshot(ctx context.Context, tiles [][]byte) (Result[[]model.ChatMessage], error) {
	call := modelCall{Name: "transcript", Input: transcriptInput{TileCount: len(tiles)}, Images: tiles}
	return generateAdvice(ctx, a, call, func(parser *fieldParser, response transcriptResponse) (messages []model.ChatMessage) {
		if response.Messages == nil {
			parser.addFault("messages is missing")
		}
		for _, message := range response.Messages {
			if !message.Author.IsValid() {
				parser.addFault("author is not me or them")
			}
			if text := parser.parseOptionalText("text", message.Text, maxChunkLength); text != "" {
				messages = append(messages, model.ChatMessage{Author: message.Author, Text: text})
			}
		}
		return messages
	})
}

// ReadScreenshots writes the reading and the indicators of a message with screenshots, whose
// sources start at firstNewIndex. The sources before that are the earlier part of its session.
func (a *Analyzer) ReadScreenshots(ctx context.Context, options AdviceOptions, sources []evidence.Source, firstNewIndex int) (Result[Advice], error) {
	input := screenshotReadingInput{
		readingInput:     readingInput{AdviceOptions: options, Sources: toPromptSources(sources)},
		FirstNewSourceID: firstNewIndex,
	}
	return a.generateChatAdvice(ctx, modelCall{Name: "screenshot_reading", SharedSchema: "chat_reading", Input: input}, options.HelpStyle, sources)
}
