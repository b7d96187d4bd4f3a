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

// GetDay returns the open and busy time of each staff member on a date of the loaded range.
func (s Schedule) GetDay(date civil.Date) availability.Day {
	day := availability.Day{Date: date, Location: s.location, Staff: make(map[uuid.UUID]availability.StaffDay, len(s.staff))}
	for _, member := range s.staff {
		staffDay := availability.StaffDay{Busy: s.busy[staffDate{member.ID, date}]}
		for _, timeOff := range s.listTimeOff(member.ID) {
			staffDay.TimeOff = append(staffDay.TimeOff, availability.Interval{Start: timeOff.StartsAt, End: timeOff.EndsAt})
		}
		if hours, breaks := s.getWorkingHours(member, date); hours.StartMinute < hours.EndMinute {
			staffDay.Breaks = lo.Map(breaks, func(breakRange api.MinuteRange, _ int) availability.Interval { return s.toInterval(date, breakRange) })
			workingTime := availability.SubtractIntervals([]availability.Interval{s.toInterval(date, hours)}, staffDay.Breaks)
			staffDay.Open = availability.SubtractIntervals(workingTime, staffDay.TimeOff)
		}
		day.Staff[member.ID] = staffDay
	}
	return day
}

// getWorkingHours returns an empty range for a day off. A member's date hours replace all else. The
// business's date hours replace its weekly hours, and only narrow the hours of a member who has their own.
func (s Schedule) getWorkingHours(member store.StaffMember, date civil.Date) (hours api.MinuteRange, breaks []api.MinuteRange) {
	if ownDateHours, ok := s.dateHours[staffDate{member.ID, date}]; ok {
		return ownDateHours, nil
	}
	weekday := int(date.Weekday())
	weeklyHours := s.workingDays[lo.Ternary(member.HasOwnHours, member.ID, uuid.Nil)]
	workingDay, _ := lo.Find(weeklyHours, func(day api.WorkingDay) bool { return day.Weekday == weekday })
	hours = api.MinuteRange{StartMinute: workingDay.StartMinute, EndMinute: workingDay.EndMinute}

	businessDateHours, ok := s.dateHours[staffDate{uuid.Nil, date}]
	switch {
	case !ok:
		return hours, workingDay.Breaks
	case member.HasOwnHours:
		return intersectRanges(hours, businessDateHours), workingDay.Breaks
	default:
		return businessDateHours, workingDay.Breaks
	}
}

func (s Schedule) listTimeOff(staffID uuid.UUID) []store.TimeOff {
	return lo.Filter(s.timeOff, func(row store.TimeOff, _ int) bool { return row.StaffID == nil || *row.StaffID == staffID })
}

func (s Schedule) toInterval(date civil.Date, minutes api.MinuteRange) availability.Interval {
	return availability.Interval{
		Start: localtime.ToInstant(date, minutes.StartMinute, s.location),
		End:   localtime.ToInstant(date, minutes.EndMinute, s.location),
	}
}

func intersectRanges(a, b api.MinuteRange) api.MinuteRange {
	return api.MinuteRange{StartMinute: max(a.StartMinute, b.StartMinute), EndMinute: min(a.EndMinute, b.EndMinute)}
}
