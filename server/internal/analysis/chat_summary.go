package analysis

import (
	"context"
	"slices"

	"golang.org/x/sync/errgroup"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

// SummaryJob is the input of SummarizeChat. SaveCheckpoint is called concurrently.
type SummaryJob struct {
	Profile        Profile
	Chat           ChunkedChat
	Concurrency    int
	Checkpoints    []model.ImportCheckpoint
	SaveCheckpoint func(model.ImportCheckpoint) error
}

type summaryInput struct {
	Profile
	Periods []model.ChatSummary `json:"periods,omitempty"`
	Sources []PromptSource      `json:"sources"`
}

type summaryResponse struct {
	riskFlag
	indicatorsResponse
	Evidence []evidence.Candidate `json:"evidence"`
	Summary  string               `json:"summary"`
}

// SummarizeChat summarizes each chunk, then merges the summaries in levels until they fit one
// prompt. It repeats no step that job.Checkpoints holds.
func (a *Analyzer) SummarizeChat(ctx context.Context, job SummaryJob) ([]model.ChatSummary, error) {
	// Summaries are stored, so they must not carry memory that the user may erase later.
	job.Profile.MemorySummary = ""
	summaries, err := job.runLevel(0, len(job.Chat.chunks), func(index int) (model.ChatSummary, error) {
		return a.summarizeChunk(ctx, job, job.Chat.chunks[index])
	})
	for level := 1; err == nil && len(summaries) > mergeGroupSize; level++ {
		groups := slices.Collect(slices.Chunk(summaries, mergeGroupSize))
		summaries, err = job.runLevel(level, len(groups), func(index int) (model.ChatSummary, error) {
			return a.mergeSummaries(ctx, job.Profile, groups[index])
		})
	}
	return summaries, err
}

// runLevel starts no step after a failure, but lets running steps finish and save their checkpoints.
func (j SummaryJob) runLevel(level, stepCount int, summarize func(index int) (model.ChatSummary, error)) ([]model.ChatSummary, error) {
	summaries := make([]model.ChatSummary, stepCount)
	isSaved := make([]bool, stepCount)
	for _, checkpoint := range j.Checkpoints {
		if checkpoint.Level == level {
			summaries[checkpoint.Index], isSaved[checkpoint.Index] = checkpoint.Summary, true
		}
	}
	group, groupCtx := errgroup.WithContext(context.Background())
	group.SetLimit(j.Concurrency)
	for index := range stepCount {
		group.Go(func() (err error) {
			if isSaved[index] || groupCtx.Err() != nil {
				return groupCtx.Err()
			}
			if summaries[index], err = summarize(index); err != nil {
				return err
			}
			return j.SaveCheckpoint(model.ImportCheckpoint{Level: level, Index: index, Summary: summaries[index]})
		})
	}
	return summaries, group.Wait()
}

func (a *Analyzer) summarizeChunk(ctx context.Context, job SummaryJob, chunk messageRange) (model.ChatSummary, error) {
	sources := evidence.NewChatSources(model.SourceImport, job.Chat.messages, chunk.start, chunk.end)
	summary, err := a.generateSummary(ctx, summaryInput{Profile: job.Profile}, sources)
	summary.FirstAt, summary.LastAt, summary.MessageCount = sources[0].SentAt, sources[len(sources)-1].SentAt, len(sources)
	return summary, err
}

func (a *Analyzer) mergeSummaries(ctx context.Context, profile Profile, summaries []model.ChatSummary) (model.ChatSummary, error) {
	periods, sources := separateQuotes(summaries)
	merged, err := a.generateSummary(ctx, summaryInput{Profile: profile, Periods: periods}, sources)
	merged.FirstAt, merged.LastAt = periods[0].FirstAt, periods[len(periods)-1].LastAt
	for _, period := range periods {
		merged.MessageCount += period.MessageCount
	}
	return merged, err
}

// separateQuotes moves the evidence of summaries into one list of quotable sources.
func separateQuotes(summaries []model.ChatSummary) (periods []model.ChatSummary, sources []evidence.Source) {
	for _, summary := range summaries {
		sources = append(sources, evidence.NewQuoteSources(summary.Evidence)...)
		summary.Evidence = nil
		periods = append(periods, summary)
	}
	return periods, sources
}

// generateSummary records the risk flag without acting on it; the final reading decides.
func (a *Analyzer) generateSummary(ctx context.Context, input summaryInput, sources []evidence.Source) (model.ChatSummary, error) {
	input.Sources = toPromptSources(sources)
	return generateValue(ctx, a, modelCall{Name: "chat_summary", Input: input}, func(parser *fieldParser, response summaryResponse) model.ChatSummary {
		return model.ChatSummary{
			Text:       parser.parseText("summary", response.Summary, maxParagraphLength),
			Risk:       parser.parseRisk(response.Risk),
			Indicators: parser.parseIndicators(response.indicatorsResponse),
			Evidence:   parser.parseOptionalEvidence(response.Evidence, sources),
		}
	})
}
