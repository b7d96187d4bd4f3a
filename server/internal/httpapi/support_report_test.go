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

// listExportedPayments returns the rows of January's spreadsheet.
func (m testMember) listExportedPayments(t *testing.T) [][]string {
	t.Helper()
	return m.downloadRows(t, "/reports/payments"+januaryQuery)
}

// downloadRows returns the rows of the spreadsheet at path as it displays them, the header first.
func (m testMember) downloadRows(t *testing.T, path string) [][]string {
	t.Helper()
	response := m.get(t, path)
	requireSuccess(t, response)
	workbook := lo.Must(excelize.OpenReader(bytes.NewReader(response.body)))
	defer workbook.Close()
	return lo.Must(workbook.GetRows(workbook.GetSheetName(0)))
}
