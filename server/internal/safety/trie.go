package safety

import (
	"slices"
	"strings"
	"unicode/utf8"
)

// clauseEndKey, as the last part of a rule phrase, matches the end of a clause.
const clauseEndKey = "$"

// trieNode numbers a node of a trie.
type trieNode int32

// rootNode is no node's child, so findChild returns it when there is no such edge.
const rootNode trieNode = 0

type trieEdge struct {
	parent trieNode
	wordID int32
}

// trie has normalized words as its edges. They are in one map without pointers, which takes a
// fraction of the memory of a map for each node.
type trie struct {
	idsByWord      map[string]int32
	childrenByEdge map[trieEdge]trieNode
	// patternIndexesByNode identifies the patterns that have a phrase ending at each node.
	patternIndexesByNode [][]int
}

func newTrie() *trie {
	return &trie{idsByWord: map[string]int32{}, childrenByEdge: map[trieEdge]trieNode{}, patternIndexesByNode: make([][]int, 1)}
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

func (t *trie) findChild(parent trieNode, word string) trieNode {
	return t.childrenByEdge[trieEdge{parent, t.idsByWord[word]}]
}

func (t *trie) addChild(parent trieNode, word string) trieNode {
	if t.idsByWord[word] == 0 {
		t.idsByWord[word] = int32(len(t.idsByWord) + 1)
	}
	child := trieNode(len(t.patternIndexesByNode))
	t.patternIndexesByNode = append(t.patternIndexesByNode, nil)
	t.childrenByEdge[trieEdge{parent, t.idsByWord[word]}] = child
	return child
}

func (t *trie) insertPhrase(keys []string, patternIndex int) {
	node := rootNode
	for _, key := range keys {
		child := t.findChild(node, key)
		if child == rootNode {
			child = t.addChild(node, key)
		}
		node = child
	}
	if !slices.Contains(t.patternIndexesByNode[node], patternIndex) {
		t.patternIndexesByNode[node] = append(t.patternIndexesByNode[node], patternIndex)
	}
}
