// Package chatarchive reads the zip that the app uploads for an import.
package chatarchive

import (
	"archive/zip"
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"time"

	"lammah/internal/model"
)

const (
	metadataName     = "metadata.json"
	messagesName     = "messages.jsonl"
	maxMetadataBytes = 4 << 10
	maxMessagesBytes = 16 << 20
	// maxMeanTextBytes bounds the model calls of one import in proportion to its plan.
	maxMeanTextBytes = 2000
)

// The errors of Read, besides model.ErrPayloadTooLarge.
var (
	ErrUnsupportedFormat = model.NewError(model.KindUnprocessable, "unsupported_format", "parse import archive: body is not a zip archive")
	ErrSingleParticipant = model.NewError(model.KindUnprocessable, "single_participant", "parse import archive: messages have only one author")
)

// Metadata is the content of metadata.json.
type Metadata struct {
	Source model.ImportSource `json:"source"`
	MeName string             `json:"meName"`
}

// Archive is a validated upload. Messages has both authors.
type Archive struct {
	Metadata
	Messages []model.ChatMessage
}

// Read validates data and returns its latest messageLimit messages.
func Read(data []byte, messageLimit int) (Archive, error) {
	reader, err := zip.NewReader(bytes.NewReader(data), int64(len(data)))
	if err != nil {
		return Archive{}, ErrUnsupportedFormat
	}
	metadata, err := readMetadata(reader)
	if err != nil {
		return Archive{}, err
	}
	messages, err := readMessages(reader, messageLimit)
	if err != nil {
		return Archive{}, err
	}
	return Archive{Metadata: metadata, Messages: messages}, validateSelection(messages, messageLimit*maxMeanTextBytes)
}

func validateSelection(messages []model.ChatMessage, maxTextBytes int) error {
	textBytes, hasBothAuthors := 0, false
	for _, message := range messages {
		textBytes += len(message.Text)
		hasBothAuthors = hasBothAuthors || message.Author != messages[0].Author
	}
	if textBytes > maxTextBytes {
		return model.ErrPayloadTooLarge.WithMessage("parse import archive: text size %d exceeds limit %d", textBytes, maxTextBytes)
	}
	if !hasBothAuthors {
		return ErrSingleParticipant
	}
	return nil
}

func newFormatError(format string, arguments ...any) error {
	return ErrUnsupportedFormat.WithMessage("parse import archive: "+format, arguments...)
}

// openEntry checks the declared size only, since archive/zip fails a read that passes it.
func openEntry(reader *zip.Reader, name string, maxBytes uint64) (io.ReadCloser, error) {
	for _, file := range reader.File {
		if file.Name != name {
			continue
		}
		if file.UncompressedSize64 > maxBytes {
			return nil, model.ErrPayloadTooLarge.WithMessage("parse import archive: %s size %d exceeds limit %d", name, file.UncompressedSize64, maxBytes)
		}
		if entry, err := file.Open(); err == nil {
			return entry, nil
		}
	}
	return nil, newFormatError("%s is missing or unreadable", name)
}

func readMetadata(reader *zip.Reader) (Metadata, error) {
	entry, err := openEntry(reader, metadataName, maxMetadataBytes)
	if err != nil {
		return Metadata{}, err
	}
	defer entry.Close()

	var metadata Metadata
	err = json.NewDecoder(entry).Decode(&metadata)
	isKnownSource := metadata.Source == model.ImportWhatsApp || metadata.Source == model.ImportTelegram
	if err != nil || !isKnownSource {
		return Metadata{}, newFormatError("%s lacks a valid source", metadataName)
	}
	return metadata, nil
}

func readMessages(reader *zip.Reader, messageLimit int) ([]model.ChatMessage, error) {
	entry, err := openEntry(reader, messagesName, maxMessagesBytes)
	if err != nil {
		return nil, err
	}
	defer entry.Close()

	var messages []model.ChatMessage
	decoder := json.NewDecoder(entry)
	for lineNumber := 1; ; lineNumber++ {
		var message model.ChatMessage
		err := decoder.Decode(&message)
		if errors.Is(err, io.EOF) && len(messages) > 0 {
			return messages, nil
		}
		if err != nil || !isValidMessage(message) {
			return nil, newFormatError("%s line %d lacks a valid author, sentAt or text", messagesName, lineNumber)
		}
		messages = append(messages, message)
		if len(messages) > messageLimit {
			messages = messages[1:]
		}
	}
}

func isValidMessage(message model.ChatMessage) bool {
	sentAt, err := time.Parse(model.LocalDateTimeLayout, message.SentAt)
	isCanonicalTime := err == nil && sentAt.Format(model.LocalDateTimeLayout) == message.SentAt
	return isCanonicalTime && message.Author.IsValid() && message.Text != ""
}
