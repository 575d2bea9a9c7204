package safety

// span is an inclusive range of token indexes.
type span struct {
	first, last int
	// hasConjunction is true if the phrase follows an attached و or ف, which starts a new clause.
	hasConjunction bool
}

// scannedText is a text with the occurrences of every pattern's phrases.
type scannedText struct {
	phrases *trie
	tokens  []token
	// spansByPattern is indexed by pattern.index; each slice is sorted by span.first.
	spansByPattern  [][]span
	maxPhraseLength int
}

// scanText finds the phrases of all patterns in one pass over text.
func (set *ruleSet) scanText(text string) *scannedText {
	scanned := &scannedText{
		phrases:         set.phrases,
		tokens:          tokenizeText(text),
		spansByPattern:  make([][]span, set.patternCount),
		maxPhraseLength: set.maxPhraseLength,
	}
	for index, current := range scanned.tokens {
		scanned.followWord(rootNode, span{first: index, last: index})
		for _, emoji := range current.emoji {
			scanned.visitNode(set.phrases.findChild(rootNode, emoji), span{first: index, last: index})
		}
	}
	return scanned
}

// followWord follows the word at phrase.last from node: as typed, without its inner vowels,
// and without its attached conjunction.
func (scanned *scannedText) followWord(node trieNode, phrase span) {
	word := scanned.tokens[phrase.last].word
	scanned.visitNode(scanned.phrases.findChild(node, word), phrase)
	if consonants, found := removeInnerVowels(word); found {
		scanned.visitNode(scanned.phrases.findChild(node, consonants), phrase)
	}
	if remainder, found := cutConjunction(word); found {
		if phrase.first == phrase.last {
			phrase.hasConjunction = true
		}
		scanned.visitNode(scanned.phrases.findChild(node, remainder), phrase)
	}
}

// visitNode records the phrases that end at node and continues with the next word.
func (scanned *scannedText) visitNode(node trieNode, phrase span) {
	if node == rootNode {
		return
	}
	for _, patternIndex := range scanned.phrases.patternIndexesByNode[node] {
		scanned.spansByPattern[patternIndex] = append(scanned.spansByPattern[patternIndex], phrase)
	}
	if scanned.endsClause(phrase.last) {
		scanned.visitNode(scanned.phrases.findChild(node, clauseEndKey), phrase)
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
