package register

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/idempotency"
	"kavua/server/internal/realtime"
)

// lineKindDepositCredit is stored for reports only. The API shows deposit credit as a tender.
const lineKindDepositCredit = "deposit_credit"

// ledgerEntry is a payment with its lines and tenders. Both sum to the same ReceivedAgorot.
type ledgerEntry struct {
	store.Payment
	lines   []store.PaymentLine
	tenders []store.PaymentTender
}

// writePaymentOnce runs write under the business's lock, at most once per idempotencyKey, and returns the
// payment whose ID write returns.
func writePaymentOnce(ctx context.Context, db *database.DB, actor auth.Actor, idempotencyKey string, payload any, write func(tx *database.Tx) (uuid.UUID, error)) (api.Payment, error) {
	request := idempotency.Request{Caller: actor.StaffID.String(), Key: idempotencyKey, Payload: payload}
	paymentID, err := idempotency.RunOnce(ctx, db, request, func(tx *database.Tx) (uuid.UUID, error) {
		if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
			return uuid.Nil, err
		}
		if err := publishChange(ctx, tx, actor.Business.ID); err != nil {
			return uuid.Nil, err
		}
		return write(tx)
	})
	if err != nil {
		return api.Payment{}, err
	}
	payment, err := getPayment(ctx, db.Queries, actor.Business.ID, paymentID)
	return payment.toAPIPayment(), err
}

// insertEntry stores entry as made now by actor, and issues its receipt if money moved.
func insertEntry(ctx context.Context, tx *database.Tx, actor auth.Actor, entry ledgerEntry) error {
	businessID, paidOn := actor.Business.ID, actor.Business.GetDate(tx.Now)
	err := tx.CreatePayment(ctx, store.CreatePaymentParams{
		ID: entry.ID, BusinessID: businessID, Kind: entry.Kind, ClientID: entry.ClientID, AppointmentID: entry.AppointmentID,
		RefundedPaymentID: entry.RefundedPaymentID, DiscountPercent: entry.DiscountPercent, DiscountAgorot: entry.DiscountAgorot,
		TotalAgorot: entry.TotalAgorot, ReceivedAgorot: entry.ReceivedAgorot,
		PaidOn: paidOn, CreatedByStaffID: actor.StaffID, CreatedAt: tx.Now,
	})
	if err != nil {
		return fmt.Errorf("create %s payment: %w", entry.Kind, err)
	}
	for index, line := range entry.lines {
		line.PaymentID, line.SortIndex, line.BusinessID, line.PaidOn = entry.ID, index, businessID, paidOn
		if err := tx.CreatePaymentLine(ctx, store.CreatePaymentLineParams(line)); err != nil {
			return fmt.Errorf("create line %d of payment %s: %w", index, entry.ID, err)
		}
	}
	for index, tender := range entry.tenders {
		tender.PaymentID, tender.SortIndex, tender.BusinessID, tender.PaidOn = entry.ID, index, businessID, paidOn
		if err := tx.CreatePaymentTender(ctx, store.CreatePaymentTenderParams(tender)); err != nil {
			return fmt.Errorf("create tender %d of payment %s: %w", index, entry.ID, err)
		}
	}
	if entry.ReceivedAgorot == 0 {
		return nil
	}
	return insertReceipt(ctx, tx, actor.Business, entry.Payment)
}

// newRefund returns the entry that cancels e in every report.
func (e ledgerEntry) newRefund() ledgerEntry {
	refund := ledgerEntry{Payment: e.Payment}
	refund.ID, refund.Kind, refund.RefundedPaymentID = uuid.New(), string(api.PaymentKindRefund), &e.ID
	refund.ReceivedAgorot = -e.ReceivedAgorot
	for _, line := range e.lines {
		line.ReceivedAgorot, line.PunchCardID = -line.ReceivedAgorot, nil
		refund.lines = append(refund.lines, line)
	}
	for _, tender := range e.tenders {
		tender.ReceivedAgorot = -tender.ReceivedAgorot
		refund.tenders = append(refund.tenders, tender)
	}
	return refund
}

func toTenderRow(tender api.Tender) store.PaymentTender {
	return store.PaymentTender{
		Method: string(tender.Method), Reference: contact.CleanText(lo.FromPtr(tender.Reference)), AmountAgorot: tender.AmountAgorot,
		ReceivedAgorot: lo.Ternary(tender.Method == api.PaymentMethodDepositCredit, 0, tender.AmountAgorot),
	}
}

// publishChange goes to every member, because every member sees punch cards. The event carries no data.
func publishChange(ctx context.Context, tx *database.Tx, businessID uuid.UUID) error {
	return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypePaymentChanged)
}
