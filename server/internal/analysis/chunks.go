package analysis

import (
	"unicode/utf8"

	"lammah/internal/model"
)

const (
	maxChunkMessageCount = 300
	maxChunkLength       = 16_000
	maxMessagePartLength = 4_000
	mergeGroupSize       = 10
)

// ChunkedChat is a chat divided into consecutive ranges that each fit one prompt.
type ChunkedChat struct {
	messages []model.ChatMessage
	chunks   []messageRange
}

type messageRange struct{ start, end int }

// SplitChat divides messages by message count and by length. A very long message is divided too,
// so nothing is dropped and a quote from a part is still a quote from that message.
func SplitChat(messages []model.ChatMessage) ChunkedChat {
	chat := ChunkedChat{messages: splitLongMessages(messages)}
	start, length := 0, 0
	for index, message := range chat.messages {
		messageLength := utf8.RuneCountInString(message.Text)
		if index-start == maxChunkMessageCount || length+messageLength > maxChunkLength {
			chat.chunks = append(chat.chunks, messageRange{start, index})
			start, length = index, 0
		}
		length += messageLength
	}
	chat.chunks = append(chat.chunks, messageRange{start, len(chat.messages)})
	return chat
}

func splitLongMessages(messages []model.ChatMessage) []model.ChatMessage {
	parts := make([]model.ChatMessage, 0, len(messages))
	for _, message := range messages {
		for remainder := message.Text; remainder != ""; {
			text := model.TruncateText(remainder, maxMessagePartLength)
			parts = append(parts, model.ChatMessage{Author: message.Author, SentAt: message.SentAt, Text: text})
			remainder = remainder[len(text):]
		}
	}
	return parts
}

// CountSteps returns the number of model calls: every chunk, every merge, and the final reading.
func (c ChunkedChat) CountSteps() int {
	summaryCount := len(c.chunks)
	stepCount := summaryCount
	for summaryCount > mergeGroupSize {
		summaryCount = (summaryCount + mergeGroupSize - 1) / mergeGroupSize
		stepCount += summaryCount
	}
	return stepCount + 1
}
