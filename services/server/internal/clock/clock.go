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

// ToDate returns the calendar date of instant in timeZone. A calendar date is represented by its
// midnight in UTC, as pgx and the API decode it.
func ToDate(instant time.Time, timeZone *time.Location) time.Time {
	year, month, day := instant.In(timeZone).Date()
	return time.Date(year, month, day, 0, 0, 0, 0, time.UTC)
}
