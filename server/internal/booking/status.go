package booking

import (
	"context"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
)

// UpdateStatus marks an appointment booked, confirmed, arrived or a no-show. A no-show forfeits a paid
// deposit, and undoing it restores the deposit.
func (s *Service) UpdateStatus(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, status api.AppointmentStatus) (api.Appointment, error) {
	if status == api.AppointmentStatusCancelled || status == api.AppointmentStatusCompleted {
		return api.Appointment{}, apperror.NewFieldError("status", "invalid", nil)
	}
	return s.changeAsStaff(ctx, actor, appointmentID, func(tx *database.Tx, current appointment.Appointment) (appointment.Appointment, error) {
		if current.Status == status {
			return current, nil
		}
		if !current.CanChangeTo(status) {
			return current, appointment.ErrInvalidStatus
		}
		change := appointment.StatusChange{Status: status}
		if status == api.AppointmentStatusNoShow && current.DepositStatus == api.DepositStatusPaid {
			change.DepositStatus = api.DepositStatusForfeited
		} else if current.DepositStatus == api.DepositStatusForfeited {
			change.DepositStatus = api.DepositStatusPaid
		}
		return appointment.SetStatus(ctx, tx, actor.Business, current, change)
	})
}

// ReleaseRemainingTime ends a no-show at the start of the current quarter hour, for a walk-in.
func (s *Service) ReleaseRemainingTime(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID) (api.Appointment, error) {
	return s.changeAsStaff(ctx, actor, appointmentID, func(tx *database.Tx, current appointment.Appointment) (appointment.Appointment, error) {
		if !current.IsEditableBy(actor) {
			return current, apperror.ErrForbidden
		}
		if current.Status != api.AppointmentStatusNoShow {
			return current, appointment.ErrInvalidStatus
		}
		elapsedItems := availability.TruncateItems(current.ScheduledItems, availability.TruncateToStep(tx.Now))
		edit := appointment.UpdateParams{Items: elapsedItems, Note: current.Note, DepositAgorot: current.DepositAgorot}
		shortened, err := appointment.Update(ctx, tx, actor.Business, current, edit)
		if err != nil {
			return current, err
		}
		return shortened, finishChange(ctx, tx, actor.Business, calendarChange{freedItems: current.ScheduledItems})
	})
}

type changeFunc func(tx *database.Tx, current appointment.Appointment) (appointment.Appointment, error)

// changeAsStaff runs change on a locked appointment that actor can see.
func (s *Service) changeAsStaff(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, change changeFunc) (api.Appointment, error) {
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.Appointment, error) {
		current, err := appointment.GetForUpdate(ctx, tx, actor.Business, appointmentID)
		if err != nil {
			return api.Appointment{}, err
		}
		if !current.IsVisibleTo(actor) {
			return api.Appointment{}, apperror.ErrForbidden
		}
		changed, err := change(tx, current)
		return changed.Appointment, err
	})
}
