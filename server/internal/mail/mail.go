// Package mail defines the delivery of e-mail, and implements it over SMTP.
package mail

import (
	"context"
	"errors"
	"fmt"
	"net"
	netmail "net/mail"
	"strings"
	"time"

	gomail "github.com/wneessen/go-mail"

	"foldwell/server/internal/config"
)

const sendTimeout = 15 * time.Second

var encryptionOptions = map[string]gomail.Option{
	"starttls": gomail.WithTLSPolicy(gomail.TLSMandatory),
	"tls":      gomail.WithSSL(),
	"none":     gomail.WithTLSPolicy(gomail.NoTLS),
}

// Mailer delivers e-mail.
type Mailer interface {
	SendMessage(ctx context.Context, message Message) error
}

// Message is a plain-text e-mail to one recipient.
type Message struct {
	To      string
	Subject string
	Body    string
}

// SMTPMailer is a Mailer that opens one SMTP connection for each message.
type SMTPMailer struct {
	host    string
	from    string
	options []gomail.Option
}

// NewSMTPMailer validates settings without connecting. extraOptions are applied after them.
func NewSMTPMailer(settings config.SMTP, extraOptions ...gomail.Option) (*SMTPMailer, error) {
	if _, _, err := net.SplitHostPort(settings.Host); err == nil || strings.Contains(settings.Host, "/") {
		return nil, errors.New("SMTP_HOST must be a host name without a scheme or port; set the port in SMTP_PORT")
	}
	if (settings.Username == "") != (settings.Password == "") {
		return nil, errors.New("SMTP_USERNAME and SMTP_PASSWORD must be set together")
	}
	if _, err := netmail.ParseAddress(settings.From); err != nil {
		return nil, fmt.Errorf("SMTP_FROM %q is invalid: %w", settings.From, err)
	}
	encryptionOption, isKnown := encryptionOptions[settings.Encryption]
	if !isKnown {
		return nil, fmt.Errorf("SMTP_ENCRYPTION must be starttls, tls or none, but is %q", settings.Encryption)
	}
	options := []gomail.Option{encryptionOption, gomail.WithPort(settings.Port), gomail.WithTimeout(sendTimeout)}
	if settings.Username != "" {
		options = append(options, gomail.WithSMTPAuth(gomail.SMTPAuthAutoDiscover),
			gomail.WithUsername(settings.Username), gomail.WithPassword(settings.Password))
	}
	options = append(options, extraOptions...)
	if _, err := gomail.NewClient(settings.Host, options...); err != nil {
		return nil, fmt.Errorf("SMTP_HOST %q or SMTP_PORT %d is invalid: %w", settings.Host, settings.Port, err)
	}
	return &SMTPMailer{host: settings.Host, from: settings.From, options: options}, nil
}

// SendMessage implements Mailer.
func (m *SMTPMailer) SendMessage(ctx context.Context, message Message) error {
	email := gomail.NewMsg(gomail.WithNoDefaultUserAgent())
	if err := email.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := email.To(message.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	email.Subject(message.Subject)
	email.SetBodyString(gomail.TypeTextPlain, message.Body)

	client, err := gomail.NewClient(m.host, m.options...)
	if err != nil {
		return fmt.Errorf("create SMTP client: %w", err)
	}
	if err := client.DialAndSendWithContext(ctx, email); err != nil {
		// The error is logged, and a refusal quotes the recipient's address.
		return fmt.Errorf("send e-mail through %s: %s", m.host, strings.ReplaceAll(err.Error(), message.To, "RECIPIENT"))
	}
	return nil
}
