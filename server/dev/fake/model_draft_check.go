package fake

import (
	"slices"
	"strings"

	"lammah/internal/model"
)

var fixedDraftAdvice = loadResponses[struct {
	ByKeywords []struct {
		Keywords []string
		model.DraftAdvice
	}
	Default model.DraftAdvice
}]("draft_checks.json")

// selectDraftAdvice returns the first advice that has a keyword in draft, and quotes that keyword.
func selectDraftAdvice(draft string) model.DraftAdvice {
	for _, candidate := range fixedDraftAdvice.ByKeywords {
		index := slices.IndexFunc(candidate.Keywords, func(keyword string) bool { return strings.Contains(draft, keyword) })
		if index >= 0 {
			candidate.Reception = strings.ReplaceAll(candidate.Reception, "{keyword}", candidate.Keywords[index])
			return candidate.DraftAdvice
		}
	}
	return fixedDraftAdvice.Default
}

func buildDraftCheck(input promptInput) jsonObject {
	advice := selectDraftAdvice(input.Draft)
	return jsonObject{"reception": advice.Reception, "receptionTone": advice.ReceptionTone, "calmer": advice.Calmer, "warmer": advice.Warmer}
}
