package appointment

import (
	"context"
	"fmt"
	"time"

	"kavua/server/api"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// SetDeposit changes the deposit of an appointment from GetForUpdate. depositAgorot is the amount that
// status applies to: after a sale that used part of a deposit, it is the part left to refund.
func SetDeposit(ctx context.Context, tx *database.Tx, business store.Business, current Appointment, status api.DepositStatus, depositAgorot int) (Appointment, error) {
	err := tx.UpdateAppointmentDeposit(ctx, store.UpdateAppointmentDepositParams{
		BusinessID: business.ID, ID: current.ID, DepositStatus: status, DepositAgorot: depositAgorot,
	})
	if err != nil {
		return Appointment{}, fmt.Errorf("set deposit of appointment %s to %s: %w", current.ID, status, err)
	}
	return publishChange(ctx, tx, business, current.ID, nil)
}

// CanSendDepositRequest reports whether the client would get the message that asks for the deposit.
// Without that message, a hold could only expire and cancel the appointment.
func (a Appointment) CanSendDepositRequest(now time.Time) bool {
	return a.ClientPhone != nil && a.Status != arrived && now.Before(a.StartsAt)
}
