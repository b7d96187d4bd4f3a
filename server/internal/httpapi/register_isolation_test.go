package httpapi_test

import (
	"net/http"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"

	"kavua/server/api"
	"kavua/server/internal/register"
)

// newPaymentIsolationCase calls a path under another business's sale.
func newPaymentIsolationCase(method, pathSuffix string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		assertNotFound(t, own.sendRequest(t, method, getPaymentPath(other.createSale(t, other.newSaleDraft()).ID)+pathSuffix, nil))
	}
}

// newDepositIsolationCase calls a path under another business's claimed hold.
func newDepositIsolationCase(method, pathSuffix string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		body := lo.Ternary(method == http.MethodPost, []byte(`{"method": "bit", "amountAgorot": 5000}`), nil)
		assertNotFound(t, own.sendRequest(t, method, getAppointmentPath(other.createClaimedHold(t).appointmentID)+pathSuffix, body))
	}
}

func init() {
	registerIsolationCases(map[string]isolationCase{
		"getPayment":            newPaymentIsolationCase(http.MethodGet, ""),
		"voidPayment":           newPaymentIsolationCase(http.MethodPost, "/void"),
		"getReceiptCopy":        newPaymentIsolationCase(http.MethodGet, "/receipt.pdf"),
		"issueReceiptFile":      newPaymentIsolationCase(http.MethodPost, "/receipt-files"),
		"sendReceipt":           newPaymentIsolationCase(http.MethodPost, "/receipt-messages"),
		"getAppointmentBilling": newDepositIsolationCase(http.MethodGet, "/billing"),
		"requestDeposit":        newDepositIsolationCase(http.MethodPost, "/deposit-request"),
		"waiveDeposit":          newDepositIsolationCase(http.MethodDelete, "/deposit-request"),
		"recordDeposit":         newDepositIsolationCase(http.MethodPost, "/deposit"),
		"restoreBooking":        newDepositIsolationCase(http.MethodPost, "/restoration"),
		"refundDeposit":         newDepositIsolationCase(http.MethodPost, "/deposit-refund"),
		"rejectDepositClaim":    newDepositIsolationCase(http.MethodDelete, "/deposit-claim"),
		"previewSale": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.post(t, "/sale-preview", own.withClient(other.client).newSaleDraft()))
			assertFieldError(t, own.post(t, "/sale-preview", other.withClient(own.client).newSaleDraft()), "lines.0.itemId")
		},
		"createSale": func(t *testing.T, own, other testBusiness) {
			draft := own.newSaleDraft()
			draft.Lines[0].StaffID = &other.staffID
			assertFieldError(t, own.postSale(t, draft, newBitTender(200_00)), "lines.0.staffId")
			assertNotFound(t, own.postSale(t, register.NewAppointmentDraft(other.bookWithDeposit(t, 50_00)), newBitTender(200_00)))
			assert.Equal(t, 1, own.createSale(t, own.newSaleDraft()).Receipt.Number)
		},
		"listPayments": func(t *testing.T, own, other testBusiness) {
			other.createSale(t, other.newSaleDraft())
			for _, query := range []string{"", "&search=Noa", "&search=1"} {
				assert.Equal(t, api.PaymentPage{Payments: []api.Payment{}, MethodTotals: []api.MethodTotal{}}, own.listPayments(t, query))
			}
		},
		"listPunchCards": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.get(t, other.getPunchCardsPath()))
		},
		"listDepositTasks": func(t *testing.T, own, other testBusiness) {
			other.cancelAppointment(t, other.bookWithDeposit(t, 50_00).ID, "business")
			other.createClaimedHold(t)
			assert.Empty(t, own.listDepositTaskKinds(t))
		},
		"getPaymentSettings": func(t *testing.T, own, other testBusiness) {
			requireSuccess(t, other.putPaymentSettings(t))
			assertOmits(t, own.get(t, "/payment-settings"), "123456782")
		},
		"updatePaymentSettings": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, "/payment-settings", func() apiResponse { return own.putPaymentSettings(t) })
		},
		"getLinkedDeposit": func(t *testing.T, own, other testBusiness) {
			requireSuccess(t, other.putPaymentSettings(t, func(input *api.PaymentSettingsInput) { input.PaymentDetails.BankDetails = "Other bank" }))
			assertOmits(t, other.get(t, own.createClaimedHold(t).linkPath+"/deposit"), "Other bank")
		},
		"claimDepositPaid": func(t *testing.T, own, other testBusiness) {
			other.createClaimedHold(t)
			assertUnchanged(t, other, "/deposit-tasks", func() apiResponse { return own.postDepositClaim(t, own.createDepositHold(t, getTuesdayTime("10:00"))) })
		},
		"getLinkedReceipt": func(t *testing.T, own, other testBusiness) {
			other.sellPunchCard(t, 5, 0)
			assertOmits(t, other.get(t, own.sendReceipt(t, own.createSale(t, own.newSaleDraft()).ID)+"/receipt"), "Haircut card")
		},
		"getLinkedReceiptFile": func(t *testing.T, own, other testBusiness) {
			other.createSale(t, other.newSaleDraft())
			assertNotFound(t, other.get(t, own.bookOnline(t, getTuesdayTime("10:00"))+"/receipt.pdf"))
		},
		"listProducts": func(t *testing.T, own, other testBusiness) {
			productID := other.createProduct(t).ID
			assertOmits(t, own.get(t, "/products"), productID.String())
		},
		"createProduct": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, "/products", func() apiResponse { return own.post(t, "/products", api.ProductInput{Name: "Wax"}) })
		},
		"updateProduct": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.put(t, "/products/"+other.createProduct(t).ID.String(), api.ProductInput{Name: "Wax"}))
		},
		"deleteProduct": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/products/"+other.createProduct(t).ID.String()))
		},
		"listPunchCardPackages": func(t *testing.T, own, other testBusiness) {
			packageID := other.createPackageLine(t, 5, 0).ItemID
			assertOmits(t, own.get(t, "/punch-card-packages"), packageID.String())
		},
		"createPunchCardPackage": func(t *testing.T, own, other testBusiness) {
			assertFieldError(t, own.post(t, "/punch-card-packages", other.newPackageInput(5, 0)), "serviceId")
		},
		"updatePunchCardPackage": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.put(t, "/punch-card-packages/"+other.createPackageLine(t, 5, 0).ItemID.String(), own.newPackageInput(5, 0)))
		},
		"deletePunchCardPackage": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/punch-card-packages/"+other.createPackageLine(t, 5, 0).ItemID.String()))
		},
	})
}
