package safety

import (
	"fmt"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/assert"
)

// createRuleFiles returns a file system with one rule file for each of contents.
func createRuleFiles(contents ...string) fstest.MapFS {
	fileSystem := fstest.MapFS{}
	for index, content := range contents {
		fileSystem[fmt.Sprintf("rules/%d.yaml", index)] = &fstest.MapFile{Data: []byte(content)}
	}
	return fileSystem
}

func TestLoadRuleSetRejectsInvalidRules(t *testing.T) {
	const rule = "rules: {assault: {risk: violence, phrases: hit, unless: [cue]}}"
	contentsByError := map[string][]string{
		`unknown field "phrase"`:                    {"rules: {assault: {risk: violence, phrase: hit}}"},
		`risk "none" is not self_harm or violence`:  {"rules: {assault: {risk: none, phrases: hit}}"},
		`phrase "" holds neither a word nor`:        {"rules: {assault: {risk: violence, phrases: 'hit |'}}"},
		`name "assault" is defined in another file`: {rule, rule},
		`context "cue" is not defined`:              {rule},
		`context "cue" refers to itself`:            {rule, "contexts: {cue: {before: 1, phrases: a, unless: [cue]}}"},
		`before 0 or after 0 must be positive`:      {rule, "contexts: {cue: {phrases: a}}"},
		`scope "line" is not clause or sentence`:    {rule, "contexts: {cue: {before: 1, scope: line, phrases: a}}"},
	}
	for expected, contents := range contentsByError {
		t.Run(expected, func(t *testing.T) {
			_, err := loadRuleSet(createRuleFiles(contents...))
			assert.ErrorContains(t, err, expected)
		})
	}
}

// Adjacent classes multiply, so one template can add seconds of start-up time.
func TestEmbeddedRulesStayUnderNodeLimit(t *testing.T) {
	assert.Less(t, len(embeddedRules.phrases.patternIndexesByNode), 200_000, "move part of the largest template into a context")
}

func BenchmarkLoadRuleSet(b *testing.B) {
	for b.Loop() {
		mustLoadRuleSet(ruleFiles)
	}
}
