package availability

import (
	"cmp"
	"iter"
	"slices"
	"time"

	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/internal/localtime"
)

// StepMinutes is the distance between slots. They start on the quarter hours of the local clock.
const StepMinutes = 15

// TruncateToStep returns the start of the quarter hour that contains instant.
func TruncateToStep(instant time.Time) time.Time {
	return instant.Truncate(StepMinutes * time.Minute)
}

// Query describes the visit to find slots for.
type Query struct {
	// Candidates has, for each service in order, one offering per acceptable staff member.
	Candidates [][]Offering
	// StartWindow bounds a slot's start.
	StartWindow Interval
	// MinSellableMinutes is, by staff ID, the shortest gap that fits one of the member's services.
	MinSellableMinutes map[uuid.UUID]int
}

// Slot is a bookable sequence of items.
type Slot struct {
	Items         []Item
	IsRecommended bool
	fit           fit
}

// ListSlots returns every slot of the day in time order, with the best fitting ones recommended.
func ListSlots(day Day, query Query) []Slot {
	slots := slices.Collect(generateSlots(day, query))
	markRecommendedSlots(slots)
	return slots
}

// HasSlot reports whether ListSlots would return any slot.
func HasSlot(day Day, query Query) bool {
	for range generateSlots(day, query) {
		return true
	}
	return false
}

// FindSlot returns the slot that ListSlots has at start, so that a booking accepts only listed slots.
func FindSlot(day Day, query Query, start time.Time) (Slot, bool) {
	for slot := range generateSlots(day, query) {
		if slot.Items[0].Start.Equal(start) {
			return slot, true
		}
	}
	return Slot{}, false
}

func generateSlots(day Day, query Query) iter.Seq[Slot] {
	return func(yield func(Slot) bool) {
		search := newSlotSearch(day, query)
		firstMinute, endMinute := getOpenBounds(day, query.Candidates[0])
		for minute := firstMinute - firstMinute%StepMinutes; minute < endMinute; minute += StepMinutes {
			start := localtime.ToInstant(day.Date, minute, day.Location)
			isSkippedByDST := localtime.GetMinute(start, day.Location) != minute
			if isSkippedByDST || !query.StartWindow.Contains(start) {
				continue
			}
			if slot, ok := search.findBestSlot(start); ok && !yield(slot) {
				return
			}
		}
	}
}

// getOpenBounds returns the minutes at which the first of the offerings' staff starts and the last ends.
func getOpenBounds(day Day, offerings []Offering) (firstMinute, endMinute int) {
	firstMinute = localtime.MinutesPerDay
	for _, offering := range offerings {
		if open := day.Staff[offering.StaffID].Open; len(open) > 0 {
			firstMinute = min(firstMinute, localtime.GetMinute(open[0].Start, day.Location))
			endMinute = max(endMinute, localtime.GetMinuteFrom(day.Date, open[len(open)-1].End, day.Location))
		}
	}
	return firstMinute, endMinute
}

type slotSearch struct {
	day   Day
	query Query
	// firstCandidates has the least busy staff member first, to spread bookings for "anyone".
	firstCandidates []Offering
	// freeIntervals caches StaffDay.ListFreeIntervals by staff ID.
	freeIntervals map[uuid.UUID][]Interval
	// failedPrefixes keeps the backtracking polynomial in the number of services.
	failedPrefixes map[prefixKey]bool
}

// prefixKey identifies the first items of a visit by what decides where the next item starts.
type prefixKey struct {
	itemCount   int
	lastStaffID uuid.UUID
	endUnix     int64
}

func newSlotSearch(day Day, query Query) *slotSearch {
	countBusyMinutes := func(offering Offering) int { return lo.SumBy(day.Staff[offering.StaffID].Busy, Interval.Minutes) }
	firstCandidates := slices.SortedStableFunc(slices.Values(query.Candidates[0]), func(a, b Offering) int {
		return cmp.Compare(countBusyMinutes(a), countBusyMinutes(b))
	})
	return &slotSearch{
		day: day, query: query, firstCandidates: firstCandidates,
		freeIntervals: map[uuid.UUID][]Interval{}, failedPrefixes: map[prefixKey]bool{},
	}
}

// findBestSlot returns, among the staff members who can start at start, the one whose day it fits best.
func (s *slotSearch) findBestSlot(start time.Time) (best Slot, found bool) {
	for _, offering := range s.firstCandidates {
		firstItem := Item{Offering: offering, Start: start}
		if !s.day.canBook(firstItem) {
			continue
		}
		items, ok := s.completeItems([]Item{firstItem})
		if !ok {
			continue
		}
		if slot := (Slot{Items: items, fit: s.measureFit(items)}); !found || compareFits(slot.fit, best.fit) < 0 {
			best, found = slot, true
		}
	}
	return best, found
}

// completeItems appends the remaining services to items, keeping the same staff member where it can.
func (s *slotSearch) completeItems(items []Item) ([]Item, bool) {
	if len(items) == len(s.query.Candidates) {
		return items, true
	}
	lastItem := items[len(items)-1]
	key := prefixKey{itemCount: len(items), lastStaffID: lastItem.StaffID, endUnix: lastItem.End().Unix()}
	if s.failedPrefixes[key] {
		return nil, false
	}
	sameStaff, otherStaff := lo.FilterReject(s.query.Candidates[len(items)], func(offering Offering, _ int) bool {
		return offering.StaffID == lastItem.StaffID
	})
	for _, offering := range slices.Concat(sameStaff, otherStaff) {
		nextItem := getNextItem(items, offering)
		if !s.day.canBook(nextItem) {
			continue
		}
		if completedItems, ok := s.completeItems(append(items, nextItem)); ok {
			return completedItems, true
		}
	}
	s.failedPrefixes[key] = true
	return nil, false
}
