package safety

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestRequiredContextMatchesOnlyInsideItsWindow(t *testing.T) {
	const rule = "rules: {assault: {risk: violence, phrases: hit | ضرب, requires: [cue]}}"
	testCases := []struct {
		name, context, text string
		expected            Risk
	}{
		{"at the before limit", "before: 2, phrases: he", "he then hit", RiskViolence},
		{"past the before limit", "before: 1, phrases: he", "he then hit", RiskNone},
		{"at the after limit", "after: 2, phrases: hard", "hit me hard", RiskViolence},
		{"past the after limit", "after: 1, phrases: hard", "hit me hard", RiskNone},
		{"on the other side", "before: 2, phrases: hard", "hit hard", RiskNone},
		{"phrase that starts outside the window", "before: 1, phrases: my older brother", "my older brother hit", RiskViolence},
		{"overlap in a two-sided window", "before: 1, after: 1, phrases: hit me", "hit me", RiskViolence},
		{"overlap in a one-sided window", "after: 1, phrases: hit me", "hit me", RiskNone},
		{"comma in clause scope", "before: 1, scope: clause, phrases: he", "he, hit", RiskNone},
		{"conjunction in clause scope", "before: 1, scope: clause, phrases: هو", "هو وضرب", RiskNone},
		{"comma in sentence scope", "before: 1, scope: sentence, phrases: he", "he, hit", RiskViolence},
		{"full stop in sentence scope", "before: 1, scope: sentence, phrases: he", "he. hit", RiskNone},
		{"clause end present", "after: 1, phrases: me $", "hit me, then left", RiskViolence},
		{"clause end absent", "after: 1, phrases: me $", "hit me up", RiskNone},
		{"emoji attached to the anchor", "before: 1, after: 1, phrases: 🔪", "hit🔪", RiskViolence},
	}
	for _, testCase := range testCases {
		t.Run(testCase.name, func(t *testing.T) {
			set, err := loadRuleSet(createRuleFiles(rule, "contexts: {cue: {"+testCase.context+"}}"))
			require.NoError(t, err)
			actual := set.detectRisk(testCase.text)
			assert.Equal(t, testCase.expected, actual)
		})
	}
}
