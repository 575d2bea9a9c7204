// Package compatibility scores two people's answers to the same statements.
package compatibility

import "math"

const (
	topicCount         = 6
	statementsPerTopic = 2
	statementCount     = topicCount * statementsPerTopic
	// maxSharedDistance is one point for each statement of a topic, on average.
	maxSharedDistance = statementsPerTopic
	scoreStep         = 5
)

// scoresByTopicDistance is flat at both ends: distances 0 and 1 score the same, and the last entry
// applies to every larger distance. Only one pair of answers is at distance 0 or at the maximum, so
// a score that told either apart would disclose that pair.
var scoresByTopicDistance = [...]int{100, 100, 80, 50, 35}

// Context selects the statements.
type Context string

// The contexts.
const (
	ContextCouple  Context = "couple"
	ContextFriends Context = "friends"
	ContextFamily  Context = "family"
	ContextWork    Context = "work"
)

// Topic names two consecutive statements. Their text is in the app's src/i18n/ar/questionnaires.json.
type Topic string

// Stored answers are positional, so the order of a context's topics must never change.
var topicsByContext = map[Context][topicCount]Topic{
	ContextCouple:  {"visits", "time", "conflict", "money", "privacy", "affection"},
	ContextFriends: {"contact", "outings", "conflict", "money", "privacy", "support"},
	ContextFamily:  {"visits", "decisions", "conflict", "money", "privacy", "duties"},
	ContextWork:    {"time", "contact", "conflict", "duties", "decisions", "privacy"},
}

// Answers holds one value from 1 to 5 for each statement.
type Answers [statementCount]int

// Result is deliberately coarse, so that it does not disclose the other person's answers: Score is
// a multiple of 5, and the topics keep the questionnaire's order instead of being ranked.
type Result struct {
	Score   int
	Shared  []Topic
	Discuss []Topic
}

// ComputeResult is symmetric in first and second.
func ComputeResult(context Context, first, second Answers) Result {
	var distancesByTopic [topicCount]int
	for index := range statementCount {
		distancesByTopic[index/statementsPerTopic] += max(first[index]-second[index], second[index]-first[index])
	}

	var result Result
	scoreSum := 0
	for index, topic := range topicsByContext[context] {
		distance := distancesByTopic[index]
		scoreSum += scoresByTopicDistance[min(distance, len(scoresByTopicDistance)-1)]
		if distance <= maxSharedDistance {
			result.Shared = append(result.Shared, topic)
		} else {
			result.Discuss = append(result.Discuss, topic)
		}
	}
	meanScore := float64(scoreSum) / topicCount
	result.Score = scoreStep * int(math.Round(meanScore/scoreStep))
	return result
}
