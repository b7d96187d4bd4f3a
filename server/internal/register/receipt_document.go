package register

import (
	"cmp"
	"strconv"
	"time"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/contact"
	"kavua/server/internal/database/store"
	"kavua/server/internal/i18n"
	"kavua/server/internal/money"
	"kavua/server/internal/pdf"
)

const sectionGap = 22

var (
	mutedStyle    = pdf.Style{IsMuted: true}
	endStyle      = pdf.Style{Alignment: pdf.AlignEnd}
	mutedEndStyle = pdf.Style{IsMuted: true, Alignment: pdf.AlignEnd}
	totalStyle    = pdf.Style{Size: 13, IsBold: true}
)

// typesetter is the part of pdf.Document that a receipt uses.
type typesetter interface {
	AddText(text string, style pdf.Style)
	AddRow(cells ...pdf.Cell)
	AddRule()
	AddSpace(height float64)
}

// receiptDocument holds all that a receipt prints. Only the mark of a void can change after it is issued.
type receiptDocument struct {
	store.Receipt
	payment         api.Payment
	refundedReceipt *store.Receipt
}

func (d receiptDocument) renderPDF(isOriginal bool) ([]byte, error) {
	page := pdf.NewDocument(d.Language)
	d.addContent(page, isOriginal)
	return page.Render()
}

func (d receiptDocument) addContent(page typesetter, isOriginal bool) {
	d.addIssuer(page)
	d.addHeading(page, isOriginal)
	d.addLines(page)
	d.addTenders(page)
	page.AddSpace(2 * sectionGap)
	page.AddText(d.translateText("footer", nil), pdf.Style{Size: 8.5, IsMuted: true, Alignment: pdf.AlignCenter})
}

func (d receiptDocument) addIssuer(page typesetter) {
	page.AddText(d.BusinessName, pdf.Style{Size: 22, IsBold: true})
	page.AddText(d.translateText(lo.Ternary(d.includesVAT(), "licensed_dealer", "exempt_dealer"), nil)+" "+d.TaxID, mutedStyle)
	page.AddText(d.BusinessAddress, mutedStyle)
	page.AddText(contact.FormatPhone(d.BusinessPhone), mutedStyle)
	page.AddSpace(sectionGap)
}

func (d receiptDocument) addHeading(page typesetter, isOriginal bool) {
	page.AddRow(
		pdf.Cell{Text: d.formatTitle(d.Receipt), Style: pdf.Style{Size: 16, IsBold: true}, Weight: 4},
		pdf.Cell{Text: d.translateText(lo.Ternary(isOriginal, "original", "copy"), nil), Style: pdf.Style{IsBold: true, Alignment: pdf.AlignEnd}},
	)
	page.AddRule()
	d.addDetail(page, "client", cmp.Or(d.ClientName, d.translateText("walk_in", nil)))
	d.addDetail(page, "date", d.payment.Date.In(time.UTC).Format("02/01/2006"))
	if d.refundedReceipt != nil {
		d.addDetail(page, "refund_of", d.formatTitle(*d.refundedReceipt))
	}
	if d.payment.IsVoided {
		d.addDetail(page, "status", d.translateText("voided", nil))
	}
}

func (d receiptDocument) addDetail(page typesetter, labelID, value string) {
	page.AddRow(pdf.Cell{Text: d.translateText(labelID, nil), Style: mutedStyle}, pdf.Cell{Text: value, Style: pdf.Style{IsBold: true}, Weight: 7})
}

func (d receiptDocument) addLines(page typesetter) {
	addTableHeader(page, d.translateText("item", nil), d.translateText("quantity", nil), d.translateText("price", nil), d.translateText("amount", nil))
	for _, line := range d.payment.Lines {
		addTableRow(page, d.describeLine(line), strconv.Itoa(line.Quantity), money.FormatExact(line.UnitPriceAgorot), money.FormatExact(line.Quantity*line.UnitPriceAgorot))
	}
	if d.payment.DiscountAgorot > 0 {
		discountID := lo.Ternary(d.payment.DiscountPercent == nil, "discount", "discount_percent")
		addTotal(page, d.translateText("subtotal", nil), d.payment.SubtotalAgorot, pdf.Style{})
		addTotal(page, d.translateText(discountID, i18n.Data{"Percent": d.payment.DiscountPercent}), d.payment.DiscountAgorot, pdf.Style{})
	}
	addTotal(page, d.translateText("total", nil), d.payment.TotalAgorot, pdf.Style{IsBold: true})
}

// addTenders shows the VAT of the money that moved. The VAT of deposit credit is on the deposit's document.
func (d receiptDocument) addTenders(page typesetter) {
	addTableHeader(page, d.translateText("method", nil), d.translateText("reference", nil), d.translateText("amount", nil))
	for _, tender := range d.payment.Tenders {
		addTableRow(page, d.translateText("method."+string(tender.Method), nil), lo.FromPtr(tender.Reference), money.FormatExact(tender.AmountAgorot))
	}
	sign, totalID := 1, "received"
	if d.payment.Kind == api.PaymentKindRefund {
		sign, totalID = -1, "refunded"
	}
	if d.includesVAT() {
		addTotal(page, d.translateText("net", nil), sign*(d.payment.ReceivedAgorot-d.VatAgorot), pdf.Style{})
		addTotal(page, d.translateText("vat", i18n.Data{"Percent": float64(d.VatBasisPoints) / 100}), sign*d.VatAgorot, pdf.Style{})
	}
	addTotal(page, d.translateText(totalID, nil), sign*d.payment.ReceivedAgorot, totalStyle)
}

func (d receiptDocument) describeLine(line api.PaymentLine) string {
	switch {
	case line.Kind == api.PaymentLineKindDeposit:
		return d.translateText("deposit_line", i18n.Data{"Service": line.Description})
	case line.PunchCardVisit != nil:
		return d.translateText("redemption_line", i18n.Data{"Service": line.Description, "Visit": *line.PunchCardVisit})
	default:
		return line.Description
	}
}

func (d receiptDocument) formatTitle(receipt store.Receipt) string {
	return d.translateText("title."+receipt.DocumentType, i18n.Data{"Number": receipt.Number})
}

func (d receiptDocument) includesVAT() bool {
	documentType := api.DocumentType(d.DocumentType)
	return documentType == api.DocumentTypeTaxInvoiceReceipt || documentType == api.DocumentTypeCreditNote
}

func (d receiptDocument) translateText(textID string, data i18n.Data) string {
	return i18n.Translate(d.Language, "receipt."+textID, data)
}

func addTableHeader(page typesetter, titles ...string) {
	page.AddSpace(sectionGap)
	page.AddRow(toTableCells(titles, mutedStyle, mutedEndStyle)...)
	page.AddRule()
}

func addTableRow(page typesetter, texts ...string) {
	page.AddRow(toTableCells(texts, pdf.Style{}, endStyle)...)
	page.AddRule()
}

// toTableCells gives the first column half of the row.
func toTableCells(texts []string, firstStyle, otherStyle pdf.Style) []pdf.Cell {
	cells := lo.Map(texts, func(text string, _ int) pdf.Cell { return pdf.Cell{Text: text, Style: otherStyle} })
	cells[0].Style, cells[0].Weight = firstStyle, float64(len(texts)-1)
	return cells
}

func addTotal(page typesetter, label string, agorot int, style pdf.Style) {
	style.Alignment = pdf.AlignEnd
	page.AddRow(pdf.Cell{Text: label, Style: style, Weight: 4}, pdf.Cell{Text: money.FormatExact(agorot), Style: style})
	page.AddSpace(3)
}
