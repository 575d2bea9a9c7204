package fake

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"math/rand/v2"
	"slices"
	"testing/fstest"
	"time"

	"lammah/internal/model"
)

var sampleConversations = loadResponses[[][]model.ChatMessage]("conversations.json")

// GenerateChat returns messageCount messages between two friends, ending at lastAt. The same
// messageCount gives the same text.
func GenerateChat(messageCount int, lastAt time.Time) []model.ChatMessage {
	random := rand.New(rand.NewPCG(uint64(messageCount), 0))
	maxReplyMinutes := map[model.Author]int{model.AuthorMe: 8, model.AuthorThem: 50}
	var messages []model.ChatMessage
	for sentAt := lastAt; len(messages) < messageCount; sentAt = sentAt.Add(-time.Duration(7+random.IntN(12)) * time.Hour) {
		for _, message := range slices.Backward(sampleConversations[random.IntN(len(sampleConversations))]) {
			message.SentAt = sentAt.Format(model.LocalDateTimeLayout)
			messages = append(messages, message)
			sentAt = sentAt.Add(-time.Duration(1+random.IntN(maxReplyMinutes[message.Author])) * time.Minute)
		}
	}
	messages = messages[:messageCount]
	slices.Reverse(messages)
	return messages
}

// CreateArchive returns the upload that the app would build from messages.
func CreateArchive(messages []model.ChatMessage) []byte {
	var lines bytes.Buffer
	for _, message := range messages {
		_ = json.NewEncoder(&lines).Encode(message)
	}
	return CreateZip(fstest.MapFS{
		"metadata.json":  {Data: []byte(`{"source":"whatsapp","meName":"سارة"}`)},
		"messages.jsonl": {Data: lines.Bytes()},
	})
}

// CreateZip compresses files. Writing to memory cannot fail.
func CreateZip(files fstest.MapFS) []byte {
	var archive bytes.Buffer
	writer := zip.NewWriter(&archive)
	_ = writer.AddFS(files)
	_ = writer.Close()
	return archive.Bytes()
}
