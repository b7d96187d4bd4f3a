package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func init() {
	registerIsolationCases(map[string]isolationCase{
		"getReport": func(t *testing.T, own, other testBusiness) {
			const query = "?from=2027-01-11&to=2027-01-12"
			other.createSale(t, other.newSaleDraft())
			own.server.setClock(t, getTuesdayTime("09:00"))
			expectedReport := own.getReport(t, query)
			other.chargeAppointment(t, other.createAppointment(t, getTuesdayTime("10:00")))
			assert.Equal(t, expectedReport, own.getReport(t, query))
		},
		"exportPayments": func(t *testing.T, own, other testBusiness) {
			other.createSale(t, other.newSaleDraft())
			assert.Empty(t, own.listExportedColumn(t, "Total"))
		},
	})
}
