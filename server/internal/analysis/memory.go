package analysis

import (
	"context"
	"time"

	"lammah/internal/model"
)

// MemoryEvent is a memory entry as the model sees it.
type MemoryEvent struct {
	Date string `json:"date"`
	model.MemoryContent
}

type memoryInput struct {
	Profile
	Events []MemoryEvent `json:"events"`
}

type memoryResponse struct {
	Memory string `json:"memory"`
}

// UpdateMemory folds entries, oldest first, into profile.MemorySummary.
func (a *Analyzer) UpdateMemory(ctx context.Context, profile Profile, entries []model.MemoryEntry) (string, error) {
	input := memoryInput{Profile: profile}
	for _, entry := range entries {
		input.Events = append(input.Events, MemoryEvent{Date: entry.CreatedAt.Format(time.DateOnly), MemoryContent: entry.Content})
	}
	return generateValue(ctx, a, modelCall{Name: "memory", Input: input}, func(parser *fieldParser, response memoryResponse) string {
		return parser.parseText("memory", model.TruncateText(response.Memory, model.MaxMemoryLength), model.MaxMemoryLength)
	})
}
