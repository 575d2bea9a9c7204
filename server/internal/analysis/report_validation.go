package analysis

import (
	"slices"
	"strings"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

const (
	maxReportTitleLength    = 80
	maxFindingLength        = 700
	maxPlanStepLength       = 300
	maxFindingCountPerTopic = 3
	maxQuoteCountPerFinding = 2
	maxPlanStepCountPerWeek = 3
)

// parseProse rejects quotation marks, because a quote inside the prose could not be deleted with
// its source message.
func (p *fieldParser) parseProse(fieldName, value string, maxLength int) string {
	if strings.ContainsAny(value, `«»"“”`) {
		p.addFault("%s contains quotation marks; paraphrase instead", fieldName)
	}
	return p.parseText(fieldName, value, maxLength)
}

func (p *fieldParser) parsePlanSteps(fieldName string, values []string) (steps []string) {
	if len(values) == 0 {
		p.addFault("%s is empty", fieldName)
	}
	for _, value := range values[:min(len(values), maxPlanStepCountPerWeek)] {
		steps = append(steps, p.parseProse(fieldName, value, maxPlanStepLength))
	}
	return steps
}

// parseFindings drops a finding that has no verified quote, except on change over time, which can
// rest on dates and scores. Only the communication section must have a finding.
func (p *fieldParser) parseFindings(responses []findingResponse, topic model.ReportTopic, history reportHistory) (findings []verifiedFinding) {
	for _, response := range responses {
		quotes := p.parseReportQuotes(response.Evidence, history)
		if len(quotes) == 0 && topic != model.ReportChange {
			continue
		}
		findings = append(findings, verifiedFinding{quotes: quotes, ReportFinding: model.ReportFinding{
			Topic: topic,
			Title: p.parseProse("title", response.Title, maxReportTitleLength),
			Text:  p.parseProse("text", response.Text, maxFindingLength),
		}})
	}
	if len(findings) == 0 && (len(responses) > 0 || topic == model.ReportCommunication) {
		p.faults = append(p.faults, ErrNoEvidence)
	}
	return findings[:min(len(findings), maxFindingCountPerTopic)]
}

// parseReportQuotes checks each candidate against the one source that it names, which identifies the
// message that the quote is deleted with.
func (p *fieldParser) parseReportQuotes(candidates []evidence.Candidate, history reportHistory) (quotes []model.ReportQuote) {
	for _, candidate := range candidates {
		index := candidate.SourceID
		if index < 0 || index >= len(history.sources) {
			continue
		}
		for _, verified := range evidence.Verify([]evidence.Candidate{candidate}, history.sources[index:index+1]) {
			if !slices.ContainsFunc(quotes, func(other model.ReportQuote) bool { return other.Evidence.Quote == verified.Quote }) {
				quotes = append(quotes, model.ReportQuote{MessageID: history.sourceMessageIDs[index], Evidence: verified})
			}
		}
	}
	p.countQuotes(len(candidates), len(quotes))
	return quotes[:min(len(quotes), maxQuoteCountPerFinding)]
}
