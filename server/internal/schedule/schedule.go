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
	busyItems, err := queries.ListBusyItems(ctx, store.ListBusyItemsParams{
		BusinessID: businessID, RangeStart: rangeStart, RangeEnd: rangeEnd.Add(maxBuffer), ExcludedAppointmentIds: query.ExcludedAppointmentIDs,
	})
	if err != nil {
		return Schedule{}, fmt.Errorf("list busy items: %w", err)
	}

	return Schedule{
		location:    location,
		staff:       query.Staff,
		workingDays: groupWorkingDays(workingHours),
		dateHours: lo.SliceToMap(dateHours, func(row store.DateHour) (staffDate, api.MinuteRange) {
			return staffDate{lo.FromPtr(row.StaffID), row.Date}, api.MinuteRange{StartMinute: row.StartMinute, EndMinute: row.EndMinute}
		}),
		busy:    groupBusyIntervals(busyItems, location),
		timeOff: timeOff,
	}, nil
}

// groupBusyIntervals lists each item under every date whose slots it can overlap.
func groupBusyIntervals(rows []store.ListBusyItemsRow, location *time.Location) map[staffDate][]availability.Interval {
	busy := map[staffDate][]availability.Interval{}
	for _, row := range rows {
		item := availability.Item{Start: row.StartsAt}
		item.Timing = availability.Timing{
			DurationMinutes: row.DurationMinutes, BufferMinutes: row.BufferMinutes,
			ProcessingOffsetMinutes: row.ProcessingOffsetMinutes, ProcessingMinutes: row.ProcessingMinutes,
		}
		lastDate := localtime.GetDate(item.BufferEnd(), location)
		for date := localtime.GetDate(item.Start.Add(-maxBuffer), location); !date.After(lastDate); date = date.AddDays(1) {
			key := staffDate{row.StaffID, date}
			busy[key] = item.AppendOccupiedIntervals(busy[key])
		}
	}
	return busy
}
