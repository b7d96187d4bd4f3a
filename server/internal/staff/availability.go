package staff

import (
	"context"
	"fmt"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/realtime"
	"kavua/server/internal/schedule"
)

// GetHours returns the member's own weekly hours, or else the business's.
func (s *Service) GetHours(ctx context.Context, actor auth.Actor, staffID uuid.UUID) (api.StaffHours, error) {
	row, err := getMember(ctx, s.db.Queries, actor, staffID)
	if err != nil {
		return api.StaffHours{}, err
	}
	hasOwnHours := row.StaffMember.HasOwnHours
	hours, err := schedule.GetWeeklyHours(ctx, s.db.Queries, actor.Business.ID, lo.Ternary(hasOwnHours, &staffID, nil))
	return api.StaffHours{HasOwnHours: hasOwnHours, Days: hours.Days}, err
}

// UpdateHours stores the member's own weekly hours, or makes them follow the business's.
func (s *Service) UpdateHours(ctx context.Context, actor auth.Actor, staffID uuid.UUID, input api.StaffHours) error {
	_, err := s.editMember(ctx, actor, staffID, func(tx *database.Tx, member *store.StaffMember) error {
		member.HasOwnHours = input.HasOwnHours
		hours := api.WeeklyHours{Days: lo.Ternary(input.HasOwnHours, input.Days, nil)}
		if err := schedule.ReplaceWeeklyHours(ctx, tx, member.BusinessID, &staffID, hours); err != nil {
			return err
		}
		return realtime.Broadcast(ctx, tx, member.BusinessID, api.RealtimeEventTypeBusinessChanged)
	})
	return err
}

// UpdateServices changes which services the member performs, and leaves those of other members as they are.
func (s *Service) UpdateServices(ctx context.Context, actor auth.Actor, staffID uuid.UUID, input api.StaffServicesInput) error {
	businessID := actor.Business.ID
	_, err := s.editMember(ctx, actor, staffID, func(tx *database.Tx, _ *store.StaffMember) error {
		if err := tx.AddStaffServices(ctx, store.AddStaffServicesParams{BusinessID: businessID, StaffID: staffID, ServiceIds: input.AddedServiceIDs}); err != nil {
			return fmt.Errorf("add services of staff member %s: %w", staffID, err)
		}
		if err := tx.RemoveStaffServices(ctx, store.RemoveStaffServicesParams{BusinessID: businessID, StaffID: staffID, ServiceIds: input.RemovedServiceIDs}); err != nil {
			return fmt.Errorf("remove services of staff member %s: %w", staffID, err)
		}
		return realtime.Broadcast(ctx, tx, businessID, api.RealtimeEventTypeBusinessChanged)
	})
	return err
}
