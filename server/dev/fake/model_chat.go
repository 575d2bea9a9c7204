package fake

import (
	"hash/crc32"
	"maps"
	"slices"

	"lammah/internal/analysis"
	"lammah/internal/evidence"
	"lammah/internal/model"
)

func buildChatSummary(input promptInput) jsonObject {
	response := buildIndicators(input.Sources)
	response["evidence"] = quoteBothSides(input.Sources)
	response["summary"] = "سوالف يومية وترتيب طلعات. فيه عتب خفيف على الانشغال، وبعده يرجع الكلام طبيعي."
	return response
}

func buildChatReading(input promptInput) jsonObject {
	response := buildAdvice(input, fixedReadings.Chat, quoteBothSides(input.Sources))
	maps.Copy(response, buildIndicators(input.Sources))
	return response
}

// buildIndicators derives its scores from a checksum, so that different chats draw a varied chart.
func buildIndicators(sources []analysis.PromptSource) jsonObject {
	var checksum uint32
	for _, source := range sources {
		checksum = crc32.Update(checksum, crc32.IEEETable, []byte(source.Text))
	}
	effortMe := 45 + checksum%17
	return jsonObject{
		"interest":   58 + checksum%23,
		"tension":    18 + checksum%29,
		"effortMe":   effortMe,
		"effortThem": 100 - effortMe,
		"positives":  []string{"<them:يسأل|تسأل> عن تفاصيل يومك من <them:نفسه|نفسها>", "<them:يرجع|ترجع> للكلام بعد الزعل"},
		"negatives":  []string{"<them:ردوده|ردودها> صارت أقصر من قبل", "العتب يجي تلميح مو كلام واضح"},
	}
}

// quoteBothSides quotes the latest message of each side.
func quoteBothSides(sources []analysis.PromptSource) (quotes []evidence.Candidate) {
	for _, author := range []model.Author{model.AuthorThem, model.AuthorMe} {
		for _, source := range slices.Backward(sources) {
			if source.Author == author {
				quotes = append(quotes, quoteSource(source))
				break
			}
		}
	}
	return quotes
}
