package apitest

import (
	"sync/atomic"
	"time"
)

// Clock is the real time plus an offset. It keeps running, so that rows keep their order of creation.
type Clock struct {
	offset atomic.Int64
}

// Now returns the server's current time.
func (c *Clock) Now() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load())).UTC()
}

// Advance moves the clock forward by duration.
func (c *Clock) Advance(duration time.Duration) {
	c.offset.Add(int64(duration))
}
