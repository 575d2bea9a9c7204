package safety

import (
	"slices"
	"strings"
	"unicode"
	"unicode/utf8"

	"golang.org/x/text/unicode/norm"
)

// token is one normalized word and its position in the text.
type token struct {
	word string
	// emoji follow the word. They are not tokens, so they never split a phrase.
	emoji         []string
	clauseIndex   int
	sentenceIndex int
}

// ignoredRune is foldRune's result for a rune that neither belongs to a word nor ends one.
const ignoredRune rune = -1

const latinVowels = "aeiou"

// tokenizeText splits text into words with folded spelling and no repeated letters.
// Rule phrases and input both pass through it, so rules are written in ordinary spelling.
func tokenizeText(text string) []token {
	var (
		tokens                     = make([]token, 0, strings.Count(text, " ")+1)
		word                       = make([]byte, 0, 32)
		previous                   rune
		clauseIndex, sentenceIndex int
	)
	// NFKD separates hamza from its carrier and maps presentation forms to letters.
	// The trailing space ends the last word.
	for _, original := range norm.NFKD.String(text) + " " {
		current := foldRune(original)
		if current == ignoredRune || current == previous {
			continue
		}
		previous = current
		if unicode.IsLetter(current) || unicode.IsDigit(current) {
			word = utf8.AppendRune(word, current)
			continue
		}
		if len(word) > 0 {
			tokens = append(tokens, token{word: string(word), clauseIndex: clauseIndex, sentenceIndex: sentenceIndex})
			word = word[:0]
		}
		switch {
		case strings.ContainsRune(".!?؟\n", current):
			sentenceIndex++
			clauseIndex++
		case unicode.IsPunct(current):
			clauseIndex++
		case unicode.IsSymbol(current) && len(tokens) > 0:
			last := &tokens[len(tokens)-1]
			last.emoji = append(last.emoji, string(current))
		}
	}
	return tokens
}

// foldRune maps the letters that people type interchangeably to one letter.
func foldRune(original rune) rune {
	switch original {
	case 'ـ', 'ء', '\'', '’', '‘', 'ʼ', '`':
		return ignoredRune
	case 'ٱ':
		return 'ا'
	case 'ى', 'ی', 'ے', 'ې':
		return 'ي'
	case 'ة', 'ہ', 'ھ', 'ە', 'ۃ':
		return 'ه'
	case 'ک', 'ڪ':
		return 'ك'
	case 'ۆ':
		return 'و'
	case 'گ':
		return 'ق'
	case 'چ':
		return 'ج'
	case 'ظ':
		return 'ض'
	}
	// Mn holds diacritics and variation selectors; Cf holds bidi marks and joiners.
	if unicode.In(original, unicode.Mn, unicode.Cf) {
		return ignoredRune
	}
	return unicode.ToLower(original)
}

// cutConjunction returns word without an attached و or ف, and whether word had one.
func cutConjunction(word string) (string, bool) {
	if remainder, found := strings.CutPrefix(word, "و"); found {
		return remainder, true
	}
	return strings.CutPrefix(word, "ف")
}

// removeInnerVowels returns a Latin word without the vowels that Arabizi spells freely,
// and whether it removed any.
func removeInnerVowels(word string) (string, bool) {
	if !strings.ContainsAny(word, latinVowels) {
		return word, false
	}
	letters := make([]byte, 0, len(word))
	for index, letter := range []byte(word) {
		if index == 0 || index == len(word)-1 || strings.IndexByte(latinVowels, letter) < 0 {
			letters = append(letters, letter)
		}
	}
	return string(slices.Compact(letters)), len(letters) < len(word)
}
