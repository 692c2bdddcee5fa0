package push_test

import (
	"io"
	"net/http"
	"net/http/httptest"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/config"
	"foldwell/server/internal/push"
)

type fakeResponse struct {
	statusCode int
	body       string
}

type recordedRequest struct {
	path, authorization, body string
}

// startFakeExpo returns a sender whose server answers with responses, in order.
func startFakeExpo(t *testing.T, responses ...fakeResponse) (*push.ExpoSender, <-chan recordedRequest) {
	t.Helper()
	requests := make(chan recordedRequest, len(responses))
	server := httptest.NewServer(http.HandlerFunc(func(writer http.ResponseWriter, request *http.Request) {
		response := responses[len(requests)]
		body, err := io.ReadAll(request.Body)
		assert.NoError(t, err)
		requests <- recordedRequest{path: request.URL.Path, authorization: request.Header.Get("Authorization"), body: string(body)}
		writer.WriteHeader(response.statusCode)
		_, err = io.WriteString(writer, response.body)
		assert.NoError(t, err)
	}))
	t.Cleanup(server.Close)
	return push.NewExpoSender(config.Push{BaseURL: server.URL, AccessToken: "access-token"}), requests
}

func TestSendMessagesPostsExpoFormat(t *testing.T) {
	t.Parallel()
	sender, requests := startFakeExpo(t, fakeResponse{http.StatusOK, `{"data": [{"status": "ok", "id": "ticket"}]}`})
	orderID := uuid.New()

	_, err := sender.SendMessages(t.Context(), []push.Message{
		{Token: "ExponentPushToken[a]", Title: "FW-1001", Body: "已受理", Target: push.Target{OrderID: &orderID}},
	})

	require.NoError(t, err)
	request := <-requests
	assert.Equal(t, "/--/api/v2/push/send", request.path)
	assert.Equal(t, "Bearer access-token", request.authorization)
	assert.JSONEq(t, `[{"to": "ExponentPushToken[a]", "title": "FW-1001", "body": "已受理", "data": {"orderId": "`+orderID.String()+`"},
		"sound": "default", "priority": "high", "channelId": "default"}]`, request.body)
}

func TestSendMessagesReturnsErrorTicketsOfSuccessfulResponse(t *testing.T) {
	t.Parallel()
	sender, _ := startFakeExpo(t, fakeResponse{http.StatusOK, `{"data": [
		{"status": "error", "message": "not registered", "details": {"error": "DeviceNotRegistered"}},
		{"status": "ok", "id": "ticket"},
		{"status": "error", "message": "no details"}]}`})

	tickets, err := sender.SendMessages(t.Context(), make([]push.Message, 3))

	require.NoError(t, err)
	assert.Equal(t, []push.Result{{ErrorCode: "DeviceNotRegistered"}, {TicketID: "ticket"}, {ErrorCode: "Unknown"}}, tickets)
}

func TestSendMessagesRetriesRateLimitAndServerError(t *testing.T) {
	t.Parallel()
	sender, _ := startFakeExpo(t,
		fakeResponse{statusCode: http.StatusTooManyRequests},
		fakeResponse{statusCode: http.StatusBadGateway},
		fakeResponse{http.StatusOK, `{"data": [{"status": "ok", "id": "ticket"}]}`})

	tickets, err := sender.SendMessages(t.Context(), make([]push.Message, 1))

	require.NoError(t, err)
	assert.Equal(t, []push.Result{{TicketID: "ticket"}}, tickets)
}

func TestSendMessagesFailsOnUnusableResponse(t *testing.T) {
	t.Parallel()
	for expectedText, response := range map[string]fakeResponse{
		"UNAUTHORIZED":       {http.StatusUnauthorized, `{"errors": [{"code": "UNAUTHORIZED"}]}`},
		"VALIDATION_ERROR":   {http.StatusOK, `{"errors": [{"code": "VALIDATION_ERROR"}]}`},
		"received 0 tickets": {http.StatusOK, `{"data": []}`},
		"decode response":    {http.StatusOK, `<html>`},
	} {
		sender, _ := startFakeExpo(t, response)

		_, err := sender.SendMessages(t.Context(), make([]push.Message, 1))

		assert.ErrorContains(t, err, expectedText)
	}
}

func TestGetReceiptsReturnsAvailableReceipts(t *testing.T) {
	t.Parallel()
	sender, requests := startFakeExpo(t, fakeResponse{http.StatusOK,
		`{"data": {"a": {"status": "ok"}, "b": {"status": "error", "details": {"error": "DeviceNotRegistered"}}}}`})

	receipts, err := sender.GetReceipts(t.Context(), []string{"a", "b", "c"})

	require.NoError(t, err)
	request := <-requests
	assert.Equal(t, "/--/api/v2/push/getReceipts", request.path)
	assert.JSONEq(t, `{"ids": ["a", "b", "c"]}`, request.body)
	assert.ElementsMatch(t, []push.Result{{TicketID: "a"}, {TicketID: "b", ErrorCode: "DeviceNotRegistered"}}, receipts)
}
