package register

import (
	"context"
	"fmt"
	"strconv"
	"strings"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/contact"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
)

// ListPayments returns a page of a date range's payments, and the totals of the whole range.
func (s *Service) ListPayments(ctx context.Context, actor auth.Actor, params api.ListPaymentsParams) (api.PaymentPage, error) {
	if err := localtime.ValidateRange(params.From, params.To, localtime.MaxReportDays); err != nil {
		return api.PaymentPage{}, err
	}
	paymentIDs, err := s.findPaymentIDs(ctx, actor.Business.ID, params)
	if err != nil {
		return api.PaymentPage{}, fmt.Errorf("find payments from %s to %s: %w", params.From, params.To, err)
	}
	paymentIDs, nextCursor := database.SplitPage(paymentIDs, params.Limit, func(id uuid.UUID) uuid.UUID { return id })
	payments, err := loadPayments(ctx, s.db.Queries, actor.Business.ID, paymentIDs)
	if err != nil {
		return api.PaymentPage{}, err
	}
	totals, err := s.db.ListMethodTotals(ctx, store.ListMethodTotalsParams{BusinessID: actor.Business.ID, FirstDate: params.From, LastDate: params.To})
	if err != nil {
		return api.PaymentPage{}, fmt.Errorf("list method totals: %w", err)
	}
	page := api.PaymentPage{Payments: database.MapRows(payments, storedPayment.toAPIPayment), NextCursor: nextCursor, MethodTotals: []api.MethodTotal{}}
	for _, total := range totals {
		page.ReceivedAgorot += total.ReceivedAgorot
		page.MethodTotals = append(page.MethodTotals, api.MethodTotal{Method: api.PaymentMethod(total.Method), ReceivedAgorot: total.ReceivedAgorot})
	}
	return page, nil
}

func (s *Service) findPaymentIDs(ctx context.Context, businessID uuid.UUID, params api.ListPaymentsParams) ([]uuid.UUID, error) {
	rowLimit := database.GetRowLimit(params.Limit)
	search := contact.CleanText(lo.FromPtr(params.Search))
	if search == "" {
		return s.db.ListPaymentIDs(ctx, store.ListPaymentIDsParams{
			BusinessID: businessID, FirstDate: params.From, LastDate: params.To, Cursor: params.Cursor, RowLimit: rowLimit,
		})
	}
	receiptNumber, _ := strconv.Atoi(strings.TrimPrefix(search, "#")) // Other text gives a number that no receipt has.
	return s.db.SearchPaymentIDs(ctx, store.SearchPaymentIDsParams{
		Search: search, ReceiptNumber: receiptNumber,
		BusinessID: businessID, FirstDate: params.From, LastDate: params.To, Cursor: params.Cursor, RowLimit: rowLimit,
	})
}
