package couples

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/apperror"
	"duvak/server/internal/events"
	"duvak/server/internal/mediacleanup"
	"duvak/server/internal/store"
)

// DeleteCouple deletes a couple with its records, sessions and files. Its orders remain without
// personal data, and must all be finished.
func (s *Service) DeleteCouple(ctx context.Context, coupleID uuid.UUID) error {
	return s.MediaCleanup.RunInTransaction(ctx, func(tx *store.Tx, deletion *mediacleanup.Deletion) error {
		couple, err := tx.LockCouple(ctx, coupleID)
		if err != nil {
			return err
		}
		orderNumbers, err := tx.ListUnfinishedOrderNumbers(ctx, coupleID)
		if err != nil {
			return err
		}
		if len(orderNumbers) > 0 {
			return apperror.NewConflict("order_unfinished", "orders with numbers=%v are not shipped or cancelled", orderNumbers)
		}

		// This row holds the phone number, and no foreign key deletes it.
		if err := tx.DeleteSignInFailures(ctx, couple.PhoneE164); err != nil {
			return err
		}
		if err := tx.DeleteCouple(ctx, coupleID); err != nil {
			return err
		}
		deletion.OwnerID, deletion.IncludesAllMedia = coupleID, true
		return events.Publish(ctx, tx, events.Subject{CoupleID: &coupleID, IsStaffOnly: true},
			events.TypeCouple, events.TypeThreads, events.TypeOrders, events.TypeNotifications)
	})
}
