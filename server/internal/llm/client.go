package llm

import (
	"context"
	"encoding/json"
	"fmt"
	"io"
	"net/http"
	"strings"
	"time"

	"github.com/hashicorp/go-retryablehttp"
)

const (
	maxRetryCount     = 2
	minRetryDelay     = 250 * time.Millisecond
	maxErrorBodyBytes = 64 << 10
)

// Client is a Model backed by an OpenAI-compatible chat-completions endpoint.
type Client struct {
	httpClient  *retryablehttp.Client
	endpointURL string
	modelName   string
	apiKey      string
}

// NewClient returns a client for baseURL, such as "http://localhost:11434/v1".
// An empty apiKey omits the Authorization header.
func NewClient(baseURL, modelName, apiKey string) *Client {
	httpClient := retryablehttp.NewClient()
	httpClient.Logger = nil
	httpClient.RetryMax = maxRetryCount
	httpClient.RetryWaitMin = minRetryDelay
	httpClient.CheckRetry = shouldRetryRequest
	httpClient.ErrorHandler = retryablehttp.PassthroughErrorHandler
	return &Client{
		httpClient:  httpClient,
		endpointURL: strings.TrimRight(baseURL, "/") + "/chat/completions",
		modelName:   modelName,
		apiKey:      apiKey,
	}
}

// StreamCompletion implements Model. It retries a request only before its stream has started.
func (c *Client) StreamCompletion(ctx context.Context, request Request, onOutput func(text string)) (Message, error) {
	body, err := json.Marshal(buildRequestBody(c.modelName, request))
	if err != nil {
		return Message{}, fmt.Errorf("encode completion request: %w", err)
	}
	httpRequest, err := retryablehttp.NewRequestWithContext(ctx, http.MethodPost, c.endpointURL, body)
	if err != nil {
		return Message{}, fmt.Errorf("create completion request: %w", err)
	}
	httpRequest.Header.Set("Content-Type", "application/json")
	httpRequest.Header.Set("Accept", "text/event-stream")
	if c.apiKey != "" {
		httpRequest.Header.Set("Authorization", "Bearer "+c.apiKey)
	}

	response, err := c.httpClient.Do(httpRequest)
	if err != nil {
		return Message{}, fmt.Errorf("send completion request: %w", err)
	}
	defer response.Body.Close()
	if response.StatusCode != http.StatusOK {
		var chunk streamChunk
		// A body that is not JSON leaves the status code as the only detail.
		_ = json.NewDecoder(io.LimitReader(response.Body, maxErrorBodyBytes)).Decode(&chunk)
		return Message{}, fmt.Errorf("completion request returned status %d: %s", response.StatusCode, chunk.describeError())
	}
	return readStream(response.Body, onOutput)
}

// shouldRetryRequest adds status 408 to the default policy: connection errors, 429 and 5xx.
func shouldRetryRequest(ctx context.Context, response *http.Response, err error) (bool, error) {
	if ctx.Err() == nil && err == nil && response.StatusCode == http.StatusRequestTimeout {
		return true, nil
	}
	return retryablehttp.DefaultRetryPolicy(ctx, response, err)
}
