package model

import (
	"strings"
	"unicode"
)

// TrimText removes whitespace, bidi marks and zero-width spaces from both ends of text.
func TrimText(text string) string {
	return strings.TrimFunc(text, func(character rune) bool {
		return unicode.In(character, unicode.White_Space, unicode.Bidi_Control) || character == '\u200b' || character == '\ufeff'
	})
}

// ParseRequiredText trims the value of the request field fieldName and rejects blank text.
func ParseRequiredText(fieldName, value string) (string, error) {
	text := TrimText(value)
	if !strings.ContainsFunc(text, isVisible) {
		return "", ErrInvalidRequest.WithMessage("%s is blank", fieldName)
	}
	return text, nil
}

func isVisible(character rune) bool {
	const tatweel = '\u0640'
	return character != tatweel && !unicode.In(character, unicode.White_Space, unicode.Cf, unicode.Mn)
}

// TruncateText returns the first maxLength code points of text.
func TruncateText(text string, maxLength int) string {
	length := 0
	for offset := range text {
		if length == maxLength {
			return text[:offset]
		}
		length++
	}
	return text
}
