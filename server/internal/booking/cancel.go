package booking

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"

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
		var following seriesResult
		if input.Scope == api.SeriesScopeFollowing {
			var err error
			if following, err = cancelFollowingOccurrences(ctx, tx, actor, current, reason); err != nil {
				return current, err
			}
		}
		return cancelAndNotify(ctx, tx, actor.Business, current, reason, following)
	})
}

// cancelClientAppointments ends a client's series and cancels their future appointments on the
// business's behalf, without messages. It is a step of deleting the client.
func cancelClientAppointments(ctx context.Context, tx *database.Tx, business store.Business, clientID uuid.UUID) error {
	if err := appointment.LockCalendar(ctx, tx, business.ID); err != nil {
		return err
	}
	if err := tx.EndClientSeries(ctx, store.EndClientSeriesParams{BusinessID: business.ID, ClientID: clientID}); err != nil {
		return fmt.Errorf("end series of client %s: %w", clientID, err)
	}
	rows, err := tx.ListUpcomingClientAppointmentDetails(ctx, store.ListUpcomingClientAppointmentDetailsParams{BusinessID: business.ID, ClientID: clientID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("list upcoming appointments of client %s: %w", clientID, err)
	}
	freedItems, err := markAllCancelled(ctx, tx, business, appointment.GroupRows(business, rows), api.CancellationReasonBusiness)
	if err != nil {
		return err
	}
	return finishChange(ctx, tx, business, calendarChange{freedItems: freedItems})
}

// expireHolds releases the slots whose deposit was not paid in time.
func (s *Service) expireHolds(ctx context.Context) error {
	holds, err := s.db.ListExpiredHolds(ctx, s.db.Now())
	for _, hold := range holds {
		err = errors.Join(err, s.runForBusiness(ctx, hold.BusinessID, func(tx *database.Tx, business store.Business) error {
			current, err := appointment.Get(ctx, tx.Queries, business, hold.ID)
			if err != nil || current.HoldExpiresAt == nil || current.HoldExpiresAt.After(tx.Now) {
				return err // Paid, extended or expired since it was listed.
			}
			_, err = cancelAndNotify(ctx, tx, business, current, api.CancellationReasonHoldExpired, seriesResult{})
			return err
		}))
	}
	return err
}

// cancelAndNotify cancels current, and finishes that change together with the cancellation of following.
func cancelAndNotify(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment, reason api.CancellationReason, following seriesResult) (appointment.Appointment, error) {
	cancelled, err := markCancelled(ctx, tx, business, current, reason)
	if err != nil {
		return current, err
	}
	return cancelled, finishChange(ctx, tx, business, calendarChange{
		appointment: cancelled,
		messageType: api.MessageTypeCancelled,
		isForSeries: following.OccurrenceCount > 0,
		freedItems:  slices.Concat(current.ScheduledItems, following.freedItems),
	})
}

func markAllCancelled(ctx context.Context, tx *database.Tx, business store.Business, appointments []appointment.Appointment, reason api.CancellationReason) (freedItems []availability.Item, err error) {
	for _, current := range appointments {
		if _, err := markCancelled(ctx, tx, business, current, reason); err != nil {
			return nil, err
		}
		freedItems = append(freedItems, current.ScheduledItems...)
	}
	return freedItems, nil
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
