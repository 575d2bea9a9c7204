package compatibility

import (
	"reflect"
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
	expected := Result{Score: 35, Discuss: []Topic{"time", "contact", "conflict", "duties", "decisions", "privacy"}}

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
		95: {3, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1}, // 96.7
		90: {5, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1, 1}, // 89.2
		85: {5, 1, 3, 1, 3, 1, 1, 1, 1, 1, 1, 1}, // 82.5
	} {
		require.Equal(t, expected, ComputeResult(ContextFamily, lowestAnswers, answers).Score)
	}
}

func TestTheResultIsTheSameForBothPeople(t *testing.T) {
	first := Answers{1, 2, 3, 4, 5, 4, 3, 2, 1, 2, 3, 4}
	second := Answers{5, 2, 3, 1, 1, 4, 3, 3, 2, 5, 3, 4}

	require.Equal(t, ComputeResult(ContextFamily, first, second), ComputeResult(ContextFamily, second, first))
}

// listFirstTopicVariants returns lowestAnswers with each of the 25 possible pairs in the first topic.
func listFirstTopicVariants() (variants []Answers) {
	for index := range 25 {
		variant := lowestAnswers
		variant[0], variant[1] = 1+index/5, 1+index%5
		variants = append(variants, variant)
	}
	return variants
}

// countPossibleAnswers counts the values at statementIndex that give own the same result as other does.
func countPossibleAnswers(own, other Answers, statementIndex int) int {
	result := ComputeResult(ContextCouple, own, other)
	possibleAnswers := map[int]bool{}
	for _, candidate := range listFirstTopicVariants() {
		if reflect.DeepEqual(result, ComputeResult(ContextCouple, own, candidate)) {
			possibleAnswers[candidate[statementIndex]] = true
		}
	}
	return len(possibleAnswers)
}

func TestAResultDeterminesNoAnswerEvenWhenTheOtherTopicsAreKnown(t *testing.T) {
	for _, own := range listFirstTopicVariants() {
		for _, other := range listFirstTopicVariants() {
			for statementIndex := range statementsPerTopic {
				require.Greater(t, countPossibleAnswers(own, other, statementIndex), 1, "own %v, other %v", own, other)
			}
		}
	}
}
