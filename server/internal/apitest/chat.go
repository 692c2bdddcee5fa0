package apitest

import (
	"bufio"
	"context"
	"encoding/json"
	"net/http"
	"strings"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"foldwell/server/internal/api"
	"foldwell/server/internal/chat"
)

// CreateConversation creates an untitled conversation and returns its ID.
func (c *Client) CreateConversation(t testing.TB) uuid.UUID {
	t.Helper()
	return Post[api.Conversation](t, c, "/conversations", api.NewConversation{}).ID
}

// SendMessage queues a turn and returns the ID of its assistant message.
func (c *Client) SendMessage(t testing.TB, conversationID uuid.UUID, text string, fileIDs ...uuid.UUID) uuid.UUID {
	t.Helper()
	body := api.NewMessage{Text: text, AttachmentFileIDs: fileIDs}
	return Post[api.Turn](t, c, "/conversations/"+conversationID.String()+"/messages", body).AssistantMessage.ID
}

// AskQuestion sends a message and returns its finished answer.
func (c *Client) AskQuestion(t testing.TB, conversationID uuid.UUID, text string, fileIDs ...uuid.UUID) api.Message {
	t.Helper()
	return c.WaitForAnswer(t, c.SendMessage(t, conversationID, text, fileIDs...))
}

// WaitForAnswer returns an assistant message once it is done, failed or cancelled.
func (c *Client) WaitForAnswer(t testing.TB, messageID uuid.UUID) api.Message {
	t.Helper()
	return c.OpenStream(t, messageID).ReadResult(t).Message
}

// EventStream reads the server-sent events of one message. Events holds those read so far.
type EventStream struct {
	Events []chat.Event
	reader *bufio.Reader
}

// OpenStream connects to the stream of a message until the test ends or WaitTimeout passes.
func (c *Client) OpenStream(t testing.TB, messageID uuid.UUID) *EventStream {
	t.Helper()
	ctx, cancel := context.WithTimeout(t.Context(), WaitTimeout)
	t.Cleanup(cancel)
	request := c.NewRequest(t, http.MethodGet, "/messages/"+messageID.String()+"/stream", nil)
	response, err := c.Server.HTTPClient.Do(request.WithContext(ctx))
	require.NoError(t, err)
	t.Cleanup(func() { _ = response.Body.Close() })
	require.Equal(t, http.StatusOK, response.StatusCode)
	return &EventStream{reader: bufio.NewReader(response.Body)}
}

// ReadEvent returns the next event, or io.EOF at the end of the stream.
func (s *EventStream) ReadEvent() (chat.Event, error) {
	var event chat.Event
	for {
		line, err := s.reader.ReadString('\n')
		if err != nil {
			return chat.Event{}, err
		}
		switch field, value, _ := strings.Cut(strings.TrimSuffix(line, "\n"), ": "); field {
		case "event":
			event.Name = value
		case "data":
			event.Data = value
		default:
			s.Events = append(s.Events, event)
			return event, nil
		}
	}
}

// ReadUntil returns the next event that satisfies isExpected.
func (s *EventStream) ReadUntil(t testing.TB, isExpected func(event chat.Event) bool) chat.Event {
	t.Helper()
	for {
		event, err := s.ReadEvent()
		require.NoError(t, err)
		if isExpected(event) {
			return event
		}
	}
}

// WaitForText reads up to the first token that has text.
func (s *EventStream) WaitForText(t testing.TB) {
	t.Helper()
	s.ReadUntil(t, func(event chat.Event) bool { return event.Name == "token" && event.Data != `{"text":""}` })
}

// ReadResult reads up to the done or failed event, whose name must match the message's status.
func (s *EventStream) ReadResult(t testing.TB) api.TurnResult {
	t.Helper()
	event := s.ReadUntil(t, func(event chat.Event) bool { return event.Name == "done" || event.Name == "failed" })
	var result api.TurnResult
	require.NoError(t, json.Unmarshal([]byte(event.Data), &result))
	require.Equal(t, result.Message.Status == api.MessageStatusFailed, event.Name == "failed")
	return result
}
