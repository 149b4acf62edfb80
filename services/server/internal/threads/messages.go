package threads

import (
	"cmp"
	"context"

	"github.com/google/uuid"

	"duvak/server/internal/auth"
	"duvak/server/internal/idempotency"
	"duvak/server/internal/notifications"
	"duvak/server/internal/store"
)

// MessageInput holds a message as its author sends it.
type MessageInput struct {
	Text string
	// PhotoIDs are distinct published photos of the thread's couple.
	PhotoIDs       []uuid.UUID
	IdempotencyKey *string
}

// CreateThread opens a request of the author's couple, and notifies staff.
func (s *Service) CreateThread(ctx context.Context, author auth.Identity, category string, input MessageInput) (Detail, error) {
	request := newRequest(author, input, "create_thread", category)
	threadID, err := store.ChangeCouple(ctx, s.Store, *author.Scope.CoupleID, func(tx *store.Tx, couple store.Couple) (uuid.UUID, error) {
		return idempotency.CreateOnce(ctx, tx, request, func(threadID uuid.UUID) error {
			thread := store.Thread{ID: threadID, CoupleID: couple.ID, Category: category}
			return s.appendMessage(ctx, tx, thread, store.NewID(), author, input)
		})
	})
	if err != nil {
		return Detail{}, err
	}
	return s.GetThread(ctx, author.Scope, threadID)
}

// CreateMessage replies to a thread in any status, and notifies the other side.
func (s *Service) CreateMessage(ctx context.Context, author auth.Identity, threadID uuid.UUID, input MessageInput) (store.Message, error) {
	request := newRequest(author, input, "create_message", threadID)
	var message store.Message
	err := s.changeThread(ctx, author.Scope, threadID, func(tx *store.Tx, thread store.Thread) error {
		messageID, err := idempotency.CreateOnce(ctx, tx, request, func(messageID uuid.UUID) error {
			return s.appendMessage(ctx, tx, thread, messageID, author, input)
		})
		if err != nil {
			return err
		}
		message, err = tx.GetMessage(ctx, messageID)
		return err
	})
	return message, err
}

func newRequest(author auth.Identity, input MessageInput, operation string, argument any) idempotency.Request {
	return idempotency.Request{
		AccountID: author.AccountID,
		Key:       input.IdempotencyKey,
		Content:   []any{operation, argument, input.Text, input.PhotoIDs},
	}
}

func (s *Service) appendMessage(ctx context.Context, tx *store.Tx, thread store.Thread, messageID uuid.UUID, author auth.Identity, input MessageInput) error {
	now := s.Clock.Now()
	thread.LastMessageAt = now
	if author.IsStaff() {
		thread.Status, thread.WaitingSince = store.ThreadAnswered, nil
		thread.UnreadReplyCount++
	} else {
		// A follow-up keeps the thread's position in the inbox.
		thread.Status, thread.WaitingSince = store.ThreadOpen, cmp.Or(thread.WaitingSince, &now)
	}
	if err := saveThread(ctx, tx, thread); err != nil {
		return err
	}

	err := tx.InsertMessage(ctx, thread.CoupleID, store.Message{
		ID:             messageID,
		ThreadID:       thread.ID,
		AuthorRole:     author.Role,
		StaffName:      author.StaffName,
		Text:           input.Text,
		PhotoIDs:       input.PhotoIDs,
		SentAt:         now,
		IdempotencyKey: input.IdempotencyKey,
	})
	if err != nil {
		return err
	}

	if author.IsStaff() {
		return s.Notifications.NotifyCouple(ctx, tx, notifications.Event{
			Type: store.NotificationRequestReply, CoupleID: thread.CoupleID, RefID: thread.ID,
		})
	}
	return s.Notifications.NotifyStaff(ctx, tx, notifications.Event{
		Type: store.NotificationRequestReceived, CoupleID: thread.CoupleID, RefID: thread.ID,
	})
}
