package deliverylinks

import (
	"time"

	"duvak/server/internal/store"
)

// State is whether a couple can see and open a link.
type State string

// The states of a link.
const (
	StateHidden  State = "hidden"
	StateOpen    State = "open"
	StateExpired State = "expired"
)

// Link is a stored link as of one day.
type Link struct {
	store.DeliveryLink
	State State
	// DaysRemaining is 0 on the last valid day, and nil unless the link is open and has an expiry.
	DaysRemaining *int
}

func evaluateLink(record store.DeliveryLink, today time.Time) Link {
	switch {
	case record.PublishedAt == nil:
		return Link{DeliveryLink: record, State: StateHidden}
	case record.IsMarkedExpired || isPast(record.ExpiresAt, today):
		return Link{DeliveryLink: record, State: StateExpired}
	case record.ExpiresAt == nil:
		return Link{DeliveryLink: record, State: StateOpen}
	}
	daysRemaining := int(record.ExpiresAt.Sub(today) / (24 * time.Hour))
	return Link{DeliveryLink: record, State: StateOpen, DaysRemaining: &daysRemaining}
}

func isPast(date *time.Time, today time.Time) bool {
	return date != nil && date.Before(today)
}

func isSameDate(first, second *time.Time) bool {
	if first == nil || second == nil {
		return first == second
	}
	return first.Equal(*second)
}
