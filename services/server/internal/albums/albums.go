// Package albums implements the studio's album options and each couple's album design.
package albums

import (
	"duvak/server/internal/clock"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// Service manages album options and designs.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	Notifications *notifications.Service
}
