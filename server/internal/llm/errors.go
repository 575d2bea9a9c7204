package llm

import (
	"bytes"
	"context"
	"errors"
	"fmt"
	"io"
	"net"
	"net/http"

	"github.com/openai/openai-go/v3"
	"github.com/openai/openai-go/v3/option"
)

const maxErrorBodyBytes = 64 << 10

// classifyRequestError keeps the status and code of err and drops text that came from the provider.
func classifyRequestError(err error) error {
	if apiError, isAPIError := errors.AsType[*openai.Error](err); isAPIError {
		if apiError.Code == "content_filter" {
			return ErrContentFiltered
		}
		return fmt.Errorf("%w: status %d, code %.40q", ErrUnavailable, apiError.StatusCode, apiError.Code)
	}
	if _, isNetworkError := errors.AsType[net.Error](err); isNetworkError || errors.Is(err, context.Canceled) {
		return fmt.Errorf("%w: %w", ErrUnavailable, err)
	}
	return fmt.Errorf("%w: response body is not a chat completion", ErrUnavailable)
}

// skipRetryOnBillingFailure marks a 429 of type insufficient_quota as final.
func skipRetryOnBillingFailure(request *http.Request, next option.MiddlewareNext) (*http.Response, error) {
	response, err := next(request)
	if err != nil || response.StatusCode != http.StatusTooManyRequests {
		return response, err
	}
	defer response.Body.Close()
	body, err := io.ReadAll(io.LimitReader(response.Body, maxErrorBodyBytes))
	if err != nil {
		return nil, err
	}
	if bytes.Contains(body, []byte("insufficient_quota")) {
		response.Header.Set("X-Should-Retry", "false")
	}
	response.Body = io.NopCloser(bytes.NewReader(body))
	return response, nil
}
