package analysis

import (
	"context"
	"slices"

	"lammah/internal/model"
)

const maxReceptionLength = 300

var receptionTones = []model.ReceptionTone{model.ToneWarm, model.ToneNeutral, model.ToneCold, model.ToneHarsh}

type draftCheckInput struct {
	Profile
	Draft string `json:"draft"`
}

// CheckDraft predicts how draft will be received and rewrites it twice.
func (a *Analyzer) CheckDraft(ctx context.Context, profile Profile, draft string) (Result[model.DraftAdvice], error) {
	call := modelCall{Name: "draft_check", Input: draftCheckInput{Profile: profile, Draft: draft}}
	return generateAdvice(ctx, a, call, func(parser *fieldParser, response model.DraftAdvice) model.DraftAdvice {
		advice := model.DraftAdvice{
			ReceptionTone: response.ReceptionTone,
			Reception:     parser.parseText("reception", response.Reception, maxReceptionLength),
			Calmer:        parser.parseText("calmer", response.Calmer, model.MaxDraftLength),
			Warmer:        parser.parseText("warmer", response.Warmer, model.MaxDraftLength),
		}
		if !slices.Contains(receptionTones, advice.ReceptionTone) {
			parser.addFault("receptionTone is not one of %v", receptionTones)
		}
		if advice.Calmer == advice.Warmer {
			parser.addFault("calmer and warmer are identical")
		}
		return advice
	})
}
