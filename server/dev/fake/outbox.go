// Package fake holds the stand-ins that the dev server and tests hand to package app.
package fake

import (
	"context"
	"fmt"
	"slices"
	"sync"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/clock"
	"kavua/server/internal/messaging"
)

// DeliveryMode is how a channel responds. The zero value delivers.
type DeliveryMode string

const (
	ModeDeliver DeliveryMode = "deliver"
	ModeFail    DeliveryMode = "fail"
	ModeHang    DeliveryMode = "hang"

	ChannelEmail = "email"
)

// Message is a delivered WhatsApp message, SMS or email.
type Message struct {
	MessageID  uuid.UUID       `json:"messageId"`
	ProviderID string          `json:"providerId"`
	Channel    string          `json:"channel"`
	To         string          `json:"to"`
	Type       api.MessageType `json:"type"`
	Subject    string          `json:"subject,omitempty"`
	Body       string          `json:"body"`
	SentAt     time.Time       `json:"sentAt"`
}

// Outbox is a messaging.Notifier and messaging.Mailer that records messages and sends none.
type Outbox struct {
	clock clock.Clock

	mutex          sync.Mutex
	messages       []Message
	modesByChannel map[string]DeliveryMode
}

func NewOutbox(clock clock.Clock) *Outbox {
	return &Outbox{clock: clock, modesByChannel: map[string]DeliveryMode{}}
}

func (o *Outbox) Send(ctx context.Context, notification messaging.Notification) (messaging.SendResult, error) {
	message := Message{
		MessageID: notification.MessageID, ProviderID: uuid.NewString(),
		Channel: string(notification.Channel), To: notification.To, Type: notification.Type, Body: notification.Body,
	}
	if err := o.deliverMessage(ctx, message); err != nil {
		return messaging.SendResult{}, err
	}
	return messaging.SendResult{ProviderID: message.ProviderID, Status: api.MessageStatusSent}, nil
}

func (o *Outbox) SendEmail(ctx context.Context, email messaging.Email) error {
	return o.deliverMessage(ctx, Message{Channel: ChannelEmail, To: email.To, Subject: email.Subject, Body: email.Body})
}

// SetMode makes channel ("whatsapp", "sms" or "email") deliver, fail, or hang until the caller's timeout.
func (o *Outbox) SetMode(channel string, mode DeliveryMode) {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.modesByChannel[channel] = mode
}

// ListMessages returns the delivered messages, newest first.
func (o *Outbox) ListMessages() []Message {
	o.mutex.Lock()
	defer o.mutex.Unlock()
	messages := append([]Message{}, o.messages...)
	slices.Reverse(messages)
	return messages
}

func (o *Outbox) deliverMessage(ctx context.Context, message Message) error {
	o.mutex.Lock()
	mode := o.modesByChannel[message.Channel]
	o.mutex.Unlock()
	switch mode {
	case ModeFail:
		return fmt.Errorf("channel %s is set to fail", message.Channel)
	case ModeHang:
		<-ctx.Done()
		return ctx.Err()
	}
	message.SentAt = o.clock.Now()
	o.mutex.Lock()
	defer o.mutex.Unlock()
	o.messages = append(o.messages, message)
	return nil
}
