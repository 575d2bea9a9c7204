package fake

import (
	"cmp"
	"strings"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

type fixedReading struct {
	Keyword        string
	Situation      string
	NextStep       string
	SuggestedReply string
}

var fixedReadings = loadResponses[struct {
	ByKeyword     []fixedReading
	ByHelpStyle   map[model.HelpStyle]fixedReading
	RepliesByType map[model.RelationshipType]string
	Chat          fixedReading
	Alternative   fixedReading
}]("readings.json")

func buildReading(input promptInput) jsonObject {
	latest := input.Sources[len(input.Sources)-1]
	reading := fixedReadings.ByHelpStyle[input.HelpStyle]
	reading.SuggestedReply = cmp.Or(fixedReadings.RepliesByType[input.RelationshipType], reading.SuggestedReply)
	for _, candidate := range fixedReadings.ByKeyword {
		if strings.Contains(latest.Text, candidate.Keyword) {
			reading = candidate
		}
	}
	return buildAdvice(input, reading, []evidence.Candidate{quoteSource(latest)})
}

func buildAdvice(input promptInput, reading fixedReading, quotes []evidence.Candidate) jsonObject {
	if input.RejectedAdvice != nil && input.RejectedAdvice.Situation == applyGenders(reading.Situation, input.Profile) {
		reading = fixedReadings.Alternative
	}
	return jsonObject{"evidence": quotes, "situation": reading.Situation, "nextStep": reading.NextStep, "suggestedReply": reading.SuggestedReply}
}

// buildMemory appends one line for each event, so that tests can see which events it received.
func buildMemory(input promptInput) jsonObject {
	lines := []string{input.MemorySummary}
	for _, event := range input.Events {
		switch {
		case event.OutcomeNote != "":
			lines = append(lines, "واللي صار: "+event.OutcomeNote+".")
		case event.UserText != "":
			lines = append(lines, "<me:حكيت|حكيتي> لي: "+model.TruncateText(event.UserText, 120)+".")
		case !strings.Contains(strings.Join(lines, ""), event.Situation):
			lines = append(lines, event.Situation)
		}
	}
	return jsonObject{"memory": strings.Join(lines, "\n")}
}
