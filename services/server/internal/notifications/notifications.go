// Package notifications records events for couples and staff, and pushes them to their phones.
package notifications

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/riverqueue/river"

	"duvak/server/internal/clock"
	"duvak/server/internal/push"
	"duvak/server/internal/store"
)

// Event is something that happened to a couple's records.
type Event struct {
	Type     store.NotificationType
	CoupleID uuid.UUID
	// RefID is the record that caused the event.
	RefID uuid.UUID
}

// Service writes and lists notifications.
type Service struct {
	Store *store.Store
	Clock clock.Clock
	// PushSender is nil if notifications are in-app only.
	PushSender push.Sender
	Jobs       *river.Client[pgx.Tx]
}

// NotifyCouple notifies the couple in the transaction that caused event.
func (s *Service) NotifyCouple(ctx context.Context, tx *store.Tx, event Event) error {
	account, err := tx.GetAccountByCouple(ctx, event.CoupleID)
	if err != nil {
		return err
	}
	return s.notifyAccount(ctx, tx, account.ID, event)
}

// NotifyStaff notifies every enabled staff account in the transaction that caused event.
func (s *Service) NotifyStaff(ctx context.Context, tx *store.Tx, event Event) error {
	accountIDs, err := tx.ListStaffAccountIDs(ctx)
	if err != nil {
		return err
	}
	for _, accountID := range accountIDs {
		if err := s.notifyAccount(ctx, tx, accountID, event); err != nil {
			return err
		}
	}
	return nil
}

// ListNotifications returns an account's notifications, newest first.
func (s *Service) ListNotifications(ctx context.Context, accountID uuid.UUID, request store.PageRequest) (store.Page[store.Notification], error) {
	return s.Store.ListNotifications(ctx, accountID, request)
}

func (s *Service) notifyAccount(ctx context.Context, tx *store.Tx, accountID uuid.UUID, event Event) error {
	notification := store.Notification{
		ID:        store.NewID(),
		AccountID: accountID,
		CoupleID:  event.CoupleID,
		Type:      event.Type,
		RefID:     event.RefID,
		SentAt:    s.Clock.Now(),
	}
	if err := tx.InsertNotification(ctx, notification); err != nil {
		return err
	}
	if err := s.enqueuePushes(ctx, tx, notification); err != nil {
		return err
	}
	return publishChange(ctx, tx, accountID)
}
