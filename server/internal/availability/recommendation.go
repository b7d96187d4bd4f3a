package availability

import (
	"cmp"
	"slices"

	"github.com/google/uuid"
	"github.com/samber/lo"
)

const maxRecommendedSlots = 4

// fit is what booking a slot does to its staff members' free time. Lower is better in both fields.
type fit struct {
	// unsellableMinutes is the added length of gaps that are too short for any service.
	unsellableMinutes int
	// gapCount is -1 if the slot fills a gap, 0 if it shortens one and 1 if it splits one.
	gapCount int
}

func compareFits(a, b fit) int {
	return cmp.Or(cmp.Compare(a.unsellableMinutes, b.unsellableMinutes), cmp.Compare(a.gapCount, b.gapCount))
}

func (s *slotSearch) measureFit(items []Item) fit {
	var total fit
	for staffID, staffItems := range lo.GroupBy(items, func(item Item) uuid.UUID { return item.StaffID }) {
		if _, ok := s.freeIntervals[staffID]; !ok {
			s.freeIntervals[staffID] = s.day.Staff[staffID].ListFreeIntervals()
		}
		// Processing time leaves the same gap wherever the item starts, so it counts as occupied here.
		occupied := lo.Map(staffItems, func(item Item, _ int) Interval { return Interval{Start: item.Start, End: item.BufferEnd()} })
		before := measureGaps(s.freeIntervals[staffID], s.query.MinSellableMinutes[staffID])
		after := measureGaps(SubtractIntervals(s.freeIntervals[staffID], occupied), s.query.MinSellableMinutes[staffID])
		total.unsellableMinutes += after.unsellableMinutes - before.unsellableMinutes
		total.gapCount += after.gapCount - before.gapCount
	}
	return total
}

// measureGaps ignores a gap shorter than StepMinutes, which no choice of slot can avoid.
func measureGaps(gaps []Interval, minSellableMinutes int) fit {
	var result fit
	for _, gap := range gaps {
		minutes := gap.Minutes()
		if minutes < StepMinutes {
			continue
		}
		result.gapCount++
		if minutes < minSellableMinutes {
			result.unsellableMinutes += minutes
		}
	}
	return result
}

// markRecommendedSlots marks the best slots among those that neither split a gap nor leave an unsellable one.
func markRecommendedSlots(slots []Slot) {
	var candidates []*Slot
	for index, slot := range slots {
		if slot.fit.unsellableMinutes <= 0 && slot.fit.gapCount <= 0 {
			candidates = append(candidates, &slots[index])
		}
	}
	slices.SortStableFunc(candidates, func(a, b *Slot) int { return compareFits(a.fit, b.fit) })
	for _, slot := range lo.Slice(candidates, 0, maxRecommendedSlots) {
		slot.IsRecommended = true
	}
}
