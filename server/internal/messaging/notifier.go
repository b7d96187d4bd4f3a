package messaging

import (
	"context"
	"regexp"

	"github.com/google/uuid"

	"kavua/server/api"
)

var providerIDPattern = regexp.MustCompile(`^[[:print:]]{1,500}$`)

// Notifier sends one WhatsApp or SMS message. Send must return when ctx ends. An error means that the
// same attempt may succeed later; the status "failed" means that it never will.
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

// IsValidProviderID reports whether a provider's ID for a message or reply can be stored and indexed.
func IsValidProviderID(providerID string) bool {
	return providerIDPattern.MatchString(providerID)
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
