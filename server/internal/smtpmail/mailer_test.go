package smtpmail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"io"
	"mime"
	"mime/quotedprintable"
	"net"
	"net/http/httptest"
	"net/mail"
	"testing"

	"github.com/emersion/go-sasl"
	"github.com/emersion/go-smtp"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"kavua/server/internal/messaging"
)

var testEmail = messaging.Email{To: "dana@example.com", Subject: "קוד האימות שלך", Body: "הקוד: 123456\r\n"}

// recordingSession accepts the user "kavua" with the password "secret", and the recipient of testEmail.
type recordingSession struct {
	emails    chan<- messaging.Email
	recipient string
}

func (*recordingSession) AuthMechanisms() []string             { return []string{sasl.Plain} }
func (*recordingSession) Mail(string, *smtp.MailOptions) error { return nil }
func (*recordingSession) Reset()                               {}
func (*recordingSession) Logout() error                        { return nil }

func (*recordingSession) Auth(string) (sasl.Server, error) {
	return sasl.NewPlainServer(func(_, username, password string) error {
		if username != "kavua" || password != "secret" {
			return smtp.ErrAuthFailed
		}
		return nil
	}), nil
}

func (s *recordingSession) Rcpt(recipient string, _ *smtp.RcptOptions) error {
	if recipient != testEmail.To {
		return &smtp.SMTPError{Code: 550, Message: "no mailbox " + recipient}
	}
	s.recipient = recipient
	return nil
}

func (s *recordingSession) Data(reader io.Reader) error {
	message, err := mail.ReadMessage(reader)
	if err != nil {
		return err
	}
	subject, subjectError := new(mime.WordDecoder).DecodeHeader(message.Header.Get("Subject"))
	body, bodyError := io.ReadAll(quotedprintable.NewReader(message.Body))
	s.emails <- messaging.Email{To: s.recipient, Subject: subject, Body: string(body)}
	return errors.Join(subjectError, bodyError)
}

// testServer is an SMTP server on a loopback port, and a Mailer that trusts its certificate.
type testServer struct {
	listener  net.Listener
	tlsConfig *tls.Config
	mailer    *Mailer
	emails    chan messaging.Email
}

func newTestServer(t *testing.T) testServer {
	t.Helper()
	certificateSource := httptest.NewTLSServer(nil)
	certificateSource.Close()
	rootCAs := x509.NewCertPool()
	rootCAs.AddCert(certificateSource.Certificate())

	listener, err := net.Listen("tcp", "127.0.0.1:0")
	require.NoError(t, err)
	t.Cleanup(func() { _ = listener.Close() })
	port := listener.Addr().(*net.TCPAddr).Port
	mailer, err := NewMailer(Config{Host: "127.0.0.1", Port: port, Username: "kavua", Password: "secret", From: "Kavua <mail@example.com>", RootCAs: rootCAs})
	require.NoError(t, err)
	tlsConfig := &tls.Config{Certificates: certificateSource.TLS.Certificates}
	return testServer{listener: listener, tlsConfig: tlsConfig, mailer: mailer, emails: make(chan messaging.Email, 1)}
}

// startServing offers STARTTLS unless startTLSConfig is nil.
func (s testServer) startServing(listener net.Listener, startTLSConfig *tls.Config) {
	server := smtp.NewServer(smtp.BackendFunc(func(*smtp.Conn) (smtp.Session, error) { return &recordingSession{emails: s.emails}, nil }))
	server.TLSConfig, server.AllowInsecureAuth = startTLSConfig, true
	go func() { _ = server.Serve(listener) }()
}

func TestSendEmailOverSTARTTLS(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.startServing(server.listener, server.tlsConfig)

	require.NoError(t, server.mailer.SendEmail(t.Context(), testEmail))

	assert.Equal(t, testEmail, <-server.emails)
}

func TestSendEmailOverImplicitTLS(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.startServing(tls.NewListener(server.listener, server.tlsConfig), nil)
	server.mailer.usesImplicitTLS = true

	require.NoError(t, server.mailer.SendEmail(t.Context(), testEmail))

	assert.Equal(t, testEmail, <-server.emails)
}

func TestSendEmailRejectsServerWithoutTLS(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.startServing(server.listener, nil)

	assert.ErrorContains(t, server.mailer.SendEmail(t.Context(), testEmail), "STARTTLS")
}

func TestSendEmailRejectsUntrustedCertificate(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.startServing(server.listener, server.tlsConfig)
	server.mailer.config.RootCAs = x509.NewCertPool()

	assert.ErrorContains(t, server.mailer.SendEmail(t.Context(), testEmail), "certificate")
}

func TestSendEmailReportsWrongPassword(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.startServing(server.listener, server.tlsConfig)
	server.mailer.config.Password = "wrong"

	assert.ErrorContains(t, server.mailer.SendEmail(t.Context(), testEmail), "535")
}

func TestSendEmailClosesConnectionWhenContextEnds(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	ctx, cancel := context.WithCancel(t.Context())
	sendResult := make(chan error)
	go func() { sendResult <- server.mailer.SendEmail(ctx, testEmail) }()
	silentConnection, err := server.listener.Accept()
	require.NoError(t, err)
	defer silentConnection.Close()

	cancel()

	err = <-sendResult
	assert.True(t, errors.Is(err, net.ErrClosed) || errors.Is(err, context.Canceled), "error: %v", err)
}

func TestNewMailerNamesInvalidSender(t *testing.T) {
	t.Parallel()

	_, err := NewMailer(Config{Host: "127.0.0.1", Port: 587, From: "not an address"})

	assert.ErrorContains(t, err, "SMTP_FROM")
}

func TestSendEmailOmitsRejectedRecipientFromError(t *testing.T) {
	t.Parallel()
	server := newTestServer(t)
	server.startServing(server.listener, server.tlsConfig)

	err := server.mailer.SendEmail(t.Context(), messaging.Email{To: "noa@example.com"})

	require.ErrorContains(t, err, "550")
	assert.NotContains(t, err.Error(), "noa@example.com")
}
