package messaging

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
)

const (
	minRetryDelay = 10 * time.Second
	// retryWindow is how long after its first SMS error a message is still retried.
	retryWindow    = 15 * time.Minute
	retryBatchSize = 500
)

// delivery is the state machine of one message. Events can repeat and arrive in any order, so each
// transition ignores an event that the state has passed.
type delivery struct {
	channel    api.MessageChannel
	status     api.MessageStatus
	providerID string
	// The times are zero when unset.
	firstErrorAt time.Time
	retryAt      time.Time
}

func getDelivery(message store.Message) delivery {
	return delivery{
		channel: api.MessageChannel(message.Channel), status: api.MessageStatus(message.Status), providerID: lo.FromPtr(message.ProviderID),
		firstErrorAt: lo.FromPtr(message.FirstErrorAt), retryAt: lo.FromPtr(message.RetryAt),
	}
}

func (d delivery) isQueuedOn(channel api.MessageChannel) bool {
	return d.status == api.MessageStatusQueued && d.channel == channel
}

// applyStatus applies the provider's status for one channel. A delivery on either channel is final.
func (d delivery) applyStatus(channel api.MessageChannel, status api.MessageStatus) delivery {
	isInFlight := d.isQueuedOn(channel) || (d.status == api.MessageStatusSent && d.channel == channel)
	isFirstDelivery := status == api.MessageStatusDelivered && d.status != api.MessageStatusDelivered
	if !isInFlight && !isFirstDelivery {
		return d
	}
	d.channel, d.status, d.retryAt = channel, status, time.Time{}
	if status == api.MessageStatusFailed && channel == api.MessageChannelWhatsapp {
		d.channel, d.status = api.MessageChannelSms, api.MessageStatusQueued
	}
	return d
}

func (d delivery) applyResult(channel api.MessageChannel, result SendResult) delivery {
	if d.channel == channel {
		d.providerID = result.ProviderID
	}
	return d.applyStatus(channel, result.Status)
}

// applyError applies an error or timeout of the Notifier. SMS is retried after the time that has passed
// since its first error, which doubles each delay.
func (d delivery) applyError(channel api.MessageChannel, now time.Time) delivery {
	if !d.isQueuedOn(channel) {
		return d
	}
	if channel == api.MessageChannelWhatsapp {
		return d.applyStatus(channel, api.MessageStatusFailed)
	}
	if d.firstErrorAt.IsZero() {
		d.firstErrorAt = now
	}
	elapsed := now.Sub(d.firstErrorAt)
	if elapsed >= retryWindow {
		return d.applyStatus(channel, api.MessageStatusFailed)
	}
	d.retryAt = now.Add(min(max(elapsed, minRetryDelay), retryWindow-elapsed))
	return d
}

func (d delivery) applySkip() delivery {
	if d.status == api.MessageStatusQueued {
		d.status = api.MessageStatusSkipped
	}
	return d
}

// updateDelivery stores a transition, and queues the SMS job in the transaction that stores a WhatsApp failure.
func (s *Service) updateDelivery(ctx context.Context, messageID uuid.UUID, transition func(current delivery) delivery) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		message, err := tx.LockMessage(ctx, messageID)
		if err != nil {
			return fmt.Errorf("lock message %s: %w", messageID, err)
		}
		current := getDelivery(message)
		next := transition(current)
		if next == current {
			return nil
		}
		err = tx.UpdateMessageDelivery(ctx, store.UpdateMessageDeliveryParams{
			ID: messageID, Channel: string(next.channel), Status: string(next.status), ProviderID: lo.EmptyableToPtr(next.providerID),
			FirstErrorAt: lo.EmptyableToPtr(next.firstErrorAt), RetryAt: lo.EmptyableToPtr(next.retryAt),
		})
		if err != nil {
			return fmt.Errorf("update delivery of message %s: %w", messageID, err)
		}
		if next.channel != current.channel && next.status == api.MessageStatusQueued {
			message.Channel = string(next.channel)
			if err := enqueueSendJob(ctx, tx, message); err != nil {
				return err
			}
		}
		return publishStatus(ctx, tx, message)
	})
}

func (s *Service) queueRetries(ctx context.Context) error {
	for {
		messageCount, err := database.QueryInTx(ctx, s.db, func(tx *database.Tx) (int, error) { return queueRetryBatch(ctx, tx) })
		if err != nil || messageCount < retryBatchSize {
			return err
		}
	}
}

func queueRetryBatch(ctx context.Context, tx *database.Tx) (messageCount int, err error) {
	messages, err := tx.ClaimMessageRetries(ctx, store.ClaimMessageRetriesParams{Now: tx.Now, RowLimit: retryBatchSize})
	if err != nil {
		return 0, fmt.Errorf("claim message retries: %w", err)
	}
	for _, message := range messages {
		if err := enqueueSendJob(ctx, tx, message); err != nil {
			return 0, err
		}
	}
	return len(messages), nil
}

// publishStatus does nothing for a code or an invitation, which the history does not list.
func publishStatus(ctx context.Context, tx *database.Tx, message store.Message) error {
	if message.ClientID == nil {
		return nil
	}
	return realtime.Publish(ctx, tx, realtime.Notification{
		BusinessID: *message.BusinessID,
		Event:      api.RealtimeEvent{Type: api.RealtimeEventTypeMessageStatus, ID: &message.ID},
		Permission: api.PermissionCalendarAll,
	})
}
