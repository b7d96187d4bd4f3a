package booking

import (
	"context"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/servicecatalog"
)

// UpdateAppointment edits or moves an appointment, and queues one "moved" message in the same
// transaction if its start or staff changed. It returns appointment.ErrSlotConflict on an overlap.
func (s *Service) UpdateAppointment(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, input api.AppointmentUpdateInput) (api.BookingResult, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.BookingResult, error) {
		business := actor.Business
		current, err := appointment.GetForUpdate(ctx, tx, business, appointmentID)
		if err != nil {
			return api.BookingResult{}, err
		}
		if err := validateUpdate(actor, current, input); err != nil {
			return api.BookingResult{}, err
		}
		if err := validateClientNotDeleted(ctx, tx, business.ID, current.ClientID); err != nil {
			return api.BookingResult{}, err
		}
		updated, series, err := applyUpdate(ctx, tx, actor, current, input)
		if err != nil {
			return api.BookingResult{}, err
		}

		change := calendarChange{
			appointment: updated,
			isForSeries: series.OccurrenceCount > 0,
			freedItems:  slices.Concat(current.ScheduledItems, series.freedItems),
		}
		if isMoved(current, updated.ScheduledItems) || series.isAnyMoved {
			change.messageType = api.MessageTypeMoved
		} else if input.Recurrence != nil {
			change.messageType = api.MessageTypeConfirmation
		}
		return toBookingResult(updated, series), finishChange(ctx, tx, business, change)
	})
}

func validateUpdate(actor auth.Actor, current appointment.Appointment, input api.AppointmentUpdateInput) error {
	switch {
	case !current.IsEditableBy(actor):
		return apperror.ErrForbidden
	case input.Version != current.Version:
		return &apperror.Error{Kind: apperror.KindConflict, Code: "outdated_version", Appointment: &current.Appointment}
	case !current.IsEditable:
		return appointment.ErrInvalidStatus
	default:
		return authorizeItems(actor, input.Items)
	}
}

// applyUpdate changes the following occurrences first, because the edited one can take their time.
func applyUpdate(ctx context.Context, tx *database.Tx, actor auth.Actor, current appointment.Appointment, input api.AppointmentUpdateInput) (updated appointment.Appointment, series seriesResult, err error) {
	business := actor.Business
	catalog, err := servicecatalog.Load(ctx, tx.Queries, business.ID)
	if err != nil {
		return updated, series, err
	}
	items, err := scheduleItems(catalog, current, input.StartsAt, input.Items)
	if err != nil {
		return updated, series, err
	}
	edit := appointment.UpdateParams{Items: items, Note: lo.FromPtrOr(input.Note, current.Note), DepositAgorot: catalog.GetDepositAgorot(items)}

	if input.Recurrence != nil {
		series, err = replaceFollowingOccurrences(ctx, tx, actor, current)
	} else if input.Scope == api.SeriesScopeFollowing && current.SeriesID != nil {
		series, err = moveFollowingOccurrences(ctx, tx, actor, catalog, current, edit)
	}
	if err != nil {
		return updated, series, err
	}

	if updated, err = appointment.Update(ctx, tx, business, current, edit); err != nil {
		return updated, series, err
	}
	takesNewTime := isMoved(current, items) || updated.EndsAt.After(current.EndsAt)
	if takesNewTime && !lo.FromPtr(input.AllowOutsideHours) {
		err = validateWorkingHours(ctx, tx, business, catalog, updated)
	}
	if err != nil || input.Recurrence == nil {
		return updated, series, err
	}
	started, err := startSeries(ctx, tx, business, &updated, *input.Recurrence)
	started.freedItems = series.freedItems
	return updated, started, err
}

// isMoved reports whether the client is notified of newItems: the start changes, or a staff member is replaced.
func isMoved(previous appointment.Appointment, newItems []availability.Item) bool {
	newStaffIDs := lo.Map(newItems, func(item availability.Item, _ int) uuid.UUID { return item.StaffID })
	return !newItems[0].Start.Equal(previous.StartsAt) || !lo.Every(previous.ListStaffIDs(), newStaffIDs)
}
