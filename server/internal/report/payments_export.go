package report

import (
	"bytes"
	"context"
	"fmt"
	"slices"
	"strings"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/spreadsheet"
)

// tenderRow is one tender with the columns of its payment and receipt.
type tenderRow = store.ListPaymentsForExportRow

var (
	methodColumns = []string{"cash", "bit", "paybox", "transfer", "card_terminal"}
	columns       = slices.Concat(
		[]string{"date", "number", "document", "client", "description", "net", "vat", "total"},
		methodColumns,
		[]string{"reference", "note"},
	)
)

// ExportPayments returns a workbook with one row per document, in number order. Refunds are negative, so
// the total column sums to the period's revenue.
func (s *Service) ExportPayments(ctx context.Context, actor auth.Actor, language api.Language, period Period) (*bytes.Buffer, error) {
	if err := period.validateRange(); err != nil {
		return nil, err
	}
	rows, err := s.db.ListPaymentsForExport(ctx, store.ListPaymentsForExportParams{BusinessID: actor.Business.ID, FirstDate: period.From, LastDate: period.To})
	if err != nil {
		return nil, fmt.Errorf("list payments from %s to %s: %w", period.From, period.To, err)
	}
	documents := lo.PartitionBy(rows, func(row tenderRow) int { return row.Number })
	return spreadsheet.EncodeXLSX(spreadsheet.Table{
		Language:  language,
		HeaderIDs: lo.Map(columns, func(column string, _ int) string { return "report.column." + column }),
		Rows:      lo.Map(documents, func(tenders []tenderRow, _ int) []any { return toDocumentCells(language, tenders) }),
	})
}

func toDocumentCells(language api.Language, tenders []tenderRow) []any {
	document := tenders[0]
	cells := []any{
		document.PaidOn, document.Number, i18n.Translate(language, "report.document."+document.DocumentType, nil),
		document.ClientName, strings.Join(document.Descriptions, ", "),
		spreadsheet.Agorot(document.ReceivedAgorot - document.VatAgorot), spreadsheet.Agorot(document.VatAgorot), spreadsheet.Agorot(document.ReceivedAgorot),
	}
	amountsByMethod := map[string]spreadsheet.Agorot{}
	for _, tender := range tenders {
		amountsByMethod[tender.Method] += spreadsheet.Agorot(tender.TenderAgorot)
	}
	for _, method := range methodColumns {
		cells = append(cells, amountsByMethod[method])
	}
	references := lo.FilterMap(tenders, func(tender tenderRow, _ int) (string, bool) { return tender.Reference, tender.Reference != "" })
	return append(cells, strings.Join(references, ", "), describeReversal(language, document))
}

// describeReversal returns an empty string unless the document is voided or refunds another.
func describeReversal(language api.Language, document tenderRow) string {
	switch {
	case document.RefundedNumber != 0:
		return i18n.Translate(language, "report.refund_of", i18n.Data{"Number": document.RefundedNumber})
	case document.VoidedAt != nil:
		return i18n.Translate(language, "report.voided", nil)
	default:
		return ""
	}
}
