package httpapi_test

import (
	"fmt"
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
)

// getTuesdayTime returns an instant on 12 January 2027, two days after testStartTime. clockTime is "10:30".
func getTuesdayTime(clockTime string) string {
	return "2027-01-12T" + clockTime + ":00+02:00"
}

func getAppointmentPath(appointmentID uuid.UUID) string {
	return "/appointments/" + appointmentID.String()
}

func (b testBusiness) newAppointmentInput(t *testing.T, startsAt string) api.NewAppointmentInput {
	t.Helper()
	items := []api.AppointmentItemInput{{ServiceID: b.service.ID, StaffID: b.staffID}}
	return api.NewAppointmentInput{ClientID: b.client.ID, StartsAt: parseTime(t, startsAt), Items: items}
}

func (b testBusiness) postAppointment(t *testing.T, startsAt string) apiResponse {
	t.Helper()
	return b.post(t, "/appointments", b.newAppointmentInput(t, startsAt))
}

func (b testBusiness) createAppointment(t *testing.T, startsAt string) api.Appointment {
	t.Helper()
	return decodeResponse[api.BookingResult](t, b.postAppointment(t, startsAt)).Appointment
}

func (b testBusiness) getAppointment(t *testing.T, appointmentID uuid.UUID) api.Appointment {
	t.Helper()
	return decodeResponse[api.Appointment](t, b.get(t, getAppointmentPath(appointmentID)))
}

func newMoveInput(t *testing.T, appointment api.Appointment, startsAt string) api.AppointmentUpdateInput {
	t.Helper()
	items := lo.Map(appointment.Items, func(item api.AppointmentItem, _ int) api.AppointmentItemInput {
		return api.AppointmentItemInput{ServiceID: item.ServiceID, StaffID: item.StaffID}
	})
	return api.AppointmentUpdateInput{Version: appointment.Version, StartsAt: parseTime(t, startsAt), Items: items, Scope: api.SeriesScopeSingle}
}

func (b testBusiness) putMove(t *testing.T, appointment api.Appointment, startsAt string) apiResponse {
	t.Helper()
	return b.put(t, getAppointmentPath(appointment.ID), newMoveInput(t, appointment, startsAt))
}

func (b testBusiness) moveAppointment(t *testing.T, appointment api.Appointment, startsAt string) api.Appointment {
	t.Helper()
	return decodeResponse[api.BookingResult](t, b.putMove(t, appointment, startsAt)).Appointment
}

func (b testBusiness) putStatus(t *testing.T, appointmentID uuid.UUID, status api.AppointmentStatus) apiResponse {
	t.Helper()
	return b.put(t, getAppointmentPath(appointmentID)+"/status", api.StatusUpdateInput{Status: status})
}

func (b testBusiness) setStatus(t *testing.T, appointmentID uuid.UUID, status api.AppointmentStatus) api.Appointment {
	t.Helper()
	return decodeResponse[api.Appointment](t, b.putStatus(t, appointmentID, status))
}

// cancelAppointment cancels at the request of "client" or "business".
func (b testBusiness) cancelAppointment(t *testing.T, appointmentID uuid.UUID, reason api.CancellationInputReason) api.Appointment {
	t.Helper()
	input := api.CancellationInput{Reason: reason, Scope: api.SeriesScopeSingle}
	return decodeResponse[api.Appointment](t, b.post(t, getAppointmentPath(appointmentID)+"/cancellation", input))
}

func (m testMember) getCalendar(t *testing.T, from, to string) api.Calendar {
	t.Helper()
	return decodeResponse[api.Calendar](t, m.get(t, "/calendar?from="+from+"&to="+to))
}

// listStartTimes returns the start of each appointment in UTC, as RFC 3339 text.
func listStartTimes(appointments []api.Appointment) []string {
	return lo.Map(appointments, func(appointment api.Appointment, _ int) string {
		return appointment.StartsAt.UTC().Format(time.RFC3339)
	})
}

func (b testBusiness) getPublicPath() string {
	return "/public/businesses/" + b.slug
}

func (b testBusiness) listPublicSlots(t *testing.T, date string) []api.Slot {
	t.Helper()
	query := api.PublicSlotQuery{Date: parseDate(t, date), Items: []api.ServiceChoice{{ServiceID: b.service.ID}}}
	return decodeResponse[[]api.Slot](t, b.server.newClient().post(t, b.getPublicPath()+"/slots", query))
}

// listSlotTimes returns the local start of each slot, such as "09:45".
func listSlotTimes(slots []api.Slot) []string {
	return lo.Map(slots, func(slot api.Slot, _ int) string {
		return fmt.Sprintf("%02d:%02d", slot.StartMinute/60, slot.StartMinute%60)
	})
}

func (b testBusiness) requestBookingCode(t *testing.T, phone string) string {
	t.Helper()
	requireSuccess(t, b.server.newClient().post(t, b.getPublicPath()+"/codes", api.BookingCodeInput{Phone: phone}))
	return b.server.readCode(t, phone)
}

// verifyPhone returns a booking page visitor who has entered the code sent to an E.164 phone.
func (b testBusiness) verifyPhone(t *testing.T, phone string) apiClient {
	t.Helper()
	input := api.PhoneVerificationInput{Phone: phone, Code: b.requestBookingCode(t, phone)}
	verification := decodeResponse[api.PhoneVerification](t, b.server.newClient().post(t, b.getPublicPath()+"/verifications", input))
	return b.server.newClient().withToken(verification.Token)
}

func (b testBusiness) newOnlineBookingInput(t *testing.T, startsAt string) api.PublicBookingInput {
	t.Helper()
	return api.PublicBookingInput{
		Client: api.PublicClientInput{Name: b.client.Name}, StartsAt: parseTime(t, startsAt), Items: []api.ServiceChoice{{ServiceID: b.service.ID}},
	}
}

func (b testBusiness) postOnlineBooking(t *testing.T, startsAt string) apiResponse {
	t.Helper()
	return b.verifyPhone(t, *b.client.Phone).post(t, "/public/bookings", b.newOnlineBookingInput(t, startsAt))
}

// bookOnline books as b.client, and returns the API path of the manage link: "/public/links/{token}".
func (b testBusiness) bookOnline(t *testing.T, startsAt string) string {
	t.Helper()
	return "/public/links/" + decodeResponse[api.PublicBookingResult](t, b.postOnlineBooking(t, startsAt)).LinkToken
}
