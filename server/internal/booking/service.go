// Package booking holds the workflows that span features: booking, moving and cancelling appointments,
// by staff and by clients, with the messages, deposits, forms and waitlist offers that follow.
package booking

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/jobs"
	"kavua/server/internal/media"
	"kavua/server/internal/messaging"
	"kavua/server/internal/waitlist"
)

type Service struct {
	db         *database.DB
	mediaStore *media.Store
}

func NewService(db *database.DB, mediaStore *media.Store) *Service {
	return &Service{db: db, mediaStore: mediaStore}
}

func (s *Service) ListScans() []jobs.Scan {
	return []jobs.Scan{
		{Name: "expire_holds", Run: s.expireHolds},
		{Name: "extend_series", Run: s.extendAllSeries},
		{Name: "purge_closed_businesses", Run: s.purgeClosedBusinesses},
	}
}

// calendarChange is what a workflow did to the calendar.
type calendarChange struct {
	appointment appointment.Appointment
	// messageType is empty if the client needs no message.
	messageType api.MessageType
	isForSeries bool
	// freedItems held time that may now be free.
	freedItems []availability.Item
}

// finishChange ends every workflow: it queues the client's one message, unless the appointment is
// already under way or past, and brings the waitlist's offers up to date.
func finishChange(ctx context.Context, tx *database.Tx, business store.Business, change calendarChange) error {
	if change.messageType != "" && (change.isForSeries || change.appointment.StartsAt.After(tx.Now)) {
		message := messaging.ClientMessage{
			Type: change.messageType, ClientID: change.appointment.ClientID, ObjectID: change.appointment.ID, IsForSeries: change.isForSeries,
		}
		if err := messaging.QueueClientMessage(ctx, tx, business, message); err != nil {
			return err
		}
	}
	return waitlist.ReconcileOffers(ctx, tx, business, change.freedItems)
}

// runForBusiness runs one step of a scan in its own transaction, with the calendar locked.
func (s *Service) runForBusiness(ctx context.Context, businessID uuid.UUID, run func(tx *database.Tx, business store.Business) error) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := appointment.LockCalendar(ctx, tx, businessID); err != nil {
			return err
		}
		business, err := tx.GetBusiness(ctx, businessID)
		if err != nil {
			return fmt.Errorf("get business %s: %w", businessID, err)
		}
		return run(tx, business)
	})
}
