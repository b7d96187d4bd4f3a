package httpapi_test

import (
	"bytes"
	"testing"

	"github.com/samber/lo"
	"github.com/xuri/excelize/v2"

	"kavua/server/api"
)

const januaryQuery = "?from=2027-01-01&to=2027-01-31"

func (m testMember) getReport(t *testing.T, query string) api.Report {
	t.Helper()
	return decodeResponse[api.Report](t, m.get(t, "/reports"+query))
}

// listExportedPayments returns the rows of January's spreadsheet as it displays them, the header first.
func (m testMember) listExportedPayments(t *testing.T) [][]string {
	t.Helper()
	response := m.get(t, "/reports/payments"+januaryQuery)
	requireSuccess(t, response)
	workbook := lo.Must(excelize.OpenReader(bytes.NewReader(response.body)))
	defer workbook.Close()
	return lo.Must(workbook.GetRows(workbook.GetSheetName(0)))
}
