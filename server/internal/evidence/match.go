package evidence

import (
	"strings"
	"unicode"
)

const tatweel = '\u0640'

// isDecoration reports whether character is a diacritic or a tatweel.
func isDecoration(character rune) bool {
	return character == tatweel || unicode.Is(unicode.Mn, character)
}

func isIgnored(character rune) bool {
	return isDecoration(character) || unicode.In(character, unicode.White_Space, unicode.Cf)
}

// normalizeText drops the ignored characters. offsets maps each byte of the result to its offset in text.
func normalizeText(text string) (normalized string, offsets []int) {
	var builder strings.Builder
	for offset, character := range text {
		if isIgnored(character) {
			continue
		}
		byteCount, _ := builder.WriteRune(character)
		for byteIndex := range byteCount {
			offsets = append(offsets, offset+byteIndex)
		}
	}
	return builder.String(), offsets
}

// findSubstring returns the part of text, which must be valid UTF-8, that equals quote when
// diacritics, tatweel, bidi marks and spacing are ignored.
func findSubstring(text, quote string) (string, bool) {
	normalizedQuote, _ := normalizeText(quote)
	normalizedText, offsets := normalizeText(text)
	index := strings.Index(normalizedText, normalizedQuote)
	if normalizedQuote == "" || index < 0 {
		return "", false
	}
	start, end := offsets[index], offsets[index+len(normalizedQuote)-1]+1
	remainder := strings.TrimLeftFunc(text[end:], isDecoration)
	return text[start : len(text)-len(remainder)], true
}
