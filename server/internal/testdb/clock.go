package testdb

import (
	"sync/atomic"
	"time"
)

// StartTime is the initial time of every Clock.
var StartTime = time.Date(2027, time.January, 10, 12, 0, 0, 0, time.UTC)

// Clock is a time source that moves only when a test advances it. The zero value is ready.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns the clock's time.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}
