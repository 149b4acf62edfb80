// Package threads implements the requests that couples send to the studio, and their replies.
package threads

import (
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/clock"
	"duvak/server/internal/events"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// Service manages threads. Every write holds the couple's row lock.
type Service struct {
	Store         *store.Store
	Clock         clock.Clock
	Notifications *notifications.Service
}

// Detail is a thread with its messages, oldest first.
type Detail struct {
	store.Thread
	Messages []store.Message
}

// ListCoupleThreads returns a couple's threads, latest message first.
func (s *Service) ListCoupleThreads(ctx context.Context, coupleID uuid.UUID, request store.PageRequest) (store.Page[store.Thread], error) {
	// An unknown couple is an error, not an empty list.
	if _, err := s.Store.GetCouple(ctx, coupleID); err != nil {
		return store.Page[store.Thread]{}, err
	}
	return s.Store.ListCoupleThreads(ctx, coupleID, request)
}

// ListInbox returns the threads of all couples that have status.
func (s *Service) ListInbox(ctx context.Context, status store.ThreadStatus, request store.PageRequest) (store.Page[store.Thread], error) {
	return s.Store.ListThreadsByStatus(ctx, status, request)
}

// GetThread returns a thread that is visible in scope.
func (s *Service) GetThread(ctx context.Context, scope store.Scope, threadID uuid.UUID) (Detail, error) {
	thread, err := s.Store.GetThread(ctx, scope, threadID)
	if err != nil {
		return Detail{}, err
	}
	messages, err := s.Store.ListMessages(ctx, threadID)
	return Detail{Thread: thread, Messages: messages}, err
}

// MarkRead marks the reader's notifications about a thread as read and, for a couple, its replies.
// It publishes no event unless something changes, so a client may call it after every refetch.
func (s *Service) MarkRead(ctx context.Context, reader auth.Identity, threadID uuid.UUID) error {
	return s.changeThread(ctx, reader.Scope, threadID, func(tx *store.Tx, thread store.Thread) error {
		filter := store.NotificationFilter{AccountID: reader.AccountID, RefID: &threadID}
		if err := notifications.MarkReadInTransaction(ctx, tx, filter); err != nil {
			return err
		}
		if reader.IsStaff() || thread.UnreadReplyCount == 0 {
			return nil
		}
		thread.UnreadReplyCount = 0
		return saveThread(ctx, tx, thread)
	})
}

// CloseThread closes a thread. It has no effect on a closed one.
func (s *Service) CloseThread(ctx context.Context, threadID uuid.UUID) (Detail, error) {
	err := s.changeThread(ctx, store.Scope{}, threadID, func(tx *store.Tx, thread store.Thread) error {
		if thread.Status == store.ThreadClosed {
			return nil
		}
		thread.Status, thread.WaitingSince = store.ThreadClosed, nil
		return saveThread(ctx, tx, thread)
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetThread(ctx, store.Scope{}, threadID)
}

// changeThread runs change under the lock of the couple that owns a thread in scope.
func (s *Service) changeThread(ctx context.Context, scope store.Scope, threadID uuid.UUID, change func(*store.Tx, store.Thread) error) error {
	return s.Store.RunInTransaction(ctx, func(tx *store.Tx) error {
		thread, err := tx.LockThread(ctx, scope, threadID)
		if err != nil {
			return err
		}
		return change(tx, thread)
	})
}

func saveThread(ctx context.Context, tx *store.Tx, thread store.Thread) error {
	if err := tx.SaveThread(ctx, thread); err != nil {
		return err
	}
	return events.Publish(ctx, tx, events.Subject{CoupleID: &thread.CoupleID, RefID: &thread.ID}, events.TypeThreads)
}
