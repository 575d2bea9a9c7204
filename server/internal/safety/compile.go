package safety

import (
	"fmt"
	"io/fs"
	"slices"
)

// ruleSet is the compiled, immutable form of the rule files.
type ruleSet struct {
	rulesByRisk map[Risk][]*pattern
	// phrases holds the phrases of every rule and context.
	phrases         *trie
	patternCount    int
	maxPhraseLength int
}

// pattern is a compiled rule or context. It matches where one of its phrases occurs with
// every context in requires and no context in unless.
type pattern struct {
	index    int
	requires []*contextPattern
	unless   []*contextPattern
}

// contextPattern is a pattern that is searched for in a window around another pattern's phrase.
type contextPattern struct {
	*pattern
	window
}

type ruleCompiler struct {
	source   ruleFile
	set      *ruleSet
	contexts map[string]*contextPattern
}

func mustLoadRuleSet(fileSystem fs.FS) *ruleSet {
	set, err := loadRuleSet(fileSystem)
	if err != nil {
		panic(fmt.Errorf("load risk rules: %w", err))
	}
	return set
}

func loadRuleSet(fileSystem fs.FS) (*ruleSet, error) {
	source, err := readRuleFiles(fileSystem)
	if err != nil {
		return nil, err
	}
	set := &ruleSet{phrases: newTrie(), rulesByRisk: map[Risk][]*pattern{}}
	compiler := ruleCompiler{source: source, set: set, contexts: map[string]*contextPattern{}}
	for name, definition := range source.Rules {
		if definition.Risk != RiskSelfHarm && definition.Risk != RiskViolence {
			return nil, fmt.Errorf("rule %q: risk %q is not %s or %s", name, definition.Risk, RiskSelfHarm, RiskViolence)
		}
		rule, err := compiler.compilePattern(definition.Pattern, nil)
		if err != nil {
			return nil, fmt.Errorf("rule %q: %w", name, err)
		}
		set.rulesByRisk[definition.Risk] = append(set.rulesByRisk[definition.Risk], rule)
	}
	return set, nil
}

// compilePattern adds the phrases of definition to the trie and resolves its contexts.
// contextPath lists the contexts being compiled, to detect a reference cycle.
func (compiler *ruleCompiler) compilePattern(definition patternDefinition, contextPath []string) (*pattern, error) {
	phrases, err := expandTemplate(definition.Phrases, compiler.source.Classes)
	if err != nil {
		return nil, err
	}
	set := compiler.set
	compiled := &pattern{index: set.patternCount}
	set.patternCount++
	for _, phrase := range phrases {
		keys := getPhraseKeys(phrase)
		if len(keys) == 0 {
			return nil, fmt.Errorf("phrase %q holds neither a word nor a single emoji", phrase)
		}
		set.phrases.insertPhrase(keys, compiled.index)
		set.maxPhraseLength = max(set.maxPhraseLength, len(keys))
	}
	if compiled.requires, err = compiler.resolveContexts(definition.Requires, contextPath); err != nil {
		return nil, err
	}
	if compiled.unless, err = compiler.resolveContexts(definition.Unless, contextPath); err != nil {
		return nil, err
	}
	return compiled, nil
}

func (compiler *ruleCompiler) resolveContexts(names, contextPath []string) ([]*contextPattern, error) {
	contexts := make([]*contextPattern, len(names))
	for index, name := range names {
		if compiler.contexts[name] == nil {
			compiled, err := compiler.compileContext(name, contextPath)
			if err != nil {
				return nil, err
			}
			compiler.contexts[name] = compiled
		}
		contexts[index] = compiler.contexts[name]
	}
	return contexts, nil
}

func (compiler *ruleCompiler) compileContext(name string, contextPath []string) (*contextPattern, error) {
	definition, found := compiler.source.Contexts[name]
	if !found {
		return nil, fmt.Errorf("context %q is not defined", name)
	}
	if slices.Contains(contextPath, name) {
		return nil, fmt.Errorf("context %q refers to itself", name)
	}
	if err := definition.Window.validateFields(); err != nil {
		return nil, fmt.Errorf("context %q: %w", name, err)
	}
	compiled, err := compiler.compilePattern(definition.Pattern, append(contextPath, name))
	if err != nil {
		return nil, fmt.Errorf("context %q: %w", name, err)
	}
	return &contextPattern{pattern: compiled, window: definition.Window}, nil
}
