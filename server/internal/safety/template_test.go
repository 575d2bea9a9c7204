package safety

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

func TestExpandTemplateReturnsEveryPhrase(t *testing.T) {
	classes := map[string]string{"object": "me | us", "strike": "hit(|s) <object>"}
	expectedByTemplate := map[string][]string{
		"hit | slap":    {"hit", "slap"},
		"hit(|s)":       {"hit", "hits"},
		"(a|b(c|d))e":   {"ae", "bce", "bde"},
		"slap <object>": {"slap me", "slap us"},
		"<strike>":      {"hit me", "hit us", "hits me", "hits us"},
	}
	for template, expected := range expectedByTemplate {
		t.Run(template, func(t *testing.T) {
			actual, err := expandTemplate(template, classes)
			require.NoError(t, err)
			assert.Equal(t, expected, actual)
		})
	}
}

func TestExpandTemplateRejectsInvalidTemplate(t *testing.T) {
	classes := map[string]string{"cycle": "a <cycle>"}
	expectedByTemplate := map[string]string{
		"(a|b":      `unmatched "("`,
		"a|b)":      `unmatched ")"`,
		"<object":   `unmatched "<"`,
		"<missing>": `class "missing" is not defined`,
		"<cycle>":   `class "cycle" refers to itself`,
	}
	for template, expected := range expectedByTemplate {
		t.Run(template, func(t *testing.T) {
			_, err := expandTemplate(template, classes)
			assert.ErrorContains(t, err, expected)
		})
	}
}
