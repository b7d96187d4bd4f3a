package calendar

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

func (s *Service) ListDateHours(ctx context.Context, actor auth.Actor) ([]api.DateHours, error) {
	now := s.db.Now()
	rows, err := s.db.ListDateHours(ctx, store.ListDateHoursParams{
		BusinessID: actor.Business.ID, FirstDate: actor.Business.GetDate(now), LastDate: actor.Business.GetDate(getPlanningHorizon(now)),
	})
	return lo.FilterMap(rows, func(row store.DateHour, _ int) (api.DateHours, bool) {
		return toAPIDateHours(row), isVisibleTo(actor, row.StaffID)
	}), err
}

func (s *Service) SetDateHours(ctx context.Context, actor auth.Actor, input api.DateHoursInput) (result api.DateHours, err error) {
	if input.EndMinute <= input.StartMinute {
		return result, apperror.NewFieldError("endMinute", "end_before_start", nil)
	}
	if input.Date.After(actor.Business.GetDate(getPlanningHorizon(s.db.Now()))) {
		return result, apperror.NewFieldError("date", "too_far_ahead", nil)
	}
	err = s.changeHours(ctx, actor.Business, func(tx *database.Tx) (*uuid.UUID, error) {
		row, err := tx.UpsertDateHours(ctx, store.UpsertDateHoursParams{
			BusinessID: actor.Business.ID, StaffID: input.StaffID, Date: input.Date, StartMinute: input.StartMinute, EndMinute: input.EndMinute,
		})
		if err != nil {
			return nil, mapUnknownStaffError(fmt.Errorf("set hours of %s: %w", input.Date, err))
		}
		result = toAPIDateHours(row)
		return row.StaffID, nil
	})
	return result, err
}

func (s *Service) DeleteDateHours(ctx context.Context, actor auth.Actor, dateHoursID uuid.UUID) error {
	return s.changeHours(ctx, actor.Business, func(tx *database.Tx) (*uuid.UUID, error) {
		row, err := tx.DeleteDateHours(ctx, store.DeleteDateHoursParams{BusinessID: actor.Business.ID, ID: dateHoursID})
		if err != nil {
			return nil, fmt.Errorf("delete date hours %s: %w", dateHoursID, err)
		}
		return row.StaffID, nil
	})
}

func toAPIDateHours(row store.DateHour) api.DateHours {
	return api.DateHours{ID: row.ID, StaffID: row.StaffID, Date: row.Date, StartMinute: row.StartMinute, EndMinute: row.EndMinute}
}
