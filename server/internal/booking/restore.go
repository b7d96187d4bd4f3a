package booking

import (
	"context"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/register"
)

// RestoreBooking books an expired hold again and records its deposit. It returns
// appointment.ErrSlotConflict if the time has been taken since.
func (s *Service) RestoreBooking(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, idempotencyKey string, tender api.Tender) (api.Payment, error) {
	request := register.DepositWrite{Action: api.DepositActionRestore, AppointmentID: appointmentID, Tender: tender}
	return request.RunOnce(ctx, s.db, actor, idempotencyKey, func(tx *database.Tx, current appointment.Appointment) (uuid.UUID, error) {
		if err := validateClientNotDeleted(ctx, tx, actor.Business.ID, current.ClientID); err != nil {
			return uuid.Nil, err
		}
		paymentID, err := register.AcceptDeposit(ctx, tx, actor, current, tender)
		if err != nil {
			return uuid.Nil, err
		}
		return paymentID, finishChange(ctx, tx, actor.Business, calendarChange{})
	})
}
