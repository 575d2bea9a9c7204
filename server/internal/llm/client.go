// Package llm calls an OpenAI-compatible chat completions endpoint with structured output.
package llm

import (
	"context"
	"encoding/base64"
	"encoding/json"
	"errors"
	"fmt"
	"net/http"
	"strings"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
	"github.com/openai/openai-go/v3/shared"

	"lammah/internal/config"
)

// The errors of Complete. None holds response text, which can repeat the user's content.
var (
	ErrUnavailable     = errors.New("model request failed")
	ErrContentFiltered = errors.New("provider refused the content")
	ErrIncomplete      = errors.New("model response is truncated or empty")
)

const maxIdleConnectionCount = 64

// Request is one completion. Schema is raw JSON because the output follows its key order.
// Images are JPEG files that follow UserContent.
type Request struct {
	SystemPrompt string
	UserContent  string
	Images       [][]byte
	SchemaName   string
	Schema       json.RawMessage
}

// Response is a completion. One that was refused or truncated has only its token counts.
type Response struct {
	Content          string
	InputTokenCount  int
	OutputTokenCount int
}

// Client sends completions to the configured endpoint only.
type Client struct {
	completions openai.ChatCompletionService
	config      config.LLM
}

// NewClient builds the service directly, since openai.NewClient would also read OPENAI_* variables
// and send their credentials to this endpoint.
func NewClient(config config.LLM) *Client {
	transport := http.DefaultTransport.(*http.Transport).Clone()
	transport.MaxIdleConnsPerHost = maxIdleConnectionCount
	options := []option.RequestOption{
		option.WithBaseURL(config.BaseURL),
		option.WithHTTPClient(&http.Client{Transport: transport}),
		option.WithMiddleware(skipRetryOnBillingFailure),
	}
	if config.APIKey != "" {
		options = append(options, option.WithAPIKey(config.APIKey))
	}
	return &Client{completions: openai.NewChatCompletionService(options...), config: config}
}

// Complete returns the content of a response that finished normally. ctx must have a deadline.
// Connection errors, 429 and 5xx are retried twice, honouring Retry-After.
func (c *Client) Complete(ctx context.Context, request Request) (Response, error) {
	completion, err := c.completions.New(ctx, c.buildParameters(request))
	if err != nil {
		return Response{}, classifyRequestError(err)
	}
	if completion == nil || len(completion.Choices) == 0 {
		return Response{}, fmt.Errorf("%w: choices is empty", ErrIncomplete)
	}
	response := Response{InputTokenCount: int(completion.Usage.PromptTokens), OutputTokenCount: int(completion.Usage.CompletionTokens)}
	choice := completion.Choices[0]
	switch {
	case choice.FinishReason == "content_filter" || choice.Message.Refusal != "":
		return response, ErrContentFiltered
	case choice.FinishReason != "stop" || strings.TrimSpace(choice.Message.Content) == "":
		return response, fmt.Errorf("%w: finish_reason %.20q", ErrIncomplete, choice.FinishReason)
	}
	response.Content = choice.Message.Content
	return response, nil
}

// buildUserMessage uses content parts only with images, since text-only servers can reject them.
func buildUserMessage(request Request) openai.ChatCompletionMessageParamUnion {
	if len(request.Images) == 0 {
		return openai.UserMessage(request.UserContent)
	}
	parts := []openai.ChatCompletionContentPartUnionParam{openai.TextContentPart(request.UserContent)}
	for _, image := range request.Images {
		dataURL := "data:image/jpeg;base64," + base64.StdEncoding.EncodeToString(image)
		parts = append(parts, openai.ImageContentPart(openai.ChatCompletionContentPartImageImageURLParam{URL: dataURL}))
	}
	return openai.UserMessage(parts)
}

// buildParameters omits temperature and store unless configured, since some providers reject them.
func (c *Client) buildParameters(request Request) openai.ChatCompletionNewParams {
	parameters := openai.ChatCompletionNewParams{
		Model: c.config.Model,
		Messages: []openai.ChatCompletionMessageParamUnion{
			openai.SystemMessage(request.SystemPrompt),
			buildUserMessage(request),
		},
		ResponseFormat: openai.ChatCompletionNewParamsResponseFormatUnion{
			OfJSONSchema: &shared.ResponseFormatJSONSchemaParam{
				JSONSchema: shared.ResponseFormatJSONSchemaJSONSchemaParam{
					Name:   request.SchemaName,
					Strict: openai.Bool(true),
					Schema: request.Schema,
				},
			},
		},
	}
	if c.config.MaxTokensField == "max_tokens" {
		parameters.MaxTokens = openai.Int(int64(c.config.MaxTokens))
	} else {
		parameters.MaxCompletionTokens = openai.Int(int64(c.config.MaxTokens))
	}
	if c.config.Temperature != nil {
		parameters.Temperature = openai.Float(*c.config.Temperature)
	}
	if c.config.SendStoreFalse {
		parameters.Store = openai.Bool(false)
	}
	return parameters
}
