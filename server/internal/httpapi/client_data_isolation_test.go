package httpapi_test

import (
	"bytes"
	"testing"

	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"github.com/xuri/excelize/v2"

	"kavua/server/api"
)

func newExportCase(path string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		other.withClient(other.createClient(t, "Shira Levi", "")).createAppointment(t, getTuesdayTime("10:00"))
		rows := lo.Must(lo.Must(excelize.OpenReader(bytes.NewReader(own.get(t, path).body))).GetRows("Sheet1"))
		assert.NotContains(t, lo.Flatten(rows), "Shira Levi")
	}
}

// newFileImportCase asserts that the other business's clients do not count as existing.
func newFileImportCase(path string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		other.importFile(t, "clients.csv", importedCSV)
		assertOmits(t, own.uploadFile(t, path, "clients.csv", []byte(importedCSV)), "already_exists")
	}
}

func init() {
	registerIsolationCases(map[string]isolationCase{
		"previewClientFile":     newFileImportCase(csvAnalysisPath),
		"importClientFile":      newFileImportCase(csvImportPath),
		"getClientsExport":      newExportCase("/exports/clients"),
		"getAppointmentsExport": newExportCase("/exports/appointments?from=2027-01-12&to=2027-01-12"),
		"importContacts": func(t *testing.T, own, other testBusiness) {
			input := api.ContactImportInput{Contacts: []api.ContactInput{{Name: "Shira Levi", Phones: []string{}}}}
			assertUnchanged(t, other, "/clients", func() apiResponse { return own.post(t, "/contact-imports", input) })
		},
		"mergeClients": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.postMerge(t, own.client.ID, other.client.ID))
			assertNotFound(t, own.postMerge(t, other.client.ID, own.client.ID))
		},
		"updateClientBlock": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.withClient(other.client).putBlock(t, true))
		},
	})
}
