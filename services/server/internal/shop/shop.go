// Package shop implements the gift shop: products, carts, addresses and orders. Money is an integer
// number of kuruş.
package shop

import (
	"log/slog"

	"duvak/server/internal/clock"
	"duvak/server/internal/media"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// Service manages the shop. Every write of a couple's records holds the couple's row lock.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	Logger        *slog.Logger
	Library       *media.Library
	MediaCleanup  *mediacleanup.Service
	Notifications *notifications.Service
}
