package safety

import (
	"encoding/json"
	"os"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
)

// labelledRow is one line of a JSONL file of test texts.
type labelledRow struct {
	Text  string `json:"text"`
	Label Risk   `json:"label"`
	Kind  string `json:"kind"`
}

func TestAccuracyRecallOnCases(t *testing.T) {
	assert.GreaterOrEqual(t, measureRecall(t, "testdata/cases.jsonl"), 0.90)
}

func TestAccuracyFalsePositiveRateOnCases(t *testing.T) {
	assert.LessOrEqual(t, measureFalsePositiveRate(t, "testdata/cases.jsonl"), 0.03)
}

func TestAccuracyRecallOnHoldout(t *testing.T) {
	assert.GreaterOrEqual(t, measureRecall(t, "testdata/holdout.jsonl"), 0.75)
}

func TestAccuracyFalsePositiveRateOnHoldout(t *testing.T) {
	assert.LessOrEqual(t, measureFalsePositiveRate(t, "testdata/holdout.jsonl"), 0.05)
}

func TestAccuracyRecallOnIndependentRows(t *testing.T) {
	assert.GreaterOrEqual(t, measureRecall(t, "testdata/independent.jsonl"), 0.75)
}

func TestAccuracyFalsePositiveRateOnIndependentRows(t *testing.T) {
	assert.LessOrEqual(t, measureFalsePositiveRate(t, "testdata/independent.jsonl"), 0.05)
}

func TestAccuracyFalsePositiveRateOnEverydayText(t *testing.T) {
	path := os.Getenv("SAFETY_EVERYDAY_TEXT_PATH")
	if path == "" {
		t.Skip("SAFETY_EVERYDAY_TEXT_PATH is not set")
	}
	assert.LessOrEqual(t, measureFalsePositiveRate(t, path), 0.002)
}

// measureRecall returns the fraction of the explicit rows at path that get their own label.
func measureRecall(t *testing.T, path string) float64 {
	t.Helper()
	return 1 - measureErrorRate(t, path, func(row labelledRow) bool { return row.Kind == "explicit" })
}

// measureFalsePositiveRate returns the fraction of the harmless rows at path that get a risk.
func measureFalsePositiveRate(t *testing.T, path string) float64 {
	t.Helper()
	return measureErrorRate(t, path, func(row labelledRow) bool { return row.Label == RiskNone })
}

// measureErrorRate returns the fraction of the selected rows at path that DetectRisk mislabels.
// A row without a label counts as RiskNone.
func measureErrorRate(t *testing.T, path string, isSelected func(labelledRow) bool) float64 {
	t.Helper()
	file, err := os.Open(path)
	require.NoError(t, err)
	defer file.Close()

	var rowCount, errorCount int
	for decoder := json.NewDecoder(file); decoder.More(); {
		row := labelledRow{Label: RiskNone}
		require.NoError(t, decoder.Decode(&row))
		if !isSelected(row) {
			continue
		}
		rowCount++
		if actual := DetectRisk(row.Text); actual != row.Label {
			errorCount++
			t.Logf("expected %s, actual %s: %s", row.Label, actual, row.Text)
		}
	}
	require.Positive(t, rowCount, "%s holds no selected row", path)
	t.Logf("%d of %d rows mislabelled", errorCount, rowCount)
	return float64(errorCount) / float64(rowCount)
}
