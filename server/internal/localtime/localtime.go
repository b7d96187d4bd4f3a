// Package localtime converts between instants and a business's dates and wall-clock minutes.
package localtime

import (
	"fmt"
	"sync"
	"time"
	_ "time/tzdata" // The binary must not depend on the host's zone database.

	"cloud.google.com/go/civil"

	"kavua/server/internal/apperror"
)

const (
	MinutesPerDay = 24 * 60
	// MinYear is the earliest year of a date in a request or an import.
	MinYear = 1900
	// MaxReportDays, five years with two leap days, limits reports, exports and the payment history.
	MaxReportDays = 5*365 + 2
)

var locationsByName sync.Map

// LoadLocation is time.LoadLocation with a cache. It rejects "Local", which depends on the host.
func LoadLocation(name string) (*time.Location, error) {
	if location, ok := locationsByName.Load(name); ok {
		return location.(*time.Location), nil
	}
	location, err := time.LoadLocation(name)
	if err != nil || location == time.Local {
		return nil, fmt.Errorf("unknown time zone %q", name)
	}
	locationsByName.Store(name, location)
	return location, nil
}

// ToInstant returns the instant at which the clock in location shows minute on date.
func ToInstant(date civil.Date, minute int, location *time.Location) time.Time {
	return time.Date(date.Year, date.Month, date.Day, 0, minute, 0, 0, location)
}

// GetDate returns the date of instant in location.
func GetDate(instant time.Time, location *time.Location) civil.Date {
	return civil.DateOf(instant.In(location))
}

// GetMinute returns the wall-clock minutes since midnight of instant in location.
func GetMinute(instant time.Time, location *time.Location) int {
	hour, minute, _ := instant.In(location).Clock()
	return hour*60 + minute
}

// GetMinuteFrom is GetMinute counted from midnight of date, so a later day gives 1440 or more.
func GetMinuteFrom(date civil.Date, instant time.Time, location *time.Location) int {
	return GetDate(instant, location).DaysSince(date)*MinutesPerDay + GetMinute(instant, location)
}

// GetBounds returns the half-open interval of instants from the start of from to the end of to.
func GetBounds(from, to civil.Date, location *time.Location) (start, end time.Time) {
	return from.In(location), to.AddDays(1).In(location)
}

// ValidateRange returns a field error on "to" unless the inclusive range has 1 to maxDays days.
func ValidateRange(from, to civil.Date, maxDays int) error {
	if to.Before(from) {
		return apperror.NewFieldError("to", "end_before_start", nil)
	}
	if to.DaysSince(from) >= maxDays {
		return apperror.NewFieldError("to", "range_too_long", apperror.Data{"Limit": maxDays})
	}
	return nil
}
