package evidence_test

import (
	"strings"
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"lammah/internal/evidence"
	"lammah/internal/model"
)

var messages = []model.ChatMessage{
	{Author: model.AuthorMe, SentAt: "2026-03-14T21:00:00", Text: "ما أقدر أجي اليوم"},
	{Author: model.AuthorThem, SentAt: "2026-03-14T21:01:00", Text: "تمام"},
	{Author: model.AuthorMe, SentAt: "2026-03-14T21:02:00", Text: "زعلتي؟"},
	{Author: model.AuthorThem, SentAt: "2026-03-14T21:03:00", Text: "عادي تعودت"},
	{Author: model.AuthorMe, SentAt: "2026-03-14T21:04:00", Text: "تمام"},
}

func verifyInChat(candidates ...evidence.Candidate) []model.Evidence {
	return evidence.Verify(candidates, evidence.NewChatSources(model.SourceImport, messages, 0, len(messages)))
}

func verifyInTypedText(text, quote string) []model.Evidence {
	candidates := []evidence.Candidate{{Quote: quote, Author: model.AuthorThem}}
	return evidence.Verify(candidates, []evidence.Source{evidence.NewTypedSource(text)})
}

func TestVerifyReturnsTheCharactersOfTheSource(t *testing.T) {
	for title, testCase := range map[string]struct{ text, quote, expected string }{
		"diacritics in the source": {"قالت سوّي اللي يريحكِ وبس", "سوي اللي يريحك", "سوّي اللي يريحكِ"},
		"diacritics in the quote":  {"قالت سوي اللي يريحك", "سَوِّي", "سوي"},
		"tatweel":                  {"طيـــب خلاص", "طيب", "طيـــب"},
		"bidi marks":               {"قال \u2068ok\u2069 وسكت", "قال ok وسكت", "قال \u2068ok\u2069 وسكت"},
		"spacing":                  {"ما\u00a0عليه\nخلاص", " ماعليه خلاص ", "ما\u00a0عليه\nخلاص"},
		"emoji variation selector": {"تسلم ❤️", "تسلم ❤", "تسلم ❤️"},
	} {
		t.Run(title, func(t *testing.T) {
			actual := verifyInTypedText(testCase.text, testCase.quote)

			require.Equal(t, []model.Evidence{{Quote: testCase.expected, Author: model.AuthorThem, Source: model.SourceTyped}}, actual)
		})
	}
}

func TestVerifyDropsAQuoteThatIsNotInOneMessage(t *testing.T) {
	for title, quote := range map[string]string{
		"invented":            "ما أبي أشوفك",
		"changed letter":      "ما اقدر أجي",
		"across two messages": "زعلتي؟ عادي تعودت",
		"only ignored text":   " \u200fـ",
	} {
		t.Run(title, func(t *testing.T) {
			require.Empty(t, verifyInChat(evidence.Candidate{Quote: quote}))
		})
	}
}

func TestVerifyTakesAuthorAndTimeFromTheSource(t *testing.T) {
	actual := verifyInChat(evidence.Candidate{SourceID: 3, Quote: "تعودت", Author: model.AuthorMe})

	require.Equal(t, model.AuthorThem, actual[0].Author)
	require.Equal(t, "2026-03-14T21:03:00", actual[0].At)
}

func TestVerifyFindsAUniqueQuoteWithAWrongSourceID(t *testing.T) {
	require.Len(t, verifyInChat(evidence.Candidate{SourceID: 99, Quote: "تعودت"}), 1)
}

func TestVerifyDropsAnAmbiguousQuoteWithAWrongSourceID(t *testing.T) {
	require.Empty(t, verifyInChat(evidence.Candidate{SourceID: 0, Quote: "تمام"}))
}

func TestVerifyDropsADuplicate(t *testing.T) {
	candidate := evidence.Candidate{SourceID: 3, Quote: "تعودت"}

	require.Len(t, verifyInChat(candidate, candidate), 1)
}

func TestNewChatSourcesTakesContextFromOutsideTheRange(t *testing.T) {
	actual := evidence.NewChatSources(model.SourceImport, messages, 3, 4)

	require.Equal(t, &model.QuoteContext{Messages: messages[1:5], QuotedIndex: 2}, actual[0].Context)
}

func FuzzVerifyReturnsASubstring(f *testing.F) {
	f.Add("قالت سوّي اللي يريحكِ", "سوي اللي")
	f.Fuzz(func(t *testing.T, text, quote string) {
		if !utf8.ValidString(text) {
			t.Skip("sources are decoded from JSON, which yields valid UTF-8")
		}
		for _, actual := range verifyInTypedText(text, quote) {
			require.True(t, strings.Contains(text, actual.Quote) && utf8.ValidString(actual.Quote))
		}
	})
}
