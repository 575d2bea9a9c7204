package compatibility

import (
	"testing"

	"github.com/stretchr/testify/require"
)

var (
	lowestAnswers  = Answers{1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1}
	highestAnswers = Answers{5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5, 5}
)

func TestIdenticalAnswersShareEveryTopic(t *testing.T) {
	expected := Result{Score: 100, Shared: []Topic{"visits", "time", "conflict", "money", "privacy", "affection"}}

	require.Equal(t, expected, ComputeResult(ContextCouple, lowestAnswers, lowestAnswers))
}

func TestOppositeAnswersShareNoTopic(t *testing.T) {
	expected := Result{Score: 0, Discuss: []Topic{"time", "contact", "conflict", "duties", "decisions", "privacy"}}

	require.Equal(t, expected, ComputeResult(ContextWork, lowestAnswers, highestAnswers))
}

func TestATopicIsSharedUpToADistanceOfTwo(t *testing.T) {
	actual := ComputeResult(ContextCouple, lowestAnswers, Answers{2, 2, 1, 3, 2, 3, 4, 1, 1, 2, 1, 1})

	require.Equal(t, []Topic{"conflict", "money"}, actual.Discuss)
}

func TestOppositeDifferencesInATopicDoNotCancel(t *testing.T) {
	first := Answers{1, 5, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3}
	second := Answers{5, 1, 3, 3, 3, 3, 3, 3, 3, 3, 3, 3}

	require.Equal(t, []Topic{"visits"}, ComputeResult(ContextCouple, first, second).Discuss)
}

func TestTopicsAreNotRankedByDistance(t *testing.T) {
	actual := ComputeResult(ContextFriends, lowestAnswers, Answers{3, 3, 5, 5, 2, 3, 1, 1, 1, 1, 1, 1})

	require.Equal(t, []Topic{"contact", "outings", "conflict"}, actual.Discuss)
}

func TestTheScoreIsRoundedToTheNearestFive(t *testing.T) {
	for expected, answers := range map[int]Answers{
		100: {2, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1}, // 97.9
		95:  {3, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1}, // 95.8
		90:  {5, 3, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1}, // 87.5
	} {
		require.Equal(t, expected, ComputeResult(ContextFamily, lowestAnswers, answers).Score)
	}
}

func TestTheResultIsTheSameForBothPeople(t *testing.T) {
	first := Answers{1, 2, 3, 4, 5, 4, 3, 2, 1, 2, 3, 4}
	second := Answers{5, 2, 3, 1, 1, 4, 3, 3, 2, 5, 3, 4}

	require.Equal(t, ComputeResult(ContextFamily, first, second), ComputeResult(ContextFamily, second, first))
}
