package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// ListAppointments returns the member's earliest upcoming appointments, and the count of all of them.
func (s *Service) ListAppointments(ctx context.Context, actor auth.Actor, staffID uuid.UUID, pageSize *int) (api.StaffAppointments, error) {
	if _, err := getMember(ctx, s.db.Queries, actor, staffID); err != nil {
		return api.StaffAppointments{}, err
	}
	if !actor.CanAccessCalendar(staffID) {
		return api.StaffAppointments{}, apperror.ErrForbidden
	}
	now := s.db.Now()
	rows, err := s.db.ListUpcomingStaffAppointmentDetails(ctx, store.ListUpcomingStaffAppointmentDetailsParams{
		BusinessID: actor.Business.ID, StaffID: staffID, Now: now, RowLimit: database.GetRowLimit(pageSize),
	})
	if err != nil {
		return api.StaffAppointments{}, fmt.Errorf("list appointments of staff member %s: %w", staffID, err)
	}
	appointments := appointment.FilterVisible(actor, appointment.GroupRows(actor.Business, rows))
	page, _ := database.SplitPage(appointments, pageSize, func(item api.Appointment) uuid.UUID { return item.ID })
	totalCount, err := s.db.CountUpcomingStaffAppointments(ctx, store.CountUpcomingStaffAppointmentsParams{BusinessID: actor.Business.ID, StaffID: staffID, Now: now})
	return api.StaffAppointments{Appointments: page, TotalCount: totalCount}, err
}

func requireEmptyCalendar(ctx context.Context, tx *database.Tx, member store.StaffMember) error {
	appointmentCount, err := tx.CountUpcomingStaffAppointments(ctx, store.CountUpcomingStaffAppointmentsParams{BusinessID: member.BusinessID, StaffID: member.ID, Now: tx.Now})
	if err != nil {
		return fmt.Errorf("count appointments of staff member %s: %w", member.ID, err)
	}
	if appointmentCount > 0 {
		return apperror.NewFieldError("isBookable", "staff_has_appointments", nil)
	}
	return nil
}
