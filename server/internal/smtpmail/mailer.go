// Package smtpmail is the production messaging.Mailer.
package smtpmail

import (
	"context"
	"crypto/tls"
	"crypto/x509"
	"fmt"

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
	client *mail.Client
	from   string
}

// NewMailer validates config without connecting.
func NewMailer(config Config) (*Mailer, error) {
	if err := mail.NewMsg().From(config.From); err != nil {
		return nil, fmt.Errorf("parse SMTP_FROM: %w", err)
	}
	options := []mail.Option{
		mail.WithPort(config.Port),
		mail.WithTLSPolicy(mail.TLSMandatory),
		mail.WithTLSConfig(&tls.Config{ServerName: config.Host, RootCAs: config.RootCAs}),
	}
	if config.Port == mail.DefaultPortSSL {
		options = append(options, mail.WithSSL())
	}
	if config.Username != "" {
		options = append(options, mail.WithSMTPAuth(mail.SMTPAuthAutoDiscover), mail.WithUsername(config.Username), mail.WithPassword(config.Password))
	}
	client, err := mail.NewClient(config.Host, options...)
	if err != nil {
		return nil, fmt.Errorf("create client for SMTP_HOST %q and SMTP_PORT %d: %w", config.Host, config.Port, err)
	}
	return &Mailer{client: client, from: config.From}, nil
}

func (m *Mailer) SendEmail(ctx context.Context, email messaging.Email) error {
	message := mail.NewMsg(mail.WithNoDefaultUserAgent())
	if err := message.From(m.from); err != nil {
		return fmt.Errorf("set sender: %w", err)
	}
	if err := message.To(email.To); err != nil {
		return fmt.Errorf("set recipient: %w", err)
	}
	message.Subject(email.Subject)
	message.SetBodyString(mail.TypeTextPlain, email.Body)
	if err := m.client.DialAndSendWithContext(ctx, message); err != nil {
		return fmt.Errorf("send email: %w", err)
	}
	return nil
}
