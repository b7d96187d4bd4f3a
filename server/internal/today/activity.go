package today

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
)

const (
	// activityWindow reaches from Sunday morning back over the weekend.
	activityWindow   = 72 * time.Hour
	maxActivityCount = 5
	onboardingPeriod = 30 * 24 * time.Hour
)

func (s *Service) listRecentActivity(ctx context.Context, actor auth.Actor, now time.Time) ([]api.BookingActivity, error) {
	rows, err := s.db.ListRecentActivity(ctx, store.ListRecentActivityParams{
		BusinessID: actor.Business.ID, StaffID: actor.GetStaffFilter(), Since: now.Add(-activityWindow), RowLimit: maxActivityCount,
	})
	if err != nil {
		return nil, fmt.Errorf("list recent activity: %w", err)
	}
	rowsByID := lo.KeyBy(rows, func(row store.ListRecentActivityRow) uuid.UUID { return row.AppointmentDetail.ID })
	details := database.MapRows(rows, func(row store.ListRecentActivityRow) store.AppointmentDetail { return row.AppointmentDetail })
	return database.MapRows(appointment.GroupRows(actor.Business, details), func(a appointment.Appointment) api.BookingActivity {
		return api.BookingActivity{OccurredAt: rowsByID[a.ID].OccurredAt.UTC(), Appointment: a.Appointment}
	}), nil
}

// getWaitlistRefills returns nil if actor cannot see the waitlist.
func (s *Service) getWaitlistRefills(ctx context.Context, actor auth.Actor, date civil.Date) (*api.WaitlistRefills, error) {
	if !actor.HasPermission(api.PermissionCalendarAll) {
		return nil, nil
	}
	weekStart := date.AddDays(-int(date.Weekday())).In(actor.Business.Location())
	row, err := s.db.GetWaitlistRefills(ctx, store.GetWaitlistRefillsParams{BusinessID: actor.Business.ID, Since: weekStart})
	if err != nil {
		return nil, fmt.Errorf("get waitlist refills: %w", err)
	}
	return &api.WaitlistRefills{BookingCount: row.BookingCount, ValueAgorot: filterRevenue(actor, row.ValueAgorot)}, nil
}

// getChecklist returns nil if actor cannot change settings, onboardingPeriod is over or every step is done.
func (s *Service) getChecklist(ctx context.Context, actor auth.Actor, now time.Time) (*api.OnboardingChecklist, error) {
	if !actor.HasPermission(api.PermissionSettings) || now.Sub(actor.Business.CreatedAt) > onboardingPeriod {
		return nil, nil
	}
	row, err := s.db.GetOnboardingProgress(ctx, actor.Business.ID)
	if err != nil {
		return nil, fmt.Errorf("get onboarding progress: %w", err)
	}
	if row.HasClient && row.HasAppointment && row.HasOnlineBooking {
		return nil, nil
	}
	return &api.OnboardingChecklist{HasClient: row.HasClient, HasAppointment: row.HasAppointment, HasOnlineBooking: row.HasOnlineBooking}, nil
}
