package messaging

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/riverqueue/river"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/jobs"
)

// bulkPriority puts what the scans queue behind the messages that someone is waiting for.
const bulkPriority = river.PriorityDefault + 1

// ClientMessage is a message to a client about one object.
type ClientMessage struct {
	Type     api.MessageType
	ClientID uuid.UUID
	// ObjectID is what the message's link opens: the appointment, the waitlist offer, the payment of a
	// receipt, or the client for a form request and for marketing.
	ObjectID uuid.UUID
	// IsForSeries marks one message that covers this and the following occurrences.
	IsForSeries bool
	// DeduplicationKey, if set, is unique across businesses: a second message with it is not queued.
	DeduplicationKey string
}

// QueueClientMessage queues message in tx. It does nothing for a client who is deleted or has no phone,
// or for marketing to a client who has not opted in.
func QueueClientMessage(ctx context.Context, tx *database.Tx, business store.Business, message ClientMessage) error {
	row, err := tx.CreateClientMessage(ctx, store.CreateClientMessageParams{
		BusinessID: business.ID, ClientID: message.ClientID, Type: string(message.Type), ObjectID: message.ObjectID,
		IsForSeries: message.IsForSeries, IsMarketing: isMarketing(message.Type),
		DeduplicationKey: lo.EmptyableToPtr(message.DeduplicationKey), Now: tx.Now,
	})
	if database.IsNotFound(err) {
		return nil
	}
	if err != nil {
		return fmt.Errorf("create %s message to client %s: %w", message.Type, message.ClientID, err)
	}
	return enqueueSendJob(ctx, tx, row)
}

// CodeMessage carries a one-time code to an email address or phone.
type CodeMessage struct {
	CodeID   uuid.UUID
	Address  string
	Language api.Language
	// BusinessID is set for a booking page's code.
	BusinessID *uuid.UUID
}

// QueueCode queues a code on the urgent queue. Its digits are created when it is sent.
func QueueCode(ctx context.Context, tx *database.Tx, message CodeMessage) error {
	if contact.IsEmail(message.Address) {
		args := codeEmailArgs{CodeID: message.CodeID, Language: message.Language}
		return tx.EnqueueJob(ctx, args, &river.InsertOpts{Queue: jobs.QueueUrgent, MaxAttempts: 4})
	}
	return queuePhoneMessage(ctx, tx, store.CreatePhoneMessageParams{
		BusinessID: message.BusinessID, Phone: message.Address, Language: message.Language,
		Type: string(api.MessageTypeOtp), ObjectID: message.CodeID, CreatedAt: tx.Now,
	})
}

func queuePhoneMessage(ctx context.Context, tx *database.Tx, params store.CreatePhoneMessageParams) error {
	row, err := tx.CreatePhoneMessage(ctx, params)
	if err != nil {
		return fmt.Errorf("create %s message: %w", params.Type, err)
	}
	return enqueueSendJob(ctx, tx, row)
}

func enqueueSendJob(ctx context.Context, tx *database.Tx, message store.Message) error {
	var options river.InsertOpts
	switch api.MessageType(message.Type) {
	case api.MessageTypeOtp:
		options.Queue = jobs.QueueUrgent
	case api.MessageTypeReminder, api.MessageTypeBirthday, api.MessageTypeRebooking:
		options.Priority = bulkPriority
	}
	return tx.EnqueueJob(ctx, sendArgs{MessageID: message.ID, Channel: api.MessageChannel(message.Channel)}, &options)
}

func isMarketing(messageType api.MessageType) bool {
	return messageType == api.MessageTypeBirthday || messageType == api.MessageTypeRebooking
}
