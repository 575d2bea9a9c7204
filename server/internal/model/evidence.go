package model

// Author is one side of a conversation.
type Author string

// The authors.
const (
	AuthorMe   Author = "me"
	AuthorThem Author = "them"
)

// IsValid reports whether the author is one of the two sides.
func (a Author) IsValid() bool {
	return a == AuthorMe || a == AuthorThem
}

// LocalDateTimeLayout formats the wall-clock time of a chat export, which has no time zone.
const LocalDateTimeLayout = "2006-01-02T15:04:05"

// ChatMessage is one message of an imported chat or a screenshot. SentAt is in
// LocalDateTimeLayout, or empty when unknown.
type ChatMessage struct {
	Author Author `json:"author,omitempty"`
	SentAt string `json:"sentAt,omitempty"`
	Text   string `json:"text"`
}

// EvidenceSource is the kind of text that a quote was verified against.
type EvidenceSource string

// The evidence sources.
const (
	SourceTyped  EvidenceSource = "typed"
	SourceImage  EvidenceSource = "image"
	SourceImport EvidenceSource = "import"
)

// Evidence is a verbatim quote from one source message.
type Evidence struct {
	Quote   string         `json:"quote"`
	Author  Author         `json:"author"`
	At      string         `json:"at,omitempty"`
	Source  EvidenceSource `json:"source"`
	Context *QuoteContext  `json:"context,omitempty"`
}

// QuoteContext is a quoted message with its adjacent messages.
type QuoteContext struct {
	Messages    []ChatMessage `json:"messages"`
	QuotedIndex int           `json:"quotedIndex"`
}
