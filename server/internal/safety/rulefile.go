package safety

import (
	"errors"
	"fmt"
	"io/fs"

	"github.com/goccy/go-yaml"
)

// ruleFile is the schema of rules/*.yaml. All files share one namespace.
type ruleFile struct {
	Classes  map[string]string            `yaml:"classes"`
	Contexts map[string]contextDefinition `yaml:"contexts"`
	Rules    map[string]ruleDefinition    `yaml:"rules"`
}

// patternDefinition is a template of phrases and the names of the contexts that qualify it.
type patternDefinition struct {
	Phrases  string   `yaml:"phrases"`
	Requires []string `yaml:"requires"`
	Unless   []string `yaml:"unless"`
}

type contextDefinition struct {
	Pattern patternDefinition `yaml:",inline"`
	Window  window            `yaml:",inline"`
}

type ruleDefinition struct {
	Pattern patternDefinition `yaml:",inline"`
	Risk    Risk              `yaml:"risk"`
}

// readRuleFiles parses and merges the rules/*.yaml files of fileSystem.
func readRuleFiles(fileSystem fs.FS) (ruleFile, error) {
	merged := ruleFile{
		Classes:  map[string]string{},
		Contexts: map[string]contextDefinition{},
		Rules:    map[string]ruleDefinition{},
	}
	paths, err := fs.Glob(fileSystem, "rules/*.yaml")
	if err != nil {
		return ruleFile{}, fmt.Errorf("list rule files: %w", err)
	}
	for _, path := range paths {
		if err := merged.mergeFile(fileSystem, path); err != nil {
			return ruleFile{}, fmt.Errorf("read %s: %w", path, err)
		}
	}
	return merged, nil
}

func (merged ruleFile) mergeFile(fileSystem fs.FS, path string) error {
	content, err := fs.ReadFile(fileSystem, path)
	if err != nil {
		return err
	}
	var file ruleFile
	if err := yaml.UnmarshalWithOptions(content, &file, yaml.Strict()); err != nil {
		return err
	}
	return errors.Join(
		mergeDefinitions(merged.Classes, file.Classes),
		mergeDefinitions(merged.Contexts, file.Contexts),
		mergeDefinitions(merged.Rules, file.Rules),
	)
}

func mergeDefinitions[Definition any](destination, source map[string]Definition) error {
	for name, definition := range source {
		if _, found := destination[name]; found {
			return fmt.Errorf("name %q is defined in another file", name)
		}
		destination[name] = definition
	}
	return nil
}
