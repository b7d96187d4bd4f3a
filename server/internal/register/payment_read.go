package register

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// storedPayment is a ledger entry with the API fields of its client and receipt.
type storedPayment struct {
	ledgerEntry
	clientName     *string
	receipt        *api.Receipt
	canSendReceipt bool
}

func (s *Service) GetPayment(ctx context.Context, actor auth.Actor, paymentID uuid.UUID) (api.Payment, error) {
	payment, err := getPayment(ctx, s.db.Queries, actor.Business.ID, paymentID)
	return payment.toAPIPayment(), err
}

func getPayment(ctx context.Context, queries *store.Queries, businessID, paymentID uuid.UUID) (storedPayment, error) {
	payments, err := loadPayments(ctx, queries, businessID, []uuid.UUID{paymentID})
	if err != nil {
		return storedPayment{}, err
	}
	if len(payments) == 0 {
		return storedPayment{}, apperror.ErrNotFound
	}
	return payments[0], nil
}

// loadPayments reads any number of payments with three queries, newest first.
func loadPayments(ctx context.Context, queries *store.Queries, businessID uuid.UUID, paymentIDs []uuid.UUID) ([]storedPayment, error) {
	if len(paymentIDs) == 0 {
		return nil, nil
	}
	params := store.ListPaymentsByIDParams{BusinessID: businessID, PaymentIds: paymentIDs}
	rows, err := queries.ListPaymentsByID(ctx, params)
	if err != nil {
		return nil, fmt.Errorf("list payments: %w", err)
	}
	lines, err := queries.ListPaymentLines(ctx, store.ListPaymentLinesParams(params))
	if err != nil {
		return nil, fmt.Errorf("list payment lines: %w", err)
	}
	tenders, err := queries.ListPaymentTenders(ctx, store.ListPaymentTendersParams(params))
	if err != nil {
		return nil, fmt.Errorf("list payment tenders: %w", err)
	}
	linesByPaymentID := lo.GroupBy(lines, func(line store.PaymentLine) uuid.UUID { return line.PaymentID })
	tendersByPaymentID := lo.GroupBy(tenders, func(tender store.PaymentTender) uuid.UUID { return tender.PaymentID })
	return database.MapRows(rows, func(row store.ListPaymentsByIDRow) storedPayment {
		entry := ledgerEntry{Payment: row.Payment, lines: linesByPaymentID[row.Payment.ID], tenders: tendersByPaymentID[row.Payment.ID]}
		payment := storedPayment{ledgerEntry: entry, clientName: row.ClientName}
		if row.ReceiptNumber != nil {
			payment.canSendReceipt = row.IsClientReachable
			payment.receipt = &api.Receipt{
				Number: *row.ReceiptNumber, DocumentType: api.DocumentType(*row.DocumentType), VatBasisPoints: *row.VatBasisPoints, VatAgorot: *row.VatAgorot,
			}
		}
		return payment
	}), nil
}

func (p storedPayment) toAPIPayment() api.Payment {
	return api.Payment{
		ID: p.ID, Kind: api.PaymentKind(p.Kind), Date: p.PaidOn, CreatedAt: p.CreatedAt.UTC(), CreatedByStaffID: p.CreatedByStaffID,
		ClientID: p.ClientID, ClientName: p.clientName, AppointmentID: p.AppointmentID, RefundedPaymentID: p.RefundedPaymentID,
		Lines: toAPILines(p.lines), Tenders: database.MapRows(p.tenders, toAPITender),
		SubtotalAgorot: p.TotalAgorot + p.DiscountAgorot, DiscountPercent: p.DiscountPercent, DiscountAgorot: p.DiscountAgorot,
		TotalAgorot: p.TotalAgorot, ReceivedAgorot: p.ReceivedAgorot,
		IsVoided: p.VoidedAt != nil, Receipt: p.receipt, CanSendReceipt: p.canSendReceipt,
	}
}

func toAPILines(lines []store.PaymentLine) []api.PaymentLine {
	return lo.FilterMap(lines, func(line store.PaymentLine, _ int) (api.PaymentLine, bool) {
		return api.PaymentLine{
			Kind: api.PaymentLineKind(line.Kind), Description: line.Description, StaffID: line.StaffID,
			Quantity: line.Quantity, UnitPriceAgorot: line.UnitPriceAgorot, PunchCardVisit: line.PunchCardVisit,
		}, line.Kind != lineKindDepositCredit
	})
}

func toAPITender(tender store.PaymentTender) api.Tender {
	return api.Tender{Method: api.PaymentMethod(tender.Method), AmountAgorot: tender.AmountAgorot, Reference: lo.EmptyableToPtr(tender.Reference)}
}
