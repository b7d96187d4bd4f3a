package register

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

var (
	ErrNotVoidable  = apperror.New(apperror.KindConflict, "not_voidable")
	ErrDepositInUse = apperror.New(apperror.KindConflict, "deposit_in_use")
)

// VoidPayment undoes a sale or a deposit. Its rows stay, and a refund returns the money it received.
func (s *Service) VoidPayment(ctx context.Context, actor auth.Actor, paymentID uuid.UUID, idempotencyKey string) (api.Payment, error) {
	return writePaymentOnce(ctx, s.db, actor, idempotencyKey, paymentID, func(tx *database.Tx) (uuid.UUID, error) {
		payment, err := getPayment(ctx, tx.Queries, actor.Business.ID, paymentID)
		if err != nil {
			return uuid.Nil, err
		}
		return paymentID, voidEntry(ctx, tx, actor, payment.ledgerEntry)
	})
}

func voidEntry(ctx context.Context, tx *database.Tx, actor auth.Actor, entry ledgerEntry) error {
	kind := api.PaymentKind(entry.Kind)
	if kind == api.PaymentKindRefund || entry.VoidedAt != nil {
		return ErrNotVoidable
	}
	undoEffects := lo.Ternary(kind == api.PaymentKindSale, undoSale, undoDeposit)
	if err := undoEffects(ctx, tx, actor.Business, entry); err != nil {
		return err
	}
	if err := tx.MarkPaymentVoided(ctx, store.MarkPaymentVoidedParams{BusinessID: actor.Business.ID, ID: entry.ID, Now: tx.Now}); err != nil {
		return fmt.Errorf("mark payment %s voided: %w", entry.ID, err)
	}
	if entry.TotalAgorot == 0 {
		return nil
	}
	return insertEntry(ctx, tx, actor, entry.newRefund())
}

func undoSale(ctx context.Context, tx *database.Tx, business store.Business, sale ledgerEntry) error {
	if err := addRedeemedVisits(ctx, tx, business.ID, sale.lines, -1); err != nil {
		return err
	}
	if err := tx.VoidPunchCards(ctx, store.VoidPunchCardsParams{BusinessID: business.ID, PaymentID: sale.ID}); err != nil {
		return fmt.Errorf("void punch cards of sale %s: %w", sale.ID, err)
	}
	if sale.AppointmentID == nil {
		return nil
	}
	return reopenAppointment(ctx, tx, business, *sale.AppointmentID, sale.TotalAgorot-sale.ReceivedAgorot)
}

// reopenAppointment makes the appointment chargeable again. Its deposit becomes the voided sale's credit
// plus any excess that was not refunded yet.
func reopenAppointment(ctx context.Context, tx *database.Tx, business store.Business, appointmentID uuid.UUID, creditAgorot int) error {
	current, err := appointment.Get(ctx, tx.Queries, business, appointmentID)
	if err != nil {
		return err
	}
	status := lo.Ternary(tx.Now.Before(current.StartsAt), api.AppointmentStatusBooked, api.AppointmentStatusArrived)
	reopened, err := appointment.SetStatus(ctx, tx, business, current, appointment.StatusChange{Status: status})
	depositAgorot := creditAgorot + lo.Ternary(current.DepositStatus == api.DepositStatusRefundDue, current.DepositAgorot, 0)
	if err == nil && depositAgorot > 0 {
		_, err = appointment.SetDeposit(ctx, tx, business, reopened, api.DepositStatusPaid, depositAgorot)
	}
	return err
}

// undoDeposit returns ErrDepositInUse once any of the deposit was credited to a sale or refunded.
func undoDeposit(ctx context.Context, tx *database.Tx, business store.Business, deposit ledgerEntry) error {
	current, err := appointment.Get(ctx, tx.Queries, business, *deposit.AppointmentID)
	if err != nil {
		return err
	}
	isRefunded := current.DepositStatus == api.DepositStatusRefunded || current.DepositAgorot != deposit.TotalAgorot
	if isRefunded || current.Status == api.AppointmentStatusCompleted {
		return ErrDepositInUse
	}
	_, err = appointment.SetDeposit(ctx, tx, business, current, api.DepositStatusNone, current.DepositAgorot)
	return err
}
