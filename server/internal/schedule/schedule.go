// Package schedule stores working hours, and turns hours, time off and appointments into the days
// that package availability works on.
package schedule

import (
	"context"
	"fmt"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
)

// MaxRangeDays limits the calendar and availability ranges that the API accepts.
const MaxRangeDays = 62

// maxBuffer is how far the buffer of a day's last slot can reach into the next day.
const maxBuffer = 2 * time.Hour

// Query selects an inclusive range of local dates.
type Query struct {
	Business store.Business
	// Staff holds the bookable members, as in servicecatalog.Catalog.
	Staff []store.StaffMember
	From  civil.Date
	To    civil.Date
	// ExcludedAppointmentIDs are left out of the busy time, so that a move does not conflict with itself.
	ExcludedAppointmentIDs []uuid.UUID
}

// Schedule is a snapshot of a business's time in a date range.
type Schedule struct {
	location *time.Location
	staff    []store.StaffMember
	// In these maps, the staff ID uuid.Nil stands for the whole business.
	workingDays map[uuid.UUID][]api.WorkingDay
	dateHours   map[staffDate]api.MinuteRange
	busy        map[staffDate][]availability.Interval
	timeOff     []store.TimeOff
}

type staffDate struct {
	staffID uuid.UUID
	date    civil.Date
}

// Load reads a schedule with four queries, whatever the length of the range.
func Load(ctx context.Context, queries *store.Queries, query Query) (Schedule, error) {
	hours, err := LoadHours(ctx, queries, query)
	if err != nil {
		return Schedule{}, err
	}
	rangeStart, rangeEnd := localtime.GetBounds(query.From, query.To, hours.location)
	busyItems, err := queries.ListBusyItems(ctx, store.ListBusyItemsParams{
		BusinessID: query.Business.ID, RangeStart: rangeStart, RangeEnd: rangeEnd.Add(maxBuffer), ExcludedAppointmentIds: query.ExcludedAppointmentIDs,
	})
	if err != nil {
		return Schedule{}, fmt.Errorf("list busy items: %w", err)
	}
	return hours.WithBusyItems(database.MapRows(busyItems, toBusyItem)), nil
}

// LoadHours is Load without the appointments.
func LoadHours(ctx context.Context, queries *store.Queries, query Query) (Schedule, error) {
	businessID, location := query.Business.ID, query.Business.Location()
	rangeStart, rangeEnd := localtime.GetBounds(query.From, query.To, location)

	workingHours, err := queries.ListWorkingHours(ctx, businessID)
	if err != nil {
		return Schedule{}, fmt.Errorf("list working hours: %w", err)
	}
	dateHours, err := queries.ListDateHours(ctx, store.ListDateHoursParams{BusinessID: businessID, FirstDate: query.From, LastDate: query.To})
	if err != nil {
		return Schedule{}, fmt.Errorf("list date hours: %w", err)
	}
	timeOff, err := queries.ListTimeOff(ctx, store.ListTimeOffParams{BusinessID: businessID, RangeStart: rangeStart, RangeEnd: rangeEnd})
	if err != nil {
		return Schedule{}, fmt.Errorf("list time off: %w", err)
	}

	return Schedule{
		location:    location,
		staff:       query.Staff,
		workingDays: groupWorkingDays(workingHours),
		dateHours: lo.SliceToMap(dateHours, func(row store.DateHour) (staffDate, api.MinuteRange) {
			return staffDate{lo.FromPtr(row.StaffID), row.Date}, api.MinuteRange{StartMinute: row.StartMinute, EndMinute: row.EndMinute}
		}),
		timeOff: timeOff,
	}, nil
}

// WithBusyItems returns s with items as its appointments, each under every date whose slots it can overlap.
func (s Schedule) WithBusyItems(items []availability.Item) Schedule {
	s.busy = map[staffDate][]availability.Interval{}
	for _, item := range items {
		firstDate, lastDate := localtime.GetDate(item.Start.Add(-maxBuffer), s.location), localtime.GetDate(item.BufferEnd(), s.location)
		for date := firstDate; !date.After(lastDate); date = date.AddDays(1) {
			key := staffDate{item.StaffID, date}
			s.busy[key] = item.AppendOccupiedIntervals(s.busy[key])
		}
	}
	return s
}

func toBusyItem(row store.ListBusyItemsRow) availability.Item {
	timing := availability.Timing{
		DurationMinutes: row.DurationMinutes, BufferMinutes: row.BufferMinutes,
		ProcessingOffsetMinutes: row.ProcessingOffsetMinutes, ProcessingMinutes: row.ProcessingMinutes,
	}
	return availability.Item{Offering: availability.Offering{StaffID: row.StaffID, Timing: timing}, Start: row.StartsAt}
}
