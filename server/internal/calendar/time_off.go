package calendar

import (
	"context"
	"fmt"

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

// CreateTimeOff blocks the time and returns the appointments in it. It cancels none of them.
func (s *Service) CreateTimeOff(ctx context.Context, actor auth.Actor, input api.TimeOffInput) (api.TimeOffResult, error) {
	if !actor.CanAccessCalendar(lo.FromPtr(input.StaffID)) {
		return api.TimeOffResult{}, apperror.ErrForbidden
	}
	if !input.EndsAt.After(input.StartsAt) {
		return api.TimeOffResult{}, apperror.NewFieldError("endsAt", "end_before_start", nil)
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.TimeOffResult, error) {
		if input.EndsAt.After(getPlanningHorizon(tx.Now)) {
			return api.TimeOffResult{}, apperror.NewFieldError("endsAt", "too_far_ahead", nil)
		}
		// The lock makes the list of overlapping appointments complete.
		if err := appointment.LockCalendar(ctx, tx, actor.Business.ID); err != nil {
			return api.TimeOffResult{}, err
		}
		row, err := tx.CreateTimeOff(ctx, store.CreateTimeOffParams{
			BusinessID: actor.Business.ID, StaffID: input.StaffID, StartsAt: input.StartsAt, EndsAt: input.EndsAt, Reason: input.Reason,
		})
		if err != nil {
			return api.TimeOffResult{}, mapUnknownStaffError(fmt.Errorf("create time off: %w", err))
		}
		overlapping, err := listOverlappingAppointments(ctx, tx, actor, row)
		if err != nil {
			return api.TimeOffResult{}, err
		}
		result := api.TimeOffResult{TimeOff: toAPITimeOff(row), OverlappingAppointments: overlapping}
		return result, finishHoursChange(ctx, tx, actor.Business, row.StaffID)
	})
}

func (s *Service) DeleteTimeOff(ctx context.Context, actor auth.Actor, timeOffID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		row, err := tx.DeleteTimeOff(ctx, store.DeleteTimeOffParams{BusinessID: actor.Business.ID, ID: timeOffID})
		if err != nil {
			return fmt.Errorf("delete time off %s: %w", timeOffID, err)
		}
		if !actor.CanAccessCalendar(lo.FromPtr(row.StaffID)) {
			return apperror.ErrForbidden
		}
		return finishHoursChange(ctx, tx, actor.Business, row.StaffID)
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
