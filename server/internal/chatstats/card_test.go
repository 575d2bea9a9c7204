package chatstats_test

import (
	"math/rand/v2"
	"slices"
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/chatstats"
	"lammah/internal/model"
)

const me, them = model.AuthorMe, model.AuthorThem

// turn is a message sent gap after the previous one.
type turn struct {
	author model.Author
	gap    time.Duration
}

func computeCard(t *testing.T, turns []turn) model.RelationshipCard {
	t.Helper()
	sentAt := time.Date(2026, 3, 14, 9, 0, 0, 0, time.UTC)
	var messages []model.ChatMessage
	for _, turn := range turns {
		sentAt = sentAt.Add(turn.gap)
		messages = append(messages, model.ChatMessage{Author: turn.author, SentAt: sentAt.Format(model.LocalDateTimeLayout)})
	}
	card, err := chatstats.ComputeCard(messages)
	require.NoError(t, err)
	return card
}

func TestMedianReplyTime(t *testing.T) {
	for title, testCase := range map[string]struct {
		turns    []turn
		expected *float64
	}{
		"counts only an author change":   {[]turn{{me, 0}, {them, 4 * time.Minute}, {them, time.Hour}}, new(4.0)},
		"averages the two middle gaps":   {[]turn{{me, 0}, {them, 2 * time.Minute}, {me, 0}, {them, 5 * time.Minute}}, new(3.5)},
		"counts a gap under 24 hours":    {[]turn{{me, 0}, {them, 24*time.Hour - time.Minute}}, new(1439.0)},
		"ignores a gap of 24 hours":      {[]turn{{me, 0}, {them, 24 * time.Hour}}, nil},
		"ignores a negative gap":         {[]turn{{me, 0}, {them, -time.Minute}}, nil},
		"counts a reply with a gap of 0": {[]turn{{me, 0}, {them, 0}}, new(0.0)},
	} {
		t.Run(title, func(t *testing.T) {
			require.Equal(t, testCase.expected, computeCard(t, testCase.turns).MedianReplyMinThem)
		})
	}
}

func TestAConversationStartsAtTheFirstMessageAndAfterSixHours(t *testing.T) {
	actual := computeCard(t, []turn{{me, 0}, {them, 6*time.Hour - time.Second}, {them, 6 * time.Hour}, {me, 48 * time.Hour}})

	require.Equal(t, []int{2, 1}, []int{actual.InitiationsMe, actual.InitiationsThem})
}

func TestVerdict(t *testing.T) {
	const noReply = 24 * time.Hour
	for title, testCase := range map[string]struct {
		countMe, countThem   int
		replyMe, replyThem   time.Duration
		expected             model.Verdict
		expectedMixedSignals bool
	}{
		"close shares and speeds":       {54, 46, 10 * time.Minute, 14 * time.Minute, model.VerdictEven, false},
		"share difference of 0.1":       {55, 45, time.Minute, time.Minute, model.VerdictMe, false},
		"reply ratio of 1.5":            {49, 51, 15 * time.Minute, 10 * time.Minute, model.VerdictThem, false},
		"medians floored at one minute": {50, 50, time.Second, 80 * time.Second, model.VerdictEven, false},
		"equal shares, one side faster": {50, 50, 30 * time.Minute, time.Minute, model.VerdictThem, false},
		"share and speed disagree":      {70, 30, 30 * time.Minute, time.Minute, model.VerdictMe, true},
		"one side has no reply":         {52, 48, noReply, time.Minute, model.VerdictEven, false},
	} {
		t.Run(title, func(t *testing.T) {
			actual := computeCard(t, slices.Concat(
				slices.Repeat([]turn{{me, 0}}, testCase.countMe-1),
				[]turn{{them, testCase.replyThem}},
				slices.Repeat([]turn{{them, 0}}, testCase.countThem-1),
				[]turn{{me, testCase.replyMe}},
			))

			require.Equal(t, testCase.expected, actual.MoreInterested)
			require.Equal(t, testCase.expectedMixedSignals, actual.HasMixedSignals)
		})
	}
}

func generateTurns(seed uint64, authors [2]model.Author) []turn {
	random := rand.New(rand.NewPCG(seed, 0))
	turns := make([]turn, 1+random.IntN(60))
	for index := range turns {
		turns[index] = turn{authors[random.IntN(2)], time.Duration(random.IntN(1800)-30) * time.Minute}
	}
	return turns
}

func TestSharesOfAnyChatSumToOne(t *testing.T) {
	for seed := range uint64(500) {
		actual := computeCard(t, generateTurns(seed, [2]model.Author{me, them}))

		require.InDelta(t, 1, actual.ShareMe+actual.ShareThem, 1e-9, "seed %d", seed)
	}
}

func TestSwappingTheAuthorsMirrorsTheCard(t *testing.T) {
	mirroredVerdicts := map[model.Verdict]model.Verdict{"me": "them", "them": "me", "even": "even"}
	for seed := range uint64(500) {
		card := computeCard(t, generateTurns(seed, [2]model.Author{me, them}))
		expected := model.RelationshipCard{
			ShareMe: card.ShareThem, ShareThem: card.ShareMe,
			MedianReplyMinMe: card.MedianReplyMinThem, MedianReplyMinThem: card.MedianReplyMinMe,
			InitiationsMe: card.InitiationsThem, InitiationsThem: card.InitiationsMe,
			MoreInterested: mirroredVerdicts[card.MoreInterested], HasMixedSignals: card.HasMixedSignals,
		}

		require.Equal(t, expected, computeCard(t, generateTurns(seed, [2]model.Author{them, me})), "seed %d", seed)
	}
}
