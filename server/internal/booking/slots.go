package booking

import (
	"context"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/apperror"
	"kavua/server/internal/appointment"
	"kavua/server/internal/auth"
	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
	"kavua/server/internal/schedule"
	"kavua/server/internal/servicecatalog"
)

// ListStaffSlots returns a date's free times, from the quarter hour that is under way.
func (s *Service) ListStaffSlots(ctx context.Context, actor auth.Actor, input api.StaffSlotQuery) ([]api.Slot, error) {
	if err := authorizeItems(actor, input.Items); err != nil {
		return nil, err
	}
	edited, err := s.getEditedAppointment(ctx, actor, input.ExcludeAppointmentID)
	if err != nil {
		return nil, err
	}
	now := s.db.Now()
	finder, err := newSlotFinder(ctx, s.db.Queries, actor.Business, now)
	if err != nil {
		return nil, err
	}
	offerings, err := resolveItems(finder.catalog, edited, input.Items)
	if err != nil {
		return nil, err
	}
	finder.query.Candidates = lo.Chunk(offerings, 1)
	finder.query.StartWindow = availability.Interval{
		Start: availability.TruncateToStep(now),
		End:   input.Date.AddDays(1).In(actor.Business.Location()),
	}
	finder.excludedAppointmentIDs = []uuid.UUID{edited.ID}
	return finder.listSlots(ctx, input.Date)
}

// getEditedAppointment returns the zero appointment if appointmentID is nil.
func (s *Service) getEditedAppointment(ctx context.Context, actor auth.Actor, appointmentID *uuid.UUID) (appointment.Appointment, error) {
	if appointmentID == nil {
		return appointment.Appointment{}, nil
	}
	edited, err := appointment.Get(ctx, s.db.Queries, actor.Business, *appointmentID)
	if err == nil && !edited.IsVisibleTo(actor) {
		return appointment.Appointment{}, apperror.ErrForbidden
	}
	return edited, err
}

// slotFinder both lists slots and checks a booking, so the two cannot disagree.
type slotFinder struct {
	queries                *store.Queries
	business               store.Business
	catalog                servicecatalog.Catalog
	query                  availability.Query
	excludedAppointmentIDs []uuid.UUID
}

// newSlotFinder applies the online booking rules. The caller sets query.Candidates.
func newSlotFinder(ctx context.Context, queries *store.Queries, business store.Business, now time.Time) (slotFinder, error) {
	catalog, err := servicecatalog.Load(ctx, queries, business.ID)
	query := availability.Query{StartWindow: schedule.GetOnlineStartWindow(business, now), MinSellableMinutes: catalog.GetMinSellableMinutes()}
	return slotFinder{queries: queries, business: business, catalog: catalog, query: query}, err
}

// newChoiceFinder finds slots for a client's choice of services.
func newChoiceFinder(ctx context.Context, queries *store.Queries, business store.Business, now time.Time, choices []api.ServiceChoice) (slotFinder, error) {
	finder, err := newSlotFinder(ctx, queries, business, now)
	if err != nil {
		return slotFinder{}, err
	}
	finder.query.Candidates, err = finder.catalog.ResolveChoices(choices)
	return finder, err
}

// newRescheduleFinder finds other slots for current, with the same staff and on the same terms.
func newRescheduleFinder(ctx context.Context, queries *store.Queries, business store.Business, now time.Time, current appointment.Appointment) (slotFinder, error) {
	finder, err := newSlotFinder(ctx, queries, business, now)
	finder.query.Candidates = lo.Chunk(current.ListOfferings(), 1)
	finder.excludedAppointmentIDs = []uuid.UUID{current.ID}
	return finder, err
}

func (f slotFinder) listDates(ctx context.Context, from, to civil.Date) ([]civil.Date, error) {
	if err := localtime.ValidateRange(from, to, schedule.MaxRangeDays); err != nil {
		return nil, err
	}
	rangeSchedule, err := f.loadSchedule(ctx, from, to)
	if err != nil {
		return nil, err
	}
	dates := []civil.Date{}
	for date := from; !date.After(to); date = date.AddDays(1) {
		if availability.HasSlot(rangeSchedule.GetDay(date), f.query) {
			dates = append(dates, date)
		}
	}
	return dates, nil
}

func (f slotFinder) listSlots(ctx context.Context, date civil.Date) ([]api.Slot, error) {
	daySchedule, err := f.loadSchedule(ctx, date, date)
	if err != nil {
		return nil, err
	}
	day := daySchedule.GetDay(date)
	return lo.Map(availability.ListSlots(day, f.query), func(slot availability.Slot, _ int) api.Slot {
		span := availability.GetSpan(slot.Items)
		return api.Slot{
			StartsAt:        span.Start.UTC(),
			StartMinute:     localtime.GetMinute(span.Start, day.Location),
			DurationMinutes: span.Minutes(),
			PriceAgorot:     lo.SumBy(slot.Items, func(item availability.Item) int { return item.PriceAgorot }),
			StaffIds:        lo.Map(slot.Items, func(item availability.Item, _ int) uuid.UUID { return item.StaffID }),
			IsRecommended:   slot.IsRecommended,
		}
	}), nil
}

// findItems returns the items of the slot at start, or appointment.ErrSlotConflict if it is not listed.
func (f slotFinder) findItems(ctx context.Context, start time.Time) ([]availability.Item, error) {
	date := f.business.GetDate(start)
	daySchedule, err := f.loadSchedule(ctx, date, date)
	if err != nil {
		return nil, err
	}
	slot, ok := availability.FindSlot(daySchedule.GetDay(date), f.query, start)
	if !ok {
		return nil, appointment.ErrSlotConflict
	}
	return slot.Items, nil
}

func (f slotFinder) loadSchedule(ctx context.Context, from, to civil.Date) (schedule.Schedule, error) {
	return schedule.Load(ctx, f.queries, schedule.Query{
		Business: f.business, Staff: f.catalog.Staff, From: from, To: to, ExcludedAppointmentIDs: f.excludedAppointmentIDs,
	})
}
