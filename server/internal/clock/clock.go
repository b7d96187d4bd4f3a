// Package clock supplies the current time, so that tests and the dev server can set it.
package clock

import "time"

// Clock is the only source of the current time for business rules.
type Clock interface {
	Now() time.Time
}

// System reads the operating system's clock.
type System struct{}

func (System) Now() time.Time { return time.Now() }
