package booking

import (
	"context"
	"time"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/link"
	"kavua/server/internal/register"
	"kavua/server/internal/schedule"
)

var ErrInsideCancelWindow = apperror.New(apperror.KindConflict, "inside_cancel_window")

// ConfirmArrival, like the other changes by link, succeeds without effect when it is repeated.
func (s *Service) ConfirmArrival(ctx context.Context, token string) (api.ManagedAppointment, error) {
	return s.changeAsClient(ctx, token, func(tx *database.Tx, business store.Business, current appointment.Appointment) (appointment.Appointment, error) {
		if current.Status == api.AppointmentStatusConfirmed {
			return current, nil
		}
		if !canClientConfirm(current, tx.Now) {
			return current, appointment.ErrInvalidStatus
		}
		return appointment.SetStatus(ctx, tx, business, current, appointment.StatusChange{Status: api.AppointmentStatusConfirmed})
	})
}

func (s *Service) CancelManagedAppointment(ctx context.Context, token string) (api.ManagedAppointment, error) {
	return s.changeAsClient(ctx, token, func(tx *database.Tx, business store.Business, current appointment.Appointment) (appointment.Appointment, error) {
		if current.Status == api.AppointmentStatusCancelled {
			return current, nil
		}
		isClaimed, err := register.HasClaim(ctx, tx.Queries, business.ID, current.ID)
		if err != nil {
			return current, err
		}
		if err := validateClientCancellation(business, current, isClaimed, tx.Now); err != nil {
			return current, err
		}
		return cancelAndNotify(ctx, tx, business, current, api.CancellationReasonClient, nil)
	})
}

// RescheduleAppointment moves the appointment to another listed slot. It keeps its price and deposit.
func (s *Service) RescheduleAppointment(ctx context.Context, token string, start time.Time) (api.ManagedAppointment, error) {
	return s.changeAsClient(ctx, token, func(tx *database.Tx, business store.Business, current appointment.Appointment) (appointment.Appointment, error) {
		if current.StartsAt.Equal(start) {
			return current, nil
		}
		if err := validateClientReschedule(business, current, tx.Now); err != nil {
			return current, err
		}
		finder, err := newRescheduleFinder(ctx, tx.Queries, business, tx.Now, current)
		if err != nil {
			return current, err
		}
		items, err := finder.findItems(ctx, start)
		if err != nil {
			return current, err
		}
		moved, err := appointment.Update(ctx, tx, business, current, appointment.UpdateParams{Items: items, Note: current.Note, DepositAgorot: current.DepositAgorot})
		if err != nil {
			return current, err
		}
		return moved, finishChange(ctx, tx, business, calendarChange{appointment: moved, messageType: api.MessageTypeMoved, freedItems: current.ScheduledItems})
	})
}

type clientChangeFunc func(tx *database.Tx, business store.Business, current appointment.Appointment) (appointment.Appointment, error)

// changeAsClient runs change on the locked appointment of a manage link.
func (s *Service) changeAsClient(ctx context.Context, token string, change clientChangeFunc) (api.ManagedAppointment, error) {
	resolved, err := link.Resolve(ctx, s.db, token, api.LinkKindAppointment)
	if err != nil {
		return api.ManagedAppointment{}, err
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.ManagedAppointment, error) {
		current, err := appointment.GetForUpdate(ctx, tx, resolved.Business, resolved.ObjectID)
		if err != nil {
			return api.ManagedAppointment{}, err
		}
		changed, err := change(tx, resolved.Business, current)
		if err != nil {
			return api.ManagedAppointment{}, err
		}
		return describeForClient(ctx, tx.Queries, resolved.Business, changed, tx.Now)
	})
}

func canClientConfirm(current appointment.Appointment, now time.Time) bool {
	return current.Status == api.AppointmentStatusBooked && now.Before(current.StartsAt)
}

func validateClientReschedule(business store.Business, current appointment.Appointment, now time.Time) error {
	if !current.IsEditable || current.Status == api.AppointmentStatusArrived {
		return appointment.ErrInvalidStatus
	}
	if now.After(schedule.GetChangeDeadline(business, current.StartsAt)) {
		return ErrInsideCancelWindow
	}
	return nil
}

// validateClientCancellation accepts an unpaid hold even inside the cancellation window. A hold that the
// client claims to have paid follows the rule for a paid deposit.
func validateClientCancellation(business store.Business, current appointment.Appointment, isClaimed bool, now time.Time) error {
	if current.Status == api.AppointmentStatusRequested && !isClaimed {
		return nil
	}
	return validateClientReschedule(business, current, now)
}
