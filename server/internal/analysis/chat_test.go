package analysis_test

import (
	"context"
	"strings"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/analysis"
	"lammah/internal/llm"
	"lammah/internal/model"
)

const validSummary = `{"risk":"none","evidence":[],"summary":"سوالف","positives":[],"negatives":[],"interest":60,"tension":20,"effortMe":55,"effortThem":45}`

func summarizeChat(messages []model.ChatMessage, content string) ([]model.ChatSummary, []llm.Request, error) {
	languageModel := &scriptedModel{contents: []string{content}}
	summaries, err := analysis.NewAnalyzer(languageModel).SummarizeChat(context.Background(), analysis.SummaryJob{
		Profile:        analysis.Profile{MemorySummary: "ذكرى خاصة"},
		Chat:           analysis.SplitChat(messages),
		Concurrency:    1,
		SaveCheckpoint: func(model.ImportCheckpoint) error { return nil },
	})
	return summaries, languageModel.requests, err
}

func TestSummarizeChatMergesALongChatToAtMostTenSummaries(t *testing.T) {
	summaries, _, err := summarizeChat(fake.GenerateChat(20_000, time.Now()), validSummary)

	require.NoError(t, err)
	var actual []int
	for _, summary := range summaries {
		actual = append(actual, summary.MessageCount)
	}
	require.Equal(t, []int{3000, 3000, 3000, 3000, 3000, 3000, 2000}, actual)
}

func TestCountStepsEqualsTheModelCallsPlusTheFinalReading(t *testing.T) {
	for _, messageCount := range []int{2, 300, 301, 3000, 3001, 31_000} {
		messages := fake.GenerateChat(messageCount, time.Now())

		_, requests, err := summarizeChat(messages, validSummary)

		require.NoError(t, err)
		require.Equal(t, len(requests)+1, analysis.SplitChat(messages).CountSteps(), "messageCount %d", messageCount)
	}
}

func TestSummarizeChatSendsAVeryLongMessageWholeInBoundedPrompts(t *testing.T) {
	_, requests, err := summarizeChat([]model.ChatMessage{{Author: "me", Text: strings.Repeat("ض", 65_000)}}, validSummary)

	require.NoError(t, err)
	var actual []int
	for _, request := range requests {
		actual = append(actual, strings.Count(request.UserContent, "ض"))
	}
	require.Equal(t, []int{16_000, 16_000, 16_000, 16_000, 1000}, actual)
}

func TestSummarizeChatDoesNotSendTheMemory(t *testing.T) {
	_, requests, _ := summarizeChat(fake.GenerateChat(5, time.Now()), validSummary)

	require.NotContains(t, requests[0].UserContent, "ذكرى خاصة")
}

func TestSummarizeChatRejectsInvalidIndicators(t *testing.T) {
	for title, content := range map[string]string{
		"score above 100":    strings.Replace(validSummary, "60", "160", 1),
		"negative score":     strings.Replace(validSummary, "20", "-1", 1),
		"missing score":      strings.Replace(validSummary, `"tension":20,`, "", 1),
		"efforts sum to 105": strings.Replace(validSummary, "45", "50", 1),
	} {
		t.Run(title, func(t *testing.T) {
			_, _, err := summarizeChat(fake.GenerateChat(5, time.Now()), content)

			require.ErrorIs(t, err, analysis.ErrInvalidResponse)
		})
	}
}

func TestReadChatSeesTheLatestMessagesAcrossAChunkBoundary(t *testing.T) {
	languageModel := &scriptedModel{contents: []string{`{"risk":"violence"}`}}
	digest := analysis.ChatDigest{Chat: analysis.SplitChat(fake.GenerateChat(301, time.Now()))}

	_, err := analysis.NewAnalyzer(languageModel).ReadChat(t.Context(), analysis.AdviceOptions{}, digest)

	require.NoError(t, err)
	require.Equal(t, 40, strings.Count(languageModel.requests[0].UserContent, `"id":`))
}
