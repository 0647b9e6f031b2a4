package servertest

import (
	"sync/atomic"
	"time"
)

// StartTime is the time at which every Clock starts.
var StartTime = time.Date(2027, time.March, 10, 9, 0, 0, 0, time.UTC)

// Clock stands still until it is advanced.
type Clock struct {
	elapsed atomic.Int64
}

// Now returns StartTime plus all advances.
func (c *Clock) Now() time.Time {
	return StartTime.Add(time.Duration(c.elapsed.Load()))
}

// Advance moves the clock forward.
func (c *Clock) Advance(duration time.Duration) {
	c.elapsed.Add(int64(duration))
}
