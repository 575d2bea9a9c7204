package safety

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// clauseEndKey, as the last part of a rule phrase, matches the end of a clause.
const clauseEndKey = "$"

// trieNode is a node of a trie whose edges are normalized words.
type trieNode struct {
	children map[string]*trieNode
	// patternIndexes identifies the patterns that have a phrase ending at this node.
	patternIndexes []int
}

// getPhraseKeys returns the trie edges of a rule phrase, which is words or a single emoji.
func getPhraseKeys(phrase string) []string {
	tokens := tokenizeText(phrase)
	if len(tokens) == 0 && utf8.RuneCountInString(phrase) == 1 {
		return []string{phrase}
	}
	keys := make([]string, len(tokens))
	for index, current := range tokens {
		keys[index] = current.word
	}
	if strings.HasSuffix(phrase, clauseEndKey) {
		keys = append(keys, clauseEndKey)
	}
	return keys
}

func (node *trieNode) insertPhrase(keys []string, patternIndex int) {
	for _, key := range keys {
		if node.children == nil {
			node.children = map[string]*trieNode{}
		}
		child, found := node.children[key]
		if !found {
			child = &trieNode{}
			node.children[key] = child
		}
		node = child
	}
	if !slices.Contains(node.patternIndexes, patternIndex) {
		node.patternIndexes = append(node.patternIndexes, patternIndex)
	}
}

// span is an inclusive range of token indexes.
type span struct {
	first, last int
	// hasConjunction is true if the phrase follows an attached و or ف, which starts a new clause.
	hasConjunction bool
}

// scannedText is a text with the occurrences of every pattern's phrases.
type scannedText struct {
	tokens []token
	// spansByPattern is indexed by pattern.index; each slice is sorted by span.first.
	spansByPattern  [][]span
	maxPhraseLength int
}

// scanText finds the phrases of all patterns in one pass over text.
func (set *ruleSet) scanText(text string) *scannedText {
	scanned := &scannedText{
		tokens:          tokenizeText(text),
		spansByPattern:  make([][]span, set.patternCount),
		maxPhraseLength: set.maxPhraseLength,
	}
	for index, current := range scanned.tokens {
		scanned.followWord(&set.phrases, span{first: index, last: index})
		for _, emoji := range current.emoji {
			scanned.visitNode(set.phrases.children[emoji], span{first: index, last: index})
		}
	}
	return scanned
}

// followWord follows the word at phrase.last from node: as typed, without its inner vowels,
// and without its attached conjunction.
func (scanned *scannedText) followWord(node *trieNode, phrase span) {
	word := scanned.tokens[phrase.last].word
	scanned.visitNode(node.children[word], phrase)
	if consonants, found := removeInnerVowels(word); found {
		scanned.visitNode(node.children[consonants], phrase)
	}
	if remainder, found := cutConjunction(word); found {
		if phrase.first == phrase.last {
			phrase.hasConjunction = true
		}
		scanned.visitNode(node.children[remainder], phrase)
	}
}

// visitNode records the phrases that end at node and continues with the next word.
func (scanned *scannedText) visitNode(node *trieNode, phrase span) {
	if node == nil {
		return
	}
	for _, patternIndex := range node.patternIndexes {
		scanned.spansByPattern[patternIndex] = append(scanned.spansByPattern[patternIndex], phrase)
	}
	if scanned.endsClause(phrase.last) {
		scanned.visitNode(node.children[clauseEndKey], phrase)
	}
	if phrase.last+1 < len(scanned.tokens) {
		phrase.last++
		scanned.followWord(node, phrase)
	}
}

// endsClause reports whether punctuation, an emoji or the end of the text follows the token at index.
func (scanned *scannedText) endsClause(index int) bool {
	tokens := scanned.tokens
	return index+1 == len(tokens) || len(tokens[index].emoji) > 0 || tokens[index].clauseIndex != tokens[index+1].clauseIndex
}
