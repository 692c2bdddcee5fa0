package mail_test

import (
	"crypto/tls"
	"crypto/x509"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	netmail "net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	gomail "github.com/wneessen/go-mail"

	"foldwell/server/internal/config"
	"foldwell/server/internal/mail"
)

var message = mail.Message{To: "ada@example.org", Subject: "123456 是你的验证码", Body: "你的验证码是 123456。\r\n"}

// fakeSession decodes each message that it receives, with the envelope's recipient.
type fakeSession struct {
	isAuthorized bool
	recipient    string
	messages     chan<- mail.Message
}

func (*fakeSession) Reset()                   {}
func (*fakeSession) Logout() error            { return nil }
func (*fakeSession) AuthMechanisms() []string { return []string{sasl.Plain} }

func (s *fakeSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if s.isAuthorized = username == "foldwell" && password == "secret"; !s.isAuthorized {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *fakeSession) Mail(string, *smtp.MailOptions) error {
	if !s.isAuthorized {
		return smtp.ErrAuthRequired
	}
	return nil
}

func (s *fakeSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient != message.To {
		return &smtp.SMTPError{Code: 550, Message: "unknown user " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *fakeSession) Data(reader io.Reader) error {
	received, err := netmail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, err := new(mime.WordDecoder).DecodeHeader(received.Header.Get("Subject"))
	if err != nil {
		return err
	}
	body, err := io.ReadAll(quotedprintable.NewReader(received.Body))
	s.messages <- mail.Message{To: s.recipient, Subject: subject, Body: string(body)}
	return err
}

type fakeServer struct {
	settings    config.SMTP
	trustOption gomail.Option
	messages    chan mail.Message
}

// startFakeServer starts an SMTP server that requires authentication unless encryption is "none".
func startFakeServer(t *testing.T, encryption string) fakeServer {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates, RootCAs: x509.NewCertPool(), ServerName: "127.0.0.1"}
	tlsConfig.RootCAs.AddCert(certificateSource.Certificate())

	messages := make(chan mail.Message, 1)
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) {
		return &fakeSession{isAuthorized: encryption == "none", messages: messages}, nil
	}))
	server.AllowInsecureAuth = true
	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	settings := config.SMTP{
		Host: "127.0.0.1", Port: listener.Addr().(*net.TCPAddr).Port, Encryption: encryption, From: "Foldwell <no-reply@example.org>",
	}
	if encryption != "none" {
		server.TLSConfig = tlsConfig
		settings.Username, settings.Password = "foldwell", "secret"
	}
	if encryption == "tls" {
		listener = tls.NewListener(listener, tlsConfig)
	}
	go func() { _ = server.Serve(listener) }()
	t.Cleanup(func() { assert.NoError(t, server.Close()) })
	return fakeServer{settings: settings, trustOption: gomail.WithTLSConfig(tlsConfig), messages: messages}
}

func sendMessage(t *testing.T, settings config.SMTP, options ...gomail.Option) error {
	t.Helper()
	mailer, err := mail.NewSMTPMailer(settings, options...)
	require.NoError(t, err)
	return mailer.SendMessage(t.Context(), message)
}

func TestMessageArrivesWithEachEncryption(t *testing.T) {
	for _, encryption := range []string{"starttls", "tls", "none"} {
		t.Run(encryption, func(t *testing.T) {
			server := startFakeServer(t, encryption)

			require.NoError(t, sendMessage(t, server.settings, server.trustOption))

			assert.Equal(t, message, <-server.messages)
		})
	}
}

func TestStartTLSNeverFallsBackToPlaintext(t *testing.T) {
	server := startFakeServer(t, "none")
	server.settings.Encryption = "starttls"

	assert.ErrorContains(t, sendMessage(t, server.settings, server.trustOption), "STARTTLS")
}

func TestUntrustedCertificateIsRefused(t *testing.T) {
	assert.ErrorContains(t, sendMessage(t, startFakeServer(t, "starttls").settings), "certificate")
}

func TestWrongPasswordIsReported(t *testing.T) {
	server := startFakeServer(t, "starttls")
	server.settings.Password = "wrong"

	assert.ErrorContains(t, sendMessage(t, server.settings, server.trustOption), "535")
}

func TestRefusalOmitsTheRecipientAddress(t *testing.T) {
	mailer, err := mail.NewSMTPMailer(startFakeServer(t, "none").settings)
	require.NoError(t, err)

	err = mailer.SendMessage(t.Context(), mail.Message{To: "grace@example.org"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), "grace")
}

func TestInvalidSettingsNameTheirVariable(t *testing.T) {
	for _, testCase := range []struct {
		changeSettings func(settings *config.SMTP)
		expectedText   string
	}{
		{func(settings *config.SMTP) { settings.Host = "localhost:587" }, "SMTP_HOST must"},
		{func(settings *config.SMTP) { settings.Host = "smtp://localhost:587" }, "SMTP_HOST must"},
		{func(settings *config.SMTP) { settings.Port = 0 }, "SMTP_PORT 0"},
		{func(settings *config.SMTP) { settings.Encryption = "ssl" }, "SMTP_ENCRYPTION"},
		{func(settings *config.SMTP) { settings.From = "Foldwell" }, "SMTP_FROM"},
		{func(settings *config.SMTP) { settings.Username = "foldwell" }, "SMTP_PASSWORD"},
		{func(settings *config.SMTP) { settings.Password = "secret" }, "SMTP_USERNAME"},
	} {
		settings := config.SMTP{Host: "localhost", Port: 587, Encryption: "starttls", From: "no-reply@example.org"}
		testCase.changeSettings(&settings)

		_, err := mail.NewSMTPMailer(settings)

		assert.ErrorContains(t, err, testCase.expectedText)
	}
}
