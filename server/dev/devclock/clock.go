// Package devclock provides a clock that the demo data and tests can move.
package devclock

import (
	"sync/atomic"
	"time"
)

// Clock runs with the real time, at an offset that starts at zero. It is safe for concurrent use.
type Clock struct {
	offset atomic.Int64
}

// Now returns the time on the clock.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// AdvanceClock moves the clock by duration, which may be negative.
func (c *Clock) AdvanceClock(duration time.Duration) {
	c.offset.Add(int64(duration))
}
