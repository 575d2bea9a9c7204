// Package fake holds the dev implementations of the server's external systems.
package fake

import (
	"sync/atomic"
	"time"
)

// Clock is the system clock plus an offset.
type Clock struct {
	offset atomic.Int64
}

// GetTime returns the shifted time.
func (c *Clock) GetTime() time.Time {
	return time.Now().Add(time.Duration(c.offset.Load()))
}

// AdvanceTime moves the clock by duration.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.offset.Add(int64(duration))
}

// SetTime moves the clock to now, from where it keeps running.
func (c *Clock) SetTime(now time.Time) {
	c.offset.Store(int64(time.Until(now)))
}
