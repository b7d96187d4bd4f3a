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

// ErrTendersMismatch needs Data with "Amount", the money that is due.
var ErrTendersMismatch = apperror.New(apperror.KindInvalid, "tenders_mismatch")

func (s *Service) PreviewSale(ctx context.Context, actor auth.Actor, draft api.SaleDraft) (api.SalePreview, error) {
	sale, err := prepareSale(ctx, s.db.Queries, actor, s.db.Now(), draft)
	return api.SalePreview{
		Lines: toAPILines(sale.lines), SubtotalAgorot: sale.TotalAgorot + sale.DiscountAgorot, DiscountAgorot: sale.DiscountAgorot,
		TotalAgorot: sale.TotalAgorot, DepositCreditAgorot: sale.TotalAgorot - sale.ReceivedAgorot,
		DueAgorot: sale.ReceivedAgorot, RefundDueAgorot: sale.refundDueAgorot,
	}, err
}

// CreateSale records a sale with its receipt, punch cards and redemptions, and completes its appointment.
// It prices the draft under the business's lock, so tenders based on an outdated preview are rejected.
func (s *Service) CreateSale(ctx context.Context, actor auth.Actor, idempotencyKey string, input api.SaleInput) (api.Payment, error) {
	return writePaymentOnce(ctx, s.db, actor, idempotencyKey, input, func(tx *database.Tx) (uuid.UUID, error) {
		sale, err := prepareSale(ctx, tx.Queries, actor, tx.Now, input.Draft)
		if err != nil {
			return uuid.Nil, err
		}
		sale.tenders = database.MapRows(input.Tenders, toTenderRow)
		if err := validateTenders(sale.ledgerEntry); err != nil {
			return uuid.Nil, err
		}
		if err := insertSale(ctx, tx, actor, sale); err != nil {
			return uuid.Nil, err
		}
		if input.SendReceipt {
			_, err = queueReceipt(ctx, tx, actor.Business, sale.ID)
		}
		return sale.ID, err
	})
}

// validateTenders checks the total and the money in it, and thereby the deposit credit.
func validateTenders(entry ledgerEntry) error {
	totalAgorot := lo.SumBy(entry.tenders, func(tender store.PaymentTender) int { return tender.AmountAgorot })
	receivedAgorot := lo.SumBy(entry.tenders, func(tender store.PaymentTender) int { return tender.ReceivedAgorot })
	if totalAgorot != entry.TotalAgorot || receivedAgorot != entry.ReceivedAgorot {
		return ErrTendersMismatch.WithData(apperror.Data{"Amount": money.Format(entry.ReceivedAgorot)})
	}
	return nil
}

func insertSale(ctx context.Context, tx *database.Tx, actor auth.Actor, sale pricedSale) error {
	if err := insertCards(ctx, tx, actor.Business.ID, sale); err != nil {
		return err
	}
	if err := insertEntry(ctx, tx, actor, sale.ledgerEntry); err != nil {
		return err
	}
	if err := addRedeemedVisits(ctx, tx, actor.Business.ID, sale.lines, 1); err != nil {
		return err
	}
	if sale.appointment == nil {
		return nil
	}
	completed, err := appointment.SetStatus(ctx, tx, actor.Business, *sale.appointment, appointment.StatusChange{Status: api.AppointmentStatusCompleted})
	if err == nil && sale.refundDueAgorot > 0 {
		_, err = appointment.SetDeposit(ctx, tx, actor.Business, completed, api.DepositStatusRefundDue, sale.refundDueAgorot)
	}
	return err
}
