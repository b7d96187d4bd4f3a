// Package availability decides when services can be booked. It is pure: intervals in, slots out.
package availability

import (
	"slices"
	"time"
)

// Interval is half-open: it includes Start and excludes End.
type Interval struct {
	Start time.Time
	End   time.Time
}

func (i Interval) Overlaps(other Interval) bool {
	return i.Start.Before(other.End) && other.Start.Before(i.End)
}

func (i Interval) OverlapsAny(others []Interval) bool {
	return slices.ContainsFunc(others, i.Overlaps)
}

func (i Interval) IsWithin(outer Interval) bool {
	return !i.Start.Before(outer.Start) && !i.End.After(outer.End)
}

func (i Interval) Contains(instant time.Time) bool {
	return !instant.Before(i.Start) && instant.Before(i.End)
}

func (i Interval) Minutes() int {
	return int(i.End.Sub(i.Start) / time.Minute)
}

// SubtractIntervals returns the parts of intervals that none of removals covers, in their given order.
func SubtractIntervals(intervals, removals []Interval) []Interval {
	for _, removal := range removals {
		if !removal.OverlapsAny(intervals) {
			continue
		}
		remainder := make([]Interval, 0, len(intervals)+1)
		for _, interval := range intervals {
			if !interval.Overlaps(removal) {
				remainder = append(remainder, interval)
				continue
			}
			if interval.Start.Before(removal.Start) {
				remainder = append(remainder, Interval{Start: interval.Start, End: removal.Start})
			}
			if removal.End.Before(interval.End) {
				remainder = append(remainder, Interval{Start: removal.End, End: interval.End})
			}
		}
		intervals = remainder
	}
	return intervals
}

func addMinutes(instant time.Time, minutes int) time.Time {
	return instant.Add(time.Duration(minutes) * time.Minute)
}
