package calendar

import (
	"context"
	"fmt"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

// ListTimeOff returns the business's time off, and that of the members whose calendar actor can access.
func (s *Service) ListTimeOff(ctx context.Context, actor auth.Actor) ([]api.TimeOff, error) {
	now := s.db.Now()
	rows, err := s.db.ListTimeOff(ctx, store.ListTimeOffParams{BusinessID: actor.Business.ID, RangeStart: now, RangeEnd: getPlanningHorizon(now)})
	return lo.FilterMap(rows, func(row store.TimeOff, _ int) (api.TimeOff, bool) {
		return toAPITimeOff(row), isVisibleTo(actor, row.StaffID)
	}), err
}

// CreateTimeOff blocks whole minutes and returns the appointments in them. It cancels none of them.
func (s *Service) CreateTimeOff(ctx context.Context, actor auth.Actor, input api.TimeOffInput) (result api.TimeOffResult, err error) {
	startsAt, endsAt := input.StartsAt.Truncate(time.Minute), input.EndsAt.Truncate(time.Minute)
	switch {
	case !actor.CanAccessCalendar(lo.FromPtr(input.StaffID)):
		return result, apperror.ErrForbidden
	case !endsAt.After(startsAt):
		return result, apperror.NewFieldError("endsAt", "end_before_start", nil)
	case endsAt.After(getPlanningHorizon(s.db.Now())):
		return result, apperror.NewFieldError("endsAt", "too_far_ahead", nil)
	}
	err = s.changeHours(ctx, actor.Business, func(tx *database.Tx) (*uuid.UUID, error) {
		row, err := tx.CreateTimeOff(ctx, store.CreateTimeOffParams{
			BusinessID: actor.Business.ID, StaffID: input.StaffID, StartsAt: startsAt, EndsAt: endsAt, Reason: input.Reason,
		})
		if err != nil {
			return nil, mapUnknownStaffError(fmt.Errorf("create time off: %w", err))
		}
		result.TimeOff = toAPITimeOff(row)
		result.OverlappingAppointments, err = listOverlappingAppointments(ctx, tx, actor, row)
		return row.StaffID, err
	})
	return result, err
}

func (s *Service) DeleteTimeOff(ctx context.Context, actor auth.Actor, timeOffID uuid.UUID) error {
	return s.changeHours(ctx, actor.Business, func(tx *database.Tx) (*uuid.UUID, error) {
		row, err := tx.DeleteTimeOff(ctx, store.DeleteTimeOffParams{BusinessID: actor.Business.ID, ID: timeOffID})
		if err != nil {
			return nil, fmt.Errorf("delete time off %s: %w", timeOffID, err)
		}
		if !actor.CanAccessCalendar(lo.FromPtr(row.StaffID)) {
			return nil, apperror.ErrForbidden
		}
		return row.StaffID, nil
	})
}

// listOverlappingAppointments returns those that have not ended and can still be moved.
func listOverlappingAppointments(ctx context.Context, tx *database.Tx, actor auth.Actor, timeOff store.TimeOff) ([]api.Appointment, error) {
	interval := availability.Interval{Start: lo.Latest(timeOff.StartsAt, tx.Now), End: timeOff.EndsAt}
	appointments, err := appointment.ListOverlapping(ctx, tx.Queries, actor.Business, interval)
	appointments = lo.Filter(appointments, func(candidate appointment.Appointment, _ int) bool {
		return candidate.IsEditable && (timeOff.StaffID == nil || lo.Contains(candidate.ListStaffIDs(), *timeOff.StaffID))
	})
	return appointment.FilterVisible(actor, appointments), err
}

func toAPITimeOff(row store.TimeOff) api.TimeOff {
	return api.TimeOff{ID: row.ID, StaffID: row.StaffID, StartsAt: row.StartsAt, EndsAt: row.EndsAt, Reason: row.Reason}
}
