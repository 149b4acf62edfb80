package notifications

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/events"
	"duvak/server/internal/store"
)

// GetBadges counts what waits for an account.
func (s *Service) GetBadges(ctx context.Context, accountID uuid.UUID) (store.Badges, error) {
	return s.Store.GetBadges(ctx, accountID)
}

// MarkRead marks one of an account's notifications as read.
func (s *Service) MarkRead(ctx context.Context, accountID, notificationID uuid.UUID) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		if _, err := tx.GetNotification(ctx, accountID, notificationID); err != nil {
			return err
		}
		return MarkReadInTransaction(ctx, tx, store.NotificationFilter{AccountID: accountID, ID: &notificationID})
	})
}

// MarkAllRead marks all of an account's notifications as read.
func (s *Service) MarkAllRead(ctx context.Context, accountID uuid.UUID) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		return MarkReadInTransaction(ctx, tx, store.NotificationFilter{AccountID: accountID})
	})
}

// MarkReadInTransaction marks the notifications that match filter as read. It publishes an event
// only if one of them was unread.
func MarkReadInTransaction(ctx context.Context, tx *store.Tx, filter store.NotificationFilter) error {
	markedCount, err := tx.MarkNotificationsRead(ctx, filter)
	if err != nil || markedCount == 0 {
		return err
	}
	return publishChange(ctx, tx, filter.AccountID)
}

func publishChange(ctx context.Context, tx *store.Tx, accountID uuid.UUID) error {
	return events.Publish(ctx, tx, events.Subject{AccountID: &accountID}, events.TypeNotifications)
}
