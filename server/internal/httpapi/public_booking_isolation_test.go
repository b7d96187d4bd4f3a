package httpapi_test

import (
	"net/http"
	"testing"

	"kavua/server/api"
)

// newManageLinkCase books the same phone and time in both businesses, then uses the own manage link.
func newManageLinkCase(method, pathSuffix, body string) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		other.createAppointment(t, getTuesdayTime("10:00"))
		managePath := own.bookOnline(t, getTuesdayTime("10:00"))
		assertUnchanged(t, other, "/calendar?from=2027-01-12&to=2027-01-12", func() apiResponse {
			response := own.server.newClient().sendRequest(t, method, managePath+pathSuffix, []byte(body))
			for _, foreignValue := range []string{other.slug, other.service.ID.String(), other.staffID.String()} {
				assertOmits(t, response, foreignValue)
			}
			return response
		})
	}
}

func init() {
	registerIsolationCases(map[string]isolationCase{
		"getPublicBusiness": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, own.getPublicPath()), other.staffID.String())
		},
		"listPublicDates": func(t *testing.T, own, other testBusiness) {
			own.service = other.service
			assertFieldError(t, own.postDateQuery(t, "2027-01-12", "2027-01-12"), "items.0.serviceId")
		},
		"listPublicSlots": func(t *testing.T, own, other testBusiness) {
			query := api.PublicSlotQuery{Date: parseDate(t, "2027-01-12"), Items: []api.ServiceChoice{{ServiceID: own.service.ID, StaffID: &other.staffID}}}
			assertFieldError(t, own.post(t, own.getPublicPath()+"/slots", query), "items.0.staffId")
		},
		"requestBookingCode": func(t *testing.T, own, other testBusiness) {
			input := api.PhoneVerificationInput{Phone: testClientPhone, Code: other.requestBookingCode(t, testClientPhone)}
			own.requestBookingCode(t, testClientPhone)
			requireSuccess(t, other.post(t, other.getPublicPath()+"/verifications", input))
		},
		"verifyBookingCode": func(t *testing.T, own, other testBusiness) {
			input := api.PhoneVerificationInput{Phone: testClientPhone, Code: own.requestBookingCode(t, testClientPhone)}
			assertFieldError(t, own.post(t, other.getPublicPath()+"/verifications", input), "code")
		},
		"listVerifiedClients": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.verifyPhone(t, testClientPhone).get(t, "/public/clients"), other.client.ID.String())
		},
		"createPublicBooking": func(t *testing.T, own, other testBusiness) {
			response := own.verifyPhone(t, testClientPhone).post(t, "/public/bookings", other.newOnlineBookingInput(t, getTuesdayTime("10:00")))
			assertFieldError(t, response, "items.0.serviceId")
		},
		"getLink":                  newManageLinkCase(http.MethodGet, "", ""),
		"getManagedAppointment":    newManageLinkCase(http.MethodGet, "/appointment", ""),
		"getCalendarFile":          newManageLinkCase(http.MethodGet, "/appointment.ics", ""),
		"listRescheduleDates":      newManageLinkCase(http.MethodGet, "/available-dates?from=2027-01-12&to=2027-01-13", ""),
		"listRescheduleSlots":      newManageLinkCase(http.MethodGet, "/slots?date=2027-01-12", ""),
		"confirmArrival":           newManageLinkCase(http.MethodPost, "/confirmation", ""),
		"cancelManagedAppointment": newManageLinkCase(http.MethodPost, "/cancellation", ""),
		"rescheduleAppointment":    newManageLinkCase(http.MethodPut, "/start-time", `{"startsAt": "2027-01-12T12:00:00+02:00"}`),
	})
}
