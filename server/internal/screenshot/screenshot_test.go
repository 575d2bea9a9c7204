package screenshot_test

import (
	"fmt"
	"image"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/model"
	"lammah/internal/screenshot"
)

func TestReadSizeAcceptsUpToTwelveMillionPixels(t *testing.T) {
	_, err := screenshot.ReadSize(fake.CreateBlankImage(1000, 12_000))
	require.NoError(t, err)

	_, err = screenshot.ReadSize(fake.CreateBlankImage(1000, 12_001))
	require.ErrorIs(t, err, screenshot.ErrInvalidImage)
}

func TestSplitIntoTilesKeepsOneScreenUnchanged(t *testing.T) {
	actual, err := screenshot.SplitIntoTiles(fake.Screenshot)

	require.NoError(t, err)
	require.Equal(t, [][]byte{fake.Screenshot}, actual)
}

func TestSplitIntoTilesCutsALongScreenshotWithOverlapAtFullWidth(t *testing.T) {
	tiles, err := screenshot.SplitIntoTiles(fake.CreateBlankImage(120, 6000))
	require.NoError(t, err)

	actual := make([]image.Point, len(tiles))
	for index, tile := range tiles {
		actual[index], _ = screenshot.ReadSize(tile)
	}
	require.Equal(t, []image.Point{image.Pt(120, 2200), image.Pt(120, 2200), image.Pt(120, 2000)}, actual)
}

func TestSplitIntoTilesReturnsAtMostEightTiles(t *testing.T) {
	actual, _ := screenshot.SplitIntoTiles(fake.CreateBlankImage(8, 60_000))

	require.Len(t, actual, 8)
}

// createTranscript returns one message for each character of texts.
func createTranscript(texts string) (messages []model.ChatMessage) {
	for _, text := range texts {
		messages = append(messages, model.ChatMessage{Author: model.AuthorThem, Text: string(text)})
	}
	return messages
}

func TestJoinTranscriptsDropsOnlyTheOverlap(t *testing.T) {
	for title, testCase := range map[string]struct{ first, second, expected string }{
		"no overlap":       {"ab", "cd", "abcd"},
		"overlap":          {"abc", "bcd", "abcd"},
		"same screenshot":  {"ab", "ab", "ab"},
		"repeated message": {"ab", "ac", "abac"},
	} {
		t.Run(title, func(t *testing.T) {
			actual := screenshot.JoinTranscripts([]model.Image{{Transcript: createTranscript(testCase.first)}, {Transcript: createTranscript(testCase.second)}})

			require.Equal(t, createTranscript(testCase.expected), actual)
		})
	}
}

func BenchmarkSplitIntoTiles(b *testing.B) {
	for _, height := range []int{2340, 11_000} {
		content := fake.CreateBlankImage(1080, height)
		b.Run(fmt.Sprintf("1080x%d", height), func(b *testing.B) {
			for b.Loop() {
				_, err := screenshot.SplitIntoTiles(content)
				require.NoError(b, err)
			}
		})
	}
}
