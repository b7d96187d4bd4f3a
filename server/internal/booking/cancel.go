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
	"kavua/server/internal/database/store"
	"kavua/server/internal/schedule"
)

// CancelAppointment cancels one appointment or the rest of its series, queues one message and offers
// the freed time to the waitlist.
func (s *Service) CancelAppointment(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, input api.CancellationInput) (api.Appointment, error) {
	reason := api.CancellationReason(input.Reason)
	return s.changeAsStaff(ctx, actor, appointmentID, func(tx *database.Tx, current appointment.Appointment) (appointment.Appointment, error) {
		if !current.IsEditableBy(actor) {
			return current, apperror.ErrForbidden
		}
		var following []appointment.Appointment
		if input.Scope == api.SeriesScopeFollowing {
			var err error
			if following, err = cancelFollowingOccurrences(ctx, tx, actor, current, reason); err != nil {
				return current, err
			}
		}
		return cancelAndNotify(ctx, tx, actor.Business, current, reason, following)
	})
}

// cancelAndNotify cancels current, and finishes that change together with the cancellation of following.
func cancelAndNotify(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment, reason api.CancellationReason, following []appointment.Appointment) (appointment.Appointment, error) {
	cancelled, err := markCancelled(ctx, tx, business, current, reason)
	if err != nil {
		return current, err
	}
	return cancelled, finishChange(ctx, tx, business, calendarChange{
		appointment: cancelled,
		messageType: api.MessageTypeCancelled,
		isForSeries: len(following) > 0,
		freedItems:  slices.Concat(current.ScheduledItems, listScheduledItems(following)),
	})
}

func markAllCancelled(ctx context.Context, tx *database.Tx, business store.Business, appointments []appointment.Appointment, reason api.CancellationReason) error {
	for _, current := range appointments {
		if _, err := markCancelled(ctx, tx, business, current, reason); err != nil {
			return err
		}
	}
	return nil
}

// markCancelled forfeits a paid deposit if the client cancels late, and else makes its refund due.
func markCancelled(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment, reason api.CancellationReason) (appointment.Appointment, error) {
	if !current.CanChangeTo(api.AppointmentStatusCancelled) {
		return current, appointment.ErrInvalidStatus
	}
	change := appointment.StatusChange{Status: api.AppointmentStatusCancelled, CancellationReason: &reason}
	if current.DepositStatus == api.DepositStatusPaid {
		change.DepositStatus = api.DepositStatusRefundDue
		if reason == api.CancellationReasonClient && tx.Now.After(schedule.GetChangeDeadline(business, current.StartsAt)) {
			change.DepositStatus = api.DepositStatusForfeited
		}
	}
	return appointment.SetStatus(ctx, tx, business, current, change)
}

func listScheduledItems(appointments []appointment.Appointment) []availability.Item {
	return lo.FlatMap(appointments, func(listed appointment.Appointment, _ int) []availability.Item { return listed.ScheduledItems })
}
