// Package fakemail records e-mails instead of sending them.
package fakemail

import (
	"context"
	"log/slog"
	"regexp"
	"strings"
	"sync"

	"foldwell/server/internal/mail"
)

var codePattern = regexp.MustCompile(`\b\d{6}\b`)

// Mailer is a mail.Mailer that logs each subject and keeps the last message for each address.
type Mailer struct {
	mutex        sync.Mutex
	lastMessages map[string]mail.Message
	sendError    error
}

// New returns a Mailer without messages.
func New() *Mailer {
	return &Mailer{lastMessages: map[string]mail.Message{}}
}

// SendMessage implements mail.Mailer.
func (m *Mailer) SendMessage(_ context.Context, message mail.Message) error {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	if m.sendError != nil {
		return m.sendError
	}
	m.lastMessages[message.To] = message
	slog.Info("e-mail", "to", message.To, "subject", message.Subject)
	return nil
}

// SetSendError makes SendMessage return err until it is set to nil.
func (m *Mailer) SetSendError(err error) {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	m.sendError = err
}

// GetLastMessage returns the last message to email, or the zero value.
func (m *Mailer) GetLastMessage(email string) mail.Message {
	m.mutex.Lock()
	defer m.mutex.Unlock()
	return m.lastMessages[strings.ToLower(strings.TrimSpace(email))]
}

// GetLastCode returns the sign-in code of the last message to email, or "".
func (m *Mailer) GetLastCode(email string) string {
	return codePattern.FindString(m.GetLastMessage(email).Body)
}
