package calendar

// Time off and date hours are both exceptions to the weekly hours. In this file, a nil staffID means
// an exception for the whole business.

import (
	"context"
	"time"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
	"kavua/server/internal/waitlist"
)

// getPlanningHorizon bounds how far ahead an exception can be, and so the length of their lists.
func getPlanningHorizon(now time.Time) time.Time {
	return now.AddDate(2, 0, 0)
}

func isVisibleTo(actor auth.Actor, staffID *uuid.UUID) bool {
	return staffID == nil || actor.CanAccessCalendar(*staffID)
}

// changeHours runs change with the calendar locked, withdraws the waitlist offers that are no longer
// bookable, and notifies the open apps that see the calendar of staffID.
func (s *Service) changeHours(ctx context.Context, business store.Business, change func(tx *database.Tx) (staffID *uuid.UUID, err error)) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
			return err
		}
		staffID, err := change(tx)
		if err != nil {
			return err
		}
		if err := waitlist.ReconcileOffers(ctx, tx, business, nil); err != nil {
			return err
		}
		notification := realtime.Notification{BusinessID: business.ID, Event: api.RealtimeEvent{Type: api.RealtimeEventTypeAppointmentChanged}}
		if staffID != nil {
			notification.Permission, notification.StaffIDs = api.PermissionCalendarAll, []uuid.UUID{*staffID}
		}
		return realtime.Publish(ctx, tx, notification)
	})
}

func mapUnknownStaffError(err error) error {
	if database.IsForeignKeyViolation(err) {
		return apperror.ErrNotFound
	}
	return err
}
