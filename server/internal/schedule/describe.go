package schedule

import (
	"cloud.google.com/go/civil"
	"github.com/google/uuid"
	"github.com/samber/lo"

	"kavua/server/api"
	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
	"kavua/server/internal/localtime"
)

// DescribeDay returns what the calendar draws behind the appointments of date, and each member's load.
func (s Schedule) DescribeDay(date civil.Date) api.CalendarDay {
	day := s.GetDay(date)
	staffDays := lo.Map(s.staff, func(member store.StaffMember, _ int) api.StaffDay {
		staffDay := day.Staff[member.ID]
		openMinutes := lo.SumBy(staffDay.Open, availability.Interval.Minutes)
		return api.StaffDay{
			StaffID:       member.ID,
			OpenRanges:    lo.Map(staffDay.Open, func(open availability.Interval, _ int) api.MinuteRange { return s.clipToDate(date, open) }),
			BlockedRanges: s.listBlockedRanges(date, member.ID, staffDay),
			OpenMinutes:   openMinutes,
			BookedMinutes: openMinutes - lo.SumBy(staffDay.ListFreeIntervals(), availability.Interval.Minutes),
		}
	})
	return api.CalendarDay{Date: date, Staff: staffDays}
}

func (s Schedule) listBlockedRanges(date civil.Date, staffID uuid.UUID, staffDay availability.StaffDay) []api.BlockedRange {
	blockedRanges := []api.BlockedRange{}
	for _, breakInterval := range availability.SubtractIntervals(staffDay.Breaks, staffDay.TimeOff) {
		minutes := s.clipToDate(date, breakInterval)
		blockedRanges = append(blockedRanges, api.BlockedRange{StartMinute: minutes.StartMinute, EndMinute: minutes.EndMinute})
	}
	for _, timeOff := range s.listTimeOff(staffID) {
		minutes := s.clipToDate(date, availability.Interval{Start: timeOff.StartsAt, End: timeOff.EndsAt})
		if minutes.StartMinute < minutes.EndMinute {
			blockedRanges = append(blockedRanges, api.BlockedRange{
				StartMinute: minutes.StartMinute, EndMinute: minutes.EndMinute, TimeOffID: &timeOff.ID, Reason: &timeOff.Reason,
			})
		}
	}
	return blockedRanges
}

// clipToDate returns the wall-clock part of interval on date, which is empty if there is none.
func (s Schedule) clipToDate(date civil.Date, interval availability.Interval) api.MinuteRange {
	minutes := api.MinuteRange{
		StartMinute: localtime.GetMinuteFrom(date, interval.Start, s.location),
		EndMinute:   localtime.GetMinuteFrom(date, interval.End, s.location),
	}
	return intersectRanges(minutes, api.MinuteRange{EndMinute: localtime.MinutesPerDay})
}
