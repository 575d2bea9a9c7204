package llm_test

import (
	"encoding/json"
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/stretchr/testify/require"

	"lammah/internal/config"
	"lammah/internal/llm"
)

const successBody = `{"choices":[{"finish_reason":"stop","message":{"content":"{}"}}]}`

var request = llm.Request{SchemaName: "reading", Schema: json.RawMessage(`{"z":1,"a":2}`)}

type provider struct {
	config        config.LLM
	requestBodies []string
	lastHeader    http.Header
}

func startProvider(t *testing.T, status int, responseBody string) *provider {
	provider := &provider{}
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		body, _ := io.ReadAll(request.Body)
		provider.requestBodies = append(provider.requestBodies, string(body))
		provider.lastHeader = request.Header
		writer.Header().Set("Content-Type", "application/json")
		writer.Header().Set("Retry-After-Ms", "1")
		writer.WriteHeader(status)
		_, _ = io.WriteString(writer, responseBody)
	}))
	t.Cleanup(server.Close)
	provider.config = config.LLM{BaseURL: server.URL, Model: "test", MaxTokens: 100, MaxTokensField: "max_completion_tokens"}
	return provider
}

func (p *provider) complete(t *testing.T) error {
	_, err := llm.NewClient(p.config).Complete(t.Context(), request)
	return err
}

func TestCompleteClassifiesAFailure(t *testing.T) {
	for title, testCase := range map[string]struct {
		status   int
		body     string
		expected error
	}{
		"truncated":           {200, `{"choices":[{"finish_reason":"length","message":{"content":"{PRIVATE"}}]}`, llm.ErrIncomplete},
		"empty content":       {200, `{"choices":[{"finish_reason":"stop","message":{"content":" "}}]}`, llm.ErrIncomplete},
		"no choices":          {200, `{"choices":[]}`, llm.ErrIncomplete},
		"null body":           {200, `null`, llm.ErrIncomplete},
		"error object in 200": {200, `{"error":{"message":"PRIVATE"}}`, llm.ErrIncomplete},
		"HTML in 200":         {200, `<html>PRIVATE</html>`, llm.ErrUnavailable},
		"refusal":             {200, `{"choices":[{"finish_reason":"stop","message":{"refusal":"PRIVATE"}}]}`, llm.ErrContentFiltered},
		"filtered output":     {200, `{"choices":[{"finish_reason":"content_filter","message":{}}]}`, llm.ErrContentFiltered},
		"filtered prompt":     {400, `{"error":{"code":"content_filter","message":"PRIVATE"}}`, llm.ErrContentFiltered},
		"throttled":           {429, `{"error":{"message":"PRIVATE"}}`, llm.ErrUnavailable},
		"server error":        {500, `PRIVATE`, llm.ErrUnavailable},
	} {
		t.Run(title, func(t *testing.T) {
			actual := startProvider(t, testCase.status, testCase.body).complete(t)

			require.ErrorIs(t, actual, testCase.expected)
			require.NotContains(t, actual.Error(), "PRIVATE")
		})
	}
}

func TestCompleteRetriesThrottlingTwice(t *testing.T) {
	provider := startProvider(t, 429, `{"error":{"type":"rate_limit_exceeded"}}`)

	require.Error(t, provider.complete(t))
	require.Len(t, provider.requestBodies, 3)
}

func TestCompleteDoesNotRetryABillingFailure(t *testing.T) {
	provider := startProvider(t, 429, `{"error":{"type":"insufficient_quota"}}`)

	require.Error(t, provider.complete(t))
	require.Len(t, provider.requestBodies, 1)
}

func TestCompleteKeepsTheKeyOrderOfTheSchema(t *testing.T) {
	provider := startProvider(t, 200, successBody)

	require.NoError(t, provider.complete(t))
	require.Contains(t, provider.requestBodies[0], `"schema":{"z":1,"a":2}`)
}

func TestCompleteOmitsOptionalParametersByDefault(t *testing.T) {
	provider := startProvider(t, 200, successBody)

	require.NoError(t, provider.complete(t))
	require.NotRegexp(t, `"(temperature|store|max_tokens)"`, provider.requestBodies[0])
}

func TestCompleteSendsConfiguredParameters(t *testing.T) {
	provider := startProvider(t, 200, successBody)
	provider.config.MaxTokensField, provider.config.Temperature, provider.config.SendStoreFalse = "max_tokens", new(0.5), true

	require.NoError(t, provider.complete(t))
	for _, expected := range []string{`"max_tokens":100`, `"temperature":0.5`, `"store":false`} {
		require.Contains(t, provider.requestBodies[0], expected)
	}
}

func TestCompleteSendsTheConfiguredKey(t *testing.T) {
	provider := startProvider(t, 200, successBody)
	provider.config.APIKey = "configured"

	require.NoError(t, provider.complete(t))
	require.Equal(t, "Bearer configured", provider.lastHeader.Get("Authorization"))
}

func TestCompleteIgnoresOpenAIEnvironmentVariables(t *testing.T) {
	t.Setenv("OPENAI_API_KEY", "unrelated")
	provider := startProvider(t, 200, successBody)

	require.NoError(t, provider.complete(t))
	require.Empty(t, provider.lastHeader.Get("Authorization"))
}

func TestCompleteReportsTheTokensOfATruncatedResponse(t *testing.T) {
	provider := startProvider(t, 200, `{"choices":[{"finish_reason":"length"}],"usage":{"prompt_tokens":7,"completion_tokens":100}}`)

	actual, _ := llm.NewClient(provider.config).Complete(t.Context(), request)

	require.Equal(t, llm.Response{InputTokenCount: 7, OutputTokenCount: 100}, actual)
}
