package appointment

import (
	"slices"

	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
)

// IsVisibleTo reports whether any item is on a calendar that actor can access.
func (a Appointment) IsVisibleTo(actor auth.Actor) bool {
	return slices.ContainsFunc(a.Items, func(item api.AppointmentItem) bool { return actor.CanAccessCalendar(item.StaffID) })
}

// IsEditableBy reports whether every item is on a calendar that actor can access.
func (a Appointment) IsEditableBy(actor auth.Actor) bool {
	return lo.EveryBy(a.ListStaffIDs(), actor.CanAccessCalendar)
}

// FilterVisible returns the API form of the appointments that actor can see. It is never nil.
func FilterVisible(actor auth.Actor, appointments []Appointment) []api.Appointment {
	return lo.FilterMap(appointments, func(a Appointment, _ int) (api.Appointment, bool) { return a.Appointment, a.IsVisibleTo(actor) })
}
