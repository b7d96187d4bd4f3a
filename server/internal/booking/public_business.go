package booking

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/availability"
	"kavua/server/internal/business"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

// GetPublicBusiness returns the business at slug with the services that someone performs.
func (s *Service) GetPublicBusiness(ctx context.Context, slug string) (api.PublicBusiness, error) {
	row, err := s.getBusinessBySlug(ctx, slug)
	if err != nil {
		return api.PublicBusiness{}, err
	}
	catalog, err := servicecatalog.Load(ctx, s.db.Queries, row.ID)
	if err != nil {
		return api.PublicBusiness{}, err
	}
	now := s.db.Now()
	today := row.GetDate(now)
	todaySchedule, err := schedule.LoadHours(ctx, s.db.Queries, schedule.Query{Business: row, Staff: catalog.Staff, From: today, To: today})
	if err != nil {
		return api.PublicBusiness{}, err
	}
	return api.PublicBusiness{
		Profile:         business.ToPublicProfile(row, now),
		OpenUntilMinute: getClosingMinute(todaySchedule.GetDay(today), now),
		WeeklyHours:     todaySchedule.GetBusinessHours(),
		Services:        listPublicServices(catalog),
		Staff: database.MapRows(catalog.Staff, func(member store.StaffMember) api.PublicStaffMember {
			return api.PublicStaffMember{ID: member.ID, Name: member.Name}
		}),
	}, nil
}

func (s *Service) ListPublicDates(ctx context.Context, slug string, input api.PublicDateQuery) ([]civil.Date, error) {
	finder, err := s.newPublicFinder(ctx, slug, input.Items)
	if err != nil {
		return nil, err
	}
	return finder.listDates(ctx, input.From, input.To)
}

func (s *Service) ListPublicSlots(ctx context.Context, slug string, input api.PublicSlotQuery) ([]api.Slot, error) {
	finder, err := s.newPublicFinder(ctx, slug, input.Items)
	if err != nil {
		return nil, err
	}
	return finder.listSlots(ctx, input.Date)
}

func (s *Service) newPublicFinder(ctx context.Context, slug string, choices []api.ServiceChoice) (slotFinder, error) {
	row, err := s.getBusinessBySlug(ctx, slug)
	if err != nil {
		return slotFinder{}, err
	}
	return newChoiceFinder(ctx, s.db.Queries, row, s.db.Now(), choices)
}

func (s *Service) getBusinessBySlug(ctx context.Context, slug string) (store.Business, error) {
	row, err := s.db.GetBusinessBySlug(ctx, slug)
	if err != nil {
		return row, fmt.Errorf("get business by slug %q: %w", slug, err)
	}
	return row, nil
}

func listPublicServices(catalog servicecatalog.Catalog) []api.PublicService {
	return lo.FilterMap(catalog.Services, func(service store.Service, _ int) (api.PublicService, bool) {
		staff := lo.Map(catalog.ListOfferings(service), func(offering availability.Offering, _ int) api.PublicServiceStaff {
			return api.PublicServiceStaff{StaffID: offering.StaffID, PriceAgorot: offering.PriceAgorot, DurationMinutes: offering.DurationMinutes}
		})
		return api.PublicService{
			ID: service.ID, Name: service.Name, Category: service.Category,
			DepositAgorot: service.DepositAgorot, RequiresHealthForm: service.RequiresHealthForm, Staff: staff,
		}, len(staff) > 0
	})
}

// getClosingMinute returns when the last staff member finishes, or nil if that is not after now.
func getClosingMinute(day availability.Day, now time.Time) *int {
	closingTime := now
	for _, staffDay := range day.Staff {
		closingTime = lo.Latest(closingTime, lo.LastOrEmpty(staffDay.Open).End)
	}
	if !closingTime.After(now) {
		return nil
	}
	return new(localtime.GetMinuteFrom(day.Date, closingTime, day.Location))
}
