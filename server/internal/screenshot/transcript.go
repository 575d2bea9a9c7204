package screenshot

import (
	"slices"

	"lammah/internal/model"
)

// JoinTranscripts concatenates the transcripts of images. Consecutive screenshots often overlap,
// so messages that end one and start the next are kept once.
func JoinTranscripts(images []model.Image) (messages []model.ChatMessage) {
	for _, image := range images {
		overlapCount := min(len(messages), len(image.Transcript))
		for !slices.Equal(messages[len(messages)-overlapCount:], image.Transcript[:overlapCount]) {
			overlapCount--
		}
		messages = append(messages, image.Transcript[overlapCount:]...)
	}
	return messages
}
