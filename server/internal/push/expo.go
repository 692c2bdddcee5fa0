package push

import (
	"cmp"
	"context"
	"encoding/json"
	"fmt"
	"net/http"
	"strings"
	"time"

	"github.com/hashicorp/go-retryablehttp"

	"foldwell/server/internal/config"
)

const (
	requestTimeout = 10 * time.Second
	maxRetryCount  = 2
	minRetryDelay  = 200 * time.Millisecond
)

// ExpoSender is a Sender backed by the HTTP API of the Expo push service.
type ExpoSender struct {
	httpClient *retryablehttp.Client
	settings   config.Push
}

type expoMessage struct {
	Message
	Sound    string `json:"sound"`
	Priority string `json:"priority"`
	// ChannelID names the Android notification channel that the app creates.
	ChannelID string `json:"channelId"`
}

// expoResult omits the "message" member, whose text contains the push token.
type expoResult struct {
	ID      string `json:"id"`
	Status  string `json:"status"`
	Details struct {
		Error string `json:"error"`
	} `json:"details"`
}

type expoResponse struct {
	Data   json.RawMessage `json:"data"`
	Errors []struct {
		Code string `json:"code"`
	} `json:"errors"`
}

// NewExpoSender returns a sender that retries connection errors, 429 and 5xx.
func NewExpoSender(settings config.Push) *ExpoSender {
	httpClient := retryablehttp.NewClient()
	httpClient.Logger = nil
	httpClient.RetryMax = maxRetryCount
	httpClient.RetryWaitMin = minRetryDelay
	httpClient.HTTPClient.Timeout = requestTimeout
	return &ExpoSender{httpClient: httpClient, settings: settings}
}

// SendMessages implements Sender.
func (s *ExpoSender) SendMessages(ctx context.Context, messages []Message) ([]Result, error) {
	body := make([]expoMessage, len(messages))
	for index, message := range messages {
		body[index] = expoMessage{Message: message, Sound: "default", Priority: "high", ChannelID: "default"}
	}
	var expoTickets []expoResult
	if err := s.postJSON(ctx, "send", body, &expoTickets); err != nil {
		return nil, fmt.Errorf("send %d push messages: %w", len(messages), err)
	}
	if len(expoTickets) != len(messages) {
		return nil, fmt.Errorf("send %d push messages: received %d tickets", len(messages), len(expoTickets))
	}
	tickets := make([]Result, len(expoTickets))
	for index, ticket := range expoTickets {
		tickets[index] = Result{TicketID: ticket.ID, ErrorCode: ticket.getErrorCode()}
	}
	return tickets, nil
}

// GetReceipts implements Sender.
func (s *ExpoSender) GetReceipts(ctx context.Context, ticketIDs []string) ([]Result, error) {
	var expoReceipts map[string]expoResult
	if err := s.postJSON(ctx, "getReceipts", map[string][]string{"ids": ticketIDs}, &expoReceipts); err != nil {
		return nil, fmt.Errorf("get %d push receipts: %w", len(ticketIDs), err)
	}
	receipts := make([]Result, 0, len(expoReceipts))
	for ticketID, receipt := range expoReceipts {
		receipts = append(receipts, Result{TicketID: ticketID, ErrorCode: receipt.getErrorCode()})
	}
	return receipts, nil
}

func (s *ExpoSender) postJSON(ctx context.Context, endpoint string, body, responseData any) error {
	encodedBody, err := json.Marshal(body)
	if err != nil {
		return err
	}
	endpointURL := strings.TrimRight(s.settings.BaseURL, "/") + "/--/api/v2/push/" + endpoint
	request, err := retryablehttp.NewRequestWithContext(ctx, http.MethodPost, endpointURL, encodedBody)
	if err != nil {
		return err
	}
	request.Header.Set("Content-Type", "application/json")
	if s.settings.AccessToken != "" {
		request.Header.Set("Authorization", "Bearer "+s.settings.AccessToken)
	}
	response, err := s.httpClient.Do(request)
	if err != nil {
		return err
	}
	defer response.Body.Close()

	var decoded expoResponse
	err = json.NewDecoder(response.Body).Decode(&decoded)
	if response.StatusCode != http.StatusOK || len(decoded.Errors) > 0 {
		return fmt.Errorf("status %d with error codes %v", response.StatusCode, decoded.Errors)
	}
	if err != nil {
		return fmt.Errorf("decode response: %w", err)
	}
	return json.Unmarshal(decoded.Data, responseData)
}

func (r expoResult) getErrorCode() string {
	if r.Status == "ok" {
		return ""
	}
	return cmp.Or(r.Details.Error, "Unknown")
}
