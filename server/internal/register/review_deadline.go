package register

import (
	"context"
	"fmt"
	"slices"
	"time"

	"github.com/samber/lo"

	"kavua/server/internal/appointment"
	"kavua/server/internal/availability"
	"kavua/server/internal/database"
	"kavua/server/internal/database/store"
	"kavua/server/internal/schedule"
)

// reviewDuration is the open time that staff get to review a client's "I've paid".
const reviewDuration = 2 * time.Hour

// getReviewDeadline returns when reviewDuration of open time will have passed, or the appointment's
// start if that is sooner. The business is open while any staff member works.
func getReviewDeadline(ctx context.Context, tx *database.Tx, business store.Business, current appointment.Appointment) (time.Time, error) {
	staff, err := tx.ListBookableStaff(ctx, business.ID)
	if err != nil {
		return time.Time{}, fmt.Errorf("list bookable staff: %w", err)
	}
	today := business.GetDate(tx.Now)
	lastDate := today.AddDays(lo.Clamp(current.Date.DaysSince(today), 0, schedule.MaxRangeDays))
	upcoming, err := schedule.LoadHours(ctx, tx.Queries, schedule.Query{Business: business, Staff: staff, From: today, To: lastDate})
	if err != nil {
		return time.Time{}, err
	}
	var openIntervals []availability.Interval
	for date := today; !date.After(lastDate); date = date.AddDays(1) {
		for _, staffDay := range upcoming.GetDay(date).Staff {
			openIntervals = append(openIntervals, staffDay.Open...)
		}
	}
	if deadline, ok := addOpenTime(tx.Now, reviewDuration, openIntervals); ok && deadline.Before(current.StartsAt) {
		return deadline, nil
	}
	return current.StartsAt, nil
}

// addOpenTime advances instant by duration, counting only time inside openIntervals, which may overlap.
// ok is false if they hold too little time.
func addOpenTime(instant time.Time, duration time.Duration, openIntervals []availability.Interval) (result time.Time, ok bool) {
	slices.SortFunc(openIntervals, func(a, b availability.Interval) int { return a.Start.Compare(b.Start) })
	for _, interval := range openIntervals {
		if !interval.End.After(instant) {
			continue
		}
		start := lo.Latest(instant, interval.Start)
		if interval.End.Sub(start) >= duration {
			return start.Add(duration), true
		}
		instant, duration = interval.End, duration-interval.End.Sub(start)
	}
	return time.Time{}, false
}
