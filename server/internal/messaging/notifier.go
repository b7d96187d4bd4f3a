package messaging

import (
	"context"

	"github.com/google/uuid"

	"kavua/server/api"
)

// Notifier sends one WhatsApp or SMS message. Send must return when ctx ends.
type Notifier interface {
	Send(ctx context.Context, notification Notification) (SendResult, error)
}

type Notification struct {
	MessageID uuid.UUID
	Channel   api.MessageChannel
	// To is an E.164 phone number.
	To       string
	Type     api.MessageType
	Language api.Language
	Body     string
	// Parameters holds the values in Body, for a provider that sends approved templates.
	Parameters map[string]string
}

type SendResult struct {
	ProviderID string
	Status     api.MessageStatus
}

// Mailer sends one plain-text email. SendEmail must return when ctx ends.
type Mailer interface {
	SendEmail(ctx context.Context, email Email) error
}

type Email struct {
	To      string
	Subject string
	Body    string
}
