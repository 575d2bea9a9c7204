package fake

import (
	"encoding/json"
	"net/http"
	"sync"
	"time"
)

// ModelMode selects how LanguageModel answers.
type ModelMode string

// The model modes. The zero value answers normally.
const (
	ModeNormal         ModelMode = ""
	ModeFail           ModelMode = "fail"
	ModeThrottle       ModelMode = "throttle"
	ModeRefuse         ModelMode = "refuse"
	ModeMalformed      ModelMode = "malformed"
	ModeInventedQuotes ModelMode = "invented_quotes"
	ModeFlagSelfHarm   ModelMode = "self_harm"
	ModeFlagViolence   ModelMode = "violence"
)

// ModelBehavior is how LanguageModel treats one request.
type ModelBehavior struct {
	Mode  ModelMode
	Delay time.Duration
}

// ModelRequest is what LanguageModel received.
type ModelRequest struct {
	SchemaName   string
	SystemPrompt string
	UserContent  string
	Images       [][]byte
}

// LanguageModel serves the chat completions protocol with fixed Gulf Arabic answers that quote
// their input, so the real client, prompts and validation all run.
type LanguageModel struct {
	mutex          sync.Mutex
	selectBehavior func(ModelRequest) ModelBehavior
}

type jsonObject = map[string]any

type completionRequest struct {
	Messages       [2]struct{ Content messageContent }
	ResponseFormat struct {
		JSONSchema struct{ Name string } `json:"json_schema"`
	} `json:"response_format"`
}

// SetBehavior applies behavior to every later request.
func (m *LanguageModel) SetBehavior(behavior ModelBehavior) {
	m.InterceptRequests(func(ModelRequest) ModelBehavior { return behavior })
}

// InterceptRequests calls selectBehavior, concurrently, for every later request. It may block.
func (m *LanguageModel) InterceptRequests(selectBehavior func(ModelRequest) ModelBehavior) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.selectBehavior = selectBehavior
}

func (m *LanguageModel) getBehavior(request ModelRequest) ModelBehavior {
	m.mutex.Lock()
	selectBehavior := m.selectBehavior
	m.mutex.Unlock()
	if selectBehavior == nil {
		return ModelBehavior{}
	}
	return selectBehavior(request)
}

func (m *LanguageModel) ServeHTTP(writer http.ResponseWriter, httpRequest *http.Request) {
	var body completionRequest
	if err := json.NewDecoder(httpRequest.Body).Decode(&body); err != nil {
		http.Error(writer, err.Error(), http.StatusBadRequest)
		return
	}
	system, user := body.Messages[0].Content, body.Messages[1].Content
	request := ModelRequest{SchemaName: body.ResponseFormat.JSONSchema.Name, SystemPrompt: system.text, UserContent: user.text, Images: user.images}
	behavior := m.getBehavior(request)
	select {
	case <-httpRequest.Context().Done():
		return
	case <-time.After(behavior.Delay):
	}
	status, response := buildCompletion(request, behavior.Mode)
	writer.Header().Set("Content-Type", "application/json")
	writer.Header().Set("Retry-After-Ms", "10")
	writer.WriteHeader(status)
	_ = json.NewEncoder(writer).Encode(response)
}

func buildCompletion(request ModelRequest, mode ModelMode) (status int, response jsonObject) {
	var message jsonObject
	switch mode {
	case ModeFail:
		return http.StatusInternalServerError, jsonObject{"error": jsonObject{"type": "server_error"}}
	case ModeThrottle:
		return http.StatusTooManyRequests, jsonObject{"error": jsonObject{"type": "rate_limit_exceeded"}}
	case ModeRefuse:
		message = jsonObject{"refusal": "I cannot help with that."}
	case ModeMalformed:
		message = jsonObject{"content": `{"risk": "none", "situ`}
	default:
		content, err := buildContent(request, mode)
		if err != nil {
			return http.StatusBadRequest, jsonObject{"error": jsonObject{"code": err.Error()}}
		}
		message = jsonObject{"content": content}
	}
	return http.StatusOK, jsonObject{"choices": []jsonObject{{"finish_reason": "stop", "message": message}}}
}
