package availability

import (
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

// Timing is how a service occupies its staff member. ProcessingMinutes is 0 without processing time.
type Timing struct {
	DurationMinutes         int
	BufferMinutes           int
	ProcessingOffsetMinutes int
	ProcessingMinutes       int
}

// WithDuration returns t with another duration, and without its processing time if that no longer fits.
func (t Timing) WithDuration(durationMinutes int) Timing {
	t.DurationMinutes = durationMinutes
	if t.ProcessingOffsetMinutes+t.ProcessingMinutes >= durationMinutes {
		t.ProcessingOffsetMinutes, t.ProcessingMinutes = 0, 0
	}
	return t
}

// Offering is a service on one staff member's terms.
type Offering struct {
	ServiceID   uuid.UUID
	StaffID     uuid.UUID
	PriceAgorot int
	Timing
}

// Item is an offering at a start time: one part of an appointment.
type Item struct {
	Offering
	Start time.Time
}

// End returns when the client is done.
func (i Item) End() time.Time {
	return addMinutes(i.Start, i.DurationMinutes)
}

// BufferEnd returns when the staff member is free again.
func (i Item) BufferEnd() time.Time {
	return addMinutes(i.Start, i.DurationMinutes+i.BufferMinutes)
}

// AppendOccupiedIntervals appends [Start, BufferEnd) less the processing time: one or two intervals.
func (i Item) AppendOccupiedIntervals(intervals []Interval) []Interval {
	if i.ProcessingMinutes == 0 {
		return append(intervals, Interval{Start: i.Start, End: i.BufferEnd()})
	}
	processingStart := addMinutes(i.Start, i.ProcessingOffsetMinutes)
	return append(intervals,
		Interval{Start: i.Start, End: processingStart},
		Interval{Start: addMinutes(processingStart, i.ProcessingMinutes), End: i.BufferEnd()},
	)
}

// SequenceItems schedules offerings one after another from start.
func SequenceItems(start time.Time, offerings []Offering) []Item {
	items := []Item{{Offering: offerings[0], Start: start}}
	for _, offering := range offerings[1:] {
		items = append(items, getNextItem(items, offering))
	}
	return items
}

// TruncateItems returns the parts of items before end, without buffers. They occupy no time that items
// did not, and the first item keeps at least one minute.
func TruncateItems(items []Item, end time.Time) []Item {
	end = lo.Latest(end, addMinutes(items[0].Start, 1))
	return lo.FilterMap(items, func(item Item, _ int) (Item, bool) {
		minutes := min(Interval{Start: item.Start, End: end}.Minutes(), item.DurationMinutes)
		if item.ProcessingMinutes > 0 && minutes <= item.ProcessingOffsetMinutes+item.ProcessingMinutes {
			minutes = min(minutes, item.ProcessingOffsetMinutes)
		}
		item.Timing = item.WithDuration(minutes)
		item.BufferMinutes = 0
		return item, minutes > 0
	})
}

// GetSpan returns the client's time, from the first item's start to the last one's end.
func GetSpan(items []Item) Interval {
	return Interval{Start: items[0].Start, End: items[len(items)-1].End()}
}

// getNextItem starts offering when the last item ends, or after its staff member's buffer if later.
func getNextItem(items []Item, offering Offering) Item {
	start := GetSpan(items).End
	for _, item := range items {
		if item.StaffID == offering.StaffID {
			start = lo.Latest(start, item.BufferEnd())
		}
	}
	return Item{Offering: offering, Start: start}
}
