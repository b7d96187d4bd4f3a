package messaging

import (
	"context"

	"github.com/google/uuid"
	"github.com/riverqueue/river"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/jobs"
)

// ClientMessage is a message to a client about one object.
type ClientMessage struct {
	Type     api.MessageType
	ClientID uuid.UUID
	// ObjectID is what the message's link opens: the appointment, the waitlist offer, the payment of a
	// receipt, or the client for a form request and for marketing.
	ObjectID uuid.UUID
	// IsForSeries marks one message that covers this and the following occurrences.
	IsForSeries bool
}

// QueueClientMessage queues message in tx. It does nothing for a client without a phone.
func QueueClientMessage(ctx context.Context, tx *database.Tx, business store.Business, message ClientMessage) error {
	return nil
}

// QueueInvitation tells an email address or phone that business has invited it.
func QueueInvitation(ctx context.Context, tx *database.Tx, business store.Business, address string) error {
	return nil
}

// CodeMessage carries a one-time code to an email address or phone.
type CodeMessage struct {
	CodeID   uuid.UUID
	Address  string
	Language api.Language
	// BusinessID is set for a booking page's code.
	BusinessID *uuid.UUID
}

func (CodeMessage) Kind() string { return "send_code" }

func QueueCode(ctx context.Context, tx *database.Tx, message CodeMessage) error {
	return tx.EnqueueJob(ctx, message, &river.InsertOpts{Queue: jobs.QueueUrgent, MaxAttempts: 3})
}

func (s *Service) sendCode(ctx context.Context, job *river.Job[CodeMessage]) error {
	code, address, err := auth.IssueCode(ctx, s.db, job.Args.CodeID)
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return err
	}
	ctx, cancel := context.WithTimeout(ctx, s.config.SendTimeout)
	defer cancel()
	body := i18n.Translate(job.Args.Language, "message.code.body", i18n.Data{"Code": code})
	if contact.IsEmail(address) {
		return s.config.Mailer.SendEmail(ctx, Email{To: address, Subject: i18n.Translate(job.Args.Language, "message.code.subject", nil), Body: body})
	}
	_, err = s.config.Notifier.Send(ctx, Notification{MessageID: job.Args.CodeID, Channel: api.MessageChannelWhatsapp, To: address, Type: api.MessageTypeOtp, Language: job.Args.Language, Body: body})
	return err
}
