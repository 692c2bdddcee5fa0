// Package fakepush records push notifications instead of sending them.
package fakepush

import (
	"context"
	"log/slog"
	"sync"

	"github.com/google/uuid"

	"foldwell/server/internal/push"
)

// Sender is a push.Sender that keeps each message until TakeMessages.
type Sender struct {
	mutex           sync.Mutex
	messagesByToken map[string][]push.Message
	failures        Failures
}

// Failures selects what a Sender reports. The zero value is success.
type Failures struct {
	TicketErrorCode  string
	ReceiptErrorCode string
}

// New returns a Sender without messages.
func New() *Sender {
	return &Sender{messagesByToken: map[string][]push.Message{}}
}

// SendMessages implements push.Sender.
func (s *Sender) SendMessages(_ context.Context, messages []push.Message) ([]push.Result, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	tickets := make([]push.Result, len(messages))
	for index, message := range messages {
		s.messagesByToken[message.Token] = append(s.messagesByToken[message.Token], message)
		tickets[index] = push.Result{TicketID: uuid.NewString(), ErrorCode: s.failures.TicketErrorCode}
		slog.Info("push", "title", message.Title)
	}
	return tickets, nil
}

// GetReceipts implements push.Sender.
func (s *Sender) GetReceipts(_ context.Context, ticketIDs []string) ([]push.Result, error) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	receipts := make([]push.Result, len(ticketIDs))
	for index, ticketID := range ticketIDs {
		receipts[index] = push.Result{TicketID: ticketID, ErrorCode: s.failures.ReceiptErrorCode}
	}
	return receipts, nil
}

// SetFailures applies failures to later tickets and receipts. A rejected message is still recorded.
func (s *Sender) SetFailures(failures Failures) {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	s.failures = failures
}

// TakeMessages removes and returns the messages for token, oldest first. The result is never nil.
func (s *Sender) TakeMessages(token string) []push.Message {
	s.mutex.Lock()
	defer s.mutex.Unlock()
	messages := append([]push.Message{}, s.messagesByToken[token]...)
	delete(s.messagesByToken, token)
	return messages
}
