package httpapi_test

import (
	"testing"

	"kavua/server/api"
)

func newBusinessUpdateCase(path string, body any) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		assertUnchanged(t, other, "/business", func() apiResponse { return own.put(t, path, body) })
	}
}

func init() {
	registerIsolationCases(map[string]isolationCase{
		"signUp": nil, "signIn": nil, "signOut": nil, "requestCode": nil, "verifyCode": nil, "resetPassword": nil, "suggestSlug": nil,
		"getSession": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, "/session"), other.id.String())
		},
		"createBusiness": func(t *testing.T, own, other testBusiness) {
			assertUnchanged(t, other, "/session", func() apiResponse { return own.post(t, "/businesses", newBusinessInput()) })
		},
		"getBusiness": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, "/business"), other.slug)
		},
		"updateBusinessProfile": newBusinessUpdateCase("/business/profile", newBusinessInput().Profile),
		"updateBusinessHours":   newBusinessUpdateCase("/business/hours", api.WeeklyHours{Days: []api.WorkingDay{}}),
		"updateBookingRules":    newBusinessUpdateCase("/business/booking-rules", api.BookingRules{MaxAdvanceDays: 1}),
		"updateSetupStep":       newBusinessUpdateCase("/business/setup-step", api.SetupStepInput{SetupStep: api.SetupStepDone}),
		"listServices": func(t *testing.T, own, other testBusiness) {
			assertOmits(t, own.get(t, "/services"), other.service.ID.String())
		},
		"createService": func(t *testing.T, own, other testBusiness) {
			input := newServiceInput()
			input.Staff = []api.ServiceStaff{{StaffID: other.staffID}}
			assertFieldError(t, own.post(t, "/services", input), "staff")
		},
		"updateService": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.put(t, "/services/"+other.service.ID.String(), newServiceInput()))
		},
		"deleteService": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/services/"+other.service.ID.String()))
		},
	})
}
