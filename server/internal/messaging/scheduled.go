package messaging

import (
	"context"
	"errors"
	"fmt"

	"cloud.google.com/go/civil"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
)

const greetingMinute = 9 * 60

func (s *Service) queueReminders(ctx context.Context) error {
	businesses, err := s.db.ListBusinessesWithDueReminders(ctx, s.db.Now())
	return errors.Join(err, s.runOutsideQuietHours(ctx, businesses, queueBusinessReminders))
}

func (s *Service) queueGreetings(ctx context.Context) error {
	businesses, err := s.db.ListBusinessesWithDueGreetings(ctx, s.db.Now())
	return errors.Join(err, s.runOutsideQuietHours(ctx, businesses, queueBusinessGreetings))
}

type scanStep func(ctx context.Context, tx *database.Tx, business store.Business) error

// runOutsideQuietHours gives each business a transaction of its own. The work of a business in its quiet
// hours stays due, so the first scan after them does it.
func (s *Service) runOutsideQuietHours(ctx context.Context, businesses []store.Business, step scanStep) (err error) {
	for _, business := range businesses {
		if !IsQuietTime(business, s.db.Now()) {
			err = errors.Join(err, s.db.RunInTx(ctx, func(tx *database.Tx) error { return step(ctx, tx, business) }))
		}
	}
	return err
}

func queueBusinessReminders(ctx context.Context, tx *database.Tx, business store.Business) error {
	if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
		return err
	}
	dueRows, err := tx.ClaimDueReminders(ctx, store.ClaimDueRemindersParams{BusinessID: business.ID, ReminderHours: business.ReminderHours, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("claim reminders of business %s: %w", business.ID, err)
	}
	for _, due := range dueRows {
		err := QueueClientMessage(ctx, tx, business, ClientMessage{
			Type: api.MessageTypeReminder, ClientID: due.ClientID, ObjectID: due.ID,
			DeduplicationKey: fmt.Sprintf("reminder:%s:%d", due.ID, due.ScheduledAt.UnixMicro()),
		})
		if err != nil {
			return err
		}
	}
	return nil
}

// queueBusinessGreetings greets today's birthdays only, so downtime causes no greeting on a later day.
func queueBusinessGreetings(ctx context.Context, tx *database.Tx, business store.Business) error {
	nextDate := business.GetDate(tx.Now)
	if localtime.GetMinute(tx.Now, business.Location()) >= greetingMinute {
		if err := queueDateGreetings(ctx, tx, business, nextDate); err != nil {
			return err
		}
		nextDate = nextDate.AddDays(1)
	}
	nextTime := localtime.ToInstant(nextDate, greetingMinute, business.Location())
	return tx.UpdateNextGreetingTime(ctx, store.UpdateNextGreetingTimeParams{ID: business.ID, NextGreetingAt: nextTime})
}

func queueDateGreetings(ctx context.Context, tx *database.Tx, business store.Business, date civil.Date) error {
	params := store.ListGreetedClientIDsParams{BusinessID: business.ID, Month: int(date.Month), FirstDay: date.Day, LastDay: date.Day}
	if isLastOfMonth := date.AddDays(1).Day == 1; isLastOfMonth {
		params.LastDay = 31 // Covers 29 February in a year that has none.
	}
	clientIDs, err := tx.ListGreetedClientIDs(ctx, params)
	if err != nil {
		return fmt.Errorf("list birthdays of business %s: %w", business.ID, err)
	}
	for _, clientID := range clientIDs {
		err := QueueClientMessage(ctx, tx, business, ClientMessage{
			Type: api.MessageTypeBirthday, ClientID: clientID, ObjectID: clientID,
			DeduplicationKey: fmt.Sprintf("birthday:%s:%d", clientID, date.Year),
		})
		if err != nil {
			return err
		}
	}
	return nil
}
