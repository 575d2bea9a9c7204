package harness

import (
	"bytes"
	"cmp"
	"context"
	"encoding/json"
	"io"
	"net/http"
	"sync"
	"testing"
	"time"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"lammah/dev/devserver"
	"lammah/internal/api/contract"
	"lammah/internal/model"
)

// Object is a JSON request body.
type Object = map[string]any

// Client calls the API, with Token when it is set.
type Client struct {
	Token   string
	UserID  uuid.UUID
	server  *Server
	baseURL string
}

// Response has been validated against openapi.yaml.
type Response struct {
	Status   int
	Header   http.Header
	Body     []byte
	Duration time.Duration
	t        testing.TB
}

var getContractRouter = sync.OnceValues(func() (routers.Router, error) {
	specification, err := contract.GetSpec()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(specification)
})

// NewClient returns a signed-out client.
func (s *Server) NewClient() *Client {
	return &Client{server: s}
}

// CreateFreeUser returns a client for a new free account that has given consent.
func (s *Server) CreateFreeUser() *Client {
	return s.CreateUser(devserver.Account{GrammaticalGender: model.GenderFemale, HasConsent: true})
}

// CreatePlusUser returns a client for a new Plus account that has given consent.
func (s *Server) CreatePlusUser() *Client {
	return s.CreateUser(devserver.Account{GrammaticalGender: model.GenderFemale, HasConsent: true, HasPlus: true})
}

// CreateUser returns a client for account, whose email address is generated when empty.
func (s *Server) CreateUser(account devserver.Account) *Client {
	account.Email = cmp.Or(account.Email, uuid.NewString()+"@example.com")
	result, err := s.SignIn(s.t.Context(), account)
	require.NoError(s.t, err)
	return &Client{Token: result.Token, UserID: result.User.ID, server: s}
}

// BuildRequest encodes body as JSON, or as a binary body when it is a []byte.
func (c *Client) BuildRequest(ctx context.Context, method, path string, body any) *http.Request {
	content, isBinary := body.([]byte)
	contentType := "application/octet-stream"
	if !isBinary && body != nil {
		var err error
		content, err = json.Marshal(body)
		require.NoError(c.server.t, err)
		contentType = "application/json"
	}
	request, err := http.NewRequestWithContext(ctx, method, cmp.Or(c.baseURL, c.server.URL)+"/api/v1"+path, bytes.NewReader(content))
	require.NoError(c.server.t, err)
	request.Header.Set("Content-Type", contentType)
	if c.Token != "" {
		request.Header.Set("Authorization", "Bearer "+c.Token)
	}
	return request
}

// Send calls the operation at path, which is relative to /api/v1.
func (c *Client) Send(method, path string, body any) Response {
	return c.SendRequest(c.BuildRequest(c.server.t.Context(), method, path, body))
}

// SendRequest fails the test when the response does not match openapi.yaml.
func (c *Client) SendRequest(request *http.Request) Response {
	t := c.server.t
	startedAt := time.Now()
	httpResponse, err := c.server.httpClient.Do(request)
	require.NoError(t, err)
	defer httpResponse.Body.Close()
	body, err := io.ReadAll(httpResponse.Body)
	require.NoError(t, err)
	duration := time.Since(startedAt)

	router, err := getContractRouter()
	require.NoError(t, err)
	route, pathParameters, err := router.FindRoute(request)
	require.NoError(t, err)
	require.NoError(t, openapi3filter.ValidateResponse(t.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, PathParams: pathParameters, Route: route},
		Status:                 httpResponse.StatusCode,
		Header:                 httpResponse.Header,
		Body:                   io.NopCloser(bytes.NewReader(body)),
	}))
	return Response{Status: httpResponse.StatusCode, Header: httpResponse.Header, Body: body, Duration: duration, t: t}
}

// RequireSuccess fails the test unless the status is 2xx.
func (r Response) RequireSuccess() {
	r.t.Helper()
	require.Less(r.t, r.Status, http.StatusMultipleChoices, string(r.Body))
}

// RequireError fails the test unless the response is this error, and returns its details.
func (r Response) RequireError(expectedStatus int, expectedCode contract.ErrorCode) map[string]any {
	r.t.Helper()
	require.Equal(r.t, expectedStatus, r.Status, string(r.Body))
	var envelope contract.ErrorEnvelope
	require.NoError(r.t, json.Unmarshal(r.Body, &envelope))
	require.Equal(r.t, expectedCode, envelope.Error.Code)
	return envelope.Error.Details
}

// Decode returns the body of a successful response.
func Decode[Body any](response Response) (body Body) {
	response.t.Helper()
	response.RequireSuccess()
	require.NoError(response.t, json.Unmarshal(response.Body, &body))
	return body
}

// SendConcurrently calls send from requestCount goroutines and counts the responses by status.
func SendConcurrently(requestCount int, send func() Response) map[int]int {
	statuses := make([]int, requestCount)
	var requests sync.WaitGroup
	for index := range requestCount {
		requests.Go(func() { statuses[index] = send().Status })
	}
	requests.Wait()
	countsByStatus := map[int]int{}
	for _, status := range statuses {
		countsByStatus[status]++
	}
	return countsByStatus
}
