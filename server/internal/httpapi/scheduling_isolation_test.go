package httpapi_test

import (
	"testing"

	"kavua/server/api"
)

// newForeignAppointmentCase asserts that call does not find an appointment of the other business.
func newForeignAppointmentCase(call func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse) isolationCase {
	return func(t *testing.T, own, other testBusiness) {
		assertNotFound(t, call(t, own, other.createAppointment(t, getTuesdayTime("10:00"))))
	}
}

func init() {
	registerIsolationCases(map[string]isolationCase{
		"createAppointment": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.withClient(other.client).postAppointment(t, getTuesdayTime("10:00")))
			own.staffID = other.staffID
			assertFieldError(t, own.postAppointment(t, getTuesdayTime("10:00")), "items.0.staffId")
		},
		"getAppointment": newForeignAppointmentCase(func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse {
			return own.get(t, getAppointmentPath(foreign.ID))
		}),
		"updateAppointment": newForeignAppointmentCase(func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse {
			return own.putMove(t, foreign, getTuesdayTime("12:00"))
		}),
		"updateAppointmentStatus": newForeignAppointmentCase(func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse {
			return own.putStatus(t, foreign.ID, api.AppointmentStatusArrived)
		}),
		"cancelAppointment": newForeignAppointmentCase(func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse {
			return own.post(t, getAppointmentPath(foreign.ID)+"/cancellation", api.CancellationInput{Reason: "client", Scope: "single"})
		}),
		"releaseRemainingTime": newForeignAppointmentCase(func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse {
			return own.delete(t, getAppointmentPath(foreign.ID)+"/remaining-time")
		}),
		"previewSeries": newForeignAppointmentCase(func(t *testing.T, own testBusiness, foreign api.Appointment) apiResponse {
			first := own.newAppointmentInput(t, getTuesdayTime("10:00"))
			return own.post(t, "/series-preview", api.SeriesPreviewInput{
				StartsAt: first.StartsAt, Items: first.Items, Recurrence: api.Recurrence{IntervalWeeks: 1}, ExcludeAppointmentID: &foreign.ID,
			})
		}),
		"listSlots": func(t *testing.T, own, other testBusiness) {
			query := api.StaffSlotQuery{Date: parseDate(t, "2027-01-12"), Items: other.newAppointmentInput(t, getTuesdayTime("10:00")).Items}
			assertFieldError(t, own.post(t, "/slots", query), "items.0.serviceId")
		},
		"listUsualItems": func(t *testing.T, own, other testBusiness) {
			other.createAppointment(t, getTuesdayTime("10:00"))
			assertOmits(t, own.get(t, other.getClientFilePath()+"/usual-items"), other.service.ID.String())
		},
		"listSkippedOccurrences": func(t *testing.T, own, other testBusiness) {
			skipped := other.createSkippedOccurrence(t)
			assertOmits(t, own.get(t, "/skipped-occurrences"), skipped.ID.String())
		},
		"dismissSkippedOccurrence": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/skipped-occurrences/"+other.createSkippedOccurrence(t).ID.String()))
		},
		"getCalendar": func(t *testing.T, own, other testBusiness) {
			other.createAppointment(t, getTuesdayTime("10:00"))
			assertOmits(t, own.get(t, "/calendar?from=2027-01-12&to=2027-01-12"), other.staffID.String())
		},
		"listTimeOff": func(t *testing.T, own, other testBusiness) {
			timeOff := other.createTimeOff(t, nil, getTuesdayTime("10:00"), getTuesdayTime("11:00")).TimeOff
			assertOmits(t, own.get(t, "/time-off"), timeOff.ID.String())
		},
		"createTimeOff": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.postTimeOff(t, &other.staffID, getTuesdayTime("10:00"), getTuesdayTime("11:00")))
		},
		"deleteTimeOff": func(t *testing.T, own, other testBusiness) {
			timeOff := other.createTimeOff(t, nil, getTuesdayTime("10:00"), getTuesdayTime("11:00")).TimeOff
			assertNotFound(t, own.delete(t, "/time-off/"+timeOff.ID.String()))
		},
		"listDateHours": func(t *testing.T, own, other testBusiness) {
			hours := other.setMorningHours(t, "2027-01-12")
			assertOmits(t, own.get(t, "/date-hours"), hours.ID.String())
		},
		"setDateHours": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.put(t, "/date-hours", api.DateHoursInput{StaffID: &other.staffID, Date: parseDate(t, "2027-01-12"), EndMinute: 600}))
		},
		"deleteDateHours": func(t *testing.T, own, other testBusiness) {
			assertNotFound(t, own.delete(t, "/date-hours/"+other.setMorningHours(t, "2027-01-12").ID.String()))
		},
	})
}
