package availability_test

import (
	"slices"
	"testing"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"
	"github.com/stretchr/testify/assert"
	"pgregory.net/rapid"

	"kavua/server/internal/availability"
	"kavua/server/internal/localtime"
)

var (
	jerusalem = lo.Must(localtime.LoadLocation("Asia/Jerusalem"))
	tuesday   = civil.Date{Year: 2027, Month: time.January, Day: 12}
	staffID   = uuid.New()
)

func newInterval(startMinute, endMinute int) availability.Interval {
	return availability.Interval{Start: localtime.ToInstant(tuesday, startMinute, jerusalem), End: localtime.ToInstant(tuesday, endMinute, jerusalem)}
}

func newDay(open availability.Interval, busy ...availability.Interval) availability.Day {
	staff := map[uuid.UUID]availability.StaffDay{staffID: {Open: []availability.Interval{open}, Busy: busy}}
	return availability.Day{Date: localtime.GetDate(open.Start, jerusalem), Location: jerusalem, Staff: staff}
}

// newQuery returns a query with one service per timing. The staff member's shortest service takes 30 minutes.
func newQuery(timings ...availability.Timing) availability.Query {
	return availability.Query{
		Candidates: lo.Map(timings, func(timing availability.Timing, _ int) []availability.Offering {
			return []availability.Offering{{StaffID: staffID, Timing: timing}}
		}),
		StartWindow:        availability.Interval{End: time.Date(2030, 1, 1, 0, 0, 0, 0, time.UTC)},
		MinSellableMinutes: map[uuid.UUID]int{staffID: 30},
	}
}

func formatStarts(slots []availability.Slot) []string {
	return lo.Map(slots, func(slot availability.Slot, _ int) string { return slot.Items[0].Start.Format("15:04") })
}

func listRecommendedStarts(day availability.Day, durationMinutes int) []string {
	slots := availability.ListSlots(day, newQuery(availability.Timing{DurationMinutes: durationMinutes}))
	return formatStarts(slices.DeleteFunc(slots, func(slot availability.Slot) bool { return !slot.IsRecommended }))
}

// listMinutes is the reference model of a set of intervals: every minute that it covers.
func listMinutes(intervals []availability.Interval) []int64 {
	minutes := []int64{}
	for _, interval := range intervals {
		minutes = append(minutes, lo.RangeWithSteps(interval.Start.Unix(), interval.End.Unix(), 60)...)
	}
	return minutes
}

var intervalGenerator = rapid.Custom(func(t *rapid.T) availability.Interval {
	startMinute := rapid.IntRange(480, 900).Draw(t, "startMinute")
	return newInterval(startMinute, startMinute+rapid.IntRange(1, 90).Draw(t, "minutes"))
})

var timingGenerator = rapid.Custom(func(t *rapid.T) availability.Timing {
	timing := availability.Timing{
		BufferMinutes:           rapid.IntRange(0, 20).Draw(t, "buffer"),
		ProcessingOffsetMinutes: rapid.IntRange(5, 30).Draw(t, "processingOffset"),
		ProcessingMinutes:       rapid.IntRange(0, 45).Draw(t, "processing"),
	}
	return timing.WithDuration(rapid.IntRange(5, 120).Draw(t, "duration"))
})

func TestSubtractIntervalsMatchesSetDifference(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		open := []availability.Interval{newInterval(540, 840)}
		removals := rapid.SliceOfN(intervalGenerator, 0, 6).Draw(t, "removals")

		remainder := availability.SubtractIntervals(open, removals)

		assert.Equal(t, lo.Without(listMinutes(open), listMinutes(removals)...), listMinutes(remainder))
	})
}

func TestListSlotsReturnsExactlyTheFreeStarts(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		open, busy := newInterval(540, 840), rapid.SliceOfN(intervalGenerator, 0, 4).Draw(t, "busy")
		query := newQuery(rapid.SliceOfN(timingGenerator, 1, 2).Draw(t, "timings")...)
		expectedStarts := []string{}
		for start := open.Start; start.Before(open.End); start = start.Add(15 * time.Minute) {
			items := availability.SequenceItems(start, lo.Flatten(query.Candidates))
			occupied := lo.FlatMap(items, func(item availability.Item, _ int) []availability.Interval { return item.AppendOccupiedIntervals(nil) })
			if availability.GetSpan(items).IsWithin(open) && lo.None(listMinutes(busy), listMinutes(occupied)) {
				expectedStarts = append(expectedStarts, start.Format("15:04"))
			}
		}

		assert.Equal(t, expectedStarts, formatStarts(availability.ListSlots(newDay(open, busy...), query)))
	})
}

func TestTruncateItemsOccupiesNoNewTime(t *testing.T) {
	rapid.Check(t, func(t *rapid.T) {
		item := availability.Item{Offering: availability.Offering{Timing: timingGenerator.Draw(t, "timing")}, Start: newInterval(540, 540).Start}

		truncated := availability.TruncateItems([]availability.Item{item}, intervalGenerator.Draw(t, "end").Start)

		assert.Subset(t, listMinutes(item.AppendOccupiedIntervals(nil)), listMinutes(truncated[0].AppendOccupiedIntervals(nil)))
	})
}

func TestListSlotsOmitsHourSkippedByDST(t *testing.T) {
	date := civil.Date{Year: 2027, Month: time.March, Day: 26}
	open := availability.Interval{Start: localtime.ToInstant(date, 90, jerusalem), End: localtime.ToInstant(date, 210, jerusalem)}

	slots := availability.ListSlots(newDay(open), newQuery(availability.Timing{DurationMinutes: 15}))

	assert.Equal(t, []string{"01:30", "01:45", "03:00", "03:15"}, formatStarts(slots))
}

func TestRecommendedSlotsTouchAnEdge(t *testing.T) {
	day := newDay(newInterval(540, 1020), newInterval(720, 780))

	assert.Equal(t, []string{"09:00", "11:00", "13:00", "16:00"}, listRecommendedStarts(day, 60))
}

func TestRecommendedSlotsLeaveNoUnsellableGap(t *testing.T) {
	day := newDay(newInterval(540, 780), newInterval(615, 720))

	assert.Equal(t, []string{"12:00"}, listRecommendedStarts(day, 60))
}
