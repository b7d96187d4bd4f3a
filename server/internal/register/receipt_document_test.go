package register

import (
	"strings"
	"testing"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kavua/server/api"
	"kavua/server/internal/database/store"
	"kavua/server/internal/pdf"
)

// textRecorder keeps each row as its cells joined by " | ".
type textRecorder struct{ rows []string }

func (r *textRecorder) AddText(text string, _ pdf.Style) { r.rows = append(r.rows, text) }
func (r *textRecorder) AddRule()                         {}
func (r *textRecorder) AddSpace(float64)                 {}

func (r *textRecorder) AddRow(cells ...pdf.Cell) {
	r.rows = append(r.rows, strings.Join(lo.Map(cells, func(cell pdf.Cell, _ int) string { return cell.Text }), " | "))
}

func listPrintedRows(document receiptDocument, isOriginal bool) []string {
	var recorder textRecorder
	document.addContent(&recorder, isOriginal)
	return recorder.rows
}

func newTaxInvoice() receiptDocument {
	return receiptDocument{
		Receipt: store.Receipt{
			Number: 7, DocumentType: string(api.DocumentTypeTaxInvoiceReceipt), Language: api.LanguageEn, ClientName: "Noa Cohen",
			BusinessName: "Studio Dana", BusinessAddress: "12 Example St", BusinessPhone: "+972502345678",
			TaxID: "123456782", VatBasisPoints: 1800, VatAgorot: 19_83,
		},
		payment: api.Payment{
			Date:           civil.Date{Year: 2027, Month: 1, Day: 12},
			Lines:          []api.PaymentLine{{Description: "Haircut", Quantity: 1, UnitPriceAgorot: 200_00}},
			SubtotalAgorot: 200_00, DiscountPercent: new(10), DiscountAgorot: 20_00, TotalAgorot: 180_00, ReceivedAgorot: 130_00,
			Tenders: []api.Tender{
				{Method: api.PaymentMethodDepositCredit, AmountAgorot: 50_00},
				{Method: api.PaymentMethodBit, AmountAgorot: 130_00, Reference: new("48213")},
			},
		},
	}
}

func TestTaxInvoicePrintsEveryRequiredField(t *testing.T) {
	assert.Equal(t, []string{
		"Studio Dana",
		"Licensed dealer 123456782",
		"12 Example St",
		"050-234-5678",
		"Tax invoice-receipt no. 7 | Original",
		"To | Noa Cohen",
		"Date | 12/01/2027",
		"Item | Quantity | Price | Amount",
		"Haircut | 1 | ₪200.00 | ₪200.00",
		"Subtotal | ₪200.00",
		"Less 10% discount | ₪20.00",
		"Total | ₪180.00",
		"Payment method | Reference | Amount",
		"Deposit paid earlier |  | ₪50.00",
		"Bit | 48213 | ₪130.00",
		"Before VAT | ₪110.17",
		"VAT 18% | ₪19.83",
		"Total received | ₪130.00",
		"Issued with Kavua",
	}, listPrintedRows(newTaxInvoice(), true))
}

func TestExemptReceiptPrintsNoVAT(t *testing.T) {
	document := newTaxInvoice()
	document.DocumentType = string(api.DocumentTypeReceipt)

	rows := listPrintedRows(document, true)

	assert.Subset(t, rows, []string{"Exempt dealer 123456782", "Receipt no. 7 | Original"})
	assert.NotContains(t, strings.Join(rows, "\n"), "VAT")
}

func TestCreditNoteNamesRefundedDocument(t *testing.T) {
	document := newTaxInvoice()
	document.refundedReceipt = new(document.Receipt)
	document.Number, document.DocumentType, document.VatAgorot = 8, string(api.DocumentTypeCreditNote), -19_83
	document.payment.Kind, document.payment.ReceivedAgorot = api.PaymentKindRefund, -130_00

	assert.Subset(t, listPrintedRows(document, true), []string{
		"Credit note no. 8 | Original", "Refund of | Tax invoice-receipt no. 7", "VAT 18% | ₪19.83", "Total refunded | ₪130.00",
	})
}

func TestHebrewCopyIsMarked(t *testing.T) {
	document := newTaxInvoice()
	document.Language = api.LanguageHe

	assert.Contains(t, listPrintedRows(document, false), "חשבונית מס/קבלה מס׳ 7 | העתק")
}

func TestVoidedDocumentIsMarked(t *testing.T) {
	document := newTaxInvoice()
	document.payment.IsVoided = true

	assert.Contains(t, listPrintedRows(document, false), "Status | VOIDED")
}
