// Package waitlist keeps clients waiting for a slot and offers them freed time.
package waitlist

import (
	"context"
	"errors"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/jobs"
	"kavua/server/internal/messaging"
	"kavua/server/internal/realtime"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

func (s *Service) ListScans() []jobs.Scan {
	return []jobs.Scan{{Name: "advance_waitlists", Run: s.advanceWaitlists}}
}

// advanceWaitlists reconciles each business that has an expired offer or entry, or whose quiet hours
// deferred an offer and have ended.
func (s *Service) advanceWaitlists(ctx context.Context) error {
	now := s.db.Now()
	withExpiries, expiriesError := s.db.ListBusinessesWithWaitlistExpiries(ctx, now)
	withDeferrals, deferralsError := s.db.ListBusinessesWithDeferredOffers(ctx)
	withDueDeferrals := lo.Reject(withDeferrals, func(business store.Business, _ int) bool { return messaging.IsQuietTime(business, now) })

	err := errors.Join(expiriesError, deferralsError)
	for _, business := range append(withExpiries, withDueDeferrals...) {
		err = errors.Join(err, s.changeWaitlist(ctx, business, func(*database.Tx) error { return nil }))
	}
	return err
}

// changeWaitlist runs change with the calendar locked, and then reconciles the offers.
func (s *Service) changeWaitlist(ctx context.Context, business store.Business, change func(tx *database.Tx) error) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
			return err
		}
		if err := change(tx); err != nil {
			return err
		}
		entries, err := listActiveEntries(ctx, tx, business.ID)
		if err != nil {
			return err
		}
		return reconcileEntries(ctx, tx, business, entries)
	})
}

func publishEntryChange(ctx context.Context, tx *database.Tx, businessID uuid.UUID) error {
	return realtime.Publish(ctx, tx, realtime.Notification{
		BusinessID: businessID, Event: api.RealtimeEvent{Type: api.RealtimeEventTypeWaitlistOffer}, Permission: api.PermissionCalendarAll,
	})
}
