package httpapi_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
)

func (m testMember) getToday(t *testing.T) api.TodaySummary {
	t.Helper()
	return decodeResponse[api.TodaySummary](t, m.get(t, "/today"))
}

func (m testMember) listActivityAppointments(t *testing.T) []api.Appointment {
	t.Helper()
	return lo.Map(m.getToday(t).RecentActivity, func(activity api.BookingActivity, _ int) api.Appointment { return activity.Appointment })
}

func (m testMember) listDueClients(t *testing.T) []api.DueClient {
	t.Helper()
	return decodeResponse[api.DueClientList](t, m.get(t, "/due-clients")).Clients
}

func (m testMember) postRebookingLink(t *testing.T, clientID uuid.UUID) apiResponse {
	t.Helper()
	return m.post(t, "/due-clients/"+clientID.String()+"/booking-link", nil)
}

// createVisits books b.client at 10:00 on each date that is a dayOffset away from 10 January 2027, the
// date of testStartTime. It returns the last appointment.
func (b testBusiness) createVisits(t *testing.T, dayOffsets ...int) (last api.Appointment) {
	t.Helper()
	for _, dayOffset := range dayOffsets {
		input := b.newAppointmentInput(t, "2027-01-10T10:00:00+02:00")
		input.StartsAt, input.AllowOutsideHours = input.StartsAt.AddDate(0, 0, dayOffset), new(true)
		last = decodeResponse[api.BookingResult](t, b.post(t, "/appointments", input)).Appointment
	}
	return last
}

// withDueClient returns a copy of b whose client has opted in to marketing, comes every three weeks and
// last came four weeks ago.
func (b testBusiness) withDueClient(t *testing.T) testBusiness {
	t.Helper()
	input := api.ClientInput{Name: "Hila Navon", Phone: new("+972523456789"), Language: api.LanguageEn, MarketingOptIn: true}
	b.client = decodeResponse[api.Client](t, b.post(t, "/clients", input))
	b.createVisits(t, -49, -28)
	return b
}
