package register

import (
	"context"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/money"
)

// DepositWrite is a deposit action in which money moves.
type DepositWrite struct {
	Action        api.DepositAction
	AppointmentID uuid.UUID
	Tender        api.Tender
}

// RunOnce runs write on the locked appointment if it allows the action, at most once per idempotencyKey.
// It returns the payment whose ID write returns.
func (w DepositWrite) RunOnce(ctx context.Context, db *database.DB, actor auth.Actor, idempotencyKey string, write func(tx *database.Tx, current appointment.Appointment) (uuid.UUID, error)) (api.Payment, error) {
	if w.Tender.Method == api.PaymentMethodDepositCredit {
		return api.Payment{}, apperror.NewFieldError("method", "invalid", nil)
	}
	return writePaymentOnce(ctx, db, actor, idempotencyKey, w, func(tx *database.Tx) (uuid.UUID, error) {
		current, err := startDepositAction(ctx, tx, actor.Business, w.AppointmentID, w.Action)
		if err != nil {
			return uuid.Nil, err
		}
		return write(tx, current)
	})
}

func (s *Service) RecordDeposit(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, idempotencyKey string, tender api.Tender) (api.Payment, error) {
	request := DepositWrite{Action: api.DepositActionRecord, AppointmentID: appointmentID, Tender: tender}
	return request.RunOnce(ctx, s.db, actor, idempotencyKey, func(tx *database.Tx, current appointment.Appointment) (uuid.UUID, error) {
		return AcceptDeposit(ctx, tx, actor, current, tender)
	})
}

// AcceptDeposit marks the deposit paid, books the appointment if it is or was a hold, and sends the receipt.
func AcceptDeposit(ctx context.Context, tx *database.Tx, actor auth.Actor, current appointment.Appointment, tender api.Tender) (paymentID uuid.UUID, err error) {
	deposit := newDeposit(current, tender)
	if err := insertEntry(ctx, tx, actor, deposit); err != nil {
		return uuid.Nil, err
	}
	paid, err := appointment.SetDeposit(ctx, tx, actor.Business, current, api.DepositStatusPaid, tender.AmountAgorot)
	if err != nil {
		return uuid.Nil, err
	}
	if current.DepositStatus == api.DepositStatusRequested {
		if err := confirmHold(ctx, tx, actor.Business, paid, api.DepositStatusPaid); err != nil {
			return uuid.Nil, err
		}
	}
	_, err = queueReceipt(ctx, tx, actor.Business, deposit.ID)
	return deposit.ID, err
}

// RefundDeposit records that the money was sent back. A forfeited deposit can be refunded too.
func (s *Service) RefundDeposit(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID, idempotencyKey string, tender api.Tender) (api.Payment, error) {
	request := DepositWrite{Action: api.DepositActionRefund, AppointmentID: appointmentID, Tender: tender}
	return request.RunOnce(ctx, s.db, actor, idempotencyKey, func(tx *database.Tx, current appointment.Appointment) (uuid.UUID, error) {
		deposit, err := ensureRefundableDeposit(ctx, tx, actor, current, tender)
		if err != nil {
			return uuid.Nil, err
		}
		refund := deposit.withTender(tender).newRefund()
		if err := insertEntry(ctx, tx, actor, refund); err != nil {
			return uuid.Nil, err
		}
		_, err = appointment.SetDeposit(ctx, tx, actor.Business, current, api.DepositStatusRefunded, tender.AmountAgorot)
		return refund.ID, err
	})
}

// ensureRefundableDeposit returns the deposit that tender refunds. The money of an unreviewed claim was
// never recorded, so it is recorded first and the two payments cancel out.
func ensureRefundableDeposit(ctx context.Context, tx *database.Tx, actor auth.Actor, current appointment.Appointment, tender api.Tender) (ledgerEntry, error) {
	if current.DepositStatus == api.DepositStatusRequested {
		deposit := newDeposit(current, tender)
		return deposit, insertEntry(ctx, tx, actor, deposit)
	}
	if tender.AmountAgorot != current.DepositAgorot {
		return ledgerEntry{}, ErrTendersMismatch.WithData(apperror.Data{"Amount": money.Format(current.DepositAgorot)})
	}
	return getDeposit(ctx, tx.Queries, actor.Business.ID, current.ID)
}

// newDeposit attributes the deposit to the appointment's most expensive item.
func newDeposit(current appointment.Appointment, tender api.Tender) ledgerEntry {
	item := lo.MaxBy(current.Items, func(a, b api.AppointmentItem) bool { return a.PriceAgorot > b.PriceAgorot })
	line := store.PaymentLine{Kind: string(api.PaymentLineKindDeposit), Description: item.ServiceName, StaffID: item.StaffID, ServiceID: &item.ServiceID, Quantity: 1}
	payment := store.Payment{ID: uuid.New(), Kind: string(api.PaymentKindDeposit), ClientID: &current.ClientID, AppointmentID: &current.ID}
	return ledgerEntry{Payment: payment, lines: []store.PaymentLine{line}}.withTender(tender)
}

// withTender returns a copy of a deposit whose one line and one tender have the amount of tender.
func (e ledgerEntry) withTender(tender api.Tender) ledgerEntry {
	line := e.lines[0]
	line.UnitPriceAgorot, line.ReceivedAgorot = tender.AmountAgorot, tender.AmountAgorot
	e.TotalAgorot, e.ReceivedAgorot = tender.AmountAgorot, tender.AmountAgorot
	e.lines, e.tenders = []store.PaymentLine{line}, []store.PaymentTender{toTenderRow(tender)}
	return e
}
