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

func (s *Service) SetDateHours(ctx context.Context, actor auth.Actor, input api.DateHoursInput) (api.DateHours, error) {
	if input.EndMinute <= input.StartMinute {
		return api.DateHours{}, apperror.NewFieldError("endMinute", "end_before_start", nil)
	}
	return database.QueryInTx(ctx, s.db, func(tx *database.Tx) (api.DateHours, error) {
		if input.Date.After(actor.Business.GetDate(getPlanningHorizon(tx.Now))) {
			return api.DateHours{}, apperror.NewFieldError("date", "too_far_ahead", nil)
		}
		row, err := tx.UpsertDateHours(ctx, store.UpsertDateHoursParams{
			BusinessID: actor.Business.ID, StaffID: input.StaffID, Date: input.Date, StartMinute: input.StartMinute, EndMinute: input.EndMinute,
		})
		if err != nil {
			return api.DateHours{}, mapUnknownStaffError(fmt.Errorf("set hours of %s: %w", input.Date, err))
		}
		return toAPIDateHours(row), finishHoursChange(ctx, tx, actor.Business, row.StaffID)
	})
}

func (s *Service) DeleteDateHours(ctx context.Context, actor auth.Actor, dateHoursID uuid.UUID) error {
	return s.db.RunInTx(ctx, func(tx *database.Tx) error {
		row, err := tx.DeleteDateHours(ctx, store.DeleteDateHoursParams{BusinessID: actor.Business.ID, ID: dateHoursID})
		if err != nil {
			return fmt.Errorf("delete date hours %s: %w", dateHoursID, err)
		}
		return finishHoursChange(ctx, tx, actor.Business, row.StaffID)
	})
}

func toAPIDateHours(row store.DateHour) api.DateHours {
	return api.DateHours{ID: row.ID, StaffID: row.StaffID, Date: row.Date, StartMinute: row.StartMinute, EndMinute: row.EndMinute}
}
