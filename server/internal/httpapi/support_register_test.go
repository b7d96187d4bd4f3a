package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kavua/server/api"
	"kavua/server/internal/register"
)

// allPaymentsPath lists the payments of every date that a test reaches.
const allPaymentsPath = "/payments?from=2027-01-01&to=2028-12-31"

func getPaymentPath(paymentID uuid.UUID) string {
	return "/payments/" + paymentID.String()
}

func newBitTender(amountAgorot int) api.Tender {
	return api.Tender{Method: api.PaymentMethodBit, AmountAgorot: amountAgorot}
}

func newSaleLine(kind api.SaleLineKind, itemID uuid.UUID, priceAgorot int) api.SaleLineInput {
	return api.SaleLineInput{Kind: kind, ItemID: itemID, Quantity: 1, UnitPriceAgorot: priceAgorot}
}

// newSaleDraft sells b.service to b.client, without an appointment.
func (b testBusiness) newSaleDraft() api.SaleDraft {
	return api.SaleDraft{ClientID: &b.client.ID, Lines: []api.SaleLineInput{newSaleLine(api.SaleLineKindService, b.service.ID, b.service.PriceAgorot)}}
}

func (b testBusiness) previewSale(t *testing.T, draft api.SaleDraft) api.SalePreview {
	t.Helper()
	return decodeResponse[api.SalePreview](t, b.post(t, "/sale-preview", draft))
}

// newSaleInput pays the draft with its deposit credit, and the rest by Bit.
func (b testBusiness) newSaleInput(t *testing.T, draft api.SaleDraft) api.SaleInput {
	t.Helper()
	preview := b.previewSale(t, draft)
	tenders := []api.Tender{{Method: api.PaymentMethodDepositCredit, AmountAgorot: preview.DepositCreditAgorot}, newBitTender(preview.DueAgorot)}
	return api.SaleInput{Draft: draft, Tenders: omitEmptyTenders(tenders)}
}

func omitEmptyTenders(tenders []api.Tender) []api.Tender {
	return lo.Filter(tenders, func(tender api.Tender, _ int) bool { return tender.AmountAgorot > 0 })
}

func (b testBusiness) postSale(t *testing.T, draft api.SaleDraft, tenders ...api.Tender) apiResponse {
	t.Helper()
	return b.post(t, "/sales", api.SaleInput{Draft: draft, Tenders: append([]api.Tender{}, tenders...)})
}

func (b testBusiness) createSale(t *testing.T, draft api.SaleDraft) api.Payment {
	t.Helper()
	return decodeResponse[api.Payment](t, b.post(t, "/sales", b.newSaleInput(t, draft)))
}

func (b testBusiness) chargeAppointment(t *testing.T, appointment api.Appointment) api.Payment {
	t.Helper()
	return b.createSale(t, register.NewAppointmentDraft(appointment))
}

func (b testBusiness) postVoid(t *testing.T, paymentID uuid.UUID) apiResponse {
	t.Helper()
	return b.post(t, getPaymentPath(paymentID)+"/void", nil)
}

func (b testBusiness) voidPayment(t *testing.T, paymentID uuid.UUID) api.Payment {
	t.Helper()
	return decodeResponse[api.Payment](t, b.postVoid(t, paymentID))
}

// listPayments appends query, such as "&search=Noa", to allPaymentsPath.
func (b testBusiness) listPayments(t *testing.T, query string) api.PaymentPage {
	t.Helper()
	return decodeResponse[api.PaymentPage](t, b.get(t, allPaymentsPath+query))
}

func (b testBusiness) recordDeposit(t *testing.T, appointmentID uuid.UUID, amountAgorot int) api.Payment {
	t.Helper()
	return decodeResponse[api.Payment](t, b.post(t, getAppointmentPath(appointmentID)+"/deposit", newBitTender(amountAgorot)))
}

func (b testBusiness) postDepositRefund(t *testing.T, appointmentID uuid.UUID, amountAgorot int) apiResponse {
	t.Helper()
	return b.post(t, getAppointmentPath(appointmentID)+"/deposit-refund", newBitTender(amountAgorot))
}

// bookWithDeposit books Tuesday 10:00 and records its deposit.
func (b testBusiness) bookWithDeposit(t *testing.T, amountAgorot int) api.Appointment {
	t.Helper()
	appointment := b.createAppointment(t, getTuesdayTime("10:00"))
	b.recordDeposit(t, appointment.ID, amountAgorot)
	return b.getAppointment(t, appointment.ID)
}

// testHold is an online booking whose ₪50 deposit is unpaid.
type testHold struct {
	appointmentID uuid.UUID
	linkPath      string
}

func (b testBusiness) createDepositHold(t *testing.T, startsAt string) testHold {
	t.Helper()
	linkPath := b.withService(t, func(service *api.ServiceInput) { service.DepositAgorot = 50_00 }).bookOnline(t, startsAt)
	date := startsAt[:len("2027-01-12")]
	appointment := lo.Must(lo.Find(b.getCalendar(t, date, date).Appointments, func(appointment api.Appointment) bool {
		return appointment.StartsAt.Equal(parseTime(t, startsAt))
	}))
	return testHold{appointmentID: appointment.ID, linkPath: linkPath}
}

func (b testBusiness) postDepositClaim(t *testing.T, hold testHold) apiResponse {
	t.Helper()
	return b.server.newClient().post(t, hold.linkPath+"/deposit-claim", nil)
}

// createClaimedHold holds Tuesday 10:00 for a client who has pressed "I've paid".
func (b testBusiness) createClaimedHold(t *testing.T) testHold {
	t.Helper()
	hold := b.createDepositHold(t, getTuesdayTime("10:00"))
	requireSuccess(t, b.postDepositClaim(t, hold))
	return hold
}

func (b testBusiness) getBilling(t *testing.T, appointmentID uuid.UUID) api.AppointmentBilling {
	t.Helper()
	return decodeResponse[api.AppointmentBilling](t, b.get(t, getAppointmentPath(appointmentID)+"/billing"))
}

func (b testBusiness) listDepositTaskKinds(t *testing.T) []api.DepositTaskKind {
	t.Helper()
	tasks := decodeResponse[[]api.DepositTask](t, b.get(t, "/deposit-tasks"))
	return lo.Map(tasks, func(task api.DepositTask, _ int) api.DepositTaskKind { return task.Kind })
}

func (b testBusiness) createProduct(t *testing.T) api.Product {
	t.Helper()
	return decodeResponse[api.Product](t, b.post(t, "/products", api.ProductInput{Name: "Argan oil", PriceAgorot: 70_00}))
}

// newPackageInput describes ₪800 for visits of b.service. With validityMonths 0, its cards never expire.
func (b testBusiness) newPackageInput(visitCount, validityMonths int) api.PunchCardPackageInput {
	return api.PunchCardPackageInput{
		Name: "Haircut card", ServiceID: b.service.ID, VisitCount: visitCount, PriceAgorot: 800_00, ValidityMonths: lo.EmptyableToPtr(validityMonths),
	}
}

func (b testBusiness) createPackageLine(t *testing.T, visitCount, validityMonths int) api.SaleLineInput {
	t.Helper()
	created := decodeResponse[api.PunchCardPackage](t, b.post(t, "/punch-card-packages", b.newPackageInput(visitCount, validityMonths)))
	return newSaleLine(api.SaleLineKindPunchCard, created.ID, created.PriceAgorot)
}

func (b testBusiness) sellPunchCard(t *testing.T, visitCount, validityMonths int) api.Payment {
	t.Helper()
	return b.createSale(t, api.SaleDraft{ClientID: &b.client.ID, Lines: []api.SaleLineInput{b.createPackageLine(t, visitCount, validityMonths)}})
}

func (b testBusiness) getPunchCardsPath() string {
	return b.getClientFilePath() + "/punch-cards"
}

// listPunchCards returns the cards of b.client, newest first.
func (b testBusiness) listPunchCards(t *testing.T) []api.PunchCard {
	t.Helper()
	return decodeResponse[[]api.PunchCard](t, b.get(t, b.getPunchCardsPath()))
}

// putPaymentSettings saves the settings of a licensed dealer with 18% VAT, as changed by edits.
func (b testBusiness) putPaymentSettings(t *testing.T, edits ...func(*api.PaymentSettingsInput)) apiResponse {
	t.Helper()
	input := api.PaymentSettingsInput{DealerType: api.DealerTypeLicensed, TaxID: "123456782", VatBasisPoints: 1800, FirstReceiptNumber: 1}
	for _, edit := range edits {
		edit(&input)
	}
	return b.put(t, "/payment-settings", input)
}

func (b testBusiness) assertDeposit(t *testing.T, appointmentID uuid.UUID, expectedStatus api.DepositStatus, expectedAgorot int) {
	t.Helper()
	appointment := b.getAppointment(t, appointmentID)
	assert.Equal(t, expectedStatus, appointment.DepositStatus)
	assert.Equal(t, expectedAgorot, appointment.DepositAgorot)
}
