package today

import (
	"time"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
)

const maxNextAppointments = 5

// summarizeDay derives the figures and lists of day, a calendar of one date.
func summarizeDay(actor auth.Actor, day api.Calendar, now time.Time) api.TodaySummary {
	counted := lo.Reject(day.Appointments, func(a api.Appointment, _ int) bool { return a.Status == api.AppointmentStatusNoShow })
	remaining := lo.Filter(counted, func(a api.Appointment, _ int) bool {
		return a.Status != api.AppointmentStatusCompleted && a.EndsAt.After(now)
	})
	notArrived := lo.Reject(remaining, func(a api.Appointment, _ int) bool { return a.Status == api.AppointmentStatusArrived })

	return api.TodaySummary{
		Date:                  day.Days[0].Date,
		AppointmentCount:      len(counted),
		RemainingCount:        len(remaining),
		ExpectedRevenueAgorot: filterRevenue(actor, lo.SumBy(counted, sumPrices)),
		BookedPercent:         getBookedPercent(day.Days[0].Staff),
		NextAppointments:      lo.Slice(notArrived, 0, maxNextAppointments),
		HealthAppointments:    lo.Filter(remaining, func(a api.Appointment, _ int) bool { return a.HasHealthAlert || a.IsFormMissing }),
	}
}

func sumPrices(appointment api.Appointment) int {
	return lo.SumBy(appointment.Items, func(item api.AppointmentItem) int { return item.PriceAgorot })
}

// getBookedPercent rounds down, so that 100 means that no working minute is free.
func getBookedPercent(staffDays []api.StaffDay) int {
	openMinutes := lo.SumBy(staffDays, func(day api.StaffDay) int { return day.OpenMinutes })
	if openMinutes == 0 {
		return 0
	}
	return 100 * lo.SumBy(staffDays, func(day api.StaffDay) int { return day.BookedMinutes }) / openMinutes
}
