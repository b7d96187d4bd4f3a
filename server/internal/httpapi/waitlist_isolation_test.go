package httpapi_test

import (
	"testing"

	"github.com/stretchr/testify/assert"

	"kavua/server/api"
)

func init() {
	registerIsolationCases(map[string]isolationCase{
		"getWaitlist": func(t *testing.T, own, other testBusiness) {
			other.addWaitingClient(t, firstEntryPhone, other.newWaitlistRequest(t))
			assert.Empty(t, own.listWaitlistEntries(t))
		},
		"createWaitlistEntry": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.post(t, "/waitlist", api.WaitlistEntryInput{ClientID: other.client.ID, Request: own.newWaitlistRequest(t)}))
		},
		"removeWaitlistEntry": func(t *testing.T, own, other testBusiness) {
			other.addWaitingClient(t, firstEntryPhone, other.newWaitlistRequest(t))
			assertNotFound(t, own.delete(t, "/waitlist/"+other.listWaitlistEntries(t)[0].ID.String()))
		},
		"joinWaitlist": func(t *testing.T, own, other testBusiness) {
			assertFieldError(t, own.postWaitlistJoin(t, other.newWaitlistRequest(t)), "request.serviceId")
			request := own.newWaitlistRequest(t)
			request.StaffID = &other.staffID
			assertFieldError(t, own.postWaitlistJoin(t, request), "request.staffId")
		},
		"getOffer": func(t *testing.T, own, other testBusiness) {
			offerPath := own.createPendingOffer(t)
			other.createPendingOffer(t)
			assert.Equal(t, own.service.ID, own.server.getOffer(t, offerPath).Item.ServiceID)
		},
		"acceptOffer":  newOfferIsolationCase("/acceptance"),
		"declineOffer": newOfferIsolationCase("/decline"),
	})
}

func newOfferIsolationCase(action string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		offerPath := own.createPendingOffer(t)
		other.createPendingOffer(t)
		assertUnchanged(t, other, "/waitlist", func() apiResponse { return own.server.newClient().post(t, offerPath+action, object{}) })
	}
}
