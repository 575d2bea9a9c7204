package safety

import (
	"errors"
	"fmt"
	"slices"
	"strings"
)

// templateParser expands a template: "a | b" lists alternatives, "(a|b)" groups them,
// "(a|)" is optional, and "<name>" inserts a word class. Adjacent parts are concatenated.
type templateParser struct {
	remainder string
	classes   map[string]string
	// classPath lists the classes being expanded, to detect a reference cycle.
	classPath []string
}

// expandTemplate returns every phrase that template describes.
func expandTemplate(template string, classes map[string]string, classPath ...string) ([]string, error) {
	parser := templateParser{remainder: template, classes: classes, classPath: classPath}
	phrases, err := parser.parseAlternatives()
	if err != nil {
		return nil, err
	}
	if parser.remainder != "" {
		return nil, errors.New(`unmatched ")"`)
	}
	return phrases, nil
}

func (parser *templateParser) parseAlternatives() ([]string, error) {
	var phrases []string
	for {
		sequence, err := parser.parseSequence()
		if err != nil {
			return nil, err
		}
		for _, phrase := range sequence {
			phrases = append(phrases, strings.TrimSpace(phrase))
		}
		if !parser.consumePrefix("|") {
			return phrases, nil
		}
	}
}

func (parser *templateParser) parseSequence() ([]string, error) {
	phrases := []string{""}
	for parser.remainder != "" && !strings.ContainsAny(parser.remainder[:1], "|)") {
		suffixes, err := parser.parsePart()
		if err != nil {
			return nil, err
		}
		product := make([]string, 0, len(phrases)*len(suffixes))
		for _, phrase := range phrases {
			for _, suffix := range suffixes {
				product = append(product, phrase+suffix)
			}
		}
		phrases = product
	}
	return phrases, nil
}

func (parser *templateParser) parsePart() ([]string, error) {
	switch {
	case parser.consumePrefix("("):
		phrases, err := parser.parseAlternatives()
		if err == nil && !parser.consumePrefix(")") {
			return nil, errors.New(`unmatched "("`)
		}
		return phrases, err
	case parser.consumePrefix("<"):
		name, remainder, found := strings.Cut(parser.remainder, ">")
		if !found {
			return nil, errors.New(`unmatched "<"`)
		}
		parser.remainder = remainder
		return parser.expandClass(name)
	default:
		literal := parser.remainder
		if index := strings.IndexAny(literal, "|()<"); index >= 0 {
			literal = literal[:index]
		}
		parser.consumePrefix(literal)
		return []string{literal}, nil
	}
}

func (parser *templateParser) expandClass(name string) ([]string, error) {
	template, found := parser.classes[name]
	if !found {
		return nil, fmt.Errorf("class %q is not defined", name)
	}
	if slices.Contains(parser.classPath, name) {
		return nil, fmt.Errorf("class %q refers to itself", name)
	}
	phrases, err := expandTemplate(template, parser.classes, append(parser.classPath, name)...)
	if err != nil {
		return nil, fmt.Errorf("class %q: %w", name, err)
	}
	return phrases, nil
}

func (parser *templateParser) consumePrefix(prefix string) (found bool) {
	parser.remainder, found = strings.CutPrefix(parser.remainder, prefix)
	return found
}
