package analysis

import (
	"cmp"
	"slices"
	"time"

	"github.com/google/uuid"

	"lammah/internal/evidence"
	"lammah/internal/model"
	"lammah/internal/safety"
)

// With the caller's limits on row counts, these bound a report's prompts.
const (
	maxExcerptLength       = 500
	maxQuoteExcerptLength  = 200
	maxQuoteCountPerRecord = 3
)

// ReportMaterial is the history that a deep report is built from. Every list is newest first.
type ReportMaterial struct {
	Imports    []ReportImport
	Situations []ReportSituation
	Snapshots  []model.IndicatorSnapshot
}

// ReportImport is a finished import with the summaries of its periods.
type ReportImport struct {
	model.ChatImport
	Summaries []model.ChatSummary
}

// ReportSituation is a typed or screenshot exchange, or an import that got a support message or an
// outcome. Only the latest one of a session has the session's OutcomeNote.
type ReportSituation struct {
	model.Exchange
	OutcomeNote string
}

// ListMessageIDs returns the user messages that the material came from, each once.
func (m ReportMaterial) ListMessageIDs() (messageIDs []uuid.UUID) {
	for _, chatImport := range m.Imports {
		messageIDs = append(messageIDs, chatImport.MessageID)
	}
	for _, situation := range m.Situations {
		if !slices.Contains(messageIDs, situation.UserMessage.ID) {
			messageIDs = append(messageIDs, situation.UserMessage.ID)
		}
	}
	return messageIDs
}

// CountImportedMessages returns how many chat messages the summaries cover.
func (m ReportMaterial) CountImportedMessages() (messageCount int) {
	for _, chatImport := range m.Imports {
		for _, summary := range chatImport.Summaries {
			messageCount += summary.MessageCount
		}
	}
	return messageCount
}

func (m ReportMaterial) countSessions() int {
	sessionIDs := map[uuid.UUID]bool{}
	for _, situation := range m.Situations {
		sessionIDs[situation.UserMessage.SessionID] = true
	}
	return len(sessionIDs)
}

// reportHistory is ReportMaterial as the model sees it, oldest first. sourceMessageIDs holds the
// user message of each entry of sources.
type reportHistory struct {
	Statistics       []historyStatistics `json:"statistics,omitempty"`
	Periods          []historyPeriod     `json:"periods,omitempty"`
	Situations       []historySituation  `json:"situations,omitempty"`
	Scores           []historyScores     `json:"scores,omitempty"`
	sources          []evidence.Source
	sourceMessageIDs []uuid.UUID
}

type historyStatistics struct {
	FirstAt string `json:"firstAt"`
	LastAt  string `json:"lastAt"`
	model.RelationshipCard
}

type historyPeriod struct {
	FirstAt string      `json:"firstAt"`
	LastAt  string      `json:"lastAt"`
	Text    string      `json:"text"`
	Risk    safety.Risk `json:"risk"`
}

type historySituation struct {
	Date      string      `json:"date"`
	SourceIDs []int       `json:"sourceIds"`
	Risk      safety.Risk `json:"risk,omitempty"`
	Reading   string      `json:"reading,omitempty"`
	NextStep  string      `json:"nextStep,omitempty"`
	Outcome   string      `json:"outcome,omitempty"`
}

type historyScores struct {
	Date     string `json:"date"`
	Interest int    `json:"interest"`
	Tension  int    `json:"tension"`
	EffortMe int    `json:"effortMe"`
}

func newReportHistory(material ReportMaterial) (history reportHistory) {
	for _, chatImport := range slices.Backward(material.Imports) {
		history.addImport(chatImport)
	}
	slices.SortStableFunc(history.Periods, func(first, second historyPeriod) int { return cmp.Compare(first.FirstAt, second.FirstAt) })
	for _, situation := range slices.Backward(material.Situations) {
		history.addSituation(situation)
	}
	for _, snapshot := range slices.Backward(material.Snapshots) {
		history.Scores = append(history.Scores, historyScores{
			Date:     snapshot.CreatedAt.Format(time.DateOnly),
			Interest: snapshot.Indicators.Interest,
			Tension:  snapshot.Indicators.Tension,
			EffortMe: snapshot.Indicators.EffortMe,
		})
	}
	return history
}

func (h *reportHistory) addImport(chatImport ReportImport) {
	h.Statistics = append(h.Statistics, historyStatistics{FirstAt: chatImport.FirstAt, LastAt: chatImport.LastAt, RelationshipCard: chatImport.Card})
	for _, summary := range chatImport.Summaries {
		h.Periods = append(h.Periods, historyPeriod{FirstAt: summary.FirstAt, LastAt: summary.LastAt, Text: getExcerpt(summary.Text), Risk: summary.Risk})
		h.addSources(chatImport.MessageID, newQuoteExcerpts(summary.Evidence))
	}
}

func (h *reportHistory) addSituation(situation ReportSituation) {
	message, answer := situation.UserMessage, situation.AssistantMessage
	entry := historySituation{Date: message.CreatedAt.Format(time.DateOnly), Risk: situation.getSupportRisk(), Outcome: getExcerpt(situation.OutcomeNote)}
	var sources []evidence.Source
	if answer.Reading != nil {
		entry.Reading, entry.NextStep = getExcerpt(answer.Reading.Situation), getExcerpt(answer.Reading.NextStep)
		// A reading's typed quote can come from an earlier message, which may since have been deleted.
		// An import's quotes are already among the sources of its periods.
		isExcluded := func(quote model.Evidence) bool { return quote.Source == model.SourceTyped || message.ChatImport != nil }
		sources = newQuoteExcerpts(slices.DeleteFunc(slices.Clone(answer.Reading.Evidence), isExcluded))
	}
	if message.Text != "" {
		sources = append(sources, evidence.NewTypedSource(getExcerpt(message.Text)))
	}
	entry.SourceIDs = h.addSources(message.ID, sources)
	h.Situations = append(h.Situations, entry)
}

func (h *reportHistory) addSources(messageID uuid.UUID, sources []evidence.Source) (sourceIDs []int) {
	for _, source := range sources {
		sourceIDs = append(sourceIDs, len(h.sources))
		h.sources, h.sourceMessageIDs = append(h.sources, source), append(h.sourceMessageIDs, messageID)
	}
	return sourceIDs
}

func getExcerpt(text string) string {
	return model.TruncateText(text, maxExcerptLength)
}

func newQuoteExcerpts(quotes []model.Evidence) []evidence.Source {
	sources := evidence.NewQuoteSources(quotes[:min(len(quotes), maxQuoteCountPerRecord)])
	for index := range sources {
		sources[index].Text = model.TruncateText(sources[index].Text, maxQuoteExcerptLength)
	}
	return sources
}
