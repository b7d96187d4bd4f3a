package appointment

import (
	"cmp"
	"context"
	"fmt"
	"slices"
	"time"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var ErrInvalidStatus = apperror.New(apperror.KindConflict, "invalid_status")

const (
	requested = api.AppointmentStatusRequested
	booked    = api.AppointmentStatusBooked
	confirmed = api.AppointmentStatusConfirmed
	arrived   = api.AppointmentStatusArrived
	completed = api.AppointmentStatusCompleted
	cancelled = api.AppointmentStatusCancelled
	noShow    = api.AppointmentStatusNoShow
)

// allowedStatuses lists the changes that staff choose. The register also books a requested appointment
// when its deposit is settled, and reopens a completed one when its sale is voided.
var allowedStatuses = map[api.AppointmentStatus][]api.AppointmentStatus{
	requested: {cancelled},
	booked:    {confirmed, arrived, completed, cancelled, noShow},
	confirmed: {booked, arrived, completed, cancelled, noShow},
	arrived:   {booked, confirmed, completed, cancelled, noShow},
	noShow:    {booked, confirmed, arrived},
	completed: {},
	cancelled: {},
}

func (a Appointment) CanChangeTo(status api.AppointmentStatus) bool {
	return slices.Contains(a.AllowedStatuses, status)
}

func isEditable(status api.AppointmentStatus) bool {
	return slices.Contains(allowedStatuses[status], cancelled)
}

type StatusChange struct {
	Status api.AppointmentStatus
	// DepositStatus stays as it is if empty.
	DepositStatus api.DepositStatus
	// CancellationReason goes with the status "cancelled".
	CancellationReason *api.CancellationReason
	// HoldExpiresAt goes with the status "requested".
	HoldExpiresAt *time.Time
}

// SetStatus applies change to an appointment from GetForUpdate; the caller decides whether it is
// allowed. Restoring a cancelled appointment whose time is taken returns ErrSlotConflict.
func SetStatus(ctx context.Context, tx *database.Tx, business store.Business, current Appointment, change StatusChange) (Appointment, error) {
	err := tx.UpdateAppointmentStatus(ctx, store.UpdateAppointmentStatusParams{
		BusinessID: business.ID, ID: current.ID, Now: tx.Now, Status: change.Status,
		DepositStatus:      cmp.Or(change.DepositStatus, current.DepositStatus),
		CancellationReason: change.CancellationReason, HoldExpiresAt: change.HoldExpiresAt,
	})
	if err != nil {
		return Appointment{}, mapConflictError(fmt.Errorf("set status of appointment %s to %s: %w", current.ID, change.Status, err))
	}
	return publishChange(ctx, tx, business, current.ID, nil)
}
