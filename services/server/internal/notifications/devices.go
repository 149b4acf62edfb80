package notifications

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/store"
)

// RegisterDevice replaces the device of a session. A token belongs to the session that registered
// it last.
func (s *Service) RegisterDevice(ctx context.Context, device store.Device) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		return tx.SaveDevice(ctx, device)
	})
}

// UnregisterDevice stops the pushes of a session, including those that are queued.
func (s *Service) UnregisterDevice(ctx context.Context, sessionID uuid.UUID) error {
	return s.Store.DeleteDevice(ctx, sessionID)
}
