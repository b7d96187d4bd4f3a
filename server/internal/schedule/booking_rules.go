package schedule

import (
	"time"

	"cloud.google.com/go/civil"

	"kavua/server/internal/availability"
	"kavua/server/internal/database/store"
)

// GetLastBookableDate returns the last date that a client can book online.
func GetLastBookableDate(business store.Business, now time.Time) civil.Date {
	return business.GetDate(now).AddDays(business.MaxAdvanceDays)
}

// GetOnlineStartWindow returns the start times that the lead time and advance limit leave to a client.
func GetOnlineStartWindow(business store.Business, now time.Time) availability.Interval {
	return availability.Interval{
		Start: now.Add(time.Duration(business.MinLeadMinutes) * time.Minute),
		End:   GetLastBookableDate(business, now).AddDays(1).In(business.Location()),
	}
}

// GetChangeDeadline returns the last instant at which a client can reschedule, or cancel with a refund.
func GetChangeDeadline(business store.Business, startsAt time.Time) time.Time {
	return startsAt.Add(-time.Duration(business.CancelWindowHours) * time.Hour)
}
