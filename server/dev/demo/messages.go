package demo

import (
	"context"
	"time"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"kavua/server/api"
	"kavua/server/internal/database"
	"kavua/server/internal/messaging"
)

// seedMessages sends the reminders that are due, and stands in for a gateway's reports: every message is
// delivered except Eitan Mor's reminder.
func (s *salon) seedMessages(ctx context.Context) error {
	if err := s.sendQueuedMessages(ctx); err != nil {
		return err
	}
	if err := s.sendDueReminders(ctx); err != nil {
		return err
	}
	const applyReports = `
		UPDATE messages SET status = CASE WHEN client_id = $2 AND type = 'reminder' THEN 'failed' ELSE 'delivered' END
		WHERE business_id = $1 AND status = 'sent'`
	if _, err := s.DB.Pool.Exec(ctx, applyReports, s.owner.Business.ID, s.getClient("Eitan Mor").ID); err != nil {
		return err
	}
	// The history is in insertion order, and the seeding steps do not run in time order.
	return s.visitMessages(ctx, s.now, func(messageID uuid.UUID, _ api.MessageStatus) error {
		_, err := s.DB.Pool.Exec(ctx, "UPDATE messages SET sort_index = DEFAULT WHERE id = $1", messageID)
		return err
	})
}

// sendDueReminders does the reminder scan's work for this salon alone, at each reminder's own time.
func (s *salon) sendDueReminders(ctx context.Context) error {
	const claimReminders = `
		UPDATE appointments SET reminded_scheduled_at = scheduled_at
		WHERE business_id = $1 AND status IN ('booked', 'confirmed') AND starts_at BETWEEN $2 AND $2 + interval '24 hours'
			AND scheduled_at < $2
		RETURNING id, client_id, greatest(starts_at - interval '24 hours', scheduled_at + interval '1 second')`
	type reminder struct {
		AppointmentID, ClientID uuid.UUID
		DueAt                   time.Time
	}
	rows, _ := s.DB.Pool.Query(ctx, claimReminders, s.owner.Business.ID, s.now)
	reminders, err := pgx.CollectRows(rows, pgx.RowToStructByPos[reminder])
	if err != nil {
		return err
	}
	for _, due := range reminders {
		s.clock.Set(due.DueAt)
		message := messaging.ClientMessage{Type: api.MessageTypeReminder, ClientID: due.ClientID, ObjectID: due.AppointmentID}
		if err := s.DB.RunInTx(ctx, func(tx *database.Tx) error { return messaging.QueueClientMessage(ctx, tx, s.owner.Business, message) }); err != nil {
			return err
		}
	}
	s.clock.Set(s.now)
	return s.sendQueuedMessages(ctx)
}

// sendQueuedMessages does the send jobs' work before the clock moves on and outdates the messages.
func (s *salon) sendQueuedMessages(ctx context.Context) error {
	return s.visitMessages(ctx, s.clock.Now(), func(messageID uuid.UUID, status api.MessageStatus) error {
		if status != api.MessageStatusQueued {
			return nil
		}
		return s.Services.Messaging.SendMessage(ctx, messageID, api.MessageChannelWhatsapp)
	})
}

// visitMessages calls visit for each of the salon's messages up to endTime, in time order.
func (s *salon) visitMessages(ctx context.Context, endTime time.Time, visit func(messageID uuid.UUID, status api.MessageStatus) error) error {
	type message struct {
		ID     uuid.UUID
		Status api.MessageStatus
	}
	const listMessages = "SELECT id, status FROM messages WHERE business_id = $1 AND created_at <= $2 ORDER BY created_at, sort_index"
	rows, _ := s.DB.Pool.Query(ctx, listMessages, s.owner.Business.ID, endTime)
	messages, err := pgx.CollectRows(rows, pgx.RowToStructByPos[message])
	if err != nil {
		return err
	}
	for _, row := range messages {
		if err := visit(row.ID, row.Status); err != nil {
			return err
		}
	}
	return nil
}
