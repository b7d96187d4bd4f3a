package availability

import (
	"slices"
	"time"

	"cloud.google.com/go/civil"
	"github.com/google/uuid"
)

// Day is the time of each bookable staff member on one local date.
type Day struct {
	Date     civil.Date
	Location *time.Location
	Staff    map[uuid.UUID]StaffDay
}

type StaffDay struct {
	// Open is the working hours less Breaks and TimeOff, in time order.
	Open    []Interval
	Breaks  []Interval
	TimeOff []Interval
	// Busy is what appointments occupy.
	Busy []Interval
}

// IsOpen reports whether item is inside its staff member's hours. Its buffer may run past them.
func (d Day) IsOpen(item Item) bool {
	return slices.ContainsFunc(d.Staff[item.StaffID].Open, Interval{Start: item.Start, End: item.End()}.IsWithin)
}

// HasConflict reports whether item overlaps an appointment of its staff member.
func (d Day) HasConflict(item Item) bool {
	busy := d.Staff[item.StaffID].Busy
	occupied := item.AppendOccupiedIntervals(make([]Interval, 0, 2))
	return slices.ContainsFunc(occupied, func(interval Interval) bool { return interval.OverlapsAny(busy) })
}

func (d Day) HasTimeOff(item Item) bool {
	return Interval{Start: item.Start, End: item.End()}.OverlapsAny(d.Staff[item.StaffID].TimeOff)
}

func (d Day) canBook(item Item) bool {
	return d.IsOpen(item) && !d.HasConflict(item)
}

// ListFreeIntervals returns the open time that no appointment occupies, in time order.
func (s StaffDay) ListFreeIntervals() []Interval {
	return SubtractIntervals(s.Open, s.Busy)
}
