package analysis

import (
	"cmp"
	"embed"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"text/template"

	"lammah/internal/evidence"
	"lammah/internal/llm"
	"lammah/internal/model"
)

var (
	//go:embed prompts schemas
	files   embed.FS
	prompts = template.Must(template.ParseFS(files, "prompts/*.tmpl", "prompts/shared/*.tmpl"))
)

// modelCall selects prompts/<Name>.tmpl and schemas/<Name>.json, or schemas/<SharedSchema>.json
// when that is set. Input and Images become the user message; a template reads only the enum and
// number fields of Input, so user text never enters the system prompt.
type modelCall struct {
	Name          string
	SharedSchema  string
	Input         any
	Images        [][]byte
	PreviousError error
}

func (c modelCall) buildRequest() (llm.Request, error) {
	var systemPrompt, userContent strings.Builder
	encoder := json.NewEncoder(&userContent)
	encoder.SetEscapeHTML(false) // The model must see "<3" to quote it.
	schema, err := files.ReadFile("schemas/" + cmp.Or(c.SharedSchema, c.Name) + ".json")
	err = errors.Join(
		err,
		prompts.ExecuteTemplate(&systemPrompt, c.Name+".tmpl", c.Input),
		prompts.ExecuteTemplate(&systemPrompt, "output.tmpl", c),
		encoder.Encode(c.Input),
	)
	if err != nil {
		return llm.Request{}, fmt.Errorf("build prompt %s: %w", c.Name, err)
	}
	return llm.Request{SystemPrompt: systemPrompt.String(), UserContent: userContent.String(), Images: c.Images, SchemaName: c.Name, Schema: schema}, nil
}

// PromptSource is a quotable message as the model sees it.
type PromptSource struct {
	ID int `json:"id"`
	model.ChatMessage
}

func toPromptSources(sources []evidence.Source) []PromptSource {
	promptSources := make([]PromptSource, len(sources))
	for index, source := range sources {
		promptSources[index] = PromptSource{ID: index, ChatMessage: source.ChatMessage}
	}
	return promptSources
}
