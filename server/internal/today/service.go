// Package today gathers what the Today screen shows.
package today

import (
	"context"

	"kavua/server/api"
	"kavua/server/internal/auth"
	"kavua/server/internal/calendar"
	"kavua/server/internal/database"
)

type Service struct {
	db       *database.DB
	calendar *calendar.Service
}

func NewService(db *database.DB) *Service {
	return &Service{db: db, calendar: calendar.NewService(db)}
}

// GetToday summarizes the business's current date. It omits the parts that actor lacks a permission for.
func (s *Service) GetToday(ctx context.Context, actor auth.Actor) (api.TodaySummary, error) {
	now := s.db.Now()
	date := actor.Business.GetDate(now)
	day, err := s.calendar.GetCalendar(ctx, actor, date, date)
	if err != nil {
		return api.TodaySummary{}, err
	}
	summary := summarizeDay(actor, day, now)
	if summary.RecentActivity, err = s.listRecentActivity(ctx, actor, now); err != nil {
		return api.TodaySummary{}, err
	}
	if summary.WaitlistRefills, err = s.getWaitlistRefills(ctx, actor, date); err != nil {
		return api.TodaySummary{}, err
	}
	summary.Checklist, err = s.getChecklist(ctx, actor, now)
	return summary, err
}

// filterRevenue returns nil unless actor can see revenue figures.
func filterRevenue(actor auth.Actor, agorot int) *int {
	if !actor.HasPermission(api.PermissionReports) {
		return nil
	}
	return &agorot
}
