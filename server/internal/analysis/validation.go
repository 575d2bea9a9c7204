package analysis

import (
	"encoding/json"
	"errors"
	"fmt"
	"unicode/utf8"

	"lammah/internal/evidence"
	"lammah/internal/model"
	"lammah/internal/safety"
)

const (
	maxParagraphLength = 1500
	maxSignalLength    = 200
	maxSignalCount     = 4
	maxQuoteCount      = 5
)

// fieldParser cleans the fields of one response and collects their faults.
type fieldParser struct {
	faults             []error
	quoteCount         int
	verifiedQuoteCount int
}

func (p *fieldParser) addFault(format string, arguments ...any) {
	p.faults = append(p.faults, fmt.Errorf("%w: %s", ErrInvalidResponse, fmt.Sprintf(format, arguments...)))
}

func (p *fieldParser) getError() error {
	return errors.Join(p.faults...)
}

// decodeContent drops the decoder's message, which can quote the content.
func (p *fieldParser) decodeContent(content string, response any) (isDecoded bool) {
	if json.Unmarshal([]byte(content), response) != nil {
		p.addFault("content is not a JSON object of the schema")
		return false
	}
	return true
}

func (p *fieldParser) parseRisk(risk safety.Risk) safety.Risk {
	if risk != safety.RiskNone && risk != safety.RiskSelfHarm && risk != safety.RiskViolence {
		p.addFault("risk is not none, self_harm or violence")
		return safety.RiskNone
	}
	return risk
}

func (p *fieldParser) countQuotes(quoteCount, verifiedQuoteCount int) {
	p.quoteCount += quoteCount
	p.verifiedQuoteCount += verifiedQuoteCount
}

func (p *fieldParser) parseOptionalText(fieldName, value string, maxLength int) string {
	text := model.TrimText(value)
	if length := utf8.RuneCountInString(text); length > maxLength {
		p.addFault("%s length %d exceeds limit %d", fieldName, length, maxLength)
	}
	return text
}

func (p *fieldParser) parseText(fieldName, value string, maxLength int) string {
	text := p.parseOptionalText(fieldName, value, maxLength)
	if text == "" {
		p.addFault("%s is empty", fieldName)
	}
	return text
}

func (p *fieldParser) parseScore(fieldName string, value *int) int {
	if value == nil || *value < 0 || *value > 100 {
		p.addFault("%s is not an integer from 0 to 100", fieldName)
		return 0
	}
	return *value
}

func (p *fieldParser) parseSignals(fieldName string, values []string) []string {
	signals := []string{}
	for _, value := range values {
		if signal := p.parseOptionalText(fieldName, value, maxSignalLength); signal != "" {
			signals = append(signals, signal)
		}
	}
	return signals[:min(len(signals), maxSignalCount)]
}

func (p *fieldParser) parseOptionalEvidence(candidates []evidence.Candidate, sources []evidence.Source) []model.Evidence {
	quotes := evidence.Verify(candidates, sources)
	p.countQuotes(len(candidates), len(quotes))
	return quotes[:min(len(quotes), maxQuoteCount)]
}

func (p *fieldParser) parseEvidence(candidates []evidence.Candidate, sources []evidence.Source) []model.Evidence {
	quotes := p.parseOptionalEvidence(candidates, sources)
	if len(quotes) == 0 {
		p.faults = append(p.faults, ErrNoEvidence)
	}
	return quotes
}

type indicatorsResponse struct {
	Interest   *int     `json:"interest"`
	Tension    *int     `json:"tension"`
	EffortMe   *int     `json:"effortMe"`
	EffortThem *int     `json:"effortThem"`
	Positives  []string `json:"positives"`
	Negatives  []string `json:"negatives"`
}

func (p *fieldParser) parseIndicators(response indicatorsResponse) model.Indicators {
	indicators := model.Indicators{
		Interest:  p.parseScore("interest", response.Interest),
		Tension:   p.parseScore("tension", response.Tension),
		EffortMe:  p.parseScore("effortMe", response.EffortMe),
		Positives: p.parseSignals("positives", response.Positives),
		Negatives: p.parseSignals("negatives", response.Negatives),
	}
	if effortThem := p.parseScore("effortThem", response.EffortThem); effortThem != indicators.GetEffortThem() {
		p.addFault("effortMe %d and effortThem %d do not sum to 100", indicators.EffortMe, effortThem)
	}
	return indicators
}
