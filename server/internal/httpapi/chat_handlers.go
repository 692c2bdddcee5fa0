package httpapi

import (
	"context"

	"github.com/gofiber/fiber/v3"
	"github.com/gofiber/fiber/v3/middleware/sse"

	"foldwell/server/internal/api"
	"foldwell/server/internal/chat"
)

func (h *Handlers) ListConversations(ctx context.Context, request api.ListConversationsRequestObject) (api.ListConversationsResponseObject, error) {
	page, err := h.Chat.ListConversations(ctx, getUser(ctx).ID, request.Params)
	return api.ListConversations200JSONResponse(page), err
}

func (h *Handlers) CreateConversation(ctx context.Context, request api.CreateConversationRequestObject) (api.CreateConversationResponseObject, error) {
	conversation, err := h.Chat.CreateConversation(ctx, getUser(ctx).ID, getLanguage(ctx), *request.Body)
	return api.CreateConversation201JSONResponse(conversation), err
}

func (h *Handlers) GetConversation(ctx context.Context, request api.GetConversationRequestObject) (api.GetConversationResponseObject, error) {
	conversation, err := h.Chat.GetConversation(ctx, getUser(ctx).ID, request.ID)
	return api.GetConversation200JSONResponse(conversation), err
}

func (h *Handlers) RenameConversation(ctx context.Context, request api.RenameConversationRequestObject) (api.RenameConversationResponseObject, error) {
	conversation, err := h.Chat.RenameConversation(ctx, getUser(ctx).ID, request.ID, request.Body.Title)
	return api.RenameConversation200JSONResponse(conversation), err
}

func (h *Handlers) DeleteConversation(ctx context.Context, request api.DeleteConversationRequestObject) (api.DeleteConversationResponseObject, error) {
	return api.DeleteConversation204Response{}, h.Chat.DeleteConversation(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) ListMessages(ctx context.Context, request api.ListMessagesRequestObject) (api.ListMessagesResponseObject, error) {
	page, err := h.Chat.ListMessages(ctx, getUser(ctx).ID, request.ID, request.Params)
	return api.ListMessages200JSONResponse(page), err
}

func (h *Handlers) SendMessage(ctx context.Context, request api.SendMessageRequestObject) (api.SendMessageResponseObject, error) {
	turn, err := h.Chat.SendMessage(ctx, getUser(ctx).ID, request.ID, getLanguage(ctx), *request.Body)
	return api.SendMessage201JSONResponse(turn), err
}

func (h *Handlers) CancelMessage(ctx context.Context, request api.CancelMessageRequestObject) (api.CancelMessageResponseObject, error) {
	return api.CancelMessage204Response{}, h.Chat.CancelMessage(ctx, getUser(ctx).ID, request.ID)
}

func (h *Handlers) StopMessage(ctx context.Context, request api.StopMessageRequestObject) (api.StopMessageResponseObject, error) {
	result, err := h.Chat.StopMessage(ctx, getUser(ctx).ID, request.ID)
	return api.StopMessage200JSONResponse(result), err
}

func (h *Handlers) RetryMessage(ctx context.Context, request api.RetryMessageRequestObject) (api.RetryMessageResponseObject, error) {
	turn, err := h.Chat.RetryMessage(ctx, getUser(ctx).ID, request.ID)
	return api.RetryMessage201JSONResponse(turn), err
}

func (h *Handlers) SaveMessage(ctx context.Context, request api.SaveMessageRequestObject) (api.SaveMessageResponseObject, error) {
	page, err := h.Chat.SaveMessage(ctx, getUser(ctx).ID, request.ID)
	return api.SaveMessage201JSONResponse(page), err
}

func (h *Handlers) StreamMessage(ctx context.Context, request api.StreamMessageRequestObject) (api.StreamMessageResponseObject, error) {
	stream, err := h.Chat.OpenStream(ctx, getUser(ctx).ID, request.ID)
	return eventStreamResponse{stream: stream}, err
}

// eventStreamResponse flushes each event, which the generated response type does not.
type eventStreamResponse struct {
	stream *chat.Stream
}

func (r eventStreamResponse) VisitStreamMessageResponse(c fiber.Ctx) error {
	return sse.New(sse.Config{
		// The stream sends named heartbeat events, because the app's client does not report comments.
		DisableHeartbeat: true,
		Handler: func(_ fiber.Ctx, connection *sse.Stream) error {
			return r.stream.SendEvents(connection.Context(), func(event chat.Event) error {
				return connection.Event(sse.Event{Name: event.Name, Data: event.Data})
			})
		},
	})(c)
}
