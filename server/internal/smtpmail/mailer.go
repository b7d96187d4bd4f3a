// Package smtpmail is the production messaging.Mailer.
package smtpmail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"errors"
	"fmt"
	"net"

	"github.com/wneessen/go-mail"

	"kavua/server/internal/messaging"
)

type Config struct {
	Host string
	// Port 465 uses implicit TLS. Any other port requires STARTTLS.
	Port int
	// Username is empty for a relay that needs no authentication.
	Username string
	Password string
	// From is an address with an optional name: "Kavua <mail@example.com>".
	From string
	// RootCAs verifies the server's certificate. If it is nil, the system's roots do.
	RootCAs *x509.CertPool
}

type Mailer struct {
	config          Config
	usesImplicitTLS bool
}

// NewMailer validates config without connecting.
func NewMailer(config Config) (*Mailer, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	mailer := &Mailer{config: config, usesImplicitTLS: config.Port == mail.DefaultPortSSL}
	if _, err := mailer.newClient(context.Background()); err != nil {
		return nil, err
	}
	return mailer, nil
}

func (m *Mailer) SendEmail(ctx context.Context, email messaging.Email) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(m.config.From); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if message.To(email.To) != nil {
		return errors.New("recipient is not a valid email address")
	}
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Body)

	ctx, closeConnection := context.WithCancel(ctx)
	defer closeConnection()
	client, err := m.newClient(ctx)
	if err != nil {
		return err
	}
	if err := client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send email: %w", redactSendError(err))
	}
	return nil
}

// redactSendError drops the text of a server's rejection, which holds the recipient's address.
func redactSendError(err error) error {
	if sendError, ok := errors.AsType[*mail.SendError](err); ok && sendError.ErrorCode() != 0 {
		return fmt.Errorf("%s: status %d %s", sendError.Reason, sendError.ErrorCode(), sendError.EnhancedStatusCode())
	}
	return err
}

// newClient returns a client whose connection closes when ctx ends. By itself, go-mail applies a context
// only to dialing.
func (m *Mailer) newClient(ctx context.Context) (*mail.Client, error) {
	tlsConfig := &tls.Config{ServerName: m.config.Host, RootCAs: m.config.RootCAs}
	dialServer := func(dialContext context.Context, network, address string) (net.Conn, error) {
		connection, err := new(net.Dialer).DialContext(dialContext, network, address)
		if err != nil {
			return nil, err
		}
		context.AfterFunc(ctx, func() { _ = connection.Close() })
		if m.usesImplicitTLS {
			return tls.Client(connection, tlsConfig), nil
		}
		return connection, nil
	}
	options := []mail.Option{mail.WithPort(m.config.Port), mail.WithTLSPolicy(mail.TLSMandatory), mail.WithTLSConfig(tlsConfig), mail.WithDialContextFunc(dialServer)}
	authType := mail.SMTPAuthAutoDiscover
	if m.usesImplicitTLS {
		// Discovery takes a connection from a custom dialer for unencrypted, and would rule out PLAIN.
		options, authType = append(options, mail.WithSSL()), mail.SMTPAuthPlain
	}
	if m.config.Username != "" {
		options = append(options, mail.WithSMTPAuth(authType), mail.WithUsername(m.config.Username), mail.WithPassword(m.config.Password))
	}
	client, err := mail.NewClient(m.config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q and SMTP_PORT %d: %w", m.config.Host, m.config.Port, err)
	}
	return client, nil
}
