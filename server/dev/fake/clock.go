package fake

import (
	"sync/atomic"
	"time"
)

// Clock follows the system clock until Set stops it at an instant.
type Clock struct {
	fixedTime atomic.Pointer[time.Time]
}

func NewClock(now time.Time) *Clock {
	clock := &Clock{}
	clock.Set(now)
	return clock
}

func (c *Clock) Now() time.Time {
	if fixedTime := c.fixedTime.Load(); fixedTime != nil {
		return *fixedTime
	}
	return time.Now()
}

func (c *Clock) Set(now time.Time) {
	c.fixedTime.Store(&now)
}
