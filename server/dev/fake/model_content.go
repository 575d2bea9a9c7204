package fake

import (
	"embed"
	"encoding/json"
	"fmt"
	"regexp"
	"strings"

	"lammah/internal/analysis"
	"lammah/internal/evidence"
	"lammah/internal/model"
	"lammah/internal/safety"
)

const maxQuoteWordCount = 12

var (
	//go:embed responses
	responseFiles embed.FS

	// genderedPattern matches "<me:masculine|feminine>" and "<them:masculine|feminine>".
	genderedPattern = regexp.MustCompile(`<(me|them):([^|>]*)\|([^>]*)>`)
	// reportedSpeechPattern matches text in quotation marks, or the text after a colon.
	reportedSpeechPattern = regexp.MustCompile(`[«"“]([^»"”]+)[»"”]|:\s+([^\n.]+)`)

	respondersBySchemaName = map[string]func(promptInput) jsonObject{
		"chat_reading": buildChatReading,
		"chat_summary": buildChatSummary,
		"draft_check":  buildDraftCheck,
		"memory":       buildMemory,
		"reading":      buildReading,

		"report_overview": buildReportOverview,
		"report_section":  buildReportSection,

		"screenshot_reading": buildScreenshotReading,
		"transcript":         buildTranscript,
	}
)

// promptInput has the fields of every prompt's user message.
type promptInput struct {
	analysis.AdviceOptions
	Draft   string
	Events  []analysis.MemoryEvent
	Images  [][]byte
	Periods []model.ChatSummary
	Sources []analysis.PromptSource
	Topic   model.ReportTopic
}

func loadResponses[Responses any](fileName string) (responses Responses) {
	data, err := responseFiles.ReadFile("responses/" + fileName)
	if err == nil {
		err = json.Unmarshal(data, &responses)
	}
	if err != nil {
		panic(fmt.Errorf("load responses/%s: %w", fileName, err))
	}
	return responses
}

func buildContent(request ModelRequest, mode ModelMode) (string, error) {
	respond, found := respondersBySchemaName[request.SchemaName]
	if !found {
		return "", fmt.Errorf("no responder for schema %q", request.SchemaName)
	}
	input := promptInput{Images: request.Images}
	if err := json.Unmarshal([]byte(request.UserContent), &input); err != nil {
		return "", err
	}
	if mode == ModeInventedQuotes {
		for index := range input.Sources {
			input.Sources[index].Text = "كلام ما انقال أبد"
		}
	}
	response := respond(input)
	response["risk"] = safety.RiskNone
	if mode == ModeFlagSelfHarm || mode == ModeFlagViolence {
		response["risk"] = mode
	}
	var content strings.Builder
	encoder := json.NewEncoder(&content)
	encoder.SetEscapeHTML(false)
	err := encoder.Encode(response)
	return applyGenders(content.String(), input.Profile), err
}

func applyGenders(text string, profile analysis.Profile) string {
	gendersByAuthor := map[string]model.GrammaticalGender{"me": profile.MeGender, "them": profile.ThemGender}
	return genderedPattern.ReplaceAllStringFunc(text, func(match string) string {
		groups := genderedPattern.FindStringSubmatch(match)
		if gendersByAuthor[groups[1]] == model.GenderFemale {
			return groups[3]
		}
		return groups[2]
	})
}

// quoteSource quotes reported speech as "them", and otherwise the first words as "me".
func quoteSource(source analysis.PromptSource) evidence.Candidate {
	text, author := source.Text, model.AuthorMe
	if groups := reportedSpeechPattern.FindStringSubmatch(text); groups != nil {
		text, author = groups[1]+groups[2], model.AuthorThem
	}
	words := strings.Fields(text)
	return evidence.Candidate{SourceID: source.ID, Quote: strings.Join(words[:min(len(words), maxQuoteWordCount)], " "), Author: author}
}
