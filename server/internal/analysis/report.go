package analysis

import (
	"context"
	"time"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

// Report is the verified result of WriteReport. Its quotes have no IDs yet.
type Report struct {
	Content model.ReportContent
	Quotes  []model.ReportQuote
}

// ReportJob is the input of WriteReport. SaveProgress runs after each section, and its error ends
// the job before the next model call.
type ReportJob struct {
	Profile      Profile
	RequestedAt  time.Time
	Material     ReportMaterial
	SaveProgress func(completedStepCount int) error
}

type reportInput struct {
	Profile
	reportHistory
	ReportDate string                `json:"reportDate"`
	Sources    []PromptSource        `json:"sources,omitempty"`
	Findings   []model.ReportFinding `json:"findings,omitempty"`
	Topic      model.ReportTopic     `json:"topic,omitempty"`
}

type findingResponse struct {
	Evidence []evidence.Candidate `json:"evidence"`
	Title    string               `json:"title"`
	Text     string               `json:"text"`
}

type reportSectionResponse struct {
	Findings []findingResponse `json:"findings"`
}

type reportOverviewResponse struct {
	Summary    string   `json:"summary"`
	Headline   string   `json:"headline"`
	FirstWeek  []string `json:"firstWeek"`
	SecondWeek []string `json:"secondWeek"`
}

type verifiedFinding struct {
	model.ReportFinding
	quotes []model.ReportQuote
}

// WriteReport writes one section a model call, then the summary and the plan. It stops at the
// first response that flags a risk, and makes no call after a recent support message.
func (a *Analyzer) WriteReport(ctx context.Context, job ReportJob) (Result[Report], error) {
	if risk := job.Material.FindRecentSupportRisk(job.RequestedAt); risk != "" {
		return Result[Report]{SupportRisk: risk}, nil
	}
	report := Report{Content: model.ReportContent{MessageCount: job.Material.CountImportedMessages(), SessionCount: job.Material.countSessions()}}
	input := reportInput{Profile: job.Profile, reportHistory: newReportHistory(job.Material), ReportDate: job.RequestedAt.Format(time.DateOnly)}
	for index, topic := range model.ReportTopics {
		section, err := a.writeReportSection(ctx, input, topic)
		if err != nil || section.NeedsSupport() {
			return Result[Report]{SupportRisk: section.SupportRisk}, err
		}
		report.addFindings(section.Value)
		input.Findings = report.Content.Findings
		if err := job.SaveProgress(index + 1); err != nil {
			return Result[Report]{}, err
		}
	}
	return a.writeReportOverview(ctx, input, report)
}

func (r *Report) addFindings(findings []verifiedFinding) {
	for _, finding := range findings {
		for _, quote := range finding.quotes {
			quote.FindingIndex = len(r.Content.Findings)
			r.Quotes = append(r.Quotes, quote)
		}
		r.Content.Findings = append(r.Content.Findings, finding.ReportFinding)
	}
}

func (a *Analyzer) writeReportSection(ctx context.Context, input reportInput, topic model.ReportTopic) (Result[[]verifiedFinding], error) {
	input.Topic, input.Sources = topic, toPromptSources(input.sources)
	return generateAdvice(ctx, a, modelCall{Name: "report_section", Input: input}, func(parser *fieldParser, response reportSectionResponse) []verifiedFinding {
		return parser.parseFindings(response.Findings, topic, input.reportHistory)
	})
}

func (a *Analyzer) writeReportOverview(ctx context.Context, input reportInput, report Report) (Result[Report], error) {
	return generateAdvice(ctx, a, modelCall{Name: "report_overview", Input: input}, func(parser *fieldParser, response reportOverviewResponse) Report {
		report.Content.Headline = parser.parseProse("headline", response.Headline, maxReportTitleLength)
		report.Content.Summary = parser.parseProse("summary", response.Summary, maxParagraphLength)
		report.Content.FirstWeek = parser.parsePlanSteps("firstWeek", response.FirstWeek)
		report.Content.SecondWeek = parser.parsePlanSteps("secondWeek", response.SecondWeek)
		return report
	})
}
