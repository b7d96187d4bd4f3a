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

// finishHoursChange withdraws the waitlist offers that are no longer bookable, and tells open apps.
func finishHoursChange(ctx context.Context, tx *database.Tx, business store.Business, staffID *uuid.UUID) error {
	if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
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
}

func mapUnknownStaffError(err error) error {
	if database.IsForeignKeyViolation(err) {
		return apperror.ErrNotFound
	}
	return err
}
