package register

import (
	"context"
	"fmt"
	"slices"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/messaging"
)

// RequestDeposit turns a booked appointment into a hold, and asks the client to pay.
func (s *Service) RequestDeposit(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, amountAgorot int) error {
	return s.changeHold(ctx, actor.Business, appointmentID, api.DepositActionRequest, func(tx *database.Tx, current appointment.Appointment) error {
		requested, err := appointment.SetDeposit(ctx, tx, actor.Business, current, api.DepositStatusRequested, amountAgorot)
		if err != nil {
			return err
		}
		return startHold(ctx, tx, actor.Business, requested)
	})
}

// WaiveDeposit books a held appointment without its deposit.
func (s *Service) WaiveDeposit(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID) error {
	return s.changeHold(ctx, actor.Business, appointmentID, api.DepositActionWaive, func(tx *database.Tx, current appointment.Appointment) error {
		return confirmHold(ctx, tx, actor.Business, current, api.DepositStatusNone)
	})
}

// RejectDepositClaim closes a claim whose money did not arrive. A hold that is still in effect starts over.
func (s *Service) RejectDepositClaim(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID) error {
	return s.changeHold(ctx, actor.Business, appointmentID, api.DepositActionRejectClaim, func(tx *database.Tx, current appointment.Appointment) error {
		if current.Status != api.AppointmentStatusRequested {
			return nil
		}
		return startHold(ctx, tx, actor.Business, current)
	})
}

// changeHold runs a deposit action in which no money moves.
func (s *Service) changeHold(ctx context.Context, business store.Business, appointmentID uuid.UUID, action api.DepositAction, change func(tx *database.Tx, current appointment.Appointment) error) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		current, err := startDepositAction(ctx, tx, business, appointmentID, action)
		if err != nil {
			return err
		}
		if err := change(tx, current); err != nil {
			return err
		}
		return publishChange(ctx, tx, business.ID)
	})
}

// startDepositAction locks the appointment and checks that it allows action. Every action is a review
// of the client's claim, so it also deletes that.
func startDepositAction(ctx context.Context, tx *database.Tx, business store.Business, appointmentID uuid.UUID, action api.DepositAction) (appointment.Appointment, error) {
	current, err := appointment.GetForUpdate(ctx, tx, business, appointmentID)
	if err != nil {
		return current, err
	}
	isClaimed, err := HasClaim(ctx, tx.Queries, business.ID, appointmentID)
	if err != nil {
		return current, err
	}
	if !slices.Contains(listDepositActions(current, isClaimed, tx.Now), action) {
		return current, appointment.ErrInvalidStatus
	}
	if err := tx.DeleteDepositClaim(ctx, store.DeleteDepositClaimParams{BusinessID: business.ID, AppointmentID: appointmentID}); err != nil {
		return current, fmt.Errorf("delete deposit claim of appointment %s: %w", appointmentID, err)
	}
	return current, nil
}

func startHold(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment) error {
	change := appointment.StatusChange{Status: api.AppointmentStatusRequested, HoldExpiresAt: new(tx.Now.Add(appointment.HoldDuration))}
	return setStatusAndNotify(ctx, tx, business, current, change, api.MessageTypeDepositRequest)
}

func confirmHold(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment, depositStatus api.DepositStatus) error {
	change := appointment.StatusChange{Status: api.AppointmentStatusBooked, DepositStatus: depositStatus}
	return setStatusAndNotify(ctx, tx, business, current, change, api.MessageTypeConfirmation)
}

// setStatusAndNotify sends no message about an appointment that has already started.
func setStatusAndNotify(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment, change appointment.StatusChange, messageType api.MessageType) error {
	if _, err := appointment.SetStatus(ctx, tx, business, current, change); err != nil || !current.StartsAt.After(tx.Now) {
		return err
	}
	return messaging.QueueClientMessage(ctx, tx, business, messaging.ClientMessage{Type: messageType, ClientID: current.ClientID, ObjectID: current.ID})
}
