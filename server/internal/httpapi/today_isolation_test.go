package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
)

func init() {
	registerIsolationCases(map[string]isolationCase{
		"getToday": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, own, "/today", func() apiResponse { return other.postOnlineBooking(t, "2027-01-10T15:00:00+02:00") })
		},
		"listDueClients": func(t *testing.T, own, other testBusiness) {
			other.withDueClient(t)
			assert.Empty(t, own.listDueClients(t))
		},
		"sendRebookingLink": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.postRebookingLink(t, other.withDueClient(t).client.ID))
		},
	})
}
