// Package clock abstracts the current time so that tests can control it.
package clock

import "time"

// Clock is the only source of the current time for rules and stored timestamps.
type Clock interface {
	Now() time.Time
}

// System is the Clock of the operating system.
type System struct{}

// Now returns the current time.
func (System) Now() time.Time {
	return time.Now()
}
