// Package calendar serves the calendar's reads, time off and hours for specific dates.
package calendar

import (
	"context"
	"fmt"
	"slices"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
)

type Service struct {
	db *database.DB
}

func NewService(db *database.DB) *Service {
	return &Service{db: db}
}

// GetCalendar returns the hours and appointments that actor can see in an inclusive date range.
func (s *Service) GetCalendar(ctx context.Context, actor auth.Actor, from, to civil.Date) (api.Calendar, error) {
	if err := localtime.ValidateRange(from, to, schedule.MaxRangeDays); err != nil {
		return api.Calendar{}, err
	}
	staff, err := s.db.ListBookableStaff(ctx, actor.Business.ID)
	if err != nil {
		return api.Calendar{}, fmt.Errorf("list bookable staff: %w", err)
	}
	staff = slices.DeleteFunc(staff, func(member store.StaffMember) bool { return !actor.CanAccessCalendar(member.ID) })
	hours, err := schedule.LoadHours(ctx, s.db.Queries, schedule.Query{Business: actor.Business, Staff: staff, From: from, To: to})
	if err != nil {
		return api.Calendar{}, err
	}
	start, end := localtime.GetBounds(from, to, actor.Business.Location())
	appointments, err := appointment.ListOverlapping(ctx, s.db.Queries, actor.Business, availability.Interval{Start: start, End: end})
	if err != nil {
		return api.Calendar{}, err
	}

	staffSchedule := hours.WithBusyItems(lo.FlatMap(appointments, func(booked appointment.Appointment, _ int) []availability.Item { return booked.ScheduledItems }))
	calendar := api.Calendar{Appointments: appointment.FilterVisible(actor, appointments)}
	for date := from; !date.After(to); date = date.AddDays(1) {
		calendar.Days = append(calendar.Days, staffSchedule.DescribeDay(date))
	}
	return calendar, nil
}

func (s *Service) GetAppointment(ctx context.Context, actor auth.Actor, appointmentID uuid.UUID) (api.Appointment, error) {
	found, err := appointment.Get(ctx, s.db.Queries, actor.Business, appointmentID)
	if err == nil && !found.IsVisibleTo(actor) {
		return api.Appointment{}, apperror.ErrForbidden
	}
	return found.Appointment, err
}
