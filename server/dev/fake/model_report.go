package fake

import (
	"maps"
	"slices"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

var fixedReport = loadResponses[struct {
	Overview        jsonObject
	FindingsByTopic map[model.ReportTopic]jsonObject
}]("report.json")

// buildReportSection quotes two sources, going further back in the history for each topic.
func buildReportSection(input promptInput) jsonObject {
	slices.Reverse(input.Sources)
	offset := 2 * slices.Index(model.ReportTopics, input.Topic)
	finding := maps.Clone(fixedReport.FindingsByTopic[input.Topic])
	finding["evidence"] = []evidence.Candidate{
		quoteSource(input.Sources[offset%len(input.Sources)]),
		quoteSource(input.Sources[(offset+1)%len(input.Sources)]),
	}
	return jsonObject{"findings": []jsonObject{finding}}
}

func buildReportOverview(promptInput) jsonObject {
	return maps.Clone(fixedReport.Overview)
}
