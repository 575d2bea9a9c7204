package safety

import (
	"fmt"
	"slices"
	"sort"
)

const (
	scopeClause   = "clause"
	scopeSentence = "sentence"
)

// window is where a context may occur relative to the phrase that it qualifies, the anchor.
type window struct {
	// Before and After are maximum distances in words, where 1 means adjacent.
	// A window with both also covers the anchor itself.
	Before int `yaml:"before"`
	After  int `yaml:"after"`
	// Scope, if set, keeps the window inside the anchor's clause or sentence.
	Scope string `yaml:"scope"`
}

func (area window) validateFields() error {
	if area.Before <= 0 && area.After <= 0 {
		return fmt.Errorf("before %d or after %d must be positive", area.Before, area.After)
	}
	if area.Scope != "" && area.Scope != scopeClause && area.Scope != scopeSentence {
		return fmt.Errorf("scope %q is not %s or %s", area.Scope, scopeClause, scopeSentence)
	}
	return nil
}

func (area window) containsSpan(tokens []token, anchor, candidate span) bool {
	switch {
	case candidate.last < anchor.first:
		return anchor.first-candidate.last <= area.Before && area.sharesScope(tokens, candidate, anchor)
	case candidate.first > anchor.last:
		return candidate.first-anchor.last <= area.After && area.sharesScope(tokens, anchor, candidate)
	default:
		return area.Before > 0 && area.After > 0
	}
}

func (area window) sharesScope(tokens []token, left, right span) bool {
	switch area.Scope {
	case scopeClause:
		return tokens[left.last].clauseIndex == tokens[right.first].clauseIndex && !right.hasConjunction
	case scopeSentence:
		return tokens[left.last].sentenceIndex == tokens[right.first].sentenceIndex
	default:
		return true
	}
}

// matchesRule judges each occurrence separately, so an excluded one never cancels another.
func (scanned *scannedText) matchesRule(rule *pattern) bool {
	return slices.ContainsFunc(scanned.spansByPattern[rule.index], func(anchor span) bool {
		return scanned.satisfiesContexts(rule, anchor)
	})
}

func (scanned *scannedText) satisfiesContexts(qualified *pattern, anchor span) bool {
	for _, required := range qualified.requires {
		if !scanned.hasContext(required, anchor) {
			return false
		}
	}
	for _, excluded := range qualified.unless {
		if scanned.hasContext(excluded, anchor) {
			return false
		}
	}
	return true
}

func (scanned *scannedText) hasContext(context *contextPattern, anchor span) bool {
	candidates := scanned.spansByPattern[context.index]
	startIndex := sort.Search(len(candidates), func(index int) bool {
		return candidates[index].first > anchor.first-context.Before-scanned.maxPhraseLength
	})
	for _, candidate := range candidates[startIndex:] {
		if candidate.first > anchor.last+context.After {
			break
		}
		if context.containsSpan(scanned.tokens, anchor, candidate) && scanned.satisfiesContexts(context.pattern, candidate) {
			return true
		}
	}
	return false
}
