// Package push defines the delivery of push notifications, and implements it for Expo's service.
package push

import (
	"context"

	"github.com/google/uuid"
)

// The limits of one request to the push service.
const (
	MaxMessageCount = 100
	MaxReceiptCount = 1000
)

// The error codes that callers act on.
const (
	ErrorCodeDeviceNotRegistered = "DeviceNotRegistered"
	ErrorCodeRateExceeded        = "MessageRateExceeded"
)

// Sender delivers push notifications.
type Sender interface {
	// SendMessages sends at most MaxMessageCount messages and returns one ticket for each, in order.
	SendMessages(ctx context.Context, messages []Message) ([]Result, error)
	// GetReceipts returns the receipts that are available for at most MaxReceiptCount tickets.
	GetReceipts(ctx context.Context, ticketIDs []string) ([]Result, error)
}

// Message is a notification for one device.
type Message struct {
	Token  string `json:"to"`
	Title  string `json:"title"`
	Body   string `json:"body"`
	Target Target `json:"data"`
}

// Target is the record that a tap on the notification opens. Exactly one field is set.
type Target struct {
	OrderID        *uuid.UUID `json:"orderId,omitempty"`
	ConsultationID *uuid.UUID `json:"consultationId,omitempty"`
}

// Result is a ticket, which reports acceptance, or a receipt, which reports delivery.
// ErrorCode is empty on success.
type Result struct {
	TicketID  string
	ErrorCode string
}
