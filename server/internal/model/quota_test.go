package model_test

import (
	"testing"
	"time"

	"github.com/stretchr/testify/require"

	"lammah/internal/model"
)

func TestNewUsageResetsAtLocalMidnight(t *testing.T) {
	for title, testCase := range map[string]struct{ timeZone, previousDate, now, expected string }{
		"one second before midnight": {"Asia/Riyadh", "2027-01-01", "2027-01-08T20:59:59Z", "2027-01-08T21:00:00Z"},
		"at midnight":                {"Asia/Riyadh", "2027-01-08", "2027-01-08T21:00:00Z", "2027-01-09T21:00:00Z"},
		"west of UTC":                {"America/New_York", "2027-01-01", "2027-01-08T02:00:00Z", "2027-01-08T05:00:00Z"},
		"zone still on a used date":  {"Africa/Cairo", "2027-01-08", "2027-01-08T21:00:00Z", "2027-01-09T22:00:00Z"},
		"skipped midnight":           {"America/Havana", "2026-03-01", "2026-03-08T04:30:00Z", "2026-03-08T05:00:00Z"},
	} {
		t.Run(title, func(t *testing.T) {
			previousDate, _ := time.Parse(time.DateOnly, testCase.previousDate)
			now, _ := time.Parse(time.RFC3339, testCase.now)

			actual, err := model.NewUsage(model.User{TimeZone: testCase.timeZone}, previousDate, now)

			require.NoError(t, err)
			require.Equal(t, testCase.expected, actual.ResetsAt.Format(time.RFC3339))
		})
	}
}
