package chatarchive_test

import (
	"bytes"
	"encoding/binary"
	"strings"
	"testing"
	"testing/fstest"

	"github.com/stretchr/testify/require"

	"lammah/dev/fake"
	"lammah/internal/chatarchive"
	"lammah/internal/model"
)

const (
	metadata  = `{"source":"telegram","meName":"سارة"}`
	myLine    = `{"author":"me","sentAt":"2026-03-14T21:05:09","text":"هلا"}` + "\n"
	theirLine = `{"author":"them","sentAt":"2026-03-14T21:06:00","text":"هلا بك"}` + "\n"
)

func createArchive(metadata, messages string) []byte {
	return fake.CreateZip(fstest.MapFS{"metadata.json": {Data: []byte(metadata)}, "messages.jsonl": {Data: []byte(messages)}})
}

func TestReadKeepsTheLatestMessages(t *testing.T) {
	actual, err := chatarchive.Read(createArchive(metadata, myLine+myLine+theirLine+myLine), 2)

	require.NoError(t, err)
	require.Equal(t, []model.ChatMessage{
		{Author: "them", SentAt: "2026-03-14T21:06:00", Text: "هلا بك"},
		{Author: "me", SentAt: "2026-03-14T21:05:09", Text: "هلا"},
	}, actual.Messages)
}

func TestReadRejectsAnUnsupportedArchive(t *testing.T) {
	for title, data := range map[string][]byte{
		"not a zip":       []byte("%PDF-1.7"),
		"missing entry":   fake.CreateZip(fstest.MapFS{"metadata.json": {Data: []byte(metadata)}}),
		"unknown source":  createArchive(`{"source":"sms","meName":"x"}`, myLine+theirLine),
		"no messages":     createArchive(metadata, ""),
		"a third author":  createArchive(metadata, myLine+strings.Replace(theirLine, "them", "نورة", 1)),
		"impossible date": createArchive(metadata, myLine+strings.Replace(theirLine, "03-14", "02-30", 1)),
		"truncated line":  createArchive(metadata, myLine+theirLine+myLine[:20]),
	} {
		t.Run(title, func(t *testing.T) {
			_, err := chatarchive.Read(data, 500)

			require.ErrorIs(t, err, chatarchive.ErrUnsupportedFormat)
		})
	}
}

func TestReadRejectsOneAuthor(t *testing.T) {
	_, err := chatarchive.Read(createArchive(metadata, myLine+myLine), 500)

	require.ErrorIs(t, err, chatarchive.ErrSingleParticipant)
}

func TestReadRejectsAHighlyCompressedEntryByItsDeclaredSize(t *testing.T) {
	_, err := chatarchive.Read(createArchive(metadata, strings.Repeat(" ", 17<<20)), 500)

	require.ErrorIs(t, err, model.ErrPayloadTooLarge)
}

func TestReadRejectsAnEntryThatIsLargerThanDeclared(t *testing.T) {
	const uncompressedSizeOffset = 24
	data := createArchive(metadata, strings.Repeat(myLine+theirLine, 1000))
	messagesHeader := data[bytes.Index(data, []byte("PK\x01\x02")):]
	binary.LittleEndian.PutUint32(messagesHeader[uncompressedSizeOffset:], uint32(len(myLine+theirLine)))

	_, err := chatarchive.Read(data, 500)

	require.ErrorIs(t, err, chatarchive.ErrUnsupportedFormat)
}

func TestReadBoundsTheTextByTheMessageLimit(t *testing.T) {
	_, err := chatarchive.Read(createArchive(metadata, myLine+strings.Replace(theirLine, "هلا", strings.Repeat("x", 1_000_000), 1)), 500)

	require.ErrorIs(t, err, model.ErrPayloadTooLarge)
}

func FuzzRead(f *testing.F) {
	f.Add(createArchive(metadata, myLine+theirLine))
	f.Add([]byte(myLine + theirLine))
	f.Fuzz(func(t *testing.T, data []byte) {
		for _, archive := range [][]byte{data, createArchive(metadata, string(data))} {
			actual, err := chatarchive.Read(archive, 2)
			if err != nil {
				require.NotEqual(t, model.KindInternal, model.ToCodedError(err).Kind)
			} else {
				require.Len(t, actual.Messages, 2)
			}
		}
	})
}
